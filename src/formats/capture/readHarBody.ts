import { toByteArray } from 'base64-js';
import { tryDecodeUtf8 } from '../../models/utf8';
import type { HarBody } from './harEntry';
import { isJsonContainerText } from './isJsonText';
import type { CaptureEntry } from './types';

const BINARY_MEDIA_TYPE = /^(audio|font|image|video)\//i;

/** base64-js decodes any other character as zero bits, and requires padding. */
function decodeBase64(text: string): Uint8Array | null {
  const digits = text.replace(/\s+/g, '').replace(/={1,2}$/, '');
  if (/[^\w+/-]/.test(digits) || digits.length % 4 === 1) {
    return null;
  }
  return toByteArray(digits.padEnd(Math.ceil(digits.length / 4) * 4, '='));
}

/** A body that is declared as JSON is a payload even when it is malformed. */
export function readHarBody(name: string, body: HarBody | null): CaptureEntry['content'] {
  if (body === null || body.text === '') {
    return { name, reason: 'noBody' };
  }
  if (BINARY_MEDIA_TYPE.test(body.mimeType)) {
    return { name, reason: 'notJsonBody' };
  }
  let text: string | null = body.text.isWellFormed() ? body.text : null;
  if (body.encoding.toLowerCase() === 'base64') {
    const bytes = decodeBase64(body.text);
    if (bytes === null) {
      return { name, reason: 'malformed', detail: 'The body is not valid base64.' };
    }
    text = tryDecodeUtf8(bytes);
  }
  const isDeclaredJson = /json/i.test(body.mimeType);
  if (text === null) {
    return { name, reason: isDeclaredJson ? 'notUtf8' : 'notJsonBody' };
  }
  return isDeclaredJson || isJsonContainerText(text)
    ? { name, text }
    : { name, reason: 'notJsonBody' };
}
