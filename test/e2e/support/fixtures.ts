import { test as baseTest, expect, type Page } from '@playwright/test';

/**
 * Its `page` has the app open and is offline. A test fails on a console error, an uncaught
 * exception, a WebSocket, or any request other than those that load the preview itself.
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
    page.on('websocket', socket => problems.push(`Unexpected WebSocket: ${socket.url()}`));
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

    await reloadApp(page);
    await runTest(page);

    expect(problems).toEqual([]);
  },
});

/** The browser is online only until the preview has loaded. */
export async function reloadApp(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await page.goto('/');
  await page.locator('#root > div').first().waitFor({ state: 'attached' });
  await page.context().setOffline(true);
}

export { expect };
