import {
  buildInsertSnapshot,
  buildInsertSnapshotPayloads,
} from '../../database/snapshotRepository';
import { assertSize } from '../../formats/assertSize';
import { FormatError, unwrapFormatResult } from '../../formats/FormatError';
import { SNAPSHOTS_ENTRY } from '../../formats/package/layout';
import type {
  InlineSnapshotRecord,
  LinkedSnapshotRecord,
} from '../../formats/package/snapshotRecords';
import { splitIntoChunks } from '../../models/chunks';
import { LIMITS } from '../../models/limits';
import type { Payload } from '../../models/payload';
import { joinPayloadHashes } from '../../models/snapshot';
import { encodeUtf8 } from '../../models/utf8';
import { createTextContent } from '../content/createContent';
import { createPayload, type PackageImport, stageRows } from './packageImport';
import { type StagedDocument, stageDocuments } from './stageContents';

type SnapshotContent = { baselineSha: string; candidateSha: string; payloads: Payload[] };

export async function stageSnapshots(packageImport: PackageImport): Promise<void> {
  const { context, reader, projectId } = packageImport;
  const file = await reader.readEntry(SNAPSHOTS_ENTRY);
  const records = unwrapFormatResult(
    await context.engineWorker.runTask('parsePackageSnapshots', file),
  );
  for (const record of records) {
    const { payloads, ...schemaShas } = await ('corpusEntry' in record
      ? readLinkedContent(packageImport, record)
      : stageInlineContent(packageImport, record));
    const snapshotId = record.id ?? context.idGenerator.generateId();
    await stageRows(packageImport, [
      buildInsertSnapshot(projectId, {
        ...schemaShas,
        id: snapshotId,
        label: record.label,
        createdAt: record.createdAt,
        schemaOptions: record.schemaOptions,
        corpusSha: createTextContent(context, joinPayloadHashes(payloads)).sha256,
        payloadCount: payloads.length,
      }),
      buildInsertSnapshotPayloads({ projectId, snapshotId }, payloads),
    ]);
  }
}

async function readLinkedContent(
  { context, reader, contents }: PackageImport,
  record: LinkedSnapshotRecord,
): Promise<SnapshotContent> {
  function getDocument(name: string, sha256: string): StagedDocument {
    const document = contents.documentsBySha.get(sha256);
    if (document === undefined) {
      throw new FormatError(
        `The text of “${name}” in the snapshot “${record.label}” is missing or was changed.`,
      );
    }
    return document;
  }

  const file = await reader.readEntry(record.corpusEntry);
  const corpus = unwrapFormatResult(
    await context.engineWorker.runTask('parsePackageSnapshotCorpus', file),
  );
  return {
    baselineSha: getDocument('baseline', record.baselineSha).sha256,
    candidateSha: getDocument('candidate', record.candidateSha).sha256,
    payloads: corpus.map(item => createPayload(item, getDocument(item.fileName, item.sha256))),
  };
}

async function stageInlineContent(
  { context, job }: PackageImport,
  record: InlineSnapshotRecord,
): Promise<SnapshotContent> {
  const sources = [
    { fileName: 'baseline', text: record.baselineText },
    { fileName: 'candidate', text: record.candidateText },
    ...record.corpus,
  ];
  const documents: StagedDocument[] = [];
  for (const chunk of splitIntoChunks(sources, source => source.text.length)) {
    job.throwIfCancelled();
    const files = chunk.map(({ fileName, text }) => ({ name: fileName, bytes: encodeUtf8(text) }));
    files.forEach(({ name, bytes }) => assertSize(name, bytes.length, LIMITS.documentBytes));
    (await stageDocuments(context, files)).forEach(document => documents.push(document));
  }
  const [baseline, candidate, ...payloadDocuments] = documents;
  return {
    baselineSha: baseline.sha256,
    candidateSha: candidate.sha256,
    payloads: record.corpus.map(({ fileName }, index) =>
      createPayload(
        { id: context.idGenerator.generateId(), fileName, updatedAt: record.createdAt },
        payloadDocuments[index],
      ),
    ),
  };
}
