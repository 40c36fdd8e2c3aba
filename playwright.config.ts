import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const port = Number(process.env.TEST_APP_PORT ?? 8099);
const chromium =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'test/journeys',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 360, height: 640 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromium },
  },
  webServer: {
    command: `npm run -s export -w dev && sirv dev/dist --single --dev --quiet --host 127.0.0.1 --port ${port}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    port,
    timeout: 900_000,
  },
});
