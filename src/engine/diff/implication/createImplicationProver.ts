import type { JsonValue } from '../../json/types';
import {
  extendConjunction,
  listConstraints,
  type Conjunction,
  type Constraint,
} from '../../schema/comparison/conjunctions';
import { getKeywordSyntax } from '../../schema/document/SchemaNode';
import { describeConjuncts } from '../../schema/query/describeSchemas';
import { getInstanceTypeMask, TYPE_MASKS } from '../../schema/typeMasks';
import { createClaimKeyFormatter, type Claim, type Conclusion } from './claims';
import { impliesConclusion, type ComparedSides, type Proof } from './impliesConclusion';

/** Steps, not time, bound the proofs, so a diff is the same on any device. */
const MAX_STEPS_PER_PROOF = 5000;
const BASE_STEP_COUNT = 20_000;
const STEPS_PER_NODE = 20;
/** Proofs recurse through native methods, of which Hermes allows few levels. */
const MAX_PROOF_DEPTH = 32;

/** Containers come first, because a false claim usually fails for them. */
const SINGLE_TYPES = (
  ['object', 'array', 'string', 'integer', 'fraction', 'boolean', 'null'] as const
).map(name => TYPE_MASKS[name]);

const VALUES_BY_TYPE = new Map<number, JsonValue[]>([
  [TYPE_MASKS.null, [null]],
  [TYPE_MASKS.boolean, [true, false]],
]);

/** Returns every value that can pass, or null when there is no such list. */
function listPossibleValues({ conjuncts, typeMask }: Conjunction): JsonValue[] | null {
  const { allowedValues } = describeConjuncts(conjuncts.map(({ node }) => node));
  const values = allowedValues ?? VALUES_BY_TYPE.get(typeMask);
  return values?.filter(value => getInstanceTypeMask(value) & typeMask) ?? null;
}

function passesConclusion({ evaluator, node, keyword }: Conclusion, value: JsonValue): boolean {
  if (keyword === undefined) {
    return evaluator.isValid(node, value);
  }
  // A keyword such as `then` is evaluated by one of its siblings.
  const siblings = getKeywordSyntax(node, keyword)?.siblings ?? [];
  return siblings === 'all'
    ? evaluator.isValid(node, value)
    : siblings.concat(keyword).every(name => evaluator.passesKeyword(node, name, value));
}

function failsConjunction({ conjuncts }: Conjunction, value: JsonValue): boolean {
  return conjuncts.some(
    ({ evaluator, node }) => evaluator.validator.checkInstance(value, node) === 'invalid',
  );
}

/**
 * The prover returns true only for a claim that holds. It brings the premises into their normal
 * form and splits that into cases, by type and by union branch, until each case is a list of values
 * that the validator can check, or implies one conclusion keyword by keyword.
 */
export function createImplicationProver(sides: ComparedSides): (claim: Claim) => boolean {
  const documents = Object.values(sides.roots).map(({ schema }) => schema.document);
  // The meaning of a subschema with a dynamic reference depends on the path that leads to it.
  if (documents.some(({ references }) => references.some(({ keyword }) => keyword !== '$ref'))) {
    return () => false;
  }
  const formatClaimKey = createClaimKeyFormatter();
  const unprovenKeys = new Set<string>();
  const assumedKeys = new Set<string>();
  const assumptionStack: string[] = [];
  const nodeCount = documents.reduce((count, { nodes }) => count + nodes.length, 0);
  const maxTotalStepCount = BASE_STEP_COUNT + STEPS_PER_NODE * nodeCount;
  let stepCount = 0;
  let maxStepCount = 0;
  let depth = 0;

  const proof: Proof = {
    ...sides,
    proveClaim,
    spendSteps: count => (stepCount += count) <= maxStepCount && depth <= MAX_PROOF_DEPTH,
    descend: prove => {
      depth++;
      const isProven = proof.spendSteps(1) && prove();
      depth--;
      return isProven;
    },
  };

  /**
   * Branches that describe objects all accept every other type, which their `oneOf` then rejects.
   * The branches are premises, so a further claim about them could assume itself.
   */
  function isContradictory(conjunction: Conjunction): boolean {
    const directProof = { ...proof, proveClaim: (): boolean => false };
    const countImpliedBranches = (union: Constraint): number =>
      listConstraints([union], 'oneOf').filter(branch =>
        impliesConclusion(directProof, conjunction, branch),
      ).length;
    return (
      (conjunction.typeMask & TYPE_MASKS.object) === 0 &&
      conjunction.conjuncts.some(union => countImpliedBranches(union) > 1)
    );
  }

  function splitConjunction(conjunction: Conjunction, conclusions: Conclusion[]): boolean {
    const { conjuncts, typeMask, unions } = conjunction;
    const types = SINGLE_TYPES.filter(type => type & typeMask);
    if (types.length > 1) {
      return types.every(type => proveCase({ ...conjunction, typeMask: type }, conclusions));
    }
    const nodes = new Set(conjuncts.map(({ node }) => node));
    const [union, ...otherUnions] = unions.filter(
      branches => !branches.some(({ node }) => nodes.has(node)),
    );
    const rest = { conjuncts, typeMask, unions: otherUnions };
    return (
      union?.every(branch => proveCase(extendConjunction(proof, rest, [branch]), conclusions)) ??
      false
    );
  }

  function proveCase(conjunction: Conjunction, conclusions: Conclusion[]): boolean {
    if (conjunction.typeMask === 0) {
      return true;
    }
    const values = listPossibleValues(conjunction);
    if (values !== null) {
      return values.every(
        value =>
          proof.spendSteps(1) &&
          (conclusions.some(conclusion => passesConclusion(conclusion, value)) ||
            failsConjunction(conjunction, value)),
      );
    }
    return proof.descend(
      () =>
        conclusions.some(conclusion => impliesConclusion(proof, conjunction, conclusion)) ||
        isContradictory(conjunction) ||
        splitConjunction(conjunction, conclusions),
    );
  }

  /**
   * A recursive schema leads back to the same claim about a smaller instance, so the claim is
   * assumed during its proof. If that fails, so does each claim that was proven meanwhile.
   */
  function proveClaim(claim: Claim): boolean {
    const key = formatClaimKey(claim);
    if (assumedKeys.has(key) || unprovenKeys.has(key)) {
      return assumedKeys.has(key);
    }
    const assumptionIndex = assumptionStack.push(key) - 1;
    assumedKeys.add(key);
    const empty = { conjuncts: [], typeMask: claim.typeMask, unions: [] };
    if (proveCase(extendConjunction(proof, empty, claim.premises), claim.conclusions)) {
      return true;
    }
    assumptionStack.splice(assumptionIndex).forEach(other => assumedKeys.delete(other));
    unprovenKeys.add(key);
    return false;
  }

  return claim => {
    maxStepCount = Math.min(stepCount + MAX_STEPS_PER_PROOF, maxTotalStepCount);
    return stepCount < maxStepCount && proveClaim(claim);
  };
}
