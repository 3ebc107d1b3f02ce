import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../../Components/controls/LinkButton';
import { Text } from '../../../../Components/primitives/Text';
import { spacing } from '../../../../theme/metrics';

type FormSectionProps = {
  title: string;
  link?: { label: string; onPress(): void };
  children: ReactNode;
};

export function FormSection({ title, link, children }: FormSectionProps): ReactElement {
  return (
    <View>
      <View style={[styles.heading, link && styles.linkedHeading]}>
        <Text variant="captionStrong" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {link && <LinkButton {...link} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  // The link's touch target reaches into the gap above.
  linkedHeading: { marginTop: -spacing.md, marginBottom: -spacing.xs },
  title: { flex: 1 },
});
