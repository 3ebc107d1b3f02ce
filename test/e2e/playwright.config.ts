import { defineConfig } from '@playwright/test';
import { createPreviewConfig } from './support/createPreviewConfig';

export default defineConfig(createPreviewConfig(), {
  testDir: '.',
  testMatch: '*.spec.ts',
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 }, hasTouch: true } },
    { name: 'tablet', use: { viewport: { width: 1194, height: 834 } }, grepInvert: /@phone/ },
  ],
});
