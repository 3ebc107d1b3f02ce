import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRouteName } from '../../../Components/operations/getRouteName';
import { OperationRow } from '../../../Components/operations/OperationRow';
import { Text } from '../../../Components/primitives/Text';
import { formatVerdictCounts } from '../../../Components/verdicts/formatVerdictCounts';
import { VerdictBar } from '../../../Components/verdicts/VerdictBar';
import { formatCount } from '../../../models/formatCount';
import { formatRouteLabel } from '../../../models/labels';
import { sumVerdictCounts } from '../../../models/replay';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import type { BodyCounts } from './compareBodies';

type BodyRowProps = { body: BodyCounts; isSelected?: boolean; onPress?(): void };

type Note = { text: string; color: ColorName };

/** Says what the bar cannot: stable responses can still carry a field that their readers lose. */
function getNote({ route, counts, affectedCount = 0 }: BodyCounts): Note | null {
  if (route.failsClosed) {
    return { text: 'Not checked: it fails closed', color: 'textSecondary' };
  }
  if (route.missingSide !== null) {
    return { text: `Not in the ${route.missingSide}`, color: 'textSecondary' };
  }
  if (affectedCount > 0) {
    return { text: `A breaking change affects ${formatCount(affectedCount)}`, color: 'regression' };
  }
  return route.role === 'outgoing' && counts.recovered > 0
    ? { text: `Old readers reject ${formatCount(counts.recovered)}`, color: 'stillFailing' }
    : null;
}

/** The verdicts of one body's payloads. */
export function BodyRow({ body, isSelected, onPress }: BodyRowProps): ReactElement {
  const { route, counts } = body;
  const note = getNote(body);
  const total = formatCount(sumVerdictCounts(counts));
  const hasRegressions = !route.failsClosed && counts.regression > 0;
  const verdictText = !route.failsClosed && formatVerdictCounts(counts);
  return (
    <OperationRow
      operation={getRouteName(route)}
      pathSuffix={route.status ?? route.messageKind}
      countText={hasRegressions ? `${formatCount(counts.regression)} of ${total}` : total}
      accessibilityLabel={`${formatRouteLabel(route)}: ${[verdictText, note?.text].filter(Boolean).join('. ')}`}
      accessibilityHint={onPress && 'Filters the results'}
      isSelected={isSelected}
      onPress={onPress}
    >
      <View style={styles.content}>
        {!route.failsClosed && <VerdictBar counts={counts} isThin />}
        {note !== null && (
          <Text variant="caption" color={note.color}>
            {note.text}
          </Text>
        )}
      </View>
    </OperationRow>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xs } });
