import { findDescriptions } from '../engine/api/loadSide';
import type { PayloadAddress } from '../engine/api/types';
import { parseInspectedPayload } from '../engine/json/parsing/inspectPayload';
import { parseJson } from '../engine/json/parsing/parseJson';
import { createMinimalExample, PHASE_COUNT } from '../engine/minimalExample/createMinimalExample';
import { findNeutralAddress } from '../engine/minimalExample/findNeutralAddress';
import { listCauseKeys } from '../engine/minimalExample/listCauseKeys';
import { listPossibleIdentifiers } from '../engine/minimalExample/possibleIdentifiers';
import { previewExample } from '../engine/minimalExample/previewExample';
import type { Reducing } from '../engine/minimalExample/types';
import type { Replayer } from '../engine/replay/createReplayer';
import type { Sliced } from '../engine/slices';
import { getUtf8Length } from '../engine/text/textLength';
import { mapUntilChunkIsFull } from '../models/chunks';
import { type EncodedPayload, getPayloadAddress } from '../models/payload';
import type { ShownExampleResult } from '../models/sharing';
import { decodeUtf8 } from '../models/utf8';
import { defineSchemaTask } from './defineSchemaTask';
import { runSlice, type SliceInput } from './runSlice';

/** A task ends after this many steps, so that progress is shown and Cancel frees the worker. */
const STEPS_PER_TASK = 150_000;

type ExampleStart = { bytes: Uint8Array; address: PayloadAddress };

function* sliceReduction<Result>(reducing: Reducing<Result>): Sliced<Result> {
  let lastStep = STEPS_PER_TASK;
  let iteration = reducing.next();
  while (!iteration.done) {
    const { stepCount, phaseIndex } = iteration.value;
    if (stepCount >= lastStep) {
      yield phaseIndex / PHASE_COUNT;
      lastStep = stepCount + STEPS_PER_TASK;
    }
    iteration = reducing.next();
  }
  return iteration.value;
}

function* createShownExample(
  replayer: Replayer,
  { bytes, address }: ExampleStart,
): Sliced<ShownExampleResult> {
  const parsed = parseJson(decodeUtf8(bytes));
  if (!parsed.ok) {
    return { ok: false, refusal: 'notFailing' };
  }
  const result = yield* sliceReduction(createMinimalExample(replayer, parsed.value, address));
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

export const continueReduction = defineSchemaTask((pair, input: SliceInput<ExampleStart>) =>
  runSlice(input, start => createShownExample(pair.getReplayer(), start)),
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
