import { getOrInsert } from '../collections';
import { getViolation } from '../counterexamples/getViolation';
import { Search } from '../counterexamples/instances/Search';
import { searchInstances } from '../counterexamples/instances/searchInstances';
import type { Goal, Requirements } from '../counterexamples/instances/types';
import type { JsonObject, JsonValue } from '../json/types';
import { getJsonType } from '../json/values/getJsonType';
import type { Constraint } from '../schema/comparison/conjunctions';
import { getKeywordSyntax } from '../schema/document/SchemaNode';
import { getTypeMask } from '../schema/typeMasks';
import type { Reduction } from './Reduction';
import type { SchemaLocation } from './SchemaLocation';

const MAX_STEPS_PER_SEARCH = 10_000;
const PLACEHOLDERS_PER_GOAL = 2;

/** A string that must exceed a large `maxLength` needs further steps. */
const CHARACTERS_PER_ADDED_STEP = 10;

/**
 * Lists values to try in place of the scalar `original`. Different `variant`s give different values.
 * Of `original`, only its type and the subschemas that it passes affect the list.
 */
export type PlaceholderLister = (
  location: SchemaLocation,
  original: JsonValue,
  variant: number,
) => JsonValue[];

function passesConstraint({ evaluator, node }: Constraint, value: JsonValue): boolean {
  return evaluator.isValid(node, value);
}

/** Lists how a value can fail each assertion that `original` fails. */
function listViolations(location: SchemaLocation, original: JsonValue): Requirements[] {
  return location.possibleConstraints.flatMap(({ evaluator, node: owner }) =>
    Object.entries(owner.schema as JsonObject)
      .filter(([keyword]) => getKeywordSyntax(owner, keyword)?.role === 'assertion')
      .filter(([keyword]) => !evaluator.passesKeyword(owner, keyword, original))
      .map(([keyword, value]) => getViolation({ owner, keyword, value, key: null })),
  );
}

function generatePlaceholders(
  reduction: Reduction,
  location: SchemaLocation,
  original: JsonValue,
  variant: number,
): JsonValue[] {
  const type = getJsonType(original);

  function searchValues(goal: Goal, failed: Constraint[] = []): JsonValue[] {
    const search = new Search(
      MAX_STEPS_PER_SEARCH + (goal.minSize ?? 0) / CHARACTERS_PER_ADDED_STEP,
    );
    const values = new Set<JsonValue>();
    searchInstances(search, { ...goal, typeMask: getTypeMask(type), variant }, value => {
      const isSuitable =
        getJsonType(value) === type &&
        !failed.some(constraint => search.passesConstraint(constraint, value));
      return isSuitable && values.add(value).size >= PLACEHOLDERS_PER_GOAL;
    });
    reduction.spendSteps(search.stepCount);
    return Array.from(values);
  }

  const validValues = searchValues({ constraints: location.constraints });
  const passed = location.constraints.filter(item => passesConstraint(item, original));
  const failed = location.constraints.filter(item => !passed.includes(item));
  if (failed.length === 0 && validValues.length > 0) {
    return validValues;
  }
  const violations = listViolations(location, original);
  const allViolations: Requirements = Object.assign({}, ...violations);
  const goals = [allViolations, {}].map(hints => ({ ...hints, constraints: passed }));
  // A valid value comes first, because it does not even tell which subschemas `original` fails.
  return Array.from(
    new Set([...validValues.slice(0, 1), ...goals.flatMap(goal => searchValues(goal, failed))]),
  );
}

export function createPlaceholderLister(reduction: Reduction): PlaceholderLister {
  const caches = new Map<SchemaLocation, Map<string, JsonValue[]>>();
  return (location, original, variant) => {
    const results = location.possibleConstraints.map(item => passesConstraint(item, original));
    reduction.spendSteps(1 + results.length);
    return getOrInsert(
      getOrInsert(caches, location, () => new Map()),
      `${getJsonType(original)} ${variant} ${results.join()}`,
      () => generatePlaceholders(reduction, location, original, variant),
    );
  };
}
