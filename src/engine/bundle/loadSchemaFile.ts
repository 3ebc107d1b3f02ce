import { parseJson } from '../json/parsing/parseJson';
import type { ParseError } from '../json/types';
import { createSchemaDocument, type SchemaDocument } from '../schema/document/createSchemaDocument';
import type { Draft } from '../schema/document/drafts';
import { getFileUri } from './fileNames';
import type { SchemaFile } from './types';

export type ParsedFile = SchemaFile & { uri: string; document: SchemaDocument };

export type LoadedFile =
  ParsedFile | (SchemaFile & { uri: string; document: null; parseError: ParseError });

/** `draft` applies when the file has no `$schema`. */
export function loadSchemaFile({ name, text }: SchemaFile, draft: Draft): LoadedFile {
  const uri = getFileUri(name);
  const result = parseJson(text);
  return result.ok
    ? { name, text, uri, document: createSchemaDocument(result.value, { uri, draft }) }
    : { name, text, uri, document: null, parseError: result.error };
}
