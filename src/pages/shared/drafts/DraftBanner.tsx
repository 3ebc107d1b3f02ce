import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { joinWithAnd } from '../../../engine/text/joinWithAnd';
import { truncateMiddle } from '../../../Components/formatters/truncateMiddle';
import { formatCount } from '../../../models/formatCount';
import { saveDocuments } from '../../../store/drafts/saveDocuments';
import {
  selectUnsavedDocuments,
  type UnsavedDocument,
} from '../../../store/drafts/unsavedDocuments';
import { useAppSelector } from '../../../store/hooks';
import { selectDetailEntries } from '../../../store/state/navigationSlice';
import type { Section } from '../../../store/state/navigationTypes';
import { spacing } from '../../../theme/metrics';
import { useRunAction } from '../actions/useRunAction';
import { useProjectId } from '../queries/workspaceHooks';

const MAX_NAME_COUNT = 3;
const MAX_NAME_LENGTH = 32;

/** The kinds of document whose saved text each section draws its conclusions from. */
const READ_KINDS: Partial<Record<Section, UnsavedDocument['kind'][]>> = {
  diff: ['schema'],
  replay: ['schema', 'payload'],
  patch: ['schema', 'payload'],
  reports: ['schema', 'payload'],
};

function formatNames(documents: UnsavedDocument[]): string {
  const names = documents
    .slice(0, MAX_NAME_COUNT)
    .map(({ name }) => truncateMiddle(name, MAX_NAME_LENGTH));
  const omittedCount = documents.length - names.length;
  return joinWithAnd(omittedCount > 0 ? [...names, `${formatCount(omittedCount)} more`] : names);
}

/** Names the drafts that the results in `section` leave out. It has its own margin below. */
export function DraftBanner({ section }: { section: Section }): ReactElement | null {
  const runAction = useRunAction();
  const projectId = useProjectId();
  const documents = useAppSelector(selectUnsavedDocuments).filter(({ kind }) =>
    READ_KINDS[section]?.includes(kind),
  );
  // Beside an editor, the banner would move the text at the first keystroke.
  const isEditorOpen = useAppSelector(
    state => selectDetailEntries(state).at(-1)?.detail.kind === 'payloadEditor',
  );

  if (documents.length === 0 || isEditorOpen) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon="pencil-outline"
      title={`Unsaved: ${formatNames(documents)}.`}
      message="This page uses the saved text."
      action={{
        label: documents.length === 1 ? 'Save' : 'Save all',
        onPress: () => runAction(saveDocuments({ projectId, documents })),
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
