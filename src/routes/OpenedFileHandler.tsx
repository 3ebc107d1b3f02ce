import { useEffect, type ReactElement } from 'react';
import { OpenedFilePrompt } from '../pages/openedFiles/OpenedFilePrompt';
import { useOpenedFileFlows } from '../pages/openedFiles/useOpenedFileFlows';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { subscribeToOpenedFiles } from '../store/openedFiles/subscribeToOpenedFiles';
import { selectNextOpenedFile } from '../store/state/openedFilesSlice';

/** Leads the files that other apps open in Schemaproof to their flows, one at a time. */
export function OpenedFileHandler(): ReactElement {
  const dispatch = useAppDispatch();
  const openedFile = useAppSelector(selectNextOpenedFile);
  const flows = useOpenedFileFlows();

  useEffect(() => dispatch(subscribeToOpenedFiles()), [dispatch]);

  return (
    <>
      {flows.dialog}
      {openedFile && !flows.isBusy && (
        <OpenedFilePrompt key={openedFile.id} openedFile={openedFile} flows={flows} />
      )}
    </>
  );
}
