import { memo, type ReactElement } from 'react';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { formatCount } from '../../../models/formatCount';
import type { LatestReplay } from '../../../models/workspace';
import { useAppDispatch } from '../../../store/hooks';
import { showDetail } from '../../../store/state/navigationSlice';
import { BodyRow } from '../../shared/replay/BodyRow';
import { groupResultsByBody } from '../operations/groupResultsByBody';
import { useSetFilter } from './useSetFilter';

const MAX_BODY_COUNT = 3;

/** The bodies whose verdicts need the most attention, and the payloads that have no operation. */
export const OperationSummary = memo(function OperationSummary({
  replay,
}: {
  replay: LatestReplay;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const setFilter = useSetFilter();
  const bodies = groupResultsByBody(replay);
  const { unmatched } = replay.run.counts;
  if (bodies.length + unmatched === 0) {
    return null;
  }
  const showAllLink = bodies.length > MAX_BODY_COUNT && (
    <LinkButton
      label="Show all"
      accessibilityLabel="Show all operations with traffic"
      onPress={() => dispatch(showDetail({ kind: 'replayOperations', group: 'covered' }))}
    />
  );
  return (
    <>
      <SectionHeading title="Operations" action={showAllLink} />
      <Card>
        {bodies.slice(0, MAX_BODY_COUNT).map(body => (
          <BodyRow
            key={body.label}
            body={body}
            onPress={() =>
              setFilter({
                kind: 'payloads',
                label: body.label,
                payloadIds: body.payloadIds,
                cause: null,
              })
            }
          />
        ))}
        {unmatched > 0 && (
          <ListRow
            icon="help-circle-outline"
            title={`${formatCount(unmatched)} ${unmatched === 1 ? 'matches' : 'match'} no operation`}
            hasChevron
            onPress={() => dispatch(showDetail({ kind: 'unmatchedPayloads' }))}
          />
        )}
      </Card>
    </>
  );
});
