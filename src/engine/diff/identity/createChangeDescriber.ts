import { getOrInsert } from '../../collections';
import { memoize } from '../../memoize';
import { COMBINATORS } from '../../schema/comparison/compareCombinators';
import { mapSides, SIDES } from '../../schema/comparison/sides';
import type { Change, KeywordSlot } from '../../schema/comparison/types';
import { getNodePointer, type SchemaNode } from '../../schema/document/SchemaNode';
import type { SchemaSide } from '../../schema/types';
import type { ComparisonGraph } from '../compareRoots';
import type { SchemaChange } from '../rows/SchemaChange';
import {
  createSchemaHasher,
  describeValue,
  includeDefinitions,
  type SchemaHasher,
} from './createSchemaHasher';
import { type HashPart, hashParts, listSortedTexts } from './hashParts';
import { listExemptions } from './listExemptions';
import { createLocator, listItemNames, removeIndexes } from './locations';

/** `locations` say which change it is, and `values` what it does. No list has a meaningful order. */
export type ChangeDescription = { locations: string[]; values: string[]; exemptions?: string[] };

/** A bound or a list of values that is edited again can take the other spelling. */
const EQUIVALENT_KEYWORDS = new Map([
  ['const', 'enum'],
  ['exclusiveMinimum', 'minimum'],
  ['exclusiveMaximum', 'maximum'],
]);

/**
 * The keywords that the row of an added or removed keyword stands for. The row's `subschemas` do
 * not cover them: those of an added `if` are its `then`, and not its condition.
 */
const KEYWORD_GROUPS = new Map([
  ['if', ['if']],
  ['contains', ['contains', 'minContains', 'maxContains']],
  ['mapping', ['mapping', 'defaultMapping', 'propertyName']],
]);

function indexChangesByEntry({ entryIndexes }: ComparisonGraph): Map<number, Change[]> {
  const changesByIndex = new Map<number, Change[]>();
  entryIndexes.forEach((index, change) =>
    getOrInsert(changesByIndex, index, () => []).push(change),
  );
  return changesByIndex;
}

/**
 * True for a definition of the candidate whose content has no row of its own: a new one, or an
 * edited one that is not compared with its earlier version.
 */
function createUnlistedDefinitionTest(
  { schemas, pairs }: ComparisonGraph,
  hashers: Record<SchemaSide, SchemaHasher>,
): (definition: SchemaNode) => boolean {
  const getListedPointers = memoize(() => {
    const pointerPairs = pairs
      .filter(pair => pair.polarity !== 0)
      .map(pair => mapSides(pair.nodes, getNodePointer));
    return new Set(
      pointerPairs.flatMap(({ baseline, candidate }) => (baseline === candidate ? [baseline] : [])),
    );
  });
  const getBaselineTargets = memoize(() => {
    const targets = schemas.baseline.document.references.flatMap(({ target }) => target ?? []);
    return new Map(Array.from(new Set(targets), target => [getNodePointer(target), target]));
  });
  return definition => {
    const pointer = getNodePointer(definition);
    const earlier = getBaselineTargets().get(pointer);
    return (
      earlier === undefined ||
      (hashers.baseline.hashSchema(earlier).hash !==
        hashers.candidate.hashSchema(definition).hash &&
        !getListedPointers().has(pointer))
    );
  };
}

/** The describer takes a change of `graph`. */
export function createChangeDescriber(
  graph: ComparisonGraph,
): (change: SchemaChange) => ChangeDescription {
  const { baseline } = graph.schemas;
  const hashers = mapSides(graph.schemas, ({ document }) => createSchemaHasher(document));
  const changesByEntry = indexChangesByEntry(graph);
  const isUnlistedDefinition = createUnlistedDefinitionTest(graph, hashers);
  const locateInBaseline = createLocator(baseline.rootValue, pointer => {
    const node = baseline.document.findNode(pointer);
    return node === null ? pointer : hashers.baseline.hashSchema(node).hash;
  });

  /** Without a `keyword`, it describes the whole schema. */
  function describeSchema(side: SchemaSide, node: SchemaNode, keyword?: string): HashPart {
    const hasher = hashers[side];
    const local = keyword ? hasher.hashKeyword(node, keyword) : hasher.hashSchema(node);
    return side === 'baseline'
      ? local.hash
      : includeDefinitions(hasher, local, isUnlistedDefinition);
  }

  function describeSlot({ owner, keyword, key, value }: KeywordSlot, side: SchemaSide): HashPart {
    return key === null && value !== undefined
      ? describeSchema(side, owner, keyword)
      : describeValue(keyword, value);
  }

  /** The `key` of a branch is its index, which a reordering changes. */
  function describeKey({ entry, subschemas }: SchemaChange): HashPart {
    if (entry.key === null || !COMBINATORS.includes(entry.keyword)) {
      return entry.key;
    }
    if (entry.before !== undefined) {
      return locateInBaseline(entry.sourcePointers.baseline);
    }
    const names = listItemNames(entry.after);
    return names.length > 0 || subschemas === undefined
      ? names
      : hashers.candidate.hashSchema(subschemas.candidate).hash;
  }

  function listLocations(change: SchemaChange, changes: Change[]): string[] {
    const { kind, entry, edge } = change;
    const isProperty = kind === 'addedProperty' || kind === 'removedProperty';
    const keyword = EQUIVALENT_KEYWORDS.get(entry.keyword) ?? entry.keyword;
    const subject = [isProperty ? 'properties' : keyword, describeKey(change)];
    const sources = isProperty && edge ? [edge] : changes;
    const pointerPairs =
      sources.length > 0
        ? sources.map(({ slots }) => mapSides(slots, ({ owner }) => getNodePointer(owner)))
        : [{ baseline: entry.sourcePointers.baseline, candidate: entry.pointer }];
    // The baseline tells the branches apart, because it stays the same from round to round.
    return pointerPairs.map(pointers =>
      hashParts([locateInBaseline(pointers.baseline), removeIndexes(pointers.candidate), subject]),
    );
  }

  function listGroupValues({ slots, key }: Change): string[] {
    const keywords = key === null ? KEYWORD_GROUPS.get(slots.candidate.keyword) : undefined;
    return (keywords ?? []).map(keyword =>
      hashParts(SIDES.map(side => describeSchema(side, slots[side].owner, keyword))),
    );
  }

  function listValues(change: SchemaChange, changes: Change[]): string[] {
    const { kind, entry, subschemas } = change;
    if (subschemas !== undefined) {
      const presence = 'isRequired' in change ? [change.isRequired, change.isClosed] : [];
      const values = SIDES.map(side => describeSchema(side, subschemas[side]));
      return [hashParts([kind, presence, values])];
    }
    // The slots of an ignored keyword belong to another reading of the documents.
    if (changes.length === 0 || kind === 'ignored') {
      const values = [entry.before, entry.after].map(value => describeValue(entry.keyword, value));
      return [hashParts([kind, values])];
    }
    return changes.map(({ slots }) =>
      hashParts(SIDES.map(side => describeSlot(slots[side], side))),
    );
  }

  return change => {
    const [ownChanges = [], ...mergedChanges] = change.entryIndexes.map(
      index => changesByEntry.get(index) ?? [],
    );
    return {
      locations: listSortedTexts(listLocations(change, ownChanges)),
      values: listSortedTexts([
        ...listValues(change, ownChanges.concat(...mergedChanges)),
        ...ownChanges.flatMap(listGroupValues),
      ]),
      exemptions: listExemptions(graph, change),
    };
  };
}
