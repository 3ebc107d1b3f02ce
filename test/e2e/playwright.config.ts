import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/getChromiumLaunchOptions';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

// Runs with different E2E_PORT values share no file, and so can be concurrent.
const port = Number(process.env.E2E_PORT ?? 4173);
const outputDirectory = path.resolve(
  PROJECT_DIRECTORY,
  process.env.E2E_OUTPUT_DIRECTORY ?? `test-results/${port}`,
);
const viteOptions = `--config dev/vite.config.mts --outDir "${path.join(outputDirectory, 'preview')}"`;

export default defineConfig({
  testDir: '.',
  testMatch: '*.spec.ts',
  outputDir: path.join(outputDirectory, 'artifacts'),
  fullyParallel: true,
  forbidOnly: process.env.CI !== undefined,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: getChromiumLaunchOptions(),
    permissions: ['clipboard-read', 'clipboard-write'],
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 }, hasTouch: true } },
    { name: 'tablet', use: { viewport: { width: 1194, height: 834 } } },
  ],
  webServer: {
    command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --port ${port} --strictPort`,
    cwd: PROJECT_DIRECTORY,
    url: `http://localhost:${port}`,
    timeout: 120_000,
  },
});
