import { addListener } from '@reduxjs/toolkit';
import type { AppDispatch, RootState, ThunkApi } from './types';

/** Resolves with the first state that meets `isMet`. A listener middleware of the store serves it. */
export function waitUntil(
  { dispatch, getState }: ThunkApi,
  isMet: (state: RootState) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    if (isMet(getState())) {
      resolve();
      return;
    }
    dispatch(
      addListener.withTypes<RootState, AppDispatch>()({
        predicate: (_action, state) => isMet(state),
        effect(_action, listener) {
          listener.unsubscribe();
          resolve();
        },
      }),
    );
  });
}
