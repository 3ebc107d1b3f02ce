import { recipePreviewQuery } from '../../../src/store/recipes/recipePreviewQuery';
import { readQuery } from '../../support/startStore';
import { CONVERT_ID, startRecipeHarness } from './recipeHarness';

function createMap(field: string, ...pairs: string[][]) {
  const mappings = pairs.map(([from, to]) => ({ from: `"${from}"`, to: `"${to}"` }));
  return { kind: 'map', field, mappings };
}

const MAP_A_TO_B = createMap('/s', ['a', 'b']);

async function readPreviewDiscards(payloads, steps) {
  const { store, projectId } = await startRecipeHarness({ payloads });
  const request = { projectId, inputRevision: 0, steps, selection: { kind: 'all' } };
  return (await readQuery(store, recipePreviewQuery, request)).discarded;
}

async function readDryRunDiscards(payloads, steps) {
  const { dryRunRecipe } = await startRecipeHarness({ payloads });
  return (await dryRunRecipe(steps)).discarded;
}

describe.each([
  ['the live result', readPreviewDiscards],
  ['the dry run', readDryRunDiscards],
])('%s', (_name, readDiscards) => {
  test('counts a value that is mapped onto one that a later payload has', async () => {
    const payloads = { first: '{"s":"a"}', second: '{"s":"b"}' };

    expect(await readDiscards(payloads, [MAP_A_TO_B])).toEqual({
      count: 1,
      payloadCount: 1,
      examples: [{ payloadId: 'first', pointer: '/s', valueText: '"a"' }],
    });
  });

  test.each([
    ['a new value', ['{"s":"a"}', '{"s":"c"}'], [MAP_A_TO_B], 0],
    ['a swap', ['{"s":"a"}', '{"s":"b"}'], [createMap('/s', ['a', 'b'], ['b', 'a'])], 0],
    [
      'a value of another field',
      ['{"s":"a","t":"b"}'],
      [MAP_A_TO_B, createMap('/t', ['c', 'b'])],
      0,
    ],
    ['a stated merge', ['{"s":"a"}', '{"s":"b"}'], [createMap('/s', ['a', 'b'], ['b', 'b'])], 1],
    [
      'a merge with the result of an earlier step',
      ['{"s":"a"}', '{"s":"c"}'],
      [MAP_A_TO_B, createMap('/s', ['c', 'b'])],
      1,
    ],
    ['a merge within an array', ['["a","b","a"]'], [createMap('/*', ['a', 'b'])], 2],
    [
      'a merge in a payload that stays unchanged',
      ['{"s":"a","id":"007"}', '{"s":"b"}'],
      [MAP_A_TO_B, CONVERT_ID],
      0,
    ],
  ])('counts the discarded values of %s', async (_case, texts, steps, expectedCount) => {
    expect((await readDiscards({ ...texts }, steps)).count).toBe(expectedCount);
  });
});
