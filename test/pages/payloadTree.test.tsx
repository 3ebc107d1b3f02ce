import { fireEvent, screen } from '@testing-library/react-native';
import { getPayloadDraftKey } from '../../src/models/editorDraft';
import { setDraftText } from '../../src/store/state/draftsSlice';
import { showDetail } from '../../src/store/state/navigationSlice';
import { clearCaches } from '../../src/worker/cacheTasks';
import {
  findToast,
  pressControl,
  renderWorkspace,
  resizeWindow,
  TABLET_LANDSCAPE,
  TABLET_PORTRAIT,
  typeText,
  waitUntilSettled,
} from '../support/renderApp';
import { TREE_ORDER, TREE_PROJECT } from '../support/payloadTreeFixtures';
import { SHOP_API } from '../support/replayApiFixtures';
import { getPayloadId, readPayloadTexts } from '../support/startStore';

async function openTree(text = TREE_ORDER, options = {}) {
  const app = await renderWorkspace({ ...TREE_PROJECT, payloads: { 'a.json': text }, ...options });
  await pressControl(/^a\.json, /);

  async function saveAndRead() {
    await pressControl('Save');
    return (await readPayloadTexts(app.store))['a.json'];
  }
  return { ...app, saveAndRead };
}

const findRow = (name: string | RegExp) => screen.findByRole('treeitem', { name });
const queryRow = (name: string | RegExp) => screen.queryByRole('treeitem', { name });
const pressRow = (name: string | RegExp) => pressControl(name, 'treeitem');

async function runRowAction(rowName: RegExp, label: string) {
  const row = await findRow(rowName);
  const { name } = row.props.accessibilityActions.find(action => action.label === label);
  await waitUntilSettled(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } }),
  );
}

describe('the first view', () => {
  test('is the tree on a phone, and does not start the text editor', async () => {
    await openTree();

    expect(await findRow('id, "ord_10482"')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Payload text', { includeHiddenElements: true })).toBeNull();
  });

  test('is the text for a payload that does not parse', async () => {
    await openTree('{"a":');

    expect(screen.getByRole('tab', { name: 'Text' })).toBeSelected();
  });

  test('on a tablet is the one that was chosen last', async () => {
    await openTree('[1]', {
      payloads: { 'a.json': '[1]', 'b.json': '[2]' },
      size: TABLET_LANDSCAPE,
    });
    await pressControl('Tree', 'tab');

    await pressControl(/^b\.json, /);

    expect(await findRow('Item 0, 2')).toBeOnTheScreen();
  });
});

test('a rotation keeps the view and what is collapsed', async () => {
  await openTree(TREE_ORDER, { size: TABLET_PORTRAIT });
  await pressControl('Tree', 'tab');
  await pressRow(/^customer,/);

  await resizeWindow(TABLET_LANDSCAPE);

  expect(await findRow('customer, Sample Buyer · buyer@example.com, 4 fields')).toBeCollapsed();
});

test.each([
  ['landscape', TABLET_PORTRAIT, TABLET_LANDSCAPE],
  ['portrait', TABLET_LANDSCAPE, TABLET_PORTRAIT],
])('rotating to %s keeps the text that is typed in a sheet', async (_name, size, rotatedSize) => {
  await openTree(TREE_ORDER, { size });
  await pressControl('Tree', 'tab');
  await pressRow(/^id,/);
  await typeText('Value', 'typed');

  await resizeWindow(rotatedSize);

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('typed');
});

test('a draft that does not parse leads to its error in Text', async () => {
  await openTree();
  await pressControl('Text', 'tab');
  await typeText('Payload text', '{"a":1,}');

  await pressControl('Tree', 'tab');
  expect(await screen.findByText(/^Line 1, column 7 · /)).toBeOnTheScreen();
  await pressControl('Show the error in Text');

  expect(screen.getByLabelText('Payload text')).toHaveDisplayValue('{"a":1,}');
});

test('the tree keeps working after the worker has dropped its text', async () => {
  await openTree();
  await findRow(/^customer,/);
  clearCaches();

  await pressControl('Collapse all');

  expect(await findRow(/^customer,/)).toBeCollapsed();
});

test('Expand all reaches the innermost values', async () => {
  await openTree('{"a":{"b":{"c":1}}}');
  await pressControl('Collapse all');

  await pressControl('Expand all');

  expect(await findRow('c, 1')).toBeOnTheScreen();
});

test('the breadcrumb leads from a row to its ancestor', async () => {
  await openTree('{"items":[{"sku":"A"}]}');
  await pressRow(/^Item 0,/);

  await pressControl('Go to items');

  expect(await findRow(/^items,/)).toBeSelected();
});

describe('errors', () => {
  test('are read out with their rows', async () => {
    await openTree();

    expect(await findRow('amount, 0, error: must be > 0')).toBeOnTheScreen();
  });

  test('are counted on a collapsed ancestor', async () => {
    await openTree();

    await pressControl('Collapse all');

    expect(await findRow('items, 2 items, 1 error inside')).toBeCollapsed();
  });

  test('of the root are shown above the rows', async () => {
    await openTree('{"id":"a"}');

    expect(await screen.findByText(/must have property "amount"/)).toBeOnTheScreen();
  });

  test('are revealed one after the other', async () => {
    await openTree();
    await pressControl('Collapse all');

    await pressControl('Next error');
    await pressControl('Next error');

    expect(await findRow(/^Item 1,/)).toBeSelected();
  });

  test('follow the draft', async () => {
    await openTree('{"id":"a","amount":0}');

    await pressRow(/^amount,/);
    await typeText('Value', '1');
    await pressControl('Done');

    expect(await screen.findByText('Passes the candidate')).toBeOnTheScreen();
  });

  test('of an edit that is still being checked never read as passing', async () => {
    const { services } = await openTree('{"id":"a","amount":1}');
    await screen.findByText('Passes the candidate');
    services.engineWorker.pauseNextTask('checkTree');

    await runRowAction(/^amount,/, 'Remove');

    expect(screen.getByText('Checking…')).toBeOnTheScreen();
  });

  test('name the saved candidate while it has unsaved changes', async () => {
    const { store, projectId } = await openTree('{"id":"a","amount":1}');

    await waitUntilSettled(() =>
      store.dispatch(setDraftText({ projectId, draftKey: 'schema:candidate', text: 'false' })),
    );

    expect(await screen.findByText('Passes the saved candidate')).toBeOnTheScreen();
  });

  test('are said to be unchecked under an empty candidate', async () => {
    await openTree(TREE_ORDER, { candidate: '{}' });

    expect(await screen.findByLabelText(/^Not checked\. /)).toBeOnTheScreen();
  });

  test('of a captured call come from its operation', async () => {
    await renderWorkspace(SHOP_API);

    const [firstRow] = await screen.findAllByRole('button', { name: /POST.*orders/ });
    await waitUntilSettled(() => fireEvent.press(firstRow));

    expect(await findRow(/^Item 0, .*error: must have property "sku"$/)).toBeOnTheScreen();
  });
});

describe('search', () => {
  async function search(text: string) {
    await pressControl('Search');
    await typeText('Search the payload', text);
  }

  test('reveals the first match inside collapsed rows', async () => {
    await openTree();

    await search('ktl');

    expect(await findRow('sku, "KTL-110"')).toBeSelected();
  });

  test('steps to the next match', async () => {
    await openTree();
    await search('quantity');
    await screen.findByText('1 of 2');

    await pressControl('Next match');

    expect(await findRow('quantity, 1')).toBeSelected();
  });

  test('says when nothing matches', async () => {
    await openTree();

    await search('teapot');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });
});

describe('a row’s sheet', () => {
  const TEXT = '{ "id": "a",\r\n  "amount": 1.50, "status": "new", "items": [ 1 ] }';

  test('says what the candidate expects', async () => {
    await openTree();

    await pressRow(/^amount,/);

    expect(await screen.findByText('Candidate: number, above 0 · required')).toBeOnTheScreen();
  });

  test('changes only the bytes of the value', async () => {
    const { saveAndRead } = await openTree(TEXT);

    await pressRow(/^id,/);
    await typeText('Value', 'b');
    await pressControl('Done');

    expect(await saveAndRead()).toBe(TEXT.replace('"a"', '"b"'));
  });

  test('changes the type', async () => {
    const { saveAndRead } = await openTree(TEXT);

    await pressRow(/^amount,/);
    await pressControl('Type: number');
    await pressControl('string', 'radio');
    await pressControl('Done');

    expect(await saveAndRead()).toBe(TEXT.replace('1.50', '"1.50"'));
  });

  test.each([
    ['on one line', '{\n  "tags": ["a", "b"]\n}', '["a", "c"]'],
    ['with CRLF', '{\r\n  "tags": ["a",\r\n    "b"]\r\n}', '["a",\n    "c"]'],
  ])('keeps the layout of an edited array %s', async (_, text, typedText) => {
    const { saveAndRead } = await openTree(text);
    await pressControl('Actions for tags');
    await pressControl('Edit value');

    await typeText('Value', typedText);
    await pressControl('Done');

    expect(await saveAndRead()).toBe(text.replace('"b"', '"c"'));
  });

  test('says that another type discards the children', async () => {
    await openTree();
    await pressControl('Actions for customer');
    await pressControl('Edit value');

    await pressControl('Type: object');
    await pressControl('array', 'radio');

    expect(screen.getByText('This discards its 4 fields.')).toBeOnTheScreen();
  });

  test('replaces a value that is too long to edit with Replace, not with Done', async () => {
    const { saveAndRead } = await openTree(JSON.stringify({ file: 'x'.repeat(20_000) }));
    await pressRow(/^file,/);

    await pressControl('Replace value');
    await pressControl('Replace');

    expect(await saveAndRead()).toBe('{"file":""}');
  });

  test('counts the errors that it does not list', async () => {
    const candidate = JSON.stringify({ items: { required: Array.from('abcdefg') } });
    await openTree('[{}]', { candidate });

    await pressRow(/^Item 0, .*error/);

    expect(screen.getByText(/And 2 more errors$/)).toBeOnTheScreen();
  });

  test('offers the values of an enum', async () => {
    const { saveAndRead } = await openTree(TEXT);

    await pressRow(/^status,/);
    await pressControl('"refunded"', 'radio');
    await pressControl('Done');

    expect(await saveAndRead()).toBe(TEXT.replace('"new"', '"refunded"'));
  });

  test('leaves no draft when nothing was changed', async () => {
    await openTree(TEXT);

    await pressRow(/^amount,/);
    await pressControl('Done');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('renames a member in its position', async () => {
    const { saveAndRead } = await openTree(TEXT);

    await pressRow(/^amount,/);
    await pressControl('Rename');
    await typeText('Name', 'a/b');
    await pressControl('Done');

    expect(await saveAndRead()).toBe(TEXT.replace('"amount"', '"a/b"'));
  });

  test('refuses to rename a member to the name of another', async () => {
    await openTree(TEXT);

    await pressRow(/^amount,/);
    await pressControl('Rename');
    await typeText('Name', 'id');
    await pressControl('Done');

    expect(screen.getByText(/^This object already has/)).toBeOnTheScreen();
  });

  test('keeps what was typed when the edit fails', async () => {
    await openTree(TEXT);
    await pressControl('Actions for items');
    await pressControl('Edit value');

    await typeText('Value', `${'['.repeat(256)}${']'.repeat(256)}`);
    await pressControl('Done');

    expect(screen.getByText('Not changed.')).toBeOnTheScreen();
  });

  test('duplicates an item', async () => {
    const { saveAndRead } = await openTree('[1.0,2]');

    await pressRow(/^Item 0,/);
    await pressControl('Duplicate');

    expect(await saveAndRead()).toBe('[1.0,1.0,2]');
  });

  test.each([
    ['Copy pointer', '/amount'],
    ['Copy value', '1.50'],
  ])('%s copies %s', async (label, expectedText) => {
    const { services } = await openTree(TEXT);

    await pressRow(/^amount,/);
    await pressControl(label);

    expect(await services.clipboard.readText()).toBe(expectedText);
  });

  test('opens the field in Fields', async () => {
    const { store } = await openTree(TEXT);

    await pressRow(/^amount,/);
    await pressControl('See field');

    expect(store.getState().navigation.location.details.at(-1).detail).toMatchObject({
      kind: 'field',
      target: { pointer: '/amount' },
    });
  });
});

describe('adding', () => {
  test('suggests a missing member with its type', async () => {
    const { saveAndRead } = await openTree('{"id":"a"}');

    await pressControl('Add a field');
    await pressControl('amount · required');
    await typeText('Value', '2.50');
    await pressControl('Add');

    expect(await saveAndRead()).toBe('{"id":"a","amount":2.50}');
  });

  test('never replaces an existing member', async () => {
    await openTree('{"id":"a"}');

    await pressControl('Add a field');
    await typeText('Name', 'id');
    await pressControl('Add');

    expect(screen.getByText(/^This object already has/)).toBeOnTheScreen();
  });

  test('appends an item, and selects it', async () => {
    await openTree('{"tags":["a"]}');

    await pressControl('Actions for tags');
    await pressControl('Add an item');
    await typeText('Value', 'b');
    await pressControl('Add');

    expect(await findRow('Item 1, "b"')).toBeSelected();
  });
});

test('Undo in the tree reverts a removal', async () => {
  await openTree();
  await pressRow(/^amount,/);
  await pressControl('Remove');
  expect((await findToast()).getByText('amount removed')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(await findRow(/^amount, 0/)).toBeOnTheScreen();
});

test('a second removal that was aimed at the outdated rows removes nothing', async () => {
  const { services, saveAndRead } = await openTree('[1,2,3]');
  await findRow('Item 0, 1');
  const task = services.engineWorker.pauseNextTask('listTreeRows');

  await runRowAction(/^Item 0, 1/, 'Remove');
  await runRowAction(/^Item 1, 2/, 'Remove');
  await waitUntilSettled(task.resume);

  expect(await saveAndRead()).toBe('[2,3]');
});

describe('a row that is pressed during a removal', () => {
  async function pressDuringRemoval(text: string, removedRow: RegExp, pressedRow: RegExp) {
    const { services } = await openTree(text);
    await findRow(removedRow);
    const task = services.engineWorker.pauseNextTask('listTreeRows');
    await runRowAction(removedRow, 'Remove');
    await pressRow(pressedRow);
    await waitUntilSettled(task.resume);
  }

  test('opens once the rows are current', async () => {
    await pressDuringRemoval('{"a":1,"b":[2]}', /^a,/, /^Item 0, 2/);

    expect(await screen.findByDisplayValue('2')).toBeOnTheScreen();
  });

  test('does not open the item that has moved to its index', async () => {
    await pressDuringRemoval('[1,2,3]', /^Item 0, 1/, /^Item 1, 2/);

    await findRow('Item 1, 3');
    expect(screen.queryByLabelText('Value')).toBeNull();
  });
});

describe('a sheet of a text that has changed since', () => {
  async function openOutdatedSheet() {
    const app = await openTree('[1,2,3]');
    const draftKey = getPayloadDraftKey(getPayloadId(app.store, 'a.json'));
    await pressRow('Item 1, 2');
    await waitUntilSettled(() =>
      app.store.dispatch(setDraftText({ projectId: app.projectId, draftKey, text: '[2,3]' })),
    );
    return app;
  }

  test('replaces no value', async () => {
    const { saveAndRead } = await openOutdatedSheet();

    await typeText('Value', '9');
    await pressControl('Done');
    await pressControl('Cancel');

    expect(await saveAndRead()).toBe('[2,3]');
  });

  test('removes no value', async () => {
    const { saveAndRead } = await openOutdatedSheet();

    await pressControl('Remove');

    expect(await saveAndRead()).toBe('[2,3]');
  });
});

describe('a screen reader', () => {
  test('hears the level and the position of a row', async () => {
    await openTree();

    expect(await findRow(/^email,/)).toHaveAccessibilityValue({ text: 'Level 2, 2 of 4' });
  });

  test('collapses a row with its action', async () => {
    await openTree();

    await runRowAction(/^customer,/, 'Collapse');

    expect(queryRow(/^email,/)).toBeNull();
  });

  test('opens the sheet of a container with its action', async () => {
    await openTree();

    await runRowAction(/^customer,/, 'Edit');

    expect(screen.getByRole('heading', { name: 'customer' })).toBeOnTheScreen();
  });
});

describe('Evidence', () => {
  async function openEvidence(size?, payloadText = TREE_ORDER) {
    const app = await renderWorkspace({
      ...TREE_PROJECT,
      payloads: { 'order-10482.json': payloadText },
      section: 'replay',
      isReplayed: true,
      size,
    });
    const payloadId = getPayloadId(app.store, 'order-10482.json');
    await waitUntilSettled(() => app.store.dispatch(showDetail({ kind: 'evidence', payloadId })));
  }

  async function pressError(index: number) {
    const cards = await screen.findAllByHintText('Opens the payload at this value');
    await waitUntilSettled(() => fireEvent.press(cards[index]));
  }

  test('opens the tree at the failing value, also on a tablet', async () => {
    await openEvidence(TABLET_PORTRAIT);

    await pressError(0);

    expect(await findRow(/^amount,/)).toBeSelected();
  });

  describe('Edit payload', () => {
    const TEXT = '{"id":"a","amount":1,"items":[{"quantity":1},{"sku":"B","quantity":2}]}';

    test('selects the failing item', async () => {
      await openEvidence(undefined, TEXT);

      await pressControl('Edit payload');

      expect(await findRow(/^Item 0, .*error/)).toBeSelected();
    });

    test('selects the array once an edit may have shifted its items', async () => {
      await openEvidence(undefined, TEXT);
      await pressControl('Edit payload');
      await runRowAction(/^Item 0,/, 'Remove');
      await pressControl('Back');

      await pressControl('Edit payload');

      expect(await findRow(/^items,/)).toBeSelected();
    });
  });

  test('shows the replayed value, read-only, while the payload has a draft', async () => {
    await openEvidence();
    await pressError(0);
    await runRowAction(/^amount,/, 'Remove');
    await pressControl('Back');

    await pressError(0);
    await pressRow('amount, 0, error: must be > 0');

    expect(screen.getByRole('button', { name: 'Copy value' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
  });
});
