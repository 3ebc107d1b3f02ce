import type { ReplayFilter } from '../../../models/replay';
import { useAppStore } from '../../../store/hooks';
import { closeDetails, selectDetailEntries } from '../../../store/state/navigationSlice';
import { setReplayFilter } from '../../../store/state/replaySlice';

/** Also closes the evidence beside the matrix, so that the pane shows the first row that matches. */
export function useSetFilter(): (filter: ReplayFilter) => void {
  const store = useAppStore();
  return filter => {
    store.dispatch(setReplayFilter(filter));
    const entries = selectDetailEntries(store.getState());
    if (entries.length === 1 && entries[0].detail.kind === 'evidence') {
      store.dispatch(closeDetails());
    }
  };
}
