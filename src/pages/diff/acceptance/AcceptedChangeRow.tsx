import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../Components/layout/Row';
import { Text } from '../../../Components/primitives/Text';
import type { AcceptedChange } from '../../../models/acceptance';
import { spacing } from '../../../theme/metrics';
import { formatReason, formatValueChange } from '../shared/describeChange';

type AcceptedChangeRowProps = { heading: string; change: AcceptedChange; reason?: string };

/** The words of a change, as an acceptance keeps them. */
export function AcceptedChangeRow(props: AcceptedChangeRowProps): ReactElement {
  const { heading, change, reason } = props;
  return (
    <Row>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {heading}
        </Text>
        <Text variant="bodyMedium">{change.message}</Text>
        <Text variant="code" color="textSecondary">
          {formatValueChange(change)}
        </Text>
        {reason ? <Text variant="caption">{formatReason(reason)}</Text> : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: spacing.xxs } });
