import type { ReactElement } from 'react';
import { formatDateTime } from '../../../Components/formatters/formatTime';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { Text } from '../../../Components/primitives/Text';
import { formatQuantity } from '../../../models/formatCount';
import type { PatchRun } from '../../../models/patchRun';
import { useAppDispatch } from '../../../store/hooks';
import { runRecipeQuery } from '../../../store/patches/patchQueries';
import { pushDetail } from '../../../store/state/navigationSlice';
import { describeFailure } from '../../shared/actions/describeFailure';
import { useQuery } from '../../shared/queries/useQuery';
import { getRunKind } from '../common/describeSource';
import { formatStepScope, formatStepTitle, STEP_APPEARANCE } from '../recipe/describeStep';

/** The targets follow the card, and have to stay within reach. */
const MAX_LISTED_STEP_COUNT = 8;

/** What a run applied: its patch, or its recipe's steps as they were then. */
export function RunSourceCard({ run }: { run: PatchRun }): ReactElement {
  const dispatch = useAppDispatch();
  const { patchSha, recipeName } = run;
  const query = useQuery(runRecipeQuery, recipeName === null ? null : { patchSha });
  const steps = query.status === 'ready' ? query.value.steps : [];
  const title = `View ${getRunKind(run)}`;

  function getNote(): string | undefined {
    if (query.status === 'error') {
      return `Its steps cannot be listed. ${describeFailure(query.failure)}`;
    }
    if (steps.length > MAX_LISTED_STEP_COUNT) {
      return `With ${formatQuantity(steps.length - MAX_LISTED_STEP_COUNT, 'more step')}`;
    }
    return run.expandsWildcards ? 'Wildcards were on' : undefined;
  }

  function showSource(): void {
    const subtitle = formatDateTime(run.appliedAt);
    const source = { sha256: patchSha };
    dispatch(pushDetail({ kind: 'document', title: recipeName ?? 'Patch', subtitle, source }));
  }

  return (
    <Card>
      {steps.slice(0, MAX_LISTED_STEP_COUNT).map((step, index) => (
        <ListRow
          key={index}
          icon={STEP_APPEARANCE[step.kind].icon}
          title={formatStepTitle(step)}
          titleVariant="body"
          subtitle={formatStepScope(step) ?? undefined}
          trailing={<Text variant="caption" color="textSecondary">{`Step ${index + 1}`}</Text>}
        />
      ))}
      <ListRow
        hasChevron
        accessibilityLabel={title}
        title={title}
        subtitle={getNote()}
        onPress={showSource}
      />
    </Card>
  );
}
