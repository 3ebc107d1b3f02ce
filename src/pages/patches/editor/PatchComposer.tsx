import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsKeyboardVisible } from '../../../Components/hooks/useIsKeyboardVisible';
import type { RevealRequest } from '../../../Components/JsonEditor/JsonEditor';
import type { OperationName } from '../../../engine/patch/types';
import { PAGE_PADDING, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { DraftEditor } from '../../shared/editor/DraftEditor';
import { appendSnippet } from './appendSnippet';
import { PatchHint } from './PatchHint';
import { PatchOptions } from './PatchOptions';
import { SnippetBar } from './SnippetBar';
import { usePatchInput } from './usePatchInput';

type PatchComposerProps = { actionBar: ReactNode; targetsRow: ReactNode };

/** The editor and its options. In a short window they are side by side. */
export function PatchComposer({ actionBar, targetsRow }: PatchComposerProps): ReactElement {
  const { isCompact, isShort } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { setup, request, draft } = usePatchInput();
  const [revealRequest, setRevealRequest] = useState<RevealRequest | null>(null);

  function insertSnippet(op: OperationName): void {
    const { text, range } = appendSnippet(request.patchText, op);
    draft.setText(text);
    setRevealRequest({ range, requestId: (revealRequest?.requestId ?? 0) + 1 });
  }

  return (
    <View style={[styles.fill, isShort && styles.columns]}>
      <View style={[styles.fill, isShort && !isKeyboardVisible && styles.editorBeside]}>
        {!(isShort && isKeyboardVisible) && <SnippetBar onInsert={insertSnippet} />}
        <DraftEditor
          syntax="patch"
          accessibilityLabel="Patch editor"
          draft={draft}
          revealRequest={revealRequest}
          style={isCompact ? styles.edgeToEdgeEditor : styles.insetEditor}
        />
      </View>
      {!isKeyboardVisible && (
        <>
          <ScrollView
            alwaysBounceVertical={false}
            style={isShort ? styles.optionsBeside : styles.optionsBelow}
            contentContainerStyle={[
              styles.options,
              !actionBar && styles.lastOptions,
              isShort && !isCompact && styles.optionsBesideInset,
            ]}
          >
            <PatchHint text={request.patchText} expandsWildcards={setup.expandsWildcards} />
            <PatchOptions targetsRow={targetsRow} />
          </ScrollView>
          {actionBar}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  edgeToEdgeEditor: { marginTop: spacing.xs, borderBottomWidth: 1 },
  insetEditor: { marginTop: spacing.xs, marginHorizontal: PAGE_PADDING },
  editorBeside: { paddingBottom: spacing.md },
  optionsBelow: { flexGrow: 0, maxHeight: '45%' },
  optionsBeside: { flexGrow: 0, width: '45%' },
  options: { gap: spacing.sm, paddingHorizontal: PAGE_PADDING, paddingTop: spacing.md },
  optionsBesideInset: { paddingLeft: 0, paddingTop: spacing.sm },
  lastOptions: { paddingBottom: spacing.md },
});
