import { bundleSchemas } from '../../engine/bundle/bundleSchemas';
import { rankRootFiles } from '../../engine/bundle/rankRootFiles';
import type { SchemaFile } from '../../engine/bundle/types';
import {
  isOpenApiDescription,
  readOpenApiDescription,
} from '../../formats/openapi/readOpenApiDescription';
import type { ImportContent, ImportInspection } from './types';

function inspectSchemaFile(file: SchemaFile): ImportInspection {
  const { name: fileName, text } = file;
  const bundle = bundleSchemas({ rootName: fileName, files: [file] });
  if (bundle.ok) {
    return { kind: 'document', fileName, text: bundle.text };
  }
  if (bundle.parseErrors.length === 0) {
    return { kind: 'files', names: [fileName] };
  }
  // The editor shows the parse error, as it does for typed text.
  return { kind: 'document', fileName, text };
}

/** Decides how the import continues. Sets `content.description`, so that it is read once. */
export function inspectImportContent(content: ImportContent): ImportInspection {
  if (content.files.length > 1) {
    return { kind: 'files', names: rankRootFiles(content.files) };
  }
  const [file] = content.files;
  if (!isOpenApiDescription(file.text)) {
    return inspectSchemaFile(file);
  }
  const result = readOpenApiDescription(file.text);
  if (!result.ok) {
    return { kind: 'invalid', fileName: file.name, reason: result.reason };
  }
  content.description = result.value;
  const { componentNames, version } = result.value;
  return { kind: 'openApi', names: componentNames, fileName: file.name, version };
}
