import { defineConfig } from '@playwright/test';

import { API_PORT, APP_PORT, findChromium, getDatabaseUrl, MAIL_LOG_PATH } from './e2e/support/environment';

const python = 'node scripts/python.mjs';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    baseURL: `http://127.0.0.1:${APP_PORT}`,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    // This one runs first, while the database holds nothing but the administrator.
    { name: 'empty-database', testMatch: 'empty-database.spec.ts' },
    { name: 'tests', testIgnore: 'empty-database.spec.ts', dependencies: ['empty-database'] },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 30 * 60_000, workers: 1 },
  ],
  webServer: [
    {
      command: `${python} -m dev prepare --empty && ${python} -m dev serve --port ${API_PORT}`,
      env: { DATABASE_URL: getDatabaseUrl(), MAIL_LOG_PATH },
      timeout: 180_000,
      url: `http://127.0.0.1:${API_PORT}/health`,
    },
    {
      command: `${python} -m http.server ${APP_PORT} --bind 127.0.0.1 --directory ../dev/dist`,
      stderr: 'ignore',
      url: `http://127.0.0.1:${APP_PORT}/index.html`,
    },
  ],
});
