import type { PayloadAddress } from '../engine/api/types';
import type { ExcerptLine } from '../engine/json/display/clipLines';
import { createExcerpt, createExcerpts } from '../engine/json/display/createExcerpt';
import { inspectPayload } from '../engine/json/parsing/inspectPayload';
import type { SourceRange } from '../engine/json/types';
import { getWholeRange, locatePointers } from '../engine/pointer/locatePointer';
import type { OtherBranch } from '../engine/replay/createReplayer';
import type { EvidenceError } from '../engine/replay/types';
import { decodeUtf8 } from '../models/utf8';
import { defineSchemaTask } from './defineSchemaTask';

export type ErrorDetails = {
  /** Empty when the payload has no value at the error's pointer. */
  excerpt: ExcerptLine[];
  hasOtherBranches: boolean;
};

const TEXT_START: SourceRange = { startOffset: 0, endOffset: 0 };

/** Returns the details of each of `errors`, in their order. The payload is valid JSON. */
export const describeErrors = defineSchemaTask(
  (
    pair,
    input: { bytes: Uint8Array; errors: EvidenceError[]; address?: PayloadAddress },
  ): ErrorDetails[] => {
    const text = decodeUtf8(input.bytes);
    const locations = locatePointers(
      text,
      input.errors.map(error => error.instancePointer),
    );
    const excerpts = createExcerpts(
      text,
      locations.map(location => (location === null ? TEXT_START : getWholeRange(location))),
    );
    const branchFlags = pair
      .getReplayer()
      .findErrorsWithOtherBranches(text, inspectPayload(text), input.errors, input.address);
    return locations.map((location, index) => ({
      excerpt: location === null ? [] : excerpts[index],
      hasOtherBranches: branchFlags[index],
    }));
  },
);

export const listOtherBranches = defineSchemaTask(
  (
    pair,
    input: { bytes: Uint8Array; error: EvidenceError; address?: PayloadAddress },
  ): OtherBranch[] => {
    const text = decodeUtf8(input.bytes);
    return pair
      .getReplayer()
      .listOtherBranches(text, inspectPayload(text), input.error, input.address);
  },
);

export function createPayloadExcerpt(input: {
  bytes: Uint8Array;
  range: SourceRange;
}): ExcerptLine[] {
  return createExcerpt(decodeUtf8(input.bytes), input.range);
}
