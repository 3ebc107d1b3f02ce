import { MAX_NESTING_DEPTH } from '../../../src/engine/limits';
import { createReplayer } from '../../../src/engine/replay/createReplayer';
import { compileSchema } from '../../../src/engine/schema/compileSchema';
import { createReferenceChain } from '../../support/createReferenceChain';
import { findEvidence } from '../../support/findEvidence';
import { replayText } from '../../support/replayText';

function nestValue(depth, wrap, innermost) {
  return Array.from({ length: depth }).reduce(value => wrap(value), innermost);
}

function replayCandidate(schema, payload) {
  const replayer = createReplayer({
    baselineText: '{}',
    candidateText: JSON.stringify(schema),
    profile: 'full',
  });
  return replayText(replayer, JSON.stringify(payload));
}

test('a chain of 20,000 references is evaluated', () => {
  expect(
    findEvidence(
      createReferenceChain(20000, next => next),
      1,
    ),
  ).toMatchObject([{ schemaPointer: '/$defs/20000/type' }]);
});

test.each(['a', 1])(
  'a chain that exhausts the stack fails closed for %j, even under not',
  payload => {
    const schema = createReferenceChain(20000, next => ({ not: { not: next } }));

    expect(findEvidence(schema, payload)).toMatchObject([
      {
        keyword: 'schema',
        message: 'could not be checked: the schema or the payload is nested too deeply',
      },
    ]);
  },
);

test('a schema and a payload at the nesting limit are evaluated', () => {
  const schema = nestValue(MAX_NESTING_DEPTH - 1, items => ({ items }), { type: 'string' });
  const payload = nestValue(MAX_NESTING_DEPTH - 1, item => [item], 1);

  expect(findEvidence(schema, payload)).toMatchObject([
    { instancePointer: '/0'.repeat(255), keyword: 'type' },
  ]);
});

test.each([
  ['allOf', 'a', 0],
  ['allOf', 1, 1],
  ['anyOf', 1, 1],
  ['oneOf', 'a', 1],
])('2^60 paths through %s give %j %i errors', (keyword, payload, errorCount) => {
  const schema = createReferenceChain(60, next => ({ [keyword]: [next, next] }));

  expect(findEvidence(schema, payload)).toHaveLength(errorCount);
});

test('2^60 paths into a nested payload give one error', () => {
  const schema = createReferenceChain(60, next => ({ allOf: [{ items: next }, { items: next }] }));

  expect(
    findEvidence(
      schema,
      nestValue(60, item => [item, []], 1),
    ).filter(error => error.instancePointer === '/0'.repeat(60)),
  ).toHaveLength(1);
});

test('a recursive union without a discriminator locates an error 100 levels down', () => {
  const branch = { type: 'array', items: { $ref: '#' } };
  const payload = nestValue(100, item => [item], 1);

  expect(findEvidence({ anyOf: [branch, branch] }, payload)).toMatchObject([
    { instancePointer: '/0'.repeat(100) },
  ]);
});

test('unevaluatedProperties follows 2^60 paths', () => {
  const schema = createReferenceChain(60, next => ({
    anyOf: [next, next],
    unevaluatedProperties: false,
  }));
  schema.$defs[60] = { properties: { a: {} } };

  expect(findEvidence(schema, { a: 1 })).toEqual([]);
});

test.each([
  [{ pattern: '^(a+)+\\1$' }, '/pattern'],
  [{ not: { pattern: '^(a+)+\\1$' } }, '/not/pattern'],
  [{ if: { pattern: '^(a+)+\\1$' }, then: false }, '/if/pattern'],
])('a pattern that takes too long fails closed in %j', (schema, schemaPointer) => {
  expect(findEvidence(schema, `${'a'.repeat(60)}!`)).toEqual([
    {
      instancePointer: '',
      schemaPointer,
      keyword: 'pattern',
      message: 'could not be checked: the pattern ^(a+)+\\1$ takes too long',
    },
  ]);
});

test('a division of 100,000 digits by 50,000 fails closed, even under not', () => {
  const replayer = createReplayer({
    baselineText: '{}',
    candidateText: `{"not":{"multipleOf":${'3'.repeat(50000)}}}`,
    profile: 'full',
  });

  expect(replayText(replayer, '7'.repeat(100000)).errors).toMatchObject([
    {
      schemaPointer: '/not/multipleOf',
      message: 'could not be checked: the number and multipleOf have too many digits',
    },
  ]);
});

test('errors beyond 200 are only counted', () => {
  const { errors, omittedErrorCounts } = replayCandidate({ items: false }, Array(250).fill(0));

  expect([errors.length, omittedErrorCounts.candidate]).toEqual([200, 50]);
});

test('errors below a huge key are only counted, after the first', () => {
  const payload = { ['k'.repeat(200000)]: [0, 0, 0] };

  const { errors, omittedErrorCounts } = replayCandidate(
    { additionalProperties: { items: false } },
    payload,
  );

  expect([errors.length, omittedErrorCounts.candidate]).toEqual([1, 2]);
});

test('the list of unsupported keywords ends when its pointers repeat a huge name', () => {
  const schema = { properties: { ['k'.repeat(1500000)]: { a: 1, b: 1, c: 1 } } };

  expect(compileSchema(JSON.stringify(schema), { profile: 'full' }).unsupported).toHaveLength(2);
});

test('100 nested unions with unevaluatedProperties are evaluated', () => {
  const addLevel = inner => ({ anyOf: [inner], unevaluatedProperties: false });

  expect(findEvidence(nestValue(100, addLevel, { properties: { a: {} } }), { a: 1 })).toEqual([]);
});
