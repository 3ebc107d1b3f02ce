import { findStepProblem } from '../../../src/engine/recipe/findStepProblem';
import type { RecipeStep } from '../../../src/engine/recipe/types';

test.each<[RecipeStep, string, string]>([
  [{ kind: 'remove', field: 'a' }, 'field', 'A field starts with /'],
  [{ kind: 'set', field: '/l/*', value: '1' }, 'field', 'must end with a name'],
  [{ kind: 'set', field: '/a', value: 'x' }, 'value', 'not JSON'],
  [{ kind: 'set', field: '/a', value: ' 1' }, 'value', 'spaces around it'],
  [{ kind: 'move', field: '/a', to: '/a' }, 'to', 'the same as the old one'],
  [{ kind: 'move', field: '/a', to: '/l/*/a' }, 'to', 'inside more lists'],
  [{ kind: 'map', field: '/a', mappings: [] }, 'mappings', 'at least one'],
  [
    {
      kind: 'map',
      field: '/a',
      mappings: [
        { from: '1', to: '2' },
        { from: '1.0', to: null },
      ],
    },
    'mappings',
    '1.0 is mapped twice',
  ],
  [
    { kind: 'split', field: '/a', separator: '', into: ['/b', '/c'] },
    'separator',
    'Choose a separator',
  ],
  [{ kind: 'split', field: '/a', separator: ' ', into: ['/b'] }, 'into', 'at least two'],
  [{ kind: 'split', field: '/a', separator: ' ', into: ['/b', '/b/c'] }, 'into', 'inside another'],
  [
    { kind: 'join', field: '/a', separator: '', from: ['/l/*/b', '/c'] },
    'from',
    'inside more lists',
  ],
  [
    { kind: 'remove', field: '/a', where: { field: '/l/*', equals: '1' } },
    'where',
    'inside more lists',
  ],
])('%j has a problem in %s', (step, member, message) => {
  expect(findStepProblem(step)).toEqual({ member, message: expect.stringContaining(message) });
});

test.each([
  'dd/MM/yy',
  'DD/MM/YYYY',
  'MM/yyyy',
  'yyyy-MM-dd hh:mm',
  'yyyy-MM-dd dd',
  "yyyy-MM-dd'",
  'yyyy-MM-dd E',
  'constructor',
  '',
])('the date format "%s" is refused', to => {
  expect(findStepProblem({ kind: 'date', field: '/a', from: null, to })?.member).toBe('to');
});

test.each<RecipeStep>([
  { kind: 'move', field: '/a', to: null },
  { kind: 'set', field: '/a', value: null },
  { kind: 'convert', field: '', to: 'array' },
])('%j has no problem', step => {
  expect(findStepProblem(step)).toBeNull();
});
