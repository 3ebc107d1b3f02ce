import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { FileSetup } from '../../shared/fileJobs/FileSetup';
import { formatFileLabel } from '../../shared/fileJobs/formatFileLabel';
import { useFileChoices } from '../../shared/fileJobs/useFileChoices';
import { usePickFile } from '../../shared/fileJobs/usePickFile';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { useIsApiProject } from '../../shared/queries/useIsApiProject';
import { describeScanReason } from '../scanOffers';
import { useStartScan } from '../useStartScan';
import { ScanNoticeBanner } from './ScanNoticeBanner';
import { useScanNotice } from './useScanNotice';

type ScanSetupProps = DetailParams['scanSetup'];

function ScanSetup({ isApi, ...props }: ScanSetupProps & { isApi: boolean }): ReactElement {
  const { isConfirmed, ...params } = props;
  const { file, reason } = params;
  const pickFile = usePickFile('scanSetup');
  const startScan = useStartScan();
  const notice = useScanNotice();
  const { options, assignment, previewState, isAssigned, assignmentSection, changeChoices } =
    useFileChoices({ ...params, kind: 'scanSetup' }, isApi);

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
      {assignmentSection}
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
