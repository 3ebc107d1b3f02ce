import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { EditorCommand } from '../../editor/messages';
import type { ParseError } from '../../engine/json/types';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Icon } from '../primitives/Icon';
import { Text, type TextProps } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

type EditorErrorBarProps = {
  error: ParseError;
  canRemoveBom: boolean;
  runCommand(command: EditorCommand): void;
};

const TEXT_PROPS: TextProps = { color: 'regression', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

export function EditorErrorBar({
  error,
  canRemoveBom,
  runCommand,
}: EditorErrorBarProps): ReactElement {
  const styles = useStyles();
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
        {!canRemoveBom && <Icon name="chevron-right" color="regression" />}
      </Touchable>
      {canRemoveBom && (
        <Touchable onPress={() => runCommand('removeBom')} style={styles.fixButton}>
          <Text {...TEXT_PROPS} variant="captionStrong">
            Remove BOM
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
  fixButton: { paddingRight: spacing.lg },
}));
