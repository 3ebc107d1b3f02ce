import type { JsonObject, JsonValue } from '../../json/types';
import { replaceKeywords } from '../conversion/replaceKeywords';
import { createPatternCompiler, type PatternCompiler } from '../createPatternCompiler';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import { getKeywordPointer, type SchemaNode } from '../document/SchemaNode';
import { createAliasResolver } from '../evaluation/createAliasResolver';
import { createValidator, type Validator } from '../evaluation/createValidator';
import type { UnsupportedKeyword } from '../types';
import { createEvaluator, type Evaluator } from './createEvaluator';

/** One side of a comparison. Every keyword of its nodes is well formed, even if it fails closed. */
export type ComparedSchema = {
  document: SchemaDocument;
  /** The document as it is written, with its uninterpretable keywords. */
  rootValue: JsonValue;
  unsupported: UnsupportedKeyword[];
  compilePattern: PatternCompiler;
  evaluator: Evaluator;
  /** Skips the schemas that hold nothing but `$ref`. */
  resolveAlias(node: SchemaNode): SchemaNode;
};

/** True for a keyword that has no meaning in any profile, so only its text can be compared. */
export function isUninterpretable({ remedy }: UnsupportedKeyword): boolean {
  return remedy !== 'fullProfile';
}

/** Searches the nodes, because a conversion can put several at one location. */
function removeKeywords({ nodes }: SchemaDocument, keywords: UnsupportedKeyword[]): void {
  const names = new Set(keywords.map(({ keyword }) => keyword));
  const pointers = new Set(keywords.map(({ pointer }) => pointer));
  for (const node of names.size === 0 ? [] : nodes) {
    const removedNames = Object.keys(node.schema as JsonObject).filter(
      name => names.has(name) && pointers.has(getKeywordPointer(node, name)),
    );
    if (removedNames.length > 0) {
      replaceKeywords(node, Object.fromEntries(removedNames.map(name => [name, undefined])));
    }
  }
}

/** Removes the uninterpretable keywords from `document`. `validator` is null if it fails closed. */
export function createComparedSchema(
  document: SchemaDocument,
  unsupported: UnsupportedKeyword[],
  validator: Validator | null,
): ComparedSchema {
  const rootValue = document.root.resource.rootSchema;
  removeKeywords(document, unsupported.filter(isUninterpretable));
  const compilePattern = createPatternCompiler();
  const resolveAlias = createAliasResolver(document);
  return {
    document,
    rootValue,
    unsupported,
    compilePattern,
    evaluator: createEvaluator(validator ?? createValidator(document, { compilePattern })),
    // The diff lists `format`, so a schema that has one is more than an alias.
    resolveAlias: node =>
      getKeywordValue(node, 'format') === undefined ? resolveAlias(node) : node,
  };
}
