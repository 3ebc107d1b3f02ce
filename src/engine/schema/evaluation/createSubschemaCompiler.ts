import type { JsonValue } from '../../json/types';
import type { PatternCompiler } from '../createPatternCompiler';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import { compileKeywords } from '../keywords/compileKeywords';
import type { TypeValue } from '../keywords/compileType';
import {
  combineAssertions,
  combineAssertionsByType,
  findAcceptedTypeof,
  rejectInstance,
} from './combineAssertions';
import { createAliasResolver } from './createAliasResolver';
import { createDynamicScope, enterScope, type DynamicScope } from './dynamicScopes';
import { findSharedNodes } from './findSharedNodes';
import { fuseMemberAssertions } from './fuseMemberAssertions';
import type { KeywordAssertion, KeywordContext, Predicate, Subschema } from './types';

export type CompilerOptions = {
  compilePattern: PatternCompiler;
  /** False selects the plain paths, against which the tests compare the fast ones. */
  usesFastPaths?: boolean;
};

export type SubschemaCompiler = {
  getSubschema(node: SchemaNode): Subschema;
  /** Releases the memoized results, which refer to the instance that was evaluated last. */
  clearMemos(): void;
};

/** Compiles on demand, so that a replay pays only for the subschemas that its payloads reach. */
export function createSubschemaCompiler(
  document: SchemaDocument,
  { compilePattern, usesFastPaths = true }: CompilerOptions,
): SubschemaCompiler {
  const resolveAlias = createAliasResolver(document);
  const sharedNodes = findSharedNodes(document, resolveAlias);
  const filledMemos: Map<JsonValue, boolean>[] = [];

  function memoizePredicate(isValid: Predicate): Predicate {
    const results = new Map<JsonValue, boolean>();
    return instance => {
      let result = results.get(instance);
      if (result === undefined) {
        result = isValid(instance);
        if (results.set(instance, result).size === 1) {
          filledMemos.push(results);
        }
      }
      return result;
    };
  }

  function createContext(node: SchemaNode, scope: DynamicScope): KeywordContext {
    return {
      document,
      node,
      usesFastPaths,
      compilePattern,
      getSubschema: (keyword, key) =>
        getSubschema(document.getSubschema(node, keyword, key), scope),
      getSubschemaAt: target => getSubschema(target, scope),
      findDynamicAnchor: name => scope.anchors.get(name),
    };
  }

  function linkSubschema(subschema: Subschema, context: KeywordContext): void {
    const { node } = subschema;
    const assertions = subschema.getAssertions();
    if (node.schema === false) {
      subschema.isValid = rejectInstance;
    } else if (usesFastPaths) {
      const typeValue = getKeywordValue(node, 'type') as TypeValue | undefined;
      const isValid = combineAssertionsByType(fuseMemberAssertions(assertions, context), typeValue);
      subschema.isValid = subschema.isShared ? memoizePredicate(isValid) : isValid;
      subschema.acceptedTypeof = findAcceptedTypeof(assertions, typeValue);
    } else {
      subschema.isValid = combineAssertions(assertions);
    }
  }

  function createSubschema(node: SchemaNode, scope: DynamicScope): Subschema {
    let context: KeywordContext | undefined;
    let assertions: KeywordAssertion[] | undefined;
    const getContext = (): KeywordContext => (context ??= createContext(node, scope));
    const subschema: Subschema = {
      node,
      acceptedTypeof: null,
      isShared: sharedNodes.has(node),
      getAssertions: () => (assertions ??= compileKeywords(getContext())),
      isValid: instance => {
        linkSubschema(subschema, getContext());
        return subschema.isValid(instance);
      },
    };
    return subschema;
  }

  function getSubschema(nodeOrAlias: SchemaNode, outerScope: DynamicScope): Subschema {
    const node = resolveAlias(nodeOrAlias);
    const scope = enterScope(outerScope, node);
    let subschema = scope.subschemas.get(node);
    if (subschema === undefined) {
      subschema = createSubschema(node, scope);
      // The node of a boolean schema is not unique, so it would only fill the cache.
      if (typeof node.schema !== 'boolean') {
        scope.subschemas.set(node, subschema);
      }
    }
    return subschema;
  }

  const rootScope = enterScope(createDynamicScope(), document.root);
  return {
    getSubschema: node => getSubschema(node, rootScope),
    clearMemos: () => {
      while (filledMemos.length > 0) {
        filledMemos.pop()?.clear();
      }
    },
  };
}
