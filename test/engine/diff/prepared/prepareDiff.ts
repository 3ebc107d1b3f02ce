import { loadSides } from '../../../../src/engine/api/loadSide';
import { createDiffPreparation } from '../../../../src/engine/diff/prepared/createDiffPreparation';

export function prepareDiff(baselineText: string, candidateText: string, options = {}) {
  const schemaPair = { profile: 'full' as const, baselineText, candidateText, ...options };
  const sides = loadSides(schemaPair);
  return createDiffPreparation(schemaPair, side => sides[side]).getDiff();
}

export function getReference(name: string) {
  return { $ref: `#/components/schemas/${name}` };
}

/** `operationKey` is such as "GET /orders". A null `status` selects the request. */
export function assignTo(operationKey: string, status: string | null) {
  return { assignment: { kind: 'operation' as const, operationKey, label: operationKey, status } };
}
