import { clearBoundedCaches } from './createBoundedCache';
import { pausedWorks } from './runSlice';

/** Drops the schemas, patches and imported files that earlier tasks prepared. */
export function clearCaches(): null {
  clearBoundedCaches();
  return null;
}

/** Drops paused work that its caller has abandoned. */
export function releaseSlicedWork({ workKey }: { workKey: string }): null {
  pausedWorks.deleteValue(workKey);
  return null;
}
