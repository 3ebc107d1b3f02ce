import type { Page } from '@playwright/test';

const IDLE_DURATION_MS = 120;

/** Resolves once the document has had no mutation for IDLE_DURATION_MS and three frames. */
export async function waitForIdlePage(page: Page): Promise<void> {
  await page.evaluate(async idleDuration => {
    let lastMutationTime = performance.now();
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => {
      lastMutationTime = performance.now();
      idleFrameCount = 0;
    });
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (idleFrameCount < 3 || performance.now() - lastMutationTime < idleDuration) {
      await new Promise(requestAnimationFrame);
      idleFrameCount += 1;
    }
    observer.disconnect();
  }, IDLE_DURATION_MS);
}
