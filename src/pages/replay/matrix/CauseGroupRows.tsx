import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { Row } from '../../../Components/layout/Row';
import { Icon } from '../../../Components/primitives/Icon';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { CauseText } from '../../../Components/verdicts/CauseText';
import { ACCEPTED_APPEARANCE } from '../../../Components/verdicts/outcomeAppearance';
import type { Cause } from '../../../engine/causes/types';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { formatCause } from '../../../models/labels';
import type { ListedCause } from '../../../models/replay';
import { spacing } from '../../../theme/metrics';
import { type CauseCounts, type CauseGroup, isCauseAccepted } from './groupCauses';

type CauseRowProps = { summary: ListedCause; isNested?: boolean; onSelect(cause: Cause): void };

/** When only some of the payloads are accepted, the others have a change that is still open. */
function describeAcceptance(counts: CauseCounts): string {
  return isCauseAccepted(counts) ? 'accepted' : `${formatCount(counts.acceptedCount)} accepted`;
}

function formatLabel(cause: Cause, counts: CauseCounts): string {
  const label = `${formatCause(cause)}: ${formatQuantity(counts.payloadCount, 'payload')}`;
  return counts.acceptedCount > 0 ? `${label}, ${describeAcceptance(counts)}` : label;
}

function CauseCount({ counts }: { counts: CauseCounts }): ReactElement {
  const label = formatCount(counts.payloadCount);
  return (
    <View style={styles.count}>
      {isCauseAccepted(counts) ? (
        <Tag {...ACCEPTED_APPEARANCE} label={label} />
      ) : (
        <Tag tone="danger" label={label} />
      )}
      {counts.acceptedCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {describeAcceptance(counts)}
        </Text>
      )}
    </View>
  );
}

function CauseRow({ summary, isNested, onSelect }: CauseRowProps): ReactElement {
  const { payloadCount, acceptedCount, ...cause } = summary;
  const counts = { payloadCount, acceptedCount };
  return (
    <Row accessibilityLabel={formatLabel(cause, counts)} hasChevron onPress={() => onSelect(cause)}>
      {isNested ? (
        <Text variant="caption" style={styles.route}>
          {formatWrappablePointer(cause.routeLabel ?? '')}
        </Text>
      ) : (
        <CauseText cause={cause} />
      )}
      <CauseCount counts={counts} />
    </Row>
  );
}

type CauseGroupRowsProps = { group: CauseGroup; onSelect(cause: Cause): void };

/** A cause in several bodies expands to them, because each has its own schema and its own patch. */
export function CauseGroupRows({ group, onSelect }: CauseGroupRowsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { members } = group;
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
        accessibilityLabel={formatLabel(cause, group)}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <CauseText cause={cause} />
        <CauseCount counts={group} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Row>
      {isExpanded &&
        members.map(member => (
          <CauseRow key={member.routeLabel} summary={member} isNested onSelect={onSelect} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  route: { flex: 1, paddingLeft: spacing.md },
  count: { alignItems: 'flex-end', gap: spacing.xxs },
});
