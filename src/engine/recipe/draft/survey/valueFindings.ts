import { isComposite } from '../../../json/values/isComposite';
import { stringifyJson } from '../../../json/values/stringifyJson';
import type { SchemaNode } from '../../../schema/document/SchemaNode';
import { listPossibleSchemasAt } from '../../../schema/query/childSchemas';
import { describeConjuncts } from '../../../schema/query/describeSchemas';
import { listPossibleSchemas } from '../../../schema/query/inPlaceSchemas';
import { listAllowedValues } from '../../../schema/query/keywordValues';
import { findOnlyRespelling } from '../../../text/isRespelling';
import { convertValue } from '../../convertValue';
import { reformatDate } from '../../dates/reformatDate';
import type { ConversionTarget, RecipeStep, ValueText } from '../../types';
import { includesScope } from '../stepFields';
import type { ValueFinding } from '../types';
import type { ValueFailure } from './createFailureLister';
import { findExpectedDateFormat, recordDate } from './dateReadings';
import { listSchemasOfError } from './errorSchemas';
import { findConversion, findOnlyScalarType, TYPE_KEYWORDS } from './findConversion';

const MAX_VALUE_COUNT = 300;
const MAX_VALUE_LENGTH = 200;

/** What the two schemas say about a failing value. */
export type ValueSchemas = {
  nodes: SchemaNode[];
  scalarType: ConversionTarget | null;
  dateFormat: string | null;
  hasAllowedValues: boolean;
  /** The allowed strings that the baseline does not list. */
  newStrings: string[];
};

export function readValueSchemas(
  { validator, error, pointer }: ValueFailure,
  baselineNodes: SchemaNode[],
): ValueSchemas {
  const { document } = validator.compiler;
  // The tag of a union is not where its error is, and no conversion is drafted for it.
  const isTag = pointer !== error.instancePointer;
  const nodes = isTag ? [] : listSchemasOfError(document, error);
  const possibleNodes = isTag
    ? listPossibleSchemasAt(document, pointer)
    : listPossibleSchemas(document, nodes);
  const allowedValues = describeConjuncts(nodes).allowedValues ?? listAllowedValues(possibleNodes);
  const oldValues = new Set(listAllowedValues(baselineNodes));
  return {
    nodes,
    scalarType: findOnlyScalarType(possibleNodes),
    dateFormat: findExpectedDateFormat(validator, nodes),
    hasAllowedValues: allowedValues.length > 0,
    newStrings: allowedValues
      .filter(value => typeof value === 'string')
      .filter(value => !oldValues.has(value)),
  };
}

export function createValueFinding(
  { field, scope }: ValueFailure,
  { dateFormat, hasAllowedValues }: ValueSchemas,
): ValueFinding {
  return {
    kind: 'value',
    field,
    scope,
    count: 0,
    conversion: null,
    expectedType: null,
    hasUnmappableValues: false,
    dateFormat,
    dateGroups: [],
    isLossyAsDate: false,
    values: [],
    hasAllowedValues,
  };
}

/** True when `step` lists the value as undecided, so that no later step could help. */
function isUndecidedBy(step: RecipeStep, valueText: ValueText): boolean {
  if (step.kind === 'date') {
    return reformatDate(valueText, step.from, step.to).kind === 'undecided';
  }
  return step.kind === 'convert' && convertValue(valueText, step.to).kind === 'undecided';
}

export function recordValueFailure(
  finding: ValueFinding,
  { value, field, scope, error, validator }: ValueFailure,
  { nodes, scalarType, newStrings }: ValueSchemas,
  steps: RecipeStep[],
): void {
  const isTypeFailure = TYPE_KEYWORDS.includes(error.keyword);
  if (isComposite(value) && !isTypeFailure) {
    return;
  }
  const text = stringifyJson(value);
  const isListed = (step: RecipeStep): boolean =>
    step.field === field && includesScope(step, scope) && isUndecidedBy(step, text);
  if (steps.some(isListed)) {
    return;
  }
  finding.count++;
  if (error.keyword === 'type' && value !== null) {
    finding.expectedType = scalarType;
  }
  const isDate = finding.dateFormat !== null && recordDate(finding, text, finding.dateFormat);
  const isSettled =
    isDate || finding.conversion !== null || finding.values.length === MAX_VALUE_COUNT;
  if (isSettled || finding.values.some(other => other.text === text)) {
    return;
  }
  if (isTypeFailure && nodes.length > 0) {
    finding.conversion = findConversion(validator, nodes, text);
  }
  if (isComposite(value) || text.length > MAX_VALUE_LENGTH) {
    finding.hasUnmappableValues = true;
    return;
  }
  const respelling = typeof value === 'string' ? findOnlyRespelling(value, newStrings) : null;
  finding.values.push({ text, respelling: respelling && JSON.stringify(respelling) });
}
