import { screen } from '@testing-library/react-native';
import { storeDrafts } from '../../src/store/drafts/storeDrafts';
import { savePayload } from '../../src/store/payloads/savePayload';
import { setDraftText } from '../../src/store/state/draftsSlice';
import { showProject, showSection } from '../../src/store/state/navigationSlice';
import { corruptInverses } from '../support/corruptInverses';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { applyInverse, chooseTarget, startDryRun } from '../support/patchSteps';
import {
  findToast,
  pressControl,
  renderApp,
  renderWorkspace,
  TABLET_LANDSCAPE,
  typeText,
  waitUntilSettled,
} from '../support/renderApp';
import { getPayloadId, readPatchRuns, readPayloadTexts, restartStore } from '../support/startStore';

const SET_AMOUNT = '[{"op":"replace","path":"/amount","value":10}]';

async function renderPatchLab(options: Parameters<typeof renderWorkspace>[0] = {}) {
  const app = await renderWorkspace({ ...AMOUNT_PROJECT, section: 'patch', ...options });
  await pressControl('JSON Patch', 'tab');
  return app;
}

function getEditorText(label = 'Patch editor') {
  return screen.getByLabelText(label).props.value;
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function expectButton(name: string | RegExp) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

describe('the editor', () => {
  test('leads to the corpus when there is no payload', async () => {
    await renderPatchLab({ payloads: {} });

    await expectButton('Go to Corpus');
  });

  test('inserts a snippet', async () => {
    await renderPatchLab();

    await pressControl('Insert remove operation');

    expect(JSON.parse(getEditorText())).toEqual([{ op: 'remove', path: '/member' }]);
  });

  test('locates an invalid operation and refuses to run it', async () => {
    await renderPatchLab();

    await startDryRun('[\n{"op":"add","path":"a","value":1}]');

    await expectText('Line 2, column 20');
    expect((await findToast()).getByText(/"path" must be empty or start with/)).toBeOnTheScreen();
  });

  test('says that wildcards are off for a patch that has one', async () => {
    await renderPatchLab();

    await typeText('Patch editor', '[{"op":"remove","path":"/items/*/sku"}]');

    await expectText('Wildcards are off.');
  });

  test('marks its tab while another tab hides its draft', async () => {
    await renderPatchLab();
    await typeText('Patch editor', SET_AMOUNT);

    await pressControl('Steps', 'tab');

    expect(screen.getByRole('tab', { name: 'JSON Patch, has a draft' })).toBeOnTheScreen();
  });

  test('keeps the patch after leaving the page', async () => {
    const { store } = await renderPatchLab();
    await typeText('Patch editor', SET_AMOUNT);

    await waitUntilSettled(() => store.dispatch(showSection('more')));
    await waitUntilSettled(() => store.dispatch(showSection('patch')));

    expect(getEditorText()).toBe(SET_AMOUNT);
  });

  test('keeps the patch after a restart', async () => {
    const { store, services, projectId } = await renderPatchLab();
    await typeText('Patch editor', SET_AMOUNT);
    await waitUntilSettled(() => store.dispatch(storeDrafts()));
    screen.unmount();

    const restarted = await renderApp({ services: (await restartStore(services)).services });
    await waitUntilSettled(() =>
      restarted.store.dispatch(showProject({ projectId, section: 'patch' })),
    );

    expect(await screen.findByDisplayValue(SET_AMOUNT)).toBeOnTheScreen();
  });
});

describe('the target picker', () => {
  test('opens instead of a dry run without targets', async () => {
    await renderPatchLab();
    await typeText('Patch editor', SET_AMOUNT);

    await pressControl('Dry run');

    await expectText('Choose targets');
  });

  test('leaves unparseable payloads out of all payloads, and says so', async () => {
    await renderPatchLab({ payloads: { ...AMOUNT_PROJECT.payloads, 'broken.json': '{' } });

    await chooseTarget('All payloads');

    await expectButton('Targets: All 2 payloads');
    await expectText('Leaves out 1 parse error');
  });

  test('chooses the matches of a search', async () => {
    await renderPatchLab();
    await pressControl(/^Targets:/);

    await typeText('Search payloads', 'PAID');
    await pressControl('All matches', 'checkbox');
    await pressControl('Done');

    await expectButton('Targets: paid.json');
  });

  test.each([
    ['By verdict', 'Regression'],
    ['By cause', '/amount'],
  ])('chooses the payloads of a replay %s', async (tab, choice) => {
    await renderPatchLab({ isReplayed: true });
    await pressControl(/^Targets:/);

    await pressControl(tab, 'tab');
    await pressControl(choice, 'radio');
    await pressControl('Done');

    await expectButton('Targets: free.json');
  });
});

describe('the dry run', () => {
  test('steps through the pre-states and changed lines of its targets', async () => {
    await renderPatchLab();
    await startDryRun(SET_AMOUNT);

    await pressControl('Next payload');

    expect(await screen.findByLabelText('Operation 0, replace /amount, was 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Line 1, added: {"amount":10}')).toBeOnTheScreen();
  });

  test('counts the verdicts of the whole corpus after a current replay', async () => {
    await renderPatchLab({ payloads: { a: '{"amount":0}', b: '{"amount":0}' }, isReplayed: true });

    await startDryRun(SET_AMOUNT, 'a');

    expect(await screen.findByLabelText('Regressions: 2 before, 1 after')).toBeOnTheScreen();
  });

  test('compares no verdicts while a schema fails closed', async () => {
    await renderPatchLab({ baseline: '{"unknown":1}' });

    await startDryRun(SET_AMOUNT);

    await expectText('Verdicts are not compared, because the baseline schema fails closed.');
  });

  test('compares no verdicts while the candidate is empty', async () => {
    await renderPatchLab({ candidate: '{}' });

    await startDryRun(SET_AMOUNT);

    await expectText('Verdicts are not compared, because the candidate is empty.');
  });

  test('opens the resulting document', async () => {
    await renderPatchLab();
    await startDryRun(SET_AMOUNT, 'free.json');

    await pressControl(/View resulting document/);

    expect(await screen.findByDisplayValue('{"amount":10}')).toBeOnTheScreen();
  });

  test('warns of a target with unsaved edits', async () => {
    const { store, projectId } = await renderPatchLab();
    const draftKey = `payload:${getPayloadId(store, 'free.json')}` as const;
    await waitUntilSettled(() => store.dispatch(setDraftText({ projectId, draftKey, text: '{}' })));

    await startDryRun(SET_AMOUNT);
    await pressControl('Continue without saving');

    await expectText('Unsaved edits in 1 target.');
  });

  test('cannot be applied once the patch beside it has been edited', async () => {
    await renderPatchLab({ size: TABLET_LANDSCAPE });
    await startDryRun(SET_AMOUNT);

    await typeText('Patch editor', SET_AMOUNT.replace('10', '11'));

    await expectText('This dry run is out of date');
    expect(screen.queryByRole('button', { name: /^Apply/ })).toBeNull();
  });

  test('cannot be applied when its proof failed', async () => {
    const { services } = await renderPatchLab();
    corruptInverses(services);

    await startDryRun(SET_AMOUNT);

    await expectText('Proof failed');
    expect(screen.getByRole('button', { name: 'Apply to 2 payloads' })).toBeDisabled();
  });
});

describe('Apply', () => {
  test('asks about a mixed outcome, and the failed run offers its inverse', async () => {
    await renderPatchLab({ payloads: { ...AMOUNT_PROJECT.payloads, 'empty.json': '{}' } });
    await startDryRun(SET_AMOUNT);

    await pressControl('Apply to 2 payloads');
    await expectText('Apply to 2, leave 1 unchanged?');
    await pressControl('Apply to 2');

    await expectText('Partly applied, failed at index 0');
    await expectButton('Apply inverse');
  });

  test('keeps only the failed payloads as targets after a mixed outcome', async () => {
    await renderPatchLab({ payloads: { ...AMOUNT_PROJECT.payloads, 'empty.json': '{}' } });
    await startDryRun(SET_AMOUNT);
    await pressControl('Apply to 2 payloads');
    await pressControl('Apply to 2');

    await pressControl('Back');

    await expectButton('Targets: empty.json');
  });

  test('lists a mixed outcome in the history as failed and partly applied', async () => {
    await renderPatchLab({ payloads: { ...AMOUNT_PROJECT.payloads, 'empty.json': '{}' } });
    await startDryRun(SET_AMOUNT);
    await pressControl('Apply to 2 payloads');
    await pressControl('Apply to 2');

    await pressControl('Back');
    await pressControl('History', 'tab');

    await expectButton(/^replace \/amount, Failed, Partly applied, 2 applied, 1 failed/);
  });

  test('reports a failed proof', async () => {
    const { services } = await renderPatchLab();
    await startDryRun(SET_AMOUNT);
    corruptInverses(services);

    await pressControl('Apply to 2 payloads');

    await expectText(
      'The inverse patch did not restore “paid.json” exactly, so nothing was changed.',
    );
  });
});

describe('a stored run', () => {
  async function renderAppliedRun() {
    const app = await renderPatchLab();
    await startDryRun(SET_AMOUNT);
    await pressControl('Apply to 2 payloads');
    return app;
  }

  test('is listed in the history', async () => {
    await renderAppliedRun();

    await pressControl('Back');
    await pressControl('History', 'tab');

    await expectButton(/^replace \/amount, Applied, 2 applied/);
  });

  test('lists a conflict and reverts the other targets', async () => {
    const { store, projectId } = await renderAppliedRun();
    const payloadId = getPayloadId(store, 'paid.json');
    await waitUntilSettled(() => store.dispatch(savePayload({ projectId, payloadId, text: '{}' })));

    await applyInverse();

    await expectButton('paid.json, Conflict, Changed since this run');
    expect(await readPayloadTexts(store)).toEqual({
      'paid.json': '{}',
      'free.json': '{"amount":0}',
    });
  });

  test('says how many payloads a partial revert restored', async () => {
    const { store, projectId } = await renderAppliedRun();
    const payloadId = getPayloadId(store, 'paid.json');
    await waitUntilSettled(() => store.dispatch(savePayload({ projectId, payloadId, text: '{}' })));

    await applyInverse();

    await expectText('Reverted 1 of 2 payloads');
  });

  test('offers its inverse again once a payload has its result again', async () => {
    const { store, projectId } = await renderAppliedRun();
    await applyInverse();
    const edit = { projectId, payloadId: getPayloadId(store, 'paid.json'), text: '{"amount":10}' };

    await waitUntilSettled(() => store.dispatch(savePayload(edit)));

    await expectButton(/^paid.json, Applied/);
    expect(screen.getByRole('button', { name: 'Apply inverse' })).toBeEnabled();
  });

  test('that changed nothing says so, and offers no inverse', async () => {
    await renderPatchLab({ payloads: { a: '{"amount":10}' } });
    await startDryRun(SET_AMOUNT);

    await pressControl('Apply and record the run');

    await expectText('Nothing changed');
    expect(screen.queryByRole('button', { name: 'Apply inverse' })).toBeNull();
  });

  test('shows the pre-states that it recorded', async () => {
    await renderAppliedRun();

    await pressControl(/^paid.json, Applied/);

    expect(await screen.findByLabelText('Operation 0, replace /amount, was 5')).toBeOnTheScreen();
  });

  test('is deleted after a question', async () => {
    const { store } = await renderAppliedRun();

    await pressControl('Run actions');
    await pressControl('Delete run');
    await pressControl('Delete');

    expect(await readPatchRuns(store)).toEqual([]);
  });
});
