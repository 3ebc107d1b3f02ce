import { readFileSync } from 'node:fs';
import { formatRecipe } from '../../../src/engine/recipe/file/formatRecipe';
import { parseRecipe } from '../../../src/engine/recipe/file/parseRecipe';
import type { Recipe } from '../../../src/engine/recipe/types';

const RECIPE: Recipe = {
  name: 'Orders "v2"',
  steps: [
    { kind: 'set', field: '/a', value: '{"id":9007199254740993123,"rate":1.10}' },
    { kind: 'set', field: '/b', value: 'null' },
    { kind: 'set', field: '/c', value: null },
  ],
};

const FILE_TEXT = `{
  "format": "schemaproof-recipe",
  "version": 1,
  "name": "Orders \\"v2\\"",
  "steps": [
    { "kind": "set", "field": "/a", "value": {"id":9007199254740993123,"rate":1.10} },
    { "kind": "set", "field": "/b", "value": null },
    { "kind": "set", "field": "/c", "undecided": true }
  ]
}
`;

function createFileText(secondStep: unknown) {
  const steps = [{ kind: 'remove', field: '/a' }, secondStep];
  return JSON.stringify({ format: 'schemaproof-recipe', version: 1, name: 'A', steps });
}

test('a file holds exact JSON values, and marks an undecided one', () => {
  expect(formatRecipe(RECIPE)).toBe(FILE_TEXT);
});

test.each([
  ['as it was written', FILE_TEXT],
  ['with a BOM and CRLF', `\ufeff${FILE_TEXT.replace(/\n/g, '\r\n')}`],
  ['with a reformatted value', FILE_TEXT.replace(',"rate":', ',\n  "rate": ')],
])('a file %s gives the recipe', (_, fileText) => {
  expect(parseRecipe(fileText)).toEqual({ ok: true, recipe: RECIPE });
});

test('the example in the documentation is a recipe', () => {
  const page = readFileSync(`${__dirname}/../../../docs/recipes.md`, 'utf8');

  expect(parseRecipe(page.split('```json')[1].split('```')[0])).toMatchObject({ ok: true });
});

test.each([
  [3, 'It must be an object.'],
  [
    { kind: 'copy', field: '/a' },
    '"kind" must be one of move, convert, map, split, join, date, set, remove.',
  ],
  [{ kind: 'remove' }, '"field" is missing.'],
  [{ kind: 'remove', field: 1 }, '"field" must be a string.'],
  [{ kind: 'remove', field: '/a', wher: {} }, '"wher" is not known.'],
  [{ kind: 'remove', field: '/a', where: 'x' }, '"where" must be an object.'],
  [{ kind: 'remove', field: '/a', where: { field: '/b' } }, '"where.equals" is missing.'],
  [{ kind: 'move', field: '/a', to: null }, '"to" must be a string.'],
  [{ kind: 'set', field: '/a' }, 'It needs "value" or "undecided": true, but has neither.'],
  [
    { kind: 'set', field: '/a', value: null, undecided: true },
    'It needs "value" or "undecided": true, but has both.',
  ],
  [{ kind: 'map', field: '/a', mappings: [{ to: 1 }] }, '"mappings.0.from" is missing.'],
  [{ kind: 'move', field: '/a', to: '/a' }, 'The new name is the same as the old one. Check "to".'],
])('the step %j is refused with its number and cause', (step, cause) => {
  expect(parseRecipe(createFileText(step))).toEqual({
    ok: false,
    stepIndex: 1,
    message: `Step 2: ${cause}`,
  });
});

test.each([
  ['{"format":\n}', 'line 2, column 1'],
  ['[{"op":"remove","path":"/a"}]', 'The file is not a recipe'],
  [FILE_TEXT.replace('"version": 1', '"version": 2'), 'Update Schemaproof'],
  ['{"format":"schemaproof-recipe","version":1,"name":"A"}', '"steps" is missing.'],
])('a malformed file is refused with its cause (%#)', (fileText, cause) => {
  expect(parseRecipe(fileText)).toEqual({
    ok: false,
    stepIndex: null,
    message: expect.stringContaining(cause),
  });
});
