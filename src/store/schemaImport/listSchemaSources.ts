import { isZipFileName } from '../../formats/capture/fileNames';
import type { ZipEntry } from '../../formats/zip/types';
import { type Failure, FailureError } from '../../models/failure';
import { LIMITS } from '../../models/limits';
import type { LocalFile } from '../../services/FileService';
import type { ThunkContext } from '../core/createThunkContext';
import { listZipEntries } from '../files/readZipFile';

/** `entries` is null unless `file` is an archive. */
export type SchemaSource = { file: LocalFile; entries: ZipEntry[] | null };

type SchemaSources = {
  sources: SchemaSource[];
  fileCount: number;
  sizeBytes: number;
  skippedFiles: Failure[];
};

export function isSchemaFileName(name: string): boolean {
  return /\.(?:jsonc?|jsonschema|schema|ya?ml)$/i.test(name);
}

/** Decides from names and sizes alone which files and archive entries are read. */
export async function listSchemaSources(
  context: ThunkContext,
  files: LocalFile[],
): Promise<SchemaSources> {
  const sources: SchemaSource[] = [];
  const skippedFiles: Failure[] = [];
  const names = new Set<string>();
  let totalBytes = 0;

  /** Counts the file, or records it as skipped and returns false. */
  function tryAddFile({ name, sizeBytes }: { name: string; sizeBytes: number }): boolean {
    if (sizeBytes > LIMITS.descriptionBytes) {
      const limit = { limitName: 'descriptionBytes', actualValue: sizeBytes } as const;
      skippedFiles.push({ code: 'limitExceeded', ...limit, fileName: name });
      return false;
    }
    if (names.has(name)) {
      const reason = 'Two files have this name. Import a zip that keeps their folders instead.';
      throw new FailureError({ code: 'invalidFile', fileName: name, reason });
    }
    names.add(name);
    totalBytes += sizeBytes;
    return true;
  }

  for (const file of files) {
    if (isZipFileName(file.name)) {
      const entries = await listSchemaEntries(context, file);
      sources.push({ file, entries: entries.filter(tryAddFile) });
    } else if (tryAddFile(file)) {
      sources.push({ file, entries: null });
    }
  }
  return { sources, fileCount: names.size, sizeBytes: totalBytes, skippedFiles };
}

async function listSchemaEntries(context: ThunkContext, file: LocalFile): Promise<ZipEntry[]> {
  const entries = await listZipEntries(context, file);
  const schemaEntries = entries.filter(({ name }) => isSchemaFileName(name));
  if (schemaEntries.length === 0) {
    const reason = 'It contains no JSON or YAML files.';
    throw new FailureError({ code: 'invalidFile', fileName: file.name, reason });
  }
  return schemaEntries;
}
