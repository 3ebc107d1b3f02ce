import { createBreakTest } from '../../counterexamples/createBreakTest';
import { createCounterexampleFinder } from '../../counterexamples/createCounterexampleFinder';
import { parseCorpus } from '../../counterexamples/listAttempts';
import { memoize } from '../../memoize';
import type { Role, SchemaSide } from '../../schema/types';
import type { SchemaComparison } from '../compareRoots';
import { listPlainUses, listSchemaRows } from '../rows/listSchemaRows';
import { createRowImpactAnalyzer } from './createRowImpactAnalyzer';
import { findFirstExample, listValidSides } from './examples';
import type { AddressedText, PreparedDiff, RowExample } from './types';

export function preparePlainDiff(comparison: SchemaComparison, role?: Role): PreparedDiff {
  const { diff, isCandidateEmpty } = comparison;
  const getFinder = memoize(() => createCounterexampleFinder(comparison));
  const schemaRows = listSchemaRows(
    listPlainUses(comparison, role, createBreakTest(comparison, getFinder)),
  );
  const { rows, rowSources } = schemaRows;
  const getAnalyzer = memoize(() => createRowImpactAnalyzer(comparison, schemaRows, 0));

  function findExample(rowIndex: number, texts: AddressedText[]): RowExample | null {
    const corpus = parseCorpus(texts.map(({ text }) => text));
    const entryIndexes = rowSources[rowIndex].flatMap(source => source.entryIndexes);
    const searchSide = (side: SchemaSide): RowExample | null =>
      findFirstExample(getFinder(), entryIndexes, corpus, { validSides: [side] });
    const [preferredSide, otherSide] = listValidSides(role);
    return searchSide(preferredSide) ?? searchSide(otherSide);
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
