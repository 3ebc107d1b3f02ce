// docs/package-format.md describes these entries.

export const PACKAGE_EXTENSION = 'jsonforge';
export const FORMAT_VERSION = 1;

export const MANIFEST_ENTRY = 'manifest.json';
export const SCHEMA_ENTRIES = { baseline: 'baseline.json', candidate: 'candidate.json' } as const;
export const SNAPSHOTS_ENTRY = 'snapshots.json';
export const PATCH_RUNS_ENTRY = 'patchruns.json';

export const CORPUS_DIRECTORY = 'corpus/';
export const SNAPSHOT_CORPUS_DIRECTORY = 'snapshots/';
export const SNAPSHOT_CONTENT_DIRECTORY = 'snapshot-content/';
export const PATCH_TARGETS_DIRECTORY = 'patchruns/';
export const PATCH_CONTENT_DIRECTORY = 'patch-content/';

export function getContentEntryName(directory: string, sha256: string): string {
  return `${directory}${sha256}.json`;
}

/** Payloads and schemas, which have the document size limit and are parsed on import. */
export function isDocumentEntry(entryName: string): boolean {
  return (
    entryName.startsWith(CORPUS_DIRECTORY) ||
    entryName.startsWith(SNAPSHOT_CONTENT_DIRECTORY) ||
    entryName === SCHEMA_ENTRIES.baseline ||
    entryName === SCHEMA_ENTRIES.candidate
  );
}

/** Entries that describe the project and refer to the others. */
export function isRecordEntry(entryName: string): boolean {
  return (
    entryName.startsWith(SNAPSHOT_CORPUS_DIRECTORY) ||
    entryName.startsWith(PATCH_TARGETS_DIRECTORY) ||
    entryName === MANIFEST_ENTRY ||
    entryName === SNAPSHOTS_ENTRY ||
    entryName === PATCH_RUNS_ENTRY
  );
}
