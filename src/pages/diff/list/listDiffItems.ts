import type { DiffRow } from '../../../engine/diff/formatDiffRow';
import type { DiffCategory } from '../../../engine/diff/types';
import type { DiffImpact } from '../../../models/diffImpact';
import type { DiffFilter } from '../../../store/state/diffSlice';

export type DiffEntryItem = {
  kind: 'entry';
  row: DiffRow;
  entryIndex: number;
  isFirst: boolean;
  isLast: boolean;
};

export type DiffItem = { kind: 'heading'; title: string } | DiffEntryItem;

const GROUPS: { category: DiffCategory; title: string }[] = [
  { category: 'required', title: 'Required' },
  { category: 'type', title: 'Type' },
  { category: 'constraint', title: 'Constraint' },
];

/** Returns the entry indexes that `filter` selects. `impact` is null while it is unknown. */
export function filterEntries(
  rows: DiffRow[],
  filter: DiffFilter,
  impact: DiffImpact | null,
): number[] {
  return rows
    .map((_row, entryIndex) => entryIndex)
    .filter(entryIndex =>
      filter === 'affecting'
        ? impact?.[entryIndex] !== undefined
        : filter === 'all' || rows[entryIndex].direction === filter,
    );
}

/** Flattens the groups for a virtualized list. An empty group has no heading. */
export function listDiffItems(rows: DiffRow[], entryIndexes: number[]): DiffItem[] {
  return GROUPS.flatMap(({ category, title }) => {
    const groupIndexes = entryIndexes.filter(entryIndex => rows[entryIndex].category === category);
    const headings: DiffItem[] = groupIndexes.length === 0 ? [] : [{ kind: 'heading', title }];
    return headings.concat(
      groupIndexes.map((entryIndex, index) => ({
        kind: 'entry',
        row: rows[entryIndex],
        entryIndex,
        isFirst: index === 0,
        isLast: index === groupIndexes.length - 1,
      })),
    );
  });
}
