import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardSegment } from '../../../Components/layout/CardSegment';
import { createStylesHook } from '../../../theme/createStylesHook';
import { spacing } from '../../../theme/metrics';
import { ChangeButton } from './ChangeButton';
import { ImpactLine } from './ImpactLine';
import type { DiffEntryItem } from './listDiffItems';
import type { ImpactState } from './useImpact';

const IMPACT_COLUMN_WIDTH = 300;

type DiffEntryRowProps = {
  item: DiffEntryItem;
  impact: ImpactState;
  /** Puts the impact in a column beside the change, instead of below it. */
  isWide: boolean;
  isSelected: boolean;
};

export function DiffEntryRow({
  item,
  impact,
  isWide,
  isSelected,
}: DiffEntryRowProps): ReactElement {
  const styles = useStyles();
  const { row, entryIndex, isFirst, isLast } = item;
  // The banner above the list offers the replay once, for every row.
  const hasImpact = impact.status !== 'needsReplay';
  const entryImpact = impact.status === 'ready' ? impact.value[entryIndex] : undefined;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={[isWide && styles.wideRow, isSelected && styles.selected]}>
        <ChangeButton
          row={row}
          impact={entryImpact}
          style={isWide ? styles.wideChange : hasImpact && styles.change}
        />
        {hasImpact && (
          <View style={[styles.impact, isWide && styles.impactColumn]}>
            <ImpactLine row={row} entryIndex={entryIndex} impact={impact} />
          </View>
        )}
      </View>
    </CardSegment>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  wideRow: { flexDirection: 'row' },
  selected: { backgroundColor: colors.accentSurface },
  change: { paddingBottom: 0 },
  wideChange: { flex: 1 },
  impact: { paddingHorizontal: spacing.lg },
  impactColumn: {
    width: IMPACT_COLUMN_WIDTH,
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
