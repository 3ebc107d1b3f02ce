import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../Components/Card';
import { Icon } from '../../Components/Icon';
import { LinkButton } from '../../Components/LinkButton';
import { Text } from '../../Components/Text';
import { spacing } from '../../theme/metrics';
import { TONES } from '../../theme/tones';
import { describeCompilation } from './describeCompilation';
import { FullProfileLink } from './FullProfileLink';
import type { SideState } from './useSideState';

export function CompilationCard({ sideState }: { sideState: SideState }): ReactElement {
  const { compilation, isUnsaved } = sideState;
  const { tone, icon, title, explanation } = describeCompilation(sideState);
  return (
    <Card isPadded>
      <View style={styles.heading}>
        <Icon name={icon} color={TONES[tone].foreground} />
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {explanation}
      </Text>
      {isUnsaved && (
        <Text variant="captionMedium">This is the saved version. Save to check your changes.</Text>
      )}
      <FullProfileLink sideState={sideState} style={styles.link} />
      {compilation.status === 'error' && (
        <LinkButton label="Try again" onPress={compilation.retry} style={styles.link} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  link: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
