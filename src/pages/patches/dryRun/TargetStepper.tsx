import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../Components/controls/IconButton';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { Touchable } from '../../../Components/primitives/Touchable';
import { formatCount } from '../../../models/formatCount';
import { spacing } from '../../../theme/metrics';

type TargetStepperProps = {
  fileName: string;
  index: number;
  count: number;
  onSelect(index: number): void;
  onOpenList(): void;
};

export function TargetStepper(props: TargetStepperProps): ReactElement {
  const { fileName, index, count, onSelect, onOpenList } = props;
  if (count === 1) {
    return <SectionHeading title={fileName} />;
  }
  const position = `${formatCount(index + 1)} of ${formatCount(count)}`;
  return (
    <View style={styles.stepper}>
      <Touchable
        aria-label={`${fileName}, ${position}`}
        accessibilityHint="Lists the targets"
        onPress={onOpenList}
        style={styles.title}
      >
        <Text variant="captionStrong" color="textSecondary" truncate="middle">
          {fileName}
        </Text>
        <Text variant="captionStrong" color="textSecondary" style={styles.position}>
          {`· ${position}`}
        </Text>
        <Icon name="unfold-more-horizontal" size={16} color="accent" />
      </Touchable>
      <IconButton
        icon="chevron-left"
        color="accent"
        label="Previous payload"
        isDisabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <IconButton
        icon="chevron-right"
        color="accent"
        label="Next payload"
        isDisabled={index === count - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', marginTop: spacing.xs, marginRight: -spacing.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
  },
  position: { flexShrink: 0 },
});
