import { findDescriptions } from '../engine/api/loadSide';
import type { PayloadAddress } from '../engine/api/types';
import { parseInspectedPayload } from '../engine/json/parsing/inspectPayload';
import { parseJson } from '../engine/json/parsing/parseJson';
import { createMinimalExample } from '../engine/minimalExample/createMinimalExample';
import { findNeutralAddress } from '../engine/minimalExample/findNeutralAddress';
import { listCauseKeys } from '../engine/minimalExample/listCauseKeys';
import { listPossibleIdentifiers } from '../engine/minimalExample/possibleIdentifiers';
import { previewExample } from '../engine/minimalExample/previewExample';
import type { Reducing } from '../engine/minimalExample/types';
import type { Replayer } from '../engine/replay/createReplayer';
import { getUtf8Length } from '../engine/text/textLength';
import { mapUntilChunkIsFull } from '../models/chunks';
import { type EncodedPayload, getPayloadAddress } from '../models/payload';
import type { ShownExampleResult } from '../models/sharing';
import { decodeUtf8 } from '../models/utf8';
import { createBoundedCache } from './createBoundedCache';
import { defineSchemaTask } from './defineSchemaTask';

/** A task ends after this many steps, so that progress is shown and Cancel frees the worker. */
const STEPS_PER_TASK = 150_000;

export type ReductionInput = {
  /** Unique for each example that is being made. */
  reductionKey: string;
  /** Needed by the first task, and after `missing`. The reduction then starts again. */
  bytes?: Uint8Array;
  address: PayloadAddress;
};

type ReductionOutput =
  | { status: 'missing' }
  | { status: 'running'; phaseIndex: number }
  | { status: 'done'; result: ShownExampleResult };

/** A copy and an example can be prepared at once, beside one that was cancelled. */
const reductionCache = createBoundedCache<Reducing<ShownExampleResult>>(3);

function* createShownExample(
  replayer: Replayer,
  bytes: Uint8Array,
  address: PayloadAddress,
): Reducing<ShownExampleResult> {
  const parsed = parseJson(decodeUtf8(bytes));
  if (!parsed.ok) {
    return { ok: false, refusal: 'notFailing' };
  }
  const result = yield* createMinimalExample(replayer, parsed.value, address);
  if (!result.ok) {
    return result;
  }
  const example = {
    ...result.example,
    preview: previewExample(result.example),
    route: replayer.getRoute(address),
    sizesBytes: { original: bytes.length, example: getUtf8Length(result.example.text) },
  };
  return { ok: true, example };
}

export const continueReduction = defineSchemaTask(
  (pair, { reductionKey, bytes, address }: ReductionInput): ReductionOutput => {
    const reducing = bytes
      ? reductionCache.prepareValue(reductionKey, () =>
          createShownExample(pair.getReplayer(), bytes, address),
        )
      : reductionCache.findValue(reductionKey);
    if (reducing === undefined) {
      return { status: 'missing' };
    }
    let iteration = reducing.next();
    const lastStep = (iteration.done ? 0 : iteration.value.stepCount) + STEPS_PER_TASK;
    while (!iteration.done && iteration.value.stepCount < lastStep) {
      iteration = reducing.next();
    }
    return iteration.done
      ? { status: 'done', result: iteration.value }
      : { status: 'running', phaseIndex: iteration.value.phaseIndex };
  },
);

/** Answers for a prefix of `payloads`, which are valid JSON. See `listCauseKeys`. */
export const listPayloadCauses = defineSchemaTask(
  (pair, input: { payloads: EncodedPayload[] }): (string[] | null)[] =>
    mapUntilChunkIsFull(
      input.payloads,
      payload =>
        listCauseKeys(
          pair.getReplayer(),
          parseInspectedPayload(decodeUtf8(payload.bytes), payload.inspection),
          getPayloadAddress(payload),
        ),
      keys => keys?.join().length ?? 0,
    ),
);

export const listSchemaIdentifiers = defineSchemaTask(pair =>
  listPossibleIdentifiers(pair.getSides()),
);

/** Plain schemas ignore an address, so there the neutral one is empty. */
export const neutralizeAddress = defineSchemaTask(
  (pair, input: { address: PayloadAddress }): PayloadAddress | null => {
    const descriptions = findDescriptions(pair.getSides());
    return descriptions === null ? {} : findNeutralAddress(descriptions, input.address);
  },
);
