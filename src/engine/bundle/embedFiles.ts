import type { JsonObject } from '../json/types';
import { hasMember } from '../json/values/hasMember';
import { formatPointer } from '../pointer/formatPointer';
import {
  formatMetaschemaUri,
  getIdKeyword,
  identifyDraft,
  type SchemaDraft,
} from '../schema/document/drafts';
import { getDynamicAnchorName, isDynamicReference } from '../schema/document/getDynamicAnchorName';
import { encodeFragment } from '../schema/document/resolveUri';
import {
  getKeywordSyntax,
  getNodePointer,
  type SchemaNode,
  type SchemaResource,
} from '../schema/document/SchemaNode';
import { assignDefinitionNames } from './assignDefinitionNames';
import { editMembers, type MemberEdit } from './editMembers';
import type { Link } from './linkFiles';
import type { ParsedFile } from './loadSchemaFile';
import { findCollections, formatCollection, getPointerInCollection } from './schemaCollections';

/** A resource that keeps an `$id` in the bundle. `pointer` is its location there. */
type BundledResource = { id: string; pointer: string };

/** Resource boundaries affect the meaning only through the draft and the dynamic scope. */
function dependsOnResources({ document }: ParsedFile, rootDraft: SchemaDraft): boolean {
  return (
    document.references.some(({ keyword }) => isDynamicReference(keyword)) ||
    document.nodes.some(({ schema }) => {
      const { $schema } = schema as JsonObject;
      return $schema !== undefined && identifyDraft($schema) !== rootDraft;
    })
  );
}

/**
 * Embeds each file under the root's `$defs` and rewrites every reference as a JSON Pointer. The
 * result is one resource, unless the boundaries matter: then each resource gets a generated `$id`.
 */
export function embedFiles(root: ParsedFile, linksByFile: Map<ParsedFile, Link[]>): string {
  const files = Array.from(linksByFile.keys());
  const rootNode = root.document.root;
  const definitionNames = assignDefinitionNames(root, files.slice(1));
  const keepsResources = files.some(file => dependsOnResources(file, rootNode.resource.draft));
  const resources = new Map<SchemaResource, BundledResource>();
  // A collection loses its root object, so it cannot stay a resource.
  const collections = findCollections(
    keepsResources ? [] : Array.from(linksByFile.values()).flat(),
    root,
  );

  function getBundlePointer(file: ParsedFile, node: SchemaNode): string {
    const name = definitionNames.get(file);
    const pointer = collections.has(file) ? getPointerInCollection(node) : getNodePointer(node);
    return (name === undefined ? '' : formatPointer(['$defs', name])) + pointer;
  }

  function formatReference({ reference, targetFile, target }: Link): string {
    if (reference.keyword === '$recursiveRef') {
      return reference.value;
    }
    // A file that is only `true` or `false` cannot have an `$id`, so it belongs to the root.
    const resource = resources.get(target.resource) ?? resources.get(rootNode.resource);
    const { id, pointer } = resource ?? { id: '', pointer: '' };
    const fragment = reference.value.split('#')[1] ?? '';
    const isDynamic =
      reference.keyword === '$dynamicRef' && getDynamicAnchorName(reference.value, target) !== null;
    const relativePointer = getBundlePointer(targetFile, target).slice(pointer.length);
    return `${id}#${isDynamic ? fragment : encodeFragment(relativePointer)}`;
  }

  function createSetEdit(node: SchemaNode, key: string, value: string): MemberEdit {
    return { kind: 'set', pointer: getNodePointer(node), key, valueText: JSON.stringify(value) };
  }

  function listIdentifierEdits(node: SchemaNode): MemberEdit[] {
    const schema = node.schema as JsonObject;
    const { draft, rootSchema } = node.resource;
    const keptKeywords = keepsResources || node === rootNode ? ['$schema', '$dynamicAnchor'] : [];
    const edits = Object.keys(schema)
      .filter(key => typeof schema[key] === 'string')
      .filter(
        key => getKeywordSyntax(node, key)?.role === 'identifier' && !keptKeywords.includes(key),
      )
      .filter(key => node !== rootNode || key !== getIdKeyword(draft))
      .map((key): MemberEdit => ({ kind: 'remove', pointer: getNodePointer(node), key }));
    const resource = schema === rootSchema ? resources.get(node.resource) : undefined;
    if (resource !== undefined) {
      edits.push(createSetEdit(node, getIdKeyword(draft), resource.id));
      if (schema.$schema === undefined) {
        edits.push(createSetEdit(node, '$schema', formatMetaschemaUri(draft)));
      }
    }
    return edits;
  }

  function rewriteFile(file: ParsedFile): string {
    const referenceEdits = (linksByFile.get(file) ?? []).map(link =>
      createSetEdit(link.reference.node, link.reference.keyword, formatReference(link)),
    );
    const identifierEdits = file.document.nodes.flatMap(listIdentifierEdits);
    const text = editMembers(file.text, referenceEdits.concat(identifierEdits));
    const entryPointers = collections.get(file);
    return entryPointers === undefined ? text : formatCollection(text, entryPointers);
  }

  for (const file of keepsResources ? files : []) {
    for (const node of file.document.nodes) {
      if (node.schema === node.resource.rootSchema) {
        const id = `urn:schemaproof:resource:${resources.size + 1}`;
        resources.set(node.resource, { id, pointer: getBundlePointer(file, node) });
      }
    }
  }

  const definitionEdits = Array.from(definitionNames, ([file, key]): MemberEdit => ({
    kind: 'set',
    pointer: '/$defs',
    key,
    valueText: rewriteFile(file),
  }));
  const needsDefinitions = files.length > 1 && !hasMember(rootNode.schema, '$defs');
  const rootText = editMembers(
    rewriteFile(root),
    needsDefinitions ? [{ kind: 'set', pointer: '', key: '$defs', valueText: '{}' }] : [],
  );
  return editMembers(rootText, definitionEdits);
}
