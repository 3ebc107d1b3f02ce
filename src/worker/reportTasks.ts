import { MESSAGE_KINDS } from '../engine/api/loadDescription';
import { findDescriptions, type LoadedSide } from '../engine/api/loadSide';
import type { SchemaDocument } from '../engine/schema/document/createSchemaDocument';
import { listUncheckedFormats } from '../engine/schema/formats/listUncheckedFormats';
import { listDeclaredNames } from '../engine/schema/query/keywordValues';
import { isPlainWord } from '../engine/text/isPlainWord';
import { maskResult } from '../formats/report/maskPayloadText';
import { type MarkdownBlock, parseMarkdownBlocks } from '../formats/report/parseMarkdownBlocks';
import { REPORT_FORMATTERS } from '../formats/report/reportFormatters';
import type { ReportFormat, ResultChunk } from '../formats/report/types';
import type { Content } from '../models/content';
import { decodeUtf8 } from '../models/utf8';
import { defineSchemaTask } from './defineSchemaTask';

function listDocuments(side: LoadedSide): SchemaDocument[] {
  if (side.kind === 'description') {
    return MESSAGE_KINDS.map(messageKind => side.getSchemas(messageKind).document);
  }
  return side.document === null ? [] : [side.document];
}

/** `declaredNames` are those that a report may show. It shows plain words anyway. */
export const describeReportedSchemas = defineSchemaTask(
  ({ schemas, getSides }): { declaredNames: string[]; uncheckedFormats: string[] } => {
    const documents = Object.values(getSides()).flatMap(listDocuments);
    const profile = findDescriptions(getSides()) === null ? schemas.profile : 'full';
    const names = documents.flatMap(listDeclaredNames);
    const formats = documents.flatMap(document =>
      listUncheckedFormats(document, { ...schemas, profile }),
    );
    return {
      declaredNames: Array.from(new Set(names)).filter(name => !isPlainWord(name)),
      uncheckedFormats: Array.from(new Set(formats)).sort(),
    };
  },
);

export function parseReportPreview({ text }: { text: string }): MarkdownBlock[] {
  return parseMarkdownBlocks(text);
}

/** `payloads` has the replayed text of each result whose pointers may hold an array index. */
export function formatReportResults(input: {
  format: ReportFormat;
  chunk: ResultChunk;
  payloads: Content[];
  declaredNames: string[];
}): string {
  const declaredNames = new Set(input.declaredNames);
  const bytesBySha = new Map(input.payloads.map(({ sha256, bytes }) => [sha256, bytes]));
  const results = input.chunk.results.map(result => {
    const bytes = bytesBySha.get(result.payloadSha);
    return maskResult(result, bytes ? JSON.parse(decodeUtf8(bytes)) : null, declaredNames);
  });
  return REPORT_FORMATTERS[input.format].formatResults({ ...input.chunk, results });
}
