import type { PendingImport } from '../state/schemaImportTypes';

/** Root files are ranked, whereas no OpenAPI component is likelier than another. */
export function getPreselectedName({ kind, names }: PendingImport): string | null {
  return kind === 'files' || names.length === 1 ? names[0] : null;
}
