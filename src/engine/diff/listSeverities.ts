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

/** What each entry means for those who send payloads, as far as the schemas alone can tell. */
export function listSeverities({ diff, graph }: SchemaComparison): Severity[] {
  const newPropertyIndexes = graph === null ? new Set() : findNewPropertyEntries(graph);
  return diff.entries.map((entry, index) => getSeverity(entry, newPropertyIndexes.has(index)));
}

/** A change that a payload violates is breaking, whatever the schemas alone suggested. */
export function getObservedSeverity(severity: Severity, brokenPayloadCount: number): Severity {
  return brokenPayloadCount > 0 ? 'breaking' : severity;
}
