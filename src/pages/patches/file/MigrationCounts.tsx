import type { ReactElement } from 'react';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Tag } from '../../../Components/primitives/Tag';
import type { MigrationTally } from '../../../models/fileMigration';
import { formatCount } from '../../../models/formatCount';
import { SkipGroupList } from '../../shared/capture/SkipGroupList';
import { describeBlockedGroup } from './describeMigration';

/** The records that were not migrated, by cause. */
export function MigrationCounts({ tally }: { tally: MigrationTally }): ReactElement {
  const { counts, blockedGroups, skipGroups } = tally;
  return (
    <>
      {blockedGroups.length + counts.unaffected > 0 && (
        <>
          <SectionHeading title="Left unchanged" />
          <Card>
            {counts.unaffected > 0 && (
              <ListRow
                title="No step changes them"
                trailing={<Tag label={formatCount(counts.unaffected)} />}
              />
            )}
            {blockedGroups.map(group => (
              <ListRow
                key={`${group.block.status} ${group.block.stepIndex}`}
                {...describeBlockedGroup(group)}
                trailing={
                  <Tag
                    tone={group.block.status === 'failed' ? 'danger' : 'warning'}
                    label={formatCount(group.count)}
                  />
                }
              />
            ))}
          </Card>
        </>
      )}
      {skipGroups.length > 0 && (
        <>
          <SectionHeading title="Not in the output" />
          <SkipGroupList groups={skipGroups} purpose="read" />
        </>
      )}
    </>
  );
}
