import {
  addPayloadsToInference,
  type InferenceState,
} from '../engine/infer/addPayloadsToInference';
import { formatInferredSchema } from '../engine/infer/formatInferredSchema';
import { scaleSlices, type Sliced } from '../engine/slices';
import type { NamedBytes } from '../formats/zip/types';
import type { Failure } from '../models/failure';
import { LIMITS } from '../models/limits';
import { decodeUtf8 } from '../models/utf8';
import { runSlice, type SliceInput, type SliceOutput } from './runSlice';
import { buildSchemaFromContent } from './schemas/buildSchemaFromContent';
import { getImportContent, importCache } from './schemas/importCache';
import { inspectImportContent } from './schemas/inspectImportContent';
import { readImportFile } from './schemas/readImportFile';
import { type SchemaSummary, summarizeSchemaText } from './schemas/summarizeSchemaText';
import type { BuiltSchema, ImportInspection } from './schemas/types';

export function extendInference(input: {
  state: InferenceState;
  payloads: Uint8Array[];
}): InferenceState {
  return addPayloadsToInference(input.state, input.payloads.map(decodeUtf8));
}

export function finishInference(input: { state: InferenceState }): string {
  return formatInferredSchema(input.state);
}

/** Starts with the files of `baseImportId`, which stays as it is in case this import fails. */
export function beginSchemaImport(input: { importId: string; baseImportId: string | null }): null {
  const { importId, baseImportId } = input;
  const files = baseImportId === null ? [] : getImportContent(baseImportId).files;
  importCache.prepareValue(importId, () => ({ files, apisByFileName: new Map() }));
  return null;
}

type AddedFiles = { importId: string; files: NamedBytes[] };

function* addFiles({ importId, files }: AddedFiles): Sliced<Failure[]> {
  const content = getImportContent(importId);
  const filesByName = new Map(content.files.map(file => [file.name, file]));
  const failures: Failure[] = [];
  for (const [index, file] of files.entries()) {
    const result = yield* scaleSlices(
      readImportFile(file),
      index / files.length,
      (index + 1) / files.length,
    );
    if ('code' in result) {
      failures.push(result);
    } else {
      filesByName.set(result.name, result);
    }
  }
  content.files = Array.from(filesByName.values());
  return failures;
}

/** A file replaces an earlier one of its name. The result says why each skipped file is skipped. */
export function addSchemaImportFiles(input: SliceInput<AddedFiles>): SliceOutput<Failure[]> {
  return runSlice(input, addFiles);
}

/** Only a description and its parts may exceed the limit of a schema. Returns the skipped files. */
export function skipOversizedSchemas(input: { importId: string }): Failure[] {
  const content = getImportContent(input.importId);
  if (content.files.some(({ description }) => description !== null)) {
    return [];
  }
  const oversizedFiles = content.files.filter(file => file.sizeBytes > LIMITS.documentBytes);
  content.files = content.files.filter(file => !oversizedFiles.includes(file));
  return oversizedFiles.map(({ name, sizeBytes }) => ({
    code: 'limitExceeded',
    limitName: 'documentBytes',
    actualValue: sizeBytes,
    fileName: name,
  }));
}

export function inspectSchemaImport(input: { importId: string }): ImportInspection {
  return inspectImportContent(input.importId);
}

export function buildSchemaImport(input: { importId: string; names: string[] }): BuiltSchema {
  return buildSchemaFromContent(input.importId, input.names);
}

/** Drops every other import, since one can take hundreds of megabytes. */
export function retainSchemaImports(input: { importIds: string[] }): null {
  const contents = input.importIds.map(importCache.findValue);
  importCache.clearValues();
  for (const [index, content] of contents.entries()) {
    if (content !== undefined) {
      importCache.prepareValue(input.importIds[index], () => content);
    }
  }
  return null;
}

export function summarizeImportedSchema(input: { text: string }): SchemaSummary {
  return summarizeSchemaText(input.text);
}
