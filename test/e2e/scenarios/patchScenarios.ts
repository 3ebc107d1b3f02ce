import { getButton, getDialogButton, getTab } from '../support/controls';
import { setEditorText } from '../support/editor';
import { corruptInverses } from '../support/faults';
import { closeDetail } from '../support/navigation';
import {
  applyDryRun,
  chooseTarget,
  dryRunPatch,
  openPatchEditor,
  startDryRun,
} from '../support/patch';
import { openProject, openSampleProject } from '../support/projects';
import { createOrderProject } from './projectContents';
import type { Scenario } from './runScenario';

const REPLACE_ZERO_AMOUNT = `[
  { "op": "test", "path": "/amount", "value": 0 },
  { "op": "replace", "path": "/amount", "value": 10 }
]`;

const ADD_SKU = '[{ "op": "add", "path": "/items/*/sku", "value": "UNLISTED" }]';

const REPLACE_LINES_3_AND_5 = `[
  { "op": "replace", "path": "/first", "value": "Anonymous" },
  { "op": "replace", "path": "/amount", "value": 1 }
]`;

const formatOrder = (id: number, first: string, amount: string) =>
  JSON.stringify({ id, first, paid: true, amount }, null, 2);

const MIGRATION_PROJECT = {
  baseline: JSON.stringify({
    properties: { id: {}, first: {}, paid: {}, amount: { type: 'string' } },
  }),
  candidate: JSON.stringify({
    properties: { id: {}, firstName: {}, paid: {}, amount: { type: 'number', default: 0 } },
    additionalProperties: false,
  }),
  payloads: {
    'order-1.json': formatOrder(1, 'Ada', '19.99'),
    'order-2.json': formatOrder(2, 'Grace', '7.5'),
  },
};

export const PATCH_SCENARIOS: Scenario[] = [
  {
    name: 'patch: editor and targets',
    async run(page, reportState) {
      await openSampleProject(page);
      await openPatchEditor(page);
      await reportState('patch-empty');
      await getTab(page, 'History').click();
      await reportState('patch-no-history');
      await getTab(page, 'JSON Patch').click();
      await setEditorText(page, '[\n  { "op": "add", "path": "amount" }\n]', 'Patch editor');
      await reportState('patch-invalid');
      await getTab(page, 'Steps').click();
      await reportState('recipe-beside-patch-draft');
      await getTab(page, 'JSON Patch').click();
      await getButton(page, /^Targets:/).click();
      await page.getByRole('checkbox', { name: 'order-10476.json' }).click();
      await reportState('patch-target-picker');
      await getTab(page, 'By verdict').click();
      await reportState('patch-targets-by-verdict');
      await getTab(page, 'By cause').click();
      await reportState('patch-targets-by-cause');
    },
  },
  {
    name: 'patch: wildcards, apply and revert',
    async run(page, reportState) {
      await openSampleProject(page);
      await openPatchEditor(page);
      await setEditorText(page, ADD_SKU, 'Patch editor');
      await chooseTarget(page, 'order-10503.json');
      await reportState('patch-wildcards-off');
      await page.getByRole('switch', { name: 'Wildcards' }).click();
      await startDryRun(page);
      await reportState('patch-dry-run-impact');
      await getButton(page, 'View resulting document').click();
      await reportState('document-default');
      await getButton(page, 'Back').last().click();
      await applyDryRun(page);
      await reportState('patch-applied');
      await getButton(page, /^order-10503\.json, Applied/).click();
      await reportState('patch-run-target');
      await getDialogButton(page, 'Done').click();
      await getButton(page, 'Run actions').click();
      await reportState('patch-run-menu');
      await getDialogButton(page, 'Cancel').click();
      await getButton(page, 'Apply inverse').click();
      await reportState('patch-revert-confirmation');
      await getDialogButton(page, 'Revert').click();
      await reportState('patch-reverted', { text: /^Reverted \d/ });
    },
  },
  {
    name: 'patch: no change and a partial revert',
    async run(page, reportState) {
      await openProject(page, MIGRATION_PROJECT);
      await dryRunPatch(page, '[{"op":"move","from":"/id","path":"/id"}]');
      await reportState('patch-dry-run-no-change', { text: 'The patch changes nothing' });
      await applyDryRun(page);
      await reportState('patch-no-change', { text: 'Nothing changed' });
      await closeDetail(page);
      await dryRunPatch(page, REPLACE_LINES_3_AND_5);
      await reportState('patch-dry-run-near-lines');
      await applyDryRun(page);
      await closeDetail(page);
      await dryRunPatch(page, '[{"op":"remove","path":"/id"}]', 'order-1.json');
      await applyDryRun(page);
      await closeDetail(page);
      await getTab(page, 'History').click();
      await getButton(page, /^replace \/first/).click();
      await getButton(page, 'Apply inverse').click();
      await getDialogButton(page, 'Revert').click();
      await reportState('patch-partly-reverted', { text: 'Reverted 1 of 2 payloads' });
      await closeDetail(page);
      await reportState('patch-history-states');
    },
  },
  {
    name: 'patch: failures and conflicts',
    async run(page, reportState) {
      await openProject(page, createOrderProject(7));
      await dryRunPatch(page, REPLACE_ZERO_AMOUNT);
      await reportState('patch-mixed-outcome');
      await getButton(page, /^Apply to/).click();
      await reportState('patch-mixed-confirmation');
      await getDialogButton(page, /^Apply to/).click();
      await reportState('patch-partly-failed', { text: 'Partly applied, failed at index 0' });
      await closeDetail(page);
      await startDryRun(page);
      await reportState('patch-dry-run-all-fail');
      await applyDryRun(page);
      await reportState('patch-failed-at-index', { text: 'Failed at index 0' });
      await closeDetail(page);
      await setEditorText(page, '[{"op":"add","path":"/version","value":2}]', 'Patch editor');
      await chooseTarget(page, 'All payloads');
      await startDryRun(page);
      await applyDryRun(page);
      await closeDetail(page);
      await getTab(page, 'History').click();
      await reportState('patch-history');
      await getButton(page, /, Failed, /)
        .last()
        .click();
      await reportState('patch-inverse-conflict', { text: '3 conflicts.' });
      await closeDetail(page);
      await getTab(page, 'JSON Patch').click();
      await setEditorText(page, '[{"op":"remove","path":"/version"}]', 'Patch editor');
      await chooseTarget(page, 'All payloads');
      await startDryRun(page);
      await getButton(page, /^Apply to/).click({ trial: true });
      await corruptInverses(page);
      await getButton(page, /^Apply to/).click();
      await reportState('patch-proof-failed', { text: 'Proof failed' });
    },
  },
];
