import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import type { AppDispatch, RootState } from '../core/types';
import { releaseSchemaImports } from '../schemaImport/releaseSchemaImports';

function isComparisonOpen({ navigation }: RootState): boolean {
  return navigation.location.screen === 'comparison';
}

/** Frees the sides' files when their screen is closed. */
export function createComparisonCleanupMiddleware(): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    predicate: (_action, state, previousState) =>
      isComparisonOpen(previousState) && !isComparisonOpen(state),
    effect: (_action, api) => void api.dispatch(releaseSchemaImports()),
  });
  return listener.middleware;
}
