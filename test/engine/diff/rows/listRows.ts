import { compareSchemas } from '../../../../src/engine/diff/compareSchemas';
import { listPlainUses, listSchemaRows } from '../../../../src/engine/diff/rows/listSchemaRows';
import type { MessageKind, Role } from '../../../../src/engine/schema/types';
import { createPair } from '../schemaPairs';

export const TEXT = { type: 'string' };
export const OPEN = { type: 'object' };
export const CLOSED = { type: 'object', additionalProperties: false };

export function compare(baseline, candidate) {
  return compareSchemas({ ...createPair(baseline, candidate), checksFormats: true });
}

export function listRows(baseline, candidate, role: Role = 'incoming') {
  return listSchemaRows(listPlainUses(compare(baseline, candidate), role)).rows;
}

/** Requests are incoming and responses are outgoing. */
export function listApiRows(baseline, candidate, messageKinds: MessageKind[]) {
  const comparison = compare(baseline, candidate);
  const uses = messageKinds.map(messageKind => {
    const role = messageKind === 'request' ? ('incoming' as const) : ('outgoing' as const);
    return { comparison, role, messageKind };
  });
  return listSchemaRows(uses).rows;
}
