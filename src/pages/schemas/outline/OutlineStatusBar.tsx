import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDebouncedValue } from '../../../Components/hooks/useDebouncedValue';
import { UndoButtons } from '../../../Components/JsonEditor/UndoButtons';
import { Text } from '../../../Components/primitives/Text';
import { createStylesHook } from '../../../theme/createStylesHook';
import { MIN_TOUCH_SIZE, PAGE_PADDING, spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import type { Draft } from '../../shared/drafts/useDraft';
import type { OutlineChanges } from './useOutlineChanges';

type OutlineStatusBarProps = {
  draft: Draft;
  status: OutlineChanges['status'];
  /** True while the shown rows wait for those of a new search, expansion or text. */
  isUpdating: boolean;
};

function describeStatus({ draft, status }: OutlineStatusBarProps): string | null {
  if (status === 'unsaved') {
    return draft.isUnsaved
      ? 'Save to see the impact of changes'
      : 'Changes are marked once the other side is saved';
  }
  return status === 'failed' ? 'Changes are not marked. Diff says why.' : null;
}

function describeWork({ status, isUpdating }: OutlineStatusBarProps): string | null {
  if (isUpdating) {
    return 'Updating the outline…';
  }
  return status === 'comparing' ? 'Looking for changes…' : null;
}

/** Names work that takes long, says why no change is marked, and offers Undo. */
export function OutlineStatusBar(props: OutlineStatusBarProps): ReactElement | null {
  const styles = useStyles();
  const { history } = props.draft;
  const workText = describeWork(props);
  const isWorkLasting = useDebouncedValue(workText) === workText;
  const text = (isWorkLasting ? workText : null) ?? describeStatus(props);
  const hasHistory = history.canUndo || history.canRedo;
  if (text === null && !hasHistory) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {text ?? 'Saved'}
      </Text>
      {hasHistory && <UndoButtons history={history} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: PAGE_PADDING,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
}));
