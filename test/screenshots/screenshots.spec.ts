import path from 'node:path';
import type { Page } from '@playwright/test';
import { SCENARIOS } from '../e2e/scenarios/allScenarios';
import { runScenario } from '../e2e/scenarios/runScenario';
import { test } from '../e2e/support/fixtures';
import { waitForIdlePage } from '../e2e/support/waitForIdlePage';

async function captureBothThemes(page: Page, stateName: string): Promise<void> {
  const { width, height } = page.viewportSize();
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  // Starting with the current theme saves one render for each state.
  for (const colorScheme of isDark ? ['dark', 'light'] : ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await waitForIdlePage(page);
    const fileName = `${stateName}-${width}x${height}-${colorScheme}.png`;
    await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, fileName) });
  }
}

for (const scenario of SCENARIOS) {
  test(scenario.name, { tag: scenario.isMain ? '@main' : [] }, ({ page }) =>
    runScenario(page, scenario, stateName => captureBothThemes(page, stateName)),
  );
}
