import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StepButtons } from '../../../Components/controls/StepButtons';
import { Icon, type IconName } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { Touchable } from '../../../Components/primitives/Touchable';
import type { TreeCheck, UncheckedReason } from '../../../engine/payloadTree/checkPayloadTree';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import type { Query } from '../queries/useQuery';

type CheckStatusProps = {
  query: Query<TreeCheck>;
  candidateLabel: string;
  selectedPointer: string | null;
  onShowValue(pointer: string): void;
};

const UNCHECKED_TEXTS: Record<UncheckedReason, string> = {
  failsClosed: 'The candidate fails closed',
  unmatched: 'It matches no operation',
  undescribed: 'The candidate does not describe it',
  unconstrained: 'The candidate accepts any value',
  aborted: 'A limit of the validator was reached',
};

type StatusProps = {
  icon: IconName;
  color?: ColorName;
  title: string;
  detail?: string;
  onPress?(): void;
};

function Status({
  icon,
  color = 'textSecondary',
  title,
  detail,
  onPress,
}: StatusProps): ReactElement {
  const label = detail ? `${title}. ${detail}` : title;
  const content = (
    <>
      <Icon name={icon} size={18} color={color} />
      <View style={styles.texts}>
        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
        {detail && (
          <Text variant="tab" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {detail}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.status}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="status" aria-label={label} style={styles.status}>
      {content}
    </View>
  );
}

/** Whether the shown text passes the candidate, and the way from one of its errors to the next. */
export function CheckStatus({
  query,
  candidateLabel,
  selectedPointer,
  onShowValue,
}: CheckStatusProps): ReactElement {
  if (query.status === 'loading') {
    return <Status icon="dots-horizontal-circle-outline" title="Checking…" />;
  }
  if (query.status === 'error') {
    const detail = 'The check failed. Tap to try again';
    return <Status icon="refresh" title="Not checked" detail={detail} onPress={query.retry} />;
  }
  const check = query.value;
  if (!check.isChecked) {
    const detail = UNCHECKED_TEXTS[check.reason];
    return <Status icon="help-circle-outline" title="Not checked" detail={detail} />;
  }
  const { errors, omittedCount } = check;
  if (errors.length === 0) {
    return <Status icon="check-circle" color="stable" title={`Passes ${candidateLabel}`} />;
  }
  const pointers = Array.from(new Set(errors.map(error => error.instancePointer)));
  const index = selectedPointer === null ? -1 : pointers.indexOf(selectedPointer);
  return (
    <>
      <Status
        icon="alert-circle"
        color="regression"
        title={formatQuantity(errors.length + omittedCount, 'error')}
        detail={
          omittedCount > 0 ? `${formatCount(errors.length)} are marked` : `Fails ${candidateLabel}`
        }
        onPress={() => onShowValue(pointers[Math.max(index, 0)])}
      />
      {pointers.length > 1 && (
        <StepButtons noun="error" items={pointers} index={index} onStep={onShowValue} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
});
