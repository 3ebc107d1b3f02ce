import { loadSchema } from '../engine/schema/compileSchema';
import { listDeclaredNames } from '../engine/schema/query/keywordValues';
import { maskResult } from '../formats/report/maskPayloadText';
import { REPORT_FORMATTERS } from '../formats/report/reportFormatters';
import type { ReportFormat, ResultChunk } from '../formats/report/types';
import type { Content } from '../models/content';
import { isPlainWord } from '../models/isPlainWord';
import { decodeUtf8 } from '../models/utf8';
import { defineSchemaTask } from './defineSchemaTask';

/** `declaredNames` are those that a report may show. It shows plain words anyway. */
export const describeReportedSchemas = defineSchemaTask(
  ({ schemas }): { declaredNames: string[]; uncheckedFormats: string[] } => {
    const sides = [schemas.baselineText, schemas.candidateText].map(text =>
      loadSchema(text, schemas),
    );
    const names = sides.flatMap(({ document }) => (document ? listDeclaredNames(document) : []));
    const formats = sides.flatMap(({ status }) => status.uncheckedFormats);
    return {
      declaredNames: Array.from(new Set(names)).filter(name => !isPlainWord(name)),
      uncheckedFormats: Array.from(new Set(formats)).sort(),
    };
  },
);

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
