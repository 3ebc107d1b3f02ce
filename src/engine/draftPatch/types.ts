import type { Cause } from '../causes/types';
import type { JsonValue } from '../json/types';
import type { EvidenceError } from '../replay/types';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import type { Validator } from '../schema/evaluation/createValidator';
import type { ValidationError } from '../schema/evaluation/types';

/** A draft for a cause must suit every payload that has it. One for an error suits one payload. */
export type DraftSubject =
  { kind: 'cause'; cause: Cause } | { kind: 'error'; error: EvidenceError };

export type FixContext = {
  payloadText: string;
  instance: JsonValue;
  error: ValidationError;
  /** `document` and `validator` are those of the schema that reports `error`. */
  document: SchemaDocument;
  validator: Validator;
  otherDocument: SchemaDocument | null;
  /** False when the fix will also be applied to payloads that have other members and values. */
  isForOnePayload: boolean;
};

/**
 * One operation on the value that an error concerns. A null `valueText` is left to the user.
 * `testedText` is the only value that the fix replaces, or null when that is too long to quote.
 */
export type Fix =
  | { op: 'add'; path: string; valueText: string | null }
  | { op: 'replace'; path: string; valueText: string | null; testedText: string | null }
  | { op: 'remove'; path: string }
  | { op: 'move'; from: string; path: string };

export type PatchDraft = { patchText: string; fix: Fix };

/** An undecided draft is one of `choices`, which only the user may select. */
export type DraftProposal =
  { status: 'decided'; draft: PatchDraft } | { status: 'undecided'; choices: PatchDraft[] };

/** `reason` is text for users. */
export type DraftResult = { ok: true; proposal: DraftProposal } | { ok: false; reason: string };
