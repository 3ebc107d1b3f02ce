import { getOrInsert, listReachable } from '../../collections';
import type { JsonObject, JsonValue } from '../../json/types';
import { getCanonicalKey } from '../../json/values/getCanonicalKey';
import { COMBINATORS } from '../../schema/comparison/compareCombinators';
import { hasDefaultValue } from '../../schema/comparison/compareValues';
import { listComparedKeywords } from '../../schema/comparison/views';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import {
  getKeywordSyntax,
  getNodePointer,
  type SchemaNode,
} from '../../schema/document/SchemaNode';
import { listSubschemas } from '../../schema/query/subschemas';
import { type HashPart, hashParts, listSortedTexts } from './hashParts';

/** The order of the items has no meaning in the value of these keywords. */
const SET_KEYWORDS = [
  'enum',
  'type',
  'required',
  'dependentRequired',
  'dependencies',
  'x-extensible-enum',
];

/** An empty value of these keywords asserts nothing. */
const COLLECTION_KEYWORDS = ['properties', 'patternProperties', 'required'];

/** `hash` covers a schema and its subschemas, and names the `targets` of their references. */
type LocalHash = { hash: string; targets: SchemaNode[] };

/** Its hashes ignore annotations, explicit defaults, the spelling of numbers, and every order without a meaning. */
export type SchemaHasher = {
  hashSchema(node: SchemaNode): LocalHash;
  hashKeyword(node: SchemaNode, keyword: string): LocalHash;
};

/** Describes a value of `keyword`, or a member of that value, without looking for schemas in it. */
export function describeValue(keyword: string, value: JsonValue | undefined): HashPart {
  if (value === undefined) {
    return null;
  }
  return SET_KEYWORDS.includes(keyword)
    ? listSortedTexts((Array.isArray(value) ? value : [value]).map(getCanonicalKey))
    : getCanonicalKey(value);
}

function isReference(node: SchemaNode, keyword: string): boolean {
  return getKeywordSyntax(node, keyword)?.valueForm.isReference === true;
}

function isDefaultKeyword(owner: SchemaNode, keyword: string): boolean {
  const value = (owner.schema as JsonObject)[keyword];
  return COLLECTION_KEYWORDS.includes(keyword)
    ? Object.keys(value ?? {}).length === 0
    : hasDefaultValue({ owner, keyword, key: null, value });
}

export function createSchemaHasher(document: SchemaDocument): SchemaHasher {
  const hashesByNode = new Map<SchemaNode, LocalHash>();

  function listUnhashedChildren(node: SchemaNode): SchemaNode[] {
    return listComparedKeywords(node)
      .filter(keyword => !isReference(node, keyword))
      .flatMap(keyword => listSubschemas(document, node, keyword))
      .filter(child => !hashesByNode.has(child));
  }

  function hashKeyword(node: SchemaNode, keyword: string): LocalHash {
    const value = (node.schema as JsonObject)[keyword];
    const children = listSubschemas(document, node, keyword);
    if (children.length === 0) {
      return { hash: hashParts([keyword, describeValue(keyword, value)]), targets: [] };
    }
    if (isReference(node, keyword)) {
      return { hash: hashParts([keyword, children.map(getNodePointer)]), targets: children };
    }
    const hashes = children.map(hashSchema);
    const texts = hashes.map(({ hash }, index) =>
      COMBINATORS.includes(keyword) ? hash : `${hash} ${children[index].path[1] ?? ''}`,
    );
    // This keyword can hold lists of names beside its subschemas.
    const names = keyword === 'dependencies' ? describeValue(keyword, value) : null;
    return {
      hash: hashParts([keyword, texts.sort(), names]),
      targets: hashes.flatMap(({ targets }) => targets),
    };
  }

  function hashNode(node: SchemaNode): LocalHash {
    const hashes = listComparedKeywords(node)
      .filter(keyword => !isDefaultKeyword(node, keyword))
      .map(keyword => hashKeyword(node, keyword));
    return {
      hash: hashParts([node.schema === false, hashes.map(({ hash }) => hash).sort()]),
      targets: Array.from(new Set(hashes.flatMap(({ targets }) => targets))),
    };
  }

  function hashSchema(root: SchemaNode): LocalHash {
    if (!hashesByNode.has(root)) {
      // Subschemas come first, so that deep nesting needs no recursion.
      for (const node of listReachable([root], listUnhashedChildren).reverse()) {
        getOrInsert(hashesByNode, node, () => hashNode(node));
      }
    }
    return hashesByNode.get(root) as LocalHash;
  }

  return { hashSchema, hashKeyword };
}

/** Extends `local` by each definition that it reaches through those for which `isIncluded` holds. */
export function includeDefinitions(
  { hashSchema }: SchemaHasher,
  local: LocalHash,
  isIncluded: (definition: SchemaNode) => boolean,
): HashPart {
  const definitions = listReachable(local.targets.filter(isIncluded), definition =>
    hashSchema(definition).targets.filter(isIncluded),
  );
  const texts = definitions.map(node => `${hashSchema(node).hash} ${getNodePointer(node)}`);
  return [local.hash, listSortedTexts(texts)];
}
