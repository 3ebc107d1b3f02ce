import { getOrInsert } from '../../collections';
import type { JsonObject, JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { isJsonObject } from '../../json/values/isJsonObject';
import { getChildValue } from '../../pointer/getValueAtPointer';
import { parsePointer } from '../../pointer/parsePointer';
import type { ChildKey } from '../types';
import { DEFAULT_DRAFT, isOpenApiDraft } from './drafts';
import { findMetaschema } from './findMetaschema';
import {
  createResource,
  identifyResource,
  indexAnchor,
  selectEmbeddedDraft,
  type DocumentOrigin,
} from './identifyResource';
import type { ConvertedNode, DialectsByDraft, ValueForm } from './keywordSyntax';
import { listComponentPointers } from './listComponentPointers';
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
  /** Adds a node at the location of `node`, with its own schema object and the same subschemas. */
  copyNode(node: SchemaNode): SchemaNode;
  /** Sets the target of every reference again, after nodes were added or retargeted. */
  linkReferences(): void;
};

type DocumentOptions = Partial<DocumentOrigin> & {
  /**
   * Adds each standard metaschema that is referred to, below the root and with its URI as the path.
   * Otherwise the document has only what its text has, and does not list such references.
   */
  embedsMetaschemas?: boolean;
  /**
   * Makes the root an API description, which is no schema and is not among `nodes`. Its schemas are
   * its components and those at these pointers.
   */
  entryPointers?: string[];
};

/** Indexes a parsed schema. It accepts any value: `compileSchema` reports what is malformed. */
export function createSchemaDocument(
  rootSchema: JsonValue,
  dialects: DialectsByDraft,
  {
    uri = '',
    draft = DEFAULT_DRAFT,
    embedsMetaschemas = false,
    entryPointers,
  }: DocumentOptions = {},
): SchemaDocument {
  const origin = { uri, draft };
  const nodes: SchemaNode[] = [];
  const nodesBySchema = new Map<JsonValue, SchemaNode>();
  const nodesByPointer = new Map<string, SchemaNode | null>();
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
    if (parent?.parent === null && isOpenApiDraft(enclosing.draft)) {
      node.resource = selectEmbeddedDraft(schema, enclosing, dialects);
    }
    if (parent === null || schema.$id !== undefined || schema.id !== undefined) {
      node.resource = identifyResource(schema, node.resource, parent === null, dialects);
      indexResource(node.resource);
    }
    for (const keyword in schema) {
      node.resource.dialect[keyword]?.convert?.(node as ConvertedNode, keyword);
    }
    return indexNode(node, schema);
  }

  /** `key` is the object by which the node's parent holds it. */
  function indexNode(node: SchemaNode, key: JsonObject): SchemaNode {
    nodes.push(node);
    nodesBySchema.set(key, node);
    indexKeywords(node, node.schema as JsonObject);
    return node;
  }

  function copyNode(node: SchemaNode): SchemaNode {
    const schema = Object.fromEntries(Object.entries(node.schema as JsonObject));
    return indexNode({ ...node, schema, original: undefined }, schema);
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

  /** `pointer` refers to the text, so this reads no effective schema. */
  function findDescendant(
    { rootSchema: start }: SchemaResource,
    pointer: string,
  ): SchemaNode | null {
    const tokens = parsePointer(pointer);
    if (tokens === null) {
      return null;
    }
    let ancestor = nodesBySchema.get(start) ?? root;
    let pathStart = 0;
    let value: JsonValue | undefined = start;
    for (let index = 0; index < tokens.length; index++) {
      value = getChildValue(value, tokens[index]);
      if (value === undefined) {
        return null;
      }
      const node = nodesBySchema.get(value);
      if (node !== undefined) {
        ancestor = node;
        pathStart = index + 1;
      }
    }
    if (pathStart === tokens.length) {
      return ancestor;
    }
    return isSchema(value) ? getNode(value, ancestor, tokens.slice(pathStart)) : null;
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
      return findDescendant(resource, fragment);
    }
    return resource.anchors.get(fragment) ?? null;
  }

  /** Beside an `$id`, authors still mean the description by `#/components/…`. */
  function findTargetInDescription(reference: string): SchemaNode | null {
    return isOpenApiDraft(root.resource.draft) && reference.startsWith('#/')
      ? findTarget(root.resource, reference)
      : null;
  }

  function resolveReference(node: SchemaNode, reference: string): SchemaNode | null {
    const { resource, referenceTarget } = node;
    if (referenceTarget !== undefined && reference === (node.schema as JsonObject).$ref) {
      return referenceTarget;
    }
    const targets = targetsByResource.get(resource) ?? new Map<string, SchemaNode | null>();
    let target = targets.get(reference);
    if (target === undefined) {
      target = findTarget(resource, reference) ?? findTargetInDescription(reference);
      // The root of a description is no schema.
      target = entryPointers && target === root ? null : target;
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
    return getOrInsert(nodesByPointer, pointer, () => resolvePointer(pointer));
  }

  function resolvePointer(pointer: string): SchemaNode | null {
    const node = findDescendant(root.resource, pointer);
    const firstToken = node === null ? parsePointer(pointer)?.[0] : undefined;
    const metaschema = nodesBySchema.get(findMetaschema(firstToken ?? '') ?? null)?.resource;
    return metaschema ? findDescendant(metaschema, pointer.replace(/^\/[^/]*/, '')) : node;
  }

  function linkReferences(): void {
    // A target outside the schema positions is indexed when it is found, which extends this list.
    for (let index = 0; index < references.length; index++) {
      references[index].target = resolveReference(references[index].node, references[index].value);
    }
  }

  const root: SchemaNode = entryPointers
    ? {
        schema: rootSchema,
        parent: null,
        path: [],
        resource: createResource(rootSchema, origin, dialects),
      }
    : createNode(rootSchema, null, []);
  if (!resources.has(origin.uri)) {
    resources.set(origin.uri, root.resource);
  }
  if (isOpenApiDraft(root.resource.draft)) {
    // A component can be reached by its `$id`, an anchor or a discriminator, and not only by pointer.
    listComponentPointers(rootSchema, root.resource.draft).forEach(findNode);
  }
  entryPointers?.forEach(findNode);
  linkReferences();

  return {
    dialects,
    root,
    nodes,
    resources,
    references,
    findNode,
    getSubschema,
    resolveReference,
    copyNode,
    linkReferences,
  };
}
