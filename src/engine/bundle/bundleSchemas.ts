import type { JsonObject } from '../json/types';
import { isJsonObject } from '../json/values/isJsonObject';
import { createSchemaDocument } from '../schema/document/createSchemaDocument';
import { DEFAULT_DRAFT } from '../schema/document/drafts';
import { DIALECTS_BY_DRAFT } from '../schema/keywords/dialects';
import { createFileFinder } from './createFileFinder';
import { describeMissingReference, describeParseError } from './describeProblems';
import { embedFiles } from './embedFiles';
import { layOutSchemaText } from './layOutSchemaText';
import { linkFiles } from './linkFiles';
import { loadSchemaFile, type ParsedFile } from './loadSchemaFile';
import type {
  BundleFailure,
  BundleInput,
  BundleResult,
  FileParseError,
  MissingReference,
} from './types';

function createFailure(reason: string): BundleFailure {
  return { ok: false, reason, missingReferences: [], parseErrors: [] };
}

function createLinkFailure(
  missingReferences: MissingReference[],
  parseErrors: FileParseError[],
): BundleFailure {
  const parseLines = parseErrors.map(describeParseError);
  const referenceLines = missingReferences.map(describeMissingReference);
  const reason = parseLines.concat(referenceLines).join('\n');
  return { ok: false, reason, missingReferences, parseErrors };
}

/** A stored schema has no file name, so a reference to its own name needs rewriting too. */
function isSelfContained(root: ParsedFile): boolean {
  const { references } = createSchemaDocument(root.document.root.schema, DIALECTS_BY_DRAFT);
  return references.every(({ target, value }) => target !== null || value.startsWith('#'));
}

/** Combines the root and the files that it reaches into one schema. Nothing is fetched. */
export function bundleSchemas({ rootName, files }: BundleInput): BundleResult {
  const rootFile = files.find(({ name }) => name === rootName);
  if (rootFile === undefined) {
    return createFailure(`${rootName} is not among the files.`);
  }
  const root = loadSchemaFile(rootFile, DEFAULT_DRAFT);
  if (root.document === null) {
    return createLinkFailure([], [root.parseError]);
  }
  if (isSelfContained(root)) {
    return { ok: true, text: root.text, fileNames: [rootName] };
  }

  const { schema, resource } = root.document.root;
  const findFile = createFileFinder(
    files.map(file => (file === rootFile ? root : loadSchemaFile(file, resource.draft))),
  );
  const { linksByFile, missingReferences, parseErrors } = linkFiles(root, findFile);
  if (missingReferences.length > 0 || parseErrors.length > 0) {
    return createLinkFailure(missingReferences, parseErrors);
  }
  const { $defs = {} } = schema as JsonObject;
  if (!isJsonObject($defs)) {
    return createFailure(`$defs in ${rootName} must be an object.`);
  }
  const result = layOutSchemaText(embedFiles(root, linksByFile));
  const fileNames = Array.from(linksByFile.keys(), ({ name }) => name);
  return result.ok ? { ...result, fileNames } : createFailure(result.reason);
}
