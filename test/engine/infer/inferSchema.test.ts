import fc from 'fast-check';
import {
  addPayloadsToInference,
  createInferenceState,
} from '../../../src/engine/infer/addPayloadsToInference';
import { formatInferredSchema } from '../../../src/engine/infer/formatInferredSchema';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { isValidPayload } from '../../support/isValidPayload';

const $schema = 'https://json-schema.org/draft/2020-12/schema';

function inferText(...chunks) {
  return formatInferredSchema(chunks.reduce(addPayloadsToInference, createInferenceState()));
}

function inferSchema(...payloadTexts) {
  return JSON.parse(inferText(payloadTexts));
}

function createObject(memberCount, getValue, prefix = 'key') {
  const entries = Array.from({ length: memberCount }, (_, i) => [prefix + i, getValue(i)]);
  return Object.fromEntries(entries);
}

const { value: valueArbitrary } = fc.letrec(tie => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(null, true, 1, 1.5, 'a'),
    fc.array(tie('value'), { maxLength: 3 }),
    fc.dictionary(fc.constantFrom('a', 'b', '__proto__', '$ref', 'x'.repeat(300)), tie('value')),
  ),
}));
const corpusArbitrary = fc.array(
  valueArbitrary.map(value => JSON.stringify(value)),
  { maxLength: 6 },
);

test('a member is required only when every object has it', () => {
  expect(inferSchema('{"id":1,"note":"a"}', '{"id":2}')).toEqual({
    $schema,
    type: 'object',
    required: ['id'],
    properties: { id: { type: 'integer' }, note: { type: 'string' } },
  });
});

test.each([
  ['[1,2.0,1e400]', 'integer'],
  ['[1,2.5]', 'number'],
  ['[1.00000000000000000001]', 'number'],
  ['[null,"a"]', ['string', 'null']],
])('the items of %s have the type %j', (text, type) => {
  expect(inferSchema(text).items).toEqual({ type });
});

test('an empty array says nothing about its items', () => {
  expect(inferSchema('[]')).toEqual({ $schema, type: 'array' });
});

test('payloads that do not parse are skipped', () => {
  expect(inferText(['[1,]'])).toBe(`{\n  "$schema": "${$schema}"\n}\n`);
});

test('an object with very many names becomes a map', () => {
  const text = JSON.stringify(createObject(500, index => ({ id: index })));

  expect(inferSchema(text)).toEqual({
    $schema,
    type: 'object',
    additionalProperties: {
      type: 'object',
      required: ['id'],
      properties: { id: { type: 'integer' } },
    },
  });
});

test('adding payloads does not modify the previous state', () => {
  const state = createInferenceState();

  addPayloadsToInference(state, ['{"a":1}']);

  expect(state).toEqual(createInferenceState());
});

test.each([
  ['the deepest payload', '{"a":'.repeat(256) + '1' + '}'.repeat(256)],
  ['very many paths', JSON.stringify(createObject(150, () => createObject(150, index => index)))],
  [
    'very long names',
    JSON.stringify(createObject(120, () => createObject(120, () => 1, 'x'.repeat(250)))),
  ],
])('the schema for %s stays within the limits and accepts it', (_title, text) => {
  const schemaText = inferText([text]);

  expect(schemaText.length).toBeLessThanOrEqual(5_242_880);
  expect(isValidPayload(schemaText, text, 'subset')).toBe(true);
});

test('the schema is inside the subset and accepts its whole corpus', () => {
  fc.assert(
    fc.property(corpusArbitrary, texts => {
      const schemaText = inferText(texts);

      expect(texts.filter(text => !isValidPayload(schemaText, text, 'subset'))).toEqual([]);
    }),
    getPropertyParameters(200),
  );
});

test('the schema does not depend on the chunk boundaries', () => {
  fc.assert(
    fc.property(corpusArbitrary, texts => {
      expect(inferText(...texts.map(text => [text]))).toBe(inferText(texts));
    }),
    getPropertyParameters(100),
  );
});
