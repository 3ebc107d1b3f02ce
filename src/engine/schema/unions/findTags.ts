import { getOrInsert } from '../../collections';
import type { JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import type { SchemaDocument } from '../document/createSchemaDocument';
import type { SchemaNode } from '../document/SchemaNode';
import { listDeclaredKeys, listDeclaredSchemas } from '../query/childSchemas';
import type { SchemaDescription } from '../query/describeSchemas';
import { listSubschemas } from '../query/subschemas';
import type { ChildKey } from '../types';
import { indexByValue, type ValueIndex } from './indexByValue';
import { flattenUnions, mergeAllowedValues, type Alternative } from './listAlternatives';

/** A recursive schema has endless locations. The search goes breadth first and stops here. */
const MAX_SEARCHED_SCHEMA_COUNT = 1000;
const MAX_TAG_DEPTH = 4;
const MAX_TAG_COUNT = 8;

/** The key for the first child of an array or a map, whose children all have one subschema. */
const FIRST_CHILD: ChildKey = -1;

/**
 * A location in the instance that the alternatives of a union restrict to listed values, with no
 * value that all of them list.
 */
export type UnionTag = ValueIndex<Alternative> & {
  path: ChildKey[];
  /**
   * True when the tag cannot select a branch alone: it is read from one child of many, or a nested
   * union lists a value that another branch lists too, as many webhook events have the action
   * "created".
   */
  isWeak: boolean;
};

/** What each alternative that declares the location at `path` says about it. */
type TagLocation = { path: ChildKey[]; declarations: Declaration[] };
type Declaration = { alternative: Alternative; description: SchemaDescription };

function listSchemasAtKey(
  document: SchemaDocument,
  nodes: SchemaNode[],
  key: ChildKey,
): SchemaNode[] {
  if (key !== FIRST_CHILD) {
    return listDeclaredSchemas(document, nodes, key);
  }
  return nodes.flatMap(node =>
    ['items', 'additionalProperties'].flatMap(keyword => listSubschemas(document, node, keyword)),
  );
}

/** Lists the declared members and tuple items, or else the first child of an array or a map. */
function listTagKeys(document: SchemaDocument, nodes: SchemaNode[]): ChildKey[] {
  const keys = listDeclaredKeys(nodes);
  const isUniform = keys.length === 0 && listSchemasAtKey(document, nodes, FIRST_CHILD).length > 0;
  return isUniform ? [FIRST_CHILD] : keys;
}

/** Reads a union of constants as one list of values, and a nullable schema as the schema. */
function describeChild(
  document: SchemaDocument,
  parent: SchemaDescription,
  key: ChildKey,
): SchemaDescription | null {
  const schemas = flattenUnions(document, listSchemasAtKey(document, parent.conjuncts, key));
  const allowedValues = mergeAllowedValues(schemas);
  if (allowedValues !== null) {
    return { ...schemas[0], allowedValues };
  }
  const notNull = schemas.filter(({ typeNames }) => typeNames?.join() !== 'null');
  return notNull.length === 1 ? notNull[0] : null;
}

/** Lists the members and items that at least two alternatives declare. */
function listInnerLocations(
  document: SchemaDocument,
  { path, declarations }: TagLocation,
): TagLocation[] {
  const parentsByKey = new Map<ChildKey, Declaration[]>();
  for (const parent of declarations) {
    for (const key of listTagKeys(document, parent.description.conjuncts)) {
      getOrInsert(parentsByKey, key, () => []).push(parent);
    }
  }
  return Array.from(parentsByKey)
    .filter(([, parents]) => parents.length > 1)
    .map(([key, parents]) => ({
      path: path.concat(key),
      declarations: parents.flatMap(({ alternative, description: parent }) => {
        const description = describeChild(document, parent, key);
        return description === null ? [] : { alternative, description };
      }),
    }));
}

function convertToTag({ path, declarations }: TagLocation): UnionTag | null {
  const { valuesByBranch, branchesByValue } = indexByValue(
    declarations.map(({ alternative }) => alternative),
    declarations.map(({ description }) => description.allowedValues),
  );
  const listings = Array.from(branchesByValue.values());
  if (listings.length === 0 || listings.some(({ length }) => length === valuesByBranch.size)) {
    return null;
  }
  const hasRepeatedValue = listings.some(
    listing =>
      listing.some(({ choices }) => choices.size > 0) &&
      listing.some(({ branchIndex }) => branchIndex !== listing[0].branchIndex),
  );
  const isWeak = hasRepeatedValue || path.includes(FIRST_CHILD);
  return { path, valuesByBranch, branchesByValue, isWeak };
}

/** The number of alternatives that one value of the tag can leave undecided. */
function measureAmbiguity(tag: UnionTag, alternativeCount: number): number {
  const largestListing = Array.from(tag.branchesByValue.values()).reduce(
    (length, listing) => Math.max(length, listing.length),
    0,
  );
  return largestListing + alternativeCount - tag.valuesByBranch.size;
}

/** Returns the tags of a union, starting with the one that best tells its alternatives apart. */
export function findTags(document: SchemaDocument, alternatives: Alternative[]): UnionTag[] {
  const found: { tag: UnionTag; ambiguity: number; order: number }[] = [];
  const declarations = alternatives.map(alternative => ({ alternative, description: alternative }));
  const queue: TagLocation[] = [{ path: [], declarations }];
  let searchedCount = 0;
  for (const outerLocation of queue) {
    for (const location of listInnerLocations(document, outerLocation)) {
      searchedCount += location.declarations.length;
      const tag = convertToTag(location);
      if (tag !== null) {
        const ambiguity = measureAmbiguity(tag, alternatives.length);
        found.push({ tag, ambiguity, order: found.length });
      } else if (location.path.length < MAX_TAG_DEPTH) {
        queue.push(location);
      }
    }
    const hasExactTag = found.some(({ ambiguity }) => ambiguity === 1);
    if (hasExactTag || searchedCount > MAX_SEARCHED_SCHEMA_COUNT) {
      break;
    }
  }
  return found
    .sort(
      (left, right) =>
        left.ambiguity - right.ambiguity ||
        left.tag.branchesByValue.size - right.tag.branchesByValue.size ||
        left.order - right.order,
    )
    .slice(0, MAX_TAG_COUNT)
    .map(({ tag }) => tag);
}

/** Returns undefined when `instance` has no value at the tag's location. */
export function readTagValue(instance: JsonValue, { path }: UnionTag): JsonValue | undefined {
  return path.reduce<JsonValue | undefined>((parent, key) => {
    if (key === FIRST_CHILD) {
      const children = isJsonObject(parent) ? Object.values(parent) : parent;
      return Array.isArray(children) ? children[0] : undefined;
    }
    if (typeof key === 'number') {
      return Array.isArray(parent) ? parent[key] : undefined;
    }
    return isJsonObject(parent) && Object.hasOwn(parent, key) ? parent[key] : undefined;
  }, instance);
}
