import { getOrInsert } from '../../collections';
import { parsePointer } from '../../pointer/parsePointer';
import { appendToken } from '../../pointer/formatPointer';
import { listDeclaredKeys } from '../../schema/query/childSchemas';
import { listBranches } from './listBranches';
import { listConditions } from './listConditions';
import { listFields } from './listFields';
import { ITEM_STEP, listUnnamedChildren } from './listUnnamedChildren';
import { getEntrySchema, type OutlineEntry, type SchemaEntry } from './OutlineEntry';

/** `owner` is the entry itself, or its item when the item's fields are listed directly below it. */
type Contents = { owner: SchemaEntry; children: OutlineEntry[] };

const contentsByEntry = new WeakMap<SchemaEntry, Contents>();
const childrenByGroup = new WeakMap<OutlineEntry, OutlineEntry[]>();
const childMapsByEntry = new WeakMap<OutlineEntry, Map<string, OutlineEntry>>();

function listOwnedChildren(parent: SchemaEntry, owner: SchemaEntry): SchemaEntry[] {
  return [listFields, listUnnamedChildren, listBranches, listConditions].flatMap(listEntries =>
    listEntries(parent, owner),
  );
}

function isInlinedItem(entry: SchemaEntry): boolean {
  if (entry.pathStep !== ITEM_STEP || !entry.key.endsWith(ITEM_STEP)) {
    return false;
  }
  const { parts, unions } = getEntrySchema(entry);
  const keys = listDeclaredKeys(parts);
  return (keys.length > 0 || unions.length > 0) && keys.every(key => typeof key === 'string');
}

function createContents(entry: SchemaEntry): Contents {
  const children = entry.kind === 'exclusion' ? [] : listOwnedChildren(entry, entry);
  const owner = children.length === 1 && isInlinedItem(children[0]) ? children[0] : entry;
  const ownedChildren: OutlineEntry[] =
    owner === entry
      ? children
      : listOwnedChildren(entry, owner).map(child => ({
          ...child,
          pathStep: ITEM_STEP + child.pathStep,
        }));
  return { owner, children: ownedChildren.concat(entry.extraChildren ?? []) };
}

function getContents(entry: SchemaEntry): Contents {
  return getOrInsert(contentsByEntry, entry, () => createContents(entry));
}

/** Returns the entry whose fields are listed below `entry`: itself, or the item of an array. */
export function getFieldOwner(entry: SchemaEntry): SchemaEntry {
  return getContents(entry).owner;
}

export function listChildren(entry: OutlineEntry): OutlineEntry[] {
  return entry.kind === 'group'
    ? getOrInsert(childrenByGroup, entry, entry.listChildren)
    : getContents(entry).children;
}

function findChild(entry: OutlineEntry, key: string): OutlineEntry | null {
  const childrenByKey = getOrInsert(
    childMapsByEntry,
    entry,
    () => new Map(listChildren(entry).map(child => [child.key, child])),
  );
  return childrenByKey.get(key) ?? null;
}

export function findEntry(top: OutlineEntry, key: string): OutlineEntry | null {
  return (parsePointer(key) ?? []).reduce<OutlineEntry | null>(
    (entry, step) => entry && findChild(entry, appendToken(entry.key, step)),
    top,
  );
}
