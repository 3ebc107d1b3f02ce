import { selectUnsavedDocuments } from '../../../store/drafts/unsavedDocuments';
import { useAppSelector } from '../../../store/hooks';
import type { Section } from '../../../store/state/navigationTypes';

/** The sections that list a schema or a payload with a draft. */
export function useUnsavedSections(): Section[] {
  return useAppSelector(selectUnsavedDocuments).map(({ kind }) =>
    kind === 'schema' ? 'schemas' : 'corpus',
  );
}
