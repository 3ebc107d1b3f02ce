import { getOrInsert } from '../../collections';
import type { JsonObject } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { isOpenApiDraft } from '../document/drafts';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import { findEnclosingSchema } from '../query/inPlaceSchemas';
import { listNames } from '../query/keywordValues';
import { findSubschema } from '../query/subschemas';
import type { MessageKind } from '../types';
import { editReferencedParts, listParts } from './parts';
import { replaceKeywords } from './replaceKeywords';

const EXCLUDING_KEYWORDS = { request: 'readOnly', response: 'writeOnly' };

/** Returns the function that lists the properties of a schema's parts that have one of `keywords`. */
function createNameLister(
  document: SchemaDocument,
  keywords: string[],
): ((node: SchemaNode) => string[]) | null {
  // The annotation also counts beside `$ref`, where generators write it in every version.
  const annotatedNodes = new Set(
    document.nodes.filter(
      ({ schema, resource }) =>
        keywords.some(keyword => (schema as JsonObject)[keyword] === true) &&
        isOpenApiDraft(resource.draft),
    ),
  );
  const namesByNode = new Map<SchemaNode, string[]>();
  const isExcluded = (property: SchemaNode | null): boolean =>
    property !== null && listParts(document, [property]).some(part => annotatedNodes.has(part));
  const listOwnNames = (node: SchemaNode): string[] =>
    getOrInsert(namesByNode, node, () =>
      listNames([node], 'properties').filter(name =>
        isExcluded(findSubschema(document, node, 'properties', name)),
      ),
    );
  return annotatedNodes.size === 0
    ? null
    : node => listParts(document, [node]).flatMap(listOwnNames);
}

function removeRequiredNames(node: SchemaNode, names: Set<string>): void {
  const required = getKeywordValue(node, 'required');
  if (!Array.isArray(required) || !required.some(name => names.has(name as string))) {
    return;
  }
  const keptIndexes = required.flatMap((name, index) => (names.has(name as string) ? [] : [index]));
  const sourcePaths = new Map(node.sourcePaths);
  keptIndexes.forEach((oldIndex, index) => {
    const oldPath = node.sourcePaths?.get(`required/${oldIndex}`) ?? ['required', String(oldIndex)];
    sourcePaths.set(`required/${index}`, oldPath);
  });
  node.sourcePaths = sourcePaths;
  replaceKeywords(node, { required: keptIndexes.map(index => required[index]) });
}

/**
 * A `readOnly` property is not required in a request, nor a `writeOnly` one in a response, wherever
 * among the schemas of one object the two are written. With both kinds, neither is required.
 */
export function excludeProperties(document: SchemaDocument, messageKinds: MessageKind[]): void {
  const keywords = messageKinds.map(kind => EXCLUDING_KEYWORDS[kind]);
  const listExcludedNames = createNameLister(document, keywords);
  if (listExcludedNames === null) {
    return;
  }
  const namesByNode = new Map<SchemaNode, Set<string>>();
  for (const node of document.nodes) {
    const names = [
      ...(namesByNode.get(findEnclosingSchema(node) ?? node) ?? []),
      ...listExcludedNames(node),
    ];
    if (names.length > 0) {
      namesByNode.set(node, new Set(names));
    }
  }

  function excludeNames(node: SchemaNode, names: Set<string>): void {
    removeRequiredNames(node, names);
    // With both kinds, a change to the property concerns one of them.
    if (messageKinds.length === 1) {
      node.excludedNames = new Set([...(node.excludedNames ?? []), ...names]);
    }
  }

  namesByNode.forEach((names, node) => excludeNames(node, names));
  // A referenced schema is shared, so it loses the names of its context only in a copy.
  namesByNode.forEach((names, node) =>
    editReferencedParts(
      document,
      node,
      part => listNames([part], 'required').some(name => names.has(name)),
      copy => excludeNames(copy, names),
    ),
  );
}
