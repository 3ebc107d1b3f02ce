import { type ReactElement, useMemo, useState } from 'react';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { formatFingerprintPrefix } from '../../../Components/formatters/formatFingerprint';
import type { RevealRequest } from '../../../Components/JsonEditor/JsonEditor';
import { SIDE_LABELS } from '../../../models/labels';
import { contentTextQuery } from '../../../store/content/contentTextQuery';
import { useAppSelector } from '../../../store/hooks';
import { selectSchemaReveal } from '../../../store/state/navigationSlice';
import { useLayout } from '../../../theme/useLayout';
import { useDraft } from '../../shared/drafts/useDraft';
import { DraftEditor } from '../../shared/editor/DraftEditor';
import { QueryErrorState } from '../../shared/queries/QueryErrorState';
import { useQuery } from '../../shared/queries/useQuery';
import { HideableView } from './HideableView';
import type { SideState } from './useSideState';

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
  return latest.reveal && { ...latest.reveal, requestId: latest.requestId };
}

/**
 * The editor starts when its side is first shown. It then stays, with its cursor and undo history.
 * A large description is never read here, although a draft from before it can be shown.
 */
export function SchemaSideEditor({ sideState, isVisible }: SchemaSideEditorProps): ReactElement {
  const { side, sha256, isLarge, compilation } = sideState;
  const { isCompact } = useLayout();
  const revealRequest = useRevealRequest();
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) {
    setHasBeenVisible(true);
  }
  const savedText = useQuery(contentTextQuery, hasBeenVisible && !isLarge ? { sha256 } : null);

  const readText = savedText.status === 'ready' ? savedText.value : null;
  const draft = useDraft(`schema:${side}`, isLarge ? '' : readText);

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

  return <HideableView isVisible={isVisible}>{hasBeenVisible && renderContent()}</HideableView>;
}
