import { bundleRoots } from '../../engine/bundle/bundleRoots';
import type { DescriptionFile } from '../../formats/description/readDescriptionFile';
import { catchFormatError, type FormatResult } from '../../formats/FormatError';
import { extractComponentSchema } from '../../formats/openapi/extractComponentSchema';
import { getImportContent, getImportedApi } from './importCache';
import type { BuildFailure, BuiltSchema, DescriptionReference, ImportFile } from './types';

const MAX_LISTED_PROBLEMS = 20;

function createBuildFailure(reason: string, rootText: string | null): BuildFailure {
  const lines = reason.split('\n');
  const problems = lines.slice(0, MAX_LISTED_PROBLEMS);
  return { ok: false, problems, omittedProblemCount: lines.length - problems.length, rootText };
}

function buildWholeApi(reference: DescriptionReference): BuiltSchema {
  const result = catchFormatError(() => getImportedApi(reference).getSummary());
  return result.ok
    ? { ok: true, description: { reference, summary: result.value }, unusedNames: [] }
    : createBuildFailure(`${reference.fileName} cannot be used. ${result.reason}`, null);
}

function buildComponent(
  description: FormatResult<DescriptionFile>,
  componentName: string,
): BuiltSchema {
  const result = description.ok
    ? extractComponentSchema(description.value, componentName)
    : description;
  return result.ok
    ? { ok: true, text: result.value, unusedNames: [] }
    : createBuildFailure(result.reason, null);
}

function buildRoots(files: ImportFile[], roots: ImportFile[]): BuiltSchema {
  const bundle = bundleRoots(
    roots.map(({ name }) => name),
    files,
  );
  if (!bundle.ok) {
    return createBuildFailure(bundle.reason, roots.length === 1 ? roots[0].text : null);
  }
  const usedNames = new Set(bundle.fileNames);
  const unusedNames = files.map(({ name }) => name).filter(name => !usedNames.has(name));
  return { ok: true, text: bundle.text, unusedNames };
}

/** `names` are root files. For one description they are one component, or none for the whole API. */
export function buildSchemaFromContent(importId: string, names: string[]): BuiltSchema {
  const { files } = getImportContent(importId);
  if (files.length === 1 && files[0].description !== null) {
    return names.length === 0
      ? buildWholeApi({ importId, fileName: files[0].name })
      : buildComponent(files[0].description, names[0]);
  }
  const roots = files.filter(({ name }) => names.includes(name));
  const descriptionFile = roots.find(({ description }) => description !== null);
  if (descriptionFile === undefined) {
    return buildRoots(files, roots);
  }
  const { name } = descriptionFile;
  return roots.length === 1
    ? buildWholeApi({ importId, fileName: name })
    : createBuildFailure(`${name} describes a whole API. Choose it without other files.`, null);
}
