import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Dialog } from './Dialog';
import { useCloseThenRun } from './useCloseThenRun';

export type MenuItem = {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Called after the menu's `onClose`. It may open another dialog or a system sheet. */
  onPress(): void;
};

type ActionMenuProps = { title: string; message?: string; items: MenuItem[]; onClose(): void };

export function ActionMenu({ title, message, items, onClose }: ActionMenuProps): ReactElement {
  const closeThenRun = useCloseThenRun(onClose);

  return (
    <Dialog
      title={title}
      message={message}
      contentLayout="rows"
      onClose={onClose}
      footer={<Button variant="secondary" label="Cancel" onPress={onClose} />}
    >
      {items.map(({ label, description, icon, isDestructive, isDisabled, onPress }) => (
        <ListRow
          key={label}
          accessibilityLabel={label}
          title={label}
          titleColor={isDestructive ? 'regression' : 'text'}
          subtitle={description}
          icon={icon}
          iconColor={isDestructive ? 'regression' : 'accent'}
          isDisabled={isDisabled}
          onPress={() => closeThenRun(onPress)}
          style={styles.item}
        />
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({ item: { minHeight: 50 } });
