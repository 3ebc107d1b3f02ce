import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../../Components/feedback/Banner';
import { formatQuantity } from '../../../../models/formatCount';
import { spacing } from '../../../../theme/metrics';
import { MISSING_MEMBER_MESSAGE } from './rowTexts';

type RootErrorBannerProps = { messages: string[]; onAdd?(): void };

const MAX_MESSAGE_COUNT = 3;

/** The errors of a root that has no row. */
export function RootErrorBanner({ messages, onAdd }: RootErrorBannerProps): ReactElement | null {
  if (messages.length === 0) {
    return null;
  }
  const isMemberMissing = messages.some(message => MISSING_MEMBER_MESSAGE.test(message));
  const omittedCount = messages.length - MAX_MESSAGE_COUNT;
  const omission =
    omittedCount > 0 ? `, and has ${formatQuantity(omittedCount, 'more error')}` : '';
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title="The payload"
      message={`${messages.slice(0, MAX_MESSAGE_COUNT).join(', ')}${omission}.`}
      action={onAdd && isMemberMissing ? { label: 'Add', onPress: onAdd } : undefined}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
