import type { HttpExchange } from '../engine/api/types';
import type { Sides } from '../engine/schema/comparison/sides';
import type { MessageKind } from '../engine/schema/types';
import { decodeHead } from '../formats/capture/decodeHead';
import { hasVersionMember } from '../formats/description/readDescriptionFile';
import { catchFormatError } from '../formats/FormatError';
import type { ProjectSchemaOptions } from '../models/schemaOptions';
import { encodeUtf8 } from '../models/utf8';
import { cacheSchemaPair } from './defineSchemaTask';
import { getImportedApi } from './schemas/importCache';
import { matchTraffic, type TrafficMatch } from './schemas/matchTraffic';
import type { DescriptionReference } from './schemas/types';

export function resemblesDescription(bytes: Uint8Array): boolean {
  return hasVersionMember(decodeHead(bytes));
}

/** The first step of `buildSchemaImport`, which also reports why a description cannot be used. */
export function readImportedOperations(reference: DescriptionReference): null {
  catchFormatError(() => getImportedApi(reference));
  return null;
}

/** One of the following steps. */
export function loadImportedSchemas(input: {
  reference: DescriptionReference;
  messageKind: MessageKind;
}): null {
  catchFormatError(() => getImportedApi(input.reference).loadSchemas(input.messageKind));
  return null;
}

export function matchImportedTraffic(input: {
  references: DescriptionReference[];
  exchanges: HttpExchange[];
}): TrafficMatch {
  const routers = input.references.map(reference => getImportedApi(reference).getRouter());
  return matchTraffic(routers, input.exchanges);
}

export function encodeImportedDescription(reference: DescriptionReference): Uint8Array {
  return encodeUtf8(getImportedApi(reference).bundle.text);
}

/** Prepares the stored pair from the imports, so that its first replay reads and parses nothing. */
export function cacheImportedPair(input: {
  schemaPairKey: string;
  references: Sides<DescriptionReference>;
  schemaOptions: ProjectSchemaOptions;
}): null {
  const { schemaPairKey, references, schemaOptions } = input;
  const baseline = getImportedApi(references.baseline);
  const candidate = getImportedApi(references.candidate);
  cacheSchemaPair(
    schemaPairKey,
    { ...schemaOptions, baselineText: baseline.bundle.text, candidateText: candidate.bundle.text },
    { baseline: baseline.getLoaded(schemaOptions), candidate: candidate.getLoaded(schemaOptions) },
  );
  return null;
}
