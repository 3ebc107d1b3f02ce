import type { JsonObject } from '../../json/types';
import { isAppliedKeyword, isDefinition, type SchemaNode } from '../../schema/document/SchemaNode';
import { listSubschemas } from '../../schema/query/subschemas';
import { listChildren } from '../entries/listChildren';
import type { OutlineEntry, SchemaEntry } from '../entries/OutlineEntry';

/** The outline does not list what is inside these. */
const UNLISTED_KEYWORDS = ['if', 'not', 'mapping', 'defaultMapping'];

/** The last step of the shortest way from `start` to `node`. */
export type SchemaVisit = { node: SchemaNode; start: SchemaEntry; previous: SchemaVisit | null };

export type SchemaIndex = {
  /** The root, the definitions, and the bodies and parameters of operations. */
  starts: SchemaEntry[];
  /** One for each subschema that is an object, the nearest first. */
  visits: SchemaVisit[];
};

export function listStarts(entry: OutlineEntry): SchemaEntry[] {
  return entry.kind === 'group'
    ? listChildren(entry).flatMap(listStarts)
    : [entry, ...(entry.extraChildren ?? []).flatMap(listStarts)];
}

/**
 * Visits each subschema once, so it is linear in the text however connected the schemas are. A
 * plain schema's definition is reached from the root if possible, and a component from itself.
 */
export function indexSchemas(top: OutlineEntry): SchemaIndex {
  const isApi = top.kind === 'group';
  const starts = listStarts(top);
  const visits: SchemaVisit[] = [];
  const visitedNodes = new Set<SchemaNode>();

  function addVisit(node: SchemaNode, start: SchemaEntry, previous: SchemaVisit | null): void {
    if (typeof node.schema === 'object' && node.schema !== null && !visitedNodes.has(node)) {
      visitedNodes.add(node);
      visits.push({ node, start, previous });
    }
  }

  function visitSubschemas(visit: SchemaVisit): void {
    const { node, start } = visit;
    for (const keyword in node.schema as JsonObject) {
      if (isAppliedKeyword(node, keyword) && !UNLISTED_KEYWORDS.includes(keyword)) {
        for (const subschema of listSubschemas(start.document, node, keyword)) {
          if (!isApi || !isDefinition(subschema)) {
            addVisit(subschema, start, visit);
          }
        }
      }
    }
  }

  let visitIndex = 0;
  for (const round of isApi ? [starts] : starts.map(start => [start])) {
    round.forEach(start => start.nodes.forEach(node => addVisit(node, start, null)));
    while (visitIndex < visits.length) {
      visitSubschemas(visits[visitIndex++]);
    }
  }
  return { starts, visits };
}

/** Lists the subschemas from the start of `visit` to its node. */
export function listVisitedNodes(visit: SchemaVisit): SchemaNode[] {
  const nodes: SchemaNode[] = [];
  for (let step: SchemaVisit | null = visit; step !== null; step = step.previous) {
    nodes.push(step.node);
  }
  return nodes.reverse();
}
