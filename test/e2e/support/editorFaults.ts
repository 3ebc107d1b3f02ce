import type { Page } from '@playwright/test';

/** Runs `script` before the source of the analysis worker, in each editor that opens afterwards. */
export async function prependWorkerScript(page: Page, script: string): Promise<void> {
  await page.addInitScript(workerScript => {
    if (window !== window.top) {
      window.Blob = class extends Blob {
        constructor(parts: BlobPart[], options: BlobPropertyBag) {
          super([workerScript, ';', ...parts], options);
        }
      };
    }
  }, script);
}

/** Makes the worker of the next editor throw when it starts. Later workers start normally. */
export async function failNextAnalysisWorker(page: Page): Promise<void> {
  await page.addInitScript(() => {
    if (window !== window.top && !window.top.hasFailedAnalysisWorker) {
      window.top.hasFailedAnalysisWorker = true;
      window.Blob = class extends Blob {
        constructor(_parts: BlobPart[], options: BlobPropertyBag) {
          super(['self.onmessage = () => { throw new Error("Simulated failure"); }'], options);
        }
      };
    }
  });
}

/** Makes the script of the next editor throw before it reports that it is ready. */
export async function failNextEditorScript(page: Page): Promise<void> {
  await page.addInitScript(() => {
    if (window !== window.top && !window.top.hasFailedEditorScript) {
      window.top.hasFailedEditorScript = true;
      delete window.MutationObserver;
      window.addEventListener('error', event => event.preventDefault());
    }
  });
}
