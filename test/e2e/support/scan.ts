import type { Page } from '@playwright/test';
import { getButton, waitForText } from './controls';
import { suspendEngine } from './faults';
import { pickFiles, type TestFile } from './files';
import { openSection } from './navigation';

/** In a project without a scan. It ends on the page that starts one. */
export async function pickScanFile(page: Page, file: TestFile): Promise<void> {
  await openSection(page, 'Replay');
  await pickFiles(getButton(page, /Scan a large capture/), [file]);
}

/** In a project without a scan. It ends on the result. */
export async function scanFile(page: Page, file: TestFile): Promise<void> {
  await pickScanFile(page, file);
  await getButton(page, 'Start the scan').click();
  await getButton(page, 'Scan actions').waitFor();
}

/** Starts the prepared scan, which waits after `chunkCount` chunks. Returns the function that resumes. */
export async function startSuspendedScan(page: Page, chunkCount = 3): Promise<() => Promise<void>> {
  const resumeScan = await suspendEngine(page, chunkCount, 'tallyScanChunk');
  await getButton(page, 'Start the scan').click();
  await waitForText(page, / so far$/);
  return resumeScan;
}
