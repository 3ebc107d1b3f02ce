import { getOrInsert } from '../collections';
import type { SchemaReference } from '../schema/document/createSchemaDocument';
import type { SchemaNode } from '../schema/document/SchemaNode';
import type { FileFinder } from './createFileFinder';
import type { ParsedFile } from './loadSchemaFile';
import type { FileParseError, MissingReference } from './types';

export type Link = { reference: SchemaReference; targetFile: ParsedFile; target: SchemaNode };

type LinkedFiles = {
  /** Every reachable file with its resolved references, the root first. */
  linksByFile: Map<ParsedFile, Link[]>;
  missingReferences: MissingReference[];
  parseErrors: FileParseError[];
};

/** Resolves the references of `root` and of every file that they reach. */
export function linkFiles(root: ParsedFile, findFile: FileFinder): LinkedFiles {
  const linksByFile = new Map<ParsedFile, Link[]>();
  const missingByKey = new Map<string, MissingReference>();
  const parseErrorsByName = new Map<string, FileParseError>();
  const queue: { file: ParsedFile; reference: SchemaReference }[] = [];
  const queuedCounts = new Map<ParsedFile, number>();

  /** A document gains references when a target outside its schema positions is resolved. */
  function enqueueReferences(file: ParsedFile): void {
    const { references } = file.document;
    references
      .slice(queuedCounts.get(file) ?? 0)
      .forEach(reference => queue.push({ file, reference }));
    queuedCounts.set(file, references.length);
    getOrInsert(linksByFile, file, () => []);
  }

  function reportMissing(missing: MissingReference): null {
    missingByKey.set(JSON.stringify(missing), missing);
    return null;
  }

  function resolveLink(file: ParsedFile, reference: SchemaReference): Link | null {
    const { node, value } = reference;
    const origin = { fileName: file.name, reference: value };
    const localTarget = file.document.resolveReference(node, value);
    if (localTarget !== null) {
      return { reference, targetFile: file, target: localTarget };
    }
    const location = value.split('#')[0];
    const match = location === '' ? 'missingTarget' : findFile(file, node.resource.uri, location);
    if (typeof match === 'string') {
      return reportMissing({ ...origin, cause: match });
    }
    const targetFile = match.file;
    if (targetFile.document === null) {
      parseErrorsByName.set(targetFile.name, targetFile.parseError);
      return null;
    }
    const { document } = targetFile;
    const resource = document.resources.get(match.resourceUri) ?? document.root.resource;
    const fragment = `#${value.slice(location.length + 1)}`;
    const target = document.resolveReference({ ...document.root, resource }, fragment);
    return target === null
      ? reportMissing({ ...origin, cause: 'missingTarget' })
      : { reference, targetFile, target };
  }

  enqueueReferences(root);
  for (let index = 0; index < queue.length; index++) {
    const { file, reference } = queue[index];
    const link = resolveLink(file, reference);
    if (link !== null) {
      linksByFile.get(file)?.push(link);
      enqueueReferences(link.targetFile);
    }
  }
  return {
    linksByFile,
    missingReferences: Array.from(missingByKey.values()),
    parseErrors: Array.from(parseErrorsByName.values()),
  };
}
