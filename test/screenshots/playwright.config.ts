import { defineConfig } from '@playwright/test';
import { createPreviewConfig } from '../e2e/support/createPreviewConfig';

function createSizeProject(width: number, height: number, grep?: RegExp) {
  return { name: `${width}x${height}`, use: { viewport: { width, height } }, grep };
}

export default defineConfig(createPreviewConfig(), {
  testDir: '.',
  projects: [
    createSizeProject(390, 844),
    createSizeProject(1194, 834),
    createSizeProject(320, 568, /@main/),
    createSizeProject(844, 390, /@main/),
    createSizeProject(834, 1194, /@main/),
  ],
});
