import fc from 'fast-check';
import { createReplayer } from '../../../src/engine/replay/createReplayer';
import { findEvidence } from '../../support/findEvidence';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { loadValidators } from '../../support/loadValidators';
import { replayText } from '../../support/replayText';
import {
  createInstanceArbitrary,
  createSchemaPairArbitrary,
} from '../../support/schemaArbitraries';

const DRAFT_07 = 'http://json-schema.org/draft-07/schema#';

function createFullReplayer(baseline, candidate) {
  return createReplayer({
    baselineText: JSON.stringify(baseline),
    candidateText: JSON.stringify(candidate),
    profile: 'full',
  });
}

test.each(['subset', '2020-12', 'draft-07'])(
  "the candidate's errors do not depend on the baseline, for %s schemas",
  dialect => {
    const instanceLists = fc.array(createInstanceArbitrary(), { minLength: 20, maxLength: 20 });
    const property = fc.property(
      createSchemaPairArbitrary({ dialect }),
      instanceLists,
      ({ baseline, candidate }, instances) => {
        const listCandidateErrors = replayer =>
          instances.map(instance => {
            const { errors } = replayText(replayer, JSON.stringify(instance));
            return new Set(
              errors
                .filter(({ side }) => side === 'candidate')
                .map(error => JSON.stringify({ ...error, isNew: undefined })),
            );
          });

        expect(listCandidateErrors(createFullReplayer(baseline, candidate))).toEqual(
          listCandidateErrors(createFullReplayer(candidate, candidate)),
        );
      },
    );
    fc.assert(property, getPropertyParameters(150));
  },
);

test.each([
  [
    'a property is no longer declared',
    { properties: { a: {} }, additionalProperties: false },
    { properties: {}, additionalProperties: false },
    { a: 1 },
  ],
  [
    'a pattern is no longer declared',
    { patternProperties: { a: {} }, additionalProperties: { type: 'null' } },
    { additionalProperties: { type: 'null' } },
    { a: 1 },
  ],
  [
    'prefixItems is shorter',
    { prefixItems: [{}], items: { type: 'null' } },
    { items: { type: 'null' } },
    [1],
  ],
  [
    'a tuple becomes a list',
    { $schema: DRAFT_07, items: [{ type: 'number' }] },
    { $schema: DRAFT_07, items: { type: 'number' } },
    [1, 'a'],
  ],
  [
    'a tuple is shorter',
    { $schema: DRAFT_07, items: [{}, {}], additionalItems: false },
    { $schema: DRAFT_07, items: [{}], additionalItems: false },
    [1, 2],
  ],
  [
    'a branch of oneOf is loosened',
    { oneOf: [{ minimum: 10 }, { maximum: 6 }] },
    { oneOf: [{}, { maximum: 6 }] },
    6,
  ],
  [
    'a definition under not is loosened',
    { not: { $ref: '#/$defs/a' }, $defs: { a: { minimum: 5 } } },
    { not: { $ref: '#/$defs/a' }, $defs: { a: {} } },
    1,
  ],
  ['only then changes', { if: {}, then: {} }, { if: {}, then: { minimum: 2 } }, 1],
  ['minContains is removed', { contains: false, minContains: 0 }, { contains: false }, []],
  [
    'a member is no longer evaluated',
    { allOf: [{ properties: { a: {} } }], unevaluatedProperties: false },
    { allOf: [{}], unevaluatedProperties: false },
    { a: 1 },
  ],
  [
    'the draft makes a sibling of $ref apply',
    { $schema: DRAFT_07, $ref: '#/$defs/a', minimum: 2, $defs: { a: {} } },
    { $ref: '#/$defs/a', minimum: 2, $defs: { a: {} } },
    1,
  ],
  [
    'two subschemas merge into one definition',
    { properties: { a: { minimum: 2 }, b: {} } },
    {
      properties: { a: { $ref: '#/$defs/a' }, b: { $ref: '#/$defs/a' } },
      $defs: { a: { minimum: 2 } },
    },
    { b: 1 },
  ],
])('a payload regresses when %s', (_, baseline, candidate, payload) => {
  expect(
    replayText(createFullReplayer(baseline, candidate), JSON.stringify(payload)),
  ).toMatchObject({
    verdict: 'regression',
    errors: findEvidence(candidate, payload),
  });
});

test("the candidate's new errors come before those that it shares with the baseline", () => {
  const replayer = createFullReplayer(
    { required: ['id'] },
    { required: ['id'], properties: { amount: { minimum: 1 } } },
  );

  const { errors } = replayText(replayer, '{"amount":0}');

  expect(errors.map(({ side, keyword }) => `${side} ${keyword}`)).toEqual([
    'baseline required',
    'candidate minimum',
    'candidate required',
  ]);
});

test('an error in a definition that was renamed has the location of each side', () => {
  const replayer = createFullReplayer(
    { items: { $ref: '#/$defs/a' }, $defs: { a: { minimum: 1 } } },
    { items: { $ref: '#/$defs/b' }, $defs: { b: { minimum: 1 } } },
  );

  const { errors } = replayText(replayer, '[0]');

  expect(errors.map(error => error.schemaPointer)).toEqual([
    '/$defs/a/minimum',
    '/$defs/b/minimum',
  ]);
});

describe('an object with many optional properties', () => {
  const optionalProperties = Object.fromEntries(
    Array.from({ length: 20 }, (_, index) => [`optional${index}`, {}]),
  );

  test('a member of an unchanged pattern is not checked as an additional one', () => {
    const createSchema = maxLength => ({
      properties: { ...optionalProperties, name: { maxLength } },
      patternProperties: { '^x-': { type: 'string' } },
      additionalProperties: { maxLength },
    });
    const replayer = createFullReplayer(createSchema(9), createSchema(2));

    expect(replayText(replayer, '{"x-note":"long"}').verdict).toBe('stable');
  });

  test('the verdict of the candidate agrees with a validator without fast paths', () => {
    const memberSchemas = fc.constantFrom({ minimum: 1 }, { minimum: 2 }, true, false);
    const schemas = fc.record(
      {
        properties: memberSchemas.map(name => ({ ...optionalProperties, name })),
        patternProperties: fc.record({ '^x-': memberSchemas }),
        additionalProperties: memberSchemas,
      },
      { requiredKeys: ['properties', 'additionalProperties'] },
    );
    const names = fc.constantFrom('name', 'x-note', 'other', '__proto__');
    const instances = fc.dictionary(names, fc.constantFrom(0, 1, 2), { maxKeys: 2 });
    const instanceLists = fc.array(instances, { minLength: 20, maxLength: 20 });
    const property = fc.property(schemas, schemas, instanceLists, (baseline, candidate, list) => {
      const replayer = createFullReplayer(baseline, candidate);
      const { plainValidator } = loadValidators(candidate);
      const texts = list.map(instance => JSON.stringify(instance));

      expect(texts.map(text => replayText(replayer, text).candidateValid)).toEqual(
        texts.map(text => plainValidator.checkInstance(JSON.parse(text)) === 'valid'),
      );
    });
    fc.assert(property, getPropertyParameters(300));
  });
});
