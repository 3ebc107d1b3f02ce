import { fireEvent, screen } from '@testing-library/react-native';
import { selectDrafts, setDraftText } from '../../src/store/state/draftsSlice';
import { selectLocation, showDetail } from '../../src/store/state/navigationSlice';
import { updatePatchSetup } from '../../src/store/state/patchesSlice';
import { mockAndroidBackButton } from '../support/mockAndroidBackButton';
import {
  findToast,
  pressControl,
  renderApp,
  renderWorkspace,
  typeText,
  waitUntilSettled,
} from '../support/renderApp';
import { getWorkspace, readPatchRuns } from '../support/startStore';

afterEach(() => jest.restoreAllMocks());

async function pressTwice(name: string) {
  const button = await screen.findByRole('button', { name });
  await waitUntilSettled(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

function getEditor() {
  return screen.getByLabelText('Payload text');
}

async function renderUnsavedPayload() {
  const app = await renderWorkspace();
  await waitUntilSettled(() =>
    app.store.dispatch(showDetail({ kind: 'payloadEditor', payloadId: null })),
  );
  await typeText('Payload text', '[1]');
  return app;
}

test('a terminated editor comes back with its unsaved text', async () => {
  await renderUnsavedPayload();

  await waitUntilSettled(() => fireEvent(getEditor(), 'terminated'));

  expect(getEditor().props.value).toBe('[1]');
});

describe('two taps in one frame', () => {
  test('create one project', async () => {
    const { services } = await renderApp();
    await pressControl('New project');
    await typeText('Project name', 'Orders');

    await pressTwice('Create');

    expect(services.sqlDriver.countRows('Project')).toBe(1);
  });

  test('create one sample project', async () => {
    const { services } = await renderApp();

    await pressTwice('Try a sample project');

    await screen.findByRole('tab', { name: 'Replay', selected: true });
    expect(services.sqlDriver.countRows('Project')).toBe(1);
  });

  test('add one payload, whose text stays in the editor', async () => {
    const { store } = await renderUnsavedPayload();

    await pressTwice('Save');

    expect(getWorkspace(store).payloads).toHaveLength(1);
    expect(getEditor().props.value).toBe('[1]');
  });

  test('swap the schemas once', async () => {
    const { store } = await renderWorkspace({
      section: 'schemas',
      baseline: 'true',
      candidate: 'false',
    });
    const { baseline } = getWorkspace(store).schemas;
    await pressControl('More actions');

    await pressTwice('Swap');

    expect(getWorkspace(store).schemas.candidate.sha256).toBe(baseline.sha256);
  });

  test('save one package', async () => {
    const { services } = await renderWorkspace({ section: 'more' });
    await pressControl('More actions');

    await pressTwice('Save package');

    expect(services.fileService.savedFiles).toHaveLength(1);
  });

  test('export one report', async () => {
    const { services } = await renderWorkspace({
      section: 'reports',
      payloads: { 'one.json': '1' },
      isReplayed: true,
    });
    await pressControl('Markdown', 'tab');

    await pressTwice('Export');

    expect(services.shareService.sharedFiles).toHaveLength(1);
  });

  test('apply a patch once', async () => {
    const { store, projectId } = await renderWorkspace({
      section: 'patch',
      payloads: { 'list.json': '[]' },
    });
    const text = '[{"op": "add", "path": "/-", "value": 1}]';
    await waitUntilSettled(() => {
      store.dispatch(setDraftText({ projectId, draftKey: 'patch', text }));
      store.dispatch(updatePatchSetup({ selection: { kind: 'all' } }));
    });
    await pressControl(/^JSON Patch/, 'tab');
    await pressTwice('Dry run');

    await pressTwice('Apply to 1 payload');

    expect(await readPatchRuns(store)).toHaveLength(1);
  });

  test('on Back close one page', async () => {
    const { store } = await renderWorkspace();
    await waitUntilSettled(() =>
      store.dispatch(showDetail({ kind: 'payloadEditor', payloadId: null })),
    );

    await pressTwice('Back');

    expect(selectLocation(store.getState())).toMatchObject({ screen: 'workspace', details: [] });
  });
});

describe('a worker that throws', () => {
  test('is reported, and the payload stays a draft', async () => {
    const { store, services } = await renderUnsavedPayload();
    jest.spyOn(services.engineWorker, 'runTask').mockRejectedValue(new Error('Worker failed'));

    await pressControl('Save');

    expect((await findToast()).getByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(selectDrafts(store.getState())).toMatchObject([{ text: '[1]' }]);
  });

  test('leaves a replay that can be started again', async () => {
    const { store, services } = await renderWorkspace({
      section: 'more',
      payloads: { 'one.json': '1' },
    });
    const runTask = jest
      .spyOn(services.engineWorker, 'runTask')
      .mockRejectedValue(new Error('Worker failed'));
    await pressControl('Replay');
    await findToast();
    runTask.mockRestore();

    await pressControl('Replay');

    expect(getWorkspace(store).replay?.run.counts.stable).toBe(1);
  });
});

test('after a page throws, the project list returns and the draft is kept', async () => {
  const { store, projectId } = await renderWorkspace();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await waitUntilSettled(() => {
    store.dispatch(setDraftText({ projectId, draftKey: 'patch', text: '[1]' }));
    store.dispatch(showDetail({ kind: 'document', title: 'No source', source: null }));
  });

  await pressControl('Back to projects');

  expect(screen.getByText('Orders')).toBeVisible();
  expect(selectDrafts(store.getState())).toMatchObject([{ text: '[1]' }]);
});

describe("Android's back button", () => {
  let pressBackButton: () => boolean;
  beforeEach(() => {
    pressBackButton = mockAndroidBackButton();
  });

  test('closes a detail', async () => {
    const { store } = await renderWorkspace();
    await waitUntilSettled(() =>
      store.dispatch(showDetail({ kind: 'payloadEditor', payloadId: null })),
    );

    await waitUntilSettled(pressBackButton);

    expect(selectLocation(store.getState())).toMatchObject({ screen: 'workspace', details: [] });
  });

  test('returns from a linked section to the page with the link', async () => {
    await renderWorkspace({ section: 'more' });
    await pressControl('Snapshots');

    await waitUntilSettled(pressBackButton);

    expect(screen.getByRole('heading', { name: 'More' })).toBeVisible();
  });

  test('leaves a project for the project list', async () => {
    await renderWorkspace({ section: 'more' });

    await waitUntilSettled(pressBackButton);

    expect(screen.getByRole('heading', { name: 'Projects' })).toBeVisible();
  });

  test('is left to the system on the project list', async () => {
    await renderApp();

    expect(pressBackButton()).toBe(false);
  });

  test('closes an editor and keeps its draft', async () => {
    await renderUnsavedPayload();

    await waitUntilSettled(pressBackButton);

    expect(screen.getByText('A new payload is not saved yet.')).toBeOnTheScreen();
  });

  test('closes a dialog before the page below it', async () => {
    await renderUnsavedPayload();
    await pressControl('Discard changes');

    await waitUntilSettled(pressBackButton);

    expect(getEditor().props.value).toBe('[1]');
  });
});
