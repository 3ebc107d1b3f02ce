import { type ReactElement, useMemo, useState } from 'react';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import type { RevealRequest } from '../../../Components/JsonEditor/JsonEditor';
import { LazyView } from '../../../Components/layout/LazyView';
import { formatFingerprintPrefix } from '../../../models/formatFingerprint';
import { SIDE_LABELS } from '../../../models/labels';
import { useAppSelector } from '../../../store/hooks';
import { selectSchemaReveal } from '../../../store/state/navigationSlice';
import { useLayout } from '../../../theme/useLayout';
import { DraftEditor } from '../../shared/editor/DraftEditor';
import { QueryErrorState } from '../../shared/queries/QueryErrorState';
import { useSchemaDraft } from '../sides/useSchemaDraft';
import type { SideState } from '../sides/useSideState';

type SchemaSideEditorProps = { sideState: SideState; isVisible: boolean };

/** The editor sends its pointers with each render and locates them after each edit. */
const MAX_MARKED_LINES = 200;

/** Numbers the store's requests, because the editor compares them by value. */
function useRevealRequest(): RevealRequest | null {
  const reveal = useAppSelector(selectSchemaReveal);
  const [latest, setLatest] = useState({ reveal, requestId: 0 });
  if (latest.reveal !== reveal) {
    setLatest({ reveal, requestId: latest.requestId + 1 });
  }
  return latest.reveal && { pointer: latest.reveal.pointer, requestId: latest.requestId };
}

/**
 * The editor starts when its text is first shown, and then stays. From then, or from the first
 * edit in the outline, it also keeps the undo history that both share.
 */
export function SchemaSideEditor({ sideState, isVisible }: SchemaSideEditorProps): ReactElement {
  const { side, sha256, compilation } = sideState;
  const { isCompact } = useLayout();
  const revealRequest = useRevealRequest();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && (isVisible || sideState.isUnsaved)) {
    setIsOpen(true);
  }
  const { draft, savedText } = useSchemaDraft(sideState, isOpen);

  const status = compilation.status === 'ready' ? compilation.value : null;
  const warningPointers = useMemo(
    () =>
      status === null || status.parseError !== null
        ? []
        : status.unsupported.slice(0, MAX_MARKED_LINES).map(({ pointer }) => pointer),
    [status],
  );

  function renderContent(): ReactElement {
    if (savedText.status === 'error') {
      return <QueryErrorState title={`The ${side} could not be loaded`} query={savedText} />;
    }
    if (!draft.isLoaded) {
      return <LoadingState label={`Loading the ${side}`} />;
    }
    const savedLabel = isCompact ? 'Saved' : `${formatFingerprintPrefix(sha256)} · Saved`;
    return (
      <DraftEditor
        accessibilityLabel={`${SIDE_LABELS[side]} schema`}
        draft={draft}
        isVisible={isVisible}
        warningPointers={warningPointers}
        revealRequest={revealRequest}
        statusContent={draft.isUnsaved ? 'Unsaved' : savedLabel}
      />
    );
  }

  return <LazyView isVisible={isVisible}>{renderContent()}</LazyView>;
}
