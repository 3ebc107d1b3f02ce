import { useDiff } from './useDiff';

/** The number of changes between the saved schemas, or null while it is unknown. */
export function useDiffCount(): number | null {
  const diff = useDiff();
  return diff.status === 'ready' ? diff.value.rows.length : null;
}
