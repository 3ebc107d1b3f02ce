import { listSortedIndexes } from '../../collections';
import { createBreakTest } from '../../counterexamples/createBreakTest';
import {
  createCounterexampleFinder,
  type CounterexampleFinder,
} from '../../counterexamples/createCounterexampleFinder';
import { parseCorpus } from '../../counterexamples/listAttempts';
import type { JsonValue } from '../../json/types';
import { memoize } from '../../memoize';
import type { Role, SchemaSide } from '../../schema/types';
import type { SchemaComparison } from '../compareRoots';
import { describeSchemaRows } from '../identity/describeSchemaRows';
import { identifyRows } from '../identity/identifyRows';
import type { ComparisonUse } from '../rows/ComparisonUse';
import { listPlainUses, listSchemaRows } from '../rows/listSchemaRows';
import type { PayloadImpact } from '../rows/types';
import { createRowImpactAnalyzer } from './createRowImpactAnalyzer';
import { findFirstExample, listValidSides } from './examples';
import type { AddressedText, PreparedDiff, RowExample } from './types';

type DiffPart = {
  comparison: SchemaComparison;
  uses: ComparisonUse[];
  getFinder(): CounterexampleFinder;
};

function preparePart(comparison: SchemaComparison, role?: Role): DiffPart {
  const getFinder = memoize(() => createCounterexampleFinder(comparison));
  const uses = listPlainUses(comparison, role, createBreakTest(comparison, getFinder));
  return { comparison, uses, getFinder };
}

/** `outgoingComparison` is for the role `both`, when the schemas mean something else in each role. */
export function preparePlainDiff(
  comparison: SchemaComparison,
  role?: Role,
  outgoingComparison?: SchemaComparison,
): PreparedDiff {
  const { diff, isCandidateEmpty } = comparison;
  const parts = outgoingComparison
    ? [preparePart(comparison, 'incoming'), preparePart(outgoingComparison, 'outgoing')]
    : [preparePart(comparison, role)];
  const schemaRows = listSchemaRows(parts.flatMap(part => part.uses));
  const { rows, rowSources } = schemaRows;
  // The index of a part is also that of its first use.
  const getAnalyzers = memoize(() =>
    parts.map((part, useIndex) => createRowImpactAnalyzer(part.comparison, schemaRows, useIndex)),
  );

  function analyzeImpact(instance: JsonValue, isAffected: boolean): PayloadImpact {
    const impacts = getAnalyzers().map(analyze => analyze(instance, isAffected));
    if (impacts.length === 1) {
      return impacts[0];
    }
    return {
      entryIndexes: listSortedIndexes(impacts.flatMap(impact => impact.entryIndexes)),
      carriedIndexes: listSortedIndexes(impacts.flatMap(impact => impact.carriedIndexes)),
    };
  }

  function findExample(rowIndex: number, texts: AddressedText[]): RowExample | null {
    const corpus = parseCorpus(texts.map(({ text }) => text));
    const [{ useIndex }] = rowSources[rowIndex];
    const part = parts[useIndex];
    const entryIndexes = rowSources[rowIndex].flatMap(source =>
      source.useIndex === useIndex ? source.entryIndexes : [],
    );
    const searchSide = (side: SchemaSide): RowExample | null =>
      findFirstExample(part.getFinder(), entryIndexes, corpus, { validSides: [side] });
    const [preferredSide, otherSide] = listValidSides(part.uses[0].role);
    return searchSide(preferredSide) ?? searchSide(otherSide);
  }

  return {
    formatted: {
      outcome: rows.length > 0 ? { kind: 'different' } : diff.outcome,
      failClosedSides: diff.failClosedSides,
      rows: identifyRows(rows, describeSchemaRows(schemaRows)),
      isCandidateEmpty,
      operations: null,
    },
    analyzeImpact: (instance, _address, isAffected = true) => analyzeImpact(instance, isAffected),
    listChangeUses: () => [],
    findExample,
  };
}
