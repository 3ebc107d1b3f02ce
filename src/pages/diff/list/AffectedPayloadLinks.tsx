import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import type { DiffRow } from '../../../engine/diff/formatDiffRow';
import type { EntryImpact } from '../../../models/diffImpact';
import { formatQuantity } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { showLinkedSection } from '../../../store/state/navigationSlice';
import { setReplayFilter } from '../../../store/state/replaySlice';
import { spacing } from '../../../theme/metrics';
import { formatChangeName } from './describeChange';

const EFFECTS = [
  { listName: 'brokenPayloadIds', verb: 'Breaks', participle: 'Broken', color: 'regression' },
  {
    listName: 'recoveredPayloadIds',
    verb: 'Recovers',
    participle: 'Recovered',
    color: 'recovered',
  },
] as const;

type AffectedPayloadLinksProps = { row: DiffRow; impact: EntryImpact };

/** One change can break some payloads and recover others. Each link opens them in Replay. */
export function AffectedPayloadLinks({ row, impact }: AffectedPayloadLinksProps): ReactElement {
  const dispatch = useAppDispatch();
  const changeName = formatChangeName(row);

  function showPayloads(label: string, payloadIds: string[]): void {
    dispatch(setReplayFilter({ kind: 'payloads', label, payloadIds, cause: null }));
    dispatch(showLinkedSection('replay'));
  }

  return (
    <View style={styles.links}>
      {EFFECTS.map(({ listName, verb, participle, color }) => {
        const payloadIds = impact[listName];
        const label = `${verb} ${formatQuantity(payloadIds.length, 'payload')}`;
        return payloadIds.length === 0 ? null : (
          <LinkButton
            key={listName}
            label={label}
            accessibilityLabel={`${label}: ${changeName}`}
            color={color}
            hasChevron
            onPress={() => showPayloads(`${participle} by ${changeName}`, payloadIds)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
