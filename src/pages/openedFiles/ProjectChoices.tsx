import type { ReactElement } from 'react';
import { Card } from '../../Components/layout/Card';
import { ChoiceRow } from '../../Components/layout/ChoiceRow';
import { Text } from '../../Components/primitives/Text';
import { formatQuantity } from '../../models/formatCount';
import type { Project } from '../../models/project';

type ProjectChoicesProps = {
  projects: Project[];
  /** Null selects a new project. */
  selectedProjectId: string | null;
  onSelect(projectId: string | null): void;
};

export function ProjectChoices({
  projects,
  selectedProjectId,
  onSelect,
}: ProjectChoicesProps): ReactElement {
  return (
    <Card>
      <ChoiceRow
        role="radio"
        title="New project"
        isChecked={selectedProjectId === null}
        onPress={() => onSelect(null)}
      />
      {projects.map(({ id, name, payloadCount }) => (
        <ChoiceRow
          key={id}
          role="radio"
          title={name}
          truncate="middle"
          trailing={
            <Text variant="caption" color="textSecondary">
              {formatQuantity(payloadCount, 'payload')}
            </Text>
          }
          isChecked={id === selectedProjectId}
          onPress={() => onSelect(id)}
        />
      ))}
    </Card>
  );
}
