import { parseJson } from '../json/parsing/parseJson';
import type { JsonObject, ParseError } from '../json/types';
import { findKeywordProblems } from './check/findKeywordProblems';
import { locateProblems } from './check/locateProblems';
import { convertDocument } from './conversion/convertDocument';
import { createPatternCompiler } from './createPatternCompiler';
import { createSchemaDocument, type SchemaDocument } from './document/createSchemaDocument';
import { identifyDraft, type SchemaDraft } from './document/drafts';
import { ROOT_KEYWORD } from './document/keywordSyntax';
import { isSchema } from './document/SchemaNode';
import { createValidator, type Validator } from './evaluation/createValidator';
import { listUncheckedFormats } from './formats/listUncheckedFormats';
import { getDialects } from './keywords/dialects';
import type { MessageKind, Role, SchemaOptions, UnsupportedKeyword } from './types';

/** Plain data, which can leave the worker. */
export type SchemaStatus = {
  parseError: ParseError | null;
  /** The schema fails closed unless this is empty. A parse error is listed here too. */
  unsupported: UnsupportedKeyword[];
  /** Null when the text does not parse, or `$schema` names no supported draft. */
  draft: SchemaDraft | null;
  /** The formats that the schema uses and the profile accepts without checking them. */
  uncheckedFormats: string[];
};

/** `document` is null when the text is no schema, and `validator` when the schema fails closed. */
export type LoadedSchema = {
  status: SchemaStatus;
  document: SchemaDocument | null;
  validator: Validator | null;
};

const MESSAGE_KINDS_BY_ROLE: Record<Role, MessageKind[]> = {
  incoming: ['request'],
  outgoing: ['response'],
  both: ['request', 'response'],
};

function rejectDocument(reason: string, parseError: ParseError | null): LoadedSchema {
  const unsupported = [{ pointer: '', keyword: ROOT_KEYWORD, reason, remedy: null }];
  const status = { parseError, unsupported, draft: null, uncheckedFormats: [] };
  return { status, document: null, validator: null };
}

/** Like `compileSchema`, but also returns the document and its validator. */
export function loadSchema(schemaText: string, options: SchemaOptions): LoadedSchema {
  const parsed = parseJson(schemaText);
  if (!parsed.ok) {
    const { line, column, message } = parsed.error;
    const reason = `Not valid JSON at line ${line}, column ${column}: ${message}`;
    return rejectDocument(reason, parsed.error);
  }
  if (!isSchema(parsed.value)) {
    return rejectDocument('A schema must be an object, true or false', null);
  }
  const dialects = getDialects(options);
  const document = createSchemaDocument(parsed.value, dialects, { embedsMetaschemas: true });
  convertDocument(document, MESSAGE_KINDS_BY_ROLE[options.role ?? 'incoming']);
  const compilePattern = createPatternCompiler();
  const unsupported = locateProblems(findKeywordProblems(document, options, compilePattern));
  const schemaUri = (parsed.value as JsonObject).$schema;
  const status = {
    parseError: null,
    unsupported,
    draft: schemaUri === undefined ? document.root.resource.draft : identifyDraft(schemaUri),
    uncheckedFormats: listUncheckedFormats(document, options),
  };
  const validator = unsupported.length === 0 ? createValidator(document, { compilePattern }) : null;
  return { status, document, validator };
}

export function compileSchema(schemaText: string, options: SchemaOptions): SchemaStatus {
  return loadSchema(schemaText, options).status;
}
