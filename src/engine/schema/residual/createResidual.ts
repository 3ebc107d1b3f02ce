import type { JsonObject } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import { compileKeywords } from '../evaluation/compileKeywords';
import { createSubschema, type CompiledKeywords } from '../evaluation/createSubschema';
import type { SubschemaCompiler } from '../evaluation/createSubschemaCompiler';
import type { ChildKey, KeywordContext, Subschema } from '../evaluation/types';
import { pairSubschemas, type PairFinder, type SubschemaPair } from './pairSubschemas';

/** The siblings whose names or lengths decide which members or items a keyword applies to. */
const SELECTING_SIBLINGS: Record<string, string[] | undefined> = {
  additionalProperties: ['properties', 'patternProperties'],
  items: ['prefixItems'],
  additionalItems: ['items'],
};

/** The siblings that a keyword evaluates as part of itself. */
const EVALUATED_SIBLINGS: Record<string, string[] | undefined> = {
  if: ['then', 'else'],
  contains: ['minContains', 'maxContains'],
};

/** The errors of these keywords are exactly those of the subschemas that they apply. */
const CONJUNCTIVE_KEYWORDS = [
  'properties',
  'patternProperties',
  'additionalProperties',
  'prefixItems',
  'items',
  'allOf',
];

function hasEditedSelection({ editedKeywords }: SubschemaPair, keyword: string): boolean {
  return SELECTING_SIBLINGS[keyword]?.some(sibling => editedKeywords.includes(sibling)) ?? false;
}

function isInResidual(pair: SubschemaPair, keyword: string): boolean {
  const { changedKeywords } = pair;
  return (
    // `type` costs nothing, because it selects the fast path for that type.
    keyword === 'type' ||
    changedKeywords.includes(keyword) ||
    hasEditedSelection(pair, keyword) ||
    (EVALUATED_SIBLINGS[keyword]?.some(sibling => changedKeywords.includes(sibling)) ?? false) ||
    (keyword.startsWith('unevaluated') && changedKeywords.length > 0)
  );
}

/** True when the baseline applied its subschema at `key` wherever the candidate applies its own. */
function hasCounterpart(pair: SubschemaPair, keyword: string, key?: ChildKey): boolean {
  const value = getKeywordValue(pair.baseline, keyword);
  if (!CONJUNCTIVE_KEYWORDS.includes(keyword) || value === undefined) {
    return false;
  }
  if (key === undefined) {
    return !Array.isArray(value) && !hasEditedSelection(pair, keyword);
  }
  return (
    Array.isArray(value) === (typeof key === 'number') && Object.hasOwn(value as JsonObject, key)
  );
}

function hasDynamicReference({ document }: SubschemaCompiler): boolean {
  return document.references.some(({ keyword }) => keyword === '$dynamicRef');
}

/** Returns null for documents that cannot be compared, whose residual is the whole candidate. */
function tryPairSubschemas(
  baseline: SubschemaCompiler,
  candidate: SubschemaCompiler,
): PairFinder | null {
  if (hasDynamicReference(baseline) || hasDynamicReference(candidate)) {
    return null;
  }
  try {
    return pairSubschemas(baseline, candidate);
  } catch (error) {
    // Comparing deeply nested values can exhaust the stack.
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
}

/**
 * Returns the part of `candidate` that `baseline` does not have. What it leaves out gives the same
 * errors in both, for any instance. It leaves out unchanged keywords only through conjunctions; a
 * changed union, `not` or `if` is kept whole. Swapping the arguments gives the baseline's residual.
 */
export function createResidual(
  baseline: SubschemaCompiler,
  candidate: SubschemaCompiler,
): Subschema {
  const findPair = tryPairSubschemas(baseline, candidate);
  const residuals = new Map<SubschemaPair, Subschema>();
  const emptyResidual = candidate.getSubschema({ ...candidate.document.root, schema: true });

  function compileResidual(pair: SubschemaPair): CompiledKeywords {
    const wholeContext = candidate.createContext(pair.candidate);
    const context: KeywordContext = {
      ...wholeContext,
      getSubschema: (keyword, key) =>
        hasCounterpart(pair, keyword, key)
          ? getResidual(
              baseline.document.getSubschema(pair.baseline, keyword, key),
              candidate.document.getSubschema(pair.candidate, keyword, key),
            )
          : wholeContext.getSubschema(keyword, key),
    };
    return {
      context,
      assertions: compileKeywords(context, keyword => isInResidual(pair, keyword)),
    };
  }

  function getResidual(baselineNode: SchemaNode, candidateNode: SchemaNode): Subschema {
    const pair = findPair?.(baselineNode, candidateNode) ?? null;
    if (pair === null) {
      return candidate.getSubschema(candidateNode);
    }
    if (pair.changedKeywords.length === 0) {
      return emptyResidual;
    }
    const residual =
      residuals.get(pair) ??
      createSubschema(pair.candidate, () => compileResidual(pair), candidate.linker);
    residuals.set(pair, residual);
    return residual;
  }

  return getResidual(baseline.document.root, candidate.document.root);
}
