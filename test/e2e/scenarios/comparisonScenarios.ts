import { createHar, createHarEntry } from '../../support/harFixtures';
import {
  createEventZip,
  createJsonFile,
  ORDER_CAPTURE,
  PUBLISHED_BASELINE,
  PUBLISHED_CANDIDATE,
} from '../../support/schemaFileFixtures';
import { getButton, getDialogButton, getRadio } from '../support/controls';
import { suspendEngine } from '../support/faults';
import { pickFiles } from '../support/files';
import { leaveProject } from '../support/navigation';
import { createProject } from '../support/projects';
import { pickSchemaFiles } from '../support/schemas';
import type { Scenario } from './runScenario';

const ACTIONS = ['assigned', 'closed', 'deleted', 'edited', 'labeled', 'opened', 'reopened'];

const HAZARD_SCHEMA = createJsonFile('order-draft.json', {
  properties: { sku: { minlength: 3, tsType: 'Sku' }, note: { type: 'string', nullable: true } },
});

const DESCRIPTION = {
  name: 'shop.yaml',
  content: 'openapi: 3.0.3\ncomponents:\n  schemas:\n    Order: {type: object}\n    Note: {}\n',
};

export const COMPARISON_SCENARIOS: Scenario[] = [
  {
    name: 'comparison: two schemas and a capture',
    isMain: true,
    async run(page, reportState) {
      await reportState('comparison-first-launch');
      await getButton(page, 'Compare two versions').click();
      await reportState('comparison-no-file', { text: 'Choose the baseline' });
      await pickFiles(getButton(page, 'Choose the baseline'), [PUBLISHED_BASELINE]);
      await reportState('comparison-one-side', { text: PUBLISHED_BASELINE.name });
      await pickFiles(getButton(page, 'Choose the candidate'), [PUBLISHED_CANDIDATE]);
      await pickFiles(getButton(page, 'Add payloads'), [ORDER_CAPTURE]);
      await reportState('comparison-ready', { text: '2 payloads' });
      await getButton(page, 'Remove the payloads').click();
      await getButton(page, 'Compare').click();
      await reportState('replay-schemas-only', { text: 'Schemas compared' });
      await leaveProject(page);
      await reportState('comparison-project-list');
    },
  },
  {
    name: 'comparison: problems',
    async run(page, reportState) {
      await getButton(page, 'Compare two versions').click();
      const har = { name: 'checkout.har', content: createHar([createHarEntry()]) };
      await pickFiles(getButton(page, 'Choose the baseline'), [har]);
      await pickFiles(getButton(page, 'Choose the candidate'), [
        { name: 'a.json', content: '{,}' },
      ]);
      await reportState('comparison-unreadable-file', { text: 'Fails closed' });
      await pickFiles(getButton(page, 'Choose the baseline'), [DESCRIPTION]);
      await getButton(page, /Whole API/).click();
      await getRadio(page, 'Order').click();
      await getButton(page, 'Use as baseline').click();
      await pickFiles(getButton(page, 'Change the candidate'), [HAZARD_SCHEMA]);
      const utf16 = { name: 'old.json', content: Buffer.from('\uFEFF{}', 'utf16le') };
      await pickFiles(getButton(page, 'Add payloads'), [utf16]);
      await reportState('comparison-no-payloads', { text: 'No payloads to replay' });
      await pickFiles(getButton(page, 'Add more files'), [har]);
      await reportState('comparison-description-and-keywords', { text: '1 item skipped' });
      await getButton(page, /need a decision/).click();
      await reportState('comparison-unknown-keywords');
      await getDialogButton(page, 'Done').click();
      await getButton(page, /1 item skipped/).click();
      await reportState('comparison-payload-options', { text: 'Not UTF-8 text' });
    },
  },
  {
    name: 'comparison: several roots',
    async run(page, reportState) {
      await getButton(page, 'Compare two versions').click();
      const resumeEngine = await suspendEngine(page, 1);
      await pickFiles(getButton(page, 'Choose the baseline'), [createEventZip('6.1', ACTIONS)]);
      await reportState('comparison-reading', { isBusy: true });
      await resumeEngine();
      await reportState('comparison-preselected-root', { text: '7 files are not compared' });
      await getButton(page, /Root schema/).click();
      await page.getByRole('searchbox').fill('issues/');
      await getButton(page, 'Select only these').click();
      await reportState('comparison-roots', { text: 'is ready to import' });
      await getButton(page, 'Use as baseline').click();
      const candidate = createEventZip('7.0', ACTIONS.slice(1));
      await pickFiles(getButton(page, 'Choose the candidate'), [candidate]);
      await reportState('comparison-missing-root', { text: 'earlier root is missing' });
      await getButton(page, 'Compare').click();
      await reportState('comparison-union-result', { text: 'Schemas compared' });
      await pickSchemaFiles(page, 'Candidate', [createEventZip('7.1', ACTIONS)]);
      await reportState('schema-import-next-revision', { text: 'Union of 6 roots' });
    },
  },
  {
    name: "comparison: the offer in Schema Bay's import",
    async run(page, reportState) {
      await createProject(page, 'Orders');
      await pickSchemaFiles(page, 'Baseline', [HAZARD_SCHEMA]);
      await reportState('schema-import-offer', { text: 'Unknown keywords to ignore' });
    },
  },
];
