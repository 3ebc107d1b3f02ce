import type { JsonObject } from '../../json/types';
import { getKeywordValue } from '../../schema/document/getKeywordValue';
import { TYPE_MASKS } from '../../schema/typeMasks';
import { listKeys, listSubschema } from './constraints';
import type { Goal, ResolvedGoal } from './types';
import { findMatchingText } from './visitStrings';

const MAX_PATTERN_COUNT = 4;
const SAMPLE_NAMES = ['extra', 'X', '0', '-', 'extra member!', ''];

export function createNameGoal({ conjuncts }: ResolvedGoal, goal: Goal): Goal {
  const constraints = conjuncts.flatMap(parent => listSubschema(parent, 'propertyNames'));
  const requirements = { ...goal.requirements, typeMask: TYPE_MASKS.string };
  return { ...goal, constraints: goal.constraints.concat(constraints), requirements };
}

export function listDeclaredNames({ conjuncts, search }: ResolvedGoal): string[] {
  const names = conjuncts.flatMap(parent => listKeys(parent, 'properties'));
  search.spendSteps(names.length / 16);
  return Array.from(new Set(names));
}

/** Lists names outside `properties`. Each `variant` gives others. They match `pattern` if it is set. */
export function listUndeclaredNames(
  resolved: ResolvedGoal,
  variant: number,
  pattern: string | null = null,
): string[] {
  const nameGoal = createNameGoal(resolved, { constraints: [], variant });
  const patterns =
    pattern === null
      ? resolved.conjuncts.flatMap(parent => listKeys(parent, 'patternProperties'))
      : [pattern];
  const matchingNames = patterns
    .slice(0, MAX_PATTERN_COUNT)
    .flatMap(source =>
      [variant + 1, variant + 8, 0].flatMap(
        minLength => findMatchingText(resolved, source, minLength) ?? [],
      ),
    );
  const names = SAMPLE_NAMES.map(name => (variant === 0 ? name : name + variant)).concat(
    matchingNames,
  );
  if (nameGoal.constraints.length === 0) {
    return Array.from(new Set(names));
  }
  const generatedName = resolved.findInstance(nameGoal) as string | undefined;
  return Array.from(new Set(names.concat(generatedName ?? []))).filter(name =>
    resolved.search.passesConstraints(nameGoal.constraints, name),
  );
}

/** Lists the names that become required when the member `name` is present. */
export function listDependentNames({ conjuncts }: ResolvedGoal, name: string): string[] {
  return conjuncts.flatMap(({ node }) => {
    const lists = (getKeywordValue(node, 'dependentRequired') ??
      getKeywordValue(node, 'dependencies')) as JsonObject | undefined;
    return Array.isArray(lists?.[name]) ? (lists[name] as string[]) : [];
  });
}
