import type { SchemaPair } from '../engine/schema/types';
import type { ProjectSchemaOptions } from '../models/schemaOptions';
import { decodeUtf8 } from '../models/utf8';

export type EncodedSchemaPair = {
  baselineBytes: Uint8Array;
  candidateBytes: Uint8Array;
  schemaOptions: ProjectSchemaOptions;
};

export function decodeSchemaPair(schemas: EncodedSchemaPair): SchemaPair {
  return {
    ...schemas.schemaOptions,
    baselineText: decodeUtf8(schemas.baselineBytes),
    candidateText: decodeUtf8(schemas.candidateBytes),
  };
}
