import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { CardSegment } from '../../Components/CardSegment';
import { PAGE_CONTENT_STYLE } from '../../Components/PageScrollView';
import type { Payload } from '../../models/payload';
import { selectDrafts } from '../../store/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFirstDetail, showDetail } from '../../store/navigation/navigationSlice';
import { useLayout } from '../../theme/useLayout';
import { useWorkspace } from '../hooks/useWorkspace';
import { PayloadCheckboxRow, PayloadRow } from './PayloadRow';
import type { PayloadSelection } from './usePayloadSelection';

type PayloadListProps = {
  payloads: Payload[];
  selection: PayloadSelection;
  header: ReactElement;
  emptyState: ReactElement;
  onOpenMenu(payload: Payload): void;
};

export function PayloadList({
  payloads,
  selection,
  header,
  emptyState,
  onOpenMenu,
}: PayloadListProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isSplit } = useLayout();
  const projectId = useWorkspace().project.id;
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

  function renderRow(payload: Payload): ReactElement {
    const rowProps = { payload, isUnsaved: draftKeys.includes(`payload:${payload.id}`) };
    const togglePayload = (): void => selection.togglePayload(payload);
    return selection.isActive ? (
      <PayloadCheckboxRow
        {...rowProps}
        isChecked={selection.isSelected(payload)}
        onPress={togglePayload}
      />
    ) : (
      <PayloadRow
        {...rowProps}
        isOpen={payload.id === openPayloadId}
        onPress={() => dispatch(showDetail({ kind: 'payloadEditor', payloadId: payload.id }))}
        onLongPress={togglePayload}
        onOpenMenu={() => onOpenMenu(payload)}
      />
    );
  }

  return (
    <FlashList
      data={payloads}
      keyExtractor={payload => payload.id}
      // A search replaces the rows, and must not scroll to follow one of them.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PAGE_CONTENT_STYLE}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === payloads.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}
