import { bundleSchemas } from '../../engine/bundle/bundleSchemas';
import { rankRootFiles } from '../../engine/bundle/rankRootFiles';
import type { SchemaFile } from '../../engine/bundle/types';
import { isJsonObject } from '../../engine/json/values/isJsonObject';
import { OPENAPI_DRAFTS } from '../../engine/schema/document/drafts';
import { listComponentPointers } from '../../engine/schema/document/listComponentPointers';
import type { ImportChoices, ImportFile, ImportInspection } from './types';

function inspectSchemaFile(file: SchemaFile): ImportInspection {
  const { name: fileName, text } = file;
  const bundle = bundleSchemas({ rootName: fileName, files: [file] });
  if (bundle.ok) {
    return { kind: 'document', fileName, text: bundle.text };
  }
  if (bundle.parseErrors.length === 0) {
    return { kind: 'files', names: [fileName], apiNames: [] };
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

function listFileChoices(files: ImportFile[]): ImportChoices {
  const descriptionFiles = files.filter(({ description }) => description !== null);
  const operationFiles = descriptionFiles.filter(mayHaveOperations);
  const apiFiles = operationFiles.length > 0 ? operationFiles : descriptionFiles;
  const apiNames = apiFiles.map(({ name }) => name);
  const otherFiles = files.filter(file => !apiFiles.includes(file));
  // Ranking parses every file as a schema, and the API is the likeliest choice anyway.
  const otherNames =
    apiNames.length > 0 ? otherFiles.map(({ name }) => name) : rankRootFiles(otherFiles);
  return { kind: 'files', names: [...apiNames, ...otherNames], apiNames };
}

/** Decides how the import continues. `files` is not empty. */
export function inspectImportContent(files: ImportFile[]): ImportInspection {
  if (files.length > 1) {
    return listFileChoices(files);
  }
  const [{ name: fileName, description }] = files;
  if (description === null) {
    return inspectSchemaFile(files[0]);
  }
  if (!description.ok) {
    return { kind: 'invalid', fileName, reason: description.reason };
  }
  const { root, version } = description.value;
  const names = Array.from(listComponentPointers(root, OPENAPI_DRAFTS[version]).keys());
  return { kind: 'openApi', names, fileName, version };
}
