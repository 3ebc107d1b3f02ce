import { bundleRoots } from '../../engine/bundle/bundleRoots';
import { extractComponentSchema } from '../../formats/openapi/extractComponentSchema';
import { isOpenApiDescription } from '../../formats/openapi/readOpenApiDescription';
import type { BuildFailure, BuiltSchema, ImportContent } from './types';

const MAX_LISTED_PROBLEMS = 20;

function createBuildFailure(reason: string, rootText: string | null): BuildFailure {
  const lines = reason.split('\n');
  const problems = lines.slice(0, MAX_LISTED_PROBLEMS);
  return { ok: false, problems, omittedProblemCount: lines.length - problems.length, rootText };
}

/** `names` are the root files, or the one component of an OpenAPI description. */
export function buildSchemaFromContent(
  { files, description }: ImportContent,
  names: string[],
): BuiltSchema {
  if (description !== null) {
    const result = extractComponentSchema(description, names[0]);
    return result.ok
      ? { ok: true, text: result.value, unusedNames: [] }
      : createBuildFailure(result.reason, null);
  }
  const roots = files.filter(({ name }) => names.includes(name));
  const descriptionFile = roots.find(({ text }) => isOpenApiDescription(text));
  if (descriptionFile !== undefined) {
    const reason = `${descriptionFile.name} is an OpenAPI description. Import it by itself to pick a component.`;
    return createBuildFailure(reason, null);
  }
  const bundle = bundleRoots(names, files);
  if (!bundle.ok) {
    return createBuildFailure(bundle.reason, roots.length === 1 ? roots[0].text : null);
  }
  const usedNames = new Set(bundle.fileNames);
  const unusedNames = files.map(({ name }) => name).filter(name => !usedNames.has(name));
  return { ok: true, text: bundle.text, unusedNames };
}
