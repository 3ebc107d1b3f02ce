import type { JsonValue } from '../../json/types';
import { isComposite } from '../../json/values/isComposite';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { describeBranch, getDeclaredProperties, type BranchDescription } from './describeBranch';

/** Candidates come from the first branches only, which keeps the search linear in the schema. */
const SAMPLED_BRANCH_COUNT = 3;
const MAX_CANDIDATE_COUNT = 6;

/** A member whose `const` or `enum` tells the branches of a union apart. */
export type Discriminator = {
  name: string;
  /** The branches that list each value. */
  indexesByValue: Map<JsonValue, number[]>;
  /** The branches that do not restrict the member to listed values. */
  unrestrictedIndexes: number[];
  /** The number of different lists of values. */
  variantCount: number;
};

/** Returns null unless the branch restricts the member to a list of primitive values. */
function findMemberValues(
  document: SchemaDocument,
  branch: BranchDescription,
  name: string,
): JsonValue[] | null {
  for (const owner of branch.propertyOwners) {
    if (Object.hasOwn(getDeclaredProperties(owner), name)) {
      const member = document.getSubschema(owner, 'properties', name);
      const values = describeBranch(document, member).allowedValues;
      if (values !== null && !values.some(isComposite)) {
        return values;
      }
    }
  }
  return null;
}

/** Lists the restricted members of the first branches, those with the fewest values first. */
function listCandidateNames(document: SchemaDocument, branches: BranchDescription[]): string[] {
  const candidates = branches
    .filter(branch => branch.propertyOwners.length > 0)
    .slice(0, SAMPLED_BRANCH_COUNT)
    .flatMap(branch =>
      branch.propertyOwners
        .flatMap(owner => Object.keys(getDeclaredProperties(owner)))
        .map(name => ({ name, valueCount: findMemberValues(document, branch, name)?.length ?? 0 })),
    )
    .filter(({ valueCount }) => valueCount > 0)
    .sort((left, right) => left.valueCount - right.valueCount);
  return Array.from(new Set(candidates.map(({ name }) => name))).slice(0, MAX_CANDIDATE_COUNT);
}

function createDiscriminator(
  document: SchemaDocument,
  branches: BranchDescription[],
  name: string,
): Discriminator {
  const indexesByValue = new Map<JsonValue, number[]>();
  const unrestrictedIndexes: number[] = [];
  const variants = new Set<string>();
  branches.forEach((branch, index) => {
    const values = findMemberValues(document, branch, name);
    if (values === null) {
      unrestrictedIndexes.push(index);
      return;
    }
    variants.add(JSON.stringify(values));
    new Set(values).forEach(value => {
      const indexes = indexesByValue.get(value) ?? [];
      indexes.push(index);
      indexesByValue.set(value, indexes);
    });
  });
  return { name, indexesByValue, unrestrictedIndexes, variantCount: variants.size };
}

/** Returns the member that distinguishes the most branches, or null when none distinguishes two. */
export function findDiscriminator(
  document: SchemaDocument,
  branches: BranchDescription[],
): Discriminator | null {
  if (branches.filter(branch => branch.propertyOwners.length > 0).length < 2) {
    return null;
  }
  let best: Discriminator | null = null;
  for (const name of listCandidateNames(document, branches)) {
    const candidate = createDiscriminator(document, branches, name);
    if (candidate.variantCount > (best?.variantCount ?? 1)) {
      best = candidate;
    }
  }
  return best;
}
