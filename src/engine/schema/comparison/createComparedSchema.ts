import type { JsonObject, JsonValue } from '../../json/types';
import { getParentPointer } from '../../pointer/splitPointer';
import { createPatternCompiler, type PatternCompiler } from '../createPatternCompiler';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import { createAliasResolver } from '../evaluation/createAliasResolver';
import type { UnsupportedKeyword } from '../types';

/** One side of a comparison. Every keyword of its nodes is well formed, even if it fails closed. */
export type ComparedSchema = {
  document: SchemaDocument;
  /** The document as it is written, with its uninterpretable keywords. */
  rootValue: JsonValue;
  unsupported: UnsupportedKeyword[];
  compilePattern: PatternCompiler;
  /** Skips the schemas that hold nothing but `$ref`. */
  resolveAlias(node: SchemaNode): SchemaNode;
};

/** True for a keyword that has no meaning in any profile, so only its text can be compared. */
export function isUninterpretable({ remedy }: UnsupportedKeyword): boolean {
  return remedy !== 'fullProfile';
}

/** Gives the nodes copies of their schemas, so that the parsed document stays whole. */
function removeKeywords(document: SchemaDocument, keywords: UnsupportedKeyword[]): void {
  const owners = keywords.map(({ pointer }) => document.findNode(getParentPointer(pointer)));
  new Set(owners).forEach(owner => {
    if (owner !== null) {
      owner.schema = Object.fromEntries(Object.entries(owner.schema as JsonObject));
    }
  });
  owners.forEach((owner, index) => {
    if (owner !== null) {
      delete (owner.schema as JsonObject)[keywords[index].keyword];
    }
  });
}

/** Takes ownership of `document`. */
export function createComparedSchema(
  document: SchemaDocument,
  unsupported: UnsupportedKeyword[],
): ComparedSchema {
  const rootValue = document.root.schema;
  removeKeywords(document, unsupported.filter(isUninterpretable));
  const resolveAlias = createAliasResolver(document);
  return {
    document,
    rootValue,
    unsupported,
    compilePattern: createPatternCompiler(),
    // The diff lists `format`, so a schema that has one is more than an alias.
    resolveAlias: node =>
      getKeywordValue(node, 'format') === undefined ? resolveAlias(node) : node,
  };
}
