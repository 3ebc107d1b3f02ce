import { createBreakTest } from '../../counterexamples/createBreakTest';
import { createCounterexampleFinder } from '../../counterexamples/createCounterexampleFinder';
import { parseCorpus } from '../../counterexamples/listAttempts';
import { memoize } from '../../memoize';
import type { Role } from '../../schema/types';
import type { SchemaComparison } from '../compareSchemas';
import { listPlainUses, listSchemaRows } from '../rows/listSchemaRows';
import { createRowImpactAnalyzer } from './createRowImpactAnalyzer';
import { listValidSides } from './listValidSides';
import type { AddressedText, PreparedDiff, RowExample } from './types';

export function preparePlainDiff(comparison: SchemaComparison, role?: Role): PreparedDiff {
  const { diff, isCandidateEmpty } = comparison;
  const getFinder = memoize(() => createCounterexampleFinder(comparison));
  const schemaRows = listSchemaRows(listPlainUses(comparison, role, createBreakTest(getFinder)));
  const { rows, rowSources } = schemaRows;
  const getAnalyzer = memoize(() => createRowImpactAnalyzer(comparison, schemaRows, 0));

  function findExample(rowIndex: number, texts: AddressedText[]): RowExample | null {
    const corpus = parseCorpus(texts.map(({ text }) => text));
    const entryIndexes = new Set(rowSources[rowIndex].flatMap(source => source.entryIndexes));
    for (const validSide of listValidSides(role)) {
      for (const entryIndex of entryIndexes) {
        const { counterexample } = getFinder()(entryIndex, corpus, { validSides: [validSide] });
        if (counterexample !== null) {
          const { payloadText, corpusIndex } = counterexample;
          return { payloadText, validSide, corpusIndex, assignment: null };
        }
      }
    }
    return null;
  }

  return {
    formatted: {
      outcome: rows.length > 0 ? { kind: 'different' } : diff.outcome,
      failClosedSides: diff.failClosedSides,
      rows,
      isCandidateEmpty,
      operations: null,
    },
    analyzeImpact: (instance, _address, isAffected = true) => getAnalyzer()(instance, isAffected),
    listChangeUses: () => [],
    findExample,
  };
}
