import { listRecipes } from '../../../src/database/recipeRepository';
import { MAX_CHUNK_ITEMS } from '../../../src/models/chunks';
import { cancelJob } from '../../../src/store/jobs/cancelJob';
import { applyPatch } from '../../../src/store/patches/applyPatch';
import { chooseStep, stepChoicesQuery } from '../../../src/store/recipes/draftChoices';
import { draftRecipe } from '../../../src/store/recipes/draftRecipe';
import { draftStep } from '../../../src/store/recipes/draftStep';
import { runReplay } from '../../../src/store/replay/runReplay';
import { createSampleApiProject } from '../../../src/store/sample/createSampleProject';
import { updateSchemaOptions } from '../../../src/store/schemas/updateSchemaOptions';
import { selectForegroundJob } from '../../../src/store/state/jobsSlice';
import { openProject } from '../../../src/store/workspace/openProject';
import { getWorkspace, readPayloadTexts, readQuery, startStore } from '../../support/startStore';
import { startPatchHarness } from '../patches/patchHarness';
import { replaceSteps } from '../../support/replaceSteps';

const TEXT = { type: 'string' };
const REMOVAL = { kind: 'remove', field: '/debug' };
const CONVERSION = { kind: 'convert', field: '/age', to: 'integer' };

const AGE_PROJECT = {
  baseline: '{"type":"object"}',
  candidate:
    '{"properties":{"age":{"type":"integer"},"plan":{"default":"free"}},"required":["plan"]}',
  payloads: { a: '{"age":"12"}', broken: '{' },
};

function createSchema(properties: object) {
  return JSON.stringify({
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  });
}

function createDraftActions(store, projectId: string) {
  const readSteps = async () =>
    (await store.dispatch((_, __, { database }) => listRecipes(database, projectId))).current
      ?.steps;
  return {
    store,
    projectId,
    readSteps,
    draftRecipe: (mode = 'replace') => store.dispatch(draftRecipe({ projectId, mode })).unwrap(),
    async draftFromCause(keyword: string) {
      await store.dispatch(runReplay({ projectId })).unwrap();
      const cause = getWorkspace(store).replay.causes.find(other => other.keyword === keyword);
      return store.dispatch(draftStep({ projectId, source: { kind: 'cause', cause } })).unwrap();
    },
    async applyRecipe() {
      const recipe = { name: 'Migration', steps: await readSteps() };
      const payloadIds = getWorkspace(store).payloads.map(payload => payload.id);
      await store.dispatch(applyPatch({ projectId, payloadIds, recipe })).unwrap();
    },
  };
}

async function startProject(seed) {
  const { store, projectId } = await startPatchHarness(seed);
  await store
    .dispatch(updateSchemaOptions({ projectId, profile: 'full', checksFormats: true }))
    .unwrap();
  return createDraftActions(store, projectId);
}

test('customers with five kinds of change are migrated by one draft and two first choices', async () => {
  const { store, projectId, draftRecipe, readSteps, applyRecipe } = await startProject({
    baseline: createSchema({
      name: TEXT,
      mail: TEXT,
      age: TEXT,
      status: { enum: ['active', 'canceled'] },
      joined: TEXT,
    }),
    candidate: createSchema({
      firstName: TEXT,
      lastName: TEXT,
      email: TEXT,
      age: { type: 'integer' },
      status: { enum: ['active', 'cancelled'] },
      joined: { ...TEXT, format: 'date' },
    }),
    payloads: {
      ada: '{"name":"Ada King","mail":"a@example.com","age":"36","status":"canceled","joined":"02/03/2024"}',
      bo: '{"name":"Bo Li","mail":"b@example.com","age":"7","status":"active","joined":"31/01/2024"}',
    },
  });

  expect(await draftRecipe()).toEqual({ addedCount: 5, undecidedCount: 2 });
  for (const stepIndex of [3, 4]) {
    const steps = await readSteps();
    const { choices } = await readQuery(store, stepChoicesQuery, { projectId, steps, stepIndex });
    await store.dispatch(chooseStep({ projectId, stepIndex, step: choices[0].step })).unwrap();
  }
  await applyRecipe();

  expect((await readPayloadTexts(store)).ada).toBe(
    '{"firstName":"Ada","lastName":"King","email":"a@example.com","age":36,"status":"cancelled","joined":"2024-03-02"}',
  );
});

test.each([
  ['replace', ['convert', 'set']],
  ['add', ['remove', 'convert', 'set']],
])('the mode %s gives the steps %j', async (mode, expectedKinds) => {
  const { store, projectId, draftRecipe, readSteps } = await startProject(AGE_PROJECT);
  await store.dispatch(replaceSteps({ projectId, steps: [REMOVAL] }));

  await draftRecipe(mode);

  expect((await readSteps()).map(step => step.kind)).toEqual(expectedKinds);
});

test('a draft without steps keeps the recipe', async () => {
  const { store, projectId, draftRecipe, readSteps } = await startProject({
    ...AGE_PROJECT,
    candidate: '{"type":"object"}',
  });
  await store.dispatch(replaceSteps({ projectId, steps: [REMOVAL] }));

  expect(await draftRecipe()).toEqual({ addedCount: 0, undecidedCount: 0 });
  expect(await readSteps()).toEqual([REMOVAL]);
});

test('a draft is refused when the candidate fails closed', async () => {
  const { draftRecipe } = await startProject({ ...AGE_PROJECT, candidate: '{"type":7}' });

  await expect(draftRecipe()).rejects.toMatchObject({
    reason: expect.stringContaining('fails closed'),
  });
});

test('a cancelled draft stores nothing', async () => {
  const { store, draftRecipe, readSteps } = await startProject(AGE_PROJECT);
  const unsubscribe = store.subscribe(() => {
    const job = selectForegroundJob(store.getState());
    if (job?.progress) {
      unsubscribe();
      store.dispatch(cancelJob(job.id));
    }
  });

  await expect(draftRecipe()).rejects.toEqual({ code: 'cancelled' });
  expect(await readSteps()).toBeUndefined();
});

test('a respelled member of the last chunk is renamed before any default', async () => {
  const emptyPayloads = Array.from({ length: MAX_CHUNK_ITEMS + 1 }, (_, index) => [
    `a${index}`,
    '{}',
  ]);
  const { draftFromCause, readSteps } = await startProject({
    baseline: '{"type":"object"}',
    candidate: '{"required":["currency"],"properties":{"currency":{"default":"USD"}}}',
    payloads: { ...Object.fromEntries(emptyPayloads), respelled: '{"Currency":"EUR"}' },
  });

  await draftFromCause('required');

  expect(await readSteps()).toEqual([
    { kind: 'move', field: '/Currency', to: '/currency' },
    { kind: 'set', field: '/currency', value: '"USD"' },
  ]);
});

describe('draftStep', () => {
  const createSource = (error: object) => ({
    kind: 'error',
    payloadId: 'a',
    error: {
      side: 'candidate',
      instancePointer: '/age',
      keyword: 'type',
      message: 'must be an integer',
      ...error,
    },
  });

  test('adds only the step of its cause, and only once', async () => {
    const { store, projectId, draftFromCause, readSteps } = await startProject(AGE_PROJECT);
    await store.dispatch(replaceSteps({ projectId, steps: [REMOVAL] }));

    const results = [await draftFromCause('type'), await draftFromCause('type')];

    expect(results).toEqual([{ stepIndex: 1 }, { stepIndex: 1 }]);
    expect(await readSteps()).toEqual([REMOVAL, CONVERSION]);
  });

  test('adds the step of an error', async () => {
    const { store, projectId, readSteps } = await startProject(AGE_PROJECT);

    await store.dispatch(draftStep({ projectId, source: createSource({}) })).unwrap();

    expect(await readSteps()).toEqual([CONVERSION]);
  });

  test.each([
    [{ side: 'baseline' }, AGE_PROJECT.candidate, 'not of the baseline'],
    [{ keyword: 'minimum' }, AGE_PROJECT.candidate, 'no longer occurs'],
    [{}, '{"type":7}', 'fails closed'],
  ])('refuses an error with %j under %s', async (error, candidate, reason) => {
    const { store, projectId } = await startProject({ ...AGE_PROJECT, candidate });

    const result = store.dispatch(draftStep({ projectId, source: createSource(error) })).unwrap();

    await expect(result).rejects.toMatchObject({ reason: expect.stringContaining(reason) });
  });

  test('refuses a cause that no step can fix', async () => {
    const { draftFromCause } = await startProject({
      ...AGE_PROJECT,
      candidate: '{"maxProperties":0}',
    });

    await expect(draftFromCause('maxProperties')).rejects.toMatchObject({
      reason: expect.stringContaining('No step can be drafted'),
    });
  });

  test('limits a step to the body of an API that has the cause', async () => {
    const { store } = await startStore();
    const { projectId } = await store.dispatch(createSampleApiProject()).unwrap();
    await store.dispatch(openProject({ projectId })).unwrap();
    const { draftFromCause, readSteps } = createDraftActions(store, projectId);

    await draftFromCause('required');

    expect(await readSteps()).toEqual([
      { kind: 'set', field: '/items/*/sku', value: null, route: 'POST /orders request' },
    ]);
  });
});
