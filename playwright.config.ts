import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const EXPORT_PORT = 8082;

// With PREVIEW_URL, the tests use a running `npm run dev` instead of a fresh export.
const PREVIEW_URL = process.env.PREVIEW_URL;
const CHROMIUM_PATH = process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-JP',
    actionTimeout: 30_000,
    launchOptions: { executablePath: CHROMIUM_PATH },
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `expo export -p web --output-dir dist dev && sirv dev/dist --single --quiet --port ${EXPORT_PORT}`,
        cwd: __dirname,
        port: EXPORT_PORT,
        timeout: 900_000,
      },
});
