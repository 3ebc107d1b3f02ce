import type { ReactElement } from 'react';
import type { Role } from '../../engine/schema/types';
import { ROLE_DESCRIPTIONS, ROLE_LABELS, ROLES } from '../../models/roles';
import { Card } from '../layout/Card';
import { ChoiceRow } from '../layout/ChoiceRow';

type RoleChooserProps = { selectedRole: Role; onSelect(role: Role): void };

export function RoleChooser({ selectedRole, onSelect }: RoleChooserProps): ReactElement {
  return (
    <Card>
      {ROLES.map(role => (
        <ChoiceRow
          key={role}
          role="radio"
          title={ROLE_LABELS[role]}
          subtitle={ROLE_DESCRIPTIONS[role]}
          isChecked={role === selectedRole}
          onPress={() => onSelect(role)}
        />
      ))}
    </Card>
  );
}
