import { describeMissingReference, describeParseError } from '../../engine/bundle/describeProblems';
import { createFileFinder } from '../../engine/bundle/createFileFinder';
import { loadSchemaFile, type ParsedFile } from '../../engine/bundle/loadSchemaFile';
import type { MissingReference, SchemaFile } from '../../engine/bundle/types';
import { removeBom } from '../../engine/json/repair/repairs';
import type { JsonValue } from '../../engine/json/types';
import { getValueAtPointer } from '../../engine/pointer/getValueAtPointer';
import { DEFAULT_DRAFT } from '../../engine/schema/document/drafts';
import { decodeFragment } from '../../engine/schema/document/resolveUri';

/** `fragment` is a JSON Pointer or the name of an anchor. */
export type ReferenceTarget = { file: ParsedFile; fragment: string; value: JsonValue };

/** `problem` is text for users, which names the file that has the reference. */
type Resolution = ReferenceTarget | { problem: string };

export type ReferenceResolver = {
  rootFile: ParsedFile;
  /** `baseUri` is that of the enclosing `$id`, and the file's by default. */
  resolveReference(source: ParsedFile, reference: string, baseUri?: string): Resolution;
};

function findValue(file: ParsedFile, resourceUri: string, fragment: string): JsonValue | undefined {
  const { resources, root } = file.document;
  const resource = resources.get(resourceUri) ?? root.resource;
  return getValueAtPointer(resource.rootSchema, fragment) ?? resource.anchors.get(fragment)?.schema;
}

/** Finds files as the bundler of plain schemas does. The file `rootName` is valid JSON. */
export function createReferenceResolver(rootName: string, files: SchemaFile[]): ReferenceResolver {
  const loadedFiles = files.map(({ name, text }) =>
    loadSchemaFile({ name, text: removeBom(text) }, DEFAULT_DRAFT),
  );
  const rootFile = loadedFiles.find(({ name }) => name === rootName);
  if (!rootFile?.document) {
    throw new Error(`files has no valid JSON with rootName ${rootName}.`);
  }
  const findFile = createFileFinder(loadedFiles);

  function resolveReference(
    source: ParsedFile,
    reference: string,
    baseUri = source.document.root.resource.uri,
  ): Resolution {
    const createProblem = (cause: MissingReference['cause']): Resolution => ({
      problem: describeMissingReference({ fileName: source.name, reference, cause }),
    });
    const [location] = reference.split('#');
    const match =
      location === ''
        ? { file: source, resourceUri: baseUri }
        : findFile(source, baseUri, location);
    if (typeof match === 'string') {
      return createProblem(match);
    }
    const { file, resourceUri } = match;
    if (file.document === null) {
      return { problem: describeParseError(file.parseError) };
    }
    const encodedFragment = reference.slice(location.length + 1);
    const fragment = decodeFragment(encodedFragment) ?? encodedFragment;
    const value = findValue(file, resourceUri, fragment);
    return value === undefined ? createProblem('missingValue') : { file, fragment, value };
  }

  return { rootFile, resolveReference };
}
