import {
  addPayloadsToInference,
  type InferenceState,
} from '../engine/infer/addPayloadsToInference';
import { formatInferredSchema } from '../engine/infer/formatInferredSchema';
import type { NamedBytes } from '../formats/zip/types';
import type { Failure } from '../models/failure';
import { LIMITS } from '../models/limits';
import { decodeUtf8, encodeUtf8 } from '../models/utf8';
import { createBoundedCache } from './createBoundedCache';
import { buildSchemaFromContent } from './schemas/buildSchemaFromContent';
import { inspectImportContent } from './schemas/inspectImportContent';
import { loadImportedDescription } from './schemas/loadImportedDescription';
import { readImportFile } from './schemas/readImportFile';
import { type SchemaSummary, summarizeSchemaText } from './schemas/summarizeSchemaText';
import type {
  BuiltSchema,
  DescriptionReference,
  ImportContent,
  ImportInspection,
} from './schemas/types';

/** By import ID: the two sides of a comparison, and the import that is being read. */
const importCache = createBoundedCache<ImportContent>(3);

/** The files exist only here, so an import that is gone cannot be prepared again. */
function getImportContent(importId: string): ImportContent {
  const content = importCache.findValue(importId);
  if (content === undefined) {
    throw new Error(`No schema import has importId ${importId}.`);
  }
  return content;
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
  const { importId, baseImportId } = input;
  const files = baseImportId === null ? [] : getImportContent(baseImportId).files;
  importCache.prepareValue(importId, () => ({ importId, files, loadedImports: new Map() }));
  return null;
}

/** A file replaces an earlier one of its name. Returns why each skipped file is skipped. */
export function addSchemaImportFiles(input: { importId: string; files: NamedBytes[] }): Failure[] {
  const content = getImportContent(input.importId);
  const filesByName = new Map(content.files.map(file => [file.name, file]));
  const failures: Failure[] = [];
  for (const result of input.files.map(readImportFile)) {
    if ('code' in result) {
      failures.push(result);
    } else {
      filesByName.set(result.name, result);
    }
  }
  content.files = Array.from(filesByName.values());
  return failures;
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
  return inspectImportContent(getImportContent(input.importId).files);
}

export function encodeImportedDescription({
  importId,
  fileName,
}: DescriptionReference): Uint8Array {
  return encodeUtf8(loadImportedDescription(getImportContent(importId), fileName).text);
}

export function buildSchemaImport(input: { importId: string; names: string[] }): BuiltSchema {
  return buildSchemaFromContent(getImportContent(input.importId), input.names);
}

/** Keeps the next import from evicting these. */
export function retainSchemaImports(input: { importIds: string[] }): null {
  input.importIds.forEach(importCache.findValue);
  return null;
}

export function summarizeImportedSchema(input: { text: string }): SchemaSummary {
  return summarizeSchemaText(input.text);
}
