import {
  addPayloadsToInference,
  type InferenceState,
} from '../engine/infer/addPayloadsToInference';
import { formatInferredSchema } from '../engine/infer/formatInferredSchema';
import { convertFileToJson } from '../formats/conversion/convertFileToJson';
import type { NamedBytes } from '../formats/zip/types';
import type { Failure } from '../models/failure';
import type { ProjectSchemaOptions } from '../models/schemaOptions';
import { decodeUtf8, tryDecodeUtf8 } from '../models/utf8';
import { createBoundedCache } from './createBoundedCache';
import { buildSchemaFromContent } from './schemas/buildSchemaFromContent';
import { inspectImportContent } from './schemas/inspectImportContent';
import { isHarInsteadOfSchema } from './schemas/isHarInsteadOfSchema';
import { type SchemaStatusSummary, summarizeSchemaStatus } from './schemas/summarizeSchemaStatus';
import { type SchemaSummary, summarizeSchemaText } from './schemas/summarizeSchemaText';
import type { BuiltSchema, ImportContent, ImportInspection } from './schemas/types';

const HAR_REASON =
  'It is a HAR file, not a schema. Add it with Add payloads, or in a project’s Corpus with Import a capture.';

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
  const files = input.baseImportId === null ? [] : getImportContent(input.baseImportId).files;
  importCache.prepareValue(input.importId, () => ({ files, description: null }));
  return null;
}

/**
 * A file replaces an earlier one of its name. A converted file keeps its name, by which references
 * find it. Returns why each skipped file is skipped.
 */
export function addSchemaImportFiles(input: { importId: string; files: NamedBytes[] }): Failure[] {
  const content = getImportContent(input.importId);
  const filesByName = new Map(content.files.map(file => [file.name, file]));
  const failures: Failure[] = [];
  for (const { name, bytes } of input.files) {
    const text = tryDecodeUtf8(bytes);
    if (text === null) {
      failures.push({ code: 'notUtf8', fileName: name });
    } else if (isHarInsteadOfSchema(text)) {
      failures.push({ code: 'invalidFile', fileName: name, reason: HAR_REASON });
    } else {
      const conversion = convertFileToJson(name, text);
      if (conversion.ok) {
        filesByName.set(name, { name, text: conversion.value });
      } else {
        failures.push({ code: 'invalidFile', fileName: name, reason: conversion.reason });
      }
    }
  }
  content.files = Array.from(filesByName.values());
  return failures;
}

export function inspectSchemaImport(input: { importId: string }): ImportInspection {
  return inspectImportContent(getImportContent(input.importId));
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
