// The app wrote these files. Users keep such files, so never regenerate them.
import { fetchQuery } from '../../src/store/core/queries';
import { applyInverse } from '../../src/store/patches/applyInverse';
import {
  patchOutlineQuery,
  patchRunQuery,
  runRecipeQuery,
} from '../../src/store/patches/patchQueries';
import { recipeListQuery } from '../../src/store/recipes/recipeListQuery';
import { readPatchRuns, readPayloadTexts } from '../support/startStore';
import { openDatabaseFixture, openPackageFixture } from './openFixture';

const ID_STEPS = [
  { kind: 'convert', field: '/id', to: 'integer' },
  { kind: 'move', field: '/mail', to: '/email' },
];

async function revertRun({ store, projectId }) {
  const [{ id: runId }] = await readPatchRuns(store);
  await store.dispatch(applyInverse({ projectId, runId })).unwrap();
  return readPayloadTexts(store);
}

describe.each([
  ['version 7 database', () => openDatabaseFixture('version7.sqlite')],
  ['version 4 package', () => openPackageFixture('version4.jsonforge')],
])('a %s', (_format, openFixture) => {
  test('gives its current recipe', async () => {
    const { store, projectId } = await openFixture();

    const { current } = await fetchQuery(store.dispatch, recipeListQuery, projectId);

    expect(current).toMatchObject({ name: 'IDs', steps: ID_STEPS });
  });

  test('gives every member of a step', async () => {
    const { store, projectId } = await openFixture();

    const { recipes } = await fetchQuery(store.dispatch, recipeListQuery, projectId);

    expect(recipes[1].steps).toEqual([
      { kind: 'move', field: '/a', to: null },
      {
        kind: 'map',
        field: '/status',
        mappings: [
          { from: '"NEW"', to: '"new"' },
          { from: '1.50', to: null },
        ],
      },
      { kind: 'split', field: '/name', separator: ' ', into: ['/first', '/last'] },
      { kind: 'join', field: '/city', separator: ', ', from: ['/town', '/state'] },
      { kind: 'date', field: '/born', from: 'dd/MM/yyyy', to: 'yyyy-MM-dd' },
      {
        kind: 'set',
        field: '/items/*/max',
        value: '9007199254740993',
        where: { field: '/items/*/type', equals: '"card"' },
      },
      { kind: 'remove', field: '/note', route: 'POST /orders request' },
    ]);
  });

  test('gives the recipe of a run', async () => {
    const { store } = await openFixture();
    const [{ recipeName, patchSha }] = await readPatchRuns(store);

    const { steps } = await fetchQuery(store.dispatch, runRecipeQuery, { patchSha });

    expect([recipeName, steps]).toEqual(['IDs', ID_STEPS]);
  });

  test('gives the undecided value of a run', async () => {
    const { store, projectId } = await openFixture();
    const [{ id: runId }] = await readPatchRuns(store);

    const { entries } = await fetchQuery(store.dispatch, patchRunQuery, { projectId, runId });

    expect(entries[1]).toMatchObject({
      state: 'undecided',
      target: { undecided: { stepIndex: 0, pointer: '/id', valueText: '"007"' } },
    });
  });

  test('has an inverse that restores the original bytes', async () => {
    const texts = await revertRun(await openFixture());

    expect(texts['ada.json']).toBe('{ "id": "12", "mail": "ada@example.com" }');
  });
});

describe('a run whose patch has onlyIfFails', () => {
  const openFixture = () => openPackageFixture('version1Conditions.jsonforge');

  test('keeps its name in the history', async () => {
    const { store } = await openFixture();
    const [{ patchSha }] = await readPatchRuns(store);

    const outline = await fetchQuery(store.dispatch, patchOutlineQuery, { patchSha });

    expect(outline).toEqual({ op: 'add', path: '/items/*/sku', operationCount: 1 });
  });

  test('can be reverted', async () => {
    expect(await revertRun(await openFixture())).toEqual({
      'order.json': '{ "items": [{ "sku": "A" }, { "qty": 1 }] }',
    });
  });
});
