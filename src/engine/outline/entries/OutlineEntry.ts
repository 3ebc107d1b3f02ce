import type { Located, OperationName } from '../../api/types';
import { getOrInsert } from '../../collections';
import { appendToken } from '../../pointer/formatPointer';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { resolveSchema, type ResolvedSchema } from '../resolveSchema';

type EntryBase = {
  /** The steps from the top, as a JSON Pointer. It survives edits that keep the entry. */
  key: string;
  parent: OutlineEntry | null;
  /** A field's name, or text for users such as "Each item". */
  name: string;
};

/** An entry that stands for a value. */
export type SchemaEntry = EntryBase & {
  /**
   * A `child` is an item or an unnamed member. A `branch` and a `condition` describe the value of
   * their parent. An `exclusion` is the schema of `not`, which is neither expanded nor edited.
   */
  kind:
    | 'root'
    | 'definition'
    | 'body'
    | 'parameter'
    | 'field'
    | 'child'
    | 'branch'
    | 'condition'
    | 'exclusion';
  document: SchemaDocument;
  /** They all apply. A field that is only named in `required` has none. */
  nodes: SchemaNode[];
  /** What it adds to a field's path, such as `.sku` or `[]`. */
  pathStep: string;
  isRequired?: boolean;
  /** The parts of the schema that has this field, branch or condition. */
  ownerParts?: SchemaNode[];
  /** For a parameter or a body, the object of the description that has its `required`. */
  holder?: Located;
  /** Text for users, such as a parameter's location or a branch's discriminator value. */
  note?: string;
  /** Listed after the children that its schema has. */
  extraChildren?: OutlineEntry[];
};

/** An entry that only holds others. */
export type GroupEntry = EntryBase & {
  kind: 'group';
  /** Its location in the text, if it has one. */
  pointer: string | null;
  operation?: OperationName;
  description?: string;
  listChildren(): OutlineEntry[];
};

/** A node of the outline. Children are created on demand, since a recursive schema has no end. */
export type OutlineEntry = SchemaEntry | GroupEntry;

const schemasByEntry = new WeakMap<SchemaEntry, ResolvedSchema>();

export function getEntrySchema(entry: SchemaEntry): ResolvedSchema {
  return getOrInsert(schemasByEntry, entry, () => resolveSchema(entry.document, entry.nodes));
}

/** `step` tells the child from its siblings. */
export function linkEntry(parent: OutlineEntry, step: string): Pick<EntryBase, 'key' | 'parent'> {
  return { key: appendToken(parent.key, step), parent };
}

/** Lists `entry` and the entries above it, the nearest first. */
export function listLineage(entry: OutlineEntry | null): OutlineEntry[] {
  const lineage: OutlineEntry[] = [];
  for (let ancestor = entry; ancestor !== null; ancestor = ancestor.parent) {
    lineage.push(ancestor);
  }
  return lineage;
}
