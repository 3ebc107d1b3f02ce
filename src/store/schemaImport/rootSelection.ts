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

export function listComponentNames(pendingImport: PendingImport): string[] {
  return pendingImport.kind === 'openApi' ? pendingImport.names : pendingImport.componentNames;
}

/** What choosing `name` gives. Only schemas can be chosen together. */
export function getRootKind(
  pendingImport: PendingImport,
  name: string,
): 'api' | 'component' | 'schema' {
  if (listComponentNames(pendingImport).includes(name)) {
    return 'component';
  }
  return pendingImport.kind === 'files' && pendingImport.apiNames.includes(name) ? 'api' : 'schema';
}

export function hasRoot(pendingImport: PendingImport, name: string): boolean {
  return pendingImport.names.includes(name) || getRootKind(pendingImport, name) === 'component';
}

export function createSchemaOrigin(pendingImport: PendingImport, names: string[]): SchemaOrigin {
  if (pendingImport.kind === 'openApi') {
    return { fileName: pendingImport.sourceName ?? pendingImport.fileName, rootNames: names };
  }
  const { length } = findCommonDirectory(pendingImport);
  const isFile = (name: string): boolean => pendingImport.names.includes(name);
  return {
    fileName: pendingImport.sourceName ?? names.find(isFile) ?? pendingImport.names[0],
    rootNames: names.map(name => (isFile(name) ? name.slice(length) : name)),
  };
}

/** The roots of `origin`, as `pendingImport` would name them. */
function listEarlierRoots(pendingImport: PendingImport, origin: SchemaOrigin | null): string[] {
  const directory = findCommonDirectory(pendingImport);
  return (origin?.rootNames ?? []).map(name =>
    getRootKind(pendingImport, name) === 'component' ? name : directory + name,
  );
}

export function hasEveryRoot(pendingImport: PendingImport, origin: SchemaOrigin | null): boolean {
  const earlierNames = listEarlierRoots(pendingImport, origin);
  return earlierNames.length > 0 && earlierNames.every(name => hasRoot(pendingImport, name));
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
  const foundNames = earlierNames.filter(name => hasRoot(pendingImport, name));
  const missingNames = earlierNames.filter(name => !foundNames.includes(name));
  if (foundNames.length > 0) {
    return { pendingImport, selectedNames: foundNames, missingNames };
  }
  const selectedNames = listDefaultNames(pendingImport);
  if (pendingImport.kind === 'files' && pendingImport.apiNames.length === 0) {
    return { pendingImport, selectedNames, missingNames };
  }
  // An API may move to a file of another name, but it cannot stand in for a component.
  const hasComponents = listComponentNames(pendingImport).length > 0;
  const missingComponents = missingNames.filter(name => hasComponents && !isSchemaFileName(name));
  return { pendingImport, selectedNames, missingNames: missingComponents };
}
