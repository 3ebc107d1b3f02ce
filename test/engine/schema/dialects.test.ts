import { compileSchema, diffSchemas } from '../../../src/engine';
import { compareSchemas } from '../../../src/engine/diff/compareSchemas';
import { createImpactAnalyzer } from '../../../src/engine/impact/createImpactAnalyzer';
import {
  compareByValue,
  compareUpperBounds,
} from '../../../src/engine/schema/comparison/compareValues';
import { CHANGES } from '../../../src/engine/schema/comparison/effects';
import { DIALECTS_BY_DRAFT } from '../../../src/engine/schema/keywords/dialects';
import { createDialect, type Keyword } from '../../../src/engine/schema/keywords/Keyword';
import { COUNT } from '../../../src/engine/schema/keywords/valueForms';
import { findEvidence } from '../../support/findEvidence';
import { createPair } from '../diff/schemaPairs';

/** Limits the words that match the sibling `pattern`, or all words without one. */
const MAX_WORDS: Keyword = {
  role: 'assertion',
  valueForm: COUNT,
  isInSubset: false,
  siblings: ['pattern'],
  instanceType: 'string',
  compile: (limit, { node }) => ({
    isValid: text =>
      String(text)
        .split(' ')
        .filter(word => word.match(node.schema.pattern ?? '')).length <= Number(limit),
    formatMessage: () => `must have at most ${limit} words`,
  }),
  compare(builder, keyword) {
    const { baseline, candidate } = builder.getSlots('pattern');
    return baseline.value === candidate.value
      ? compareByValue(compareUpperBounds)(builder, keyword)
      : builder.addChange(builder.getSlots(keyword), CHANGES);
  },
};

function listDirections(baseline, candidate) {
  const { entries } = diffSchemas(createPair(baseline, candidate));
  return entries.map(({ keyword, direction }) => `${keyword} ${direction}`);
}

describe('a keyword that is added to a dialect', () => {
  beforeEach(() => {
    const keywords = { ...DIALECTS_BY_DRAFT['2020-12'], maxWords: MAX_WORDS };
    jest.replaceProperty(DIALECTS_BY_DRAFT, '2020-12', createDialect(keywords));
  });

  afterEach(() => jest.restoreAllMocks());

  test('rejects an instance, with evidence', () => {
    expect(findEvidence({ items: { maxWords: 2 } }, ['a b', 'a b c'])).toMatchObject([
      {
        instancePointer: '/1',
        schemaPointer: '/items/maxWords',
        message: 'must have at most 2 words',
      },
    ]);
  });

  test('accepts an instance of another type', () => {
    expect(findEvidence({ maxWords: 0 }, ['a b'])).toEqual([]);
  });

  test.each([
    [{}, { maxWords: 2 }, 'maxWords tighten'],
    [{ maxWords: 2 }, { maxWords: 3 }, 'maxWords loosen'],
    [{ pattern: 'a', maxWords: 3 }, { pattern: 'a', maxWords: 2 }, 'maxWords tighten'],
  ])('is in the diff from %j to %j', (baseline, candidate, direction) => {
    expect(listDirections(baseline, candidate)).toEqual([direction]);
  });

  test('is responsible for the instances that its change breaks', () => {
    const comparison = compareSchemas(createPair({ maxWords: 3 }, { maxWords: 2 }));

    expect(['a b', 'a b c'].map(text => createImpactAnalyzer(comparison)(text))).toEqual([[], [0]]);
  });

  test('is not merged with a sibling behind $ref', () => {
    const candidate = { maxWords: 2, $ref: '#/$defs/a', $defs: { a: { pattern: 'a' } } };

    expect(listDirections({ maxWords: 2, pattern: 'a' }, candidate)).toEqual(['maxWords change']);
  });

  test.each([
    ['a bad value', { maxWords: -1 }, 'full', 'Must be an integer of 0 or more'],
    ['the subset profile', { maxWords: 1 }, 'subset', 'Not part of the strict subset'],
    [
      'another draft',
      { $schema: 'http://json-schema.org/draft-07/schema#', maxWords: 1 },
      'full',
      'Not a keyword of draft-07',
    ],
  ])('fails closed for %s', (_, schema, profile, reason) => {
    expect(compileSchema(JSON.stringify(schema), { profile }).unsupported).toMatchObject([
      { pointer: '/maxWords', reason },
    ]);
  });
});
