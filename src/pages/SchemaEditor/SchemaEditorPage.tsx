import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../Components/Button';
import { useIsKeyboardVisible } from '../../Components/hooks/useIsKeyboardVisible';
import { SCHEMA_SIDES } from '../../models/schema';
import { useAppSelector } from '../../store/hooks';
import { selectSchemaSide } from '../../store/navigation/navigationSlice';
import { SCHEMA_DRAFT_KEYS } from '../../store/schemas/editSchemas';
import { PAGE_PADDING, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { SectionFrame } from '../frames/SectionFrame';
import { useWorkspace } from '../hooks/useWorkspace';
import { StaleBanner } from '../Workspace/StaleBanner';
import { EmptySchemaCard } from './EmptySchemaCard';
import { SchemaAside } from './SchemaAside';
import { SchemaSideEditor } from './SchemaSideEditor';
import { SchemaStatusButton } from './SchemaStatusButton';
import { SchemaTabs } from './SchemaTabs';
import { useSchemaActions } from './useSchemaActions';
import { useSideState, type SideStates } from './useSideState';

/** In a lower window the subtitle reports staleness, so that the editor keeps most of the height. */
const MIN_HEIGHT_FOR_BANNER = 700;

function describeUnsavedSides(
  sides: SideStates,
  isVisibleSideUnsaved: boolean,
): string | undefined {
  const unsavedSide = SCHEMA_SIDES.find(side => sides[side].isUnsaved);
  return isVisibleSideUnsaved ? 'unsaved changes' : unsavedSide && `unsaved ${unsavedSide}`;
}

export function SchemaEditorPage(): ReactElement {
  const { project, replay } = useWorkspace();
  const { isCompact, isShort, isSplit } = useLayout();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const sides = { baseline: useSideState('baseline'), candidate: useSideState('candidate') };
  const current = sides[useAppSelector(selectSchemaSide)];
  const actions = useSchemaActions(sides, current.side);

  const hasBanner = height >= MIN_HEIGHT_FOR_BANNER * fontScale && !isKeyboardVisible;
  const isStale = project.replayStale && replay !== null;
  const subtitle =
    describeUnsavedSides(sides, current.isUnsaved) ??
    (isStale && !hasBanner ? 'results are stale' : undefined);
  const hasFooter = !isSplit && !isShort && !isKeyboardVisible;

  return (
    <SectionFrame
      title="Schema Bay"
      subtitle={isCompact || isShort ? subtitle : undefined}
      draftKeys={SCHEMA_DRAFT_KEYS}
      primaryButton={
        current.isUnsaved && <Button size="small" label="Save" onPress={actions.saveDraft} />
      }
      menuItems={actions.menuItems}
      top={hasBanner && <StaleBanner />}
      aside={<SchemaAside sideState={current} actions={actions} />}
    >
      {!(isShort && isKeyboardVisible) && (
        <View style={[styles.tabRow, !isShort && styles.spacedTabRow]}>
          <SchemaTabs sides={sides} selectedSide={current.side} />
          {isShort && !isSplit && <SchemaStatusButton sideState={current} placement="inline" />}
        </View>
      )}
      <View style={[styles.body, !isCompact && styles.paddedBody]}>
        {SCHEMA_SIDES.map(side => (
          <SchemaSideEditor key={side} sideState={sides[side]} isVisible={side === current.side} />
        ))}
        {hasFooter &&
          (current.isPristine ? (
            <EmptySchemaCard side={current.side} actions={actions} isEdgeToEdge={isCompact} />
          ) : (
            <SchemaStatusButton sideState={current} placement={isCompact ? 'edge' : 'card'} />
          ))}
      </View>
      {actions.dialog}
    </SectionFrame>
  );
}

const styles = StyleSheet.create({
  tabRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: PAGE_PADDING,
  },
  spacedTabRow: { paddingBottom: spacing.sm },
  body: { flex: 1 },
  paddedBody: { gap: spacing.md, paddingHorizontal: PAGE_PADDING, paddingBottom: spacing.md },
});
