import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './getChromiumLaunchOptions';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');
const VITE_OPTIONS = '--config dev/vite.config.mts';

/** The settings that build the preview, serve it on PREVIEW_PORT and open it in Chromium. */
export function createPreviewConfig(): PlaywrightTestConfig {
  const port = Number(process.env.PREVIEW_PORT ?? 4173);
  const url = `http://localhost:${port}`;
  return {
    outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
    fullyParallel: true,
    forbidOnly: process.env.CI !== undefined,
    // The reporter lists a test that passes only on its retry as flaky.
    retries: process.env.CI === undefined ? 0 : 1,
    workers: 2,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
      baseURL: url,
      launchOptions: getChromiumLaunchOptions(),
      permissions: ['clipboard-read', 'clipboard-write'],
      // A sheet that slides between the press and the release of a click can lose that click.
      contextOptions: { reducedMotion: 'reduce' },
      locale: 'en-US',
      timezoneId: 'UTC',
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
    },
    webServer: {
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${port} --strictPort`,
      cwd: PROJECT_DIRECTORY,
      url,
      timeout: 120_000,
    },
  };
}
