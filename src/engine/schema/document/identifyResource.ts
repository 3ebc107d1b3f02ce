import type { JsonObject, JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { getIdKeyword, identifyDraft, ignoresReferenceSiblings, type SchemaDraft } from './drafts';
import type { DialectsByDraft } from './keywordSyntax';
import { decodeFragment, resolveUri } from './resolveUri';
import type { SchemaNode, SchemaResource } from './SchemaNode';

/** The retrieval URI, and the draft of a document without `$schema`. */
export type DocumentOrigin = { uri: string; draft: SchemaDraft };

export function createResource(
  rootSchema: JsonValue,
  { uri, draft }: DocumentOrigin,
  dialects: DialectsByDraft,
): SchemaResource {
  const dialect = dialects[draft];
  return { uri, draft, dialect, rootSchema, anchors: new Map(), dynamicAnchors: new Map() };
}

function findDeclaredDraft(
  schemaUri: JsonValue | undefined,
  { draft, dialect }: SchemaResource,
): SchemaDraft | null {
  return dialect.$schema?.role === 'identifier' ? identifyDraft(schemaUri, draft) : null;
}

/**
 * From OpenAPI 3.1 on, an outermost schema of a description selects its draft without an `$id`.
 * Returns the resource of the description, read in that draft.
 */
export function selectEmbeddedDraft(
  schema: JsonObject,
  description: SchemaResource,
  dialects: DialectsByDraft,
): SchemaResource {
  const schemaUri = schema.$schema ?? (description.rootSchema as JsonObject).jsonSchemaDialect;
  const draft = findDeclaredDraft(schemaUri, description) ?? description.draft;
  return draft === description.draft
    ? description
    : { ...description, draft, dialect: dialects[draft] };
}

/**
 * Returns the resource that `schema` starts, or `enclosing` when it starts none. The document root
 * always starts one.
 */
export function identifyResource(
  schema: JsonObject,
  enclosing: SchemaResource,
  isRoot: boolean,
  dialects: DialectsByDraft,
): SchemaResource {
  const declaredDraft = findDeclaredDraft(schema.$schema, enclosing);
  const draft = declaredDraft ?? enclosing.draft;
  const idKeyword = getIdKeyword(draft);
  const id = dialects[draft][idKeyword]?.role === 'identifier' ? schema[idKeyword] : undefined;
  // The `$id` of a whole file is its retrieval URI, so it holds even beside `$ref`.
  const isFile = isRoot || declaredDraft !== null;
  const isIdIgnored = !isFile && schema.$ref !== undefined && ignoresReferenceSiblings(draft);
  const uri =
    typeof id === 'string' && !isIdIgnored
      ? (resolveUri(enclosing.uri, id)?.uri ?? id)
      : enclosing.uri;
  if (uri === enclosing.uri && !isRoot) {
    return enclosing;
  }
  return createResource(schema, { uri, draft }, dialects);
}

/** Returns the plain name that an identifier keyword gives to `node`, or null. */
function getAnchorName(node: SchemaNode, keyword: string, value: JsonValue): string | null {
  if (keyword === '$recursiveAnchor') {
    return value === true && node.schema === node.resource.rootSchema ? '' : null;
  }
  if (typeof value !== 'string') {
    return null;
  }
  if (keyword === '$anchor' || keyword === '$dynamicAnchor') {
    return value;
  }
  // Before 2019-09, the fragment of `$id` is an anchor.
  const { draft } = node.resource;
  if (keyword !== getIdKeyword(draft) || !ignoresReferenceSiblings(draft)) {
    return null;
  }
  const name = decodeFragment(value.split('#')[1] ?? '');
  return name === null || name === '' || name.startsWith('/') ? null : name;
}

/** Adds the anchor that an identifier keyword of `node` declares, if any, to its resource. */
export function indexAnchor(node: SchemaNode, keyword: string, value: JsonValue): void {
  const name = getAnchorName(node, keyword, value);
  if (name === null) {
    return;
  }
  const { anchors, dynamicAnchors } = node.resource;
  const first = anchors.get(name);
  if (first === undefined) {
    anchors.set(name, node);
  } else if (first !== null && !areValuesEqual(first.schema, node.schema)) {
    anchors.set(name, null);
  }
  if (keyword === '$dynamicAnchor' || keyword === '$recursiveAnchor') {
    dynamicAnchors.set(name, node);
  }
}
