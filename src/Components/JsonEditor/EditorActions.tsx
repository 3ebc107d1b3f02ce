import type { ReactElement } from 'react';
import type { EditorCommand, EditorStatus } from '../../editor/messages';
import { IconButton } from '../controls/IconButton';
import { Icon, type IconName } from '../primitives/Icon';
import { EditorKey } from './EditorKey';

type EditorAction = { command: EditorCommand; label: string; icon: IconName; isDisabled?: boolean };

type EditorActionsProps = {
  status: EditorStatus;
  isReadOnly: boolean;
  canFormat: boolean;
  appearance: 'key' | 'icon';
  runCommand(command: EditorCommand): void;
};

const FIND_ACTION: EditorAction = { command: 'find', label: 'Find', icon: 'magnify' };

export function EditorActions({
  status,
  isReadOnly,
  canFormat,
  appearance,
  runCommand,
}: EditorActionsProps): ReactElement[] {
  const actions: EditorAction[] = isReadOnly
    ? [FIND_ACTION]
    : [
        { command: 'undo', label: 'Undo', icon: 'undo', isDisabled: !status.canUndo },
        { command: 'redo', label: 'Redo', icon: 'redo', isDisabled: !status.canRedo },
        {
          command: 'format',
          label: 'Format',
          icon: 'format-indent-increase',
          isDisabled: !canFormat,
        },
        FIND_ACTION,
      ];

  return actions.map(({ command, label, icon, isDisabled }) => {
    const buttonProps = { label, isDisabled, onPress: () => runCommand(command) };
    return appearance === 'key' ? (
      <EditorKey key={command} {...buttonProps}>
        <Icon name={icon} color="text" />
      </EditorKey>
    ) : (
      <IconButton key={command} {...buttonProps} icon={icon} size={20} />
    );
  });
}
