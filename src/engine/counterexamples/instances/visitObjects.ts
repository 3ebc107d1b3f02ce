import { listReachable } from '../../collections';
import type { JsonObject, JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import { setMember } from '../../json/values/setMember';
import { createConstraint, listConstraints } from '../../schema/comparison/conjunctions';
import { listNames } from '../../schema/query/keywordValues';
import { getSizeRange, listChildConstraints } from './constraints';
import {
  createNameGoal,
  listDeclaredMemberNames,
  listDependentMemberNames,
  listUndeclaredMemberNames,
  listViolatingMemberNames,
} from './memberNames';
import type { ResolvedGoal } from './Search';
import type { ChildGoal, InstanceVisitor } from './types';

const MAX_OPTIONAL_NAME_COUNT = 12;
const MAX_CHILD_NAME_COUNT = 3;

type Members = Map<string, JsonValue>;

function createObject(members: Members): JsonObject {
  const object: JsonObject = {};
  members.forEach((value, name) => setMember(object, name, value));
  return object;
}

function listRequiredMembers({ goal, nodes }: ResolvedGoal): string[] {
  return (goal.requiredNames ?? []).concat(listNames(nodes, 'required'));
}

/** Adds `names` and the names that depend on them. Returns false when a value cannot be found. */
function addMembers(resolved: ResolvedGoal, members: Members, names: string[]): boolean {
  const { omittedName, variant } = resolved.goal;
  return listReachable(names, name => listDependentMemberNames(resolved, name)).every(name => {
    if (members.has(name)) {
      return true;
    }
    const constraints = listChildConstraints(resolved, name);
    const value =
      name === omittedName ? undefined : resolved.findInstance({ constraints, variant });
    if (value !== undefined) {
      members.set(name, value);
    }
    return value !== undefined;
  });
}

/** Keeps the members of the seed that are still valid, in their order. */
function readSeedMembers(resolved: ResolvedGoal): Members {
  const { search, goal } = resolved;
  const entries = isJsonObject(goal.seed) ? Object.entries(goal.seed) : [];
  return new Map(
    entries.filter(
      ([name, value]) =>
        name !== goal.omittedName &&
        search.passesConstraints(listChildConstraints(resolved, name), value),
    ),
  );
}

function fitMemberCount(resolved: ResolvedGoal, members: Members, keptNames: string[]): void {
  const [minProperties, maxProperties] = getSizeRange(resolved, 'minProperties', 'maxProperties');
  const addIfTooFew = (name: string): void => {
    if (members.size < minProperties) {
      addMembers(resolved, members, [name]);
    }
  };
  if (members.size < minProperties) {
    listDeclaredMemberNames(resolved).forEach(addIfTooFew);
  }
  for (let variant = 0; members.size < minProperties && variant < minProperties; variant++) {
    resolved.search.spendSteps(1);
    listUndeclaredMemberNames(resolved, variant).forEach(addIfTooFew);
  }
  if (members.size > maxProperties) {
    const kept = new Set(keptNames);
    const removableNames = Array.from(members.keys()).filter(name => !kept.has(name));
    removableNames.slice(0, members.size - maxProperties).forEach(name => members.delete(name));
  }
}

/** Visits objects with a member that fails an `if`, which selects `else`, or that fails a `not`. */
function visitFailedConditions(
  resolved: ResolvedGoal,
  members: Members,
  fixedNames: string[],
  visit: InstanceVisitor,
): boolean {
  const conditions = ['if', 'not'].flatMap(keyword => listConstraints(resolved.conjuncts, keyword));
  return conditions.some(condition =>
    listNames([condition.node], 'properties')
      .filter(name => !fixedNames.includes(name))
      .some(name => {
        const member = condition.schema.document.getSubschema(condition.node, 'properties', name);
        const violated = createConstraint(condition, member);
        const constraints = listChildConstraints(resolved, name);
        const value = resolved.findInstance({ constraints, violated });
        return value !== undefined && visit(createObject(new Map(members).set(name, value)));
      }),
  );
}

/** Visits the smallest object, then those with one more member, which can tell branches apart. */
function visitCompletions(
  resolved: ResolvedGoal,
  members: Members,
  fixedNames: string[],
  visit: InstanceVisitor,
): boolean {
  const keptNames = listRequiredMembers(resolved).concat(fixedNames);
  if (!addMembers(resolved, members, keptNames)) {
    return false;
  }
  fitMemberCount(resolved, members, keptNames);
  const visitWithMember = (name: string): boolean => {
    const extended = new Map(members);
    resolved.search.spendSteps(members.size / 16);
    return addMembers(resolved, extended, [name]) && visit(createObject(extended));
  };
  const isAbsent = (name: string): boolean => !members.has(name);
  return (
    visit(createObject(members)) ||
    visitFailedConditions(resolved, members, fixedNames, visit) ||
    listDeclaredMemberNames(resolved)
      .filter(isAbsent)
      .slice(0, MAX_OPTIONAL_NAME_COUNT)
      .some(visitWithMember) ||
    listViolatingMemberNames(resolved)
      .filter(isAbsent)
      .slice(0, MAX_OPTIONAL_NAME_COUNT)
      .some(visitWithMember) ||
    listUndeclaredMemberNames(resolved, 0).filter(isAbsent).some(visitWithMember)
  );
}

function listChildNames(resolved: ResolvedGoal, child: ChildGoal): string[] {
  const { selector, preferredKey } = child;
  if (selector.kind !== 'members') {
    return selector.kind === 'member' ? [selector.name] : [];
  }
  const isAllowed = (name: string): boolean =>
    listChildConstraints(resolved, name).every(({ node }) => node.schema !== false);
  return (preferredKey === undefined ? [] : [String(preferredKey)])
    .concat(
      listUndeclaredMemberNames(resolved, 0, selector.pattern),
      listDeclaredMemberNames(resolved),
    )
    .filter(name => selector.matchesName(name) && isAllowed(name))
    .slice(0, MAX_CHILD_NAME_COUNT);
}

export function visitObjects(resolved: ResolvedGoal, visit: InstanceVisitor): boolean {
  const { child, omittedName } = resolved.goal;
  if (listRequiredMembers(resolved).some(name => name === omittedName)) {
    return false;
  }
  const members = readSeedMembers(resolved);
  if (child === undefined) {
    return visitCompletions(resolved, members, [], visit);
  }
  if (child.selector.kind === 'names') {
    return resolved.visitInstances(createNameGoal(resolved, child.goal), name =>
      visitCompletions(resolved, new Map(members), [name as string], visit),
    );
  }
  return listChildNames(resolved, child).some(name => {
    const constraints = child.goal.constraints.concat(listChildConstraints(resolved, name));
    return resolved.visitInstances({ ...child.goal, constraints }, value =>
      visitCompletions(resolved, new Map(members).set(name, value), [name], visit),
    );
  });
}
