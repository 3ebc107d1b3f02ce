import { announceMessage } from '../../../Components/accessibility/announceMessage';
import { showToast } from '../../../Components/feedback/Toast';
import { formatOutcomeSentence } from '../../../models/outcome';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../store/hooks';
import { cancelReplay } from '../../../store/jobs/cancelJob';
import { selectProjectOutcome } from '../../../store/projects/projectListQuery';
import { runReplay } from '../../../store/replay/runReplay';
import { selectReplayJob } from '../../../store/state/jobsSlice';
import { selectLocation } from '../../../store/state/navigationSlice';
import { useRunAction } from '../actions/useRunAction';
import { useDraftPrompt } from '../drafts/useDraftPrompt';
import { useProjectId } from '../queries/workspaceHooks';

type ReplayControls = { isReplaying: boolean; startReplay(): void; stopReplay(): void };

/**
 * Replays the open project without navigating, and reports the outcome. `onStart` is called once
 * the user has decided about unsaved text.
 */
export function useReplay(onStart?: () => void): ReplayControls {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const askAboutDrafts = useDraftPrompt();
  const projectId = useProjectId();
  const isReplaying = useAppSelector(state => selectReplayJob(state, projectId) !== undefined);

  async function replayAndReport(): Promise<void> {
    onStart?.();
    const result = await runAction(runReplay({ projectId }));
    const outcome = selectProjectOutcome(store.getState(), projectId);
    if (!result.ok || !outcome) {
      return;
    }
    const message = formatOutcomeSentence(outcome);
    const location = selectLocation(store.getState());
    const isProjectOpen = location.screen === 'workspace' && location.projectId === projectId;
    if (isProjectOpen && location.section === 'replay') {
      announceMessage(message);
    } else {
      showToast(message, outcome.kind === 'compatible' ? 'success' : 'warning');
    }
  }

  return {
    isReplaying,
    startReplay: () => askAboutDrafts({ actionName: 'Replay', runAction: replayAndReport }),
    stopReplay: () => dispatch(cancelReplay(projectId)),
  };
}
