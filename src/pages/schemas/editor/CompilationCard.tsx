import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { Card } from '../../../Components/layout/Card';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { spacing } from '../../../theme/metrics';
import { TONES } from '../../../theme/tones';
import type { SideState } from '../sides/useSideState';
import { describeCompilation } from './describeCompilation';
import { FullProfileLink } from './FullProfileLink';

type CompilationCardProps = {
  sideState: SideState;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function CompilationCard({
  sideState,
  children,
  style,
}: CompilationCardProps): ReactElement {
  const { compilation } = sideState;
  const { tone, icon, title, explanation } = describeCompilation(sideState);
  return (
    <Card isPadded style={style}>
      <View style={styles.heading}>
        <Icon name={icon} color={TONES[tone].foreground} />
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {explanation}
      </Text>
      {children ? <View style={styles.buttons}>{children}</View> : null}
      <FullProfileLink sideState={sideState} style={styles.link} />
      {compilation.status === 'error' && (
        <LinkButton label="Try again" onPress={compilation.retry} style={styles.link} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  buttons: { marginTop: spacing.sm },
  link: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
