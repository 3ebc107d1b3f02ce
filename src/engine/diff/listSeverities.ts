import type { SchemaComparison } from './compareSchemas';
import { findNewPropertyEntries } from './findNewPropertyEntries';
import type { DiffEntry, Severity } from './types';

function getSeverity({ direction, keyword, after }: DiffEntry, isNewProperty: boolean): Severity {
  switch (direction) {
    case 'tighten':
      return isNewProperty ? 'safe' : 'breaking';
    case 'loosen':
      // An open object still accepts a removed property, but its reader may now ignore it.
      return keyword === 'properties' && after === undefined ? 'review' : 'safe';
    case 'change':
      return 'review';
  }
}

/**
 * What each entry means for those who send payloads, as far as the schemas alone can tell. None is
 * safe while a side fails closed or the candidate is empty.
 */
export function listSeverities({ diff, graph, isCandidateEmpty }: SchemaComparison): Severity[] {
  const newPropertyIndexes = graph === null ? new Set() : findNewPropertyEntries(graph);
  const isChecked = diff.failClosedSides.length === 0 && !isCandidateEmpty;
  return diff.entries.map((entry, index) => {
    const severity = getSeverity(entry, newPropertyIndexes.has(index));
    return severity === 'safe' && !isChecked ? 'review' : severity;
  });
}

/** A change that a payload violates is breaking, whatever the schemas alone suggested. */
export function getObservedSeverity(severity: Severity, brokenPayloadCount: number): Severity {
  return brokenPayloadCount > 0 ? 'breaking' : severity;
}
