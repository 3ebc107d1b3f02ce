import { useState, type ReactElement } from 'react';
import { Card } from '../../../../Components/layout/Card';
import { ListRow } from '../../../../Components/layout/ListRow';
import { SectionHeading } from '../../../../Components/layout/SectionHeading';
import type { FieldPointer } from '../../../../engine/recipe/types';
import { formatCount } from '../../../../models/formatCount';
import { MappingRow } from './MappingRow';
import type { MappingEntry } from './mappings';

type MappingCardProps = {
  title: string;
  field: FieldPointer;
  entries: MappingEntry[];
  onPress(entry: MappingEntry): void;
};

const PAGE_SIZE = 20;

export function MappingCard({
  title,
  field,
  entries,
  onPress,
}: MappingCardProps): ReactElement | null {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={title} />
      <Card>
        {entries.slice(0, shownCount).map(entry => (
          <MappingRow key={entry.from} field={field} entry={entry} onPress={() => onPress(entry)} />
        ))}
        {entries.length > shownCount && (
          <ListRow
            title={`Show more (${formatCount(entries.length - shownCount)} left)`}
            titleVariant="bodyStrong"
            titleColor="accent"
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </>
  );
}
