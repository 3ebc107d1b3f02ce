import { findSnapshotPayloads } from '../../database/historyRepository';
import {
  buildInsertSnapshot,
  buildInsertSnapshotPayloads,
} from '../../database/snapshotRepository';
import { assertSize } from '../../formats/assertSize';
import { FormatError, unwrapFormatResult } from '../../formats/FormatError';
import { SNAPSHOT_SECTION } from '../../formats/package/layout';
import type {
  InlineSnapshotRecord,
  LinkedSnapshotRecord,
  SnapshotRecord,
  StreamedSnapshotRecord,
} from '../../formats/package/snapshotRecords';
import { splitIntoChunks } from '../../models/chunks';
import { LIMITS } from '../../models/limits';
import type { Payload } from '../../models/payload';
import { joinPayloadHashes } from '../../models/snapshot';
import { encodeUtf8 } from '../../models/utf8';
import { createTextContent } from '../content/createContent';
import { createStreamReader } from './createStreamReader';
import { createIdAssigner, createPayload, type PackageImport, stageRows } from './packageImport';
import { type StagedDocument, stageDocuments } from './stageContents';

type SnapshotContent = { baselineSha: string; candidateSha: string; payloads: Payload[] };

type DocumentFinder = (sha256: string) => StagedDocument | undefined;

/** A snapshot whose texts are staged. */
type StagedSnapshot = { record: SnapshotRecord | StreamedSnapshotRecord; content: SnapshotContent };

export async function stageSnapshots(packageImport: PackageImport): Promise<void> {
  const { context, formatVersion, projectId } = packageImport;
  const assignId = createIdAssigner(packageImport, SNAPSHOT_SECTION);
  const readSnapshots = formatVersion === 1 ? readListedSnapshots : readStreamedSnapshots;
  for await (const { record, content } of readSnapshots(packageImport)) {
    const { payloads, ...schemaShas } = content;
    const snapshotId = assignId(record);
    await stageRows(packageImport, [
      buildInsertSnapshot(projectId, {
        ...schemaShas,
        id: snapshotId,
        label: record.label,
        createdAt: record.createdAt,
        schemaOptions: record.schemaOptions,
        schemaOrigins: record.schemaOrigins,
        outcome: record.outcome,
        review: record.review,
        corpusSha: createTextContent(context, joinPayloadHashes(payloads)).sha256,
        payloadCount: payloads.length,
      }),
      buildInsertSnapshotPayloads({ projectId, snapshotId }, payloads),
    ]);
  }
}

async function* readListedSnapshots(packageImport: PackageImport): AsyncGenerator<StagedSnapshot> {
  const { context, reader } = packageImport;
  const file = await reader.readEntry(SNAPSHOT_SECTION.indexEntry);
  const records = unwrapFormatResult(
    await context.engineWorker.runTask('parsePackageSnapshots', file),
  );
  for (const record of records) {
    const content = await ('corpusEntry' in record
      ? readLinkedContent(packageImport, record)
      : stageInlineContent(packageImport, record));
    yield { record, content };
  }
}

async function readLinkedContent(
  { context, reader, contents }: PackageImport,
  record: LinkedSnapshotRecord,
): Promise<SnapshotContent> {
  const file = await reader.readEntry(record.corpusEntry);
  const corpus = unwrapFormatResult(
    await context.engineWorker.runTask('parsePackageSnapshotCorpus', file),
  );
  return resolveContent({ ...record, corpus }, sha256 => contents.documentsBySha.get(sha256));
}

/**
 * Keeps the documents of one snapshot, and the schemas of the earlier ones. The payloads of earlier
 * snapshots are looked up in their rows, which the caller stages before it asks for the next one.
 */
async function* readStreamedSnapshots(
  packageImport: PackageImport,
): AsyncGenerator<StagedSnapshot> {
  const { context, contents, projectId } = packageImport;
  const stream = await createStreamReader(packageImport, SNAPSHOT_SECTION);
  const keptDocuments = new Map(contents.documentsBySha);
  for await (const line of stream.readLines()) {
    const record = unwrapFormatResult(
      await context.engineWorker.runTask('parsePackageStreamedSnapshot', line),
    );
    const documents = new Map<string, StagedDocument>();
    const findDocument: DocumentFinder = sha256 =>
      documents.get(sha256) ?? keptDocuments.get(sha256);
    for await (const texts of stream.readTexts(record.textSizes)) {
      for (const document of await stageDocuments(context, texts)) {
        documents.set(document.sha256, document);
      }
    }
    const schemaShas = [record.baselineSha, record.candidateSha];
    const earlierShas = [...schemaShas, ...record.corpus.map(item => item.sha256)].filter(
      sha256 => findDocument(sha256) === undefined,
    );
    for (const payload of await findSnapshotPayloads(context.database, projectId, earlierShas)) {
      documents.set(payload.sha256, payload);
    }
    yield { record, content: resolveContent(record, findDocument) };
    documents.forEach((document, sha256) => {
      if (schemaShas.includes(sha256)) {
        keptDocuments.set(sha256, document);
      }
    });
  }
}

function resolveContent(
  record: Omit<StreamedSnapshotRecord, 'textSizes'>,
  findDocument: DocumentFinder,
): SnapshotContent {
  function getDocument(name: string, sha256: string): StagedDocument {
    const document = findDocument(sha256);
    if (document === undefined) {
      throw new FormatError(
        `The text of “${name}” in the snapshot “${record.label}” is missing or was changed.`,
      );
    }
    return document;
  }

  return {
    baselineSha: getDocument('baseline', record.baselineSha).sha256,
    candidateSha: getDocument('candidate', record.candidateSha).sha256,
    payloads: record.corpus.map(item =>
      createPayload(item, getDocument(item.fileName, item.sha256)),
    ),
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
