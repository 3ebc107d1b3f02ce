import { parseJson } from '../json/parsing/parseJson';
import { isJsonObject } from '../json/values/isJsonObject';
import { bundleSchemas } from './bundleSchemas';
import { getFileUri } from './fileNames';
import type { BundleResult, SchemaFile } from './types';

const UNION_FILE_NAME = 'urn:schemaproof:union';

function findMetaschemaUri({ text }: SchemaFile): string | undefined {
  const result = parseJson(text);
  const uri = result.ok && isJsonObject(result.value) ? result.value.$schema : undefined;
  return typeof uri === 'string' ? uri : undefined;
}

/** It uses `anyOf`, because a payload that passes two roots is still valid. */
function createUnionFile(roots: SchemaFile[]): SchemaFile {
  const union = {
    $schema: roots.map(findMetaschemaUri).find(uri => uri !== undefined),
    anyOf: roots.map(({ name }) => ({ $ref: getFileUri(name) })),
  };
  return { name: UNION_FILE_NAME, text: JSON.stringify(union) };
}

/** Bundles one root as it is, and several as a union, whose text does not depend on their order. */
export function bundleRoots(rootNames: string[], files: SchemaFile[]): BundleResult {
  const absentName = rootNames.find(rootName => !files.some(({ name }) => name === rootName));
  if (rootNames.length === 1 || absentName !== undefined) {
    return bundleSchemas({ rootName: absentName ?? rootNames[0], files });
  }
  const roots = files
    .filter(({ name }) => rootNames.includes(name))
    .sort((left, right) => (left.name < right.name ? -1 : 1));
  return bundleSchemas({ rootName: UNION_FILE_NAME, files: [createUnionFile(roots), ...files] });
}
