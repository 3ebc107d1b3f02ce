import { listReachable } from '../../collections';
import { getParentPointer } from '../../pointer/splitPointer';
import { getNodePointer } from '../../schema/document/SchemaNode';
import { listChildren } from '../entries/listChildren';
import type { OutlineEntry, SchemaEntry } from '../entries/OutlineEntry';
import type { Outline } from '../getOutline';
import { listVisitedNodes, type SchemaVisit } from './indexSchemas';

/** Returns the entry that shows the subschema of `visit`. */
export function findVisitedEntry(visit: SchemaVisit): SchemaEntry {
  let entry = visit.start;
  // A node that is no child is a part of the current entry, or of the item that it lists.
  for (const node of listVisitedNodes(visit).slice(1)) {
    const isShown = (child: OutlineEntry): child is SchemaEntry =>
      child.kind !== 'group' && child.nodes.includes(node);
    entry = listChildren(entry).find(isShown) ?? entry;
  }
  return entry;
}

/** Returns the entry for a location in the text, or for the nearest location around it. */
export function locateEntry({ top, getIndex }: Outline, pointer: string): OutlineEntry | null {
  const enclosingPointers = new Set(listReachable([pointer], inner => [getParentPointer(inner)]));
  let nearest: { length: number; visit: SchemaVisit } | null = null;
  for (const visit of getIndex().visits) {
    const nodePointer = getNodePointer(visit.node);
    if (enclosingPointers.has(nodePointer) && nodePointer.length > (nearest?.length ?? -1)) {
      nearest = { length: nodePointer.length, visit };
    }
  }
  const isEnclosingOperation = (entry: OutlineEntry): boolean =>
    entry.kind === 'group' && entry.pointer !== null && enclosingPointers.has(entry.pointer);
  return nearest
    ? findVisitedEntry(nearest.visit)
    : (listChildren(top).find(isEnclosingOperation) ?? null);
}
