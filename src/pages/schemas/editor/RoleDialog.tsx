import type { ReactElement } from 'react';
import { RoleChooser } from '../../../Components/changes/RoleChooser';
import { Button } from '../../../Components/controls/Button';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { useSchemaOptions } from './useSchemaOptions';

export function RoleDialog({ onClose }: { onClose(): void }): ReactElement {
  const { role, setRole } = useSchemaOptions();
  return (
    <Dialog
      title="Role"
      message="Who writes the payloads decides which changes are breaking."
      onClose={onClose}
      footer={<Button variant="secondary" label="Done" onPress={onClose} />}
    >
      <RoleChooser selectedRole={role} onSelect={setRole} />
    </Dialog>
  );
}
