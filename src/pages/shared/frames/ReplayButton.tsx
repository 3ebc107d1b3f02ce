import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { useAppDispatch } from '../../../store/hooks';
import { showSection } from '../../../store/state/navigationSlice';
import { usePayloadCount } from '../queries/workspaceHooks';
import { useReplay } from '../replay/useReplay';

export function ReplayButton(): ReactElement {
  const dispatch = useAppDispatch();
  const payloadCount = usePayloadCount();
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
      // Without payloads, the section explains what is missing.
      onPress={payloadCount > 0 ? startReplay : showReplay}
    />
  );
}
