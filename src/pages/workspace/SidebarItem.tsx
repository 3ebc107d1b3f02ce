import type { ReactElement } from 'react';
import { Icon } from '../../Components/primitives/Icon';
import { Tag } from '../../Components/primitives/Tag';
import { Text } from '../../Components/primitives/Text';
import { Touchable } from '../../Components/primitives/Touchable';
import { formatCount, formatQuantity } from '../../models/formatCount';
import { useAppDispatch } from '../../store/hooks';
import { showSection } from '../../store/state/navigationSlice';
import type { Section } from '../../store/state/navigationTypes';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii, spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { DraftDot } from '../shared/drafts/DraftDot';
import { useUnsavedSections } from '../shared/drafts/useUnsavedSections';
import { SECTIONS } from './sections';

export type SectionCount = { value: number; noun: string };

type SidebarItemProps = {
  section: Section;
  isSelected: boolean;
  count?: SectionCount;
  status?: { label: string; tone: Tone };
};

export function SidebarItem({
  section,
  isSelected,
  count,
  status,
}: SidebarItemProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { label, icon } = SECTIONS[section];
  const color = isSelected ? 'accent' : 'text';
  const hasCount = count !== undefined && count.value > 0;
  const isUnsaved = useUnsavedSections().includes(section);
  const hints = [
    hasCount && formatQuantity(count.value, count.noun),
    status?.label,
    isUnsaved && 'Unsaved changes',
  ];
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={hints.filter(Boolean).join('. ') || undefined}
      feedback="highlight"
      onPress={() => dispatch(showSection(section))}
      style={[styles.item, isSelected && styles.selectedItem]}
    >
      <Icon name={icon} color={color} />
      <Text variant={isSelected ? 'bodyStrong' : 'bodyMedium'} color={color} style={styles.label}>
        {label}
      </Text>
      {isUnsaved && <DraftDot />}
      {status && <Tag label={status.label} tone={status.tone} />}
      {hasCount && (
        <Text variant="captionMedium" color="textSecondary" hasTabularFigures>
          {formatCount(count.value)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  selectedItem: { backgroundColor: colors.accentSurface },
  label: { flex: 1 },
}));
