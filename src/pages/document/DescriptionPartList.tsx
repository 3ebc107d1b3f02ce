import { type ReactElement, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../Components/controls/SearchField';
import { EmptyState } from '../../Components/feedback/EmptyState';
import { LoadingState } from '../../Components/feedback/LoadingState';
import { CardSectionList } from '../../Components/layout/CardSectionList';
import { SectionHeading } from '../../Components/layout/SectionHeading';
import type { ListHandle } from '../../Components/list/useListScrolling';
import { listApiGroups, selectGroup } from '../../engine/outline/rows/listApiGroups';
import type { OutlineGroupName } from '../../engine/outline/rows/types';
import type { SchemaSide } from '../../engine/schema/types';
import { clipText } from '../../engine/text/clipText';
import type { SchemaPairReference } from '../../models/schema';
import { apiOutlineQuery } from '../../store/api/apiQueries';
import { PAGE_PADDING } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { GROUP_LABELS, OutlineGroupChips } from '../shared/outline/OutlineGroupChips';
import { QueryErrorState } from '../shared/queries/QueryErrorState';
import { useQuery } from '../shared/queries/useQuery';
import { DescriptionPartRow } from './DescriptionPartRow';

type DescriptionPartListProps = {
  reference: SchemaPairReference;
  side: SchemaSide;
  onOpen(pointer: string): void;
};

const MAX_TITLE_LENGTH = 80;

/** The operations, webhooks and components of one saved side, to open the text of one. */
export function DescriptionPartList({
  reference,
  side,
  onOpen,
}: DescriptionPartListProps): ReactElement {
  const { isShort } = useLayout();
  const query = useQuery(apiOutlineQuery, { reference, side });
  const [searchText, setSearchText] = useState('');
  const [groupName, setGroupName] = useState<OutlineGroupName | null>(null);
  const deferredText = useDeferredValue(searchText);
  const outline = query.status === 'ready' ? query.value : null;
  const groups = useMemo(
    () => (outline === null ? [] : listApiGroups(outline, deferredText)),
    [outline, deferredText],
  );
  const group = selectGroup(groups, groupName);
  const sections = useMemo(() => (group ? [group] : []), [group]);
  const listRef = useRef<ListHandle>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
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
      <OutlineGroupChips
        groups={groups.map(({ name, items }) => ({ name, count: items.length }))}
        selectedName={group.name}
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
        renderHeading={({ name }) => (
          <SectionHeading
            isFirst
            title={clipText(outline.title ?? GROUP_LABELS[name], MAX_TITLE_LENGTH)}
          />
        )}
        renderRow={item => <DescriptionPartRow item={item} onOpen={onOpen} />}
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
