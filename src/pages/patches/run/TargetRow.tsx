import type { ReactElement } from 'react';
import { formatFingerprintPrefix } from '../../../Components/formatters/formatFingerprint';
import { ListRow } from '../../../Components/layout/ListRow';
import { Tag } from '../../../Components/primitives/Tag';
import type { ChangedPatchTarget, ClassifiedTarget } from '../../../models/patchRun';
import { TARGET_APPEARANCE } from '../common/targetAppearance';

type TargetRowProps = { entry: ClassifiedTarget; onOpen(target: ChangedPatchTarget): void };

function describeEntry({ state, target, currentSha }: ClassifiedTarget): string {
  if (state === 'failed') {
    const { failedIndex, message } = target;
    return failedIndex === null ? message : `Index ${failedIndex} · ${message}`;
  }
  if (state === 'conflict') {
    return currentSha === null ? 'Deleted since this run' : 'Changed since this run';
  }
  const [before, after] = [target.beforeSha, target.afterSha].map(formatFingerprintPrefix);
  if (state === 'unchanged') {
    return before;
  }
  return state === 'applied' ? `${before} → ${after}` : `${after} → ${before}`;
}

export function TargetRow({ entry, onOpen }: TargetRowProps): ReactElement {
  const { state, target } = entry;
  const appearance = TARGET_APPEARANCE[state];
  const description = describeEntry(entry);
  return (
    <ListRow
      accessibilityLabel={`${target.fileName}, ${appearance.label}, ${description}`}
      title={target.fileName}
      truncate="middle"
      subtitle={description}
      subtitleVariant={state === 'failed' || state === 'conflict' ? 'caption' : 'code'}
      trailing={<Tag {...appearance} />}
      hasChevron
      onPress={target.status === 'failed' ? undefined : () => onOpen(target)}
    />
  );
}
