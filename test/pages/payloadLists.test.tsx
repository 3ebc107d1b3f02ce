import { screen } from '@testing-library/react-native';
import { selectReplayScope } from '../../src/pages/shared/replay/selectListedResults';
import { deletePayloads } from '../../src/store/payloads/deletePayloads';
import { savePayload } from '../../src/store/payloads/savePayload';
import { showCorpusPayloads } from '../../src/store/search/showCorpusPayloads';
import {
  selectFirstDetail,
  selectLocation,
  selectPaneEntries,
  selectSection,
} from '../../src/store/state/navigationSlice';
import { selectPatchSetup, selectRecipeSelection } from '../../src/store/state/patchesSlice';
import { stopSearch } from '../../src/store/state/searchSlice';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import {
  findToast,
  pressControl,
  renderWorkspace,
  resizeWindow,
  TABLET_LANDSCAPE,
  typeText,
  waitUntilSettled,
} from '../support/renderApp';
import { getPayloadId, getWorkspace } from '../support/startStore';

const PAYLOADS = {
  'Cafe\u0301.json': '{"id":"ord_1","amount":5,"status":"paid"}',
  'free.json': '{"id":"ord_2","amount":0,"status":"paid"}',
  'unpaid.json': '{"id":"ord_3","amount":7,"status":"new"}',
  'copy.json': '{"id":"ord_3","amount":7,"status":"new"}',
  'cut.json': '{"id":"ord_4","status":"new"',
};

function renderList(section: 'corpus' | 'replay' = 'corpus') {
  return renderWorkspace({ ...AMOUNT_PROJECT, payloads: PAYLOADS, isReplayed: true, section });
}

function listRowNames() {
  return screen
    .queryAllByLabelText(/\.json, /)
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

describe.each([
  ['corpus', 'Search payloads'],
  ['replay', 'Search results'],
] as const)('the search of %s', (list, fieldLabel) => {
  async function startPausedSearch(searchText: string) {
    const app = await renderList(list);
    app.services.engineWorker.pauseNextTask('searchDocuments');
    await typeText(fieldLabel, searchText);
    return app;
  }

  test.each([
    ['caf\u00e9', ['Cafe\u0301.json']],
    ['ORD_2', ['free.json']],
    ['status = paid', ['Cafe\u0301.json', 'free.json']],
    ['id = “ord_4”', ['cut.json']],
  ])('for %j lists %j', async (searchText, expected) => {
    await renderList(list);

    await typeText(fieldLabel, searchText);

    expect(listRowNames().sort()).toEqual(expected);
  });

  test('finds the start of a fingerprint', async () => {
    const { store } = await renderList(list);

    await typeText(fieldLabel, getWorkspace(store).payloads[1].sha256.slice(0, 6).toUpperCase());

    expect(listRowNames()).toEqual(['free.json']);
  });

  test('shows the matching value on the row', async () => {
    await renderList(list);

    await typeText(fieldLabel, 'amount = 0');

    expect(
      screen.getByRole('button', { name: /^free\.json, .*Matches amount: 0/ }),
    ).toBeOnTheScreen();
  });

  test('lists matching names before any value is searched', async () => {
    await startPausedSearch('paid');

    expect(listRowNames()).toEqual(['unpaid.json']);
    expect(screen.getByText('Searching values… 1 found so far')).toBeOnTheScreen();
  });

  test('leaves the second pane as it is while it runs', async () => {
    const { store, services } = await renderList(list);
    await resizeWindow(TABLET_LANDSCAPE);
    const [entry] = selectPaneEntries(store.getState());
    services.engineWorker.pauseNextTask('searchDocuments');

    await typeText(fieldLabel, 'ord_3');

    expect(selectPaneEntries(store.getState())).toEqual([entry]);
  });

  test('shows its first match in the second pane once it is complete', async () => {
    const { store } = await renderList(list);
    await resizeWindow(TABLET_LANDSCAPE);

    await typeText(fieldLabel, 'ord_4');

    expect(selectPaneEntries(store.getState())).toMatchObject([
      { detail: { payloadId: getPayloadId(store, 'cut.json') } },
    ]);
  });

  test('does not offer Select all while it runs', async () => {
    await startPausedSearch('paid');

    await pressControl('Select');

    expect(screen.getByRole('button', { name: 'Select all' })).toBeDisabled();
  });

  test('does not claim that nothing matches after Cancel', async () => {
    const { store } = await startPausedSearch('ord_2');

    await waitUntilSettled(() =>
      store.dispatch(stopSearch({ list, failure: { code: 'cancelled' } })),
    );

    expect(screen.getByText(/The values of 5 payloads were not searched/)).toBeOnTheScreen();
    expect(screen.queryByText('No matches')).toBeNull();
  });

  test('gives its matches to Patch Lab as targets', async () => {
    const { store } = await renderList(list);
    await typeText(fieldLabel, 'amount = 0');
    await pressControl('Select all');

    await pressControl('Patch 1');

    const state = store.getState();
    const expected = { payloadIds: [getPayloadId(store, 'free.json')] };
    expect(selectSection(state)).toBe('patch');
    expect(selectRecipeSelection(state)).toMatchObject(expected);
    expect(selectPatchSetup(state).selection).toMatchObject(expected);
  });

  test('exports its matches', async () => {
    const { services } = await renderList(list);
    await typeText(fieldLabel, 'amount = 0');
    await pressControl('Select all');

    await pressControl('Export');
    await pressControl('JSON Lines');

    await findToast();
    const [{ bytes }] = services.fileService.savedFiles;
    expect(Buffer.from(bytes).toString()).toBe(`${PAYLOADS['free.json']}\n`);
  });
});

describe('Corpus', () => {
  test('a row has its verdict and its identifying values', async () => {
    await renderList();

    expect(
      await screen.findByRole('button', { name: /^free\.json, Regression, ord_2 · 0 · paid, / }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Regression 1', ['free.json']],
    ['Parse error 1', ['cut.json']],
    ['Duplicate 1', ['copy.json']],
  ])('the chip %s lists %j', async (chipLabel, expected) => {
    await renderList();

    await pressControl(chipLabel, 'radio');

    expect(listRowNames()).toEqual(expected);
  });

  test('a row opens its payload at the matching value', async () => {
    const { store } = await renderList();
    await typeText('Search payloads', 'amount = 0');

    await pressControl(/^free\.json, /);

    expect(selectFirstDetail(store.getState())).toMatchObject({ reveal: { pointer: '/amount' } });
  });

  test('a link shows all of its payloads under its label, whatever was searched for', async () => {
    const { store } = await renderList();
    await typeText('Search payloads', 'ord_1');
    const payloadIds = [getPayloadId(store, 'free.json')];

    await waitUntilSettled(() =>
      store.dispatch(showCorpusPayloads({ label: 'amount is 0', payloadIds })),
    );

    expect(listRowNames()).toEqual(['free.json']);
    expect(screen.getByText('amount is 0')).toBeOnTheScreen();
  });

  test('Back from the payloads of a field returns to that field', async () => {
    const { store } = await renderList();
    await pressControl('Fields', 'tab');
    await pressControl(/^status, /);
    await pressControl(/^"?paid/);
    const fieldLocation = selectLocation(store.getState());
    await pressControl('Show in Payloads');

    await pressControl('Back');

    expect(selectLocation(store.getState())).toEqual(fieldLocation);
  });

  test('the confirmation counts the selected rows that a filter hides', async () => {
    await renderList();
    await pressControl('Select');
    await pressControl('Select all');
    await pressControl('Regression 1', 'radio');

    await pressControl('Delete 5');

    expect(screen.getByText(/^This includes 4 payloads that the filter hides/)).toBeOnTheScreen();
  });

  test('Patch says that it leaves out a payload that does not parse', async () => {
    await renderList();
    await typeText('Search payloads', 'status = new');
    await pressControl('Select all');

    await pressControl('Patch 3');

    expect(
      (await findToast()).getByText('Left out 1 payload that does not parse'),
    ).toBeOnTheScreen();
  });
});

describe('Replay', () => {
  async function renderWithEditedPayload() {
    const { store, projectId } = await renderList('replay');
    const payloadId = getPayloadId(store, 'free.json');
    await waitUntilSettled(() =>
      store.dispatch(savePayload({ projectId, payloadId, text: '{"amount":1}' })),
    );
    await typeText('Search results', 'amount = 0');
  }

  test('searches the replayed text of an edited payload', async () => {
    await renderWithEditedPayload();

    expect(listRowNames()).toEqual(['free.json']);
  });

  test('says that a payload changed after the replay before it deletes it', async () => {
    await renderWithEditedPayload();
    await pressControl('Select all');

    await pressControl('Delete 1');

    expect(
      screen.getByText(/^This includes 1 payload that changed after the replay/),
    ).toBeOnTheScreen();
  });

  test('does not select the row of a deleted payload', async () => {
    const { store, projectId } = await renderList('replay');
    const payloadIds = [getPayloadId(store, 'free.json')];
    await waitUntilSettled(() => store.dispatch(deletePayloads({ projectId, payloadIds })));
    await typeText('Search results', 'status = paid');

    await pressControl('Select all');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  test('Evidence steps through the matches', async () => {
    await renderList('replay');
    await typeText('Search results', 'status = paid');
    await pressControl(/^free\.json, /);

    await pressControl('Next payload');

    expect(await screen.findByText('Evidence · 2 of 2')).toBeOnTheScreen();
  });

  test('a report covers the matches, under a label without the search text', async () => {
    const { store } = await renderList('replay');

    await typeText('Search results', 'ord_2');

    expect(selectReplayScope(store.getState())).toEqual({
      kind: 'payloads',
      label: 'Search results',
      payloadIds: [getPayloadId(store, 'free.json')],
      cause: null,
    });
  });

  test('a report does not cover the matches of an incomplete search', async () => {
    const { store, services } = await renderList('replay');
    services.engineWorker.pauseNextTask('searchDocuments');

    await typeText('Search results', 'paid');

    expect(selectReplayScope(store.getState())).toEqual({ kind: 'all' });
  });
});
