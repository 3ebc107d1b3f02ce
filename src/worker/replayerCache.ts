import type { createReplayer } from '../engine/replay/createReplayer';
import { createBoundedCache } from './createBoundedCache';

/** By `getSchemaPairKey`. A replay, a dry run and an evidence page can each use a different pair. */
export const replayerCache = createBoundedCache<ReturnType<typeof createReplayer>>(4);
