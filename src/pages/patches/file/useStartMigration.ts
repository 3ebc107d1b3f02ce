import { showToast } from '../../../Components/feedback/Toast';
import { quoteName } from '../../../Components/formatters/quoteName';
import { migrateFile } from '../../../store/fileMigration/migrateFile';
import { useAppStore } from '../../../store/hooks';
import { selectFileMigration } from '../../../store/state/fileMigrationSlice';
import { replaceDetail } from '../../../store/state/navigationSlice';
import { useRunAction } from '../../shared/actions/useRunAction';
import { isDetailOpen } from '../../shared/fileJobs/isDetailOpen';
import { useProjectId } from '../../shared/queries/workspaceHooks';

type MigrationRequest = Omit<Parameters<typeof migrateFile>[0], 'projectId'>;

/** Starts a migration in place of the open detail, and reports its end wherever the user is by then. */
export function useStartMigration(): (request: MigrationRequest) => Promise<void> {
  const store = useAppStore();
  const runAction = useRunAction();
  const projectId = useProjectId();

  return async request => {
    // The migration holds the file before its page lets go of it.
    const migrating = runAction(migrateFile({ projectId, ...request }));
    store.dispatch(replaceDetail({ kind: 'migration' }));
    const result = await migrating;
    const migration = selectFileMigration(store.getState(), projectId);
    if (
      result.ok &&
      migration !== null &&
      !isDetailOpen(store.getState(), projectId, 'migration')
    ) {
      const fileName = quoteName(migration.file.name);
      showToast(
        migration.outputs === null
          ? `${fileName} was not migrated. Patch Lab says why.`
          : `The output of ${fileName} is ready to save in Patch Lab.`,
        'warning',
      );
    }
  };
}
