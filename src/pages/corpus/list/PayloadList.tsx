import { type ReactElement, useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { PAGE_CONTENT_STYLE } from '../../../Components/layout/PageScrollView';
import type { ListHandle } from '../../../Components/list/useListScrolling';
import { VirtualList } from '../../../Components/list/VirtualList';
import { getPayloadDraftKey } from '../../../models/editorDraft';
import type { Payload } from '../../../models/payload';
import { useAppSelector } from '../../../store/hooks';
import { selectCorpusFilter } from '../../../store/state/corpusSlice';
import { selectDrafts } from '../../../store/state/draftsSlice';
import { selectSearchText } from '../../../store/state/searchSlice';
import { useDefaultDetail } from '../../shared/frames/useDefaultDetail';
import { useDefaultPayloadId } from '../../shared/payloadList/useDefaultPayloadId';
import type { PayloadSelection } from '../../shared/payloadList/usePayloadSelection';
import { useIsApiProject } from '../../shared/queries/useIsApiProject';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { selectOriginals, selectPayloadMatches } from './corpusSelectors';
import { PayloadListItem } from './PayloadListItem';
import { useSummaryLoader } from './useSummaryLoader';

type PayloadListProps = {
  payloads: Payload[];
  selection: PayloadSelection;
  header: ReactElement;
  emptyState: ReactElement;
  onOpenMenu(payload: Payload): void;
};

/** The name and the identifying values. */
const MIN_ROW_HEIGHT = 62;

/** The page's header, its tabs, the search, the chips and the bottom bar. */
const RESERVED_HEIGHT = 240;

export function PayloadList({
  payloads,
  selection,
  header,
  emptyState,
  onOpenMenu,
}: PayloadListProps): ReactElement {
  const projectId = useProjectId();
  const defaultId = useDefaultPayloadId('corpus', payloads.at(0)?.id);
  const detail = useDefaultDetail(
    defaultId === undefined ? undefined : { kind: 'payloadEditor', payloadId: defaultId },
  );
  const openPayloadId = detail?.kind === 'payloadEditor' ? detail.payloadId : null;
  const draftKeys = useAppSelector(
    state =>
      selectDrafts(state)
        .filter(draft => draft.projectId === projectId)
        .map(draft => draft.draftKey),
    shallowEqual,
  );

  const isApi = useIsApiProject() === true;
  const matches = useAppSelector(selectPayloadMatches);
  const originals = useAppSelector(selectOriginals);
  const filter = useAppSelector(selectCorpusFilter);
  const searchText = useAppSelector(state => selectSearchText(state, 'corpus'));
  const loadSummaries = useSummaryLoader(payloads);

  const listRef = useRef<ListHandle>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter, searchText]);

  return (
    <VirtualList
      ref={listRef}
      data={payloads}
      minRowHeight={MIN_ROW_HEIGHT}
      reservedHeight={RESERVED_HEIGHT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onVisibleIndexesChange={loadSummaries}
      contentContainerStyle={PAGE_CONTENT_STYLE}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <PayloadListItem
          payload={item}
          match={matches?.get(item.id) ?? null}
          originalName={originals.get(item)?.fileName ?? null}
          isFirst={index === 0}
          isLast={index === payloads.length - 1}
          isUnsaved={draftKeys.includes(getPayloadDraftKey(item.id))}
          showsAddress={isApi}
          isOpen={item.id === openPayloadId}
          isChecked={selection.isActive ? selection.isSelected(item.id) : null}
          onToggle={selection.togglePayload}
          onOpenMenu={onOpenMenu}
        />
      )}
    />
  );
}
