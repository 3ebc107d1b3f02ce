import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Text } from '../primitives/Text';

type SectionHeadingProps = {
  title: string;
  /** Removes the space above, for the first item of a page. */
  isFirst?: boolean;
  /** A LinkButton or an IconButton. */
  action?: ReactNode;
};

export function SectionHeading({ title, isFirst, action }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="captionStrong"
        color="textSecondary"
        style={action ? undefined : [styles.title, isFirst && styles.firstTitle]}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  firstTitle: { paddingTop: spacing.xs },
});
