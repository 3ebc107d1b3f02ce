import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { ButtonRow } from '../../../Components/controls/ButtonRow';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { formatPointer } from '../../../engine/pointer/formatPointer';
import { parseArrayIndex, parsePointer } from '../../../engine/pointer/parsePointer';
import type { EvidenceError } from '../../../engine/replay/types';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail } from '../../../store/state/navigationSlice';
import { useLayout } from '../../../theme/useLayout';
import { useAssignPayloads } from '../../shared/assignment/useAssignPayloads';
import type { ReplayedPayload } from './useReplayedPayload';

/** In a narrow window, the two buttons share a row only without their icons. */
const MIN_BUTTON_WIDTHS = { withIcon: 156, withoutIcon: 132 };

type EvidenceActionBarProps = {
  payload: ReplayedPayload;
  draftableError: EvidenceError | undefined;
  onDraftStep(error: EvidenceError): void;
};

/** After an edit, an array index can refer to another item, so the pointer ends before the first. */
function getRevealedPointer(pointer: string, isEditorCurrent: boolean): string {
  const tokens = parsePointer(pointer) ?? [];
  const arrayDepth = tokens.findIndex(token => parseArrayIndex(token) !== null);
  return isEditorCurrent || arrayDepth === -1
    ? pointer
    : formatPointer(tokens.slice(0, arrayDepth));
}

/** The primary button, if there is one, leads to what makes the payload pass the candidate. */
export function EvidenceActionBar({
  payload: { result, isEditorCurrent },
  draftableError,
  onDraftStep,
}: EvidenceActionBarProps): ReactElement {
  const { payloadId, verdict, route } = result;
  const dispatch = useAppDispatch();
  const { openPicker, dialog } = useAssignPayloads();
  const hasIcons = !useLayout().isNarrow;
  const unroutedOperation = route?.missingSide === 'candidate' ? route.operation : null;
  const reveal = draftableError && {
    pointer: getRevealedPointer(draftableError.instancePointer, isEditorCurrent),
  };
  return (
    <BottomActionBar>
      <ButtonRow minButtonWidth={MIN_BUTTON_WIDTHS[hasIcons ? 'withIcon' : 'withoutIcon']}>
        <Button
          variant={verdict === 'parse_error' ? 'primary' : 'secondary'}
          icon={hasIcons ? 'pencil-outline' : undefined}
          label="Edit payload"
          onPress={() => dispatch(pushDetail({ kind: 'payloadEditor', payloadId, reveal }))}
        />
        {unroutedOperation && (
          <Button
            icon={hasIcons ? 'compare-horizontal' : undefined}
            label="See changes"
            onPress={() =>
              dispatch(
                pushDetail({ kind: 'operationChanges', operationKey: unroutedOperation.key }),
              )
            }
          />
        )}
        {verdict === 'unmatched' && (
          <Button
            icon={hasIcons ? 'link-variant' : undefined}
            label="Assign"
            onPress={() => openPicker([payloadId])}
          />
        )}
        {draftableError && (
          <Button
            icon={hasIcons ? 'auto-fix' : undefined}
            label="Draft a step"
            onPress={() => onDraftStep(draftableError)}
          />
        )}
      </ButtonRow>
      {dialog}
    </BottomActionBar>
  );
}
