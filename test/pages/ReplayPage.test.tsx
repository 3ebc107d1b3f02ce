import { screen } from '@testing-library/react-native';
import { ImpactMatrix } from '../../src/pages/replay/matrix/ImpactMatrix';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { selectReplayJob, updateJob } from '../../src/store/state/jobsSlice';
import { selectLocation, selectSchemaReveal } from '../../src/store/state/navigationSlice';
import { setReplayFilter } from '../../src/store/state/replaySlice';
import { setSearchText } from '../../src/store/state/searchSlice';
import { AMOUNT_BASELINE, AMOUNT_CANDIDATE, AMOUNT_PROJECT } from '../support/orderFixtures';
import {
  pressControl,
  renderWorkspace,
  waitUntilSettled,
  TABLET_LANDSCAPE,
} from '../support/renderApp';
import { getPayloadId } from '../support/startStore';

const OUTSIDE_SUBSET = '{"dependentSchemas":{}}';

function renderReplay(options: Parameters<typeof renderWorkspace>[0] = {}) {
  return renderWorkspace({ ...AMOUNT_PROJECT, section: 'replay', isReplayed: true, ...options });
}

function getMatrixList() {
  return screen.UNSAFE_getByType(ImpactMatrix).find(node => 'renderItem' in node.props);
}

function listMatrixRows() {
  return screen
    .queryAllByLabelText(/\.json, /)
    .map(row => row.props.accessibilityLabel.replace(/\. .*/, ''));
}

async function startPausedReplay(options: Parameters<typeof renderWorkspace>[0]) {
  const { store, services, projectId } = await renderReplay(options);
  const { resume } = services.engineWorker.pauseNextTask('replayPayloads');
  await pressControl('Replay');
  return { store, projectId, resume };
}

describe('without results', () => {
  test('a project without payloads leads to Corpus', async () => {
    const { store } = await renderReplay({ payloads: {}, isReplayed: false });

    await pressControl('Go to Corpus');

    expect(selectLocation(store.getState()).section).toBe('corpus');
  });

  test('a project without payloads can check its schemas alone', async () => {
    await renderReplay({ payloads: {}, isReplayed: false });

    await pressControl('Check the schemas alone');

    expect(await screen.findByText(/^Schemas compared/)).toBeOnTheScreen();
  });

  test('the first replay fills the matrix, regressions first', async () => {
    await renderReplay({ isReplayed: false });

    await pressControl('Replay 2 payloads');

    await screen.findByText('1 payload would break');
    expect(listMatrixRows()).toEqual(['free.json, Regression', 'paid.json, Stable']);
  });
});

describe('while running', () => {
  test('the progress counts payloads', async () => {
    const { resume } = await startPausedReplay({ isReplayed: false });

    expect(screen.getByText('0 of 2 payloads')).toBeVisible();
    await waitUntilSettled(resume);
  });

  test('a progress update does not render the matrix', async () => {
    const { store, projectId, resume } = await startPausedReplay({ isReplayed: true });
    const { id } = selectReplayJob(store.getState(), projectId);
    const matrixProps = getMatrixList().props;

    await waitUntilSettled(() =>
      store.dispatch(updateJob({ id, progress: { completedCount: 1, totalCount: 2 } })),
    );

    expect(screen.getByText('1 of 2 payloads')).toBeVisible();
    expect(getMatrixList().props).toBe(matrixProps);
    await waitUntilSettled(resume);
  });

  test('Cancel keeps the previous results and says so', async () => {
    const { resume } = await startPausedReplay({ isReplayed: true });

    await pressControl('Cancel');
    await waitUntilSettled(resume);

    expect(screen.getByText('Replay cancelled. These are the previous results.')).toBeVisible();
    expect(listMatrixRows()).toHaveLength(2);
  });
});

describe('the summary of a run without regressions', () => {
  test.each([
    ['1 breaking change that no payload exercises', { payloads: { 'paid.json': '{"amount":5}' } }],
    ['Not checked: the baseline fails closed', { baseline: OUTSIDE_SUBSET }],
    [
      'No payload passes the baseline',
      { baseline: '{"type":"array"}', candidate: '{"type":"array"}' },
    ],
    [
      'No payload is valid JSON',
      { candidate: AMOUNT_BASELINE, payloads: { 'broken.json': '[1,]' } },
    ],
    ['Not checked: the candidate is empty', { baseline: '{}', candidate: '{ }\n' }],
    ['Not checked: the candidate is empty', { candidate: '{}' }],
    ['No changes to validation', { candidate: AMOUNT_BASELINE }],
  ])('reads "%s"', async (headline, seed) => {
    await renderReplay(seed);

    expect(await screen.findByText(headline)).toBeVisible();
  });
});

describe('a side that fails closed', () => {
  test('links to the keyword', async () => {
    const { store } = await renderReplay({ candidate: OUTSIDE_SUBSET });

    await pressControl(/^\/dependentSchemas/);

    expect(selectSchemaReveal(store.getState())).toEqual({
      pointer: '/dependentSchemas',
      view: 'text',
    });
  });

  test('is replayed with the full profile in one tap', async () => {
    await renderReplay({ candidate: OUTSIDE_SUBSET });

    await pressControl('Replay with Full JSON Schema');

    expect(await screen.findByText('1 change needs review')).toBeVisible();
  });

  test('gives the filters no counts', async () => {
    await renderReplay({ candidate: OUTSIDE_SUBSET });

    expect(screen.getByRole('radio', { name: 'Regression' })).toBeVisible();
  });

  test('has no offer that the full profile would not honor', async () => {
    await renderReplay({ candidate: '{"minimum":"0"}' });

    expect(screen.getByText('The candidate fails closed.')).toBeVisible();
    expect(screen.queryByText('Replay with Full JSON Schema')).toBeNull();
  });
});

describe('filters', () => {
  test('a chip shows the rows of its verdict', async () => {
    await renderReplay();

    await pressControl('Stable 1', 'radio');

    expect(listMatrixRows()).toEqual(['paid.json, Stable']);
  });

  test('a filter without matches offers all payloads', async () => {
    await renderReplay();
    await pressControl('Recovered 0', 'radio');

    await pressControl('Show all payloads');

    expect(listMatrixRows()).toHaveLength(2);
  });

  test('a cause shows its payloads', async () => {
    await renderReplay();

    await pressControl('/amount must be > 0: 1 payload');

    expect(listMatrixRows()).toEqual(['free.json, Regression']);
  });

  test('a filter from Diff shows its label until it is cleared', async () => {
    const { store } = await renderReplay();
    const payloadIds = [getPayloadId(store, 'free.json')];
    await waitUntilSettled(() =>
      store.dispatch(
        setReplayFilter({ kind: 'payloads', label: 'A change', payloadIds, cause: null }),
      ),
    );
    expect(screen.getByText('A change')).toBeVisible();

    await pressControl('Clear filter');

    expect(screen.queryByText('A change')).toBeNull();
    expect(listMatrixRows()).toHaveLength(2);
  });
});

test('the causes expand from the first three', async () => {
  await renderReplay({ candidate: '{"required":["a","b","c","d","e"]}' });
  expect(screen.getByText('Causes · top 3 of 5')).toBeVisible();

  await pressControl(/Show all 5 causes/);

  expect(screen.getAllByText(/^must have property/)).toHaveLength(5);
});

test('a small phone shows only the first of three causes', async () => {
  await renderReplay({
    candidate: '{"required":["a","b","c"]}',
    size: { width: 320, height: 568 },
  });

  expect(screen.getByText('Causes · top 1 of 3')).toBeVisible();
});

test('a schema edit shows the stale banner', async () => {
  const { store, projectId } = await renderReplay();

  await waitUntilSettled(() =>
    store.dispatch(saveSchema({ projectId, side: 'baseline', text: AMOUNT_CANDIDATE })),
  );

  expect(screen.getByText('Results are stale.')).toBeVisible();
});

describe('in a split window', () => {
  test('the first row is explained without a tap', async () => {
    await renderReplay({ size: TABLET_LANDSCAPE });

    expect(await screen.findByText('Evidence · 1 of 2')).toBeVisible();
  });

  test('a new filter replaces the open evidence with its first row', async () => {
    await renderReplay({ size: TABLET_LANDSCAPE });
    await pressControl(/^free\.json, /);

    await pressControl('Stable 1', 'radio');

    expect(screen.getByRole('heading', { name: 'paid.json' })).toBeVisible();
  });
});

describe('a search', () => {
  test('does not hide that a side fails closed', async () => {
    const { store } = await renderReplay({ candidate: OUTSIDE_SUBSET });

    await waitUntilSettled(() => store.dispatch(setSearchText({ list: 'replay', text: 'free' })));

    expect(screen.getByText('The candidate fails closed.')).toBeVisible();
  });

  test('does not hide the outcome of a run without payloads', async () => {
    const { store } = await renderReplay({ payloads: {} });

    await waitUntilSettled(() => store.dispatch(setSearchText({ list: 'replay', text: 'free' })));

    expect(screen.getByText(/^Schemas compared/)).toBeVisible();
  });
});
