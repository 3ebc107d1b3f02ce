import type { ReactElement } from 'react';
import { ListRow } from '../../../Components/layout/ListRow';
import { Tag } from '../../../Components/primitives/Tag';
import type { ChangedPatchTarget, ClassifiedTarget } from '../../../models/patchRun';
import type { SourceKind } from '../common/describeSource';
import { TARGET_APPEARANCE } from '../common/targetAppearance';
import { describeTarget } from './describeTarget';

type TargetRowProps = {
  kind: SourceKind;
  entry: ClassifiedTarget;
  onOpen(target: ChangedPatchTarget): void;
};

export function TargetRow({ kind, entry, onOpen }: TargetRowProps): ReactElement {
  const { state, target } = entry;
  const appearance = TARGET_APPEARANCE[state];
  const description = describeTarget(kind, entry);
  return (
    <ListRow
      accessibilityLabel={`${target.fileName}, ${appearance.label}, ${description}`}
      title={target.fileName}
      truncate="middle"
      subtitle={description}
      subtitleVariant={['failed', 'undecided', 'conflict'].includes(state) ? 'caption' : 'code'}
      trailing={<Tag {...appearance} />}
      hasChevron
      onPress={state === 'failed' || state === 'undecided' ? undefined : () => onOpen(target)}
    />
  );
}
