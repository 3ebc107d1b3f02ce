import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { Card } from '../../../Components/layout/Card';
import { Row } from '../../../Components/layout/Row';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { encodeCause } from '../../../engine/causes/findCauses';
import type { Cause } from '../../../engine/causes/types';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { formatCause, OMITTED_CAUSES_NOTE } from '../../../models/labels';
import type { LatestReplay } from '../../../models/workspace';
import { readCausePayloadIds } from '../../../store/replay/readCausePayloadIds';
import { useDraftRecipe } from '../../patches/recipe/useDraftRecipe';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { CauseGroupRows } from './CauseGroupRows';
import { groupCauses } from './groupCauses';
import { useSetFilter } from './useSetFilter';

const COLLAPSED_CAUSE_COUNTS = { short: 1, tall: 3 };
/** In a lower window, three causes would push the whole matrix off the screen. */
const MIN_TALL_WINDOW_HEIGHT = 640;

export const CauseList = memo(function CauseList({
  replay,
}: {
  replay: LatestReplay;
}): ReactElement {
  const runAction = useRunAction();
  const startDraft = useDraftRecipe();
  const setFilter = useSetFilter();
  const projectId = useProjectId();
  const [isExpanded, setIsExpanded] = useState(false);
  const { run, causes, causeCount } = replay;
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const collapsedCount = COLLAPSED_CAUSE_COUNTS[isTall ? 'tall' : 'short'];

  const groups = groupCauses(causes);
  // The toggle takes one row, so it never hides just one.
  const isCollapsible = groups.length > collapsedCount + 1;
  const visibleGroups = isCollapsible && !isExpanded ? groups.slice(0, collapsedCount) : groups;
  const unlistedCount = causeCount - causes.length;
  const totalCount = groups.length + unlistedCount;
  const title =
    visibleGroups.length < totalCount
      ? `Causes · top ${formatCount(visibleGroups.length)} of ${formatCount(totalCount)}`
      : 'Causes';
  const expandLabel =
    unlistedCount > 0
      ? `Show the top ${formatCount(groups.length)}`
      : `Show all ${formatQuantity(totalCount, 'cause')}`;

  async function filterByCause(cause: Cause): Promise<void> {
    const result = await runAction(readCausePayloadIds({ projectId, runId: run.id, cause }));
    if (result.ok) {
      setFilter({ kind: 'payloads', label: formatCause(cause), payloadIds: result.value, cause });
    }
  }

  return (
    <>
      <SectionHeading
        title={title}
        action={
          <LinkButton icon="auto-fix" label="Draft a recipe" onPress={() => startDraft('add')} />
        }
      />
      <Card>
        {visibleGroups.map(group => (
          <CauseGroupRows key={encodeCause(group.cause)} group={group} onSelect={filterByCause} />
        ))}
        {isCollapsible && (
          <Row onPress={() => setIsExpanded(!isExpanded)}>
            <Text variant="captionStrong" color="accent" style={styles.toggleLabel}>
              {isExpanded ? 'Show fewer' : expandLabel}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="accent" />
          </Row>
        )}
        {run.findings.hasOmittedCauses && (
          <Row>
            <Text variant="caption" color="textSecondary">
              {OMITTED_CAUSES_NOTE}
            </Text>
          </Row>
        )}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({ toggleLabel: { flex: 1 } });
