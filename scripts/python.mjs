// Runs the Python of server/.venv in server/, with this script's arguments.
import { spawn } from 'node:child_process';

import { findPython, SERVER_DIRECTORY } from './serverEnvironment.mjs';

const child = spawn(findPython(), process.argv.slice(2), { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
