import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../../Components/layout/CardSegment';
import { Row } from '../../../Components/layout/Row';
import { getResultAppearance } from '../../../Components/verdicts/getResultAppearance';
import type { ContentMatch } from '../../../engine/search/types';
import { getPayloadDraftKey } from '../../../models/editorDraft';
import { formatRouteLabel } from '../../../models/labels';
import type { ReplayResult } from '../../../models/replay';
import { selectUnsavedDocuments } from '../../../store/drafts/unsavedDocuments';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { showDetail } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { DraftDot } from '../../shared/drafts/DraftDot';
import { describeMatch } from '../../shared/payloadList/MatchText';
import { CheckboxRow } from '../../shared/selection/CheckboxRow';
import { MatrixCells } from './MatrixCells';
import type { MatrixLayout } from './matrixLayout';

type MatrixRowProps = {
  result: ReplayResult;
  layout: MatrixLayout;
  match: ContentMatch | null;
  isLast: boolean;
  isOpen: boolean;
  /** Null outside a selection. */
  isChecked: boolean | null;
  /** Null when the payload has been deleted. */
  onToggle: ((payloadId: string) => void) | null;
};

function describeRow(result: ReplayResult, match: ContentMatch | null): string {
  const { label, description } = getResultAppearance(result);
  const parts = [
    `${result.fileName}, ${label}`,
    description,
    result.route && formatRouteLabel(result.route),
    match && describeMatch(match),
  ];
  return parts.filter(Boolean).join('. ');
}

export const MatrixRow = memo(function MatrixRow({
  result,
  layout,
  match,
  isLast,
  isOpen,
  isChecked,
  onToggle,
}: MatrixRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { payloadId } = result;
  const isUnsaved = useAppSelector(state =>
    selectUnsavedDocuments(state).some(
      ({ draftKey }) => draftKey === getPayloadDraftKey(payloadId),
    ),
  );
  const cells = (
    <MatrixCells result={result} layout={layout} match={match} isSelecting={isChecked !== null} />
  );
  return (
    <CardSegment isFirst={false} isLast={isLast}>
      {isChecked === null ? (
        <Row
          accessibilityLabel={describeRow(result, match)}
          accessibilityHint={isUnsaved ? 'Unsaved changes' : undefined}
          isSelected={isOpen}
          onPress={() => dispatch(showDetail({ kind: 'evidence', payloadId }))}
          onLongPress={onToggle ? () => onToggle(payloadId) : undefined}
          style={styles.row}
        >
          {isUnsaved && <DraftDot />}
          {cells}
        </Row>
      ) : (
        <CheckboxRow
          accessibilityLabel={describeRow(result, match) + (onToggle ? '' : '. Deleted')}
          isChecked={isChecked}
          isDisabled={onToggle === null}
          onPress={() => onToggle?.(payloadId)}
          style={styles.row}
        >
          {cells}
        </CheckboxRow>
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({ row: { gap: spacing.sm, paddingRight: spacing.md } });
