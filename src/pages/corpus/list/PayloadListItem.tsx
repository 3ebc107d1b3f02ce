import { memo, type ReactElement } from 'react';
import { CardSegment } from '../../../Components/layout/CardSegment';
import type { Payload } from '../../../models/payload';
import { useAppDispatch } from '../../../store/hooks';
import { showDetail } from '../../../store/state/navigationSlice';
import { PayloadCheckboxRow, PayloadRow } from './PayloadRow';

type PayloadListItemProps = {
  payload: Payload;
  isFirst: boolean;
  isLast: boolean;
  isUnsaved: boolean;
  showsAddress: boolean;
  isOpen: boolean;
  /** Null outside a selection. */
  isChecked: boolean | null;
  onToggle(payload: Payload): void;
  onOpenMenu(payload: Payload): void;
};

export const PayloadListItem = memo(function PayloadListItem({
  payload,
  isFirst,
  isLast,
  isUnsaved,
  showsAddress,
  isOpen,
  isChecked,
  onToggle,
  onOpenMenu,
}: PayloadListItemProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {isChecked === null ? (
        <PayloadRow
          payload={payload}
          isUnsaved={isUnsaved}
          showsAddress={showsAddress}
          isOpen={isOpen}
          onPress={() => dispatch(showDetail({ kind: 'payloadEditor', payloadId: payload.id }))}
          onLongPress={() => onToggle(payload)}
          onOpenMenu={() => onOpenMenu(payload)}
        />
      ) : (
        <PayloadCheckboxRow
          payload={payload}
          isUnsaved={isUnsaved}
          showsAddress={showsAddress}
          isChecked={isChecked}
          onPress={() => onToggle(payload)}
        />
      )}
    </CardSegment>
  );
});
