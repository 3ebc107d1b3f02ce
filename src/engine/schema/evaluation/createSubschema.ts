import type { JsonType } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import type { TypeValue } from '../typeMasks';
import { combineAssertions, rejectInstance } from './combineAssertions';
import { combineAssertionsByType, findAcceptedTypeof } from './combineAssertionsByType';
import { fuseMemberAssertions } from './fuseMemberAssertions';
import type { Assertion, KeywordAssertion, KeywordContext, Predicate, Subschema } from './types';

/** What the subschemas of one document have in common. */
export type SubschemaLinker = {
  isShared(node: SchemaNode): boolean;
  /** Returns `isValid`, memoized if the node can cause an exponential number of evaluations. */
  memoizeIfNeeded(node: SchemaNode, isValid: Predicate): Predicate;
};

export type CompiledKeywords = { context: KeywordContext; assertions: KeywordAssertion[] };

function canFail({ instanceType, acceptedTypes }: Assertion, type: JsonType): boolean {
  return (instanceType ?? type) === type && !acceptedTypes?.includes(type);
}

function linkSubschema(
  subschema: Subschema,
  { context, assertions }: CompiledKeywords,
  linker: SubschemaLinker,
): void {
  const { node } = subschema;
  if (node.schema === false) {
    subschema.isValid = rejectInstance;
  } else if (context.usesFastPaths) {
    const hasType = assertions[0]?.keyword === 'type';
    const typeValue = hasType ? (getKeywordValue(node, 'type') as TypeValue) : undefined;
    const others = fuseMemberAssertions(hasType ? assertions.slice(1) : assertions, context);
    subschema.isValid = linker.memoizeIfNeeded(node, combineAssertionsByType(others, typeValue));
    subschema.acceptedTypeof =
      typeValue && others.length === 0 ? findAcceptedTypeof(typeValue) : null;
  } else {
    subschema.isValid = combineAssertions(assertions);
  }
}

/** `compile` is called when an instance first reaches the subschema. */
export function createSubschema(
  node: SchemaNode,
  compile: () => CompiledKeywords,
  linker: SubschemaLinker,
): Subschema {
  let compiled: CompiledKeywords | undefined;
  let assertionsByType: Partial<Record<JsonType, KeywordAssertion[]>> | undefined;
  const subschema: Subschema = {
    node,
    pointer: null,
    acceptedTypeof: null,
    isShared: linker.isShared(node),
    getAssertions: () => (compiled ??= compile()).assertions,
    getAssertionsForType: type =>
      ((assertionsByType ??= {})[type] ??= subschema
        .getAssertions()
        .filter(source => canFail(source.assertion, type))),
    isValid: instance => {
      linkSubschema(subschema, (compiled ??= compile()), linker);
      return subschema.isValid(instance);
    },
  };
  return subschema;
}
