import { DRAFTS, type SchemaDraft } from '../document/drafts';
import { ANNOTATION, ANY, type Dialect, type DialectsByDraft } from '../document/keywordSyntax';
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
type KeywordRow = [name: string, keyword: Keyword, first?: SchemaDraft, last?: SchemaDraft];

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

function createDraftDialect(draft: SchemaDraft, overrides: Record<string, Keyword>): Dialect {
  const draftIndex = DRAFTS.indexOf(draft);
  const rows = KEYWORD_ROWS.filter(
    ([, , first = 'draft-04', last = '2020-12']) =>
      DRAFTS.indexOf(first) <= draftIndex && draftIndex <= DRAFTS.indexOf(last),
  );
  return createDialect({ ...Object.fromEntries(rows), ...overrides });
}

function createDialects(overrides: Record<string, Keyword>): DialectsByDraft {
  const entries = DRAFTS.map(draft => [draft, createDraftDialect(draft, overrides)]);
  return Object.fromEntries(entries);
}

export const DIALECTS_BY_DRAFT = createDialects({});

export const FORMAT_CHECKING_DIALECTS = createDialects({ format: FORMAT_ASSERTION });
