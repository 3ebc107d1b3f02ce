import { screen } from '@testing-library/react-native';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { selectDraftText } from '../../src/store/state/draftsSlice';
import { selectFirstDetail, showSchema } from '../../src/store/state/navigationSlice';
import { mockAndroidBackButton } from '../support/mockAndroidBackButton';
import {
  pressControl,
  renderWorkspace,
  TABLET_LANDSCAPE,
  typeText,
  waitUntilSettled,
} from '../support/renderApp';
import { ORDER_OUTLINE_PROJECT } from '../support/schemaOutlineFixtures';

async function renderCandidate(options = {}) {
  const { store, projectId } = await renderWorkspace({
    ...ORDER_OUTLINE_PROJECT,
    section: 'schemas',
    ...options,
  });
  await pressControl('Candidate', 'tab');
  const getDraftText = () =>
    selectDraftText(store.getState(), { projectId, draftKey: 'schema:candidate' });
  return { store, projectId, getDraftText, getDraft: () => JSON.parse(getDraftText()) };
}

function findRow(name: RegExp) {
  return screen.findByRole('treeitem', { name });
}

async function requireStatus() {
  await pressControl(/^status/, 'treeitem');
  await pressControl('Required', 'switch');
  await pressControl('Done');
}

describe('the first view', () => {
  test('can be cancelled while the worker is busy, and opened again', async () => {
    const { services } = await renderWorkspace(ORDER_OUTLINE_PROJECT);
    const task = services.engineWorker.pauseNextTask('listOutlinePage');
    await pressControl('Schema Bay', 'tab');

    await pressControl('Cancel');
    await screen.findByText('The outline was not opened');
    await waitUntilSettled(task.resume);
    await pressControl('Open the outline');

    expect(await findRow(/^id, string/)).toBeOnTheScreen();
  });

  test('is the outline on a phone', async () => {
    await renderCandidate();

    expect(await findRow(/^id, string, Required · up to 32 characters/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Candidate schema')).toBeNull();
  });

  test.each([
    ['on a tablet', { size: TABLET_LANDSCAPE }],
    ['for an empty schema', { candidate: '{}' }],
  ])('is the text %s', async (_, options) => {
    await renderCandidate(options);

    expect(await screen.findByLabelText('Candidate schema')).toBeOnTheScreen();
  });

  test('is the field of a link to the outline', async () => {
    const { store } = await renderCandidate();
    const pointer = '/$defs/Item/properties/quantity';

    await waitUntilSettled(() =>
      store.dispatch(showSchema({ side: 'candidate', pointer, view: 'outline' })),
    );

    expect(await findRow(/^quantity/)).toBeSelected();
  });
});

describe('marks', () => {
  test('a mark counts the payloads that break, and opens the change', async () => {
    const { store } = await renderCandidate({ isReplayed: true });

    await pressControl(/^Changes of amount.*breaks 2 payloads/);

    expect(selectFirstDetail(store.getState())).toMatchObject({
      kind: 'change',
      target: { field: 'amount' },
    });
  });

  test('a stale replay gives no count', async () => {
    const { store, projectId } = await renderCandidate({ isReplayed: true });
    const text = ORDER_OUTLINE_PROJECT.candidate.replace('32', '30');

    await waitUntilSettled(() =>
      store.dispatch(saveSchema({ projectId, side: 'candidate', text })),
    );

    expect(await findRow(/^amount.*Breaking$/)).toBeOnTheScreen();
  });

  test('a draft has none, and says so', async () => {
    await renderCandidate({ isReplayed: true });

    await requireStatus();

    expect(await screen.findByText('Save to see the impact of changes')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Changes of/ })).toBeNull();
  });
});

describe('editing', () => {
  test('the outline describes the draft', async () => {
    await renderCandidate();

    await requireStatus();

    expect(await findRow(/^status, enum, Required.*Edited$/)).toBeOnTheScreen();
  });

  test('Undo reverts an edit, also after a visit to the text', async () => {
    const { getDraftText } = await renderCandidate();
    await requireStatus();
    await pressControl('Text', 'tab');
    await pressControl('Outline', 'tab');

    await pressControl('Undo');

    expect(getDraftText()).toBeUndefined();
  });

  test('a value that is typed and not yet added is submitted too', async () => {
    const { getDraft } = await renderCandidate();
    await pressControl(/^status/, 'treeitem');
    await pressControl('Remove new');
    await pressControl('Add a value');
    await typeText('New value', 'open');

    await pressControl('Done');

    expect(getDraft().properties.status.enum).toEqual(['paid', 'cancelled', 'refunded', 'open']);
  });

  test('a limit that is no number has its error beside it', async () => {
    const { getDraftText } = await renderCandidate();
    await pressControl(/^amount/, 'treeitem');
    await typeText('Maximum', '1,5');

    await pressControl('Done');

    expect(screen.getByText('Enter a number such as 12 or -0.5.')).toBeOnTheScreen();
    expect(getDraftText()).toBeUndefined();
  });

  test('a refusal keeps the sheet open and gives its reason', async () => {
    await renderCandidate();
    await pressControl(/^status/, 'treeitem');
    await pressControl('integer', 'radio');

    await pressControl('Done');

    expect(await screen.findByText(/“new” is not an integer/)).toBeOnTheScreen();
  });

  test('a sheet does not edit the other side', async () => {
    const { store } = await renderCandidate();
    await pressControl(/^status/, 'treeitem');
    await pressControl('Required', 'switch');
    await waitUntilSettled(() => store.dispatch(showSchema({ side: 'baseline' })));

    await pressControl('Done');

    expect(await screen.findByText(/has changed since this was opened/)).toBeOnTheScreen();
  });

  test('a new field is shown where it was added', async () => {
    await renderCandidate();
    await pressControl(/^items/, 'treeitem');
    await pressControl('Add a field');
    await typeText('Name', 'colour');

    await pressControl('Add');

    expect(await findRow(/^colour, string, New$/)).toBeSelected();
  });

  test("Android's back button does not discard a typed name", async () => {
    const pressBackButton = mockAndroidBackButton();
    await renderCandidate();
    await pressControl(/^items/, 'treeitem');
    await pressControl('Add a field');
    await typeText('Name', 'colour');

    await waitUntilSettled(pressBackButton);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('colour');
  });

  test('Remove takes the field out of the draft', async () => {
    const { getDraft } = await renderCandidate();
    await pressControl(/^amount/, 'treeitem');

    await pressControl('Remove');

    expect(getDraft().required).toEqual(['id', 'customer', 'items']);
  });

  test('a field of a shared definition says so', async () => {
    await renderCandidate();
    await typeText('Find a field', 'zip');

    await pressControl(/^customer.billing.zip/, 'treeitem');

    expect(
      await screen.findByText(/Address is shared by Customer.billing and Customer.shipping/),
    ).toBeOnTheScreen();
  });
});
