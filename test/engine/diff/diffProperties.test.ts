import fc from 'fast-check';
import { findCounterexamples } from '../../../src/engine/counterexamples/findCounterexamples';
import { diffSchemas } from '../../../src/engine/diff/diffSchemas';
import { createReplayer } from '../../../src/engine/replay/createReplayer';
import type { SchemaPair } from '../../../src/engine/schema/types';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { replayText } from '../../support/replayText';
import { createInstanceArbitrary, createSchemaArbitrary } from '../../support/schemaArbitraries';
import { respellers } from './respellings';
import {
  copySchema,
  createPair,
  createSchemaPairArbitrary,
  DIALECTS,
  getProfile,
  listSubschemas,
} from './schemaPairs';

const UNORDERED_KEYWORDS = ['required', 'enum', 'type', 'allOf', 'anyOf', 'oneOf'];

const payloadTexts = fc
  .sample(createInstanceArbitrary(), { seed: 1, numRuns: 150 })
  .map(instance => JSON.stringify(instance));

function listVerdicts(schemas: SchemaPair) {
  const replayer = createReplayer(schemas);
  return payloadTexts.map(text => replayText(replayer, text).verdict);
}

function reverseUnorderedLists(schema) {
  const copy = copySchema(schema);
  for (const subschema of listSubschemas(copy)) {
    UNORDERED_KEYWORDS.map(keyword => subschema[keyword])
      .filter(Array.isArray)
      .forEach(list => list.reverse());
  }
  return copy;
}

function moveToDefinitions(schema, number: number) {
  const copy = copySchema(schema);
  const subschemas = listSubschemas(copy).slice(1);
  const moved = subschemas[number % subschemas.length];
  copy.$defs.moved = { ...moved };
  Object.keys(moved).forEach(keyword => delete moved[keyword]);
  moved.$ref = '#/$defs/moved';
  return copy;
}

describe.each(DIALECTS)('in the dialect %s', dialect => {
  const schemas = createSchemaArbitrary({ dialect });

  test.each([
    { direction: 'tighten', verdict: 'recovered' },
    { direction: 'loosen', verdict: 'regression' },
  ])('a diff with no entries but $direction has no $verdict payload', ({ direction, verdict }) => {
    const property = fc.property(createSchemaPairArbitrary(dialect), pair => {
      fc.pre(diffSchemas(pair).entries.every(entry => entry.direction === direction));

      expect(listVerdicts(pair)).not.toContain(verdict);
    });
    fc.assert(property, getPropertyParameters(40));
  });

  test('the counterexample of an entry never contradicts its direction', () => {
    const property = fc.property(createSchemaPairArbitrary(dialect), pair => {
      const { entries } = diffSchemas(pair);

      for (const { entryIndex, validSide } of findCounterexamples(pair, [])) {
        const opposite = validSide === 'baseline' ? 'loosen' : 'tighten';
        expect(entries[entryIndex].direction).not.toBe(opposite);
      }
    });
    fc.assert(property, getPropertyParameters(20));
  });

  describe('when the candidate is respelled too', () => {
    const pairs = fc
      .tuple(createSchemaPairArbitrary(dialect), respellers)
      .map(([pair, respell]) => {
        return { ...pair, candidateText: JSON.stringify(respell(JSON.parse(pair.candidateText))) };
      });

    test.each([
      { verdict: 'regression', opposite: 'loosen' },
      { verdict: 'recovered', opposite: 'tighten' },
    ])('a $verdict payload has an entry that does not $opposite', ({ verdict, opposite }) => {
      const property = fc.property(pairs, pair => {
        fc.pre(diffSchemas(pair).entries.every(entry => entry.direction === opposite));

        expect(listVerdicts(pair)).not.toContain(verdict);
      });
      fc.assert(property, getPropertyParameters(15));
    });

    test('the diff is never empty when a verdict differs', () => {
      const property = fc.property(pairs, pair => {
        fc.pre(listVerdicts(pair).some(verdict => ['regression', 'recovered'].includes(verdict)));

        expect(diffSchemas(pair).entries).not.toEqual([]);
      });
      fc.assert(property, getPropertyParameters(20));
    });
  });

  test('an equivalent spelling is no change', () => {
    // Under these keywords, a proof that two spellings are equivalent can fail.
    const omittedKeywords = ['oneOf', 'unevaluatedProperties', 'unevaluatedItems'];
    const originals = createSchemaArbitrary({ dialect, omittedKeywords });
    const property = fc.property(originals, respellers, (schema, respell) => {
      const pair = createPair(schema, respell(schema), getProfile(dialect));

      expect(diffSchemas(pair).entries).toEqual([]);
    });
    fc.assert(property, getPropertyParameters(30));
  });

  test('reordering unordered lists is no change', () => {
    const property = fc.property(schemas, schema => {
      const pair = createPair(schema, reverseUnorderedLists(schema), getProfile(dialect));

      expect(diffSchemas(pair).entries).toEqual([]);
    });
    fc.assert(property, getPropertyParameters(30));
  });

  test('moving a subschema into $defs is no change', () => {
    const property = fc.property(schemas, fc.nat(), (schema, number) => {
      const pair = createPair(schema, moveToDefinitions(schema, number), getProfile(dialect));

      expect(diffSchemas(pair).entries).toEqual([]);
    });
    fc.assert(property, getPropertyParameters(30));
  });
});
