import { contentTextQuery } from '../../../store/content/contentTextQuery';
import { type Draft, useDraft } from '../../shared/drafts/useDraft';
import { type Query, useQuery } from '../../shared/queries/useQuery';
import type { SideState } from './useSideState';

/**
 * Reads the saved text once `isNeeded`. A large description is never read here, although a draft
 * from before it can be shown.
 */
export function useSchemaDraft(
  { side, sha256, isLarge }: SideState,
  isNeeded: boolean,
): { draft: Draft; savedText: Query<string> } {
  const savedText = useQuery(contentTextQuery, isNeeded && !isLarge ? { sha256 } : null);
  const readText = savedText.status === 'ready' ? savedText.value : null;
  return { draft: useDraft(`schema:${side}`, isLarge ? '' : readText), savedText };
}
