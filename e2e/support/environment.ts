import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export const APP_PORT = Number(process.env.E2E_PORT ?? 8181);
export const API_PORT = APP_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const MAIL_LOG_PATH = path.resolve('test-results', 'mail.log');

/** Returns DATABASE_URL, pointed at the end-to-end tests' own database. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/wagdesk_e2e_${APP_PORT}`;
  return url.href;
}

/** Returns CHROMIUM_PATH or a browser on PATH. With neither, Playwright uses its own download. */
export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
