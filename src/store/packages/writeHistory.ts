import {
  addContentSizes,
  readContentChunks,
  readContentsBySha,
} from '../../database/contentRepository';
import type { Database } from '../../database/createDatabase';
import { assertSize } from '../../formats/assertSize';
import { concatenateBytes } from '../../formats/concatenateBytes';
import {
  encodeLinkedIndex,
  encodeLinkedRows,
  encodeStreamedRecord,
} from '../../formats/package/encodeRecords';
import { getContentEntryName } from '../../formats/package/layout';
import { MAX_ENTRY_BYTES } from '../../formats/zip/groupEntries';
import type { ZipWriter } from '../files/createZipWriter';
import { createStreamWriter } from './createStreamWriter';
import type { History } from './readHistories';

export type PackageOutput = {
  database: Database;
  writer: ZipWriter;
  /** Progress counts payloads: those of the corpus, of each snapshot and of each patch run. */
  advanceProgress(payloadCount: number): void;
};

/** Version 1: an entry for the rows of each item, and one for each text not in `writtenShas`. */
export async function writeLinkedHistory(
  { database, writer, advanceProgress }: PackageOutput,
  { section, records, readItems }: History,
  writtenShas: Set<string>,
): Promise<void> {
  await writer.addFiles([encodeLinkedIndex(section, records)]);
  let recordIndex = 0;
  for await (const { rows, textShas } of readItems()) {
    await writer.addFiles([encodeLinkedRows(section, recordIndex, rows)]);
    const missingShas = textShas.filter(sha256 => !writtenShas.has(sha256));
    missingShas.forEach(sha256 => writtenShas.add(sha256));
    for await (const chunk of readContentsBySha(database, missingShas)) {
      await writer.addFiles(
        chunk.map(({ sha256, bytes }) => ({
          name: getContentEntryName(section.contentDirectory, sha256),
          bytes,
        })),
      );
    }
    recordIndex += 1;
    advanceProgress(rows.length);
  }
}

/** From version 2: one stream, in which the texts of each item follow its record. */
export async function writeStreamedHistory(
  { database, writer, advanceProgress }: PackageOutput,
  { section, readItems }: History,
): Promise<void> {
  const stream = createStreamWriter(writer, section);
  for await (const { record, rows, textShas } of readItems()) {
    const texts = await addContentSizes(
      database,
      textShas.map(sha256 => ({ sha256 })),
    );
    const textSizes = texts.map(text => text.sizeBytes);
    const line = encodeStreamedRecord(section, record, rows, textSizes);
    assertSize(section.indexEntry, line.length, MAX_ENTRY_BYTES);
    await stream.appendBytes(line);

    for await (const chunk of readContentChunks(database, texts)) {
      await stream.appendBytes(concatenateBytes(chunk.map(text => text.bytes)));
    }
    advanceProgress(rows.length);
  }
  await stream.finishStream();
}
