import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { ErrorState } from '../../../Components/feedback/ErrorState';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { discardFileMigration, selectFileMigration } from '../../../store/state/fileMigrationSlice';
import { describeFailure } from '../../shared/actions/describeFailure';
import { formatFileLabel } from '../../shared/fileJobs/formatFileLabel';
import { usePickFile } from '../../shared/fileJobs/usePickFile';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { useGoBack } from '../../shared/frames/useGoBack';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { MigrationResult } from './MigrationResult';
import { RunningMigration } from './RunningMigration';

/** The project's run of a recipe over a file. */
export function MigrationPage(): ReactElement {
  const dispatch = useAppDispatch();
  const closePage = useGoBack();
  const pickFile = usePickFile('migrationSetup');
  const projectId = useProjectId();
  const migration = useAppSelector(state => selectFileMigration(state, projectId));

  function discardAndClose(): void {
    closePage();
    dispatch(discardFileMigration(projectId));
  }

  function renderBody(): ReactElement {
    if (migration?.completeness.status === 'running') {
      return <RunningMigration migration={migration} />;
    }
    if (migration?.outputs) {
      const { outputs } = migration;
      return <MigrationResult {...{ migration, outputs }} onDiscard={discardAndClose} />;
    }
    return (
      <>
        {migration?.completeness.status === 'failed' ? (
          <ErrorState
            title="The file was not migrated"
            message={describeFailure(migration.completeness.failure)}
          />
        ) : (
          <EmptyState
            icon="file-replace-outline"
            title="Nothing was migrated"
            message="Choose a file to run the recipe on."
          />
        )}
        <BottomActionBar>
          <Button variant="secondary" label="Dismiss" onPress={discardAndClose} />
          <Button label="Choose a file" onPress={pickFile} />
        </BottomActionBar>
      </>
    );
  }

  return (
    <DetailFrame
      title="Migrate a file"
      subtitle={migration === null ? undefined : formatFileLabel(migration.file)}
    >
      {renderBody()}
    </DetailFrame>
  );
}
