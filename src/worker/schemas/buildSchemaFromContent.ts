import { bundleSchemas } from '../../engine/bundle/bundleSchemas';
import { extractComponentSchema } from '../../formats/openapi/extractComponentSchema';
import { isOpenApiDescription } from '../../formats/openapi/readOpenApiDescription';
import type { BuildFailure, BuiltSchema, ImportContent } from './types';

const MAX_LISTED_PROBLEMS = 20;

function createBuildFailure(reason: string, rootText: string | null): BuildFailure {
  const lines = reason.split('\n');
  const problems = lines.slice(0, MAX_LISTED_PROBLEMS);
  return { ok: false, problems, omittedProblemCount: lines.length - problems.length, rootText };
}

/** `name` is the root file, or the component of an OpenAPI description. */
export function buildSchemaFromContent(
  { files, description }: ImportContent,
  name: string,
): BuiltSchema {
  if (description !== null) {
    const result = extractComponentSchema(description, name);
    return result.ok ? { ok: true, text: result.value } : createBuildFailure(result.reason, null);
  }
  const rootText = files.find(file => file.name === name)?.text ?? null;
  if (rootText !== null && isOpenApiDescription(rootText)) {
    const reason = `${name} is an OpenAPI description. Import it by itself to pick a component.`;
    return createBuildFailure(reason, null);
  }
  const bundle = bundleSchemas({ rootName: name, files });
  return bundle.ok ? bundle : createBuildFailure(bundle.reason, rootText);
}
