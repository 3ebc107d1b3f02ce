import type { JsonObject } from '../json/types';
import { findKeywordProblems, type KeywordProblem } from './check/findKeywordProblems';
import { indexProblemsByNode } from './check/indexProblemsByNode';
import { locateProblems } from './check/locateProblems';
import { convertDocument } from './conversion/convertDocument';
import { replaceKeywords } from './conversion/replaceKeywords';
import { createPatternCompiler } from './createPatternCompiler';
import { createSchemaDocument, type SchemaDocument } from './document/createSchemaDocument';
import { OPENAPI_DRAFTS } from './document/drafts';
import { getKeywordSyntax, type SchemaNode } from './document/SchemaNode';
import { createValidator, type Validator } from './evaluation/createValidator';
import { getDialects } from './keywords/dialects';
import type { MessageKind, OpenApiVersion, SchemaOptions, UnsupportedKeyword } from './types';

export type Embedding = {
  version: OpenApiVersion;
  messageKind: MessageKind;
  /** The locations of schemas. Every component is an entry without being listed here. */
  entryPointers: string[];
};

/** The schemas of an API description, as they apply to one kind of message. */
export type EmbeddedSchemas = {
  /** Its root holds the description, and asserts nothing. Its nodes lack the unsupported keywords. */
  document: SchemaDocument;
  /** Needs an entry as its `node`. Its result means nothing for one with unsupported keywords. */
  validator: Validator;
  /** Of all entries together. */
  unsupported: UnsupportedKeyword[];
  /** Returns null when the value at `pointer` is no schema. */
  findEntry(pointer: string): SchemaNode | null;
  /** Lists the first reasons why `entry` fails closed, in itself or in a schema that it reaches. */
  listUnsupported(entry: SchemaNode): UnsupportedKeyword[];
};

/** An unknown `jsonSchemaDialect` leaves the meaning of every schema unknown. */
function listDialectProblems({ root }: SchemaDocument): KeywordProblem[] {
  const keyword = 'jsonSchemaDialect';
  const value = (root.schema as JsonObject)[keyword];
  const form = getKeywordSyntax(root, keyword)?.valueForm;
  return value === undefined || !form || form.accepts(value)
    ? []
    : [{ node: root, keyword, reason: form.reason, remedy: null }];
}

/** Reads with the full profile, and never mutates `root`, which several documents can share. */
export function loadEmbeddedSchemas(
  root: JsonObject,
  { version, messageKind, entryPointers }: Embedding,
  options: SchemaOptions,
): EmbeddedSchemas {
  const document = createSchemaDocument(root, getDialects(options), {
    draft: OPENAPI_DRAFTS[version],
    embedsMetaschemas: true,
    entryPointers,
  });
  convertDocument(document, [messageKind]);
  const compilePattern = createPatternCompiler();
  const dialectProblems = listDialectProblems(document);
  const problems = findKeywordProblems(document, { ...options, profile: 'full' }, compilePattern);
  const problemsByNode = indexProblemsByNode(document, problems);
  problems.forEach(({ node, keyword }) => replaceKeywords(node, { [keyword]: undefined }));
  return {
    document,
    validator: createValidator(document, { compilePattern }),
    unsupported: locateProblems(dialectProblems.concat(problems)),
    findEntry: document.findNode,
    listUnsupported: entry =>
      locateProblems(dialectProblems.concat(problemsByNode.get(entry) ?? [])),
  };
}
