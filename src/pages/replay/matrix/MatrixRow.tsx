import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../../Components/layout/CardSegment';
import { Row } from '../../../Components/layout/Row';
import { Icon } from '../../../Components/primitives/Icon';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { getResultAppearance } from '../../../Components/verdicts/getResultAppearance';
import { getPayloadDraftKey } from '../../../models/editorDraft';
import { formatRouteLabel } from '../../../models/labels';
import { isChecked, type ReplayResult } from '../../../models/replay';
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
  const { payloadId, fileName, route } = result;
  const { sideLabels, columnWidths } = layout;
  const { description, ...tag } = getResultAppearance(result);
  const routeLabel = route && formatRouteLabel(route);
  const validity = isChecked(result)
    ? { baseline: result.baselineValid, candidate: result.candidateValid }
    : { baseline: null, candidate: null };
  const isUnsaved = useAppSelector(state =>
    selectUnsavedDocuments(state).some(
      ({ draftKey }) => draftKey === getPayloadDraftKey(payloadId),
    ),
  );
  const routeText = routeLabel !== null && (
    <Text variant="code" color="textSecondary" truncate="middle" style={styles.route}>
      {routeLabel}
    </Text>
  );
  return (
    <CardSegment isFirst={false} isLast={isLast}>
      <Row
        accessibilityLabel={[`${fileName}, ${tag.label}`, description, routeLabel]
          .filter(Boolean)
          .join('. ')}
        accessibilityHint={isUnsaved ? 'Unsaved changes' : undefined}
        isSelected={isSelected}
        onPress={() => dispatch(showDetail({ kind: 'evidence', payloadId }))}
        style={styles.row}
      >
        {isUnsaved && <DraftDot style={styles.draftDot} />}
        {columnWidths ? (
          <>
            <View style={styles.nameCell}>
              <Text truncate="middle" style={styles.name}>
                {fileName}
              </Text>
              {routeText}
            </View>
            {SCHEMA_SIDES.map(side => (
              <View key={side} style={{ width: columnWidths[side] }}>
                <ValidityIcon isValid={validity[side]} />
              </View>
            ))}
            <View style={{ width: columnWidths.verdict }}>
              <Tag {...tag} />
            </View>
          </>
        ) : (
          <View style={styles.stack}>
            <Text truncate="middle">{fileName}</Text>
            {routeText}
            <View style={styles.stackedCells}>
              <View style={styles.stackedVerdict}>
                <Tag {...tag} />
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
  nameCell: { flex: 1, marginRight: spacing.sm },
  name: { fontSize: 14 },
  route: { fontSize: 12, lineHeight: 18 },
  stack: { flex: 1, gap: spacing.xs },
  stackedCells: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  stackedVerdict: { flexGrow: 1 },
  stackedSides: { flexDirection: 'row', gap: spacing.md },
  stackedSide: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
