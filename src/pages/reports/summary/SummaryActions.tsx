import type { ReactElement } from 'react';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { usePromoteCandidate } from '../../shared/promotion/usePromoteCandidate';
import { NoteRow } from './NoteRow';

export function SummaryActions({ note }: { note: string }): ReactElement {
  const { label, description, icon, isDisabled, start, dialog } = usePromoteCandidate();
  return (
    <>
      <Card>
        <NoteRow note={note} />
        <ListRow
          icon={icon}
          iconColor="accent"
          title={label}
          subtitle={description}
          accessibilityLabel={label}
          isDisabled={isDisabled}
          hasChevron
          onPress={start}
        />
      </Card>
      {dialog}
    </>
  );
}
