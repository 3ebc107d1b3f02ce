import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { AMOUNT_BASELINE } from '../../support/orderFixtures';
import { dismissToast, getButton, getDialogButton, getTab } from '../support/controls';
import { importFiles } from '../support/corpus';
import { setEditorText } from '../support/editor';
import { keepNextToast, simulateReadErrors, suspendEngine } from '../support/faults';
import { pickFiles } from '../support/files';
import { openLatestRun, replayCandidate, startPromotion } from '../support/history';
import { closeDetail, openSection } from '../support/navigation';
import { openProject, openSampleApi } from '../support/projects';
import { runReplay } from '../support/replay';
import { openSchemaText, setSchema } from '../support/schemas';
import { createSnapshot } from '../support/snapshots';
import { createOrderProject } from './projectContents';
import type { Scenario } from './runScenario';

const REVIEWED_PACKAGE_PATH = join(__dirname, '../../fixtures/storedFormats/version5.jsonforge');

/** It fixes the 12 orders of amount 0, and breaks 3 others. */
const SECOND_CANDIDATE = '{"properties":{"amount":{"type":"number","maximum":420}}}';

async function replayFirstRound(page: Page): Promise<void> {
  await openProject(page, createOrderProject(36));
  await runReplay(page);
}

export const HISTORY_SCENARIOS: Scenario[] = [
  {
    name: 'run history',
    isMain: true,
    async run(page, reportState) {
      await replayFirstRound(page);
      await replayCandidate(page, SECOND_CANDIDATE);
      await reportState('run-history-since', { text: '12 fixed,' });
      await getButton(page, 'Show 12 fixed regressions').click();
      await reportState('run-history-fixed-payloads', { text: /^Fixed since/ });
      await getButton(page, 'Clear filter').click();
      await openLatestRun(page);
      await reportState('run-history-comparison', { text: /^New regressions/ });
      await closeDetail(page);

      await replayCandidate(page, '{"properties":{"amount":{"format":"money"}},"if":{}}');
      await reportState('run-history-since-not-checked', { text: '2 earlier replays' });
      await replayCandidate(page, AMOUNT_BASELINE);
      await runReplay(page);
      await reportState('run-history-since-no-change', { text: /: no change$/ });
      await openLatestRun(page);
      await reportState('run-history-comparison-empty', { text: 'No regression is new or fixed' });
      await getButton(page, 'History').click();
      await reportState('run-history-list', { text: 'Current baseline' });
      await getButton(page, /Not checked: /).click();
      await reportState('run-history-not-checked', { text: 'Not checked · 36' });
      await getButton(page, 'Next replay').click();
      await getTab(page, 'Verdicts').last().click();
      await reportState('run-history-verdicts', { text: /^Regression · / });
    },
  },
  {
    name: 'run history with other differences',
    async run(page, reportState) {
      await replayFirstRound(page);
      await replayCandidate(page, SECOND_CANDIDATE);
      await replayCandidate(page, SECOND_CANDIDATE.replace('420', '420.5'));
      await reportState('run-history-since-differs', { text: /1 breaking change differs$/ });
      await setSchema(page, 'Baseline', '{"properties":{"amount":{"minimum":1}}}');
      await runReplay(page);
      await openLatestRun(page);
      await reportState('run-history-comparison-other-verdicts', { text: /^Other verdicts that/ });
      await closeDetail(page);

      await setSchema(page, 'Candidate', AMOUNT_BASELINE);
      await openSection(page, 'Replay');
      await openLatestRun(page);
      await reportState('run-history-stale', { text: 'Results are stale.' });
    },
  },
  {
    name: 'promotion',
    async run(page, reportState) {
      await replayFirstRound(page);
      await startPromotion(page);
      await reportState('promotion-open-findings', { text: /^Still open/ });
      await getDialogButton(page, 'Cancel').click();

      await openSection(page, 'Corpus');
      await importFiles(page, [{ name: 'refund.json', content: '{"amount":5}' }]);
      await openSchemaText(page, 'Baseline');
      await setEditorText(page, 'true', 'Baseline schema');
      await startPromotion(page);
      await getDialogButton(page, 'Continue without saving').click();
      await reportState('promotion-stale-with-draft', { text: 'The last replay is stale.' });
      await keepNextToast(page);
      await getDialogButton(page, 'Make baseline').click();
      await reportState('promotion-done', { toast: 'The candidate is now the baseline' });

      await runReplay(page);
      await reportState('run-history-since-promotion', {
        text: /: the candidate became the baseline$/,
      });
      await openLatestRun(page);
      await reportState('run-history-comparison-not-fixed', { text: 'It fails the new baseline' });
      await getButton(page, 'History').click();
      await reportState('run-history-list-baselines', { text: /^Earlier baseline/ });
    },
  },
  {
    name: 'snapshot comparison',
    async run(page, reportState) {
      await replayFirstRound(page);
      await createSnapshot(page, 'First proposal');
      await openSection(page, 'Snapshots');
      const compareButton = getButton(page, 'Compare First proposal with today’s candidate');
      await compareButton.click();
      await reportState('snapshots-comparison-identical', { text: 'No changes' });
      await closeDetail(page);

      await setSchema(page, 'Candidate', SECOND_CANDIDATE);
      await openSection(page, 'Snapshots');
      await reportState('snapshots-outcome', { text: '12 payloads would break' });
      const resumeEngine = await suspendEngine(page);
      await compareButton.click();
      await reportState('snapshots-comparison-running', { isBusy: true, text: 'Cancel' });
      await resumeEngine();
      await reportState('snapshots-comparison', { text: /^Rated from the schemas alone/ });
      await closeDetail(page);

      await setSchema(page, 'Candidate', '{"type":');
      await openSection(page, 'Snapshots');
      await compareButton.click();
      await reportState('snapshots-comparison-unreadable', { text: 'Schemas cannot be compared' });
    },
  },
  {
    name: 'history of an API',
    async run(page, reportState) {
      await openSampleApi(page);
      await createSnapshot(page, 'November release');
      await runReplay(page);
      await reportState('run-history-since-api', { text: /: no change$/ });
      await openSection(page, 'Snapshots');
      await getButton(page, /^Compare November release/).click();
      await getTab(page, 'Its baseline').click();
      await reportState('snapshots-comparison-api', { text: /^Rated from the schemas alone/ });
    },
  },
  {
    name: 'snapshot with a review',
    async run(page, reportState) {
      const content = readFileSync(REVIEWED_PACKAGE_PATH);
      await pickFiles(getButton(page, 'Open package'), [{ name: 'Orders.jsonforge', content }]);
      await dismissToast(page, 'Opened');
      await createSnapshot(page, 'Second review');
      await openSection(page, 'Snapshots');
      await reportState('snapshots-review', { text: 'Nothing left to decide' });
    },
  },
  {
    name: 'unreadable run history',
    async run(page, reportState) {
      await replayFirstRound(page);
      await replayCandidate(page, 'true');
      await getButton(page, '1 earlier replay').click();
      await simulateReadErrors(page);
      await getButton(page, /^Breaking/).click();
      await reportState('run-history-error', { text: 'The replay could not be loaded' });
    },
  },
];
