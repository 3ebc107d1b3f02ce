import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../Components/primitives/Icon';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { getResultAppearance } from '../../../Components/verdicts/getResultAppearance';
import type { ContentMatch } from '../../../engine/search/types';
import { formatRouteLabel } from '../../../models/labels';
import { isChecked, type ReplayResult } from '../../../models/replay';
import { SCHEMA_SIDES } from '../../../models/schema';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { MatchText } from '../../shared/payloadList/MatchText';
import type { MatrixLayout } from './matrixLayout';

type MatrixCellsProps = {
  result: ReplayResult;
  layout: MatrixLayout;
  match: ContentMatch | null;
  /** The checkbox then takes the room of the columns of the two sides. */
  isSelecting: boolean;
};

function getValidityIcon(isValid: boolean | null): { name: IconName; color?: ColorName } {
  if (isValid === null) {
    return { name: 'minus' };
  }
  return isValid ? { name: 'check', color: 'stable' } : { name: 'close', color: 'regression' };
}

/** The name, the validity on each side and the verdict, in columns or stacked. */
export function MatrixCells({
  result,
  layout,
  match,
  isSelecting,
}: MatrixCellsProps): ReactElement {
  const { fileName, route } = result;
  const { sideLabels, columnWidths } = layout;
  const { label, tone, icon } = getResultAppearance(result);
  const tag = <Tag label={label} tone={tone} icon={icon} />;
  const validity = isChecked(result)
    ? { baseline: result.baselineValid, candidate: result.candidateValid }
    : { baseline: null, candidate: null };
  const routeText = route && (
    <Text variant="code" color="textSecondary" truncate="middle" style={styles.route}>
      {formatRouteLabel(route)}
    </Text>
  );
  const matchText = match && <MatchText match={match} />;
  if (columnWidths) {
    return (
      <View style={styles.stack}>
        <View style={styles.columns}>
          <View style={styles.nameCell}>
            <Text truncate="middle" style={styles.name}>
              {fileName}
            </Text>
            {routeText}
          </View>
          {!isSelecting &&
            SCHEMA_SIDES.map(side => (
              <Icon key={side} {...getValidityIcon(validity[side])} width={columnWidths[side]} />
            ))}
          <View style={{ width: columnWidths.verdict }}>{tag}</View>
        </View>
        {matchText}
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      <Text truncate="middle">{fileName}</Text>
      {routeText}
      {matchText}
      <View style={styles.stackedCells}>
        <View style={styles.stackedVerdict}>{tag}</View>
        <View style={styles.stackedSides}>
          {SCHEMA_SIDES.map(side => (
            <View key={side} style={styles.stackedSide}>
              <Text variant="caption" color="textSecondary">
                {sideLabels[side]}
              </Text>
              <Icon {...getValidityIcon(validity[side])} />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center' },
  nameCell: { flex: 1, marginRight: spacing.sm },
  name: { fontSize: 14 },
  route: { fontSize: 12, lineHeight: 18 },
  stack: { flex: 1, gap: spacing.xs },
  stackedCells: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  stackedVerdict: { flexGrow: 1 },
  stackedSides: { flexDirection: 'row', gap: spacing.md },
  stackedSide: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
