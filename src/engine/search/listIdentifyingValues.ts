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

/** Each pattern matches the words of a member name. The most identifying names come first. */
const KNOWN_NAMES = [
  { kind: 'name', pattern: /^(?:(?:full |display )?name|title|subject|label|login|user ?name)$/ },
  { kind: 'id', pattern: /^(?:id|uuid|guid|sku)$/ },
  { kind: 'id', pattern: /^(?:slug|email|code|reference)$|(?:^| )(?:id|number)$/ },
  { kind: 'type', pattern: /^(?:type|kind|event|event (?:name|type)|action)$/ },
  { kind: 'amount', pattern: /^(?:amount|total|price)$/ },
  { kind: 'currency', pattern: /^currency$/ },
  { kind: 'status', pattern: /^(?:status|state)$/ },
  { kind: 'name', pattern: / name$/ },
];

/** These are long, and alike in most payloads. */
const TIMESTAMP_OR_URL = /^(?:\d{4}-\d\d-\d\d|https?:\/\/)/;

const KNOWN_NAME_RANK_COUNT = LEVEL_COUNT * KNOWN_NAMES.length;

/** At most one value of each `kind` is listed. It is null for an unknown name. A low `rank` wins. */
type Candidate = { text: string; kind: string | null; rank: number };

/** Leaves out `$schema`, and the members that can hold a secret, such as `value` beside `"name": "PASSWORD"`. */
function listPublicMembers(object: JsonObject): [string, JsonValue][] {
  const hasSecretLabel = [object.name, object.key, object.type].some(
    label => typeof label === 'string' && isSecretName(label),
  );
  return Object.keys(object)
    .slice(0, MAX_MEMBERS_PER_OBJECT)
    .filter(key => key !== '$schema')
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
  const nameIndex = KNOWN_NAMES.findIndex(({ pattern }) => pattern.test(words));
  if (nameIndex !== -1 && !TIMESTAMP_OR_URL.test(text)) {
    return {
      text,
      kind: KNOWN_NAMES[nameIndex].kind,
      rank: level * KNOWN_NAMES.length + nameIndex,
    };
  }
  const isShortText =
    typeof value === 'string' && text === fullText && !TIMESTAMP_OR_URL.test(text);
  return {
    text,
    kind: null,
    rank: KNOWN_NAME_RANK_COUNT + (isShortText ? 0 : LEVEL_COUNT) + level,
  };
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
 * Returns up to `maxCount` short texts that tell `value` apart from similar ones, the most
 * identifying first. `key` is the name of the member that holds `value`.
 * Nothing that looks like a secret is listed.
 */
export function listIdentifyingValues(value: JsonValue, maxCount: number, key = ''): string[] {
  if (isSecretName(key)) {
    return [];
  }
  const root = getRepresentative(value);
  const candidates = listCandidates(isJsonObject(root) ? root : { '': root });
  const picks: Candidate[] = [];
  for (const candidate of candidates.sort((left, right) => left.rank - right.rank)) {
    const isRepetition = picks.some(
      ({ text, kind }) => text === candidate.text || (kind !== null && kind === candidate.kind),
    );
    if (picks.length < maxCount && !isRepetition) {
      picks.push(candidate);
    }
  }
  return picks.map(({ text }) => text);
}
