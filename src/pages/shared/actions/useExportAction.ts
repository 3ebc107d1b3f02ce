import { showToast } from '../../../Components/feedback/Toast';
import type { ExportOutcome } from '../../../store/files/exportFile';
import type { AsyncAction } from './settleAction';
import { useRunAction } from './useRunAction';

type ExportAction = AsyncAction<{ fileName: string; outcome: ExportOutcome }>;

/** Saves or shares a file, and confirms it unless the platform hides the outcome. */
export function useExportAction(): (action: ExportAction) => Promise<void> {
  const runAction = useRunAction();
  return async action => {
    const result = await runAction(action);
    if (result.ok && result.value.outcome !== 'unknown') {
      const { fileName, outcome } = result.value;
      showToast(`${outcome === 'saved' ? 'Saved' : 'Shared'} “${fileName}”`);
    }
  };
}
