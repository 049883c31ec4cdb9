import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../server', import.meta.url));

/** Returns the path of the server's Python, or exits with the command that installs its packages. */
export function findPython() {
  const executable = process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python';
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv', executable);
  if (spawnSync(pythonPath, ['-c', 'import psycopg']).status !== 0) {
    console.error("The server's packages are not installed: run `poetry -C server install`.");
    process.exit(1);
  }
  return pythonPath;
}
