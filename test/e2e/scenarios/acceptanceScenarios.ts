import type { Page } from '@playwright/test';
import { getButton, getDialogButton, getTab } from '../support/controls';
import { closeChange, openChange } from '../support/diff';
import { leaveProject, openSection } from '../support/navigation';
import { openProject, openSampleApi } from '../support/projects';
import { closeEvidence, openEvidence, runReplay } from '../support/replay';
import { setSchema } from '../support/schemas';
import { formatJson } from './projectContents';
import type { Scenario } from './runScenario';

function formatOrderSchema(amount: object, sku: object, statuses: string[]): string {
  return formatJson({
    properties: {
      amount: { type: 'number', ...amount },
      sku: { type: 'string', ...sku },
      status: { enum: statuses },
    },
  });
}

async function confirmAcceptance(page: Page, reason: string): Promise<void> {
  await page.getByLabel('Reason (optional)').fill(reason);
  await getDialogButton(page, 'Accept').click();
}

async function selectAllChanges(page: Page): Promise<void> {
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
}

export const ACCEPTANCE_SCENARIOS: Scenario[] = [
  {
    name: 'acceptances: the sample API',
    isMain: true,
    async run(page, reportState) {
      await openSampleApi(page);
      await openSection(page, 'Diff');
      await openChange(page, 'Customer.email');
      await getButton(page, 'Accept this change').click();
      await reportState('change-accept-dialog', { text: 'Accept this change?' });
      await confirmAcceptance(page, 'Announced in November');
      await reportState('change-accepted', { text: 'Accepted just now' });
      await getButton(page, 'Withdraw the acceptance').click();
      await reportState('change-accepted-withdraw', { text: 'Withdraw the acceptance?' });
      await getDialogButton(page, 'Cancel').click();
      await closeChange(page);
      await page.getByRole('searchbox').fill('');
      await reportState('diff-accepted-one');
      await openSection(page, 'Replay');
      await reportState('replay-accepted-some', { text: 'Already accepted' });
      await openSection(page, 'Diff');
      await selectAllChanges(page);
      await reportState('diff-selection');
      await getButton(page, /^Accept \d+$/).click();
      await reportState('diff-accept-several', { text: /^Accept \d+ changes\?/ });
      await confirmAcceptance(page, '');
      await getTab(page, 'Operations').click();
      await reportState('diff-accepted-operations', { text: 'With accepted changes' });
      await openSection(page, 'Replay');
      await reportState('replay-accepted-all', { text: 'Nothing left to decide' });
      await getButton(page, 'Open the summary').click();
      await reportState('report-summary-accepted', { text: 'Add a note' });
      await leaveProject(page);
      await reportState('projects-accepted', { text: 'all accepted' });
    },
  },
  {
    name: 'acceptances: a second round',
    async run(page, reportState) {
      await openProject(page, {
        baseline: formatOrderSchema({}, {}, ['paid', 'open', 'void']),
        candidate: formatOrderSchema({ minimum: 1 }, { maxLength: 8 }, ['paid', 'open']),
        payloads: {
          'free.json': '{"amount":0}',
          'free-bundle.json': '{"amount":0,"sku":"BUNDLE-2027"}',
          'paid.json': '{"amount":12,"status":"paid"}',
        },
      });
      await openSection(page, 'Diff');
      await selectAllChanges(page);
      await getButton(page, 'Accept 3').click();
      await confirmAcceptance(page, 'Only app 3.1 sends these, and it was retired in December');
      const statuses = ['paid', 'open', 'void'];
      await setSchema(
        page,
        'Candidate',
        formatOrderSchema({ minimum: 1 }, { maxLength: 6 }, statuses),
      );
      await runReplay(page);
      await reportState('replay-accepted-cause', { text: '1 accepted' });
      await openEvidence(page, 'free-bundle.json');
      await reportState('evidence-accepted-in-part', { text: 'Changes that affect it' });
      await closeEvidence(page);
      await openEvidence(page, 'free.json');
      await reportState('evidence-accepted', { text: / · accepted$/ });
      await closeEvidence(page);
      await openSection(page, 'Reports');
      await reportState('report-summary-lapsed', { text: 'Changed since it was accepted' });
      await openSection(page, 'Diff');
      await reportState('diff-acceptance-lapsed', { text: '1 acceptance has lapsed.' });
      await openChange(page, 'maxLength');
      await reportState('change-accepted-lapsed', { text: 'Your acceptance has lapsed' });
      await closeChange(page);
      await getButton(page, 'Details').click();
      await reportState('diff-acceptance-unused', { text: 'These acceptances cover nothing now' });
    },
  },
];
