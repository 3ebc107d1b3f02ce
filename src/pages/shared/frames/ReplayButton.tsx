import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { useAppDispatch } from '../../../store/hooks';
import { showSection } from '../../../store/state/navigationSlice';
import { useLatestReplay, usePayloadCount } from '../queries/workspaceHooks';
import { useReplay } from '../replay/useReplay';

export function ReplayButton(): ReactElement {
  const dispatch = useAppDispatch();
  const payloadCount = usePayloadCount();
  const isSchemaOnly = useLatestReplay()?.results.length === 0;
  const showReplay = (): void => {
    dispatch(showSection('replay'));
  };
  const { isReplaying, startReplay } = useReplay(showReplay);

  return (
    <Button
      size="small"
      icon="play"
      label="Replay"
      isDisabled={isReplaying}
      // Without payloads, the section first explains what is missing.
      onPress={payloadCount > 0 || isSchemaOnly ? startReplay : showReplay}
    />
  );
}
