import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { Row } from '../../../Components/layout/Row';
import { Icon } from '../../../Components/primitives/Icon';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import type { Cause } from '../../../engine/causes/types';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { formatCause } from '../../../models/labels';
import type { CauseSummary } from '../../../models/replay';
import { spacing } from '../../../theme/metrics';
import { CauseText } from './CauseText';
import type { CauseGroup } from './groupCauses';

type CauseRowProps = { summary: CauseSummary; isNested?: boolean; onSelect(cause: Cause): void };

function formatLabel(cause: Cause, payloadCount: number): string {
  return `${formatCause(cause)}: ${formatQuantity(payloadCount, 'payload')}`;
}

function CauseRow({ summary, isNested, onSelect }: CauseRowProps): ReactElement {
  const { payloadCount, ...cause } = summary;
  return (
    <Row
      accessibilityLabel={formatLabel(cause, payloadCount)}
      hasChevron
      onPress={() => onSelect(cause)}
    >
      {isNested ? (
        <Text variant="caption" style={styles.route}>
          {formatWrappablePointer(cause.routeLabel ?? '')}
        </Text>
      ) : (
        <CauseText cause={cause} />
      )}
      <Tag tone="danger" label={formatCount(payloadCount)} />
    </Row>
  );
}

type CauseGroupRowsProps = { group: CauseGroup; onSelect(cause: Cause): void };

/** A cause in several bodies expands to them, because each has its own schema and its own patch. */
export function CauseGroupRows({ group, onSelect }: CauseGroupRowsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { members, payloadCount } = group;
  if (members.length === 1) {
    return <CauseRow summary={members[0]} onSelect={onSelect} />;
  }
  const cause = {
    ...group.cause,
    routeLabel: `In ${formatCount(members.length)} bodies of the API`,
  };
  return (
    <View>
      <Row
        accessibilityLabel={formatLabel(cause, payloadCount)}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <CauseText cause={cause} />
        <Tag tone="danger" label={formatCount(payloadCount)} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Row>
      {isExpanded &&
        members.map(member => (
          <CauseRow key={member.routeLabel} summary={member} isNested onSelect={onSelect} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ route: { flex: 1, paddingLeft: spacing.md } });
