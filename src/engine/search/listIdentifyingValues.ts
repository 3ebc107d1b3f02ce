import type { JsonObject, JsonValue } from '../json/types';
import { isJsonObject } from '../json/values/isJsonObject';
import { clipText } from '../text/clipText';
import { formatScalar, type JsonScalar } from './formatScalar';
import { isSecretName, isSecretText } from './isSecret';
import { splitName } from './splitName';

const MAX_MEMBERS_PER_OBJECT = 50;
const MAX_OBJECTS_PER_LEVEL = 4;
const LEVEL_COUNT = 3;
const MAX_NAME_LENGTH = 80;
const MAX_VALUE_LENGTH = 32;

/** Matches the words of a member name, the most identifying kind first. One of each is listed. */
const NAME_KINDS = [
  /^(?:(?:full |display )?name|title|subject|label|login|user ?name)$/,
  /^(?:id|uuid|guid|sku|slug|email|number|code|reference)$/,
  /^(?:type|kind|event|event (?:name|type)|action)$/,
  /^(?:amount|total|price)$/,
  /^currency$/,
  /^(?:status|state)$/,
  / (?:id|name|number)$/,
];

/** These are long, and alike in most payloads. */
const TIMESTAMP_OR_URL = /^(?:\d{4}-\d\d-\d\d|https?:\/\/)/;

const KNOWN_NAME_RANK_COUNT = LEVEL_COUNT * NAME_KINDS.length;

/** `kindIndex` refers to NAME_KINDS, and is -1 for any other name. A lower `rank` is preferred. */
type Candidate = { text: string; kindIndex: number; rank: number };

/** Leaves out the members that can hold a secret, such as `value` beside `"name": "PASSWORD"`. */
function listPublicMembers(object: JsonObject): [string, JsonValue][] {
  const hasSecretLabel = [object.name, object.key, object.type].some(
    label => typeof label === 'string' && isSecretName(label),
  );
  return Object.keys(object)
    .slice(0, MAX_MEMBERS_PER_OBJECT)
    .filter(key => !isSecretName(key) && !(hasSecretLabel && /value|data/i.test(key)))
    .map(key => [key, object[key]]);
}

/** An array is represented by its first item. */
function getRepresentative(value: JsonValue): JsonValue {
  return Array.isArray(value) ? (value[0] ?? null) : value;
}

function createCandidate(key: string, value: JsonScalar, level: number): Candidate | null {
  const fullText = formatScalar(value);
  const text = clipText(fullText, MAX_VALUE_LENGTH).replace(/\s+/g, ' ').trim();
  if (value === null || typeof value === 'boolean' || text === '' || isSecretText(fullText)) {
    return null;
  }
  const words = splitName(key.slice(0, MAX_NAME_LENGTH)).join(' ');
  const kindIndex = NAME_KINDS.findIndex(pattern => pattern.test(words));
  if (kindIndex !== -1 && !TIMESTAMP_OR_URL.test(text)) {
    return { text, kindIndex, rank: level * NAME_KINDS.length + kindIndex };
  }
  const isWord = typeof value === 'string' && text === fullText && !TIMESTAMP_OR_URL.test(text);
  return { text, kindIndex: -1, rank: KNOWN_NAME_RANK_COUNT + level * 2 + (isWord ? 0 : 1) };
}

/** Lists the scalars breadth first, within the limits above. */
function listCandidates(root: JsonObject): Candidate[] {
  const candidates: (Candidate | null)[] = [];
  let objects = [root];
  for (let level = 0; level < LEVEL_COUNT; level++) {
    const members = objects.slice(0, MAX_OBJECTS_PER_LEVEL).flatMap(listPublicMembers);
    objects = [];
    for (const [key, member] of members) {
      const value = getRepresentative(member);
      if (isJsonObject(value)) {
        objects.push(value);
      } else if (!Array.isArray(value)) {
        candidates.push(createCandidate(key, value, level));
      }
    }
  }
  return candidates.filter(candidate => candidate !== null);
}

/**
 * Returns up to `maxCount` short texts that tell `value` apart from similar ones, outer members
 * first and otherwise in document order. `key` is the name of the member that holds `value`.
 * Nothing that looks like a secret is listed.
 */
export function listIdentifyingValues(value: JsonValue, maxCount: number, key = ''): string[] {
  if (isSecretName(key)) {
    return [];
  }
  const root = getRepresentative(value);
  const candidates = listCandidates(isJsonObject(root) ? root : { '': root });
  const picks: Candidate[] = [];
  for (const candidate of [...candidates].sort((left, right) => left.rank - right.rank)) {
    const isRepetition = picks.some(
      ({ text, kindIndex }) =>
        text === candidate.text || (kindIndex !== -1 && kindIndex === candidate.kindIndex),
    );
    if (picks.length < maxCount && !isRepetition) {
      picks.push(candidate);
    }
  }
  return candidates.filter(candidate => picks.includes(candidate)).map(({ text }) => text);
}
