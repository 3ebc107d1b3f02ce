import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { Note } from '../../../Components/layout/Note';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { encodeCause } from '../../../engine/causes/findCauses';
import { NO_PROGRESS } from '../../../models/progress';
import { hasParsedPayloads, type ScanSummary } from '../../../models/scan';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { stopScan } from '../../../store/scans/stopScan';
import { selectRunningScan } from '../../../store/state/scanSlice';
import { FileProgressCard } from '../../shared/fileJobs/FileProgressCard';
import { CappedList } from '../CappedList';
import { formatCheckedCount, formatScanHeadline, getScanProgress } from '../describeScan';
import { CauseRow } from './CauseRow';
import { OperationList } from './OperationList';
import { VerdictList } from './VerdictList';

/** Causes and operations stay in the order of their first payloads, so that rows never swap. */
function LiveLists({ summary }: { summary: ScanSummary }): ReactElement {
  const causes = [...summary.causes].sort(
    (left, right) =>
      left.positions[0].number - right.positions[0].number ||
      (encodeCause(left) < encodeCause(right) ? -1 : 1),
  );
  return (
    <>
      {causes.length > 0 && (
        <>
          <SectionHeading title="Causes" />
          <CappedList
            items={causes}
            noun="cause"
            renderRow={cause => <CauseRow key={encodeCause(cause)} cause={cause} />}
          />
        </>
      )}
      <VerdictList summary={summary} />
      <OperationList operations={summary.operations} />
    </>
  );
}

/** The only subscriber to the counts on this page, so that an update renders nothing else. */
function LiveCounts(): ReactElement {
  const summary = useAppSelector(state => selectRunningScan(state)?.summary ?? null);
  return (
    <>
      <FileProgressCard
        title={summary === null ? 'Preparing…' : formatScanHeadline(summary)}
        caption={summary === null ? 'Comparing the two versions' : formatCheckedCount(summary)}
        progressLabel="Scan progress"
        progress={summary === null ? NO_PROGRESS : getScanProgress(summary)}
      />
      {summary !== null && <LiveLists summary={summary} />}
    </>
  );
}

function StopButton(): ReactElement {
  const dispatch = useAppDispatch();
  const hasCounts = useAppSelector(state => {
    const summary = selectRunningScan(state)?.summary;
    return summary ? hasParsedPayloads(summary) : false;
  });
  const isStopping = useAppSelector(state => selectRunningScan(state)?.isStopping);
  const label = hasCounts ? 'Stop and see results' : 'Cancel';
  return (
    <Button
      variant="secondary"
      label={isStopping ? 'Stopping…' : label}
      isDisabled={isStopping}
      onPress={() => dispatch(stopScan())}
    />
  );
}

export function RunningScan(): ReactElement {
  return (
    <>
      <PageScrollView>
        <LiveCounts />
        <Note text="No payload is stored. You can keep a few examples of each cause at the end. The scan goes on if you leave this page." />
      </PageScrollView>
      <BottomActionBar>
        <StopButton />
      </BottomActionBar>
    </>
  );
}
