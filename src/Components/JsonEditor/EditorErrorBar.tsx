import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { EditorCommand } from '../../editor/messages';
import { findRepair, type Repair } from '../../engine/json/repair/repairs';
import type { ParseError } from '../../engine/json/types';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Icon } from '../primitives/Icon';
import { Text, type TextProps } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

type EditorErrorBarProps = {
  error: ParseError;
  isReadOnly: boolean;
  runCommand(command: EditorCommand): void;
};

const REPAIR_LABELS: Record<Repair, string> = {
  removeBom: 'Remove BOM',
  removeCommentsAndTrailingCommas: 'Remove comments and trailing commas',
};

// The longer label wraps, so that the bar keeps its height while the user types a comma.
const MAX_FIX_BUTTON_WIDTH = 156;

const TEXT_PROPS: TextProps = { color: 'regression', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

export function EditorErrorBar({
  error,
  isReadOnly,
  runCommand,
}: EditorErrorBarProps): ReactElement {
  const styles = useStyles();
  const repair = isReadOnly ? null : findRepair(error);
  return (
    <View aria-live="polite" style={styles.bar}>
      <Touchable
        accessibilityHint="Selects the error in the text"
        onPress={() => runCommand('revealError')}
        style={styles.error}
      >
        <Icon name="alert-circle" color="regression" />
        <Text {...TEXT_PROPS} variant="caption" numberOfLines={3} style={styles.message}>
          <Text {...TEXT_PROPS} variant="captionStrong">
            {`Line ${error.line}, column ${error.column}`}
          </Text>
          {` · ${error.message}`}
        </Text>
        {repair === null && <Icon name="chevron-right" color="regression" />}
      </Touchable>
      {repair !== null && (
        <Touchable onPress={() => runCommand(repair)} style={styles.fixButton}>
          <Text {...TEXT_PROPS} variant="captionStrong" style={styles.fixLabel}>
            {REPAIR_LABELS[repair]}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.regressionSurface },
  error: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  message: { flex: 1 },
  fixButton: { maxWidth: MAX_FIX_BUTTON_WIDTH, paddingRight: spacing.lg },
  fixLabel: { textAlign: 'right' },
}));
