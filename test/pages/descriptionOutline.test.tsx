import { screen } from '@testing-library/react-native';
import { buildInsertContent } from '../../src/database/contentRepository';
import { buildSetSchema } from '../../src/database/schemaRepository';
import { encodeUtf8 } from '../../src/models/utf8';
import { runWrite } from '../../src/store/core/runWrite';
import {
  pushDetail,
  selectSection,
  showSchema,
  showSection,
} from '../../src/store/state/navigationSlice';
import {
  createLargeOutlineText,
  OUTLINE_DESCRIPTION,
  OUTLINE_TEXT,
} from '../support/outlineFixtures';
import { pressControl, renderWorkspace, typeText, waitUntilSettled } from '../support/renderApp';
import { getWorkspace } from '../support/startStore';

const OBJECT = '{"type":"object"}';
const LARGE_SHA = 'a'.repeat(64);

function renderDescriptions(options = {}) {
  return renderWorkspace({
    section: 'schemas',
    baseline: OUTLINE_TEXT,
    candidate: OUTLINE_TEXT,
    ...options,
  });
}

async function renderLargeBaseline() {
  const { store, projectId } = await renderDescriptions();
  const statements = [
    buildInsertContent({ sha256: LARGE_SHA, bytes: encodeUtf8(createLargeOutlineText()) }),
    buildSetSchema(projectId, 'baseline', {
      sha256: LARGE_SHA,
      updatedAt: '2027-01-01T00:00:00.000Z',
    }),
  ];
  await waitUntilSettled(() =>
    store.dispatch((dispatch, getState, extra) =>
      runWrite({ dispatch, getState, extra }, () => extra.database.runBatch(statements)),
    ),
  );
  await waitUntilSettled();
  return store;
}

async function showOperationText(label) {
  await pressControl(new RegExp(`^${label},`), 'treeitem');
  await pressControl(`Show the text of ${label}`);
}

async function findDocument() {
  return JSON.parse((await screen.findByLabelText('Document text')).props.value);
}

describe('the role of a plain schema', () => {
  test('choosing it makes the replay stale', async () => {
    const { store } = await renderDescriptions({
      baseline: OBJECT,
      candidate: OBJECT,
      payloads: { 'a.json': '{}' },
      isReplayed: true,
    });
    await pressControl(/^Schema status/);

    await pressControl('Outgoing', 'radio');

    expect(getWorkspace(store).project).toMatchObject({
      replayStale: true,
      schemaOptions: { role: 'outgoing' },
    });
  });

  test('an API project has neither a role nor a profile to choose', async () => {
    await renderDescriptions();

    await pressControl(/^Schema status/);

    expect(await screen.findByRole('switch', { name: 'Check formats' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('the outline of a description', () => {
  test('an operation that fails closed shows its reason', async () => {
    await renderDescriptions();

    await pressControl('Fail closed 1', 'radio');

    expect(screen.getByRole('treeitem', { name: /^GET \/refunds/ })).toHaveTextContent(
      /Fails closed at “\$ref”/,
    );
    expect(screen.queryByRole('treeitem', { name: /^GET \/orders/ })).toBeNull();
  });

  test('the status counts the operations that fail closed', async () => {
    await renderDescriptions();

    expect(
      await screen.findByRole('button', { name: 'Schema status: 1 of 4 operations fails closed' }),
    ).toBeOnTheScreen();
  });

  test('a search finds an operation by its summary', async () => {
    await renderDescriptions();

    await typeText('Search the description', 'parcel');

    expect(screen.getAllByRole('treeitem', { name: /^(GET|DELETE) / })).toHaveLength(1);
  });

  test('a search shows the first group that has a match', async () => {
    await renderDescriptions();

    await typeText('Search the description', 'orderPaid');

    expect(screen.getByRole('treeitem', { name: /orderPaid/ })).toBeOnTheScreen();
  });

  test('an operation opens in the editable text', async () => {
    await renderDescriptions();

    await showOperationText('GET /orders');

    expect((await screen.findByLabelText('Baseline schema')).props).toMatchObject({
      value: OUTLINE_TEXT,
      editable: true,
    });
  });

  test('an operation of a minified text opens by itself', async () => {
    await renderDescriptions({ baseline: JSON.stringify(OUTLINE_DESCRIPTION) });

    await showOperationText('GET /orders');

    expect(await findDocument()).toMatchObject({ summary: 'List orders' });
  });

  test('the text stays open after it is saved', async () => {
    await renderDescriptions();
    await pressControl('Text', 'tab');
    await typeText('Baseline schema', `${OUTLINE_TEXT}\n`);

    await pressControl('Save');

    expect(await screen.findByLabelText('Baseline schema')).toBeOnTheScreen();
  });

  test('a description against a plain schema says that they cannot be compared', async () => {
    await renderDescriptions({ candidate: OBJECT });

    expect(
      await screen.findByRole('button', { name: /^Schema status: Cannot be compared/ }),
    ).toBeOnTheScreen();
  });
});

describe('a description above 5 MB', () => {
  test('an operation opens by itself', async () => {
    await renderLargeBaseline();

    await showOperationText('GET /orders');

    expect(await findDocument()).toMatchObject({ summary: 'List orders' });
  });

  test('a field is shown without a form', async () => {
    await renderLargeBaseline();
    await pressControl('Components 1', 'radio');
    await pressControl(/^Order/, 'treeitem');

    await pressControl(/^id/, 'treeitem');

    expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('its whole text cannot be opened', async () => {
    await renderLargeBaseline();

    await screen.findByRole('treeitem', { name: /^GET \/orders/ });

    expect(screen.queryByRole('tab', { name: 'Text' })).toBeNull();
  });

  test('a reference opens its component', async () => {
    await renderLargeBaseline();
    await showOperationText('GET /orders');
    await pressControl('Open a reference');

    await pressControl('schemas/Order');

    expect(await findDocument()).toMatchObject({ properties: { id: { type: 'string' } } });
  });

  test('a link from another section opens the component there', async () => {
    const store = await renderLargeBaseline();
    await waitUntilSettled(() => store.dispatch(showSection('corpus')));

    await waitUntilSettled(() =>
      store.dispatch(showSchema({ side: 'baseline', pointer: '/components/schemas/Order/type' })),
    );

    expect(await findDocument()).toMatchObject({ type: 'object' });
    expect(selectSection(store.getState())).toBe('corpus');
  });

  test('a document without a pointer lists the operations', async () => {
    const store = await renderLargeBaseline();
    await waitUntilSettled(() => store.dispatch(showSection('snapshots')));

    await waitUntilSettled(() =>
      store.dispatch(
        pushDetail({
          kind: 'document',
          title: 'Baseline',
          source: { sha256: LARGE_SHA, isSchema: true },
        }),
      ),
    );

    expect(await screen.findByRole('button', { name: /^GET \/orders/ })).toBeOnTheScreen();
  });
});
