import { parseJson } from '../json/parsing/parseJson';
import type { Sides } from '../schema/comparison/sides';
import { loadSchema, type LoadedSchema } from '../schema/compileSchema';
import type { SchemaOptions, SchemaPair, UnsupportedKeyword } from '../schema/types';
import { loadDescription, type LoadedDescription } from './loadDescription';
import { createVersionFault, identifyVersion, isDescription } from './readDescription';

/** A description of which no operation can be read counts as a schema that fails closed. */
export type LoadedSide = (LoadedSchema & { kind: 'schema' }) | LoadedDescription;

function rejectSide(unsupported: UnsupportedKeyword[]): LoadedSchema & { kind: 'schema' } {
  const status = { parseError: null, unsupported, draft: null, uncheckedFormats: [] };
  return { kind: 'schema', status, document: null, validator: null };
}

export function loadSide(text: string, options: SchemaOptions): LoadedSide {
  const parsed = text.includes('"openapi"') || text.includes('"swagger"') ? parseJson(text) : null;
  if (!parsed?.ok || !isDescription(parsed.value)) {
    return { kind: 'schema', ...loadSchema(text, options) };
  }
  const version = identifyVersion(parsed.value);
  if (version === null) {
    return rejectSide([createVersionFault(parsed.value)]);
  }
  const loaded = loadDescription(parsed.value, version, options);
  return loaded.description.faults.length > 0 ? rejectSide(loaded.description.faults) : loaded;
}

/** Equal texts give the same object. */
export function loadSides(schemas: SchemaPair): Sides<LoadedSide> {
  const baseline = loadSide(schemas.baselineText, schemas);
  const isSameText = schemas.baselineText === schemas.candidateText;
  return { baseline, candidate: isSameText ? baseline : loadSide(schemas.candidateText, schemas) };
}

/** Returns null unless both sides are descriptions, which makes a project an API project. */
export function findDescriptions({
  baseline,
  candidate,
}: Sides<LoadedSide>): Sides<LoadedDescription> | null {
  return baseline.kind === 'description' && candidate.kind === 'description'
    ? { baseline, candidate }
    : null;
}

/** For a pair that is not two descriptions, in which a description fails closed. */
export function getPlainSchema(side: LoadedSide): LoadedSchema {
  const reason = 'This is an API description, and the other side is not one that can be read';
  return side.kind === 'schema'
    ? side
    : rejectSide([{ pointer: '', keyword: 'openapi', reason, remedy: null }]);
}
