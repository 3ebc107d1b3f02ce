// A file such as `{"Address": {…}, "Money": {…}}` is a collection of schemas. Embedded as it is,
// its names would be unknown keywords, so the entries in use move under `$defs`.
import { getOrInsert } from '../collections';
import { formatPointer } from '../pointer/formatPointer';
import { locatePointers } from '../pointer/locatePointer';
import { getKeywordSyntax, getNodePointer, type SchemaNode } from '../schema/document/SchemaNode';
import type { Link } from './linkFiles';
import type { ParsedFile } from './loadSchemaFile';

/** Returns the outermost subschema that contains `node`, or the root for the root itself. */
function getEntry(node: SchemaNode): SchemaNode {
  return node.parent?.parent ? getEntry(node.parent) : node;
}

function getEntryName(entryPointer: string): string {
  return entryPointer.slice(1);
}

/** Returns, for each collection that `links` refer to, the pointers of the entries in use. */
export function findCollections(links: Link[], root: ParsedFile): Map<ParsedFile, string[]> {
  const entriesByFile = new Map<ParsedFile, SchemaNode[]>();
  for (const { targetFile, target } of links) {
    getOrInsert(entriesByFile, targetFile, () => []).push(getEntry(target));
  }
  const collections = new Map<ParsedFile, string[]>();
  entriesByFile.forEach((entries, file) => {
    const isUsedAsSchema = file === root || entries.some(({ parent }) => parent === null);
    if (!isUsedAsSchema && entries.some(entry => getKeywordSyntax(entry, entry.path[0]) === null)) {
      collections.set(file, Array.from(new Set(entries.map(getNodePointer))));
    }
  });
  return collections;
}

/** Returns the pointer of `node` in the result of `formatCollection`. */
export function getPointerInCollection(node: SchemaNode): string {
  const entryPointer = getNodePointer(getEntry(node));
  const relativePointer = getNodePointer(node).slice(entryPointer.length);
  return formatPointer(['$defs', getEntryName(entryPointer)]) + relativePointer;
}

export function formatCollection(text: string, entryPointers: string[]): string {
  const members = locatePointers(text, entryPointers).map((location, index) => {
    const entryText = text.slice(location?.valueRange.startOffset, location?.valueRange.endOffset);
    return `${JSON.stringify(getEntryName(entryPointers[index]))}:${entryText}`;
  });
  return `{"$defs":{${members.join()}}}`;
}
