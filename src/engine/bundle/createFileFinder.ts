import { countCommonPrefix, getOrInsert } from '../collections';
import { resolveUri } from '../schema/document/resolveUri';
import { arePathsCompatible, getUriKey, isAbsoluteUri, listSegmentsFromEnd } from './fileNames';
import type { LoadedFile } from './loadSchemaFile';

/** `resourceUri` identifies the resource within `file` that a fragment applies to. */
type FileMatch = { file: LoadedFile; resourceUri: string };

/** `location` is a reference without its fragment, and `baseUri` is its base in `source`. */
export type FileFinder = (
  source: LoadedFile,
  baseUri: string,
  location: string,
) => FileMatch | 'missingFile' | 'ambiguousFile';

function addMatch(index: Map<string, FileMatch[]>, key: string, match: FileMatch): void {
  getOrInsert(index, key, () => []).push(match);
}

function isUnambiguous(matches: FileMatch[]): boolean {
  return matches.length > 0 && matches.every(({ file }) => file.text === matches[0].file.text);
}

/** Finds a file by `$id`, then by relative path, then by the longest common path suffix. */
export function createFileFinder(files: LoadedFile[]): FileFinder {
  const matchesById = new Map<string, FileMatch[]>();
  const matchesByUri = new Map<string, FileMatch[]>();
  const matchesByBaseName = new Map<string, FileMatch[]>();
  /** The longest path under which each file has been found by its suffix. */
  const assumedPathsByFile = new Map<LoadedFile, string[]>();

  for (const file of files) {
    const match = { file, resourceUri: file.uri };
    addMatch(matchesByUri, getUriKey(file.uri), match);
    if (!isAbsoluteUri(file.name)) {
      addMatch(matchesByBaseName, listSegmentsFromEnd(file.name)[0] ?? '', match);
    }
    file.document?.resources.forEach((_resource, resourceUri) =>
      addMatch(matchesById, getUriKey(resourceUri), { file, resourceUri }),
    );
  }

  function findByUri(index: typeof matchesById, baseUri: string, location: string): FileMatch[] {
    const resolved = resolveUri(baseUri, location);
    return (resolved && index.get(getUriKey(resolved.uri))) ?? [];
  }

  function findBySuffix(source: LoadedFile, location: string, path: string[]): FileMatch[] {
    const candidates = (matchesByBaseName.get(path[0]) ?? [])
      .map(match => ({ match, filePath: listSegmentsFromEnd(match.file.name) }))
      .filter(({ match }) => match.file !== source)
      // The directories of a URL say nothing about the local ones.
      .filter(({ filePath }) => isAbsoluteUri(location) || arePathsCompatible(path, filePath))
      .map(({ match, filePath }) => ({ match, score: countCommonPrefix(path, filePath) }));
    const bestScore = candidates.reduce((maximum, { score }) => Math.max(maximum, score), 0);
    return candidates.filter(({ score }) => score === bestScore).map(({ match }) => match);
  }

  return (source, baseUri, location) => {
    const exactMatches = [
      findByUri(matchesById, baseUri, location),
      findByUri(matchesByUri, baseUri, location),
      findByUri(matchesByUri, source.uri, location),
    ];
    if (exactMatches.some(matches => matches.length > 0)) {
      return exactMatches.find(isUnambiguous)?.[0] ?? 'ambiguousFile';
    }
    const path = listSegmentsFromEnd(location);
    const matches = findBySuffix(source, location, path);
    if (matches.length === 0) {
      return 'missingFile';
    }
    // One `index.json` cannot stand for both `a/index.json` and `b/index.json`.
    const assumedPath = assumedPathsByFile.get(matches[0].file) ?? [];
    if (!isUnambiguous(matches) || !arePathsCompatible(path, assumedPath)) {
      return 'ambiguousFile';
    }
    assumedPathsByFile.set(matches[0].file, path.length > assumedPath.length ? path : assumedPath);
    return matches[0];
  };
}
