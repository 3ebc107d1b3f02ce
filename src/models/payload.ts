import type { Assignment, PayloadAddress } from '../engine/api/types';
import { getOrInsert } from '../engine/collections';
import { findRepair, type Repair } from '../engine/json/repair/repairs';
import type { PayloadInspection } from '../engine/json/types';

/** A payload without its text, which is stored once per SHA-256. */
export type Payload = PayloadAddress & {
  /** Unique within a project. It survives Restore, Duplicate and a package round trip. */
  id: string;
  fileName: string;
  sha256: string;
  sizeBytes: number;
  inspection: PayloadInspection;
  updatedAt: string;
};

/** What a worker task needs of a payload. */
export type EncodedPayload = PayloadAddress & { bytes: Uint8Array; inspection: PayloadInspection };

/** Drops the other members, and those that are undefined. */
export function getPayloadAddress({ exchange, assignment }: PayloadAddress): PayloadAddress {
  return { ...(exchange && { exchange }), ...(assignment && { assignment }) };
}

/** Drops the other members, which would be copied to the worker too. */
export function getEncodedPayload(payload: EncodedPayload): EncodedPayload {
  return { bytes: payload.bytes, inspection: payload.inspection, ...getPayloadAddress(payload) };
}

/** Equal assignments give equal JSON text. */
export function encodeAssignment(assignment: Assignment | null | undefined): string | null {
  return assignment ? JSON.stringify(assignment, Object.keys(assignment).sort()) : null;
}

/** True when `payload` still has the text and the assignment that `result` was computed from. */
export function isResultCurrent(
  result: { payloadSha: string; encodedAssignment: string | null } | undefined,
  payload: Payload | undefined,
): boolean {
  return (
    payload !== undefined &&
    result?.payloadSha === payload.sha256 &&
    result.encodedAssignment === encodeAssignment(payload.assignment)
  );
}

/** In an API project a verdict depends on the call too. The host selects no operation. */
export function getDuplicateKey({ sha256, exchange }: Payload, isApi: boolean): string {
  if (!isApi || exchange === undefined) {
    return sha256;
  }
  const { method, path, messageKind, status, mediaType, queryNames } = exchange;
  return JSON.stringify([sha256, method, path, messageKind, status, mediaType, queryNames]);
}

/** Also tells apart the payloads that are assigned to different bodies. */
export function getAssignedDuplicateKey(payload: Payload, isApi: boolean): string {
  return `${getDuplicateKey(payload, isApi)} ${isApi ? encodeAssignment(payload.assignment) : ''}`;
}

/** Maps each duplicate to the first payload that it repeats, so deleting them all loses nothing. */
export function findOriginals(payloads: Payload[], isApi: boolean): Map<Payload, Payload> {
  const firstPayloadsByKey = new Map<string, Payload>();
  const originals = new Map<Payload, Payload>();
  for (const payload of payloads) {
    const key = getAssignedDuplicateKey(payload, isApi);
    const original = getOrInsert(firstPayloadsByKey, key, () => payload);
    if (original !== payload) {
      originals.set(payload, original);
    }
  }
  return originals;
}

export function isValidJson(payload: Payload): boolean {
  return payload.inspection.parseError === null;
}

export function findPayloadRepair({ inspection }: Payload): Repair | null {
  return inspection.parseError === null ? null : findRepair(inspection.parseError);
}

/** In bytes. 0 without payloads. */
export function getLargestSize(payloads: Pick<Payload, 'sizeBytes'>[]): number {
  return payloads.reduce((max, { sizeBytes }) => Math.max(max, sizeBytes), 0);
}
