import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../../Components/formatters/formatTime';
import { Row } from '../../../Components/layout/Row';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { formatQuantity } from '../../../models/formatCount';
import { formatPointerLabel } from '../../../models/labels';
import { getPatchRunStatus, type PatchRun } from '../../../models/patchRun';
import { useAppDispatch } from '../../../store/hooks';
import { patchOutlineQuery, runRecipeQuery } from '../../../store/patches/patchQueries';
import { showDetail } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { useQuery } from '../../shared/queries/useQuery';
import {
  describeTargetCounts,
  isPartlyApplied,
  PARTLY_APPLIED_APPEARANCE,
  RUN_APPEARANCE,
} from '../common/targetAppearance';

function useRunTitle({ patchSha, recipeName }: PatchRun): { title: string; suffix: string } {
  const query = useQuery(patchOutlineQuery, recipeName === null ? { patchSha } : null);
  const recipeQuery = useQuery(runRecipeQuery, recipeName === null ? null : { patchSha });
  if (recipeName !== null) {
    const steps = recipeQuery.status === 'ready' ? recipeQuery.value.steps : null;
    return { title: recipeName, suffix: steps ? ` · ${formatQuantity(steps.length, 'step')}` : '' };
  }
  if (query.status !== 'ready' || query.value === null) {
    return { title: 'Patch', suffix: '' };
  }
  const { op, path, operationCount } = query.value;
  return {
    title: `${op} ${formatPointerLabel(path)}`,
    suffix: operationCount > 1 ? ` · ${formatQuantity(operationCount, 'operation')}` : '',
  };
}

export function PatchRunRow({ run, isOpen }: { run: PatchRun; isOpen: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const { title, suffix } = useRunTitle(run);
  const status = RUN_APPEARANCE[getPatchRunStatus(run)];
  const tags = isPartlyApplied(run) ? [status, PARTLY_APPLIED_APPEARANCE] : [status];
  const counts = describeTargetCounts(run);
  const time = formatDateTime(run.appliedAt);
  return (
    <Row
      hasChevron
      isSelected={isOpen}
      accessibilityLabel={[title + suffix, ...tags.map(tag => tag.label), counts, time].join(', ')}
      onPress={() => dispatch(showDetail({ kind: 'patchRun', patchRunId: run.id }))}
    >
      <View style={styles.texts}>
        <Text variant={run.recipeName === null ? 'code' : 'bodyMedium'} truncate="middle">
          {title}
          <Text variant="caption" color="textSecondary">
            {suffix}
          </Text>
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${counts} · ${time}`}
        </Text>
        <View style={styles.tags}>
          {tags.map(tag => (
            <Tag key={tag.label} {...tag} />
          ))}
        </View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
