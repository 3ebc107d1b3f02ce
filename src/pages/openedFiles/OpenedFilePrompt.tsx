import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Dialog } from '../../Components/dialogs/Dialog';
import { DialogButtons } from '../../Components/dialogs/DialogButtons';
import { NoticeDialog } from '../../Components/dialogs/NoticeDialog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { dismissOpenedFile } from '../../store/openedFiles/dismissOpenedFile';
import { selectAwaitedSide, selectWaitReason } from '../../store/openedFiles/selectWaitReason';
import type { OpenedFile } from '../../store/state/openedFilesSlice';
import { describeFailure } from '../shared/actions/describeFailure';
import { describeFiles } from './describeFiles';
import { DestinationDialog } from './DestinationDialog';
import type { OpenedFileFlows } from './useOpenedFileFlows';
import { WaitingFileDialog } from './WaitingFileDialog';

type OpenedFilePromptProps = { openedFile: OpenedFile; flows: OpenedFileFlows };

/** Asks what one file needs before its flow starts. A package needs nothing. */
export function OpenedFilePrompt({
  openedFile,
  flows,
}: OpenedFilePromptProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const waitReason = useAppSelector(selectWaitReason);
  const awaitedSide = useAppSelector(selectAwaitedSide);
  const dismissFile = (): void => dispatch(dismissOpenedFile(openedFile));

  const openIfPackage = useEffectEvent(() => {
    if (openedFile.kind === 'package') {
      flows.openPackageFile(openedFile);
    }
  });
  useEffect(() => {
    if (waitReason === null) {
      openIfPackage();
    }
  }, [waitReason]);

  if (openedFile.kind === 'unusable') {
    return waitReason === 'job' ? null : (
      <NoticeDialog
        title="This file cannot be opened"
        message={describeFailure(openedFile.failure)}
        onClose={dismissFile}
      />
    );
  }
  if (openedFile.kind === 'description' && awaitedSide !== null) {
    return (
      <Dialog
        title={`Use as the ${awaitedSide}?`}
        message={`API description · ${describeFiles(openedFile.files)}`}
        onClose={dismissFile}
        footer={
          <DialogButtons
            onCancel={dismissFile}
            confirm={{ label: 'Use', onPress: () => flows.compareFile(openedFile, awaitedSide) }}
          />
        }
      />
    );
  }
  if (waitReason !== null) {
    return (
      <WaitingFileDialog files={openedFile.files} reason={waitReason} onDismiss={dismissFile} />
    );
  }
  if (openedFile.kind === 'package') {
    return null;
  }
  return (
    <DestinationDialog
      files={openedFile.files}
      kind={openedFile.kind}
      onChoose={destination => flows.importFile(openedFile, destination)}
      onCompare={side => flows.compareFile(openedFile, side)}
      onDismiss={dismissFile}
    />
  );
}
