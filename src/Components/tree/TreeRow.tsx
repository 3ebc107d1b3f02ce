import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../models/formatCount';
import { createStylesHook } from '../../theme/createStylesHook';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { TONES, type Tone } from '../../theme/tones';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { getTreeIndent, MAX_WIDE_DEPTH } from './getTreeIndent';
import type { TreeItem } from './TreeItem';

export type TreeRowAction = { label: string; onPress(): void };

type TreeRowProps = {
  item: TreeItem;
  accessibilityLabel: string;
  accessibilityHint?: string;
  children: ReactNode;
  /** Without it, pressing the row calls `onToggle`. With both, the chevron is a separate target. */
  onPress?(): void;
  onLongPress?(): void;
  onToggle?(): void;
  /** What a screen reader offers on the row, besides Expand and Collapse. */
  actions?: TreeRowAction[];
  /** Tints the row. State its meaning in the content too. */
  tone?: Tone;
  isSelected?: boolean;
  /** A control of its own, such as a menu button. */
  accessory?: ReactNode;
};

const CHEVRON_WIDTH = 32;

function describePosition({ depth, position, siblingCount }: TreeItem): string {
  return `Level ${depth + 1}, ${formatCount(position)} of ${formatCount(siblingCount)}`;
}

/** The indent, the chevron and the semantics of a row of a TreeList, around any content. */
export function TreeRow({
  item,
  accessibilityLabel,
  accessibilityHint,
  children,
  onPress,
  onLongPress,
  onToggle,
  actions = [],
  tone,
  isSelected = false,
  accessory,
}: TreeRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { depth, isExpanded } = item;
  const gutterWidth = getTreeIndent(depth) + CHEVRON_WIDTH;
  const toggleRow = isExpanded === undefined ? undefined : onToggle;
  const toggleLabel = isExpanded ? 'Collapse' : 'Expand';
  const rowActions = toggleRow ? [{ label: toggleLabel, onPress: toggleRow }, ...actions] : actions;
  // `expand` and `collapse` are Android's standard actions; other names are custom ones.
  const getActionName = ({ label }: TreeRowAction): string => label.toLowerCase();

  return (
    <View style={[styles.row, tone && { backgroundColor: colors[TONES[tone].surface] }]}>
      <Touchable
        role="treeitem"
        feedback="highlight"
        aria-label={accessibilityLabel}
        aria-expanded={isExpanded}
        aria-selected={isSelected}
        // React Native has neither `aria-level` nor `aria-posinset`.
        aria-valuetext={describePosition(item)}
        accessibilityHint={accessibilityHint}
        accessibilityActions={rowActions.map(action => ({
          name: getActionName(action),
          label: action.label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          rowActions.find(action => getActionName(action) === nativeEvent.actionName)?.onPress()
        }
        onPress={() => (onPress ?? toggleRow)?.()}
        onLongPress={onLongPress}
        style={[
          styles.target,
          isSelected && !tone && styles.selected,
          Boolean(accessory) && styles.beforeAccessory,
        ]}
      >
        <View style={[styles.gutter, { width: gutterWidth }]}>
          {depth > MAX_WIDE_DEPTH && (
            <Text
              aria-hidden
              variant="tab"
              color="textSecondary"
              hasTabularFigures
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.level}
            >
              {`L${depth + 1}`}
            </Text>
          )}
          {isExpanded !== undefined && (
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} />
          )}
        </View>
        <View style={styles.content}>{children}</View>
      </Touchable>
      {onPress && toggleRow && (
        <Touchable
          aria-label={`${toggleLabel} ${accessibilityLabel}`}
          feedback="highlight"
          onPress={() => toggleRow()}
          style={[styles.toggle, { width: gutterWidth }]}
        />
      )}
      {accessory ? (
        <View style={[styles.accessory, isSelected && !tone && styles.selected]}>{accessory}</View>
      ) : null}
      {isSelected && <View style={styles.selectionMark} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: spacing.md,
  },
  beforeAccessory: { paddingRight: 0 },
  selected: { backgroundColor: colors.accentSurface },
  gutter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: spacing.xs,
  },
  level: { flex: 1, paddingLeft: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  // Translucent, because its pressed color covers the chevron.
  toggle: { position: 'absolute', top: 0, bottom: 0, left: 0, opacity: 0.6 },
  accessory: { justifyContent: 'center' },
  selectionMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
}));
