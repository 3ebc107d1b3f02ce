import { isRespelling } from '../../engine/text/isRespelling';
import { DRAFTS } from '../../engine/schema/document/drafts';
import { DIALECTS_BY_DRAFT } from '../../engine/schema/keywords/dialects';

/** Why ignoring an unknown keyword may drop a rule that its author meant. */
export type KeywordHazard =
  | { kind: 'misspelled'; suggestion: string }
  | { kind: 'otherDraft' }
  | { kind: 'enforcedElsewhere' };

const ENFORCED_KEYWORDS = new Set([
  // OpenAPI 3.0 and MongoDB.
  ...['nullable', 'bsonType'],
  // Draft-03, and proposals that validators implement.
  ...['divisibleBy', 'disallow', 'extends', 'propertyDependencies', '$data', '$merge', '$patch'],
  // ajv-formats and ajv-keywords.
  ...['formatMinimum', 'formatMaximum', 'formatExclusiveMinimum', 'formatExclusiveMaximum'],
  ...['range', 'exclusiveRange', 'regexp', 'transform', 'typeof', 'instanceof', 'select'],
  ...['allRequired', 'anyRequired', 'oneRequired', 'patternRequired', 'prohibited'],
  ...['deepProperties', 'deepRequired', 'uniqueItemProperties', 'selectCases', 'selectDefault'],
]);

/** Names that authors use for a rule, and that are too short or too different to be respellings. */
const KEYWORDS_BY_ALIAS = new Map(
  Object.entries({
    minimum: ['min', 'minValue'],
    maximum: ['max', 'maxValue'],
    exclusiveMinimum: ['exclusiveMin'],
    exclusiveMaximum: ['exclusiveMax'],
    minLength: ['minLen', 'minimumLength'],
    maxLength: ['maxLen', 'maximumLength'],
    minItems: ['minimumItems'],
    maxItems: ['maximumItems'],
    uniqueItems: ['unique'],
    pattern: ['regex'],
    required: ['isRequired'],
    type: ['types'],
    enum: ['enums'],
    items: ['item'],
    properties: ['property'],
    additionalProperties: ['additionalProperty'],
    patternProperties: ['patternProperty'],
  }).flatMap(([keyword, aliases]) => aliases.map(alias => [alias, keyword])),
);

const DIALECTS = DRAFTS.map(draft => DIALECTS_BY_DRAFT[draft]);
const KNOWN_KEYWORDS = Array.from(
  new Set(DIALECTS.flatMap(dialect => Object.keys(dialect))),
).concat('nullable');

/** Ignoring a misspelling of one of these drops no rule. */
const PROSE_KEYWORDS = ['title', 'description', 'example', 'examples'];

function sortLetters(text: string): string {
  return Array.from(text.toLowerCase()).sort().join('');
}

/** Also true for transposed letters, as in `maxLenght`, and for a missing `$`. */
function isNearKeyword(name: string, keyword: string): boolean {
  return (
    isRespelling(name, keyword) ||
    `$${name}` === keyword ||
    (name[0] === keyword[0] && sortLetters(name) === sortLetters(keyword))
  );
}

/** `name` is unknown in its schema's draft. The result is null for a plain vendor keyword. */
export function findKeywordHazard(name: string): KeywordHazard | null {
  if (ENFORCED_KEYWORDS.has(name)) {
    return { kind: 'enforcedElsewhere' };
  }
  if (KNOWN_KEYWORDS.includes(name)) {
    const roles = DIALECTS.map(dialect => dialect[name]?.role);
    const isApplied = roles.includes('assertion') || roles.includes('inPlace');
    return isApplied ? { kind: 'otherDraft' } : null;
  }
  const suggestion =
    KEYWORDS_BY_ALIAS.get(name) ?? KNOWN_KEYWORDS.find(keyword => isNearKeyword(name, keyword));
  return suggestion === undefined || PROSE_KEYWORDS.includes(suggestion)
    ? null
    : { kind: 'misspelled', suggestion };
}
