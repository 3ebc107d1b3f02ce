/** The drafts that `$schema` can name, oldest first. */
export const DRAFTS = ['draft-04', 'draft-06', 'draft-07', '2019-09', '2020-12'] as const;

export type SchemaDraft = (typeof DRAFTS)[number];

/** The draft of a document without `$schema`. */
export const DEFAULT_DRAFT: SchemaDraft = '2020-12';

const METASCHEMA_URI = /^https?:\/\/json-schema\.org\/(?:draft\/)?([^/]+)\/schema#?$/;

const UNVERSIONED_URI = /^https?:\/\/json-schema\.org\/schema#?$/;
const OPENAPI_DIALECT_URI = /^https:\/\/spec\.openapis\.org\/oas\/3\.[12]\/dialect\/[\w-]+#?$/;

/** Returns the draft that a `$schema` value names, or null when it names none. */
export function identifyDraft(schemaUri: unknown): SchemaDraft | null {
  if (typeof schemaUri !== 'string') {
    return null;
  }
  if (UNVERSIONED_URI.test(schemaUri) || OPENAPI_DIALECT_URI.test(schemaUri)) {
    return '2020-12';
  }
  const name = METASCHEMA_URI.exec(schemaUri)?.[1];
  return DRAFTS.find(draft => draft === name) ?? null;
}

export function formatMetaschemaUri(draft: SchemaDraft): string {
  return draft.startsWith('draft-')
    ? `http://json-schema.org/${draft}/schema#`
    : `https://json-schema.org/draft/${draft}/schema`;
}

/** Before 2019-09, every keyword beside `$ref` is ignored. */
export function ignoresReferenceSiblings(draft: SchemaDraft): boolean {
  return draft !== '2020-12' && draft !== '2019-09';
}

export function getIdKeyword(draft: SchemaDraft): 'id' | '$id' {
  return draft === 'draft-04' ? 'id' : '$id';
}
