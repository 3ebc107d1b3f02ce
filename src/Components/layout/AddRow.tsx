import type { ReactElement } from 'react';
import { ListRow } from './ListRow';

type AddRowProps = { title: string; subtitle?: string; onPress(): void };

/** A row of a card that adds an item to it. */
export function AddRow(props: AddRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      icon="plus"
      iconColor="accent"
      titleVariant="bodyStrong"
      titleColor="accent"
      accessibilityLabel={props.title}
    />
  );
}
