import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../Components/controls/Button';
import { Dialog } from '../../../../Components/dialogs/Dialog';
import { useCloseThenRun } from '../../../../Components/dialogs/useCloseThenRun';
import { ErrorBanner } from '../../../../Components/feedback/ErrorBanner';
import { LoadingState } from '../../../../Components/feedback/LoadingState';
import { ListRow } from '../../../../Components/layout/ListRow';
import type { RecipeStep } from '../../../../engine/recipe/types';
import { chooseStep, stepChoicesQuery } from '../../../../store/recipes/draftChoices';
import { spacing } from '../../../../theme/metrics';
import { describeFailure } from '../../../shared/actions/describeFailure';
import { useRunAction } from '../../../shared/actions/useRunAction';
import { useQuery } from '../../../shared/queries/useQuery';
import { useProjectId } from '../../../shared/queries/workspaceHooks';
import { removeLineBreaks } from '../../common/InlineValue';
import { formatStepTitle, STEP_APPEARANCE } from '../describeStep';
import type { StepItem } from './listStepItems';

type DecisionDialogProps = {
  steps: RecipeStep[];
  item: StepItem;
  onEdit(): void;
  onClose(): void;
};

/** Offers the choices for an undecided step, or else lists the values that it cannot change. */
export function DecisionDialog({
  steps,
  item,
  onEdit,
  onClose,
}: DecisionDialogProps): ReactElement {
  const projectId = useProjectId();
  const runAction = useRunAction();
  const closeThenRun = useCloseThenRun(onClose);
  const { stepIndex, preview } = item;
  const request = useMemo(() => ({ projectId, steps, stepIndex }), [projectId, steps, stepIndex]);
  const query = useQuery(stepChoicesQuery, request);
  const question = query.status === 'ready' ? query.value : null;
  const undecidedValues =
    query.status === 'ready' && question === null ? (preview?.undecided.examples ?? []) : [];

  return (
    <Dialog
      title={question?.prompt ?? formatStepTitle(item.step)}
      message="A payload with an undecided value stays unchanged."
      contentLayout="rows"
      onClose={onClose}
      footer={<Button variant="secondary" label="Not now" onPress={onClose} />}
    >
      {query.status === 'loading' && <LoadingState label="Looking for choices" />}
      {query.status === 'error' && (
        <ErrorBanner
          title="The choices could not be loaded."
          message={describeFailure(query.failure)}
          onRetry={query.retry}
          style={styles.banner}
        />
      )}
      {question?.choices.map(({ label, detail, step }) => (
        <ListRow
          key={label}
          icon={STEP_APPEARANCE[step.kind].icon}
          iconColor={step.kind === 'remove' ? 'regression' : 'accent'}
          title={label}
          subtitle={detail ?? undefined}
          accessibilityLabel={label}
          onPress={() => closeThenRun(() => runAction(chooseStep({ projectId, stepIndex, step })))}
        />
      ))}
      {undecidedValues.map(({ valueText, reason }) => (
        <ListRow
          key={valueText}
          icon="help-circle-outline"
          iconColor="stillFailing"
          title={valueText === null ? '(missing)' : removeLineBreaks(valueText)}
          titleVariant="code"
          truncate="middle"
          subtitle={reason}
        />
      ))}
      <ListRow
        icon="pencil-outline"
        iconColor="accent"
        title="Edit the step"
        onPress={() => closeThenRun(onEdit)}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.lg } });
