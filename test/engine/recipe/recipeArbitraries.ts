import fc from 'fast-check';
import { findStepProblem } from '../../../src/engine/recipe/findStepProblem';
import type { RecipeStep } from '../../../src/engine/recipe/types';

// Few names and values, so that most steps find something to change.
const NAMES = ['a', 'b', 'c/~'];
const SCALAR_TEXTS = ['"x y"', '"x y z"', '"12"', '"31/01/2024"', '1.10', '7', 'true', 'null'];

const NAME_TOKENS = fc.constantFrom('/a', '/b', '/c~1~0');
const VALUE_TEXTS = fc.constantFrom(...SCALAR_TEXTS, '{"a":[1]}');

function createPayloadArbitrary(space: string) {
  const joinChildren = (texts: string[]) => space + texts.join(`,${space}`) + space;
  const createObjects = (values: fc.Arbitrary<string>) =>
    fc
      .tuple(fc.shuffledSubarray(NAMES), values, values, values)
      .map(
        ([names, ...texts]) =>
          `{${joinChildren(names.map((name, index) => `"${name}":${space}${texts[index]}`))}}`,
      );
  const scalars = fc.constantFrom(...SCALAR_TEXTS);
  const items = fc.oneof(scalars, createObjects(scalars), createObjects(scalars));
  const arrays = fc.array(items, { maxLength: 3 }).map(texts => `[${joinChildren(texts)}]`);
  return createObjects(fc.oneof(scalars, scalars, createObjects(scalars), arrays));
}

export const PAYLOAD_TEXTS = fc.constantFrom('', ' ', '\r\n\t').chain(createPayloadArbitrary);

function createStepArbitrary(prefix: string): fc.Arbitrary<RecipeStep> {
  const member = NAME_TOKENS.map(token => prefix + token);
  const field = fc.oneof(member, member, NAME_TOKENS, fc.constant(prefix || '/a'));
  const other = fc.oneof(
    field,
    fc.tuple(member, NAME_TOKENS).map(tokens => tokens.join('')),
  );
  const parts = fc.array(other, { minLength: 2, maxLength: 2 });
  const separator = fc.constant(' ');
  const createActions = (kind: string, members = {}) =>
    fc.record({ kind: fc.constant(kind), field, ...members });
  const actions = fc.oneof(
    createActions('move', { to: other }),
    createActions('convert', {
      to: fc.constantFrom('string', 'number', 'integer', 'boolean', 'array', 'single'),
    }),
    createActions('map', { mappings: VALUE_TEXTS.map(from => [{ from, to: '"mapped"' }]) }),
    createActions('split', { separator, into: parts }),
    createActions('join', { separator, from: parts }),
    createActions('date', { from: fc.constant('dd/MM/yyyy'), to: fc.constant('yyyy-MM-dd') }),
    createActions('set', { value: VALUE_TEXTS }),
    createActions('remove'),
  );
  const conditions = fc.record({ where: fc.record({ field, equals: VALUE_TEXTS }) });
  return fc
    .tuple(actions, fc.oneof({ arbitrary: fc.constant({}), weight: 4 }, conditions))
    .map(([action, condition]) => ({ ...action, ...condition }) as RecipeStep);
}

export const STEPS = fc
  .oneof(...['', '/a', '/a/*', '/b/*'].map(createStepArbitrary))
  .filter(step => findStepProblem(step) === null);
