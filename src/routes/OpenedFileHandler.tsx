import type { ReactNode } from 'react';

/** Leads a file that another app opened in Schemaproof to the matching flow. */
export function OpenedFileHandler(): ReactNode {
  return null;
}
