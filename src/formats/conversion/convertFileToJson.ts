import { removeCommentsAndTrailingCommas } from '../../engine/json/repair/removeCommentsAndTrailingCommas';
import { removeBom } from '../../engine/json/repair/repairs';
import type { Sliced } from '../../engine/slices';
import { catchSlicedFormatError, FormatError, type FormatResult } from '../FormatError';
import { convertYamlToJson } from './convertYamlToJson';
import { indentConvertedJson } from './indentConvertedJson';
import { getSourceFormat } from './sourceFormat';

export function convertJsoncToJson(text: string): string {
  return removeCommentsAndTrailingCommas(removeBom(text));
}

function* convertYamlFile(text: string): Sliced<string> {
  const jsonText = yield* convertYamlToJson(text);
  if (jsonText === null) {
    throw new FormatError('The YAML has no content.');
  }
  return indentConvertedJson(jsonText);
}

/** Converts a YAML or JSONC file that holds one document. Any other file is returned as it is. */
export function* convertFileToJson(fileName: string, text: string): Sliced<FormatResult<string>> {
  switch (getSourceFormat(fileName)) {
    case 'YAML':
      return yield* catchSlicedFormatError(convertYamlFile(text));
    case 'JSONC':
      return { ok: true, value: convertJsoncToJson(text) };
    case null:
      return { ok: true, value: text };
  }
}
