import { getPlainSchema, loadSides } from '../api/loadSide';
import { listReachable } from '../collections';
import {
  createComparedSchema,
  type ComparedSchema,
} from '../schema/comparison/createComparedSchema';
import type { Effect } from '../schema/comparison/effects';
import { mapSides, SIDES, type Sides } from '../schema/comparison/sides';
import type { Change, SchemaPairNode } from '../schema/comparison/types';
import type { LoadedSchema } from '../schema/compileSchema';
import { getKeywordPointer, type SchemaNode } from '../schema/document/SchemaNode';
import { listSubschemas } from '../schema/query/subschemas';
import type { SchemaPair } from '../schema/types';
import {
  compareRoots,
  type ComparisonGraph,
  type RootComparison,
  type SchemaComparison,
} from './compareRoots';
import { findUnchangedNodes, type UnchangedNodes } from './graph/findUnchangedNodes';
import { hasAnnotationDifference } from './hasAnnotationDifference';
import { listDocumentEntries } from './listDocumentEntries';
import { listGraphEntries, type EntryRecord } from './listGraphEntries';
import type { DiffOutcome } from './types';

/** These reject nothing unless one of their subschemas does. */
const DELEGATING_KEYWORDS = ['$ref', 'allOf', 'properties', 'additionalProperties', 'items'];

export function isSchemaEmpty({
  document,
  validator,
}: Pick<LoadedSchema, 'document' | 'validator'>): boolean {
  if (document === null || validator === null) {
    return false;
  }
  const isDelegating = (node: SchemaNode): boolean =>
    node.schema !== false &&
    validator.compiler
      .getSubschema(node)
      .getAssertions()
      .every(({ keyword }) => DELEGATING_KEYWORDS.includes(keyword));
  const listNextNodes = (node: SchemaNode): SchemaNode[] =>
    isDelegating(node)
      ? DELEGATING_KEYWORDS.flatMap(keyword => listSubschemas(document, node, keyword))
      : [];
  return listReachable([document.root], listNextNodes).every(isDelegating);
}

function listRecords(
  schemas: Sides<ComparedSchema>,
  pairs: SchemaPairNode[],
  effects: Map<Change, Effect>,
): EntryRecord[] {
  const documentEntries = listDocumentEntries(schemas, Array.from(effects.keys()));
  const isListedForDocument = ({ slots: { candidate } }: Change): boolean =>
    documentEntries.has(getKeywordPointer(candidate.owner, candidate.keyword));
  return Array.from(documentEntries.values(), (entry): EntryRecord => ({
    entry,
    changes: [],
  })).concat(
    listGraphEntries(pairs, effects).filter(record => !isListedForDocument(record.changes[0])),
  );
}

function getEmptyOutcome({ schemas, pairs }: ComparisonGraph): DiffOutcome {
  const drafts = mapSides(schemas, schema => schema.document.root.resource.draft);
  if (drafts.baseline !== drafts.candidate) {
    return { kind: 'equivalent' };
  }
  return { kind: hasAnnotationDifference(schemas, pairs) ? 'annotationsOnly' : 'identical' };
}

/** Skips the unchanged subschemas, unless no entry remains: their annotations may still differ. */
function compareDocuments(schemas: Sides<ComparedSchema>): RootComparison {
  const roots = [mapSides(schemas, ({ document }) => document.root)];
  const compare = (unchangedNodes: UnchangedNodes): RootComparison =>
    compareRoots(schemas, roots, {
      listRecords: (pairs, effects) => listRecords(schemas, pairs, effects),
      unchangedNodes,
    });
  const comparison = compare(findUnchangedNodes(schemas, roots));
  return comparison.diff.outcome.kind === 'identical' ? compare(new Map()) : comparison;
}

/** `loaded` has the texts of `schemaPair`. */
export function compareLoadedSchemas(
  schemaPair: SchemaPair,
  loaded: Sides<LoadedSchema>,
): SchemaComparison {
  const { baseline, candidate } = loaded;
  const failClosedSides = SIDES.filter(side => loaded[side].validator === null);
  const isCandidateEmpty = isSchemaEmpty(candidate);

  function createEmptyComparison(outcome: DiffOutcome): SchemaComparison {
    return { diff: { outcome, entries: [], failClosedSides }, graph: null, isCandidateEmpty };
  }

  if (baseline.document === null || candidate.document === null) {
    const problems = SIDES.filter(side => loaded[side].document === null).map(side => {
      return { side, reason: loaded[side].status.unsupported[0].reason };
    });
    return createEmptyComparison({ kind: 'cannotCompare', problems });
  }
  if (schemaPair.baselineText === schemaPair.candidateText) {
    return createEmptyComparison({ kind: 'identical' });
  }
  const documents = { baseline: baseline.document, candidate: candidate.document };
  const schemas = mapSides(documents, (document, side) =>
    createComparedSchema(document, loaded[side].status.unsupported, loaded[side].validator),
  );
  const { diff, graph } = compareDocuments(schemas);
  const outcome = diff.outcome.kind === 'identical' ? getEmptyOutcome(graph) : diff.outcome;
  return { diff: { ...diff, outcome, failClosedSides }, graph, isCandidateEmpty };
}

export function compareSchemas(schemaPair: SchemaPair): SchemaComparison {
  return compareLoadedSchemas(schemaPair, mapSides(loadSides(schemaPair), getPlainSchema));
}
