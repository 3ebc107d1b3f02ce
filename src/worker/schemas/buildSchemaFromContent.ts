import { bundleRoots } from '../../engine/bundle/bundleRoots';
import { catchFormatError, unwrapFormatResult } from '../../formats/FormatError';
import { extractComponentSchema } from '../../formats/openapi/extractComponentSchema';
import { getImportContent, getImportedApi } from './importCache';
import { listApiNames } from './inspectImportContent';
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
    : createBuildFailure(`${reference.fileName}: ${result.reason}`, null);
}

function buildComponent(reference: DescriptionReference, componentName: string): BuiltSchema {
  const result = catchFormatError(() =>
    unwrapFormatResult(extractComponentSchema(getImportedApi(reference).bundle, componentName)),
  );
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

/** `names` are root files, or one component of the only API. Without any, that API is built. */
export function buildSchemaFromContent(importId: string, names: string[]): BuiltSchema {
  const { files } = getImportContent(importId);
  const roots = files.filter(({ name }) => names.includes(name));
  if (roots.length === 0) {
    const reference = { importId, fileName: listApiNames(files)[0] };
    return names.length === 0 ? buildWholeApi(reference) : buildComponent(reference, names[0]);
  }
  const descriptionFile = roots.find(({ description }) => description !== null);
  if (descriptionFile === undefined) {
    return buildRoots(files, roots);
  }
  const { name } = descriptionFile;
  return roots.length === 1
    ? buildWholeApi({ importId, fileName: name })
    : createBuildFailure(`${name} describes a whole API. Choose it without other files.`, null);
}
