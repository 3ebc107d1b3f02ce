import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { ListRow } from '../layout/ListRow';
import type { IconName } from '../primitives/Icon';
import { Dialog } from './Dialog';
import { useCloseThenRun } from './useCloseThenRun';

export type MenuItem = {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Draws a divider above the item. */
  startsGroup?: boolean;
  /** Called after the menu's `onClose`. It may open another dialog or a system sheet. */
  onPress(): void;
};

type ActionMenuProps = { title: string; message?: string; items: MenuItem[]; onClose(): void };

export function ActionMenu({ title, message, items, onClose }: ActionMenuProps): ReactElement {
  const styles = useStyles();
  const closeThenRun = useCloseThenRun(onClose);

  return (
    <Dialog
      title={title}
      message={message}
      contentLayout="rows"
      onClose={onClose}
      footer={<Button variant="secondary" label="Cancel" onPress={onClose} />}
    >
      {items.map(
        ({ label, description, icon, isDestructive, isDisabled, startsGroup, onPress }) => (
          <Fragment key={label}>
            {startsGroup && <View style={styles.divider} />}
            <ListRow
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
          </Fragment>
        ),
      )}
    </Dialog>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: { minHeight: 50 },
  divider: { height: 1, marginVertical: spacing.xs, backgroundColor: colors.border },
}));
