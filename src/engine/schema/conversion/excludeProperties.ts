import { getOrInsert, listReachable } from '../../collections';
import type { JsonObject } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { isOpenApiDraft } from '../document/drafts';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import { findEnclosingSchema } from '../query/inPlaceSchemas';
import { listNames } from '../query/keywordValues';
import type { MessageKind } from '../types';
import { editReferencedParts, findInlineOwner, hasOtherParts, listParts } from './parts';
import { replaceKeywords } from './replaceKeywords';

const EXCLUDING_KEYWORDS = { request: 'readOnly', response: 'writeOnly' };

/** Lists the schemas with a part that has one of `keywords`, starting from those few parts. */
function listAnnotatedSchemas(document: SchemaDocument, keywords: string[]): SchemaNode[] {
  // The annotation also counts beside `$ref`, where generators write it in every version.
  const annotatedParts = keywords.flatMap(keyword =>
    document.nodes.filter(
      ({ schema, resource }) =>
        (schema as JsonObject)[keyword] === true && isOpenApiDraft(resource.draft),
    ),
  );
  const referrers = new Map<SchemaNode | null, SchemaNode[]>();
  for (const { node, target } of annotatedParts.length > 0 ? document.references : []) {
    getOrInsert(referrers, target, () => []).push(node);
  }
  return listReachable(annotatedParts, part =>
    (referrers.get(part) ?? []).concat(findInlineOwner(part) ?? []),
  );
}

/** Returns the annotated names of each value of `properties`, which the copies of a node share. */
function indexAnnotatedNames(document: SchemaDocument, keywords: string[]): Map<unknown, string[]> {
  const namesByProperties = new Map<unknown, string[]>();
  for (const { parent, path } of listAnnotatedSchemas(document, keywords)) {
    const properties = parent && path[0] === 'properties' && getKeywordValue(parent, 'properties');
    if (properties) {
      getOrInsert(namesByProperties, properties, () => []).push(path[1]);
    }
  }
  return namesByProperties;
}

function isBareReference({ schema }: SchemaNode): boolean {
  return (
    (schema as JsonObject).$ref !== undefined && Object.keys(schema as JsonObject).length === 1
  );
}

/** Returns the names that each schema's parts, or the schemas that it is a branch of, annotate. */
function findExcludedNames(
  document: SchemaDocument,
  keywords: string[],
): Map<SchemaNode, Set<string>> {
  const namesByProperties = indexAnnotatedNames(document, keywords);
  const listOwnNames = ({ schema }: SchemaNode): string[] | undefined =>
    namesByProperties.get((schema as JsonObject).properties);
  const namesByNode = new Map<SchemaNode, Set<string>>();
  for (const node of namesByProperties.size > 0 ? document.nodes : []) {
    const outerNames = namesByNode.get(findEnclosingSchema(node) ?? node);
    // Nearly every schema is a single part or a bare reference, whose target has its own names.
    const combinesParts = hasOtherParts(node) && !isBareReference(node);
    if (outerNames || combinesParts || listOwnNames(node)) {
      const partNames = listParts(document, [node]).flatMap(part => listOwnNames(part) ?? []);
      if (outerNames || partNames.length > 0) {
        namesByNode.set(node, new Set([...(outerNames ?? []), ...partNames]));
      }
    }
  }
  return namesByNode;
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
  const namesByNode = findExcludedNames(document, keywords);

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
