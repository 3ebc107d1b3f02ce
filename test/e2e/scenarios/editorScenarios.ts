import { getButton, getDialogButton } from '../support/controls';
import { openAddMenu } from '../support/corpus';
import { getEditorContent, getEditorFrame, setEditorText } from '../support/editor';
import { failNextAnalysisWorker } from '../support/editorFaults';
import { closeDetail, openSection } from '../support/navigation';
import { openPayloadView, showPayloadView } from '../support/payloadTree';
import { openProject, type ProjectContent } from '../support/projects';
import { openEvidence, runReplay } from '../support/replay';
import { openSchemaText } from '../support/schemas';
import { waitForIdlePage } from '../support/waitForIdlePage';
import { createList, createOrderProject, formatJson } from './projectContents';
import type { Scenario } from './runScenario';

const ITEM_SCHEMA = { type: 'object', properties: { quantity: { minimum: 1 } } };
const DESCRIPTION = 'The lines of the order, in the sequence in which the buyer added them.';

const MINIFIED_PROJECT: ProjectContent = {
  name: 'Orders',
  baseline: formatJson({
    type: 'object',
    properties: { items: { description: DESCRIPTION, items: { type: 'object' } } },
  }),
  candidate: formatJson({ properties: { items: { items: ITEM_SCHEMA } } }),
  payloads: {
    'minified.json': JSON.stringify({
      items: createList(4000, index => ({
        sku: `KTL-${index}`,
        quantity: index === 700 ? 0 : 2,
        name: 'Kettle',
      })),
    }),
  },
};

export const EDITOR_SCENARIOS: Scenario[] = [
  {
    name: 'editor: drafts',
    async run(page, reportState) {
      await openProject(page, createOrderProject(3));
      await openSchemaText(page, 'Candidate');
      await setEditorText(page, '{"type":"object"}', 'Candidate schema');
      await openSection(page, 'Corpus');
      await openPayloadView(page, 'order-10480.json', 'Text');
      await setEditorText(page, '{"amount":5}');
      await reportState('draft-payload', { text: 'Unsaved changes' });
      await closeDetail(page);
      await reportState('draft-marks');
      await openSection(page, 'Diff');
      await reportState('draft-banner', { text: 'Unsaved: Candidate.' });
      await getButton(page, 'Replay').first().click();
      await reportState('draft-prompt', { text: 'Save your changes first?' });
      await getDialogButton(page, 'Continue without saving').click();
      await reportState('draft-replayed', { text: 'Unsaved: Candidate and order-10480.json.' });
    },
  },
  {
    name: 'editor: text',
    isMain: true,
    async run(page, reportState) {
      await openProject(page, MINIFIED_PROJECT);
      await openSchemaText(page, 'Baseline');
      await getEditorFrame(page).getByText('"description"').first().click();
      await reportState('editor-typing');
      await getEditorContent(page).blur();
      await reportState('editor-pointer', { text: '/properties/items/description' });
      await getButton(page, 'Find').click();
      await getEditorFrame(page).getByLabel('Find in text').fill('object');
      await getEditorFrame(page).getByLabel('Show replace').click();
      await getEditorFrame(page).getByLabel('Replace with').fill('array');
      await getEditorFrame(page)
        .getByText(/^[12]\/2$/)
        .waitFor();
      await reportState('editor-replace');
      await getEditorFrame(page).getByLabel('Replace all').click();
      await getEditorFrame(page).getByText('No matches').waitFor();
      await reportState('editor-replaced');
      await getButton(page, 'Undo').click();
      await runReplay(page);
      await openEvidence(page, 'minified.json');
      await reportState('evidence-minified', { text: '"quantity":0' });
      await page.getByText('"quantity":0', { exact: true }).click();
      await showPayloadView(page, 'Text');
      await reportState('editor-minified', { text: '/items/700/quantity' });
    },
  },
  {
    name: 'editor: first payload',
    async run(page, reportState) {
      await openProject(page, createOrderProject(12));
      await reportState('corpus-first-payload', { text: 'order-10480.json' });
    },
  },
  {
    name: 'editor: errors',
    async run(page, reportState) {
      await openProject(page, createOrderProject(3));
      await (await openAddMenu(page, 'New payload')).click();
      await reportState('payload-new', { text: 'Not in the corpus yet' });
      await setEditorText(page, '{\n  "amount": 5 // in euros\n}');
      await getButton(page, /Comments are not allowed/).click();
      await reportState('payload-error-selected');
      await closeDetail(page);
      await waitForIdlePage(page);
      await failNextAnalysisWorker(page);
      await openPayloadView(page, 'order-10481.json', 'Text');
      await reportState('editor-checking-stopped', { text: 'Checking has stopped.' });
    },
  },
];
