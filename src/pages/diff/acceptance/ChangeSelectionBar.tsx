import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { ButtonRow, MIN_TEXT_BUTTON_WIDTH } from '../../../Components/controls/ButtonRow';
import { useIsKeyboardVisible } from '../../../Components/hooks/useIsKeyboardVisible';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { formatCount } from '../../../models/formatCount';
import { SelectionSummary } from '../../shared/selection/SelectionSummary';
import type { Selection } from '../../shared/selection/useSelection';
import { type Change, isSelectable } from '../shared/listChanges';
import { useAcceptanceDialogs } from './useAcceptanceDialogs';

/** `changes` are all of the diff's, because a filter can hide selected ones. */
type ChangeSelectionBarProps = { changes: Change[]; selection: Selection };

function formatLabel(verb: string, changes: Change[]): string {
  return changes.length === 0 ? verb : `${verb} ${formatCount(changes.length)}`;
}

export function ChangeSelectionBar({ changes, selection }: ChangeSelectionBarProps): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  const { askToAccept, askToWithdraw, dialog } = useAcceptanceDialogs(selection.endSelection);
  const selected = changes.filter(
    change => isSelectable(change) && selection.selectedIds.has(change.row.identity),
  );
  const acceptable = selected.filter(change => change.canAccept);
  const withdrawable = selected.filter(({ state }) => state.status !== 'open');

  const bar = (
    <BottomActionBar>
      <View>
        <SelectionSummary
          selection={selection}
          selectedCount={selected.length}
          hiddenCount={selected.length - selection.listedCount}
        />
        <ButtonRow minButtonWidth={MIN_TEXT_BUTTON_WIDTH}>
          {withdrawable.length === 0 ? (
            <Button variant="secondary" label="Cancel" onPress={selection.endSelection} />
          ) : (
            <Button
              variant="secondary"
              label={formatLabel('Withdraw', withdrawable)}
              onPress={() => askToWithdraw(withdrawable)}
            />
          )}
          <Button
            label={formatLabel('Accept', acceptable)}
            isDisabled={acceptable.length === 0}
            onPress={() => askToAccept(acceptable)}
          />
        </ButtonRow>
      </View>
    </BottomActionBar>
  );
  return (
    <>
      {!isKeyboardVisible && bar}
      {dialog}
    </>
  );
}
