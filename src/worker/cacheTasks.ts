import { clearBoundedCaches } from './createBoundedCache';

/** Drops the schemas, patches and imported files that earlier tasks prepared. */
export function clearCaches(): null {
  clearBoundedCaches();
  return null;
}
