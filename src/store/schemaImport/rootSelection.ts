import type { SchemaOrigin } from '../../models/schema';
import type { PendingImport, RootChoice } from '../state/schemaImportTypes';
import { isSchemaFileName } from './listSchemaSources';

/** The directory that contains every file, such as `webhooks-7.3/`, often names the revision. */
function findCommonDirectory({ kind, names }: PendingImport): string {
  let directory = kind === 'files' ? names[0].replace(/[^/]*$/, '') : '';
  while (!names.every(name => name.startsWith(directory))) {
    directory = directory.replace(/[^/]*\/$/, '');
  }
  return directory;
}

export function createSchemaOrigin(pendingImport: PendingImport, names: string[]): SchemaOrigin {
  const { length } = findCommonDirectory(pendingImport);
  const rootFileName =
    pendingImport.kind === 'openApi'
      ? pendingImport.fileName
      : (names[0] ?? pendingImport.names[0]);
  return {
    fileName: pendingImport.sourceName ?? rootFileName,
    rootNames: names.map(name => name.slice(length)),
  };
}

/** The roots of `origin`, as `pendingImport` would name them. */
function listEarlierRoots(pendingImport: PendingImport, origin: SchemaOrigin | null): string[] {
  const directory = findCommonDirectory(pendingImport);
  return (origin?.rootNames ?? []).map(name => directory + name);
}

export function hasEveryRoot(pendingImport: PendingImport, origin: SchemaOrigin | null): boolean {
  const earlierNames = listEarlierRoots(pendingImport, origin);
  return earlierNames.length > 0 && earlierNames.every(name => pendingImport.names.includes(name));
}

/** False while the user has yet to choose among the files. */
export function hasSelection({ pendingImport, selectedNames }: RootChoice): boolean {
  return pendingImport.kind === 'openApi' || selectedNames.length > 0;
}

/** The whole API of the only description, or else the likeliest root schema. */
function listDefaultNames(pendingImport: PendingImport): string[] {
  return pendingImport.kind === 'openApi' || pendingImport.apiNames.length > 1
    ? []
    : [pendingImport.names[0]];
}

/** Selects the roots of `origin` again, or without any of them the default. */
export function preselectRoots(
  pendingImport: PendingImport,
  origin: SchemaOrigin | null,
): RootChoice {
  const earlierNames = listEarlierRoots(pendingImport, origin);
  const foundNames = earlierNames.filter(name => pendingImport.names.includes(name));
  const missingNames = earlierNames.filter(name => !foundNames.includes(name));
  if (foundNames.length > 0) {
    return { pendingImport, selectedNames: foundNames, missingNames };
  }
  const isApi = pendingImport.kind === 'openApi' || pendingImport.apiNames.length > 0;
  return {
    pendingImport,
    selectedNames: listDefaultNames(pendingImport),
    // An API may move to a file of another name, but it cannot stand in for a component.
    missingNames: isApi ? missingNames.filter(name => !isSchemaFileName(name)) : missingNames,
  };
}
