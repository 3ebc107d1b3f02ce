import type { JsonObject, JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { isJsonObject } from '../../json/values/isJsonObject';
import { getChildValue } from '../../pointer/getValueAtPointer';
import { parsePointer } from '../../pointer/parsePointer';
import type { ChildKey } from '../types';
import { DEFAULT_DRAFT } from './drafts';
import { findMetaschema } from './findMetaschema';
import {
  createResource,
  identifyResource,
  indexAnchor,
  type DocumentOrigin,
} from './identifyResource';
import type { DialectsByDraft, ValueForm } from './keywordSyntax';
import { decodeFragment, resolveUri } from './resolveUri';
import { isSchema, type SchemaNode, type SchemaResource } from './SchemaNode';

/** One reference keyword. `target` is null unless the document has exactly one. */
export type SchemaReference = {
  node: SchemaNode;
  keyword: string;
  value: string;
  target: SchemaNode | null;
};

export type SchemaDocument = {
  dialects: DialectsByDraft;
  root: SchemaNode;
  /**
   * Every subschema that is an object, parents first, including the reference targets that are
   * outside schema positions. Such a node is unique; one for `true` or `false` is made on demand.
   */
  nodes: SchemaNode[];
  /** By URI. Of two resources with the same URI, the first is listed. */
  resources: Map<string, SchemaResource>;
  references: SchemaReference[];
  /** Returns the node at a JSON Pointer, or null when no object or boolean is there. */
  findNode(pointer: string): SchemaNode | null;
  /** Returns the subschema that `keyword` holds, at `key` if it holds several. It must exist. */
  getSubschema(node: SchemaNode, keyword: string, key?: ChildKey): SchemaNode;
  /** Resolves the value of a `$ref` that stands in `node`. */
  resolveReference(node: SchemaNode, reference: string): SchemaNode | null;
};

type DocumentOptions = Partial<DocumentOrigin> & {
  /**
   * Adds each standard metaschema that is referred to, below the root and with its URI as the path.
   * Otherwise the document has only what its text has, and does not list such references.
   */
  embedsMetaschemas?: boolean;
};

/** Indexes a parsed schema. It accepts any value: `compileSchema` reports what is malformed. */
export function createSchemaDocument(
  rootSchema: JsonValue,
  dialects: DialectsByDraft,
  { uri = '', draft = DEFAULT_DRAFT, embedsMetaschemas = false }: DocumentOptions = {},
): SchemaDocument {
  const origin = { uri, draft };
  const nodes: SchemaNode[] = [];
  const nodesBySchema = new Map<JsonValue, SchemaNode>();
  const resources = new Map<string, SchemaResource>();
  const ambiguousUris = new Set<string>();
  const references: SchemaReference[] = [];
  const targetsByResource = new Map<SchemaResource, Map<string, SchemaNode | null>>();

  function createNode(schema: JsonValue, parent: SchemaNode | null, path: string[]): SchemaNode {
    const enclosing = parent?.resource ?? createResource(rootSchema, origin, dialects);
    const node = { schema, parent, path, resource: enclosing };
    if (!isJsonObject(schema)) {
      return node;
    }
    if (parent === null || schema.$id !== undefined || schema.id !== undefined) {
      node.resource = identifyResource(schema, enclosing, parent === null, dialects);
      indexResource(node.resource);
    }
    nodes.push(node);
    nodesBySchema.set(schema, node);
    indexKeywords(node, schema);
    return node;
  }

  function indexResource(resource: SchemaResource): void {
    const first = resources.get(resource.uri);
    if (first === undefined) {
      resources.set(resource.uri, resource);
    } else if (!areValuesEqual(first.rootSchema, resource.rootSchema)) {
      ambiguousUris.add(resource.uri);
    }
  }

  function indexKeywords(node: SchemaNode, schema: JsonObject): void {
    const { dialect } = node.resource;
    for (const keyword in schema) {
      const syntax = dialect[keyword];
      const value = schema[keyword];
      if (syntax === undefined || syntax.role === 'annotation') {
        continue;
      }
      if (typeof value === 'object') {
        indexSubschemas(node, keyword, value, syntax.valueForm);
      } else if (typeof value === 'string' && syntax.valueForm.isReference) {
        indexReference({ node, keyword, value, target: null });
      } else if (syntax.role === 'identifier') {
        indexAnchor(node, keyword, value);
      }
    }
  }

  function indexReference(reference: SchemaReference): void {
    if (embedsMetaschemas || findMetaschema(reference.value) === undefined) {
      references.push(reference);
    }
  }

  function embedMetaschema(metaschemaUri: string): SchemaNode | undefined {
    const schema = embedsMetaschemas ? findMetaschema(metaschemaUri) : undefined;
    return schema && getNode(schema, root, [metaschemaUri]);
  }

  function indexSubschemas(
    node: SchemaNode,
    keyword: string,
    value: JsonValue,
    form: ValueForm,
  ): void {
    form.forEachSubschema?.(value, (subschema, key) => {
      getNode(subschema, node, key === null ? [keyword] : [keyword, key]);
    });
  }

  function getNode(schema: JsonValue, parent: SchemaNode, path: string[]): SchemaNode {
    return nodesBySchema.get(schema) ?? createNode(schema, parent, path);
  }

  function findDescendant(start: SchemaNode, pointer: string): SchemaNode | null {
    const tokens = parsePointer(pointer);
    if (tokens === null) {
      return null;
    }
    let ancestor = start;
    let path: string[] = [];
    let value: JsonValue | undefined = start.schema;
    for (const token of tokens) {
      value = getChildValue(value, token);
      if (value === undefined) {
        return null;
      }
      const node = nodesBySchema.get(value);
      path = node === undefined ? path.concat(token) : [];
      ancestor = node ?? ancestor;
    }
    if (path.length === 0) {
      return ancestor;
    }
    return isSchema(value) ? getNode(value, ancestor, path) : null;
  }

  function findTarget(base: SchemaResource, reference: string): SchemaNode | null {
    const resolved = resolveUri(base.uri, reference);
    const fragment = resolved && decodeFragment(resolved.fragment);
    if (resolved === null || fragment === null) {
      return null;
    }
    const resource =
      resolved.uri === base.uri
        ? base
        : (resources.get(resolved.uri) ?? embedMetaschema(resolved.uri)?.resource);
    if (resource === undefined || (resource !== base && ambiguousUris.has(resolved.uri))) {
      return null;
    }
    if (fragment === '' || fragment.startsWith('/')) {
      return findDescendant(nodesBySchema.get(resource.rootSchema) ?? root, fragment);
    }
    return resource.anchors.get(fragment) ?? null;
  }

  function resolveReference({ resource }: SchemaNode, reference: string): SchemaNode | null {
    const targets = targetsByResource.get(resource) ?? new Map<string, SchemaNode | null>();
    let target = targets.get(reference);
    if (target === undefined) {
      target = findTarget(resource, reference);
      targetsByResource.set(resource, targets.set(reference, target));
    }
    return target;
  }

  function getSubschema(node: SchemaNode, keyword: string, key?: ChildKey): SchemaNode {
    const value = (node.schema as JsonObject)[keyword];
    return key === undefined
      ? getNode(value, node, [keyword])
      : getNode((value as JsonObject)[key], node, [keyword, String(key)]);
  }

  function findNode(pointer: string): SchemaNode | null {
    const node = findDescendant(root, pointer);
    const firstToken = node === null ? parsePointer(pointer)?.[0] : undefined;
    const metaschemaNode = nodesBySchema.get(findMetaschema(firstToken ?? '') ?? null);
    return metaschemaNode ? findDescendant(metaschemaNode, pointer.replace(/^\/[^/]*/, '')) : node;
  }

  const root = createNode(rootSchema, null, []);
  if (!resources.has(origin.uri)) {
    resources.set(origin.uri, root.resource);
  }
  // A target outside the schema positions is indexed when it is found, which extends this list.
  for (let index = 0; index < references.length; index++) {
    references[index].target = resolveReference(references[index].node, references[index].value);
  }

  return { dialects, root, nodes, resources, references, findNode, getSubschema, resolveReference };
}
