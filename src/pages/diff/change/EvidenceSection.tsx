import type { ReactElement } from 'react';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { capitalize } from '../../../engine/text/capitalize';
import { useAppDispatch } from '../../../store/hooks';
import { showLinkedSection } from '../../../store/state/navigationSlice';
import { setReplayFilter } from '../../../store/state/replaySlice';
import { TONES } from '../../../theme/tones';
import type { ChangeProps } from '../shared/ChangeGate';
import { formatField } from '../shared/describeChange';
import { listPayloadGroups, type PayloadGroup } from '../shared/listPayloadGroups';
import { ExampleRow } from './ExampleRow';
import { MissingPayloadsRow } from './MissingPayloadsRow';

/** The payloads of a change, each group leading to Replay, and its example. */
export function EvidenceSection({ change, diff }: ChangeProps): ReactElement {
  const dispatch = useAppDispatch();
  const { row } = change;
  const groups = listPayloadGroups(change, diff.impact);
  const concernsBodies = row.category !== 'operations' && row.category !== 'parameters';
  const canHaveExample =
    concernsBodies && row.direction !== null && diff.impact.status !== 'failsClosed';

  function showPayloads({ filterLabel, payloadIds }: PayloadGroup): void {
    const label = `${filterLabel} ${formatField(row)}`;
    dispatch(setReplayFilter({ kind: 'payloads', label, payloadIds, cause: null }));
    dispatch(showLinkedSection('replay'));
  }

  return (
    <>
      <SectionHeading title="Evidence" />
      <Card>
        {groups.map(group => (
          <ListRow
            key={group.filterLabel}
            icon={group.icon}
            iconColor={TONES[group.tone ?? 'accent'].foreground}
            title={capitalize(group.text)}
            accessibilityHint="Lists them in Replay"
            hasChevron
            onPress={() => showPayloads(group)}
          />
        ))}
        {groups.length === 0 && <MissingPayloadsRow change={change} diff={diff} />}
        {canHaveExample && <ExampleRow change={change} />}
      </Card>
    </>
  );
}
