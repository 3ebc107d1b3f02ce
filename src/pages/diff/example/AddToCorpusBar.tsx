import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { showToast } from '../../../Components/feedback/Toast';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import type { DiffRow } from '../../../engine/diff/rows/types';
import { createSafeFileName } from '../../../formats/createSafeFileName';
import { formatFingerprintPrefix } from '../../../models/formatFingerprint';
import type { ExplainedCounterexample } from '../../../store/diff/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { addPayload } from '../../../store/payloads/addPayload';
import { selectCurrentReplay } from '../../../store/replay/replaySelectors';
import { goBack } from '../../../store/state/navigationSlice';
import { useRunAction } from '../../shared/actions/useRunAction';
import { usePayloads, useProjectId } from '../../shared/queries/workspaceHooks';
import { useReplay } from '../../shared/replay/useReplay';

type AddToCorpusBarProps = { counterexample: ExplainedCounterexample; row: DiffRow };

export function AddToCorpusBar({
  counterexample: { payloadText, sha256, assignment },
  row,
}: AddToCorpusBarProps): ReactElement {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const projectId = useProjectId();
  const payloads = usePayloads();
  const isInCorpus = payloads.some(payload => payload.sha256 === sha256);
  const isReplayed = useAppSelector(state => Boolean(selectCurrentReplay(state)));
  const { isReplaying, startReplay } = useReplay();

  // The name depends only on the example, so a second tap is an equal action and is dropped.
  async function addToCorpus(): Promise<void> {
    const fileName = `generated-${createSafeFileName(row.keyword)}-${formatFingerprintPrefix(sha256)}.json`;
    const result = await runAction(
      addPayload({ projectId, fileName, text: payloadText, assignment: assignment ?? undefined }),
    );
    if (result.ok) {
      showToast(`Added ${fileName}`);
    }
  }

  function showImpact(): void {
    startReplay();
    dispatch(goBack());
  }

  return (
    <BottomActionBar>
      <Button
        label={isInCorpus ? 'In the corpus' : 'Add to corpus'}
        icon={isInCorpus ? 'check' : 'plus'}
        variant={isInCorpus ? 'secondary' : 'primary'}
        isDisabled={isInCorpus}
        onPress={addToCorpus}
      />
      {isInCorpus && !isReplayed && (
        <Button label="See the impact" icon="play" isDisabled={isReplaying} onPress={showImpact} />
      )}
    </BottomActionBar>
  );
}
