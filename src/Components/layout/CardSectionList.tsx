import { type ReactElement, type ReactNode, useMemo } from 'react';
import type { ScrollProps } from '../list/useListScrolling';
import { useRevealRow } from '../list/useRevealRow';
import { MIN_TALL_ROW_HEIGHT, VirtualList } from '../list/VirtualList';
import { CardSegment } from './CardSegment';
import { PAGE_CONTENT_STYLE } from './PageScrollView';

type Section = { items: unknown[] };

type CardSectionListProps<SectionType extends Section> = {
  /** A section without items is left out. */
  sections: SectionType[];
  renderHeading(section: SectionType): ReactElement;
  renderRow(item: SectionType['items'][number]): ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  scrollProps?: ScrollProps;
  /** Is scrolled into view when it changes. It needs `scrollProps`. */
  revealedItem?: SectionType['items'][number];
  /** For rows of several lines, of which few fit the screen. */
  hasTallRows?: boolean;
};

/** `itemIndex` is null for the section's heading. */
type Entry<SectionType> = { section: SectionType; itemIndex: number | null };

/** A virtualized list in which each section is a heading and one card. Its rows have no state. */
export function CardSectionList<SectionType extends Section>({
  sections,
  renderHeading,
  renderRow,
  header,
  footer,
  emptyState,
  scrollProps,
  revealedItem,
  hasTallRows = false,
}: CardSectionListProps<SectionType>): ReactElement {
  const entries = useMemo(
    () =>
      sections
        .filter(({ items }) => items.length > 0)
        .flatMap((section): Entry<SectionType>[] => [
          { section, itemIndex: null },
          ...section.items.map((_item, itemIndex) => ({ section, itemIndex })),
        ]),
    [sections],
  );
  const revealedIndex = useMemo(
    () =>
      entries.findIndex(
        ({ section, itemIndex }) => itemIndex !== null && section.items[itemIndex] === revealedItem,
      ),
    [entries, revealedItem],
  );
  useRevealRow(scrollProps?.ref, revealedIndex);

  return (
    <VirtualList
      {...scrollProps}
      data={entries}
      minRowHeight={hasTallRows ? MIN_TALL_ROW_HEIGHT : undefined}
      renderItem={({ item: { section, itemIndex } }) =>
        itemIndex === null ? (
          renderHeading(section)
        ) : (
          <CardSegment isFirst={itemIndex === 0} isLast={itemIndex === section.items.length - 1}>
            {renderRow(section.items[itemIndex])}
          </CardSegment>
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={PAGE_CONTENT_STYLE}
    />
  );
}
