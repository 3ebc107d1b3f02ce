import type { Page } from '@playwright/test';
import { SHOP_API } from '../../support/replayApiFixtures';
import { getButton, waitForText } from '../support/controls';
import { pickFiles } from '../support/files';
import { closeDetail } from '../support/navigation';
import { closeEvidence, openFirstEvidence } from '../support/replay';
import type { Scenario } from './runScenario';

const EVIDENCE_STATES = [
  { stateName: 'request', searchText: 'POST', verdictLabel: 'Regression' },
  { stateName: 'recovered', searchText: '/orders/{id}', verdictLabel: 'Recovered' },
  { stateName: 'carries-change', searchText: '/customers', verdictLabel: 'Stable' },
  { stateName: 'removed-operation', searchText: '/coupons', verdictLabel: 'Regression' },
  { stateName: 'fails-closed', searchText: '/reports', verdictLabel: 'Not checked' },
  { stateName: 'unmatched', searchText: '/carts', verdictLabel: 'Unmatched' },
];

async function compareShopApi(page: Page, traffic?: string): Promise<void> {
  await getButton(page, 'Compare two versions').click();
  for (const side of ['baseline', 'candidate']) {
    const name = `shop-${side}.json`;
    await pickFiles(getButton(page, `Choose the ${side}`), [{ name, content: SHOP_API[side] }]);
    await waitForText(page, name);
  }
  if (traffic !== undefined) {
    await pickFiles(getButton(page, /^Add (payloads|traffic)/), [
      { name: 'shop.har', content: traffic },
    ]);
    await waitForText(page, 'shop.har');
  }
  await getButton(page, 'Compare').click();
  await waitForText(page, /^Traffic covers/);
}

export const API_REPLAY_SCENARIOS: Scenario[] = [
  {
    name: 'replay: the operations of an API',
    isMain: true,
    async run(page, reportState) {
      await compareShopApi(page, SHOP_API.traffic);
      await reportState('replay-api-outcome');
      await getButton(page, /Traffic covers/).click();
      await reportState('replay-api-operations', { text: 'Changed, without traffic · 1' });
      await closeDetail(page);
      const unmatchedRow = getButton(page, /2 match no operation/);
      await unmatchedRow.scrollIntoViewIfNeeded();
      await reportState('replay-api-verdicts');
      await unmatchedRow.click();
      await reportState('replay-api-unmatched', { text: 'Assign 2' });
      await closeDetail(page);
      await getButton(page, /^POST \/orders request: /).click();
      await reportState('replay-api-filtered', { text: 'Filtered to 3 payloads' });
    },
  },
  {
    name: 'replay: evidence in an API',
    async run(page, reportState) {
      await compareShopApi(page, SHOP_API.traffic);
      for (const { stateName, searchText, verdictLabel } of EVIDENCE_STATES) {
        await page.getByRole('searchbox', { name: 'Search results' }).fill(searchText);
        await openFirstEvidence(page, verdictLabel);
        await reportState(`replay-api-evidence-${stateName}`);
        await closeEvidence(page);
      }
      await reportState('replay-api-search');
    },
  },
  {
    name: 'replay: an API without traffic',
    async run(page, reportState) {
      await compareShopApi(page);
      await reportState('replay-api-no-traffic');
    },
  },
];
