import type { ReactElement } from 'react';
import { formatFingerprintPrefix } from '../../../Components/formatters/formatFingerprint';
import { ListRow } from '../../../Components/layout/ListRow';
import { Tag } from '../../../Components/primitives/Tag';
import { capitalize } from '../../../engine/text/capitalize';
import type { ChangedPatchTarget, ClassifiedTarget } from '../../../models/patchRun';
import { describeUndecidedValue, formatPosition, type SourceKind } from '../common/describeSource';
import { TARGET_APPEARANCE } from '../common/targetAppearance';

type TargetRowProps = {
  kind: SourceKind;
  entry: ClassifiedTarget;
  onOpen(target: ChangedPatchTarget): void;
};

function describeEntry(kind: SourceKind, { state, target, currentSha }: ClassifiedTarget): string {
  if (state === 'failed') {
    const { failedIndex, message } = target;
    return failedIndex === null
      ? message
      : `${capitalize(formatPosition(kind, failedIndex))} · ${message}`;
  }
  if (target.undecided) {
    return `Step ${target.undecided.stepIndex + 1} · ${describeUndecidedValue(target.undecided)}`;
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

export function TargetRow({ kind, entry, onOpen }: TargetRowProps): ReactElement {
  const { state, target } = entry;
  const appearance = TARGET_APPEARANCE[state];
  const description = describeEntry(kind, entry);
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
