import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { Card } from '../../../Components/layout/Card';
import { Row } from '../../../Components/layout/Row';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Icon } from '../../../Components/primitives/Icon';
import { Tag } from '../../../Components/primitives/Tag';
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
import { CauseText } from './CauseText';
import { useSetFilter } from './useSetFilter';

const COLLAPSED_CAUSE_COUNTS = { short: 1, tall: 3 };
/** In a lower window, three causes would push the whole matrix off the screen. */
const MIN_TALL_WINDOW_HEIGHT = 640;

function formatExpandLabel({ causes, causeCount }: LatestReplay): string {
  return causes.length < causeCount
    ? `Show the top ${formatCount(causes.length)}`
    : `Show all ${formatQuantity(causeCount, 'cause')}`;
}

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

  // The toggle takes one row, so it never hides just one.
  const isCollapsible = causes.length > collapsedCount + 1;
  const visibleCauses = isCollapsible && !isExpanded ? causes.slice(0, collapsedCount) : causes;
  const title =
    visibleCauses.length < causeCount
      ? `Causes · top ${formatCount(visibleCauses.length)} of ${formatCount(causeCount)}`
      : 'Causes';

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
        {visibleCauses.map(({ payloadCount, ...cause }) => (
          <Row
            key={encodeCause(cause)}
            accessibilityLabel={`${formatCause(cause)}: ${formatQuantity(payloadCount, 'payload')}`}
            hasChevron
            onPress={() => filterByCause(cause)}
          >
            <CauseText cause={cause} />
            <Tag tone="danger" label={formatCount(payloadCount)} />
          </Row>
        ))}
        {isCollapsible && (
          <Row onPress={() => setIsExpanded(!isExpanded)}>
            <Text variant="captionStrong" color="accent" style={styles.toggleLabel}>
              {isExpanded ? 'Show fewer' : formatExpandLabel(replay)}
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
