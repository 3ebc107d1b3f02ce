import { DRAFTS, type OpenApiDraft, type StandardDraft } from '../document/drafts';
import { ANNOTATION, ANY, type Dialect, type DialectsByDraft } from '../document/keywordSyntax';
import type { SchemaOptions } from '../types';
import { CONST, ENUM } from './allowedValues';
import { ALL_OF, ANY_OF, NOT, ONE_OF } from './combinators';
import { CONDITIONAL_BRANCH, IF } from './conditionals';
import { CONTAINS, CONTAINS_BOUND } from './contains';
import { defineSubsetAnnotation, DEFS, ID, IDENTIFIER, SCHEMA_URI } from './core';
import {
  MAX_ITEMS,
  MAX_LENGTH,
  MAX_PROPERTIES,
  MIN_ITEMS,
  MIN_LENGTH,
  MIN_PROPERTIES,
} from './countBounds';
import { DEPENDENCIES, DEPENDENT_REQUIRED, DEPENDENT_SCHEMAS } from './dependencies';
import { DEFAULT_MAPPING, DISCRIMINATOR, MAPPING, PROPERTY_NAME } from './discriminator';
import { FORMAT_ANNOTATION, FORMAT_ASSERTION } from './format';
import { ADDITIONAL_ITEMS, ITEMS, LEGACY_ITEMS, PREFIX_ITEMS } from './items';
import { createDialect, type Keyword } from './Keyword';
import { MULTIPLE_OF } from './multipleOf';
import {
  DRAFT_04_EXCLUSIVE_BOUND,
  EXCLUSIVE_MAXIMUM,
  EXCLUSIVE_MINIMUM,
  MAXIMUM,
  MINIMUM,
} from './numberBounds';
import {
  acceptBoolean,
  JSON_SCHEMA_DIALECT,
  NULLABLE,
  OPENAPI_REQUIRED,
  OPENAPI_TYPE,
} from './openApi';
import { PATTERN } from './pattern';
import { ADDITIONAL_PROPERTIES, PATTERN_PROPERTIES, PROPERTIES } from './properties';
import { PROPERTY_NAMES } from './propertyNames';
import { DYNAMIC_REF, RECURSIVE_REF, REF } from './references';
import { REQUIRED } from './required';
import { TYPE } from './type';
import { UNEVALUATED_ITEMS, UNEVALUATED_PROPERTIES } from './unevaluated';
import { UNIQUE_ITEMS } from './uniqueItems';
import { ARRAY, BOOLEAN, STRING } from './valueForms';

/** A row without drafts holds in all of them. */
type KeywordRow = [name: string, keyword: Keyword, first?: StandardDraft, last?: StandardDraft];

type Keywords = Record<string, Keyword>;

const OTHER_ANNOTATIONS = [
  // The standard annotations of any draft.
  ...['$comment', '$vocabulary', 'deprecated', 'readOnly', 'writeOnly'],
  ...['contentEncoding', 'contentMediaType', 'contentSchema'],
  // OpenAPI.
  ...['discriminator', 'example', 'externalDocs', 'xml'],
  // Editors.
  ...['markdownDescription', 'enumDescriptions', 'markdownEnumDescriptions', 'deprecationMessage'],
  ...['defaultSnippets', 'doNotSuggest', 'errorMessage', 'patternErrorMessage'],
  ...['allowComments', 'allowTrailingCommas'],
];

/** In the order of evaluation: `type` first, then cheap keywords, and `unevaluated*` last. */
const KEYWORD_ROWS: KeywordRow[] = [
  ['type', TYPE],
  ['const', CONST, 'draft-06'],
  ['enum', ENUM],
  ['minimum', MINIMUM],
  [
    'exclusiveMinimum',
    { ...EXCLUSIVE_MINIMUM, ...DRAFT_04_EXCLUSIVE_BOUND },
    'draft-04',
    'draft-04',
  ],
  ['exclusiveMinimum', EXCLUSIVE_MINIMUM, 'draft-06'],
  ['maximum', MAXIMUM],
  [
    'exclusiveMaximum',
    { ...EXCLUSIVE_MAXIMUM, ...DRAFT_04_EXCLUSIVE_BOUND },
    'draft-04',
    'draft-04',
  ],
  ['exclusiveMaximum', EXCLUSIVE_MAXIMUM, 'draft-06'],
  ['multipleOf', MULTIPLE_OF],
  ['minLength', MIN_LENGTH],
  ['maxLength', MAX_LENGTH],
  ['pattern', PATTERN],
  ['format', FORMAT_ANNOTATION],
  ['minProperties', MIN_PROPERTIES],
  ['maxProperties', MAX_PROPERTIES],
  ['required', REQUIRED],
  ['dependentRequired', DEPENDENT_REQUIRED, '2019-09'],
  ['properties', PROPERTIES],
  ['patternProperties', PATTERN_PROPERTIES],
  ['additionalProperties', ADDITIONAL_PROPERTIES],
  ['propertyNames', PROPERTY_NAMES, 'draft-06'],
  ['minItems', MIN_ITEMS],
  ['maxItems', MAX_ITEMS],
  ['prefixItems', PREFIX_ITEMS, '2020-12'],
  ['items', LEGACY_ITEMS, 'draft-04', '2019-09'],
  ['items', ITEMS, '2020-12'],
  ['additionalItems', ADDITIONAL_ITEMS, 'draft-04', '2019-09'],
  ['contains', CONTAINS, 'draft-06'],
  ['minContains', CONTAINS_BOUND, '2019-09'],
  ['maxContains', CONTAINS_BOUND, '2019-09'],
  ['uniqueItems', UNIQUE_ITEMS],
  ['$ref', REF],
  ['$recursiveRef', RECURSIVE_REF, '2019-09', '2019-09'],
  ['$dynamicRef', DYNAMIC_REF, '2020-12'],
  ['dependencies', DEPENDENCIES, 'draft-04', 'draft-07'],
  ['dependentSchemas', DEPENDENT_SCHEMAS, '2019-09'],
  ['allOf', ALL_OF],
  ['anyOf', ANY_OF],
  ['oneOf', ONE_OF],
  ['not', NOT],
  ['if', IF, 'draft-07'],
  ['then', CONDITIONAL_BRANCH, 'draft-07'],
  ['else', CONDITIONAL_BRANCH, 'draft-07'],
  ['unevaluatedProperties', UNEVALUATED_PROPERTIES, '2019-09'],
  ['unevaluatedItems', UNEVALUATED_ITEMS, '2019-09'],

  ['$schema', SCHEMA_URI],
  ['id', IDENTIFIER, 'draft-04', 'draft-04'],
  ['$id', ID, 'draft-06'],
  ['$anchor', IDENTIFIER, '2019-09'],
  ['$recursiveAnchor', { ...IDENTIFIER, valueForm: BOOLEAN }, '2019-09', '2019-09'],
  ['$dynamicAnchor', IDENTIFIER, '2020-12'],
  ['$defs', DEFS],
  ['definitions', { ...DEFS, isInSubset: false }],

  ['title', defineSubsetAnnotation(STRING)],
  ['description', defineSubsetAnnotation(STRING)],
  ['default', defineSubsetAnnotation(ANY)],
  ['examples', defineSubsetAnnotation(ANY), 'draft-04', 'draft-04'],
  ['examples', defineSubsetAnnotation(ARRAY), 'draft-06'],
  ...OTHER_ANNOTATIONS.map((name): KeywordRow => [name, ANNOTATION]),
];

function defineAnnotations(names: string[]): Keywords {
  return Object.fromEntries(names.map(name => [name, ANNOTATION]));
}

/** Descriptions mix the forms of the versions, so every version has those with one meaning. */
const OPENAPI_KEYWORDS: Keywords = {
  type: OPENAPI_TYPE,
  exclusiveMinimum: acceptBoolean(EXCLUSIVE_MINIMUM),
  exclusiveMaximum: acceptBoolean(EXCLUSIVE_MAXIMUM),
  required: OPENAPI_REQUIRED,
  nullable: NULLABLE,
  discriminator: DISCRIMINATOR,
  propertyName: PROPERTY_NAME,
  mapping: MAPPING,
  defaultMapping: DEFAULT_MAPPING,
  ...defineAnnotations(['title', 'description', 'examples', 'summary']),
  // A component that was picked from a description keeps the targets of its references in these.
  ...defineAnnotations(['components', 'paths', 'webhooks', 'parameters', 'responses']),
};

/** Before 3.1, a schema has neither an identifier nor a draft of its own. */
const OPENAPI_3_0_KEYWORDS: Keywords = {
  ...OPENAPI_KEYWORDS,
  ...defineAnnotations(['$schema', '$id', 'id']),
};

const OPENAPI_3_1_KEYWORDS: Keywords = {
  ...OPENAPI_KEYWORDS,
  jsonSchemaDialect: JSON_SCHEMA_DIALECT,
};

const SWAGGER_KEYWORDS: Keywords = {
  ...OPENAPI_3_0_KEYWORDS,
  'x-nullable': NULLABLE,
  // A parameter or a header holds the keywords of its schema itself, beside these.
  ...defineAnnotations(['name', 'in', 'collectionFormat', 'allowEmptyValue']),
};

/** Each has the keywords of the listed drafts, and then its own. */
const OPENAPI_DIALECTS: [OpenApiDraft, StandardDraft[], Keywords][] = [
  ['Swagger 2.0', ['draft-07', '2019-09'], SWAGGER_KEYWORDS],
  ['OpenAPI 3.0', ['draft-07', '2019-09'], OPENAPI_3_0_KEYWORDS],
  ['OpenAPI 3.1', ['2020-12'], OPENAPI_3_1_KEYWORDS],
  ['OpenAPI 3.2', ['2020-12'], OPENAPI_3_1_KEYWORDS],
];

function extendDrafts(drafts: StandardDraft[], overrides: Keywords): Dialect {
  const draftIndexes = drafts.map(draft => DRAFTS.indexOf(draft));
  const rows = KEYWORD_ROWS.filter(([, , first = 'draft-04', last = '2020-12']) =>
    draftIndexes.some(index => DRAFTS.indexOf(first) <= index && index <= DRAFTS.indexOf(last)),
  );
  return createDialect({ ...Object.fromEntries(rows), ...overrides });
}

function createDialects(overrides: Keywords): DialectsByDraft {
  return Object.fromEntries([
    ...DRAFTS.map(draft => [draft, extendDrafts([draft], overrides)]),
    ...OPENAPI_DIALECTS.map(([name, drafts, keywords]) => [
      name,
      extendDrafts(drafts, { ...keywords, ...overrides }),
    ]),
  ]);
}

export const DIALECTS_BY_DRAFT = createDialects({});

const FORMAT_CHECKING_DIALECTS = createDialects({ format: FORMAT_ASSERTION });

export function getDialects({ checksFormats }: SchemaOptions): DialectsByDraft {
  return checksFormats ? FORMAT_CHECKING_DIALECTS : DIALECTS_BY_DRAFT;
}
