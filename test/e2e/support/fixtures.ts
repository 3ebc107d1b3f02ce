import { test as baseTest, expect, type Page } from '@playwright/test';

/**
 * Its `page` has the app open. A test fails on a console error, an uncaught exception, a request
 * to another origin, or any request between the app's first render and the next page load.
 */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    let isStarting = true;

    await page.exposeFunction('reportAppStarted', () => {
      isStarting = false;
    });
    await page.addInitScript(() =>
      window.addEventListener('preview-started', () => window.reportAppStarted()),
    );
    page.on('console', message => {
      if (message.type() === 'error') {
        problems.push(`Console error: ${message.text()}`);
      }
    });
    page.on('pageerror', error => problems.push(`Uncaught exception: ${error.stack}`));
    page.on('request', request => {
      const url = request.url();
      if (request.isNavigationRequest() && request.frame() === page.mainFrame()) {
        isStarting = true;
      }
      const isStartUpRequest = isStarting && url.startsWith(`${baseURL}/`);
      if (!isStartUpRequest && !/^(blob|data|about):/.test(url)) {
        problems.push(`Unexpected request: ${url}`);
      }
    });

    await page.goto('/');
    await waitForApp(page);
    await runTest(page);

    expect(problems).toEqual([]);
  },
});

export async function reloadApp(page: Page): Promise<void> {
  await page.reload();
  await waitForApp(page);
}

async function waitForApp(page: Page): Promise<void> {
  await page.locator('#root > div').first().waitFor({ state: 'attached' });
}

export { expect };
