import { removeCommentsAndTrailingCommas } from '../../engine/json/repair/removeCommentsAndTrailingCommas';
import { catchFormatError, FormatError, type FormatResult } from '../FormatError';
import { convertYamlToJson } from './convertYamlToJson';
import { indentConvertedJson } from './indentConvertedJson';
import { getSourceFormat } from './sourceFormat';

function convertYamlFile(text: string): string {
  const jsonText = convertYamlToJson(text);
  if (jsonText === null) {
    throw new FormatError('The YAML has no content.');
  }
  return indentConvertedJson(jsonText);
}

/** Converts a YAML or JSONC file that holds one document. Any other file is returned as it is. */
export function convertFileToJson(fileName: string, text: string): FormatResult<string> {
  switch (getSourceFormat(fileName)) {
    case 'YAML':
      return catchFormatError(() => convertYamlFile(text));
    case 'JSONC':
      return { ok: true, value: removeCommentsAndTrailingCommas(text.replace(/^\ufeff/, '')) };
    case null:
      return { ok: true, value: text };
  }
}
