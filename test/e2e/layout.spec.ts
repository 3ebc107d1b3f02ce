import type { Page } from '@playwright/test';
import { SCENARIOS } from './scenarios/allScenarios';
import { runScenario } from './scenarios/runScenario';
import { findLayoutProblems } from './support/findLayoutProblems';
import { expect, test } from './support/fixtures';
import { waitForIdlePage } from './support/waitForIdlePage';

/** The last size is the one at which a scenario continues. */
const PHONE_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

async function checkPhoneSizes(page: Page, stateName: string): Promise<void> {
  for (const size of PHONE_SIZES) {
    await page.setViewportSize(size);
    await waitForIdlePage(page);
    expect.soft(await findLayoutProblems(page), `${stateName} at ${size.width}`).toEqual([]);
  }
}

test.describe('no overflow, unlabelled control or small touch target', { tag: '@phone' }, () => {
  for (const scenario of SCENARIOS) {
    test(scenario.name, ({ page }) =>
      runScenario(page, scenario, stateName => checkPhoneSizes(page, stateName)),
    );
  }
});

test('the layout check reports each kind of problem', { tag: '@phone' }, async ({ page }) => {
  await page.setContent(`
    <p style="width: 500px">Wide</p>
    <button style="width: 44px; height: 44px">\u{F0415}</button>
    <button style="width: 60px; height: 43px">Save</button>`);

  expect(await findLayoutProblems(page)).toEqual([
    'Horizontal overflow: p "Wide"',
    'No label: <button style="width: 44px; height: 44px"></button>',
    'Touch target of 60x43: button "Save"',
  ]);
});
