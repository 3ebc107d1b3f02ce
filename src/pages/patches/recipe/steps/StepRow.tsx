import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../Components/controls/IconButton';
import { Row } from '../../../../Components/layout/Row';
import { Icon } from '../../../../Components/primitives/Icon';
import { Tag } from '../../../../Components/primitives/Tag';
import { Text } from '../../../../Components/primitives/Text';
import { formatCount, formatQuantity } from '../../../../models/formatCount';
import { spacing } from '../../../../theme/metrics';
import { formatStepScope, formatStepTitle, STEP_APPEARANCE } from '../describeStep';
import type { StepItem } from './listStepItems';
import { describeExample, StepExampleText } from './StepExampleText';

type StepRowProps = {
  item: StepItem;
  isSelected: boolean;
  onEdit(): void;
  onOpenMenu(): void;
};

/** A real change, or else a value that is undecided. */
function StepSample({ item: { preview } }: { item: StepItem }): ReactElement {
  if (preview?.example) {
    return <StepExampleText example={preview.example} />;
  }
  const undecidedValue = preview?.undecided.examples[0];
  if (undecidedValue?.valueText) {
    const before = [{ pointer: undecidedValue.pointer, valueText: undecidedValue.valueText }];
    return <StepExampleText example={{ before, after: before }} />;
  }
  const note = undecidedValue
    ? `Missing in ${formatQuantity(preview.undecided.payloadIds.length, 'payload')}`
    : 'Changes no payload';
  return (
    <Text variant="caption" color="textSecondary">
      {preview === null ? 'Checking…' : note}
    </Text>
  );
}

export function StepRow(props: StepRowProps): ReactElement {
  const { item, isSelected, onEdit, onOpenMenu } = props;
  const { step, stepIndex, preview, decisionCount } = item;
  const title = formatStepTitle(step);
  const scope = formatStepScope(step);
  const changedCount = preview?.changedPayloadCount ?? 0;
  const decisionLabel = `${formatCount(decisionCount)} to decide`;
  const label = [
    `Step ${stepIndex + 1}: ${title}`,
    scope,
    preview && `changes ${formatQuantity(changedCount, 'payload')}`,
    decisionCount > 0 && decisionLabel,
  ];
  return (
    <Row
      isSelected={isSelected}
      accessibilityLabel={label.filter(Boolean).join(', ')}
      accessibilityHint={preview?.example ? describeExample(preview.example) : undefined}
      accessory={
        <IconButton
          icon="dots-vertical"
          size={20}
          label={`Actions for step ${stepIndex + 1}`}
          onPress={onOpenMenu}
        />
      }
      onPress={onEdit}
      onLongPress={onOpenMenu}
      style={styles.row}
    >
      <Icon name={STEP_APPEARANCE[step.kind].icon} size={22} color="accent" />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyMedium" style={styles.title}>
            {title}
          </Text>
          {changedCount > 0 && (
            <Text variant="caption" color="textSecondary" hasTabularFigures style={styles.count}>
              {formatCount(changedCount)}
            </Text>
          )}
          {decisionCount > 0 && <Tag tone="warning" label={decisionLabel} />}
        </View>
        <StepSample item={item} />
        {scope !== null && (
          <Text variant="caption" color="textSecondary">
            {scope}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingRight: 0 },
  texts: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  // The basis moves a tag to the next line before it squeezes the title.
  title: { flexGrow: 1, flexBasis: 110 },
  count: { flexShrink: 0 },
});
