import { bundleSchemas } from '../../engine/bundle/bundleSchemas';
import { rankRootFiles } from '../../engine/bundle/rankRootFiles';
import type { SchemaFile } from '../../engine/bundle/types';
import { isJsonObject } from '../../engine/json/values/isJsonObject';
import { OPENAPI_DRAFTS } from '../../engine/schema/document/drafts';
import { listComponentPointers } from '../../engine/schema/document/listComponentPointers';
import type { DescriptionFile } from '../../formats/description/readDescriptionFile';
import { catchFormatError } from '../../formats/FormatError';
import { getImportContent, getImportedApi } from './importCache';
import type { DescriptionReference, ImportChoices, ImportFile, ImportInspection } from './types';

function inspectSchemaFile(file: SchemaFile): ImportInspection {
  const { name: fileName, text } = file;
  const bundle = bundleSchemas({ rootName: fileName, files: [file] });
  if (bundle.ok) {
    return { kind: 'document', fileName, text: bundle.text };
  }
  if (bundle.parseErrors.length === 0) {
    return { kind: 'files', names: [fileName], apiNames: [], componentNames: [] };
  }
  // The editor shows the parse error, as it does for typed text.
  return { kind: 'document', fileName, text };
}

/** A file of shared components often has an `openapi` member too. An unreadable one may have paths. */
function mayHaveOperations({ description }: ImportFile): boolean {
  if (!description?.ok) {
    return true;
  }
  const { paths, webhooks } = description.value.root;
  return [paths, webhooks].some(map => isJsonObject(map) && Object.keys(map).length > 0);
}

/** The files that describe an API. */
export function listApiNames(files: ImportFile[]): string[] {
  const descriptionFiles = files.filter(({ description }) => description !== null);
  const operationFiles = descriptionFiles.filter(mayHaveOperations);
  return (operationFiles.length > 0 ? operationFiles : descriptionFiles).map(({ name }) => name);
}

function listComponentNames({ root, version }: DescriptionFile): string[] {
  return Array.from(listComponentPointers(root, OPENAPI_DRAFTS[version]).keys());
}

/** Empty for a description that cannot be used, which `buildSchemaFromContent` reports. */
function listBundledComponentNames(reference: DescriptionReference): string[] {
  const result = catchFormatError(() => listComponentNames(getImportedApi(reference).bundle));
  return result.ok ? result.value : [];
}

function listFileChoices(importId: string, files: ImportFile[]): ImportChoices {
  const apiNames = listApiNames(files);
  const componentNames =
    apiNames.length === 1 ? listBundledComponentNames({ importId, fileName: apiNames[0] }) : [];
  const otherFiles = files.filter(({ name }) => !apiNames.includes(name));
  // Ranking parses every file as a schema, and the API is the likeliest choice anyway.
  const otherNames =
    apiNames.length > 0 ? otherFiles.map(({ name }) => name) : rankRootFiles(otherFiles);
  return { kind: 'files', names: [...apiNames, ...otherNames], apiNames, componentNames };
}

/** Decides how the import continues. It has at least one file. */
export function inspectImportContent(importId: string): ImportInspection {
  const { files } = getImportContent(importId);
  if (files.length > 1) {
    return listFileChoices(importId, files);
  }
  const [{ name: fileName, description }] = files;
  if (description === null) {
    return inspectSchemaFile(files[0]);
  }
  if (!description.ok) {
    return { kind: 'invalid', fileName, reason: description.reason };
  }
  const { version } = description.value;
  return { kind: 'openApi', names: listComponentNames(description.value), fileName, version };
}
