import { ASSIGNMENT_API, ASSIGNMENT_HAR } from '../../support/assignmentFixtures';
import { dismissToast, getButton, getDialogButton } from '../support/controls';
import { importFiles, pickCapture } from '../support/corpus';
import { openProject } from '../support/projects';
import type { Scenario } from './runScenario';

export const ASSIGNMENT_SCENARIOS: Scenario[] = [
  {
    name: 'corpus: calls and assignments',
    async run(page, reportState) {
      await openProject(page, { name: 'Shop API', ...ASSIGNMENT_API, payloads: {} });
      await reportState('api-corpus-empty', { text: 'Add your traffic' });
      await pickCapture(page, { name: 'events.jsonl', content: '{"id":1}\n{"id":2}' });
      await reportState('api-capture-without-calls', { text: '2 payloads need an assignment.' });
      await getButton(page, 'Cancel').click();
      await importFiles(page, [
        { name: 'order-paid.json', content: '{"id":7}' },
        { name: 'stored-order.json', content: '{"id":8}' },
      ]);
      await pickCapture(page, { name: 'checkout.har', content: ASSIGNMENT_HAR });
      await reportState('api-capture-har', { text: '5 payloads to add' });
      await getButton(page, 'Import 5 payloads').click();
      await dismissToast(page, /Imported/);

      await getButton(page, 'Actions for order-paid.json').click();
      await reportState('api-corpus-row-menu');
      await getDialogButton(page, 'Assign').click();
      await reportState('api-assign-operations', { text: 'Only in the candidate' });
      await page.getByRole('radio', { name: 'Components 2' }).click();
      await reportState('api-assign-components');
      const searchField = page.getByRole('searchbox', { name: 'Search the API' });
      await searchField.fill('invoices');
      await reportState('api-assign-no-matches', { text: 'No matches' });
      await searchField.fill('paid');
      await getDialogButton(page, 'POST orderPaid (webhook) request').click();
      await dismissToast(page, /Assigned/);
      await reportState('api-corpus-list');

      await getButton(page, 'Select').click();
      await page.getByRole('checkbox', { name: /^order-paid/ }).click();
      await getButton(page, 'Assign 1').click();
      await reportState('api-assign-current', { text: 'Current assignment' });
      await getDialogButton(page, 'Cancel').click();
      await getButton(page, 'Select all').click();
      await reportState('api-corpus-selection');
    },
  },
];
