import type { JsonObject } from '../json/types';
import { isJsonObject } from '../json/values/isJsonObject';
import { listSegmentsFromEnd } from './fileNames';
import type { ParsedFile } from './loadSchemaFile';

/** Returns `stem`, or `stem-2` and so on if that is in `usedNames`, and adds it to them. */
export function reserveUniqueName(usedNames: Set<string>, stem: string): string {
  let name = stem;
  for (let suffix = 2; usedNames.has(name); suffix++) {
    name = `${stem}-${suffix}`;
  }
  usedNames.add(name);
  return name;
}

/** Gives each file a name under `$defs` that neither the root nor another file uses. */
export function assignDefinitionNames(
  root: ParsedFile,
  files: ParsedFile[],
): Map<ParsedFile, string> {
  const { $defs } = root.document.root.schema as JsonObject;
  const usedNames = new Set(isJsonObject($defs) ? Object.keys($defs) : []);
  const namesByFile = new Map<ParsedFile, string>();
  for (const file of files) {
    const stem = (listSegmentsFromEnd(file.name)[0] ?? 'schema').replace(/\.json$/i, '');
    namesByFile.set(file, reserveUniqueName(usedNames, stem));
  }
  return namesByFile;
}
