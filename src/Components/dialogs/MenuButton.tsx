import { useState, type ReactElement } from 'react';
import { IconButton } from '../controls/IconButton';
import type { IconName } from '../primitives/Icon';
import { ActionMenu, type MenuItem } from './ActionMenu';

type MenuButtonProps = { label: string; title: string; items: MenuItem[]; icon?: IconName };

/** An icon button that opens an ActionMenu. Not for the rows of a VirtualList, because it has state. */
export function MenuButton({
  label,
  title,
  items,
  icon = 'dots-vertical',
}: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionMenu title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
