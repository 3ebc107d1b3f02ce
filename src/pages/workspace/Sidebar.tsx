import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../Components/primitives/Icon';
import { Text } from '../../Components/primitives/Text';
import { Touchable } from '../../Components/primitives/Touchable';
import { getShortOutcomeAppearance } from '../../Components/verdicts/outcomeAppearance';
import { useAppDispatch } from '../../store/hooks';
import { showProjectList } from '../../store/state/navigationSlice';
import type { Section } from '../../store/state/navigationTypes';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { useDiffCount } from '../diff/shared/useDiffCount';
import { useProject, useSnapshotCount } from '../shared/queries/workspaceHooks';
import { PRIMARY_SECTIONS, SECONDARY_SECTIONS } from './sections';
import { type SectionCount, SidebarItem } from './SidebarItem';

const WIDTHS = { regular: 220, wide: 256, largeText: 300 };

export const Sidebar = memo(function Sidebar({ section }: { section: Section }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { isSplit, isShort, hasLargeText } = useLayout();
  const project = useProject();
  const counts: Partial<Record<Section, SectionCount>> = {
    corpus: { value: project.payloadCount, noun: 'payload' },
    diff: { value: useDiffCount() ?? 0, noun: 'change' },
    snapshots: { value: useSnapshotCount(), noun: 'snapshot' },
  };
  const width = hasLargeText ? WIDTHS.largeText : WIDTHS[isSplit ? 'wide' : 'regular'];

  return (
    <View
      style={[
        styles.sidebar,
        { width: width + insets.left, paddingLeft: insets.left, paddingTop: insets.top },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !isShort && styles.tallContent,
          { paddingBottom: insets.bottom },
        ]}
      >
        <Touchable
          aria-label="Back to projects"
          onPress={() => dispatch(showProjectList())}
          style={styles.backLink}
        >
          <Icon name="chevron-left" color="accent" />
          {isShort ? (
            <Text variant="headline" truncate="middle">
              {project.name}
            </Text>
          ) : (
            <Text variant="caption" color="accent">
              Projects
            </Text>
          )}
        </Touchable>
        {!isShort && (
          <Text role="heading" variant="title" numberOfLines={3} style={styles.projectName}>
            {project.name}
          </Text>
        )}
        <View
          role="tablist"
          aria-label="Sections"
          style={[styles.items, !isShort && styles.spacedItems]}
        >
          {[...PRIMARY_SECTIONS, ...SECONDARY_SECTIONS].map(item => (
            <SidebarItem
              key={item}
              section={item}
              isSelected={item === section}
              count={counts[item]}
              status={item === 'replay' ? getShortOutcomeAppearance(project) : undefined}
            />
          ))}
        </View>
        {!isShort && (
          <View style={styles.privacyNote}>
            <Icon name="shield-lock-outline" />
            <Text variant="captionMedium" color="textSecondary">
              Stays on this device
            </Text>
          </View>
        )}
      </ScrollView>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  sidebar: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  content: { flexGrow: 1, paddingHorizontal: spacing.md },
  tallContent: { paddingTop: spacing.lg },
  backLink: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: spacing.xs,
  },
  projectName: { flexShrink: 0, paddingHorizontal: spacing.md, marginBottom: spacing.lg },
  items: { flexGrow: 1 },
  spacedItems: { gap: spacing.xxs },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
}));
