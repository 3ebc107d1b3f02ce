import { createDescriptionText, createOperation } from '../../support/replayApiFixtures';
import { getButton, getTab } from '../support/controls';
import { closeChange, openChange, openExample } from '../support/diff';
import { closeDetail, openSection } from '../support/navigation';
import { openProject, openSampleApi } from '../support/projects';
import { createList } from './projectContents';
import type { Scenario } from './runScenario';

const ACCOUNT_REFERENCE = { $ref: '#/components/schemas/Account' };

function createPathItem(response: object): object {
  return { get: createOperation({ response }) };
}

/** 240 operations share one component. */
function formatLargeDescription(balanceType: string, reportSchema: object): string {
  const page = { properties: { data: { items: { properties: { account: ACCOUNT_REFERENCE } } } } };
  const paths = createList(240, index => [
    `/v1/treasury/financial_accounts/{account}/ledger_${index}`,
    createPathItem(index % 2 === 0 ? ACCOUNT_REFERENCE : page),
  ]);
  return createDescriptionText(
    { ...Object.fromEntries(paths), '/v1/reports': createPathItem(reportSchema) },
    { Account: { properties: { balance: { type: balanceType } } } },
  );
}

export const API_DIFF_SCENARIOS: Scenario[] = [
  {
    name: 'diff: the sample API',
    isMain: true,
    async run(page, reportState) {
      await openSampleApi(page);
      await openSection(page, 'Diff');
      await reportState('diff-api-changes', { text: 'Parameters' });
      await page.getByRole('radio', { name: /^Breaking/ }).click();
      await reportState('diff-api-breaking');
      await page.getByRole('radio', { name: /^All/ }).click();
      await openChange(page, 'Customer.email');
      await reportState('change-breaking-response', { text: 'old clients reject' });
      await openExample(page);
      await reportState('change-example-response', { text: 'Valid on candidate' });
      await closeDetail(page);
      await closeChange(page);
      await openChange(page, 'sku');
      await reportState('change-breaking-request', { text: 'would break' });
      await closeChange(page);
      await openChange(page, 'Order.status');
      await reportState('change-review', { text: 'old clients reject' });
      await closeChange(page);
      await openChange(page, 'giftNote');
      await reportState('change-safe', { text: 'Built from' });
      await closeChange(page);
      await openChange(page, 'GET /customers');
      await reportState('change-operation', { text: 'Existing clients are not affected' });
      await closeChange(page);
      await page.getByRole('searchbox').fill('invoice');
      await reportState('diff-api-no-matches', { text: 'No matches' });
      await getButton(page, 'Show all').click();
      await getTab(page, 'Operations').click();
      await reportState('diff-api-operations', { text: 'With breaking changes' });
      await getButton(page, /^POST \/orders, \d+ breaking/).click();
      await reportState('diff-api-operation-changes', { text: /^Operation · / });
    },
  },
  {
    name: 'diff: unused components',
    async run(page, reportState) {
      const createPrice = (type: string): object => ({ properties: { amount: { type } } });
      await openProject(page, {
        baseline: createDescriptionText({}, { Price: createPrice('number'), Coupon: {} }),
        candidate: createDescriptionText({}, { Price: createPrice('integer') }),
      });
      await openSection(page, 'Diff');
      await reportState('diff-api-unused', { text: 'Schema removed' });
      await openChange(page, 'Price.amount');
      await reportState('change-unused', { text: 'would break' });
      await closeChange(page);
      await openChange(page, 'Coupon');
      await reportState('change-unused-removed', { text: 'other description' });
    },
  },
  {
    name: 'diff: many operations and a fault',
    async run(page, reportState) {
      await openProject(page, {
        baseline: formatLargeDescription('integer', ACCOUNT_REFERENCE),
        candidate: formatLargeDescription('string', { $ref: '#/components/schemas/Report' }),
      });
      await openSection(page, 'Diff');
      await reportState('diff-api-fault', { text: '1 operation fails closed' });
      await openChange(page, 'Account.balance');
      await reportState('change-many-operations', { text: 'Built from the schemas alone' });
      await getButton(page, /^Show all \d+ operations/).click();
      await reportState('change-all-operations');
      await closeDetail(page);
      await closeChange(page);
      await getButton(page, 'Show').click();
      await reportState('diff-api-operations-fault', { text: 'Failing closed' });
      await getButton(page, /^GET \/v1\/reports, /)
        .first()
        .click();
      await reportState('diff-api-operation-fault', { text: 'Fails closed in the candidate' });
    },
  },
];
