import { screen } from '@testing-library/react-native';
import { addPayload } from '../../src/store/payloads/addPayload';
import { setReplayFilter } from '../../src/store/state/replaySlice';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import {
  findToast,
  PHONE,
  pressControl,
  renderWorkspace,
  waitUntilSettled,
  TABLET_LANDSCAPE,
} from '../support/renderApp';
import { getPayloadId } from '../support/startStore';

function renderReports(size = PHONE) {
  return renderWorkspace({ ...AMOUNT_PROJECT, section: 'reports', isReplayed: true, size });
}

function listExportedFileNames(services) {
  const report = JSON.parse(Buffer.from(services.shareService.sharedFiles[0].bytes).toString());
  return report.results.map(result => result.fileName);
}

test('before the first replay, Replay now leads to the summary', async () => {
  await renderWorkspace({ ...AMOUNT_PROJECT, section: 'reports' });

  await pressControl('Replay now');

  expect(await screen.findByRole('heading', { name: '1 payload would break' })).toBeOnTheScreen();
});

test('the Markdown preview is rendered', async () => {
  await renderReports();

  await pressControl('Markdown', 'tab');

  expect(await screen.findByRole('heading', { name: 'Replay report: Orders' })).toBeOnTheScreen();
  expect(screen.queryByText(/\*\*|`|\|/)).toBeNull();
});

test('the scope follows the current filter', async () => {
  const { store, services } = await renderReports();
  const payloadIds = [getPayloadId(store, 'free.json')];
  const filter = { kind: 'payloads', label: '/amount', payloadIds, cause: null } as const;
  await waitUntilSettled(() => store.dispatch(setReplayFilter(filter)));

  await pressControl('JSON', 'tab');
  await pressControl('Export');

  expect(listExportedFileNames(services)).toEqual(['free.json']);
});

test('All verdicts overrides the current filter', async () => {
  const { store, services } = await renderReports();
  await waitUntilSettled(() =>
    store.dispatch(setReplayFilter({ kind: 'verdict', verdict: 'stable' })),
  );

  await pressControl('JSON', 'tab');
  await pressControl('Scope: Stable');
  await pressControl('All verdicts', 'radio');
  await pressControl('Export');

  expect(listExportedFileNames(services)).toEqual(['free.json', 'paid.json']);
});

test('a change after the replay marks the page and the preview as stale', async () => {
  const { store, projectId } = await renderReports();
  await pressControl('Markdown', 'tab');

  await waitUntilSettled(() =>
    store.dispatch(addPayload({ projectId, fileName: 'new.json', text: '1' })),
  );

  expect(screen.getByText('Results are stale.')).toBeOnTheScreen();
  expect(await screen.findByText('This run is stale.')).toBeOnTheScreen();
});

test('a preview that failed can be retried', async () => {
  const { services } = await renderReports();
  services.engineWorker.failNextTask('formatReportResults');
  await pressControl('JSON', 'tab');

  await pressControl('Try again');

  expect(await screen.findByDisplayValue(/"verdict": ?"regression"/)).toBeOnTheScreen();
});

test('dismissing the share sheet leaves no file and no message', async () => {
  const { services } = await renderReports();
  await pressControl('Markdown', 'tab');
  services.shareService.cancelNextShare();

  await pressControl('Export');

  expect(services.fileService.countTemporaryFiles()).toBe(0);
  expect(screen.queryByRole('alert')).toBeNull();
});

test("on Reports, the toolbar's Export report exports the chosen report", async () => {
  await renderReports(TABLET_LANDSCAPE);

  await pressControl('JSON', 'tab');
  await pressControl('Export report');

  expect((await findToast()).getByText('Exported “Orders-report.json”')).toBeOnTheScreen();
});

describe('the toolbar', () => {
  const renderToolbar = () => renderWorkspace({ ...AMOUNT_PROJECT, size: TABLET_LANDSCAPE });

  test('Snapshot stores a snapshot from any section', async () => {
    await renderToolbar();

    await pressControl('Snapshot');
    await pressControl('Create');

    expect((await findToast()).getByText('Snapshot created')).toBeOnTheScreen();
  });

  test('Save package names the saved file', async () => {
    await renderToolbar();

    await pressControl('Save package');

    expect((await findToast()).getByText('Saved “Orders.jsonforge”')).toBeOnTheScreen();
  });

  test('cancelling the file browser saves nothing and shows nothing', async () => {
    const { services } = await renderToolbar();
    services.fileService.cancelNextSave();

    await pressControl('Save package');

    expect(services.fileService.savedFiles).toEqual([]);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
