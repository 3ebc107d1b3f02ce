import { compactEmptyDatabase } from '../../database/deleteAllRows';
import { migrateDatabase } from '../../database/migrateDatabase';
import { readSettings } from '../../database/settingsRepository';
import { defineQuery } from '../core/queries';
import { projectListQuery } from '../projects/projectListQuery';
import { setSettings } from '../state/settingsSlice';

/** Opens the database. It is never repeated after a success, when temporary files are in use. */
export const startupQuery = defineQuery(
  'startup',
  async (_argument: void, { dispatch, extra }) => {
    const { cleanupLock, database, fileService } = extra;
    await migrateDatabase(database);
    dispatch(setSettings(await readSettings(database)));
    // The list stays subscribed. Releasing the lock deletes what an interrupted action had staged.
    await cleanupLock.holdWhile(() => dispatch(projectListQuery.initiate()));
    // Completes a "Delete all data" that was interrupted after its batch.
    await compactEmptyDatabase(database);
    // A leftover file must not keep the app from starting; the next launch tries again.
    await fileService.deleteAllTemporaryFiles().catch(() => undefined);
    return null;
  },
  { tags: [], keepUnusedDataFor: Infinity },
);
