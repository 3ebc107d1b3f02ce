import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { LIST_RENDERING_PROPS } from '../../../Components/layout/listRendering';
import { PAGE_CONTENT_STYLE } from '../../../Components/layout/PageScrollView';
import { getPayloadDraftKey } from '../../../models/editorDraft';
import type { Payload } from '../../../models/payload';
import { useAppSelector } from '../../../store/hooks';
import { selectDrafts } from '../../../store/state/draftsSlice';
import { selectFirstDetail } from '../../../store/state/navigationSlice';
import { useLayout } from '../../../theme/useLayout';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { PayloadListItem } from './PayloadListItem';
import type { PayloadSelection } from './usePayloadSelection';

type PayloadListProps = {
  payloads: Payload[];
  /** The search that `payloads` match. The list scrolls to its start when this changes. */
  query: string;
  showsAddresses: boolean;
  selection: PayloadSelection;
  header: ReactElement;
  emptyState: ReactElement;
  onOpenMenu(payload: Payload): void;
};

export function PayloadList({
  payloads,
  query,
  showsAddresses,
  selection,
  header,
  emptyState,
  onOpenMenu,
}: PayloadListProps): ReactElement {
  const { isSplit } = useLayout();
  const projectId = useProjectId();
  const openPayloadId = useAppSelector(state => {
    const detail = selectFirstDetail(state);
    return isSplit && detail?.kind === 'payloadEditor' ? detail.payloadId : null;
  });
  const draftKeys = useAppSelector(
    state =>
      selectDrafts(state)
        .filter(draft => draft.projectId === projectId)
        .map(draft => draft.draftKey),
    shallowEqual,
  );

  const listRef = useRef<FlashListRef<Payload>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      {...LIST_RENDERING_PROPS}
      data={payloads}
      keyExtractor={payload => payload.id}
      // A search replaces the rows, and must not scroll to follow one of them.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PAGE_CONTENT_STYLE}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <PayloadListItem
          payload={item}
          isFirst={index === 0}
          isLast={index === payloads.length - 1}
          isUnsaved={draftKeys.includes(getPayloadDraftKey(item.id))}
          showsAddress={showsAddresses}
          isOpen={item.id === openPayloadId}
          isChecked={selection.isActive ? selection.isSelected(item) : null}
          onToggle={selection.togglePayload}
          onOpenMenu={onOpenMenu}
        />
      )}
    />
  );
}
