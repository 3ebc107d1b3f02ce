import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatBytes } from '../../../Components/formatters/formatBytes';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { countOutputPayloads } from '../../../models/fileMigration';
import { LIMITS } from '../../../models/limits';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { type FileMigration, selectFileMigration } from '../../../store/state/fileMigrationSlice';
import { showDetail } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { usePickFile } from '../../shared/fileJobs/usePickFile';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { hasUnsavedOutput } from './describeMigration';

function describeStatus(migration: FileMigration): string {
  if (migration.completeness.status === 'running') {
    return 'Migrating…';
  }
  if (countOutputPayloads(migration.tally) === 0 || migration.outputs === null) {
    return 'Not migrated';
  }
  return hasUnsavedOutput(migration) ? 'Its output is not saved yet' : 'Its output is saved';
}

/** Opens the project's run over a file, or else offers one if the recipe has steps. */
export function MigrationCard({ hasSteps }: { hasSteps: boolean }): ReactElement | null {
  const dispatch = useAppDispatch();
  const pickFile = usePickFile('migrationSetup');
  const projectId = useProjectId();
  const migration = useAppSelector(state => selectFileMigration(state, projectId));
  if (migration === null && !hasSteps) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {migration === null ? (
        <ListRow
          hasChevron
          title="Migrate a file"
          subtitle={`Runs the steps on a capture of up to ${formatBytes(LIMITS.scanBytes)}`}
          onPress={pickFile}
        />
      ) : (
        <ListRow
          hasChevron
          title={migration.file.name}
          truncate="middle"
          subtitle={describeStatus(migration)}
          onPress={() => dispatch(showDetail({ kind: 'migration' }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.md } });
