import type { ReactElement } from 'react';
import { ListRow } from '../../../Components/layout/ListRow';

type AddRowProps = { title: string; onPress(): void };

/** The last row of a card, which adds another. */
export function AddRow(props: AddRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      icon="plus"
      iconColor="accent"
      titleVariant="bodyStrong"
      titleColor="accent"
    />
  );
}
