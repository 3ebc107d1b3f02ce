import type { JsonType } from '../../json/types';
import type { SchemaNode } from '../document/SchemaNode';
import { canFail, combineByDeclaredType, combineByInstanceType } from './combineAssertions';
import type { Memoizer } from './createMemoizer';
import { fuseMemberAssertions } from './fuseMemberAssertions';
import type { KeywordAssertion, KeywordContext, Predicate, Subschema } from './types';

export type CompiledKeywords = { context: KeywordContext; assertions: KeywordAssertion[] };

function createPredicate({ context, assertions }: CompiledKeywords, memoizer: Memoizer): Predicate {
  const { node, usesFastPaths } = context;
  if (node.schema === false) {
    return () => false;
  }
  return usesFastPaths
    ? memoizer.memoizeIfNeeded(
        node,
        combineByDeclaredType(fuseMemberAssertions(assertions, context)),
      )
    : combineByInstanceType(assertions.map(source => source.assertion));
}

/** `compile` is called when an instance first reaches the subschema. */
export function createSubschema(
  node: SchemaNode,
  compile: () => CompiledKeywords,
  memoizer: Memoizer,
): Subschema {
  const assertionsByType: Partial<Record<JsonType, KeywordAssertion[]>> = {};
  let compiled: CompiledKeywords | undefined;

  const getCompiled = (): CompiledKeywords => (compiled ??= compile());
  const subschema: Subschema = {
    node,
    pointer: undefined,
    isShared: memoizer.isShared(node),
    isValid: instance => {
      subschema.isValid = createPredicate(getCompiled(), memoizer);
      return subschema.isValid(instance);
    },
    getAssertions: () => getCompiled().assertions,
    getAssertionsForType: type =>
      (assertionsByType[type] ??= getCompiled().assertions.filter(source =>
        canFail(source.assertion, type),
      )),
  };
  return subschema;
}
