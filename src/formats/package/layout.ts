// docs/package-format.md describes these entries.

export const PACKAGE_EXTENSION = 'jsonforge';

/**
 * Version 1 has an entry for each text of the history. Version 2 joins them into streams. Version 3
 * has the entries of version 2, and a role or a description that an earlier reader would misread.
 * Version 4 adds recipes and their runs, which an earlier reader would drop. Version 5 adds
 * reviews, and version 6 the record of a scan, for the same reason.
 */
export const FORMAT_VERSIONS = [1, 2, 3, 4, 5, 6] as const;
export type FormatVersion = (typeof FORMAT_VERSIONS)[number];

export const MANIFEST_ENTRY = 'manifest.json';
export const SCHEMA_ENTRIES = { baseline: 'baseline.json', candidate: 'candidate.json' } as const;
export const CORPUS_DIRECTORY = 'corpus/';
export const RECIPE_DIRECTORY = 'recipes/';

/** The entries of the snapshots or of the patch runs. Rows are payloads or targets. */
export type HistorySection = {
  indexEntry: string;
  /** Holds the rows of each record in version 1, and the parts of the stream in later ones. */
  directory: string;
  /** Version 1 only. */
  contentDirectory: string;
  /** The member of a version 1 record that names the entry with its rows. */
  rowsEntryMember: string;
  /** The member of a stream's record that holds its rows. */
  rowsMember: string;
};

export const SNAPSHOT_SECTION: HistorySection = {
  indexEntry: 'snapshots.json',
  directory: 'snapshots/',
  contentDirectory: 'snapshot-content/',
  rowsEntryMember: 'corpusEntry',
  rowsMember: 'corpus',
};

export const PATCH_RUN_SECTION: HistorySection = {
  indexEntry: 'patchruns.json',
  directory: 'patchruns/',
  contentDirectory: 'patch-content/',
  rowsEntryMember: 'targetsEntry',
  rowsMember: 'targets',
};

export function getContentEntryName(directory: string, sha256: string): string {
  return `${directory}${sha256}.json`;
}

export function isSchemaEntry(entryName: string): boolean {
  return entryName === SCHEMA_ENTRIES.baseline || entryName === SCHEMA_ENTRIES.candidate;
}

/** Payloads and schemas, which are parsed on import. */
export function isDocumentEntry(entryName: string): boolean {
  return (
    entryName.startsWith(CORPUS_DIRECTORY) ||
    entryName.startsWith(SNAPSHOT_SECTION.contentDirectory) ||
    isSchemaEntry(entryName)
  );
}

/** Entries that describe the project and refer to the others. */
export function isRecordEntry(entryName: string): boolean {
  return (
    entryName === MANIFEST_ENTRY ||
    entryName.startsWith(RECIPE_DIRECTORY) ||
    [SNAPSHOT_SECTION, PATCH_RUN_SECTION].some(
      ({ indexEntry, directory }) => entryName === indexEntry || entryName.startsWith(directory),
    )
  );
}
