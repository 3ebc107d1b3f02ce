import { useAppSelector, useAppStore } from '../../../store/hooks';
import { goBack, selectLocation } from '../../../store/state/navigationSlice';

/** For a Back button. A second tap before the next render does not close the page below too. */
export function useGoBack(): () => void {
  const store = useAppStore();
  const renderedLocation = useAppSelector(selectLocation);

  return () => {
    if (selectLocation(store.getState()) === renderedLocation) {
      store.dispatch(goBack());
    }
  };
}
