import type { ReactElement } from 'react';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Tag } from '../../../Components/primitives/Tag';
import { formatCount } from '../../../models/formatCount';
import type { Tone } from '../../../theme/tones';
import type { TargetGroup } from './summarizeDryRun';

type BlockedTargetGroupsProps = {
  title: string;
  tone: Tone;
  groups: TargetGroup[];
  onOpen(group: TargetGroup): void;
};

/** The targets that stay unchanged, with one row for each operation or step that is the cause. */
export function BlockedTargetGroups(props: BlockedTargetGroupsProps): ReactElement | null {
  const { title, tone, groups, onOpen } = props;
  if (groups.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={title} />
      <Card>
        {groups.map(group => (
          <ListRow
            key={group.title}
            hasChevron
            title={group.title}
            subtitle={group.targets.length > 1 ? `First payload · ${group.message}` : group.message}
            trailing={<Tag tone={tone} label={formatCount(group.targets.length)} />}
            onPress={() => onOpen(group)}
          />
        ))}
      </Card>
    </>
  );
}
