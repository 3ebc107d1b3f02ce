import type { ReactElement } from 'react';
import { ListRow } from '../../../Components/layout/ListRow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { type FileMigration, selectFileMigration } from '../../../store/state/fileMigrationSlice';
import { showDetail } from '../../../store/state/navigationSlice';
import { usePickFile } from '../../shared/fileJobs/usePickFile';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { hasUnsavedOutput } from './describeMigration';

function describeStatus(migration: FileMigration): string {
  if (migration.completeness.status === 'running') {
    return 'Migrating…';
  }
  if (migration.outputs === null) {
    return 'Not migrated';
  }
  return hasUnsavedOutput(migration) ? 'Its output is not saved yet' : 'Its output is saved';
}

/** Opens the project's run over a file, or else offers one if the recipe has steps. */
export function MigrationRow({ hasSteps }: { hasSteps: boolean }): ReactElement | null {
  const dispatch = useAppDispatch();
  const pickFile = usePickFile('migrationSetup');
  const projectId = useProjectId();
  const migration = useAppSelector(state => selectFileMigration(state, projectId));
  if (migration !== null) {
    return (
      <ListRow
        hasChevron
        title={migration.file.name}
        truncate="middle"
        subtitle={describeStatus(migration)}
        onPress={() => dispatch(showDetail({ kind: 'migration' }))}
      />
    );
  }
  return hasSteps ? (
    <ListRow
      hasChevron
      title="Migrate a file"
      subtitle="Runs these steps on a capture of any length"
      onPress={pickFile}
    />
  ) : null;
}
