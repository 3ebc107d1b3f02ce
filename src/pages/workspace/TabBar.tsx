import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../Components/hooks/useIsKeyboardVisible';
import { Icon } from '../../Components/primitives/Icon';
import { Text } from '../../Components/primitives/Text';
import { Touchable } from '../../Components/primitives/Touchable';
import { useAppDispatch } from '../../store/hooks';
import { showSection } from '../../store/state/navigationSlice';
import type { Section } from '../../store/state/navigationTypes';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { DraftDot } from '../shared/drafts/DraftDot';
import { useUnsavedSections } from '../shared/drafts/useUnsavedSections';
import { PRIMARY_SECTIONS, SECTIONS } from './sections';

const TABS: Section[] = [...PRIMARY_SECTIONS, 'more'];

export function TabBar({ section }: { section: Section }): ReactElement | null {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const unsavedSections = useUnsavedSections();
  if (useIsKeyboardVisible()) {
    return null;
  }
  const selectedTab = TABS.includes(section) ? section : 'more';
  const padding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="tablist" aria-label="Sections" style={[styles.bar, padding]}>
      {TABS.map(tab => {
        const { label, icon } = SECTIONS[tab];
        const color = tab === selectedTab ? 'accent' : 'textSecondary';
        const isUnsaved = unsavedSections.includes(tab);
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-label={label}
            aria-selected={tab === selectedTab}
            accessibilityHint={isUnsaved ? 'Unsaved changes' : undefined}
            onPress={() => dispatch(showSection(tab))}
            style={[styles.tab, tab === 'schemas' && styles.schemasTab]}
          >
            <Icon name={icon} size={24} color={color} />
            {isUnsaved && <DraftDot style={styles.draftDot} />}
            <Text
              variant="tab"
              color={color}
              truncate="tail"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: 6 },
  draftDot: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: spacing.md },
  // Its label is the only one that does not fit a fifth of the narrowest phone.
  schemasTab: { minWidth: 76 },
}));
