import { configureStore, type Store } from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { createComparisonCleanupMiddleware } from './comparison/createComparisonCleanupMiddleware';
import { createThunkContext } from './core/createThunkContext';
import type { AppDispatch, RootState } from './core/types';
import { createDraftMiddleware } from './drafts/storeDrafts';
import { createFileCleanupMiddleware } from './files/createFileCleanupMiddleware';
import { createSchemaLinkMiddleware } from './navigation/createSchemaLinkMiddleware';
import { createSearchMiddleware } from './search/createSearchMiddleware';
import { queryApi } from './state/queryApi';
import { rootReducer } from './state/rootReducer';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: createThunkContext(services) },
        // Both development checks walk the whole state, thousands of rows, on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        queryApi.middleware,
        createDraftMiddleware(),
        createFileCleanupMiddleware(),
        createComparisonCleanupMiddleware(),
        createSchemaLinkMiddleware(),
        createSearchMiddleware(),
      ),
    // The default would show each query's result one frame later.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
