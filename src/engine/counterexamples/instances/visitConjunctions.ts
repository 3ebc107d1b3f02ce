import type { JsonValue } from '../../json/types';
import { listReferenceTargets } from '../../schema/comparison/compareReferences';
import { getSlot, createView } from '../../schema/comparison/views';
import { getKeywordValue } from '../../schema/document/getKeywordValue';
import { createConstraint, listBranches } from './constraints';
import { mergeRequirements, readRequirements } from './requirements';
import type { Search } from './Search';
import type { Constraint, Requirements } from './types';

/** Subschemas that all apply to one value, and the unions among them that are still undecided. */
export type Conjunction = {
  conjuncts: Constraint[];
  requirements: Requirements;
  unions: Constraint[][];
};

function listReferencedSchemas(parent: Constraint, keyword: string): Constraint[] {
  if (getKeywordValue(parent.node, keyword) === undefined) {
    return [];
  }
  const view = createView(parent.schema, parent.node);
  return [createConstraint(parent, listReferenceTargets(view, getSlot(view, keyword))[0])];
}

/** Adds `constraints` and what they include through references and `allOf`. */
export function extendConjunction(
  search: Search,
  base: Conjunction,
  constraints: Constraint[],
): Conjunction {
  let { requirements, unions } = base;
  let pending = constraints;
  const conjuncts = base.conjuncts.slice();
  const nodes = new Set(conjuncts.map(conjunct => conjunct.node));
  while (pending.length > 0) {
    search.spendSteps(pending.length + conjuncts.length / 16);
    pending = pending.flatMap(conjunct => {
      if (nodes.has(conjunct.node)) {
        return [];
      }
      nodes.add(conjunct.node);
      conjuncts.push(conjunct);
      requirements = mergeRequirements(requirements, readRequirements(conjunct.node));
      const ownUnions = [listBranches(conjunct, 'oneOf'), listBranches(conjunct, 'anyOf')];
      search.spendSteps((ownUnions[0].length + ownUnions[1].length) / 4);
      unions = unions.concat(ownUnions.filter(branches => branches.length > 0));
      return listBranches(conjunct, 'allOf').concat(
        listReferencedSchemas(conjunct, '$ref'),
        listReferencedSchemas(conjunct, '$dynamicRef'),
      );
    });
  }
  return { conjuncts, requirements, unions };
}

/** Visits each choice of one branch per union. The branches that `seed` passes come first. */
export function visitConjunctions(
  search: Search,
  conjunction: Conjunction,
  seed: JsonValue | undefined,
  visit: (conjunction: Conjunction) => boolean,
): boolean {
  const { conjuncts, requirements, unions } = conjunction;
  if (requirements.typeMask === 0) {
    return false;
  }
  if (unions.length === 0) {
    return visit(conjunction);
  }
  const rest = { conjuncts, requirements, unions: unions.slice(1) };
  const nodes = new Set(conjuncts.map(conjunct => conjunct.node));
  if (unions[0].some(branch => nodes.has(branch.node))) {
    return visitConjunctions(search, rest, seed, visit);
  }
  const seedBranches =
    seed === undefined ? [] : unions[0].filter(branch => search.passesConstraint(branch, seed));
  return Array.from(new Set(seedBranches.concat(unions[0]))).some(branch =>
    visitConjunctions(search, extendConjunction(search, rest, [branch]), seed, visit),
  );
}
