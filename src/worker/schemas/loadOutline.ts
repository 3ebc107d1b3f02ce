import { loadSide } from '../../engine/api/loadSide';
import { getOutline, type Outline } from '../../engine/outline/getOutline';
import type { SchemaSide } from '../../engine/schema/types';
import type { PreparedSchemaPair } from '../defineSchemaTask';

/** The text before an edit, and the text that planning the edit has already loaded. */
const MAX_DRAFT_COUNT = 2;

const draftsByPair = new WeakMap<PreparedSchemaPair, { text: string; outline: Outline | null }[]>();

/** Returns the outline of `text`, read with the options of `pair`, whose `side` it is a version of. */
export function loadOutline(
  pair: PreparedSchemaPair,
  side: SchemaSide,
  text: string,
): Outline | null {
  if (text === pair.schemas[`${side}Text`]) {
    return getOutline(pair.getSide(side));
  }
  const drafts = draftsByPair.get(pair) ?? [];
  const draft = drafts.find(other => other.text === text) ?? {
    text,
    outline: getOutline(loadSide(text, pair.schemas)),
  };
  const otherDrafts = drafts.filter(other => other !== draft);
  draftsByPair.set(pair, [draft, ...otherDrafts].slice(0, MAX_DRAFT_COUNT));
  return draft.outline;
}
