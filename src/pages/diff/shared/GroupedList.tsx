import { useMemo, type ReactElement } from 'react';
import { CardSectionList } from '../../../Components/layout/CardSectionList';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import type { ScrollProps } from '../../../Components/list/useListScrolling';
import { getOrInsert } from '../../../engine/collections';

type Group<Row> = { title: string; items: Row[] };

export type GroupedListProps<Row> = {
  rows: Row[];
  /** Must not change between renders. */
  getGroupTitle(row: Row): string;
  renderRow(row: Row): ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  scrollProps?: ScrollProps;
  revealedItem?: Row;
};

function groupRows<Row>(rows: Row[], getGroupTitle: (row: Row) => string): Group<Row>[] {
  const rowsByTitle = new Map<string, Row[]>();
  rows.forEach(row => getOrInsert(rowsByTitle, getGroupTitle(row), () => []).push(row));
  return Array.from(rowsByTitle, ([title, items]) => ({ title, items }));
}

/** One card for each title, in the order of `rows`. */
export function GroupedList<Row>({
  rows,
  getGroupTitle,
  ...listProps
}: GroupedListProps<Row>): ReactElement {
  const groups = useMemo(() => groupRows(rows, getGroupTitle), [rows, getGroupTitle]);
  const hasHeader = listProps.header !== undefined;
  return (
    <CardSectionList
      hasTallRows
      sections={groups}
      renderHeading={group => (
        <SectionHeading title={group.title} isFirst={!hasHeader && group === groups[0]} />
      )}
      {...listProps}
    />
  );
}
