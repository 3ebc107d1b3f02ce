import { parseJson } from '../json/parsing/parseJson';
import { createSchemaDocument, type SchemaDocument } from '../schema/document/createSchemaDocument';
import type { SchemaDraft } from '../schema/document/drafts';
import { DIALECTS_BY_DRAFT } from '../schema/keywords/dialects';
import { getFileUri } from './fileNames';
import type { FileParseError, SchemaFile } from './types';

export type ParsedFile = SchemaFile & { uri: string; document: SchemaDocument };

export type LoadedFile =
  ParsedFile | (SchemaFile & { uri: string; document: null; parseError: FileParseError });

/** `draft` applies when the file has no `$schema`. */
export function loadSchemaFile({ name, text }: SchemaFile, draft: SchemaDraft): LoadedFile {
  const uri = getFileUri(name);
  const result = parseJson(text);
  if (!result.ok) {
    const { line, column, message } = result.error;
    return {
      name,
      text,
      uri,
      document: null,
      parseError: { fileName: name, line, column, message },
    };
  }
  const document = createSchemaDocument(result.value, DIALECTS_BY_DRAFT, { uri, draft });
  return { name, text, uri, document };
}
