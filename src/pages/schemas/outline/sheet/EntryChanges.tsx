import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { LinkButton } from '../../../../Components/controls/LinkButton';
import { CardSegment } from '../../../../Components/layout/CardSegment';
import { formatQuantity } from '../../../../models/formatCount';
import { ChangeRow } from '../../../diff/shared/ChangeRow';
import type { Change } from '../../../diff/shared/listChanges';
import type { ObservedDiff } from '../../../diff/shared/useObservedDiff';

type EntryChangesProps = { changes: Change[]; diff: ObservedDiff; onOpen(change: Change): void };

/** The sheet is not virtualized, so it lists the changes a few at a time. */
const FIRST_COUNT = 2;
const FURTHER_COUNT = 20;

export function EntryChanges({ changes, diff, onOpen }: EntryChangesProps): ReactElement | null {
  const [shownCount, setShownCount] = useState(FIRST_COUNT);
  const shownChanges = changes.slice(0, shownCount);
  if (changes.length === 0) {
    return null;
  }
  return (
    <View>
      {shownChanges.map((change, index) => (
        <CardSegment
          key={change.rowIndex}
          isFirst={index === 0}
          isLast={index === shownChanges.length - 1}
        >
          <ChangeRow change={change} diff={diff} isSelected={false} onOpen={onOpen} />
        </CardSegment>
      ))}
      {changes.length > shownCount && (
        <LinkButton
          label={formatQuantity(changes.length - shownCount, 'more change')}
          onPress={() => setShownCount(shownCount + FURTHER_COUNT)}
        />
      )}
    </View>
  );
}
