import { dismissToast, getButton, getDialogButton, getTab } from '../support/controls';
import { simulateReadErrors, suspendEngine } from '../support/faults';
import { isSplit, openSection, revealToolbarButton } from '../support/navigation';
import { openProject, openSampleApi, openSampleProject } from '../support/projects';
import { setSchema } from '../support/schemas';
import { createSnapshot } from '../support/snapshots';
import { createOrderProject } from './projectContents';
import type { Scenario } from './runScenario';

export const SNAPSHOT_AND_REPORT_SCENARIOS: Scenario[] = [
  {
    name: 'snapshots',
    async run(page, reportState) {
      await openSampleProject(page);
      await openSection(page, 'Snapshots');
      await reportState('snapshots-empty', { text: 'No snapshots yet' });
      await (await revealToolbarButton(page, 'Snapshot')).click();
      await page.getByRole('textbox', { name: 'Label' }).fill('Release 4.2');
      await reportState('snapshots-create-dialog');
      await getDialogButton(page, 'Create').click();
      await setSchema(page, 'Candidate', 'true');
      await createSnapshot(page, 'Перед миграцией валют: staging and production, second try');
      await openSection(page, 'Snapshots');
      await reportState('snapshots-populated', { text: 'Equal to the current state' });
      await getButton(page, 'Restore & replay Release 4.2').click();
      await reportState('snapshots-restore-confirmation');
      await getDialogButton(page, 'Cancel').click();
      await getButton(page, 'Actions for Release 4.2').click();
      await reportState('snapshots-menu');
      await getDialogButton(page, 'Delete').click();
      await reportState('snapshots-delete-confirmation');
    },
  },
  {
    name: 'unreadable history',
    async run(page, reportState) {
      await openSampleProject(page);
      await createSnapshot(page, 'Release 4.2');
      await simulateReadErrors(page);
      await openSection(page, 'Snapshots');
      await reportState('snapshots-error', { text: 'The snapshots could not be loaded' });
      await openSection(page, 'Patch Lab');
      await reportState('recipe-error', { text: 'The recipe could not be loaded' });
      await getTab(page, 'History').click();
      await reportState('patch-history-error', { text: 'The history could not be loaded' });
    },
  },
  {
    name: 'reports',
    async run(page, reportState) {
      await openProject(page, createOrderProject(12));
      await openSection(page, 'Reports');
      await reportState('reports-never-run', { text: 'Nothing to report yet' });
      await getButton(page, 'Replay now').click();
      await reportState('report-summary-breaking', { text: /would break/ });
      await getButton(page, 'Add a note').click();
      await page.getByRole('textbox', { name: 'Note' }).fill('Ships with app 4.2.\nSee ORD-112.');
      await reportState('report-summary-note-dialog');
      await getDialogButton(page, 'Save').click();
      await reportState('report-summary-with-note', { text: 'Edit the note' });
      await getTab(page, 'Markdown').click();
      await reportState('reports-markdown', { text: /^Whole report/ });
      await getTab(page, 'JSON').click();
      await reportState('reports-json');
      if (!isSplit(page)) {
        await getButton(page, 'Scope: All verdicts').click();
        await reportState('reports-scope-dialog');
        await getDialogButton(page, 'Cancel').click();
      }
      const resumeEngine = await suspendEngine(page);
      await getButton(page, 'Export').click();
      await reportState('reports-exporting', { isBusy: true, text: 'Exporting the report' });
      await resumeEngine();
      await dismissToast(page, 'Exported');
      await setSchema(page, 'Candidate', 'true');
      await openSection(page, 'Reports');
      await reportState('reports-stale', { text: /stale/ });
      await getTab(page, 'Summary').click();
      await reportState('report-summary-stale', { text: 'Stale' });
      await getButton(page, 'Replay now').click();
      await reportState('report-summary-not-checked', { text: /^Not checked: / });
    },
  },
  {
    name: 'report of an API',
    isMain: true,
    async run(page, reportState) {
      await openSampleApi(page);
      await openSection(page, 'Reports');
      await reportState('report-summary-api', { text: /Traffic covers/ });
      await getTab(page, 'Markdown').click();
      await reportState('reports-api', { text: /(Whole report|Start of the report) · / });
    },
  },
];
