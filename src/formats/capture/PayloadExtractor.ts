import { getUtf8Length, MAX_BYTES_PER_CODE_UNIT } from '../../engine/text/textLength';
import { LIMITS } from '../../models/limits';
import { CallCounter } from './CallCounter';
import { createOversizedItem } from '../../models/skippedItems';
import type { CallCounts, CaptureEntry, CaptureOptions, HarCall } from './types';
import { unwrapEnvelope } from './unwrapEnvelope';

function isTooLarge(text: string): boolean {
  return (
    text.length * MAX_BYTES_PER_CODE_UNIT > LIMITS.documentBytes &&
    getUtf8Length(text) > LIMITS.documentBytes
  );
}

/** Applies the envelope options and the size limit to entries, and counts what a preview offers. */
export class PayloadExtractor {
  private readonly options: CaptureOptions;
  private readonly callCounter = new CallCounter();
  private jsonStringCount = 0;

  constructor(options: CaptureOptions) {
    this.options = options;
  }

  extractPayload(content: CaptureEntry['content'], call?: HarCall): CaptureEntry['content'] {
    if (call !== undefined) {
      this.callCounter.addCall(call);
    }
    if ('reason' in content) {
      return content;
    }
    const { name } = content;
    const value = unwrapEnvelope(content.text, this.options.envelopePointer);
    if (value === null) {
      return { name, reason: 'pointerNotFound' };
    }
    let text = value.sourceText;
    if (value.decodedText !== null) {
      this.jsonStringCount++;
      text = this.options.decodesJsonStrings ? value.decodedText : text;
    }
    if (isTooLarge(text)) {
      return createOversizedItem(name, 'payloadTooLarge', getUtf8Length(text));
    }
    return text === content.text ? content : { ...content, text };
  }

  getCounts(): CallCounts & { jsonStringCount: number } {
    return { ...this.callCounter.getCounts(), jsonStringCount: this.jsonStringCount };
  }
}
