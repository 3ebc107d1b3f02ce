import { createReplayer } from '../../src/engine/replay/createReplayer';
import type { KeywordProfile } from '../../src/engine/schema/types';
import { replayText } from './replayText';

/** Replays a payload against one schema, and returns its errors without their side. */
export function findEvidence(schema: unknown, payload: unknown, profile: KeywordProfile = 'full') {
  const replayer = createReplayer({
    baselineText: '{}',
    candidateText: JSON.stringify(schema),
    profile,
  });
  return replayText(replayer, JSON.stringify(payload)).errors.map(
    ({ instancePointer, schemaPointer, keyword, message }) => ({
      instancePointer,
      schemaPointer,
      keyword,
      message,
    }),
  );
}
