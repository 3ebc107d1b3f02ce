import { getSourcePosition } from '../../engine/json/parsing/getSourcePosition';
import { assertWithinLimit } from '../../models/assertWithinLimit';
import type { Content } from '../../models/content';
import { FailureError } from '../../models/failure';
import { encodeUtf8 } from '../../models/utf8';
import type { ThunkContext } from '../core/createThunkContext';

const LONE_SURROGATE = /[\ud800-\udfff]/u;

export function createContent({ hasher }: ThunkContext, bytes: Uint8Array): Content {
  return { sha256: hasher.computeSha256(bytes), bytes };
}

export function createTextContent(context: ThunkContext, text: string): Content {
  return createContent(context, encodeUtf8(text));
}

/** Encodes text that the user typed or pasted. Throws when it cannot be stored as it is. */
export function encodeDocumentText(text: string, fileName: string | null): Uint8Array {
  if (!text.isWellFormed()) {
    // UTF-8 cannot represent it, so the stored text would differ from the typed text.
    const position = getSourcePosition(text, text.search(LONE_SURROGATE));
    throw new FailureError({ code: 'loneSurrogate', ...position });
  }
  const bytes = encodeUtf8(text);
  assertWithinLimit('documentBytes', bytes.length, fileName);
  return bytes;
}
