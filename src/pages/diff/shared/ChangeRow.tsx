import { memo, type ReactElement } from 'react';
import { Row } from '../../../Components/layout/Row';
import { CheckboxRow } from '../../shared/selection/CheckboxRow';
import { ChangeTexts } from './ChangeTexts';
import { describeChange } from './describeChange';
import { describeReach } from './describeReach';
import { type Change, isSelectable } from './listChanges';
import type { ObservedDiff } from './useObservedDiff';

type ChangeRowProps = {
  change: Change;
  diff: ObservedDiff;
  isSelected: boolean;
  /** Set during a selection, when the row is a checkbox. */
  isChecked?: boolean;
  onOpen?(change: Change): void;
  /** A long press calls it too, which starts a selection. */
  onToggle?(identity: string): void;
};

export const ChangeRow = memo(function ChangeRow({
  change,
  diff,
  isSelected,
  isChecked,
  onOpen,
  onToggle,
}: ChangeRowProps): ReactElement {
  const reach = describeReach(change, diff);
  const accessibilityLabel = describeChange(change, reach.text);
  const texts = <ChangeTexts change={change} reach={reach} />;
  const toggleChange = (): void => onToggle?.(change.row.identity);

  if (isChecked !== undefined) {
    return (
      <CheckboxRow
        accessibilityLabel={accessibilityLabel}
        isChecked={isChecked}
        isDisabled={!isSelectable(change)}
        onPress={toggleChange}
      >
        {texts}
      </CheckboxRow>
    );
  }
  return (
    <Row
      accessibilityLabel={accessibilityLabel}
      isSelected={isSelected}
      onPress={onOpen && (() => onOpen(change))}
      onLongPress={onToggle && isSelectable(change) ? toggleChange : undefined}
    >
      {texts}
    </Row>
  );
});
