import { screen } from '@testing-library/react-native';
import { setSearchText } from '../../src/store/state/searchSlice';
import { pushDetail, showSection } from '../../src/store/state/navigationSlice';
import {
  pressControl,
  renderWorkspace,
  resizeWindow,
  TABLET_LANDSCAPE,
  TABLET_PORTRAIT,
  typeText,
  waitUntilSettled,
} from '../support/renderApp';

function renderCorpus() {
  const payloads = { 'a.json': '{"n":1}', 'b.json': '{"n":2}' };
  return renderWorkspace({ payloads, size: TABLET_LANDSCAPE });
}

const queryHeading = name => screen.queryByRole('heading', { name });

test('Corpus opens its first payload beside the list', async () => {
  await renderCorpus();

  expect(await screen.findByLabelText('Payload text')).toHaveDisplayValue('{"n":1}');
});

test('the first payload has no Close button', async () => {
  await renderCorpus();
  await screen.findByLabelText('Payload text');

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('closing another payload returns to the first', async () => {
  await renderCorpus();
  await pressControl(/^b\.json, /);

  await pressControl('Close');

  expect(await screen.findByLabelText('Payload text')).toHaveDisplayValue('{"n":1}');
});

test('Fields opens its first field', async () => {
  await renderCorpus();

  await pressControl('Fields', 'tab');

  expect(await screen.findByRole('heading', { name: 'n' })).toBeOnTheScreen();
});

test('a rotation shows the list when the first payload was only shown', async () => {
  await renderCorpus();
  await screen.findByLabelText('Payload text');

  await resizeWindow(TABLET_PORTRAIT);

  expect(queryHeading('a.json')).toBeNull();
});

test('a rotation keeps the first payload open once it is edited', async () => {
  await renderCorpus();
  await typeText('Payload text', '{"n":3}');

  await resizeWindow(TABLET_PORTRAIT);

  expect(queryHeading('a.json')).toBeOnTheScreen();
});

test('the first edit does not start the editor again', async () => {
  await renderCorpus();
  const editor = await screen.findByLabelText('Payload text');

  await typeText('Payload text', '{"n":3}');

  expect(screen.getByLabelText('Payload text') === editor).toBe(true);
});

describe('when the first row changes', () => {
  const showOnlySecondRow = store =>
    waitUntilSettled(() => store.dispatch(setSearchText({ list: 'corpus', text: 'b.json' })));

  async function changeFirstRowDuringValueEdit() {
    const { store } = await renderCorpus();
    await pressControl('Tree', 'tab');
    await pressControl('n, 1', 'treeitem');
    await typeText('Value', '42');
    await showOnlySecondRow(store);
  }

  test('an edited payload stays open', async () => {
    const { store } = await renderCorpus();
    await typeText('Payload text', '{"n":3}');

    await showOnlySecondRow(store);

    expect(screen.getByLabelText('Payload text')).toHaveDisplayValue('{"n":3}');
  });

  test('a value that is being typed in a dialog is kept', async () => {
    await changeFirstRowDuringValueEdit();

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('42');
  });

  test('a value that was typed in a dialog reaches its own payload', async () => {
    await changeFirstRowDuringValueEdit();

    await pressControl('Done');

    expect(await screen.findByRole('treeitem', { name: 'n, 42' })).toBeOnTheScreen();
  });
});

test('Back from a link in the first payload returns to it', async () => {
  const { store } = await renderCorpus();
  await screen.findByLabelText('Payload text');
  const linkedDetail = { kind: 'document', title: 'Linked', source: { text: '1' } } as const;
  await waitUntilSettled(() => store.dispatch(pushDetail(linkedDetail)));

  await pressControl('Back');

  expect(queryHeading('a.json')).toBeOnTheScreen();
});

test('another section does not show the first payload', async () => {
  const { store } = await renderCorpus();
  await screen.findByLabelText('Payload text');

  await waitUntilSettled(() => store.dispatch(showSection('snapshots')));

  expect(queryHeading('a.json')).toBeNull();
});
