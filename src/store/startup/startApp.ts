import { compactEmptyDatabase } from '../../database/cleanup';
import { migrateDatabase } from '../../database/migrateDatabase';
import { readSettings } from '../../database/settingsRepository';
import { settleLoad } from '../../models/loadState';
import { createActionThunk } from '../core/createAppThunk';
import { refreshState } from '../core/refreshState';
import type { ThunkApi } from '../core/types';
import { setSettings } from '../state/settingsSlice';
import { selectStartupState, setStartupState } from '../state/startupSlice';

async function loadStoredState(api: ThunkApi): Promise<void> {
  const { cleanupLock, database, fileService } = api.extra;
  await migrateDatabase(database);
  api.dispatch(setSettings(await readSettings(database)));
  // Releasing the lock deletes whatever an interrupted action had staged.
  await cleanupLock.holdWhile(() => refreshState(api));
  // Completes a "Delete all data" that was interrupted after its batch.
  await compactEmptyDatabase(database);
  // A leftover file must not keep the app from starting; the next launch tries again.
  await fileService.deleteAllTemporaryFiles().catch(() => undefined);
}

/**
 * Opens the database. The outcome is in `selectStartupState`; dispatch it again to retry. After a
 * success it does nothing, because the temporary files are then in use.
 */
export const startApp = createActionThunk('startup/startApp', async (_argument: void, api) => {
  if (selectStartupState(api.getState()).status === 'ready') {
    return;
  }
  api.dispatch(setStartupState({ status: 'loading' }));
  api.dispatch(setStartupState(await settleLoad(loadStoredState(api))));
});
