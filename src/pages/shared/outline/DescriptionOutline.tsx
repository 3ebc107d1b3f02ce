import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChips } from '../../../Components/controls/FilterChips';
import { SearchField } from '../../../Components/controls/SearchField';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { CardSectionList, type Entry } from '../../../Components/layout/CardSectionList';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import type { SchemaSide } from '../../../engine/schema/types';
import { clipText } from '../../../engine/text/clipText';
import type { SchemaPairReference } from '../../../models/schema';
import { apiOutlineQuery } from '../../../store/api/apiQueries';
import { PAGE_PADDING } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { QueryErrorState } from '../queries/QueryErrorState';
import { useQuery } from '../queries/useQuery';
import { listOutlineGroups, type OutlineGroup, type OutlineGroupName } from './listOutlineGroups';
import { OutlineRow } from './OutlineRow';

type DescriptionOutlineProps = {
  /** Null postpones the query. */
  reference: SchemaPairReference | null;
  side: SchemaSide;
  selectedPointer?: string;
  onOpen(pointer: string): void;
};

const MAX_TITLE_LENGTH = 80;

/** The operations, webhooks and components of one side, with search. */
export function DescriptionOutline({
  reference,
  side,
  selectedPointer,
  onOpen,
}: DescriptionOutlineProps): ReactElement {
  const { isShort } = useLayout();
  const query = useQuery(apiOutlineQuery, reference && { reference, side });
  const [searchText, setSearchText] = useState('');
  const [groupName, setGroupName] = useState<OutlineGroupName | null>(null);
  const deferredText = useDeferredValue(searchText);
  const outline = query.status === 'ready' ? query.value : null;
  const groups = useMemo(
    () => (outline === null ? [] : listOutlineGroups(outline, deferredText)),
    [outline, deferredText],
  );
  // Until the user chooses a group, a search shows the first one that has a match.
  const group =
    groups.find(({ value }) => value === groupName) ??
    groups.find(({ items }) => items.length > 0) ??
    groups.at(0);
  const sections = useMemo(() => (group ? [group] : []), [group]);
  const listRef = useRef<FlashListRef<Entry<OutlineGroup>>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [group]);

  if (query.status === 'loading') {
    return <LoadingState label="Reading the description" />;
  }
  if (query.status === 'error') {
    return <QueryErrorState title="The operations could not be listed" query={query} />;
  }
  if (outline === null || group === undefined) {
    return (
      <EmptyState
        icon="api-off"
        title="No operations"
        message={
          outline === null
            ? 'This description cannot be read. Its status in Schema Bay says why.'
            : 'This description has no paths, webhooks or components.'
        }
      />
    );
  }

  const controls = (
    <>
      <SearchField label="Search the description" value={searchText} onChangeText={setSearchText} />
      <FilterChips<OutlineGroupName>
        label="Show"
        chips={groups}
        selectedValue={group.value}
        onSelect={setGroupName}
      />
    </>
  );
  const hasOtherMatches = groups.some(({ items }) => items.length > 0);
  return (
    <>
      {!isShort && <View style={styles.controls}>{controls}</View>}
      <CardSectionList
        scrollProps={{ ref: listRef }}
        sections={sections}
        header={isShort ? controls : undefined}
        renderHeading={({ label }) => (
          <SectionHeading isFirst title={clipText(outline.title ?? label, MAX_TITLE_LENGTH)} />
        )}
        renderRow={item => (
          <OutlineRow item={item} selectedPointer={selectedPointer} onOpen={onOpen} />
        )}
        emptyState={
          <EmptyState
            isInline
            icon="magnify"
            tone="neutral"
            title="No matches"
            message={
              hasOtherMatches
                ? 'Another group above has matches.'
                : 'Search for a method, a path, a summary or a component.'
            }
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: PAGE_PADDING } });
