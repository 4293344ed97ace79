import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './test/e2e/support/browser';

const BUILD_PORT = 8082;
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // Headless Chromium renders WebGL in software, which is slow on a machine with two cores.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: runningPreviewUrl ?? `http://localhost:${BUILD_PORT}`,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        cwd: path.join(__dirname, 'dev'),
        command: [
          'npx tsx copyVendorFiles.ts',
          'npx expo export --platform web --no-minify',
          `npx expo serve --port ${BUILD_PORT}`,
        ].join(' && '),
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        port: BUILD_PORT,
        timeout: 600_000,
      },
});
