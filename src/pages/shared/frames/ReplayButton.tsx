import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { useAppDispatch } from '../../../store/hooks';
import { showSection } from '../../../store/state/navigationSlice';
import { useWorkspace } from '../queries/useWorkspace';
import { useReplay } from '../replay/useReplay';

export function ReplayButton(): ReactElement {
  const dispatch = useAppDispatch();
  const { payloads } = useWorkspace();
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
      onPress={payloads.length > 0 ? startReplay : showReplay}
    />
  );
}
