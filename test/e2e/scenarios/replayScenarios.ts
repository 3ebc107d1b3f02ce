import { getButton, getDialogButton, scrollUntilVisible, waitForText } from '../support/controls';
import { setEditorText } from '../support/editor';
import { suspendEngine } from '../support/faults';
import { closeDetail, leaveProject, openSection } from '../support/navigation';
import { openPayloadView } from '../support/payloadTree';
import { openProject, openSampleProject } from '../support/projects';
import {
  closeEvidence,
  filterByCause,
  getVerdictChip,
  openEvidence,
  openFirstEvidence,
  runReplay,
} from '../support/replay';
import { setSchema } from '../support/schemas';
import { AWKWARD_PROJECT, createOrderProject } from './projectContents';
import type { Scenario } from './runScenario';

const OTHER_VERDICTS = {
  recovered: 'Recovered',
  'still-failing': 'Still failing',
  stable: 'Stable',
  'parse-error': 'Parse error',
};

export const REPLAY_SCENARIOS: Scenario[] = [
  {
    name: 'replay: causes and verdicts',
    async run(page, reportState) {
      await openSampleProject(page);
      await filterByCause(page, '/amount must be > 0');
      await reportState('replay-cause-filter');
      await getButton(page, 'Clear filter').click();
      for (const [stateName, label] of Object.entries(OTHER_VERDICTS)) {
        await getVerdictChip(page, label).click();
        await openFirstEvidence(page, label);
        await reportState(`evidence-${stateName}`);
        await closeEvidence(page);
      }
    },
  },
  {
    name: 'replay: awkward evidence',
    async run(page, reportState) {
      await openProject(page, AWKWARD_PROJECT);
      await openSection(page, 'Replay');
      await runReplay(page);
      await openEvidence(page, '注文-東京-заказ.json');
      await getButton(page, 'Show other branches').click();
      await reportState('evidence-other-branches');
      await closeEvidence(page);
      await openEvidence(page, 'many-errors.json');
      await reportState('evidence-200-errors');
      await page.getByText('Candidate · 260 errors').hover();
      await scrollUntilVisible(page.getByText('60 more errors omitted.'), 100_000);
      await reportState('evidence-omitted-errors');
    },
  },
  {
    name: 'replay: new errors',
    async run(page, reportState) {
      await openProject(page, {
        baseline: '{"required":["id"]}',
        candidate:
          '{"required":["id"],"properties":{"note":{"maxLength":3}},"additionalProperties":false}',
        payloads: {
          'order.json': '{\n  "note": "Leave at door",\n  "delivery_instructions": 1\n}',
        },
      });
      await openSection(page, 'Replay');
      await runReplay(page);
      await reportState('replay-new-errors');
      await openEvidence(page, 'order.json');
      await reportState('evidence-new-errors', { text: 'Candidate · 3 errors, 2 new' });
    },
  },
  {
    name: 'replay: changes since the run',
    async run(page, reportState) {
      await openProject(page, createOrderProject(5));
      await openSection(page, 'Replay');
      await reportState('replay-never-run', { text: 'Not replayed yet' });
      await runReplay(page);
      await openSection(page, 'Corpus');
      await openPayloadView(page, 'order-10480.json', 'Text');
      await setEditorText(page, '{"amount":5}');
      await getButton(page, 'Save').click();
      await getButton(page, 'Save').waitFor({ state: 'hidden' });
      await closeDetail(page);
      await getButton(page, 'Actions for order-10483.json').click();
      await getDialogButton(page, 'Delete').click();
      await waitForText(page, /^Delete .*\?$/);
      await getDialogButton(page, 'Delete').click();
      await openSection(page, 'Replay');
      await reportState('replay-stale', { text: 'Results are stale.' });
      await openEvidence(page, 'order-10480.json');
      await reportState('evidence-edited', { text: 'Edited since this replay.' });
      await getButton(page, 'Next payload').click();
      await reportState('evidence-deleted', { text: 'Deleted since this replay.' });
      await closeEvidence(page);
      await runReplay(page);
      await reportState('replay-no-regressions');
      await getVerdictChip(page, 'Regression').click();
      await reportState('replay-no-matches');
      await getVerdictChip(page, 'All').click();
      await setSchema(page, 'Candidate', '{"dependentSchemas":{},"minProperties":1}');
      await openSection(page, 'Replay');
      await runReplay(page);
      await reportState('replay-fails-closed');
      await openFirstEvidence(page);
      await reportState('evidence-fails-closed');
    },
  },
  {
    name: 'replay: outcomes',
    async run(page, reportState) {
      await openProject(page, {
        baseline: '{"required":["id"],"properties":{"id":{"maxLength":4}}}',
        candidate: '{"required":["id"],"properties":{"id":{"maxLength":8}}}',
        payloads: { 'paid.json': '{"id":"a1"}', 'draft.json': '{}', 'cut.json': '{"id":' },
      });
      await openSection(page, 'Replay');
      await runReplay(page);
      await reportState('replay-compatible', { text: 'No breaking changes' });
      await setSchema(
        page,
        'Candidate',
        '{"required":["id"],"properties":{"id":{"maxLength":4,"pattern":"^a"}}}',
      );
      await getButton(page, 'Replay').click();
      await reportState('replay-unexercised-change', {
        text: /^1 breaking change that no payload/,
      });
      await setSchema(page, 'Candidate', '{}');
      await openSection(page, 'Replay');
      await runReplay(page);
      await reportState('replay-empty-candidate', { text: 'Not checked: the candidate is empty' });
      await leaveProject(page);
      await reportState('projects-not-checked');
    },
  },
  {
    name: 'replay: 2,000 payloads',
    async run(page, reportState) {
      await openProject(page, createOrderProject(2000));
      await reportState('corpus-2000-rows');
      await openSection(page, 'Replay');
      await waitForText(page, 'Not replayed yet');
      const resumeEngine = await suspendEngine(page, 2);
      await getButton(page, 'Replay').click();
      await reportState('replay-running', { isBusy: true });
      await getButton(page, 'Cancel').click();
      await resumeEngine();
      await reportState('replay-cancelled', { text: 'Replay cancelled' });
      await runReplay(page);
      await reportState('replay-2000-rows');
    },
  },
];
