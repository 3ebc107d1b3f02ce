import type { JsonObject } from '../../json/types';
import { listConstraints } from '../../schema/comparison/conjunctions';
import { getKeywordValue } from '../../schema/document/getKeywordValue';
import { listPossibleSchemas } from '../../schema/query/inPlaceSchemas';
import { listNames } from '../../schema/query/keywordValues';
import { TYPE_MASKS } from '../../schema/typeMasks';
import type { ResolvedGoal } from './Search';
import type { Goal } from './types';
import { findMatchingText } from './visitStrings';

const MAX_PATTERN_COUNT = 4;
const SAMPLE_NAMES = ['extra', 'X', '0', '-', 'extra member!', ''];

export function createNameGoal({ conjuncts }: ResolvedGoal, goal: Goal): Goal {
  const constraints = goal.constraints.concat(listConstraints(conjuncts, 'propertyNames'));
  return { ...goal, constraints, typeMask: TYPE_MASKS.string };
}

export function listDeclaredMemberNames({ nodes, search }: ResolvedGoal): string[] {
  const names = listNames(nodes, 'properties');
  search.spendSteps(names.length / 16);
  return names;
}

/** Lists the names that the violated schema requires in any branch. One more can fail a `oneOf`. */
export function listViolatingMemberNames({ goal: { violated }, search }: ResolvedGoal): string[] {
  const nodes = violated ? listPossibleSchemas(violated.schema.document, [violated.node]) : [];
  search.spendSteps(nodes.length / 4);
  return listNames(nodes, 'required');
}

/** Lists names outside `properties`. Each `variant` gives others. They match `pattern` if it is set. */
export function listUndeclaredMemberNames(
  resolved: ResolvedGoal,
  variant: number,
  pattern: string | null = null,
): string[] {
  const nameGoal = createNameGoal(resolved, { constraints: [], variant });
  const patterns = pattern === null ? listNames(resolved.nodes, 'patternProperties') : [pattern];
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
  const isRestricted = nameGoal.constraints.length > 0;
  const generatedName = isRestricted ? resolved.findInstance(nameGoal) : undefined;
  return Array.from(
    new Set(typeof generatedName === 'string' ? names.concat(generatedName) : names),
  ).filter(name => resolved.search.passesConstraints(nameGoal.constraints, name));
}

/** Lists the names that become required when the member `name` is present. */
export function listDependentMemberNames({ nodes }: ResolvedGoal, name: string): string[] {
  return nodes.flatMap(node => {
    const lists = (getKeywordValue(node, 'dependentRequired') ??
      getKeywordValue(node, 'dependencies')) as JsonObject | undefined;
    return Array.isArray(lists?.[name]) ? (lists[name] as string[]) : [];
  });
}
