import type { ReactElement } from 'react';
import { IconButton } from '../controls/IconButton';
import { Icon, type IconName } from '../primitives/Icon';
import { EditorKey } from './EditorKey';

/** A `key` is for the row above the keyboard, and an `icon` for a bar. */
export type EditorButtonAppearance = 'key' | 'icon';

type EditorButtonProps = {
  appearance: EditorButtonAppearance;
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
};

export function EditorButton({ appearance, icon, ...props }: EditorButtonProps): ReactElement {
  return appearance === 'key' ? (
    <EditorKey {...props}>
      <Icon name={icon} color="text" />
    </EditorKey>
  ) : (
    <IconButton {...props} icon={icon} size={20} />
  );
}
