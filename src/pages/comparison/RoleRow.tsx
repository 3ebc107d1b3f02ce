import { useState, type ReactElement } from 'react';
import { RoleChooser } from '../../Components/changes/RoleChooser';
import { Button } from '../../Components/controls/Button';
import { Dialog } from '../../Components/dialogs/Dialog';
import { ListRow } from '../../Components/layout/ListRow';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../models/roles';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectComparison, setComparedRole } from '../../store/state/comparisonSlice';

/** The role of two plain schemas. */
export function RoleRow(): ReactElement {
  const dispatch = useAppDispatch();
  const role = useAppSelector(state => selectComparison(state).role);
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        icon="swap-horizontal"
        title={`Role: ${ROLE_LABELS[role]}`}
        subtitle={ROLE_DESCRIPTIONS[role]}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title="Role"
          message="It decides which changes break. You can change it later in Schema Bay."
          onClose={closeDialog}
          footer={<Button variant="secondary" label="Done" onPress={closeDialog} />}
        >
          <RoleChooser selectedRole={role} onSelect={value => dispatch(setComparedRole(value))} />
        </Dialog>
      )}
    </>
  );
}
