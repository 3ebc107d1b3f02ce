import {
  createVersionFault,
  identifyVersion,
  isDescription,
} from '../../engine/api/readDescription';
import { parseJson } from '../../engine/json/parsing/parseJson';
import { removeBom } from '../../engine/json/repair/repairs';
import type { JsonObject, JsonValue } from '../../engine/json/types';
import type { OpenApiVersion } from '../../engine/schema/types';
import type { Sliced } from '../../engine/slices';
import { convertFileToJson } from '../conversion/convertFileToJson';
import { getSourceFormat } from '../conversion/sourceFormat';
import {
  catchSlicedFormatError,
  FormatError,
  type FormatResult,
  unwrapFormatResult,
} from '../FormatError';

/** `text` is JSON, and `root` is its value. */
export type DescriptionFile = { text: string; root: JsonObject; version: OpenApiVersion };

const JSON_START = /^\s*(?:[{[]|\/[/*])/;
const JSON_VERSION_MEMBER = /"(?:openapi|swagger)"\s*:\s*"?\d/;
const YAML_VERSION_MEMBER = /^["']?(?:openapi|swagger)["']? *: *["']?\d/m;

/** Needs no parse, and so also holds for a part of a file, or for a file that quotes a description. */
export function hasVersionMember(text: string): boolean {
  return (JSON_START.test(text) ? JSON_VERSION_MEMBER : YAML_VERSION_MEMBER).test(removeBom(text));
}

/** A description that is saved from a URL such as `/api-docs` has no extension that says YAML. */
function* convertToJson(fileName: string, text: string): Sliced<string> {
  const isUnnamedYaml = getSourceFormat(fileName) === null && !JSON_START.test(text);
  return unwrapFormatResult(
    yield* convertFileToJson(isUnnamedYaml ? `${fileName}.yaml` : fileName, text),
  );
}

function parseRoot(text: string): JsonValue {
  const result = parseJson(text);
  if (!result.ok) {
    const { line, column, message } = result.error;
    throw new FormatError(`The JSON cannot be read at line ${line}, column ${column}: ${message}`);
  }
  return result.value;
}

function* readDescriptionText(fileName: string, fileText: string): Sliced<DescriptionFile | null> {
  const text = yield* convertToJson(fileName, removeBom(fileText));
  const root = parseRoot(text);
  if (!isDescription(root)) {
    return null;
  }
  const version = identifyVersion(root);
  if (version === null) {
    throw new FormatError(`${createVersionFault(root).reason}.`);
  }
  return { text, root, version };
}

/** Null unless the file declares itself as OpenAPI or Swagger. JSON keeps its text, without a BOM. */
export function* readDescriptionFile(
  fileName: string,
  fileText: string,
): Sliced<FormatResult<DescriptionFile> | null> {
  if (!hasVersionMember(fileText)) {
    return null;
  }
  const result = yield* catchSlicedFormatError(readDescriptionText(fileName, fileText));
  if (!result.ok) {
    return result;
  }
  return result.value === null ? null : { ok: true, value: result.value };
}
