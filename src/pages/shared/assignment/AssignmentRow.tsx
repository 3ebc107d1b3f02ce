import { type ReactElement, useState } from 'react';
import { ListRow } from '../../../Components/layout/ListRow';
import type { Assignment } from '../../../engine/api/types';
import { formatAssignment } from '../../../models/formatAddress';
import { AssignmentDialog } from './AssignmentDialog';
import { getTargetKey } from './listAssignmentTargets';

type AssignmentRowProps = {
  assignment: Assignment | null;
  onChange(assignment: Assignment | null): void;
};

/** Chooses the body that describes every payload of a file that names no calls. */
export function AssignmentRow({ assignment, onChange }: AssignmentRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="link-variant"
        iconColor="accent"
        title={assignment === null ? 'Choose an operation' : formatAssignment(assignment)}
        titleColor={assignment === null ? 'accent' : 'text'}
        subtitle={assignment === null ? 'Only a HAR file names its calls' : undefined}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AssignmentDialog
          title="Assign the file"
          message="Choose the body that describes its payloads."
          currentKey={assignment && getTargetKey(assignment)}
          canClear={false}
          onAssign={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
