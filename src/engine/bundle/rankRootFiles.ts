import { DEFAULT_DRAFT } from '../schema/document/drafts';
import { hasRootAssertion } from '../schema/query/hasRootAssertion';
import { createFileFinder, type FileFinder } from './createFileFinder';
import { loadSchemaFile, type LoadedFile } from './loadSchemaFile';
import type { SchemaFile } from './types';

function findDependencies(file: LoadedFile, findFile: FileFinder): Set<LoadedFile> {
  const dependencies = new Set<LoadedFile>();
  for (const { node, value, target } of file.document?.references ?? []) {
    const match = target === null ? findFile(file, node.resource.uri, value.split('#')[0]) : null;
    if (match !== null && typeof match !== 'string' && match.file !== file) {
      dependencies.add(match.file);
    }
  }
  return dependencies;
}

/**
 * Returns every file name, the likeliest root first: a schema that no other file refers to, and
 * that refers to many. Ties keep the order of `files`.
 */
export function rankRootFiles(files: SchemaFile[]): string[] {
  const loadedFiles = files.map(file => loadSchemaFile(file, DEFAULT_DRAFT));
  const findFile = createFileFinder(loadedFiles);
  const dependentCounts = new Map<LoadedFile, number>();
  const candidates = loadedFiles.map((file, index) => {
    const dependencies = findDependencies(file, findFile);
    dependencies.forEach(target =>
      dependentCounts.set(target, (dependentCounts.get(target) ?? 0) + 1),
    );
    const isSchema = file.document !== null && hasRootAssertion(file.document);
    return { file, index, isSchema, dependencyCount: dependencies.size };
  });
  return candidates
    .sort(
      (left, right) =>
        Number(right.isSchema) - Number(left.isSchema) ||
        (dependentCounts.get(left.file) ?? 0) - (dependentCounts.get(right.file) ?? 0) ||
        right.dependencyCount - left.dependencyCount ||
        left.index - right.index,
    )
    .map(({ file }) => file.name);
}
