import type { ReactElement } from 'react';
import { FilterChips } from '../../../Components/controls/FilterChips';
import type { OutlineGroupName } from '../../../engine/outline/rows/types';

type OutlineGroupChipsProps = {
  groups: { name: OutlineGroupName; count: number }[];
  selectedName: OutlineGroupName | null;
  onSelect(name: OutlineGroupName): void;
};

export const GROUP_LABELS: Record<OutlineGroupName, string> = {
  operations: 'Operations',
  failClosed: 'Fail closed',
  webhooks: 'Webhooks',
  components: 'Components',
  fields: 'Fields',
};

export function OutlineGroupChips({
  groups,
  selectedName,
  onSelect,
}: OutlineGroupChipsProps): ReactElement {
  return (
    <FilterChips
      label="Show"
      chips={groups.map(({ name, count }) => ({
        value: name,
        label: GROUP_LABELS[name],
        count,
        tone: name === 'failClosed' ? 'warning' : undefined,
      }))}
      selectedValue={selectedName}
      onSelect={onSelect}
    />
  );
}
