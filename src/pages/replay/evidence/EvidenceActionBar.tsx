import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { ButtonRow } from '../../../Components/controls/ButtonRow';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import type { EvidenceError } from '../../../engine/replay/types';
import type { ReplayResult } from '../../../models/replay';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail } from '../../../store/state/navigationSlice';
import { useLayout } from '../../../theme/useLayout';
import { useAssignPayloads } from '../../shared/assignment/useAssignPayloads';

/** In a narrow window, the two buttons share a row only without their icons. */
const MIN_BUTTON_WIDTHS = { withIcon: 156, withoutIcon: 132 };

type EvidenceActionBarProps = {
  result: ReplayResult;
  draftableError: EvidenceError | undefined;
  onDraftStep(error: EvidenceError): void;
};

/** The primary button, if there is one, leads to what makes the payload pass the candidate. */
export function EvidenceActionBar({
  result: { payloadId, verdict, route },
  draftableError,
  onDraftStep,
}: EvidenceActionBarProps): ReactElement {
  const dispatch = useAppDispatch();
  const { openPicker, dialog } = useAssignPayloads();
  const hasIcons = !useLayout().isNarrow;
  const unroutedOperation = route?.missingSide === 'candidate' ? route.operation : null;
  const reveal = draftableError && { pointer: draftableError.instancePointer };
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
