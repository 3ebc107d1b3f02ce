import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { TONES, type Tone } from '../../theme/tones';
import { useLayout } from '../../theme/useLayout';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** For a list's empty component or any other scrolling parent. Otherwise it fills its parent. */
  isInline?: boolean;
  /** The actions that fill the page, stacked. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  isInline,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const { foreground, surface } = TONES[tone];
  const content = (
    <View style={[styles.content, isShort && styles.shortContent]}>
      {!isShort && (
        <View style={[styles.badge, { backgroundColor: colors[surface] }]}>
          <Icon name={icon} size={30} color={foreground} />
        </View>
      )}
      <Text role="heading" variant="headline" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
  if (isInline) {
    return content;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.centered}
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  content: { alignItems: 'center', gap: 6, padding: spacing.xl },
  shortContent: { paddingVertical: spacing.sm },
  badge: {
    width: 64,
    height: 64,
    marginBottom: 10,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { width: '100%', maxWidth: 340, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, gap: spacing.sm, marginTop: 14 },
});
