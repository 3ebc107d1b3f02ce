import type { ReactElement } from 'react';
import type { EditorCommand } from '../../editor/messages';
import { EditorButton, type EditorButtonAppearance } from './EditorButton';
import { UndoButtons } from './UndoButtons';
import type { UndoHistory } from './UndoHistory';

type EditorActionsProps = {
  history: UndoHistory | undefined;
  isReadOnly: boolean;
  canFormat: boolean;
  appearance: EditorButtonAppearance;
  runCommand(command: EditorCommand): void;
};

export function EditorActions({
  history,
  isReadOnly,
  canFormat,
  appearance,
  runCommand,
}: EditorActionsProps): ReactElement {
  return (
    <>
      {!isReadOnly && history && <UndoButtons history={history} appearance={appearance} />}
      {!isReadOnly && (
        <EditorButton
          appearance={appearance}
          icon="format-indent-increase"
          label="Format"
          isDisabled={!canFormat}
          onPress={() => runCommand('format')}
        />
      )}
      <EditorButton
        appearance={appearance}
        icon="magnify"
        label="Find"
        onPress={() => runCommand('find')}
      />
    </>
  );
}
