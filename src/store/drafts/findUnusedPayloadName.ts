import type { Payload } from '../../models/payload';

/** Returns the first of payload-1.json, payload-2.json and so on that no payload has. */
export function findUnusedPayloadName(payloads: Payload[]): string {
  const usedNames = new Set(payloads.map(payload => payload.fileName));
  let number = 1;
  while (usedNames.has(`payload-${number}.json`)) {
    number++;
  }
  return `payload-${number}.json`;
}
