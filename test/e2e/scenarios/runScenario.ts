import { expect, test, type Page } from '@playwright/test';
import { dismissVisibleToasts, getToast, waitForText } from '../support/controls';
import { waitForIdlePage } from '../support/waitForIdlePage';

type StateOptions = {
  /** Text that is visible only once the state has been reached. */
  text?: string | RegExp;
  /** Text of a toast that is part of the state. Call `keepNextToast` before it appears. */
  toast?: string | RegExp;
  /** The state has a progress indicator, so its disappearance is not awaited. */
  isBusy?: boolean;
};

/** Reports that the app has reached `stateName`, which has the form screen-state. */
export type ReportState = (stateName: string, options?: StateOptions) => Promise<void>;

/** A path through the app from a first launch, for the screenshots and the layout check. */
export type Scenario = {
  name: string;
  /** It visits the main screens, and runs at every window size. */
  isMain?: boolean;
  run(page: Page, reportState: ReportState): Promise<void>;
};

async function waitForState(page: Page, { text, toast, isBusy }: StateOptions): Promise<void> {
  if (text !== undefined) {
    await waitForText(page, text);
  }
  await waitForIdlePage(page);
  if (isBusy) {
    await expect(page.getByRole('progressbar').first()).toBeVisible();
  } else {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
  }
  for (const frame of await page.locator('iframe').filter({ visible: true }).all()) {
    await frame.contentFrame().locator('.cm-content[aria-label]').waitFor();
  }
  if (toast === undefined) {
    await dismissVisibleToasts(page);
  } else {
    await expect(getToast(page, toast)).toBeVisible();
  }
}

/** Calls `inspectState` in each state of `scenario`, once the screen is complete. */
export async function runScenario(
  page: Page,
  scenario: Scenario,
  inspectState: (stateName: string) => Promise<void>,
): Promise<void> {
  await scenario.run(page, (stateName, options = {}) =>
    test.step(stateName, async () => {
      await waitForState(page, options);
      await inspectState(stateName);
      await dismissVisibleToasts(page);
    }),
  );
}
