import { isJsonObject } from '../json/isJsonObject';
import type { JsonObject } from '../json/types';
import { formatPointer } from '../pointer/formatPointer';
import { type Draft, getIdKeyword, identifyDraft } from '../schema/document/drafts';
import { getKeywordSyntax } from '../schema/document/keywordSyntax';
import { decodeFragment } from '../schema/document/resolveUri';
import {
  getNodePointer,
  type SchemaNode,
  type SchemaResource,
} from '../schema/document/SchemaNode';
import { editMembers, type MemberEdit } from './editMembers';
import { listSegmentsFromEnd } from './fileNames';
import type { Link } from './linkFiles';
import type { ParsedFile } from './loadSchemaFile';

/** A resource that keeps an `$id` in the bundle. `pointer` is its location there. */
type BundledResource = { id: string; pointer: string };

const IDENTIFIER_KEYWORDS = ['$schema', '$id', 'id', '$anchor', '$dynamicAnchor'];

function formatMetaschemaUri(draft: Draft): string {
  return draft.startsWith('draft-')
    ? `http://json-schema.org/${draft}/schema#`
    : `https://json-schema.org/draft/${draft}/schema`;
}

function encodeFragment(pointer: string): string {
  return encodeURI(pointer).replace(/#/g, '%23');
}

/** Gives each file a name under `$defs` that neither the root nor another file uses. */
function assignDefinitionNames(root: ParsedFile, files: ParsedFile[]): Map<ParsedFile, string> {
  const { $defs } = root.document.root.schema as JsonObject;
  const usedNames = new Set(isJsonObject($defs) ? Object.keys($defs) : []);
  const namesByFile = new Map<ParsedFile, string>();
  for (const file of files) {
    const stem = (listSegmentsFromEnd(file.name)[0] ?? 'schema').replace(/\.json$/i, '');
    let name = stem;
    for (let suffix = 2; usedNames.has(name); suffix++) {
      name = `${stem}-${suffix}`;
    }
    usedNames.add(name);
    namesByFile.set(file, name);
  }
  return namesByFile;
}

/** Resource boundaries affect the meaning only through the draft and the dynamic scope. */
function dependsOnResources({ document }: ParsedFile, rootDraft: Draft): boolean {
  return (
    document.references.some(({ keyword }) => keyword === '$dynamicRef') ||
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

  function getBundlePointer(file: ParsedFile, node: SchemaNode): string {
    const name = definitionNames.get(file);
    return (name === undefined ? '' : formatPointer(['$defs', name])) + getNodePointer(node);
  }

  function formatReference({ reference, targetFile, target }: Link): string {
    // A file that is only `true` or `false` cannot have an `$id`, so it belongs to the root.
    const resource = resources.get(target.resource) ?? resources.get(rootNode.resource);
    const { id, pointer } = resource ?? { id: '', pointer: '' };
    const fragment = reference.value.split('#')[1] ?? '';
    const isDynamic =
      reference.keyword === '$dynamicRef' &&
      target.resource.dynamicAnchors.has(decodeFragment(fragment) ?? '');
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
    const edits = IDENTIFIER_KEYWORDS.filter(key => typeof schema[key] === 'string')
      .filter(key => getKeywordSyntax(key, draft) !== null && !keptKeywords.includes(key))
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
    return editMembers(file.text, referenceEdits.concat(identifierEdits));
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
  const needsDefinitions = files.length > 1 && !Object.hasOwn(rootNode.schema as object, '$defs');
  const rootText = editMembers(
    rewriteFile(root),
    needsDefinitions ? [{ kind: 'set', pointer: '', key: '$defs', valueText: '{}' }] : [],
  );
  return editMembers(rootText, definitionEdits);
}
