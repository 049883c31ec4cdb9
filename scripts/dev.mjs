// Prepares the development database, then runs the API and Expo until either stops.
import { spawn, spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

import { findPython, SERVER_DIRECTORY } from './serverEnvironment.mjs';

const appPort = Number(process.env.PORT ?? 8081);
const apiPort = appPort + 1;
const python = findPython();
const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

const preparation = spawnSync(python, ['-m', 'dev', 'prepare'], { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
if (preparation.status !== 0) process.exit(1);
console.log(`App           http://localhost:${appPort}\nAPI           http://localhost:${apiPort}\n`);

const children = [
  // The API listens on every interface, as Expo does, so that a phone on the same network reaches it.
  spawn(python, ['-m', 'dev', 'serve', '--host', '0.0.0.0', '--port', String(apiPort)], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [expoCli, 'start', 'dev', '--port', String(appPort), ...process.argv.slice(2)], {
    env: { EXPO_OFFLINE: '1', ...process.env },
    stdio: 'inherit',
  }),
];

function stopChildren() {
  children.forEach((child) => child.kill());
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopChildren);
for (const child of children) {
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}
