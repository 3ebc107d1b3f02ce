import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { runJob } from '../../src/store/jobs/runJob';
import { selectDrafts, setDraftText } from '../../src/store/state/draftsSlice';
import { selectLocation, showDetail } from '../../src/store/state/navigationSlice';
import {
  pressControl,
  renderWorkspace,
  resizeWindow,
  waitUntilSettled,
  TABLET_LANDSCAPE,
  TABLET_PORTRAIT,
} from '../support/renderApp';
import { getWorkspace } from '../support/startStore';

const DOCUMENT = { kind: 'document', title: 'example.json', source: { text: '{}' } } as const;

function getTabLabels() {
  return screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);
}

/** Reports what the native stack reports after the iOS back swipe. */
function swipeBack() {
  const topScreen = screen.UNSAFE_root.findAll(node => node.type === 'RNSScreen').pop();
  return waitUntilSettled(() =>
    fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } }),
  );
}

async function renderUnsavedPayload() {
  const app = await renderWorkspace();
  const { store, projectId } = app;
  await waitUntilSettled(() => {
    store.dispatch(showDetail({ kind: 'payloadEditor', payloadId: null }));
    store.dispatch(setDraftText({ projectId, draftKey: 'newPayload', text: '[1]' }));
  });
  return app;
}

test('a phone has five tabs', async () => {
  await renderWorkspace({ section: 'more' });

  expect(getTabLabels()).toEqual(['Corpus', 'Schema Bay', 'Diff', 'Replay', 'More']);
});

test('a tablet has all seven sections in its sidebar', async () => {
  await renderWorkspace({ section: 'snapshots', size: TABLET_PORTRAIT });

  expect(getTabLabels()).toEqual([
    'Corpus',
    'Schema Bay',
    'Diff',
    'Replay',
    'Patch Lab',
    'Snapshots',
    'Reports',
  ]);
});

test('the tabs are hidden while the keyboard is open', async () => {
  await renderWorkspace({ section: 'more' });
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };

  await waitUntilSettled(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));

  expect(screen.queryByRole('tab')).toBeNull();
});

test('Back returns from a section behind More to More', async () => {
  await renderWorkspace({ section: 'more' });
  await pressControl('Snapshots');

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'More' })).toBeVisible();
});

test('Replay in the header replays the corpus and shows the section', async () => {
  const { store } = await renderWorkspace({ section: 'more', payloads: { 'one.json': '1' } });

  await pressControl('Replay');

  expect(getWorkspace(store).replay?.run.counts.stable).toBe(1);
  expect(screen.getByRole('tab', { name: 'Replay', selected: true })).toBeVisible();
});

test('a detail covers its section on a phone', async () => {
  const { store } = await renderWorkspace();

  await waitUntilSettled(() => store.dispatch(showDetail(DOCUMENT)));

  expect(screen.getByRole('heading', { name: 'example.json' })).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Corpus' })).toBeNull();
});

test('widening the window moves the open detail beside its section', async () => {
  const { store } = await renderWorkspace();
  await waitUntilSettled(() => store.dispatch(showDetail(DOCUMENT)));

  await resizeWindow(TABLET_LANDSCAPE);

  expect(screen.getByRole('heading', { name: 'example.json' })).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Corpus', selected: true })).toBeVisible();
});

test('the back swipe closes one detail', async () => {
  const { store } = await renderWorkspace();
  await waitUntilSettled(() => store.dispatch(showDetail(DOCUMENT)));

  await swipeBack();

  expect(selectLocation(store.getState())).toMatchObject({ screen: 'workspace', details: [] });
});

test('the back swipe closes an editor and keeps its draft', async () => {
  const { store } = await renderUnsavedPayload();

  await swipeBack();

  expect(selectLocation(store.getState()).details).toEqual([]);
  expect(selectDrafts(store.getState())).toMatchObject([{ text: '[1]' }]);
});

test('resizing keeps a page with unsaved text open', async () => {
  const { store } = await renderUnsavedPayload();

  await resizeWindow(TABLET_LANDSCAPE);

  expect(screen.getByRole('tab', { name: 'Corpus', selected: true })).toBeVisible();
  expect(selectLocation(store.getState()).details).toHaveLength(1);
});

describe('a foreground job', () => {
  async function startEndlessJob() {
    const { store } = await renderWorkspace({ section: 'more' });
    const outcome = { failureCode: null };
    await waitUntilSettled(() =>
      store
        .dispatch((dispatch, getState, extra) =>
          runJob(
            { dispatch, getState, extra },
            { kind: 'savePackage', projectId: null },
            () => new Promise(() => {}),
          ),
        )
        .catch(error => (outcome.failureCode = error.failure.code)),
    );
    return outcome;
  }

  test('blocks input before its dialog appears', async () => {
    await startEndlessJob();

    expect(screen.getByTestId('input-blocker')).toBeOnTheScreen();
  });

  test('is cancelled from its dialog', async () => {
    const outcome = await startEndlessJob();

    await pressControl('Cancel');

    expect(outcome.failureCode).toBe('cancelled');
  });
});
