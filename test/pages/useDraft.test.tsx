import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useDraft } from '../../src/pages/shared/drafts/useDraft';
import { discardDrafts } from '../../src/store/drafts/discardDrafts';
import { waitUntilSettled } from '../support/renderApp';
import { startStoreWithProject } from '../support/startStore';

const SAVED_TEXT = '{"a":1, "b":2}';
const REPLACE_A = [{ op: 'replace', path: '/a', valueText: '1.50' }];
const REMOVE_B = [{ op: 'remove', path: '/b' }];

function mountDraft(store, savedText = SAVED_TEXT) {
  const { result, ...hook } = renderHook(text => useDraft('schema:baseline', text), {
    initialProps: savedText,
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  return {
    ...hook,
    getDraft: () => result.current,
    applyEdit: edit => waitUntilSettled(() => result.current.applyEdit(edit)),
    setText: text => waitUntilSettled(() => result.current.setText(text)),
    undo: () => waitUntilSettled(() => result.current.history.undo()),
    redo: () => waitUntilSettled(() => result.current.history.redo()),
  };
}

async function renderDraft() {
  const { store, services, projectId } = await startStoreWithProject();
  return {
    ...mountDraft(store),
    store,
    pauseWorker: () => services.engineWorker.pauseNextTask('computeEditChange'),
    dropDraft: () =>
      waitUntilSettled(() =>
        store.dispatch(discardDrafts({ projectId, draftKeys: ['schema:baseline'] })),
      ),
  };
}

test('an edit becomes the draft', async () => {
  const { applyEdit, getDraft } = await renderDraft();

  await applyEdit(REPLACE_A);

  expect(getDraft()).toMatchObject({ text: '{"a":1.50, "b":2}', isUnsaved: true });
});

test('a failed edit returns its reason', async () => {
  const { getDraft } = await renderDraft();
  let result;

  await waitUntilSettled(async () => {
    result = await getDraft().applyEdit([{ op: 'remove', path: '/c' }]);
  });

  expect(result.failure).toEqual({ code: 'invalidInput', reason: 'No member "c" at the root.' });
});

test('undoing the only edit drops the draft', async () => {
  const { applyEdit, undo, getDraft } = await renderDraft();
  await applyEdit(REPLACE_A);

  await undo();

  expect(getDraft()).toMatchObject({ text: SAVED_TEXT, isUnsaved: false });
});

test('Undo reverts later typing before an earlier edit', async () => {
  const { applyEdit, setText, undo, getDraft } = await renderDraft();
  await applyEdit(REMOVE_B);
  await setText('{"a":12}');

  await undo();

  expect(getDraft().text).toBe('{"a":1}');
});

test('Redo restores an edit and the typing after it', async () => {
  const { applyEdit, setText, undo, redo, getDraft } = await renderDraft();
  await applyEdit(REMOVE_B);
  await setText('{"a":12}');
  await undo();
  await undo();

  await redo();
  await redo();

  expect(getDraft().text).toBe('{"a":12}');
});

describe('while an edit is in the worker', () => {
  async function startEdit() {
    const editor = await renderDraft();
    const { resume } = editor.pauseWorker();
    await editor.applyEdit(REPLACE_A);
    return { ...editor, finishEdit: () => waitUntilSettled(resume) };
  }

  test('isEditing is true', async () => {
    const { getDraft } = await startEdit();

    expect(getDraft().isEditing).toBe(true);
  });

  test('a second edit waits, and gets the result of the first', async () => {
    const { applyEdit, finishEdit, getDraft } = await startEdit();

    await applyEdit(text => [{ op: 'replace', path: '/b', valueText: text }]);
    await finishEdit();

    expect(getDraft().text).toBe('{"a":1.50, "b":{"a":1.50,"b":2}}');
  });

  test('typed text is kept, and the edit applies to it', async () => {
    const { setText, finishEdit, getDraft } = await startEdit();

    await setText('{"typed":0, "a":1}');
    await finishEdit();

    expect(getDraft().text).toBe('{"typed":0, "a":1.50}');
  });

  test('Undo reverts that edit', async () => {
    const { undo, finishEdit, getDraft } = await startEdit();

    await undo();
    await finishEdit();

    expect(getDraft()).toMatchObject({ text: SAVED_TEXT, history: { canRedo: true } });
  });

  test('closing the editor keeps the edit', async () => {
    const { store, unmount, finishEdit } = await startEdit();

    unmount();
    await finishEdit();

    expect(mountDraft(store).getDraft().text).toBe('{"a":1.50, "b":2}');
  });
});

test('Undo brings back a discarded draft', async () => {
  const { applyEdit, dropDraft, undo, getDraft } = await renderDraft();
  await applyEdit(REMOVE_B);
  await dropDraft();

  await undo();

  expect(getDraft()).toMatchObject({ text: '{"a":1}', isUnsaved: true });
});

test('the text stays while its saved version is read back', async () => {
  const { applyEdit, rerender, dropDraft, getDraft } = await renderDraft();
  await applyEdit(REMOVE_B);

  rerender(null);
  await dropDraft();

  expect(getDraft()).toMatchObject({ text: '{"a":1}', isLoaded: true });
});

test('a second view that has not read the saved text leaves no draft after Undo', async () => {
  const { store, setText, undo, getDraft } = await renderDraft();
  await setText('{}');
  mountDraft(store, null);

  await undo();

  expect(getDraft()).toMatchObject({ text: SAVED_TEXT, isUnsaved: false });
});

test('the history outlives its component, as in a rotation', async () => {
  const { store, applyEdit, unmount } = await renderDraft();
  await applyEdit(REMOVE_B);
  unmount();
  const { undo, getDraft } = mountDraft(store);

  await undo();

  expect(getDraft().text).toBe(SAVED_TEXT);
});

test('a text that changed while it was closed has nothing to undo', async () => {
  const { store, applyEdit, dropDraft, unmount } = await renderDraft();
  await applyEdit(REMOVE_B);
  unmount();
  await dropDraft();

  const { getDraft } = mountDraft(store, '{"patched":true}');

  expect(getDraft().history.canUndo).toBe(false);
});
