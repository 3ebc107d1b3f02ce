import { getButton, getDialogButton, getTab } from '../support/controls';
import { getPayloadRow, openAddMenu } from '../support/corpus';
import { setEditorText } from '../support/editor';
import { failNextAnalysisWorker } from '../support/editorFaults';
import { closeDetail, openSection } from '../support/navigation';
import { openProject } from '../support/projects';
import { createOrderProject } from './projectContents';
import type { Scenario } from './runScenario';

export const EDITOR_SCENARIOS: Scenario[] = [
  {
    name: 'editor: drafts',
    async run(page, reportState) {
      await openProject(page, createOrderProject(3));
      await openSection(page, 'Schema Bay');
      await getTab(page, 'Candidate').click();
      await setEditorText(page, '{"type":"object"}', 'Candidate schema');
      await openSection(page, 'Corpus');
      await getPayloadRow(page, 'order-10480.json').click();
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
    name: 'editor: errors',
    async run(page, reportState) {
      await openProject(page, createOrderProject(3));
      await (await openAddMenu(page, 'New payload')).click();
      await reportState('payload-new', { text: 'Not in the corpus yet' });
      await setEditorText(page, '{\n  "amount": 5 // in euros\n}');
      await getButton(page, /Comments are not allowed/).click();
      await reportState('payload-error-selected');
      await closeDetail(page);
      await failNextAnalysisWorker(page);
      await getPayloadRow(page, 'order-10480.json').click();
      await reportState('editor-checking-stopped', { text: 'Checking has stopped.' });
    },
  },
];
