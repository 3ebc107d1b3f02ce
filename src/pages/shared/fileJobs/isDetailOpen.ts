import type { RootState } from '../../../store/core/types';
import { selectLocation } from '../../../store/state/navigationSlice';
import type { Detail } from '../../../store/state/navigationTypes';

/** Whether the page on top is the project's detail of `kind`. */
export function isDetailOpen(state: RootState, projectId: string, kind: Detail['kind']): boolean {
  const location = selectLocation(state);
  return location.projectId === projectId && location.details.at(-1)?.detail.kind === kind;
}
