import type { OpenApiVersion } from '../types';

/** The drafts of JSON Schema, oldest first. */
export const DRAFTS = ['draft-04', 'draft-06', 'draft-07', '2019-09', '2020-12'] as const;

/** The dialect of the Schema Object in each version of OpenAPI. The names are text for users. */
export const OPENAPI_DRAFTS = {
  '2.0': 'Swagger 2.0',
  '3.0': 'OpenAPI 3.0',
  '3.1': 'OpenAPI 3.1',
  '3.2': 'OpenAPI 3.2',
} as const;

export type StandardDraft = (typeof DRAFTS)[number];

export type OpenApiDraft = (typeof OPENAPI_DRAFTS)[OpenApiVersion];

export type SchemaDraft = StandardDraft | OpenApiDraft;

/** The draft of a document without `$schema`. */
export const DEFAULT_DRAFT: SchemaDraft = '2020-12';

const METASCHEMA_URI = /^https?:\/\/json-schema\.org\/(?:draft\/)?([^/]+)\/schema#?$/;

const UNVERSIONED_URI = /^https?:\/\/json-schema\.org\/schema#?$/;
const OPENAPI_DIALECT_URI = /^https:\/\/spec\.openapis\.org\/oas\/3\.[12]\/dialect\/[\w-]+#?$/;

/** Before 3.1, OpenAPI has no URI for its dialect, so the address of the definition names it. */
const SCHEMA_OBJECT_URI = /^https:\/\/spec\.openapis\.org\/oas\/v(2\.0|3\.[012])#schema-object$/;

export function formatSchemaObjectUri(version: OpenApiVersion): string {
  return `https://spec.openapis.org/oas/v${version}#schema-object`;
}

export function isOpenApiDraft(draft: SchemaDraft): draft is OpenApiDraft {
  return !DRAFTS.includes(draft as StandardDraft);
}

/** True for 2020-12 and for the dialects that add keywords to it. */
export function extendsLatestDraft(draft: SchemaDraft): boolean {
  return draft === '2020-12' || draft === 'OpenAPI 3.1' || draft === 'OpenAPI 3.2';
}

/**
 * Returns the draft that a `$schema` value names, or null when it names none. Inside OpenAPI 3.1
 * and later, 2020-12 keeps the keywords of `enclosingDraft`.
 */
export function identifyDraft(
  schemaUri: unknown,
  enclosingDraft = DEFAULT_DRAFT,
): SchemaDraft | null {
  if (typeof schemaUri !== 'string') {
    return null;
  }
  const name = METASCHEMA_URI.exec(schemaUri)?.[1];
  if (
    name === '2020-12' ||
    UNVERSIONED_URI.test(schemaUri) ||
    OPENAPI_DIALECT_URI.test(schemaUri)
  ) {
    return extendsLatestDraft(enclosingDraft) ? enclosingDraft : '2020-12';
  }
  const version = SCHEMA_OBJECT_URI.exec(schemaUri)?.[1] as OpenApiVersion | undefined;
  return version ? OPENAPI_DRAFTS[version] : (DRAFTS.find(draft => draft === name) ?? null);
}

export function formatMetaschemaUri(draft: SchemaDraft): string {
  if (isOpenApiDraft(draft)) {
    return formatSchemaObjectUri(draft.split(' ')[1] as OpenApiVersion);
  }
  return draft.startsWith('draft-')
    ? `http://json-schema.org/${draft}/schema#`
    : `https://json-schema.org/draft/${draft}/schema`;
}

/** Before 2019-09 and OpenAPI 3.1, every keyword beside `$ref` is ignored. */
export function ignoresReferenceSiblings(draft: SchemaDraft): boolean {
  return !extendsLatestDraft(draft) && draft !== '2019-09';
}

export function getIdKeyword(draft: SchemaDraft): 'id' | '$id' {
  return draft === 'draft-04' ? 'id' : '$id';
}
