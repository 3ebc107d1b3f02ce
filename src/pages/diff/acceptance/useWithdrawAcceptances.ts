import { announceMessage } from '../../../Components/accessibility/announceMessage';
import { formatQuantity } from '../../../models/formatCount';
import { withdrawAcceptances } from '../../../store/acceptances/withdrawAcceptances';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useProjectId } from '../../shared/queries/workspaceHooks';

/** The function shows a failure in a toast, and otherwise calls `onSaved`. */
export function useWithdrawAcceptances(onSaved?: () => void): (identities: string[]) => void {
  const projectId = useProjectId();
  const runAction = useRunAction();
  return async identities => {
    const result = await runAction(withdrawAcceptances({ projectId, identities }));
    if (result.ok) {
      announceMessage(`${formatQuantity(identities.length, 'acceptance')} withdrawn`);
      onSaved?.();
    }
  };
}
