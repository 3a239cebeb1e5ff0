import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromiumPath } from '../../dev/scripts/chromium';
import { APP_URL, IS_EXTERNAL, SERVER_URL } from './environment';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

const BUILD_TIMEOUT_MS = 10 * 60_000;

function getTestDatabaseUrl(): string {
  process.loadEnvFile(path.join(ROOT_DIRECTORY, 'dev/local.env'));
  const url = new URL(process.env.DATABASE_URL ?? '');
  url.pathname += '_e2e';
  return url.href;
}

function listWebServers() {
  const common = { cwd: ROOT_DIRECTORY, timeout: BUILD_TIMEOUT_MS };
  const server = {
    url: `${SERVER_URL}/ready`,
    command: 'npx vite build portal && go -C server run ./dev',
    env: {
      PORT: new URL(SERVER_URL).port,
      DATABASE_URL: getTestDatabaseUrl(),
      PORTAL_DIRECTORY: path.join(ROOT_DIRECTORY, 'portal/dist'),
    },
  };
  const app = {
    url: APP_URL,
    command: 'npx expo export dev --platform web && npx sirv dev/dist --single --quiet',
    env: {
      HOST: '127.0.0.1',
      PORT: new URL(APP_URL).port,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  };
  return [
    { ...common, ...server },
    { ...common, ...app },
  ];
}

/** What the end-to-end tests and the screenshots share. */
export const baseConfig = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  webServer: IS_EXTERNAL ? undefined : listWebServers(),
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
});
