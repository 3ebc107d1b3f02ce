import { DRAFTS, type Draft } from './drafts';

/** The form of a keyword's value. The first six hold subschemas. */
export type ValueKind =
  | 'schema'
  | 'schemaArray'
  | 'schemaOrSchemaArray'
  | 'schemaMap'
  | 'patternSchemaMap'
  | 'schemaOrNamesMap'
  | 'any'
  | 'array'
  | 'boolean'
  | 'count'
  | 'names'
  | 'namesMap'
  | 'number'
  | 'pattern'
  | 'positiveNumber'
  | 'reference'
  | 'string'
  | 'types'
  | 'unimplemented';

/**
 * - `assertion` tests the instance, or applies subschemas to its members or items.
 * - `inPlace` applies subschemas to the instance itself (Core 2020-12, 10.2).
 * - `definitions` holds subschemas without applying them.
 * - `identifier` affects how references resolve, or selects the draft.
 * - `annotation` never affects a result.
 */
export type KeywordRole = 'assertion' | 'inPlace' | 'definitions' | 'identifier' | 'annotation';

export type KeywordSyntax = { role: KeywordRole; valueKind: ValueKind };

type SyntaxRow = [keyword: string, role: KeywordRole, kind: ValueKind, first?: Draft, last?: Draft];

/** A row without drafts holds in all of them. */
const SYNTAX_ROWS: SyntaxRow[] = [
  ['$schema', 'identifier', 'string'],
  ['id', 'identifier', 'string', 'draft-04', 'draft-04'],
  ['$id', 'identifier', 'string', 'draft-06'],
  ['$anchor', 'identifier', 'string', '2019-09'],
  ['$recursiveAnchor', 'identifier', 'boolean', '2019-09', '2019-09'],
  ['$dynamicAnchor', 'identifier', 'string', '2020-12'],
  ['$defs', 'definitions', 'schemaMap'],
  ['definitions', 'definitions', 'schemaMap'],

  ['$ref', 'inPlace', 'reference'],
  ['$recursiveRef', 'inPlace', 'unimplemented', '2019-09', '2019-09'],
  ['$dynamicRef', 'inPlace', 'reference', '2020-12'],
  ['allOf', 'inPlace', 'schemaArray'],
  ['anyOf', 'inPlace', 'schemaArray'],
  ['oneOf', 'inPlace', 'schemaArray'],
  ['not', 'inPlace', 'schema'],
  ['if', 'inPlace', 'schema', 'draft-07'],
  ['then', 'inPlace', 'schema', 'draft-07'],
  ['else', 'inPlace', 'schema', 'draft-07'],
  ['dependencies', 'inPlace', 'schemaOrNamesMap', 'draft-04', 'draft-07'],
  ['dependentSchemas', 'inPlace', 'schemaMap', '2019-09'],

  ['type', 'assertion', 'types'],
  ['enum', 'assertion', 'array'],
  ['const', 'assertion', 'any', 'draft-06'],

  ['minimum', 'assertion', 'number'],
  ['maximum', 'assertion', 'number'],
  ['exclusiveMinimum', 'assertion', 'unimplemented', 'draft-04', 'draft-04'],
  ['exclusiveMaximum', 'assertion', 'unimplemented', 'draft-04', 'draft-04'],
  ['exclusiveMinimum', 'assertion', 'number', 'draft-06'],
  ['exclusiveMaximum', 'assertion', 'number', 'draft-06'],
  ['multipleOf', 'assertion', 'positiveNumber'],

  ['minLength', 'assertion', 'count'],
  ['maxLength', 'assertion', 'count'],
  ['pattern', 'assertion', 'pattern'],

  ['prefixItems', 'assertion', 'schemaArray', '2020-12'],
  ['items', 'assertion', 'schemaOrSchemaArray', 'draft-04', '2019-09'],
  ['items', 'assertion', 'schema', '2020-12'],
  ['additionalItems', 'assertion', 'schema', 'draft-04', '2019-09'],
  ['unevaluatedItems', 'assertion', 'schema', '2019-09'],
  ['contains', 'assertion', 'schema', 'draft-06'],
  ['minContains', 'assertion', 'count', '2019-09'],
  ['maxContains', 'assertion', 'count', '2019-09'],
  ['minItems', 'assertion', 'count'],
  ['maxItems', 'assertion', 'count'],
  ['uniqueItems', 'assertion', 'boolean'],

  ['properties', 'assertion', 'schemaMap'],
  ['patternProperties', 'assertion', 'patternSchemaMap'],
  ['additionalProperties', 'assertion', 'schema'],
  ['unevaluatedProperties', 'assertion', 'schema', '2019-09'],
  ['propertyNames', 'assertion', 'schema', 'draft-06'],
  ['required', 'assertion', 'names'],
  ['dependentRequired', 'assertion', 'namesMap', '2019-09'],
  ['minProperties', 'assertion', 'count'],
  ['maxProperties', 'assertion', 'count'],

  ['title', 'annotation', 'string'],
  ['description', 'annotation', 'string'],
  ['examples', 'annotation', 'any', 'draft-04', 'draft-04'],
  ['examples', 'annotation', 'array', 'draft-06'],
];

const OTHER_ANNOTATIONS = [
  // The standard annotations of any draft.
  ...['default', 'format', '$comment', '$vocabulary', 'deprecated', 'readOnly', 'writeOnly'],
  ...['contentEncoding', 'contentMediaType', 'contentSchema'],
  // OpenAPI.
  ...['discriminator', 'example', 'externalDocs', 'xml'],
  // Editors.
  ...['markdownDescription', 'enumDescriptions', 'markdownEnumDescriptions', 'deprecationMessage'],
  ...['defaultSnippets', 'doNotSuggest', 'errorMessage', 'patternErrorMessage'],
  ...['allowComments', 'allowTrailingCommas'],
];

const ANNOTATION_SYNTAX: KeywordSyntax = { role: 'annotation', valueKind: 'any' };

/** An object without a prototype, because Hermes reads one faster than a `Map`. */
type SyntaxTable = Record<string, KeywordSyntax | undefined>;

function createSyntaxTable(draft: Draft): SyntaxTable {
  const table: SyntaxTable = Object.create(null);
  const draftIndex = DRAFTS.indexOf(draft);
  for (const [keyword, role, valueKind, first = 'draft-04', last = '2020-12'] of SYNTAX_ROWS) {
    if (DRAFTS.indexOf(first) <= draftIndex && draftIndex <= DRAFTS.indexOf(last)) {
      table[keyword] = { role, valueKind };
    }
  }
  for (const keyword of OTHER_ANNOTATIONS) {
    table[keyword] = ANNOTATION_SYNTAX;
  }
  return table;
}

const SYNTAX_TABLES = Object.fromEntries(DRAFTS.map(draft => [draft, createSyntaxTable(draft)]));

/** Returns null for a keyword that `draft` does not define and that is no known annotation. */
export function getKeywordSyntax(keyword: string, draft: Draft): KeywordSyntax | null {
  return SYNTAX_TABLES[draft][keyword] ?? (keyword.startsWith('x-') ? ANNOTATION_SYNTAX : null);
}

/** True for a keyword that can affect a result by itself or through its subschemas. */
export function isAppliedKeyword(keyword: string, draft: Draft): boolean {
  const role = SYNTAX_TABLES[draft][keyword]?.role;
  return role === 'assertion' || role === 'inPlace';
}
