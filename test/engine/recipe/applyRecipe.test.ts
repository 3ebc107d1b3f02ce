import {
  applyRecipe,
  getTextBeforeStep,
  previewRecipe,
} from '../../../src/engine/recipe/applyRecipe';
import type { RecipeStep } from '../../../src/engine/recipe/types';
import { encodePatchResult } from '../../../src/worker/encodePatchResult';
import { getMigratedText, runValidRecipe } from './runValidRecipe';

const RENAME: RecipeStep = { kind: 'move', field: '/a', to: '/b' };
const CONVERSION: RecipeStep = { kind: 'convert', field: '/l/*', to: 'integer' };

function createMapping(...pairs: [string, string | null][]): RecipeStep {
  return { kind: 'map', field: '/*', mappings: pairs.map(([from, to]) => ({ from, to })) };
}

test('a recipe compiles to a plain patch whose records name their step', () => {
  const { plainPatchText, operations } = runValidRecipe(
    '{"a":1,"l":["2","3"]}',
    RENAME,
    CONVERSION,
  );

  expect(JSON.parse(plainPatchText)).toEqual([
    { op: 'move', from: '/a', path: '/b' },
    { op: 'replace', path: '/l/0', value: 2 },
    { op: 'replace', path: '/l/1', value: 3 },
  ]);
  expect(operations.map(({ index }) => index)).toEqual([0, 1, 1]);
});

test('each step counts its changes and shows the first', () => {
  expect(runValidRecipe('{"l":[1,"2","3"]}', RENAME, CONVERSION).steps).toEqual([
    { changedCount: 0, undecidedCount: 0, example: null, discardedExample: null },
    {
      changedCount: 2,
      undecidedCount: 0,
      example: {
        before: [{ pointer: '/l/1', valueText: '"2"' }],
        after: [{ pointer: '/l/1', valueText: '2' }],
      },
      discardedExample: null,
    },
  ]);
});

test.each([applyRecipe, previewRecipe])(
  'one undecided value leaves the whole payload unchanged in %p',
  runRecipe => {
    const payloadText = '{"a":1,"c":0,"l":["2","007"]}';
    const steps: RecipeStep[] = [RENAME, CONVERSION, { kind: 'remove', field: '/c' }];

    expect(runRecipe(payloadText, { steps }, null)).toMatchObject({
      resultText: payloadText,
      discarded: { count: 0 },
      undecided: [
        {
          stepIndex: 1,
          pointer: '/l/1',
          valueText: '"007"',
          reason: 'It cannot become a whole number and convert back.',
        },
      ],
    });
  },
);

test('a step lists its first 20 undecided values and counts all', () => {
  const { undecided, steps } = runValidRecipe(
    JSON.stringify({ l: Array(30).fill('x') }),
    CONVERSION,
  );

  expect([undecided.length, steps[0].undecidedCount]).toEqual([20, 30]);
});

test('a condition selects the items whose member has the value', () => {
  const where = { field: '/*/kind', equals: '"fee"' };

  const text = getMigratedText('[{"kind":"book"},{"kind":"f\\u0065e"},{}]', {
    kind: 'set',
    field: '/*/code',
    value: '0',
    where,
  });

  expect(text).toBe('[{"kind":"book"},{"kind":"f\\u0065e","code":0},{}]');
});

test('a condition can name a member outside the items', () => {
  const where = { field: '/v', equals: '1' };

  expect(getMigratedText('{"v":1.0,"l":["2"]}', { ...CONVERSION, where })).toBe(
    '{"v":1.0,"l":[2]}',
  );
});

test.each([
  ['POST /orders request', '{"b":1}'],
  ['GET /orders 200', '{"a":1}'],
  [null, '{"a":1}'],
])('a step for one route turns a payload of %s into %s', (routeLabel, resultText) => {
  const steps = [{ ...RENAME, route: 'POST /orders request' }];

  expect(applyRecipe('{"a":1}', { steps }, routeLabel)).toMatchObject({ resultText });
});

test('an invalid step fails with its index', () => {
  expect(applyRecipe('{}', { steps: [RENAME, { kind: 'remove', field: '' }] }, null)).toEqual({
    ok: false,
    failedIndex: 1,
    message: 'Choose a field.',
  });
});

test('the text before a step has the decided changes of the earlier steps', () => {
  const steps = [CONVERSION, RENAME];

  expect(getTextBeforeStep('{"a":1,"l":["2","007"]}', { steps }, 1, null)).toBe(
    '{"a":1,"l":[2,"007"]}',
  );
});

test('a mapping compares exactly', () => {
  const step = createMapping(['9007199254740993', '"big"'], ['1', '"one"']);

  expect(getMigratedText('[9007199254740992,9007199254740993,1.0,"1"]', step)).toBe(
    '[9007199254740992,"big","one","1"]',
  );
});

test('a mapping without a new value is undecided', () => {
  const { undecided } = runValidRecipe('["a","b"]', createMapping(['"b"', null]));

  expect(undecided).toMatchObject([{ pointer: '/1' }]);
});

test.each<[string, RecipeStep, string[]]>([
  ['a conversion', { kind: 'convert', field: '/*', to: 'array' }, []],
  ['a one-to-one mapping', createMapping(['"a"', '"x"'], ['"b"', '"y"']), []],
  ['a many-to-one mapping', createMapping(['"a"', '"x"'], ['"b"', '"x"']), ['"a"', '"b"']],
  ['a mapping to a value in use', createMapping(['"a"', '"b"'], ['"b"', '"b"']), ['"a"']],
  ['a removal', { kind: 'remove', field: '/1' }, ['"b"']],
])('%s discards only what cannot be told from the result', (_, step, expectedTexts) => {
  const { discarded } = runValidRecipe('["a","b"]', step);

  expect(discarded.examples.map(({ valueText }) => valueText)).toEqual(expectedTexts);
});

test('several steps on 50,000 items fit the size limit of a stored result', () => {
  const payloadText = JSON.stringify({ l: Array(50_000).fill({ a: '1', name: 'Stoneware mug' }) });

  const result = runValidRecipe(
    payloadText,
    { kind: 'move', field: '/l/*/a', to: '/l/*/b' },
    { kind: 'convert', field: '/l/*/b', to: 'integer' },
  );

  expect(encodePatchResult(result, '').ok).toBe(true);
});
