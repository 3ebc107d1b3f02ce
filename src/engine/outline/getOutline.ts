import { MESSAGE_KINDS } from '../api/loadDescription';
import type { LoadedSide } from '../api/loadSide';
import { outlineDescription, type ApiOutline } from '../api/outlineDescription';
import { getOrInsert } from '../collections';
import { memoize } from '../memoize';
import { getParentPointer } from '../pointer/splitPointer';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import { getNodePointer, type SchemaNode } from '../schema/document/SchemaNode';
import type { Validator } from '../schema/evaluation/createValidator';
import type { UnsupportedKeyword } from '../schema/types';
import { createApiEntry } from './entries/createApiEntry';
import { createRootEntry } from './entries/createRootEntry';
import type { OutlineEntry } from './entries/OutlineEntry';
import { indexSchemas, type SchemaIndex } from './search/indexSchemas';

/** One side as a tree. Each method does its work on the first call. */
export type Outline = {
  top: OutlineEntry;
  /** Null for a plain schema. */
  api: ApiOutline | null;
  /** Why it fails closed, by the location of the schema that has the keyword. */
  problemsByPointer: Map<string, UnsupportedKeyword[]>;
  /** Lists the schemas whose reference leads to `pointer`, each location once. */
  listReferrers(pointer: string): SchemaNode[];
  getIndex(): SchemaIndex;
  /** Returns null for a plain schema that fails closed. */
  findValidator(document: SchemaDocument): Validator | null;
};

const outlinesBySide = new WeakMap<LoadedSide, Outline | null>();

function indexReferrers(documents: SchemaDocument[]): Map<string, Map<string, SchemaNode>> {
  const referrers = new Map<string, Map<string, SchemaNode>>();
  for (const { node, target } of documents.flatMap(({ references }) => references)) {
    // A discriminator's mapping repeats the references of its union or of its subtypes.
    if (target !== null && node.path[0] !== 'mapping' && node.path[0] !== 'defaultMapping') {
      getOrInsert(referrers, getNodePointer(target), () => new Map()).set(
        getNodePointer(node),
        node,
      );
    }
  }
  return referrers;
}

function assembleOutline(
  top: OutlineEntry,
  api: ApiOutline | null,
  schemas: { document: SchemaDocument; validator: Validator | null }[],
  problems: UnsupportedKeyword[],
): Outline {
  const problemsByPointer = new Map<string, UnsupportedKeyword[]>();
  for (const problem of problems) {
    getOrInsert(problemsByPointer, getParentPointer(problem.pointer), () => []).push(problem);
  }
  const getReferrers = memoize(() => indexReferrers(schemas.map(({ document }) => document)));
  return {
    top,
    api,
    problemsByPointer,
    listReferrers: pointer => Array.from(getReferrers().get(pointer)?.values() ?? []),
    getIndex: memoize(() => indexSchemas(top)),
    findValidator: document =>
      schemas.find(other => other.document === document)?.validator ?? null,
  };
}

function createOutline(side: LoadedSide): Outline | null {
  if (side.kind === 'schema') {
    const { document, validator, status } = side;
    return (
      document &&
      assembleOutline(
        createRootEntry(document),
        null,
        [{ document, validator }],
        status.unsupported,
      )
    );
  }
  const schemas = MESSAGE_KINDS.map(side.getSchemas);
  return assembleOutline(
    createApiEntry(side),
    outlineDescription(side),
    schemas,
    schemas.flatMap(({ unsupported }) => unsupported),
  );
}

/** Returns null when the text is neither a schema nor a description that can be read. */
export function getOutline(side: LoadedSide): Outline | null {
  return getOrInsert(outlinesBySide, side, () => createOutline(side));
}
