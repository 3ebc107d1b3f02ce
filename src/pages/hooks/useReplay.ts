import { announceMessage } from '../../Components/announceMessage';
import { formatVerdictCounts } from '../../Components/formatters/formatVerdictCounts';
import { showToast } from '../../Components/Toast';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { cancelReplay } from '../../store/jobs/cancelJob';
import { selectReplayJob } from '../../store/jobs/jobsSlice';
import { selectLocation } from '../../store/navigation/navigationSlice';
import { runReplay } from '../../store/replay/runReplay';
import { useRunAction } from './useRunAction';
import { useWorkspace } from './useWorkspace';

type ReplayControls = { isReplaying: boolean; startReplay(): Promise<void>; stopReplay(): void };

/** Replays the open project without navigating, and reports the outcome. */
export function useReplay(): ReplayControls {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const projectId = useWorkspace().project.id;
  const isReplaying = useAppSelector(state => selectReplayJob(state, projectId) !== undefined);

  async function startReplay(): Promise<void> {
    const result = await runAction(runReplay({ projectId }));
    if (!result.ok) {
      return;
    }
    const message = `Replay finished: ${formatVerdictCounts(result.value) || 'no payloads'}`;
    const { screen, section } = selectLocation(store.getState());
    if (screen === 'workspace' && section === 'replay') {
      announceMessage(message);
    } else {
      showToast(message);
    }
  }

  return { isReplaying, startReplay, stopReplay: () => dispatch(cancelReplay(projectId)) };
}
