import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../../Components/layout/CardSegment';
import { Row } from '../../../Components/layout/Row';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { VERDICT_APPEARANCE } from '../../../Components/verdicts/verdictAppearance';
import { VerdictTag } from '../../../Components/verdicts/VerdictTag';
import { getPayloadDraftKey } from '../../../models/editorDraft';
import type { ReplayResult } from '../../../models/replay';
import { SCHEMA_SIDES } from '../../../models/schema';
import { selectUnsavedDocuments } from '../../../store/drafts/unsavedDocuments';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { showDetail } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { DraftDot } from '../../shared/drafts/DraftDot';
import type { MatrixLayout } from './matrixLayout';

type MatrixRowProps = {
  result: ReplayResult;
  layout: MatrixLayout;
  isLast: boolean;
  isSelected: boolean;
};

function ValidityIcon({ isValid }: { isValid: boolean | null }): ReactElement {
  if (isValid === null) {
    return <Icon name="minus" />;
  }
  return isValid ? <Icon name="check" color="stable" /> : <Icon name="close" color="regression" />;
}

export const MatrixRow = memo(function MatrixRow({
  result,
  layout,
  isLast,
  isSelected,
}: MatrixRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { payloadId, fileName, verdict } = result;
  const { sideLabels, columnWidths } = layout;
  const { label, description } = VERDICT_APPEARANCE[verdict];
  const validity = { baseline: result.baselineValid, candidate: result.candidateValid };
  const isUnsaved = useAppSelector(state =>
    selectUnsavedDocuments(state).some(
      ({ draftKey }) => draftKey === getPayloadDraftKey(payloadId),
    ),
  );
  return (
    <CardSegment isFirst={false} isLast={isLast}>
      <Row
        accessibilityLabel={`${fileName}, ${label}. ${description}`}
        accessibilityHint={isUnsaved ? 'Unsaved changes' : undefined}
        isSelected={isSelected}
        onPress={() => dispatch(showDetail({ kind: 'evidence', payloadId }))}
        style={styles.row}
      >
        {isUnsaved && <DraftDot style={styles.draftDot} />}
        {columnWidths ? (
          <>
            <Text truncate="middle" style={styles.name}>
              {fileName}
            </Text>
            {SCHEMA_SIDES.map(side => (
              <View key={side} style={{ width: columnWidths[side] }}>
                <ValidityIcon isValid={validity[side]} />
              </View>
            ))}
            <View style={{ width: columnWidths.verdict }}>
              <VerdictTag verdict={verdict} />
            </View>
          </>
        ) : (
          <View style={styles.stack}>
            <Text truncate="middle">{fileName}</Text>
            <View style={styles.stackedCells}>
              <View style={styles.stackedVerdict}>
                <VerdictTag verdict={verdict} />
              </View>
              <View style={styles.stackedSides}>
                {SCHEMA_SIDES.map(side => (
                  <View key={side} style={styles.stackedSide}>
                    <Text variant="caption" color="textSecondary">
                      {sideLabels[side]}
                    </Text>
                    <ValidityIcon isValid={validity[side]} />
                  </View>
                ))}
              </View>
            </View>
          </View>
        )}
      </Row>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: spacing.md },
  draftDot: { marginRight: spacing.xs },
  name: { flex: 1, marginRight: spacing.sm, fontSize: 14 },
  stack: { flex: 1, gap: spacing.xs },
  stackedCells: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  stackedVerdict: { flexGrow: 1 },
  stackedSides: { flexDirection: 'row', gap: spacing.md },
  stackedSide: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
