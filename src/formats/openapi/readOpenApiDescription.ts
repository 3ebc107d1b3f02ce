import { listChildren } from '../../engine/json/parsing/listChildren';
import { parseJson } from '../../engine/json/parsing/parseJson';
import type { SourceLocation } from '../../engine/json/types';
import { locatePointers } from '../../engine/pointer/locatePointer';
import { convertYamlToJson } from '../conversion/convertYamlToJson';
import { catchFormatError, FormatError, type FormatResult } from '../FormatError';

/** Plain data, so that the description is read once and can cross the worker boundary. */
export type OpenApiDescription = {
  version: '3.0' | '3.1';
  /** The names under `components.schemas`, in source order. There is at least one. */
  componentNames: string[];
  jsonText: string;
};

const BYTE_ORDER_MARK = /^\ufeff/;
const JSON_OBJECT_START = /^\s*\{/;
const JSON_VERSION_MEMBER = /"(?:openapi|swagger)"\s*:\s*"?\d/;
const YAML_VERSION_MEMBER = /^["']?(?:openapi|swagger)["']? *:/m;

/** True when `fileText` declares itself as OpenAPI or Swagger, even if it cannot be read. */
export function isOpenApiDescription(fileText: string): boolean {
  const text = fileText.replace(BYTE_ORDER_MARK, '');
  if (!JSON_OBJECT_START.test(text)) {
    return YAML_VERSION_MEMBER.test(text);
  }
  if (!JSON_VERSION_MEMBER.test(text)) {
    return false;
  }
  return !parseJson(text).ok || locatePointers(text, ['/openapi', '/swagger']).some(Boolean);
}

function readJsonText(text: string): string {
  const isJson = JSON_OBJECT_START.test(text);
  const jsonText = isJson ? text : (convertYamlToJson(text) ?? 'null');
  const result = parseJson(jsonText);
  if (result.ok) {
    return jsonText;
  }
  const { line, column, message } = result.error;
  throw new FormatError(
    isJson
      ? `The JSON cannot be read at line ${line}, column ${column}: ${message}`
      : `The YAML cannot be read: ${message}`,
  );
}

/** Reads the source text, because YAML's unquoted `3.0` is a number. */
function readVersion(jsonText: string, { valueRange }: SourceLocation): '3.0' | '3.1' {
  const versionText = jsonText
    .slice(valueRange.startOffset, Math.min(valueRange.endOffset, valueRange.startOffset + 20))
    .replace(/"/g, '');
  const version = /^3\.[01]\b/.exec(versionText)?.[0];
  if (version !== '3.0' && version !== '3.1') {
    throw new FormatError(`OpenAPI ${versionText} is not supported. Use OpenAPI 3.0 or 3.1.`);
  }
  return version;
}

/** Reads an OpenAPI 3.0 or 3.1 description in JSON or YAML. */
export function readOpenApiDescription(fileText: string): FormatResult<OpenApiDescription> {
  return catchFormatError(() => {
    const jsonText = readJsonText(fileText.replace(BYTE_ORDER_MARK, ''));
    const pointers = ['/openapi', '/swagger', '/components/schemas'];
    const [openapi, swagger, schemas] = locatePointers(jsonText, pointers);
    if (openapi === null) {
      throw new FormatError(
        swagger === null
          ? 'This is not an OpenAPI description: it has no "openapi" version.'
          : 'This is a Swagger 2.0 description. Convert it to OpenAPI 3.0 or 3.1 first.',
      );
    }
    const version = readVersion(jsonText, openapi);
    const components = schemas ? listChildren(jsonText, schemas.valueRange.startOffset) : [];
    const componentNames = components.flatMap(({ key }) => (key === null ? [] : [key]));
    if (componentNames.length === 0) {
      throw new FormatError('This description has no schemas under components.schemas.');
    }
    return { version, componentNames, jsonText };
  });
}
