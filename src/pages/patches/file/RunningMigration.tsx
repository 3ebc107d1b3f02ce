import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { Note } from '../../../Components/layout/Note';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import { countOutputPayloads } from '../../../models/fileMigration';
import { formatCount } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { type FileMigration, updateFileMigration } from '../../../store/state/fileMigrationSlice';
import { FileProgressCard } from '../../shared/fileJobs/FileProgressCard';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { MigrationCounts } from './MigrationCounts';

export function RunningMigration({ migration }: { migration: FileMigration }): ReactElement {
  const dispatch = useAppDispatch();
  const projectId = useProjectId();
  const { file, readBytes, tally, isStopping } = migration;
  return (
    <>
      <PageScrollView>
        <FileProgressCard
          title={`${formatCount(tally.counts.migrated)} migrated so far`}
          caption={`${formatCount(countOutputPayloads(tally))} read`}
          progressLabel="Migration progress"
          progress={{ completedCount: readBytes, totalCount: file.sizeBytes }}
        />
        <MigrationCounts tally={tally} />
        <Note text="Your file and the corpus do not change. The migration goes on if you leave, and Patch Lab leads back to it." />
      </PageScrollView>
      <BottomActionBar>
        <Button
          variant="secondary"
          label={isStopping ? 'Stopping…' : 'Stop and see results'}
          isDisabled={isStopping}
          onPress={() => dispatch(updateFileMigration({ projectId, isStopping: true }))}
        />
      </BottomActionBar>
    </>
  );
}
