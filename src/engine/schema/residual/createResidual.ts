import type { JsonObject } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import { getKeywordSyntax, type SchemaNode } from '../document/SchemaNode';
import { compileKeywords } from '../evaluation/compileKeywords';
import { createSubschema, type CompiledKeywords } from '../evaluation/createSubschema';
import type { SubschemaCompiler } from '../evaluation/createSubschemaCompiler';
import type { KeywordContext, Subschema } from '../evaluation/types';
import type { ChildKey } from '../types';
import type { PairsByNode, SubschemaPair } from './pairSubschemas';

/** True when `keywords` has `keyword` or a sibling that its meaning depends on. */
function affectsKeyword(keywords: string[], node: SchemaNode, keyword: string): boolean {
  const siblings = getKeywordSyntax(node, keyword)?.siblings ?? [];
  return keywords.some(
    other => other === keyword || siblings === 'all' || siblings.includes(other),
  );
}

function isInResidual(pair: SubschemaPair, keyword: string): boolean {
  const { candidate, editedKeywords, changedKeywords } = pair;
  // A conjunction depends on its siblings' names and lengths, and not on their subschemas.
  const siblingChanges = getKeywordSyntax(candidate, keyword)?.isConjunction
    ? editedKeywords
    : changedKeywords;
  // With `type`, the other assertions need no dispatch by type.
  return (
    keyword === 'type' ||
    changedKeywords.includes(keyword) ||
    affectsKeyword(siblingChanges, candidate, keyword)
  );
}

/** True when both sides apply their subschema at `key` to the same values. */
function hasCounterpart(
  pair: SubschemaPair,
  otherNode: SchemaNode,
  keyword: string,
  key?: ChildKey,
): boolean {
  const otherValue = getKeywordValue(otherNode, keyword);
  if (!getKeywordSyntax(otherNode, keyword)?.isConjunction || otherValue === undefined) {
    return false;
  }
  return key === undefined
    ? !affectsKeyword(pair.editedKeywords, otherNode, keyword)
    : Array.isArray(otherValue) === (typeof key === 'number') &&
        Object.hasOwn(otherValue as JsonObject, key);
}

/**
 * Returns the part of `own` that `other` does not have. What it leaves out gives the same errors in
 * both, for any instance. It leaves out unchanged keywords only through conjunctions; a changed
 * union, `not` or `if` is kept whole.
 */
export function createResidual(
  own: SubschemaCompiler,
  other: SubschemaCompiler,
  pairs: PairsByNode,
): Subschema {
  const residuals = new Map<SubschemaPair, Subschema>();
  const emptyResidual = own.getSubschema({ ...own.document.root, schema: true });

  function compileResidual(
    pair: SubschemaPair,
    node: SchemaNode,
    otherNode: SchemaNode,
  ): CompiledKeywords {
    const wholeContext = own.createContext(node);
    const context: KeywordContext = {
      ...wholeContext,
      getSubschema: (keyword, key) =>
        hasCounterpart(pair, otherNode, keyword, key)
          ? getResidual(
              own.document.getSubschema(node, keyword, key),
              other.document.getSubschema(otherNode, keyword, key),
            )
          : wholeContext.getSubschema(keyword, key),
    };
    // Only a conjunction has a residual of its own. Any other keyword is compiled once for both.
    const assertions = own
      .getSubschema(node)
      .getAssertions()
      .filter(({ keyword }) => isInResidual(pair, keyword))
      .flatMap(source =>
        getKeywordSyntax(node, source.keyword)?.isConjunction
          ? compileKeywords(context, keyword => keyword === source.keyword)
          : source,
      );
    return { context, assertions };
  }

  function getResidual(nodeOrAlias: SchemaNode, otherNodeOrAlias: SchemaNode): Subschema {
    const node = own.resolveAlias(nodeOrAlias);
    const otherNode = other.resolveAlias(otherNodeOrAlias);
    const pair = pairs.get(node);
    if (pair === undefined || pair !== pairs.get(otherNode)) {
      return own.getSubschema(node);
    }
    if (pair.changedKeywords.length === 0) {
      return emptyResidual;
    }
    // The error pass skips a copy after its original, which must therefore report all its errors.
    if (node.original !== undefined) {
      return own.getSubschema(node);
    }
    const residual =
      residuals.get(pair) ??
      createSubschema(node, () => compileResidual(pair, node, otherNode), own.memoizer);
    residuals.set(pair, residual);
    return residual;
  }

  return getResidual(own.document.root, other.document.root);
}
