import { useAppDispatch } from '../../store/hooks';
import { showLinkedSection } from '../../store/navigation/navigationSlice';
import type { PageAction } from '../hooks/PageAction';

/** Opens Reports, where the user chooses the format and the scope. */
export function useExportReport(): PageAction {
  const dispatch = useAppDispatch();
  return { start: () => dispatch(showLinkedSection('reports')), dialog: null };
}
