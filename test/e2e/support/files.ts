import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';

export type TestFile = { name: string; content: string | Uint8Array };

export type DownloadedFile = { name: string; content: Buffer };

type PressMethod = 'click' | 'tap';

/** Presses `trigger` and picks `files` in the picker that it opens. */
export async function pickFiles(
  trigger: Locator,
  files: TestFile[],
  method: PressMethod = 'click',
): Promise<void> {
  const [chooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger[method](),
  ]);
  await chooser.setFiles(
    files.map(({ name, content }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Presses `trigger` and returns the file that the app then saves or shares. */
export async function captureDownload(
  trigger: Locator,
  method: PressMethod = 'click',
): Promise<DownloadedFile> {
  const [download] = await Promise.all([
    trigger.page().waitForEvent('download'),
    trigger[method](),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Drops `files` on the window, which the preview reports as files opened from another app. */
export async function openFile(page: Page, ...files: TestFile[]): Promise<void> {
  await page.evaluate(
    encodedFiles => {
      const dataTransfer = new DataTransfer();
      for (const { name, base64 } of encodedFiles) {
        const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
        dataTransfer.items.add(new File([bytes], name));
      }
      window.dispatchEvent(new DragEvent('drop', { dataTransfer, cancelable: true }));
    },
    files.map(({ name, content }) => ({ name, base64: Buffer.from(content).toString('base64') })),
  );
}
