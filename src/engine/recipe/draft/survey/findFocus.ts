import type { Cause } from '../../../causes/types';
import type { EvidenceError } from '../../../replay/types';
import type { DraftFocus, DraftPayload } from '../types';
import { createFailureLister } from './createFailureLister';

export type DraftSubject =
  { kind: 'cause'; cause: Cause } | { kind: 'error'; error: EvidenceError };

/** `reason` is text for users. */
export type FocusResult = { ok: true; focus: DraftFocus } | { ok: false; reason: string };

/** Finds the field of `payload` that `subject`, an error of the candidate, concerns. */
export function findFocus(payload: DraftPayload, subject: DraftSubject): FocusResult {
  if (payload.validators.candidate === null) {
    const reason =
      'The candidate fails closed or does not describe this payload, which no step can fix.';
    return { ok: false, reason };
  }
  const { keyword, message } = subject.kind === 'cause' ? subject.cause : subject.error;
  const failure = createFailureLister()(payload).find(({ error, pointer, field }) => {
    // A missing member and the tag of a union are reported at their object.
    const suffixLength = pointer.length - error.instancePointer.length;
    const isAtSubject =
      subject.kind === 'cause'
        ? field.slice(0, field.length - suffixLength) === subject.cause.instancePattern
        : error.instancePointer === subject.error.instancePointer;
    return isAtSubject && error.keyword === keyword && error.message === message;
  });
  return failure
    ? { ok: true, focus: { fields: [failure.field], route: failure.scope.route } }
    : {
        ok: false,
        reason: 'No step can fix this error, or it no longer occurs. Replay to update the results.',
      };
}
