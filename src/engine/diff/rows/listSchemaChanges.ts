import { listReachable } from '../../collections';
import { areDescriptions } from '../areDescriptions';
import type { ComparisonGraph } from '../compareRoots';
import { listExpandedTargets } from '../graph/edges';
import type { DiffEntry } from '../types';
import { listAnnotationChanges } from './listAnnotationChanges';
import { listEntryChanges } from './listEntryChanges';
import { listIneffectiveChanges } from './listIneffectiveChanges';
import { listPropertyChanges } from './listPropertyChanges';
import type { SchemaChange } from './SchemaChange';

/** Lists the changes in the order of their entries, and then those that have none. */
export function listSchemaChanges(graph: ComparisonGraph, entries: DiffEntry[]): SchemaChange[] {
  const listedPairs = listReachable(graph.rootPairs, listExpandedTargets);
  const propertyChanges = listPropertyChanges(graph, entries, listedPairs);
  const propertyIndexes = new Set(propertyChanges.flatMap(change => change.entryIndexes));
  const getOrder = (change: SchemaChange): number => change.entryIndexes[0] ?? entries.length;
  return listEntryChanges(graph, entries, propertyIndexes)
    .concat(propertyChanges, listAnnotationChanges(graph, listedPairs))
    .concat(areDescriptions(graph.schemas) ? listIneffectiveChanges(graph, listedPairs) : [])
    .sort((left, right) => getOrder(left) - getOrder(right));
}
