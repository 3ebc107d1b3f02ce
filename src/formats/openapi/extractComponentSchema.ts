import { bundleSchemas } from '../../engine/bundle/bundleSchemas';
import { layOutSchemaText } from '../../engine/bundle/layOutSchemaText';
import type { BundleFailure } from '../../engine/bundle/types';
import { catchFormatError, FormatError, type FormatResult } from '../FormatError';
import type { OpenApiDescription } from './readOpenApiDescription';
import { type ComponentFile, splitIntoSchemaFiles } from './splitIntoSchemaFiles';

function formatBundleFailure(failure: BundleFailure, files: ComponentFile[]): string {
  const labelsByUri = new Map(files.map(({ name, label }) => [name, label]));
  const lines = failure.missingReferences.map(({ fileName, reference }) => {
    const label = labelsByUri.get(fileName);
    const targetLabel = labelsByUri.get(reference.split('#')[0]);
    return targetLabel === undefined
      ? `${label} refers to ${reference}, which is outside the description and is never fetched.`
      : `${label} refers to a part of ${targetLabel} that is not a schema.`;
  });
  return lines.length > 0 ? lines.join('\n') : failure.reason;
}

/** Returns a self-contained JSON Schema, with the components that it reaches under `$defs`. */
export function extractComponentSchema(
  description: OpenApiDescription,
  componentName: string,
): FormatResult<string> {
  return catchFormatError(() => {
    const files = splitIntoSchemaFiles(description, componentName);
    const bundle = bundleSchemas({ rootName: files[0].name, files });
    if (!bundle.ok) {
      throw new FormatError(formatBundleFailure(bundle, files));
    }
    // The bundler returns a root without references unchanged, and so not indented.
    const result = bundle.text === files[0].text ? layOutSchemaText(bundle.text) : bundle;
    if (!result.ok) {
      throw new FormatError(result.reason);
    }
    return result.text;
  });
}
