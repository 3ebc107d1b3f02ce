import { AMOUNT_BASELINE } from '../../support/orderFixtures';
import { getButton, getDialogButton, getTab } from '../support/controls';
import { getCorpusChip, importFiles, searchList } from '../support/corpus';
import { simulateReadErrors, suspendEngine } from '../support/faults';
import { openProject, openSampleApi, openSampleProject } from '../support/projects';
import { runReplay } from '../support/replay';
import { setSchema } from '../support/schemas';
import { createOrder, createOrderProject, formatJson, LONG_FILE_NAME } from './projectContents';
import type { Scenario } from './runScenario';

export const LIST_SCENARIOS: Scenario[] = [
  {
    name: 'lists: search and filter',
    isMain: true,
    async run(page, reportState) {
      await openSampleProject(page);
      await searchList(page, 'currency = GBP');
      await reportState('replay-search-field');
      await getButton(page, 'Select all').click();
      await reportState('replay-selection');
      await getTab(page, 'Corpus').click();
      await reportState('corpus-verdicts');
      await getCorpusChip(page, 'Parse error').click();
      await reportState('corpus-filter-parse-error');
      await getCorpusChip(page, 'All').click();
      await searchList(page, 'kettle');
      await reportState('corpus-search-value');
      await getButton(page, 'Select all').click();
      await reportState('corpus-search-selected');
    },
  },
  {
    name: 'lists: rows without a current verdict',
    async run(page, reportState) {
      await openProject(page, createOrderProject(3));
      await runReplay(page);
      await importFiles(page, [
        { name: 'order-10481 copy.json', content: formatJson(createOrder(1)) },
        { name: LONG_FILE_NAME, content: '{"title":"東京の注文","password":"hunter2"}' },
        { name: 'cut-off.json', content: '{"id":"ord_10490","currency":"EUR","items":[' },
      ]);
      await reportState('corpus-not-replayed');
      await getCorpusChip(page, 'Duplicate').click();
      await reportState('corpus-filter-duplicate');
      await searchList(page, 'currency = USD');
      await reportState('corpus-filter-no-matches');
      await setSchema(page, 'Candidate', AMOUNT_BASELINE);
      await getTab(page, 'Corpus').click();
      await reportState('corpus-stale');
      await searchList(page, 'currency = eur');
      await reportState('corpus-search-field');
      await getTab(page, 'Replay').click();
      await searchList(page, 'amount = 0');
      await getButton(page, 'Select all').click();
      await getButton(page, 'Delete 1').click();
      await getDialogButton(page, 'Delete').click();
      await searchList(page, 'KTL');
      await getButton(page, 'Select all').click();
      await reportState('replay-selection-deleted-payload');
    },
  },
  {
    name: 'lists: an incomplete search',
    async run(page, reportState) {
      await openProject(page, createOrderProject(600));
      await reportState('corpus-before-replay');
      const resumeEngine = await suspendEngine(page, 1);
      await page.getByRole('searchbox').fill('amount = 0');
      await reportState('corpus-search-running', { isBusy: true });
      await getButton(page, 'Cancel search').click();
      await getButton(page, 'Select').click();
      await reportState('corpus-search-stopped');
      await getButton(page, 'Done').click();
      await resumeEngine();
      await simulateReadErrors(page);
      await getButton(page, 'Resume').click();
      await reportState('corpus-search-failed', { text: 'The search failed.' });
    },
  },
  {
    name: 'lists: an API',
    async run(page, reportState) {
      await openSampleApi(page);
      await searchList(page, 'status = paid');
      await reportState('replay-api-search-field');
      await getTab(page, 'Corpus').click();
      await reportState('corpus-api-verdicts');
      await searchList(page, 'paid');
      await getButton(page, 'Select all').click();
      await reportState('corpus-api-search-selected');
    },
  },
];
