import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { Note } from '../../../Components/layout/Note';
import { Row } from '../../../Components/layout/Row';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Text } from '../../../Components/primitives/Text';
import type { LocatedValue } from '../../../engine/patch/types';
import type { RecipeStep } from '../../../engine/recipe/types';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import type { StepPreview } from '../../../models/recipePreview';
import { useAppSelector } from '../../../store/hooks';
import { selectRecipeSelection } from '../../../store/state/patchesSlice';
import { spacing } from '../../../theme/metrics';
import { PendingCard } from '../../shared/pickers/PendingCard';
import { InlineValue } from '../common/InlineValue';
import { useRecipePreview } from '../common/useRecipePreview';
import { formatFieldLabel } from '../recipe/formatFieldLabel';
import { isInsideArray } from './formatOccurrences';

/** `step` is null while it has a problem. */
type StepEffectProps = { earlierSteps: RecipeStep[]; step: RecipeStep | null };

type ExampleRowProps = { label: string; values: LocatedValue[]; emptyText: string };

function ExampleRow({ label, values, emptyText }: ExampleRowProps): ReactElement {
  return (
    <Row style={styles.example}>
      <Text variant="caption" color="textSecondary" style={styles.exampleLabel}>
        {label}
      </Text>
      <View style={styles.lines}>
        {values.map(({ pointer, valueText }) => (
          <View key={pointer} style={styles.member}>
            <Text variant="code">{formatFieldLabel(pointer)}:</Text>
            <InlineValue valueText={valueText} />
          </View>
        ))}
        {values.length === 0 && (
          <Text variant="caption" color="textSecondary">
            {emptyText}
          </Text>
        )}
      </View>
    </Row>
  );
}

type UndecidedValuesProps = { step: RecipeStep; undecided: StepPreview['undecided'] };

function UndecidedValues({ step, undecided }: UndecidedValuesProps): ReactElement {
  const title = step.kind === 'convert' ? 'Values that would not convert back' : 'Undecided values';
  return (
    <>
      {/* The form of a map marks its undecided values itself. */}
      {step.kind !== 'map' && (
        <>
          <SectionHeading title={`${title} · ${formatCount(undecided.valueCount)}`} />
          <Card>
            {undecided.examples.map(({ pointer, valueText, reason }, index) => (
              <Row key={index}>
                <View style={styles.lines}>
                  {valueText === null ? (
                    <Text variant="code">{formatFieldLabel(pointer)}</Text>
                  ) : (
                    <InlineValue valueText={valueText} />
                  )}
                  <Text variant="caption" color="stillFailing">
                    {reason}
                  </Text>
                </View>
              </Row>
            ))}
          </Card>
        </>
      )}
      <Note text="A payload with an undecided value is left unchanged and listed in the dry run." />
    </>
  );
}

function describeReach({ changedPayloadCount, undecided }: StepPreview): string | undefined {
  if (undecided.payloadIds.length > 0) {
    return `Undecided in ${formatQuantity(undecided.payloadIds.length, 'payload')}`;
  }
  return changedPayloadCount === 0
    ? 'No target has a value that this step would change.'
    : undefined;
}

/** What `step` does to the targets, as `earlierSteps` leave them. */
export function StepEffect({ earlierSteps, step }: StepEffectProps): ReactElement | null {
  const steps = useMemo(() => step && [...earlierSteps, step], [earlierSteps, step]);
  const preview = useRecipePreview(steps, useAppSelector(selectRecipeSelection));
  if (step === null) {
    return null;
  }
  if (preview.status !== 'ready') {
    return (
      <>
        <SectionHeading title="Result" />
        <PendingCard query={preview} label="Trying the step" />
      </>
    );
  }

  const stepPreview = preview.value.steps[earlierSteps.length];
  const { changedPayloadCount, example, discardedExample, undecided } = stepPreview;
  // One item of a payload can change while another is undecided, which leaves the payload unchanged.
  const isUpperBound =
    isInsideArray(step.field) && changedPayloadCount > 0 && undecided.valueCount > 0;
  const verb = isUpperBound ? 'Changes up to' : 'Changes';
  const targets = formatQuantity(preview.value.targetCount, 'payload');
  const failures = preview.value.failures.filter(
    ({ stepIndex }) => stepIndex === earlierSteps.length,
  );
  return (
    <>
      <SectionHeading title="Result" />
      <Card>
        <ListRow
          title={`${verb} ${formatCount(changedPayloadCount)} of ${targets}`}
          subtitle={describeReach(stepPreview)}
        />
        {failures.length > 0 && (
          <ListRow
            title={`Fails on ${formatQuantity(failures.length, 'payload')}`}
            titleColor="regression"
            subtitle={failures[0].message}
          />
        )}
        {example && <ExampleRow label="Before" values={example.before} emptyText="Missing" />}
        {example && <ExampleRow label="After" values={example.after} emptyText="Removed" />}
      </Card>
      {step.kind === 'date' && discardedExample && (
        <Note
          color="stillFailing"
          text={`The new format discards part of the time or the offset, as in ${discardedExample.valueText}.`}
        />
      )}
      {undecided.valueCount > 0 && <UndecidedValues step={step} undecided={undecided} />}
    </>
  );
}

const styles = StyleSheet.create({
  example: { alignItems: 'baseline' },
  exampleLabel: { minWidth: 44, flexShrink: 0 },
  lines: { flex: 1, gap: spacing.xxs },
  member: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
