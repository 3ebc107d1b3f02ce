import { AMOUNT_PROJECT } from '../../support/orderFixtures';
import { getButton, getDialogButton, waitForText } from '../support/controls';
import { importFiles } from '../support/corpus';
import { restartWithCorruptDatabase } from '../support/faults';
import { openFile, pickFiles } from '../support/files';
import { isCompact, leaveProject, openSection } from '../support/navigation';
import { openProject } from '../support/projects';
import { LONG_FILE_NAME, LONG_PROJECT_NAME } from './projectContents';
import type { Scenario } from './runScenario';

export const PROJECT_SCENARIOS: Scenario[] = [
  {
    name: 'projects: first use and dialogs',
    async run(page, reportState) {
      await getButton(page, 'New project').click();
      await reportState('projects-name-dialog');
      const nameField = page.getByRole('textbox', { name: 'Project name' });
      await nameField.fill(`${LONG_PROJECT_NAME}!`);
      await nameField.press('Enter');
      await reportState('projects-name-error');
      await nameField.fill('Orders');
      await getDialogButton(page, 'Create').click();
      await reportState('corpus-first-use', { text: 'No payloads yet' });
      await openSection(page, 'Schema Bay');
      await reportState('schema-empty');
      await openSection(page, 'Diff');
      await reportState('diff-identical');
      await openSection(page, 'Replay');
      await reportState('replay-no-payloads', { text: 'No payloads to replay' });
      if (isCompact(page)) {
        await openSection(page, 'More');
        await reportState('more-default');
      }
      await openSection(page, 'Reports');
      await reportState('reports-no-payloads', { text: 'Nothing to report yet' });
      await importFiles(page, [{ name: 'order.json', content: '{"amount":5}' }]);
      await reportState('corpus-first-use-next-step');
      await leaveProject(page);
      await getButton(page, 'Actions for Orders').click();
      await reportState('projects-card-menu');
      await getDialogButton(page, 'Delete').click();
      await reportState('projects-delete-confirmation', { text: 'Delete “Orders”?' });
      await getDialogButton(page, 'Cancel').click();
      await pickFiles(getButton(page, 'Open package'), [{ name: 'a.jsonforge', content: 'text' }]);
      await reportState('projects-invalid-package', { text: 'Not a valid project package' });
      await restartWithCorruptDatabase(page);
      await reportState('projects-database-error', { text: 'The database cannot be opened' });
    },
  },
  {
    name: 'settings and licences',
    async run(page, reportState) {
      await getButton(page, 'Settings').click();
      await getButton(page, 'Increase font size').click({ clickCount: 3, delay: 50 });
      await reportState('settings-font-size');
      await getButton(page, 'Delete all data').scrollIntoViewIfNeeded();
      await reportState('settings-privacy');
      await getButton(page, 'Delete all data').click();
      await reportState('settings-delete-confirmation');
      await getDialogButton(page, 'Cancel').click();
      await getButton(page, 'Licences').click();
      await reportState('licences-list');
      await getButton(page, 'Inter, OFL-1.1').click();
      await reportState('licences-text');
    },
  },
  {
    name: 'open with',
    async run(page, reportState) {
      await openProject(page, AMOUNT_PROJECT);
      await openFile(page, { name: LONG_FILE_NAME, content: '{"amount":1}' });
      await reportState('open-with-json', { text: 'Use as' });
      await getDialogButton(page, 'Cancel').click();
      const fileNames = ['order.json', LONG_FILE_NAME, 'refund.json', 'invoice.json'];
      await openFile(page, ...fileNames.map(name => ({ name, content: '{}' })));
      await reportState('open-with-several-files', { text: 'Import 4 files' });
      await getDialogButton(page, 'Cancel').click();
      await openFile(page, { name: 'photo.gif', content: 'GIF89a' });
      await reportState('open-with-unusable', { text: 'This file cannot be opened' });
      await getDialogButton(page, 'OK').click();
      await openFile(page, { name: 'calls.jsonl', content: '[1]\n[2]\n' });
      await reportState('open-with-capture', { text: 'Import “calls.jsonl”' });
      await getDialogButton(page, 'Continue').click();
      await waitForText(page, 'to add');
      await openFile(page, { name: 'next.json', content: '1' });
      await reportState('open-with-waiting', { text: 'is waiting' });
    },
  },
];
