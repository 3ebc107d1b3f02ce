import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { useIsKeyboardVisible } from '../../../Components/hooks/useIsKeyboardVisible';
import { DeferredMount } from '../../../Components/layout/DeferredMount';
import { LazyView } from '../../../Components/layout/LazyView';
import { SCHEMA_SIDES } from '../../../models/schema';
import { useAppSelector } from '../../../store/hooks';
import { selectFirstDetail, selectSchemaSide } from '../../../store/state/navigationSlice';
import { PAGE_PADDING, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { SectionFrame } from '../../shared/frames/SectionFrame';
import { useLatestReplay, useProject } from '../../shared/queries/workspaceHooks';
import { StaleBanner } from '../../shared/replay/StaleBanner';
import { SchemaOutline } from '../outline/SchemaOutline';
import { type SideStates, useSideState } from '../sides/useSideState';
import { CompilationCard } from './CompilationCard';
import { SchemaAside } from './SchemaAside';
import { SchemaControls } from './SchemaControls';
import { SchemaSideEditor } from './SchemaSideEditor';
import { SchemaStatusButton } from './SchemaStatusButton';
import { StartButtons } from './StartButtons';
import { useSchemaActions } from './useSchemaActions';
import { useSchemaView } from './useSchemaView';

function describeUnsavedSides(
  sides: SideStates,
  isVisibleSideUnsaved: boolean,
): string | undefined {
  const unsavedSide = SCHEMA_SIDES.find(side => sides[side].isUnsaved);
  return isVisibleSideUnsaved ? 'unsaved changes' : unsavedSide && `unsaved ${unsavedSide}`;
}

export function SchemaEditorPage(): ReactElement {
  const project = useProject();
  const replay = useLatestReplay();
  const { isCompact, isShort, isSplit, isTall, hasLargeText } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const sides = { baseline: useSideState('baseline'), candidate: useSideState('candidate') };
  const current = sides[useAppSelector(selectSchemaSide)];
  const { view, setView } = useSchemaView(current);
  const actions = useSchemaActions(sides, current.side);

  const hasDetail = useAppSelector(selectFirstDetail) !== undefined;

  // A low window omits the stale banner and the profile offer, to leave the height to the editor.
  const hasBanner = isTall && !isKeyboardVisible;
  const isStale = project.replayStale && replay !== null;
  const subtitle =
    describeUnsavedSides(sides, current.isUnsaved) ?? (isStale && !hasBanner ? 'stale' : undefined);
  // The outline of a draft has its own bar, which says to save.
  const isOutlinedDraft = view === 'outline' && current.isUnsaved;
  const hasFooter = !isSplit && !isShort && !isKeyboardVisible && !isOutlinedDraft;

  return (
    <SectionFrame
      title="Schema Bay"
      subtitle={isCompact || !isTall ? subtitle : undefined}
      primaryButton={
        current.isUnsaved && <Button size="small" label="Save" onPress={actions.saveDraft} />
      }
      menuItems={actions.menuItems}
      top={hasBanner && <StaleBanner />}
      aside={<SchemaAside sideState={current} actions={actions} />}
      asideWidth={view === 'outline' && hasDetail ? 'wide' : 'narrow'}
    >
      <SchemaControls sides={sides} current={current} view={view} setView={setView} />
      <DeferredMount>
        <LazyView isVisible={view === 'outline'}>
          <SchemaOutline sideState={current} isVisible={view === 'outline'} />
        </LazyView>
        <View
          style={[
            view === 'text' && styles.body,
            !isCompact && (view === 'text' || hasFooter) && styles.paddedBody,
          ]}
        >
          {SCHEMA_SIDES.map(side => (
            <SchemaSideEditor
              key={side}
              sideState={sides[side]}
              isVisible={view === 'text' && side === current.side}
            />
          ))}
          {hasFooter &&
            (current.isPristine && !hasLargeText ? (
              <CompilationCard sideState={current} style={isCompact && styles.edgeToEdge}>
                <StartButtons side={current.side} actions={actions} />
              </CompilationCard>
            ) : (
              <SchemaStatusButton
                sideState={current}
                placement={isCompact ? 'edge' : 'card'}
                hasOffer={isTall && !current.isUnsaved}
              />
            ))}
        </View>
      </DeferredMount>
      {actions.dialog}
    </SectionFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  edgeToEdge: { borderRadius: 0, borderWidth: 0, borderTopWidth: 1 },
  paddedBody: { gap: spacing.md, paddingHorizontal: PAGE_PADDING, paddingBottom: spacing.md },
});
