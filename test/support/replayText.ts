import { inspectPayload } from '../../src/engine/json/parsing/inspectPayload';
import type { Replayer } from '../../src/engine/replay/createReplayer';

export function replayText(replayer: Replayer, payloadText: string) {
  return replayer.replayPayload(payloadText, inspectPayload(payloadText));
}
