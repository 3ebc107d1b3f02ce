import { act, screen } from '@testing-library/react-native';
import type { RecipeStep } from '../../src/engine/recipe/types';
import { recipeListQuery } from '../../src/store/recipes/recipeListQuery';
import { selectFirstDetail } from '../../src/store/state/navigationSlice';
import { chooseTarget } from '../support/patchSteps';
import {
  findToast,
  pressControl,
  renderWorkspace,
  typeText,
  waitUntilSettled,
} from '../support/renderApp';
import { getPayloadId, readPayloadTexts, readQuery } from '../support/startStore';
import { replaceSteps } from '../support/replaceSteps';

const CONVERT_QUANTITY: RecipeStep = { kind: 'convert', field: '/qty', to: 'integer' };
const REMOVE_NOTE: RecipeStep = { kind: 'remove', field: '/note' };

const PROJECT = {
  baseline: '{}',
  candidate: '{"properties":{"qty":{"type":"integer","minimum":1}}}',
  payloads: { 'text.json': '{"qty":"12"}', 'number.json': '{"qty":3,"note":"fragile"}' },
};

async function renderSteps(steps: RecipeStep[], options = {}) {
  const app = await renderWorkspace({ ...PROJECT, section: 'patch', ...options });
  const { store, projectId } = app;
  if (steps.length > 0) {
    await waitUntilSettled(() => store.dispatch(replaceSteps({ projectId, steps })));
  }
  const readSteps = async () =>
    (await act(() => readQuery(store, recipeListQuery, projectId))).current.steps;
  return { ...app, readSteps };
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function expectButton(name: string | RegExp) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

describe('without steps', () => {
  test('one button drafts a recipe', async () => {
    await renderSteps([]);

    await pressControl('Draft a recipe');

    await expectButton('Step 1: Convert qty to integer, changes 1 payload');
  });

  test('there is nothing to migrate when every payload passes', async () => {
    await renderSteps([], { payloads: { a: '{"qty":1}' } });

    await expectText('Nothing to migrate');
    expect(screen.queryByRole('button', { name: 'Draft a recipe' })).toBeNull();
  });

  test('a candidate that fails closed is not reported as nothing to migrate', async () => {
    await renderSteps([], { candidate: '{"maxWords":3}' });

    await expectText('The candidate fails closed');
    expect(screen.queryByText('Nothing to migrate')).toBeNull();
  });

  test('an empty candidate is not reported as nothing to migrate', async () => {
    await renderSteps([], { candidate: '{}' });

    await expectText('The candidate is empty');
    expect(screen.queryByText('Nothing to migrate')).toBeNull();
  });
});

describe('the live result', () => {
  test('counts the payloads that would pass and those that pass today', async () => {
    await renderSteps([CONVERT_QUANTITY]);

    await expectText('2 of 2 would pass the candidate');
    await expectText('1 passes today. No value is discarded.');
  });

  test('has no pass count while the candidate fails closed', async () => {
    await renderSteps([CONVERT_QUANTITY], { candidate: '{"maxWords":3}' });

    await expectText('1 payload would change.');
    expect(screen.queryByText(/pass/)).toBeNull();
  });

  test('says that an empty candidate checks nothing', async () => {
    await renderSteps([CONVERT_QUANTITY], { candidate: '{}' });

    await expectText('Not checked against the candidate');
    expect(screen.queryByText(/pass/)).toBeNull();
  });

  test('leads from a remaining cause to its payload', async () => {
    const { store } = await renderSteps([CONVERT_QUANTITY], { payloads: { zero: '{"qty":"0"}' } });
    await expectText('/qty must be >= 1');

    await pressControl('1 would still fail');
    await pressControl('zero');

    expect(selectFirstDetail(store.getState())).toEqual({
      kind: 'payloadEditor',
      payloadId: getPayloadId(store, 'zero'),
    });
  });

  test('lists the payloads that would newly fail', async () => {
    await renderSteps([{ kind: 'convert', field: '/qty', to: 'string' }]);

    await pressControl('1 would newly fail');

    await expectButton('number.json');
  });

  test('shows the values that would be discarded', async () => {
    await renderSteps([REMOVE_NOTE]);

    await pressControl('1 value would be discarded');

    await expectText('"fragile"');
  });

  test('says how many payloads are not targets', async () => {
    await renderSteps([CONVERT_QUANTITY]);

    await chooseTarget('number.json');

    await expectText(/1 other payload is not among the targets\.$/);
  });

  test('covers only the chosen targets', async () => {
    await renderSteps([CONVERT_QUANTITY]);

    await chooseTarget('number.json');

    await expectText('1 of 1 would pass the candidate');
  });

  test('stays visible, marked as updating, while it is recomputed', async () => {
    const { store, services, projectId } = await renderSteps([CONVERT_QUANTITY]);
    await expectText('2 of 2 would pass the candidate');
    jest.spyOn(services.engineWorker, 'runTask').mockReturnValue(new Promise(() => {}));

    const steps = [REMOVE_NOTE, CONVERT_QUANTITY];
    await waitUntilSettled(() => store.dispatch(replaceSteps({ projectId, steps })));

    await expectText('Updating…');
    await expectText('2 of 2 would pass the candidate');
    await expectButton('Step 1: Remove note');
    await expectButton('Step 2: Convert qty to integer, changes 1 payload');
  });

  test('is replaced by an error when it cannot be recomputed', async () => {
    const { store, services, projectId } = await renderSteps([CONVERT_QUANTITY]);
    await expectText('2 of 2 would pass the candidate');
    jest.spyOn(services.engineWorker, 'runTask').mockRejectedValue(new Error('Worker stopped.'));

    await waitUntilSettled(() => store.dispatch(replaceSteps({ projectId, steps: [REMOVE_NOTE] })));

    await expectText('The result could not be computed.');
    expect(screen.queryByText(/would pass/)).toBeNull();
  });
});

describe('a step', () => {
  test('shows a real value before and after', async () => {
    await renderSteps([CONVERT_QUANTITY]);

    expect(await screen.findByHintText('"12" becomes 12')).toHaveTextContent(/"12".*12$/);
  });

  test('shows its condition', async () => {
    await renderSteps([{ ...REMOVE_NOTE, where: { field: '/qty', equals: '3' } }]);

    await expectText('Only where qty is 3');
  });

  test('opens its editor', async () => {
    const { store } = await renderSteps([REMOVE_NOTE, CONVERT_QUANTITY]);

    await pressControl(/^Step 2: /);

    expect(selectFirstDetail(store.getState())).toEqual({ kind: 'recipeStep', stepIndex: 1 });
  });

  test('of a chosen kind is added in its editor', async () => {
    const { store } = await renderSteps([REMOVE_NOTE]);

    await pressControl('Add a step');
    await pressControl('Split');

    expect(selectFirstDetail(store.getState())).toMatchObject({ stepKind: 'split' });
  });

  test.each([
    ['Actions for step 1', 'Move down'],
    ['Actions for step 2', 'Move up'],
  ])('is reordered by %s, %s', async (menuName, itemName) => {
    const { readSteps } = await renderSteps([REMOVE_NOTE, CONVERT_QUANTITY]);

    await pressControl(menuName);
    await pressControl(itemName);

    expect(await readSteps()).toEqual([CONVERT_QUANTITY, REMOVE_NOTE]);
  });

  test('is deleted after a question', async () => {
    const { readSteps } = await renderSteps([REMOVE_NOTE, CONVERT_QUANTITY]);

    await pressControl('Actions for step 1');
    await pressControl('Delete step');
    await pressControl('Delete');

    expect(await readSteps()).toEqual([CONVERT_QUANTITY]);
  });

  test('counts its open choices, not the payloads that wait for them', async () => {
    await renderSteps([{ kind: 'move', field: '/qty', to: null }]);

    await expectButton('Step 1: Rename or move qty, changes 0 payloads, 1 to decide');
  });

  test('counts the values that it cannot change', async () => {
    await renderSteps([CONVERT_QUANTITY], { payloads: { a: '{"qty":"007"}', b: '{"qty":"x"}' } });

    await expectButton(/^Step 1: .*, 2 to decide$/);
  });
});

describe('the recipe', () => {
  test('is applied through a dry run', async () => {
    const { store } = await renderSteps([CONVERT_QUANTITY]);

    await pressControl('Dry run');
    await pressControl('Apply to 1 payload');

    expect(await readPayloadTexts(store)).toMatchObject({ 'text.json': '{"qty":12}' });
  });

  test.each([
    ['Cancel', [REMOVE_NOTE]],
    ['Replace', [CONVERT_QUANTITY]],
  ])('after Redraft and %s has the expected steps', async (answer, expectedSteps) => {
    const { readSteps } = await renderSteps([REMOVE_NOTE]);

    await pressControl('Redraft');
    await pressControl(answer);

    expect(await readSteps()).toEqual(expectedSteps);
  });

  test('is renamed', async () => {
    await renderSteps([REMOVE_NOTE]);

    await pressControl(/^Recipe: /);
    await pressControl('Rename');
    await typeText('Recipe name', 'Orders v2');
    await pressControl('Rename');

    await expectButton('Recipe: Orders v2, 1 step');
  });

  test('keeps its steps while another is the current one', async () => {
    await renderSteps([REMOVE_NOTE]);
    await pressControl(/^Recipe: /);
    await pressControl('New recipe');
    await typeText('Recipe name', 'Second');
    await pressControl('Create');

    await pressControl('Recipe: Second, 0 steps');
    await pressControl('Switch recipe');
    await pressControl(/^Migration/, 'radio');

    await expectButton(/^Step 1: Remove note/);
  });

  test('is deleted after a question', async () => {
    await renderSteps([REMOVE_NOTE]);

    await pressControl(/^Recipe: /);
    await pressControl('Delete recipe');
    await pressControl('Delete');

    await expectText('No steps yet');
  });

  test('in a malformed file is refused with its step', async () => {
    const { services } = await renderSteps([]);
    const content =
      '{"format":"schemaproof-recipe","version":1,"name":"A","steps":[{"kind":"shuffle","field":"/a"}]}';
    services.fileService.pickNext([{ name: 'a.recipe.json', content }]);

    await pressControl('Import a recipe');

    expect((await findToast()).getByText(/Step 1: /)).toBeOnTheScreen();
  });
});

describe('from Replay', () => {
  const REPLAY = { section: 'replay', isReplayed: true };

  test('a draft for everything keeps the existing steps', async () => {
    const { readSteps } = await renderSteps([REMOVE_NOTE], REPLAY);

    await pressControl('Draft a recipe');

    await expectText('2 of 2 would pass the candidate');
    expect(await readSteps()).toEqual([REMOVE_NOTE, CONVERT_QUANTITY]);
  });

  test('a cause adds its step, which is shown as selected', async () => {
    await renderSteps([REMOVE_NOTE], REPLAY);
    await pressControl(/^\/qty must be/);

    await pressControl('Draft a step for this cause');

    expect(await screen.findByRole('button', { name: /^Step 2: Convert qty/ })).toBeSelected();
  });

  test('a cause that no step can fix leads to the JSON Patch editor', async () => {
    await renderSteps([], {
      ...REPLAY,
      candidate: '{"properties":{"tags":{"minItems":2}}}',
      payloads: { a: '{"tags":["new"]}' },
    });
    await pressControl(/^\/tags must have/);

    await pressControl('Draft a step for this cause');
    await pressControl('Write a patch');

    expect(await screen.findByLabelText('Patch editor')).toBeOnTheScreen();
  });
});
