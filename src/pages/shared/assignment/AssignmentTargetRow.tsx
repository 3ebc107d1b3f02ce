import type { ReactElement } from 'react';
import { ListRow } from '../../../Components/layout/ListRow';
import { OperationRow } from '../../../Components/operations/OperationRow';
import { Text } from '../../../Components/primitives/Text';
import { formatAssignedBody, formatAssignment } from '../../../models/formatAddress';
import type { AssignmentTarget } from './listAssignmentTargets';

type AssignmentTargetRowProps = { target: AssignmentTarget; isCurrent: boolean; onPress(): void };

export function AssignmentTargetRow({
  target: { assignment, subject, onlySide },
  isCurrent,
  onPress,
}: AssignmentTargetRowProps): ReactElement {
  const subtitle = [isCurrent && 'Current assignment', onlySide && `Only in the ${onlySide}`]
    .filter(Boolean)
    .join(' · ');
  const rowProps = {
    accessibilityLabel: [formatAssignment(assignment), subtitle].filter(Boolean).join(', '),
    subtitle,
    isSelected: isCurrent,
    onPress,
  };
  const bodyLabel = formatAssignedBody(assignment);
  return typeof subject === 'string' ? (
    <ListRow
      {...rowProps}
      title={subject}
      titleVariant="code"
      trailing={
        <Text variant="caption" color="textSecondary">
          {bodyLabel}
        </Text>
      }
    />
  ) : (
    <OperationRow {...rowProps} operation={subject} countText={bodyLabel} hasChevron={false} />
  );
}
