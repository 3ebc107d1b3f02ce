import { inspectPayload } from '../../src/engine/json/parsing/inspectPayload';
import { createReplayer } from '../../src/engine/replay/createReplayer';

export function isValidPayload(schemaText, payloadText, profile) {
  const replayer = createReplayer({ baselineText: schemaText, candidateText: '{}', profile });
  return replayer.replayPayload(payloadText, inspectPayload(payloadText)).baselineValid;
}
