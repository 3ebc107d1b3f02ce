import type { ReactElement } from 'react';
import { ListRow } from '../../../Components/layout/ListRow';
import { capitalize } from '../../../engine/text/capitalize';
import { useAppDispatch } from '../../../store/hooks';
import { showLinkedSection } from '../../../store/state/navigationSlice';
import { useReplay } from '../../shared/replay/useReplay';
import type { ChangeProps } from '../shared/ChangeGate';
import { explainMissingPayloads, explainUnreplayedRow } from '../shared/explainMissingPayloads';

/** Says why a change has no payloads, and offers what would find some. */
export function MissingPayloadsRow({ change, diff }: ChangeProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isReplaying, startReplay } = useReplay();
  const { status } = diff.impact;
  const isReplayable = explainUnreplayedRow(change.row) === null;

  if (isReplayable && status === 'noPayloads') {
    return (
      <ListRow
        icon="file-plus-outline"
        title="No payloads yet"
        subtitle="Add some to see which ones this change affects"
        hasChevron
        onPress={() => dispatch(showLinkedSection('corpus'))}
      />
    );
  }
  if (isReplayable && status === 'needsReplay') {
    return (
      <ListRow
        icon="play-circle-outline"
        iconColor="accent"
        title={isReplaying ? 'Replaying…' : 'Replay to see its payloads'}
        subtitle="No replay covers the current payloads and schemas"
        isDisabled={isReplaying}
        onPress={startReplay}
      />
    );
  }
  return (
    <ListRow
      icon="file-search-outline"
      title={capitalize(explainMissingPayloads(change.row, diff))}
      subtitle="Rated from the two versions alone"
    />
  );
}
