import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OperationRow } from '../../../Components/operations/OperationRow';
import { Tag } from '../../../Components/primitives/Tag';
import {
  ACCEPTED_APPEARANCE,
  SEVERITY_APPEARANCE,
} from '../../../Components/verdicts/outcomeAppearance';
import type { ComparedOperation } from '../../../engine/diff/rows/types';
import { formatCount } from '../../../models/formatCount';
import { COUNTED_GROUPS, type OperationSummary } from './listOperationSummaries';

const PRESENCE_LABELS: Record<ComparedOperation['presence'], string | undefined> = {
  both: undefined,
  added: 'Added',
  removed: 'Removed',
};

type OperationSummaryRowProps = { summary: OperationSummary; isSelected: boolean; onPress(): void };

export function OperationSummaryRow({
  summary: { operation, counts },
  ...rowProps
}: OperationSummaryRowProps): ReactElement {
  const subtitle = operation.fault?.reason ?? PRESENCE_LABELS[operation.presence];
  const tags = COUNTED_GROUPS.filter(group => counts[group] > 0).map(group => ({
    label: `${formatCount(counts[group])} ${group}`,
    tone: (group === 'accepted' ? ACCEPTED_APPEARANCE : SEVERITY_APPEARANCE[group]).tone,
  }));
  const labelParts = [operation.label, subtitle, ...tags.map(tag => tag.label)];
  return (
    <OperationRow
      operation={operation}
      subtitle={subtitle}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      {...rowProps}
    >
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map(tag => (
            <Tag key={tag.tone} {...tag} />
          ))}
        </View>
      )}
    </OperationRow>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
