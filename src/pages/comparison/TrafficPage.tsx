import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../Components/controls/Button';
import { EmptyState } from '../../Components/feedback/EmptyState';
import { LoadingState } from '../../Components/feedback/LoadingState';
import { BottomActionBar } from '../../Components/layout/BottomActionBar';
import { Card } from '../../Components/layout/Card';
import { CardSegment } from '../../Components/layout/CardSegment';
import { PAGE_CONTENT_STYLE } from '../../Components/layout/PageScrollView';
import { SectionHeading } from '../../Components/layout/SectionHeading';
import { VirtualList } from '../../Components/list/VirtualList';
import { OperationRow } from '../../Components/operations/OperationRow';
import { Text } from '../../Components/primitives/Text';
import { capitalize } from '../../engine/text/capitalize';
import { formatCount } from '../../models/formatCount';
import { useAppDispatch } from '../../store/hooks';
import { showComparisonStep } from '../../store/state/navigationSlice';
import type { UnmatchedGroup } from '../../store/state/schemaImportTypes';
import { spacing } from '../../theme/metrics';
import { ScreenFrame } from '../shared/frames/ScreenFrame';
import { useGoBack } from '../shared/frames/useGoBack';
import { QueryErrorState } from '../shared/queries/QueryErrorState';
import { OptionsRow } from './CardRows';
import { TrafficMatchRow } from './TrafficMatchRow';
import { usePayloadPreview } from './usePayloadPreview';

/** The first row of each reason has it as its heading. Rows of one reason are adjacent. */
function UnmatchedRow({
  groups,
  index,
}: {
  groups: UnmatchedGroup[];
  index: number;
}): ReactElement {
  const { method, host, path, messageKind, status, reason, count } = groups[index];
  const isFirst = groups[index - 1]?.reason !== reason;
  return (
    <>
      {isFirst && <SectionHeading title={capitalize(reason)} />}
      <CardSegment isFirst={isFirst} isLast={groups[index + 1]?.reason !== reason}>
        <OperationRow
          operation={{ kind: 'path', method, path }}
          pathSuffix={status === null ? messageKind : String(status)}
          subtitle={host}
          countText={formatCount(count)}
        />
      </CardSegment>
    </>
  );
}

function TrafficList(): ReactElement {
  const dispatch = useAppDispatch();
  const { match } = usePayloadPreview();
  if (match.status === 'error') {
    return <QueryErrorState title="The traffic could not be matched" query={match} />;
  }
  if (match.status === 'loading') {
    return <LoadingState label="Matching the traffic" />;
  }
  const groups = match.value.unmatchedGroups;
  return (
    <VirtualList
      data={groups}
      contentContainerStyle={PAGE_CONTENT_STYLE}
      ListHeaderComponent={
        <>
          <Card>
            <TrafficMatchRow match={match.value} />
            <OptionsRow onPress={() => dispatch(showComparisonStep('payloads'))} />
          </Card>
          {groups.length > 0 && (
            <Text variant="caption" color="textSecondary" style={styles.note}>
              What matches nothing is stored, and gets no verdict. Leave it out in the options, or
              assign it to an operation after Compare.
            </Text>
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          isInline
          icon="check-circle"
          tone="success"
          title="Every body matches"
          message="Each one belongs to an operation."
        />
      }
      renderItem={({ index }) => <UnmatchedRow groups={groups} index={index} />}
    />
  );
}

/** What the traffic of a comparison matches, before anything is stored. */
export function TrafficPage(): ReactElement {
  const closePage = useGoBack();
  return (
    <ScreenFrame title="Traffic" subtitle="Compare two versions">
      <TrafficList />
      <BottomActionBar>
        <Button label="Done" onPress={closePage} />
      </BottomActionBar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
});
