import { getOrInsert } from '../../collections';
import { findSchemaName, formatField, isNested } from '../../diff/rows/words/formatField';
import { getNodePointer, type SchemaNode } from '../../schema/document/SchemaNode';
import { ALL_TYPES } from '../../schema/typeMasks';
import { getFieldOwner } from '../entries/listChildren';
import { listLineage, type SchemaEntry } from '../entries/OutlineEntry';
import { listMeasures } from '../findBounds';
import type { Outline } from '../getOutline';
import { listStarts } from '../search/indexSchemas';
import { formatEntryPath } from '../words/formatEntryPath';
import {
  getFieldTarget,
  listBoundTargets,
  listDeclaringParts,
  listNullHolders,
  listRequiredTargets,
  listRequiringParts,
  listTypeTargets,
  listValueTargets,
} from './editTargets';
import { readSettings } from './readSettings';
import type { EntryAction, SharedDefinition } from './types';

const MAX_NAMED_USE_COUNT = 20;

/** The bodies and parameters of operations, by the location of their schema and of their holder. */
type OperationUses = Map<string, Set<string>>;

type Sharing = { pointer: string; name: string; useNames: string[] };

const usesByOutline = new WeakMap<Outline, OperationUses>();

function indexOperationUses({ top }: Outline): OperationUses {
  const uses: OperationUses = new Map();
  for (const start of listStarts(top)) {
    const pointers = start.holder ? [start.holder.pointer, ...start.nodes.map(getNodePointer)] : [];
    for (const pointer of pointers) {
      getOrInsert(uses, pointer, () => new Set()).add(formatEntryPath(start));
    }
  }
  return uses;
}

function listOperationUses(outline: Outline, pointer: string): string[] {
  const uses = getOrInsert(usesByOutline, outline, () => indexOperationUses(outline));
  return Array.from(uses.get(pointer) ?? []);
}

/** Returns text such as `Order.buyer` or `GET /orders › 200 response › data[]`. */
function formatUse(outline: Outline, node: SchemaNode): string {
  let root = node;
  while (isNested(root)) {
    root = root.parent;
  }
  const [message = null] = listOperationUses(outline, getNodePointer(root));
  const field = formatField(node, '', other => (other === root ? message : null));
  return message === null || field === message ? field : `${message} › ${field}`;
}

/** Follows the only use of each schema around `start`, up to the first that has several. */
function findSharing(outline: Outline, start: SchemaNode, holderName: string): Sharing | null {
  const nameUse = (node: SchemaNode): string => formatUse(outline, node);
  const nodes = new Set([start]);
  for (const node of nodes) {
    const pointer = getNodePointer(node);
    const parent = isNested(node) ? node.parent : null;
    // The union that `nullable` generates has the location of its first branch.
    if (parent !== null && getNodePointer(parent) === pointer) {
      nodes.add(parent);
      continue;
    }
    const referrers = outline.listReferrers(pointer);
    const ownUses = parent !== null || node.parent === null ? [node] : [];
    const operationUses = listOperationUses(outline, pointer);
    if (ownUses.length + referrers.length + operationUses.length > 1) {
      const name = findSchemaName(node) ?? (ownUses.length > 0 ? nameUse(node) : holderName);
      const useNames = ownUses.concat(referrers).map(nameUse).concat(operationUses);
      return { pointer, name, useNames: Array.from(new Set(useNames)) };
    }
    nodes.add(parent ?? referrers[0] ?? node);
  }
  return null;
}

function listTargets(entry: SchemaEntry, action: EntryAction): SchemaNode[] {
  switch (action) {
    case 'isRequired':
      return listRequiredTargets(entry);
    case 'typeNames':
      return listTypeTargets(entry);
    case 'isNullable':
      return readSettings(entry).isNullable
        ? listNullHolders(entry).concat(entry.nodes)
        : entry.nodes;
    case 'values':
      return listValueTargets(entry);
    case 'bounds':
      return listMeasures(ALL_TYPES).flatMap(measure => listBoundTargets(entry, measure));
    case 'add':
      return [getFieldTarget(getFieldOwner(entry))];
    case 'remove':
      return listDeclaringParts(entry).concat(listRequiringParts(entry));
  }
}

/** Lists the definitions with several uses that one of `actions` on `entry` would be written into. */
export function findSharedDefinitions(
  outline: Outline,
  entry: SchemaEntry,
  actions: EntryAction[],
): SharedDefinition[] {
  const start = listLineage(entry).find(outer => outer.kind !== 'group' && outer.holder);
  const holderName = start?.name ?? entry.name;

  function listSharings(action: EntryAction): Sharing[] {
    if (action === 'isRequired' && entry.holder) {
      const useNames = listOperationUses(outline, entry.holder.pointer);
      const pointer = entry.nodes.map(getNodePointer)[0] ?? entry.holder.pointer;
      return useNames.length > 1 ? [{ pointer, name: holderName, useNames }] : [];
    }
    return listTargets(entry, action).flatMap(node => findSharing(outline, node, holderName) ?? []);
  }

  const definitions = new Map<string, SharedDefinition>();
  for (const action of actions) {
    for (const { pointer, name, useNames } of listSharings(action)) {
      const definition = getOrInsert(definitions, pointer, () => ({
        name,
        useNames: useNames.slice(0, MAX_NAMED_USE_COUNT),
        useCount: useNames.length,
        actions: [],
      }));
      definition.actions = Array.from(new Set([...definition.actions, action]));
    }
  }
  return Array.from(definitions.values());
}
