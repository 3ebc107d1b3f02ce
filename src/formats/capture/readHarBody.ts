import { toByteArray } from 'base64-js';
import { normalizeMediaType } from '../../engine/api/mediaTypes';
import { tryDecodeUtf8 } from '../../models/utf8';
import type { HarBody } from './harEntry';
import { isJsonContainerText } from './isJsonText';
import type { CaptureEntry } from './types';

const BINARY_MEDIA_TYPE = /^(audio|font|image|video)\//i;
const FORM_MEDIA_TYPES = ['application/x-www-form-urlencoded', 'multipart/form-data'];
const MEDIA_TYPE = /^[\w.+-]{1,127}\/[\w.+-]{1,127}$/;

/** It is empty for anything but a media type, such as Chrome's `x-unknown`. */
export function getMediaType(body: HarBody): string {
  const mediaType = normalizeMediaType(body.mimeType);
  return MEDIA_TYPE.test(mediaType) ? mediaType : '';
}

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
    return { name, reason: body?.params.length ? 'formBody' : 'noBody' };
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
  const isForm = FORM_MEDIA_TYPES.includes(getMediaType(body));
  if (!isForm && /json/i.test(body.mimeType)) {
    return text === null ? { name, reason: 'notUtf8' } : { name, text };
  }
  // The content decides, because `curl -d` sends JSON with the media type of a form.
  return text !== null && isJsonContainerText(text)
    ? { name, text }
    : { name, reason: isForm ? 'formBody' : 'notJsonBody' };
}
