import type { ReactElement } from 'react';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { capitalize } from '../../../engine/text/capitalize';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail, showLinkedSection } from '../../../store/state/navigationSlice';
import { setReplayFilter } from '../../../store/state/replaySlice';
import { TONES } from '../../../theme/tones';
import type { ChangeProps } from '../shared/ChangeGate';
import { formatField } from '../shared/describeChange';
import { explainUncheckedRow, needsPayloads } from '../shared/explainMissingPayloads';
import { concernsBodyValidation } from '../shared/listChanges';
import {
  listPayloadGroups,
  listScannedGroups,
  type PayloadGroup,
} from '../shared/listPayloadGroups';
import { ExampleRow } from './ExampleRow';
import { MissingPayloadsRow } from './MissingPayloadsRow';

type GroupRowProps = { group: Omit<PayloadGroup, 'results'>; hint: string; onPress(): void };

function GroupRow({ group, hint, onPress }: GroupRowProps): ReactElement {
  return (
    <ListRow
      icon={group.icon}
      iconColor={TONES[group.tone ?? 'accent'].foreground}
      title={capitalize(group.text)}
      accessibilityHint={hint}
      hasChevron
      onPress={onPress}
    />
  );
}

/** The payloads of a change, each group leading to the scan or to Replay, and its example. */
export function EvidenceSection({ change, diff }: ChangeProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { row } = change;
  const groups = listPayloadGroups(change, diff.impact);
  const scannedGroups = listScannedGroups(change, diff.operations !== null);
  const hasGroups = groups.length + scannedGroups.length > 0;
  const uncheckedReason = explainUncheckedRow(row, diff);
  const isChecked = uncheckedReason === null;

  function showPayloads({ filterLabel, results }: PayloadGroup): void {
    const payloadIds = results.map(result => result.payloadId);
    const label = `${filterLabel} ${formatField(row)}`;
    dispatch(setReplayFilter({ kind: 'payloads', label, payloadIds, cause: null }));
    dispatch(showLinkedSection('replay'));
  }

  if (isChecked && !hasGroups && !needsPayloads(row)) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Evidence" />
      <Card>
        {!isChecked && (
          <ListRow
            icon="shield-alert-outline"
            title={capitalize(uncheckedReason)}
            subtitle="A replay cannot show its effect"
          />
        )}
        {scannedGroups.map(group => (
          <GroupRow
            key={group.filterLabel}
            group={group}
            hint="Opens the scan"
            onPress={() => dispatch(pushDetail({ kind: 'scan' }))}
          />
        ))}
        {groups.map(group => (
          <GroupRow
            key={group.filterLabel}
            group={group}
            hint="Lists them in Replay"
            onPress={() => showPayloads(group)}
          />
        ))}
        {isChecked && !hasGroups && <MissingPayloadsRow change={change} diff={diff} />}
        {isChecked && concernsBodyValidation(row) && <ExampleRow change={change} />}
      </Card>
    </>
  );
}
