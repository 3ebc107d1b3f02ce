import type { ReactElement } from 'react';
import { EditorButton, type EditorButtonAppearance } from './EditorButton';
import type { UndoHistory } from './UndoHistory';

type UndoButtonsProps = { history: UndoHistory; appearance?: EditorButtonAppearance };

/** Two buttons for the parent's row. */
export function UndoButtons({ history, appearance = 'icon' }: UndoButtonsProps): ReactElement {
  return (
    <>
      <EditorButton
        appearance={appearance}
        icon="undo"
        label="Undo"
        isDisabled={!history.canUndo}
        onPress={() => history.undo()}
      />
      <EditorButton
        appearance={appearance}
        icon="redo"
        label="Redo"
        isDisabled={!history.canRedo}
        onPress={() => history.redo()}
      />
    </>
  );
}
