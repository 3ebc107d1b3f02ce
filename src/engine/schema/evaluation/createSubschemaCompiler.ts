import type { PatternCompiler } from '../createPatternCompiler';
import type { SchemaDocument } from '../document/createSchemaDocument';
import type { SchemaNode } from '../document/SchemaNode';
import { compileKeywords } from './compileKeywords';
import { createAliasResolver, type AliasResolver } from './createAliasResolver';
import { createSubschema, type CompiledKeywords } from './createSubschema';
import { createMemoizer, type Memoizer } from './createMemoizer';
import { createDynamicScope, enterScope, type DynamicScope } from './dynamicScopes';
import type { KeywordContext, Subschema } from './types';

export type CompilerOptions = {
  compilePattern: PatternCompiler;
  /** False selects the plain paths, against which the tests compare the fast ones. */
  usesFastPaths?: boolean;
};

/** `getSubschema` and `createContext` use the dynamic scope of the root. */
export type SubschemaCompiler = {
  document: SchemaDocument;
  memoizer: Memoizer;
  resolveAlias: AliasResolver;
  getSubschema(node: SchemaNode): Subschema;
  createContext(node: SchemaNode): KeywordContext;
};

/** Compiles on demand, so that a replay pays only for the subschemas that its payloads reach. */
export function createSubschemaCompiler(
  document: SchemaDocument,
  { compilePattern, usesFastPaths = true }: CompilerOptions,
): SubschemaCompiler {
  const resolveAlias = createAliasResolver(document);
  const memoizer = createMemoizer(document, resolveAlias);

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

  function compileNode(node: SchemaNode, scope: DynamicScope): CompiledKeywords {
    const context = createContext(node, scope);
    return { context, assertions: compileKeywords(context) };
  }

  function getSubschema(nodeOrAlias: SchemaNode, outerScope: DynamicScope): Subschema {
    const node = resolveAlias(nodeOrAlias);
    const scope = enterScope(outerScope, node);
    let subschema = scope.subschemas.get(node);
    if (subschema === undefined) {
      subschema = createSubschema(node, () => compileNode(node, scope), memoizer);
      // The node of a boolean schema is not unique, so it would only fill the cache.
      if (typeof node.schema !== 'boolean') {
        scope.subschemas.set(node, subschema);
      }
    }
    return subschema;
  }

  const rootScope = enterScope(createDynamicScope(), document.root);
  return {
    document,
    memoizer,
    resolveAlias,
    getSubschema: node => getSubschema(node, rootScope),
    createContext: node => createContext(node, rootScope),
  };
}
