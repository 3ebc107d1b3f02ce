import type { Cause } from '../causes/types';
import type { EvidenceError } from '../replay/types';

/** A draft for a cause must suit every payload that has it. One for an error suits one payload. */
export type DraftSubject =
  { kind: 'cause'; cause: Cause } | { kind: 'error'; error: EvidenceError };

/** One operation on the value that an error concerns. A null `valueText` is left to the user. */
export type Fix =
  | { op: 'add' | 'replace'; path: string; valueText: string | null }
  | { op: 'remove'; path: string }
  | { op: 'move'; from: string; path: string };

export type PatchDraft = { patchText: string; op: Fix['op'] };

/** `reason` is text for users. */
export type DraftResult = { ok: true; draft: PatchDraft } | { ok: false; reason: string };
