import type { Page } from '@playwright/test';
import { createOrderLog } from '../../support/orderLogFixtures';
import { getButton } from './controls';
import { pickFiles, type TestFile } from './files';
import { openProject } from './projects';
import { draftRecipe } from './recipe';

const QUANTITY_PROJECT = {
  baseline: '{"properties":{"quantity":{"type":"string"}}}',
  candidate: '{"properties":{"quantity":{"type":"integer"}}}',
  payloads: { 'order.json': '{"quantity":"2"}' },
};

/** Each line needs its quantity converted, except those in `otherLines`, by line number. */
export function createQuantityLog(lineCount: number, otherLines: Record<number, string> = {}) {
  return createOrderLog(
    lineCount,
    lineNumber => otherLines[lineNumber] ?? `{"id":"ord_${lineNumber}","quantity":"${lineNumber}"}`,
  );
}

/** It ends in Patch Lab, with a recipe that converts the quantity. */
export async function openQuantityRecipe(page: Page): Promise<void> {
  await openProject(page, QUANTITY_PROJECT);
  await draftRecipe(page);
}

/** It ends on the page that starts the migration. */
export async function pickMigrationFile(page: Page, file: TestFile): Promise<void> {
  await pickFiles(getButton(page, /^Migrate a file/), [file]);
}
