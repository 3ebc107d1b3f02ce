import type { SchemaOrigin } from '../../models/schema';
import type { PendingImport, RootChoice } from '../state/schemaImportTypes';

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
  return {
    fileName: pendingImport.sourceName ?? names[0] ?? pendingImport.names[0],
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

/**
 * Selects the roots of `origin` again. Without any of them, root files are ranked, whereas no
 * OpenAPI component is likelier than another.
 */
export function preselectRoots(
  pendingImport: PendingImport,
  origin: SchemaOrigin | null,
): RootChoice {
  const { kind, names } = pendingImport;
  const earlierNames = listEarlierRoots(pendingImport, origin);
  const foundNames = earlierNames.filter(name => names.includes(name));
  const missingNames = earlierNames.filter(name => !foundNames.includes(name));
  const defaultNames = kind === 'files' || names.length === 1 ? [names[0]] : [];
  return {
    pendingImport,
    selectedNames: foundNames.length > 0 ? foundNames : defaultNames,
    missingNames,
  };
}
