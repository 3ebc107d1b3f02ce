import { buildInsertContent } from '../../database/contentRepository';
import { createSizeError } from '../../formats/assertSize';
import { isDocumentEntry, PATCH_RUN_SECTION } from '../../formats/package/layout';
import { createNotUtf8Error } from '../../formats/package/parseRecord';
import type { NamedBytes } from '../../formats/zip/types';
import { LIMITS } from '../../models/limits';
import type { Payload } from '../../models/payload';
import { createContent } from '../content/createContent';
import type { ThunkContext } from '../core/createThunkContext';
import { preparePayloads } from '../payloads/preparePayloads';
import type { PackageReader } from './createPackageReader';

/** What the app computed from the bytes of a payload or a schema. */
export type StagedDocument = Pick<Payload, 'sha256' | 'sizeBytes'> & {
  /** Null for a description that is too large to be a payload. */
  inspection: Payload['inspection'] | null;
};

/**
 * The texts that have an entry of their own. Records refer only to these and to the texts of a
 * stream, never to other content in the database, so a package opens the same way on every device.
 */
export type StagedContents = {
  documentsByEntry: Map<string, StagedDocument>;
  documentsBySha: Map<string, StagedDocument>;
  patchContentShas: Set<string>;
};

export async function stageContents(
  context: ThunkContext,
  reader: PackageReader,
): Promise<StagedContents> {
  const contents: StagedContents = {
    documentsByEntry: new Map(),
    documentsBySha: new Map(),
    patchContentShas: new Set(),
  };
  for await (const files of reader.readContentEntries()) {
    const documentFiles = files.filter(file => isDocumentEntry(file.name));
    (await stageDocuments(context, documentFiles)).forEach((document, index) => {
      contents.documentsByEntry.set(documentFiles[index].name, document);
      contents.documentsBySha.set(document.sha256, document);
    });
    const patchFiles = files.filter(file =>
      file.name.startsWith(PATCH_RUN_SECTION.contentDirectory),
    );
    for (const sha256 of await stagePatchContents(context, patchFiles)) {
      contents.patchContentShas.add(sha256);
    }
  }
  return contents;
}

async function stageLargeDescription(
  context: ThunkContext,
  { name, bytes }: NamedBytes,
): Promise<StagedDocument> {
  const [isDescription] = await context.engineWorker.runTask('identifyDescriptions', [bytes]);
  if (!isDescription) {
    throw createSizeError(name, bytes.length, LIMITS.documentBytes);
  }
  const content = createContent(context, bytes);
  await context.database.runBatch([buildInsertContent(content)]);
  return { sha256: content.sha256, sizeBytes: bytes.length, inspection: null };
}

/** Parses, hashes and stages one chunk of payloads or schemas. A large file is alone in its chunk. */
export async function stageDocuments(
  context: ThunkContext,
  files: NamedBytes[],
): Promise<StagedDocument[]> {
  if (files.length === 1 && files[0].bytes.length > LIMITS.documentBytes) {
    return [await stageLargeDescription(context, files[0])];
  }
  const sources = files.map(({ name, bytes }) => ({ id: name, fileName: name, bytes }));
  const documents = (await preparePayloads(context, sources)).map((prepared, index) => {
    if (prepared === null) {
      throw createNotUtf8Error(files[index].name);
    }
    return prepared;
  });
  await context.database.runBatch(documents.map(document => document.insertContent));
  return documents.map(document => document.payload);
}

/** Hashes and stages one chunk of patches, inverses or operation records. */
export async function stagePatchContents(
  context: ThunkContext,
  files: NamedBytes[],
): Promise<string[]> {
  const invalidName = await context.engineWorker.runTask('findNonUtf8FileName', files);
  if (invalidName !== null) {
    throw createNotUtf8Error(invalidName);
  }
  const contents = files.map(file => createContent(context, file.bytes));
  await context.database.runBatch(contents.map(buildInsertContent));
  return contents.map(content => content.sha256);
}
