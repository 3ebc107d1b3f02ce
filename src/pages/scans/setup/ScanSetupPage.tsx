import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { Card } from '../../../Components/layout/Card';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import {
  adaptCaptureOptions,
  DEFAULT_CAPTURE_OPTIONS,
} from '../../../formats/capture/defaultCaptureOptions';
import { useAppDispatch } from '../../../store/hooks';
import { replaceDetail } from '../../../store/state/navigationSlice';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { AssignmentRow } from '../../shared/assignment/AssignmentRow';
import { FileSetup } from '../../shared/fileJobs/FileSetup';
import { formatFileLabel } from '../../shared/fileJobs/formatFileLabel';
import { useFilePreview } from '../../shared/fileJobs/useFilePreview';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { useIsApiProject } from '../../shared/queries/useIsApiProject';
import { describeScanReason } from '../scanOffers';
import { usePickScanFile } from '../usePickScanFile';
import { useStartScan } from '../useStartScan';
import { ScanNoticeBanner } from './ScanNoticeBanner';
import { useScanNotice } from './useScanNotice';

type ScanSetupProps = DetailParams['scanSetup'];

type Choices = Required<Pick<ScanSetupProps, 'options' | 'assignment'>>;

function ScanSetup({ isApi, ...props }: ScanSetupProps & { isApi: boolean }): ReactElement {
  const { file, reason, isConfirmed } = props;
  const dispatch = useAppDispatch();
  const pickFile = usePickScanFile();
  const startScan = useStartScan();
  const notice = useScanNotice();
  const [choices, setChoices] = useState<Choices>({
    options: props.options ?? DEFAULT_CAPTURE_OPTIONS,
    assignment: props.assignment ?? null,
  });
  const options = useMemo(
    () => adaptCaptureOptions(choices.options, isApi),
    [choices.options, isApi],
  );
  const { assignment } = choices;
  const previewState = useFilePreview(file, options);
  const isAssignable = isApi && previewState.preview?.format !== 'har';
  const isAssigned = !isAssignable || assignment !== null;

  function changeChoices(changes: Partial<Choices>): void {
    const changedChoices = { options, assignment, ...changes };
    setChoices(changedChoices);
    // A resize remounts the page, which then starts from these.
    dispatch(replaceDetail({ kind: 'scanSetup', file, reason, ...changedChoices }));
  }

  const start = (): void => startScan({ file, options, assignment });
  const startOrAsk = useEffectEvent(() => {
    // This clears `isConfirmed`, so that answering a question starts nothing.
    changeChoices({});
    if (previewState.isUsable && isAssigned && notice.kind === 'none') {
      start();
    }
  });
  const isReady = previewState.preview !== null && notice.kind !== 'loading';
  useEffect(() => {
    if (isConfirmed && isReady) {
      startOrAsk();
    }
  }, [isConfirmed, isReady]);

  if (isConfirmed && previewState.failure === null) {
    return <LoadingState label="Preparing the scan" />;
  }
  return (
    <FileSetup
      title="Check every payload"
      message={describeScanReason(reason)}
      previewState={previewState}
      options={options}
      startLabel="Start the scan"
      canStart={isAssigned && (notice.kind === 'none' || notice.kind === 'replacesScan')}
      onChange={changedOptions => changeChoices({ options: changedOptions })}
      onStart={start}
      onPickFile={pickFile}
    >
      <ScanNoticeBanner notice={notice} />
      {isAssignable && (
        <>
          <SectionHeading title="Check against" />
          <Card>
            <AssignmentRow
              assignment={assignment}
              onChange={changedAssignment => changeChoices({ assignment: changedAssignment })}
            />
          </Card>
        </>
      )}
    </FileSetup>
  );
}

export function ScanSetupPage(props: ScanSetupProps): ReactElement {
  const isApi = useIsApiProject();
  return (
    <DetailFrame title="Scan" subtitle={formatFileLabel(props.file)}>
      {isApi === null ? (
        <LoadingState label="Reading the schemas" />
      ) : (
        <ScanSetup {...props} isApi={isApi} />
      )}
    </DetailFrame>
  );
}
