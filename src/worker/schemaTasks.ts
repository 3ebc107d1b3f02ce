import {
  addPayloadsToInference,
  type InferenceState,
} from '../engine/infer/addPayloadsToInference';
import { formatInferredSchema } from '../engine/infer/formatInferredSchema';
import type { NamedBytes } from '../formats/zip/types';
import type { ProjectSchemaOptions } from '../models/schemaOptions';
import { decodeUtf8, tryDecodeUtf8 } from '../models/utf8';
import { createBoundedCache } from './createBoundedCache';
import { buildSchemaFromContent } from './schemas/buildSchemaFromContent';
import { inspectImportContent } from './schemas/inspectImportContent';
import { type SchemaStatusSummary, summarizeSchemaStatus } from './schemas/summarizeSchemaStatus';
import type { BuiltSchema, ImportContent, ImportInspection } from './schemas/types';

/** By import ID: the import on the screen, and the one being read. */
const importCache = createBoundedCache<ImportContent>(2);

export function compileStoredSchema(input: {
  bytes: Uint8Array;
  schemaOptions: ProjectSchemaOptions;
}): SchemaStatusSummary {
  return summarizeSchemaStatus(decodeUtf8(input.bytes), input.schemaOptions);
}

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
  const files = input.baseImportId === null ? [] : importCache.getValue(input.baseImportId).files;
  importCache.prepareValue(input.importId, () => ({ files, description: null }));
  return null;
}

/** A file replaces an earlier one of its name. Returns the names of those that are not UTF-8. */
export function addSchemaImportFiles(input: { importId: string; files: NamedBytes[] }): string[] {
  const content = importCache.getValue(input.importId);
  const filesByName = new Map(content.files.map(file => [file.name, file]));
  const undecodedNames: string[] = [];
  for (const { name, bytes } of input.files) {
    const text = tryDecodeUtf8(bytes);
    if (text === null) {
      undecodedNames.push(name);
    } else {
      filesByName.set(name, { name, text });
    }
  }
  content.files = Array.from(filesByName.values());
  return undecodedNames;
}

export function inspectSchemaImport(input: { importId: string }): ImportInspection {
  return inspectImportContent(importCache.getValue(input.importId));
}

export function buildSchemaImport(input: { importId: string; name: string }): BuiltSchema {
  return buildSchemaFromContent(importCache.getValue(input.importId), input.name);
}
