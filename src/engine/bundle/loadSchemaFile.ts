import { parseJson } from '../json/parsing/parseJson';
import type { ParseError } from '../json/types';
import { createSchemaDocument, type SchemaDocument } from '../schema/document/createSchemaDocument';
import type { SchemaDraft } from '../schema/document/drafts';
import { DIALECTS_BY_DRAFT } from '../schema/keywords/dialects';
import { getFileUri } from './fileNames';
import type { SchemaFile } from './types';

export type ParsedFile = SchemaFile & { uri: string; document: SchemaDocument };

export type LoadedFile =
  ParsedFile | (SchemaFile & { uri: string; document: null; parseError: ParseError });

/** `draft` applies when the file has no `$schema`. */
export function loadSchemaFile({ name, text }: SchemaFile, draft: SchemaDraft): LoadedFile {
  const uri = getFileUri(name);
  const result = parseJson(text);
  return result.ok
    ? {
        name,
        text,
        uri,
        document: createSchemaDocument(result.value, DIALECTS_BY_DRAFT, { uri, draft }),
      }
    : { name, text, uri, document: null, parseError: result.error };
}
