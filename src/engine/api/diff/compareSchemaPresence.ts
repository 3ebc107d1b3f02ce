import type { JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import { getValueAtPointer } from '../../pointer/getValueAtPointer';
import type { Sides } from '../../schema/comparison/sides';
import type { MessageRole } from '../../schema/types';
import type { Finding, MessageContext } from './changes';

const ANNOTATION_KEYWORD = /^(title|description|examples?|\$comment|x-.*)$/;

const CONSEQUENCES: Record<MessageRole, Record<'added' | 'removed', string>> = {
  incoming: {
    added: 'Anything was accepted. What does not match the new schema will be rejected.',
    removed: 'Anything is accepted now.',
  },
  outgoing: {
    added: 'Clients had to expect anything, and now know what they receive.',
    removed: 'Clients can no longer rely on what they receive.',
  },
};

function allowsEverything(schema: JsonValue | undefined): boolean {
  return isJsonObject(schema)
    ? Object.keys(schema).every(keyword => ANNOTATION_KEYWORD.test(keyword))
    : schema === true;
}

/** Reports a schema that only one side has. Without a schema, any value is allowed. */
export function compareSchemaPresence(
  { descriptions, messageKind, role }: MessageContext,
  schemaPointers: Sides<string | null>,
  keyword: string,
): Finding | null {
  const isAdded = schemaPointers.baseline === null;
  const side = isAdded ? 'candidate' : 'baseline';
  const pointer = schemaPointers[side];
  if (pointer === null || allowsEverything(getValueAtPointer(descriptions[side].root, pointer))) {
    return null;
  }
  return {
    severity: isAdded === (role === 'incoming') ? 'breaking' : 'safe',
    direction: isAdded ? 'tighten' : 'loosen',
    message: isAdded ? 'Now has a schema' : 'No longer has a schema',
    consequence: CONSEQUENCES[role][isAdded ? 'added' : 'removed'],
    keyword,
    beforeText: isAdded ? null : 'a schema',
    afterText: isAdded ? 'a schema' : null,
    addedSchema: isAdded ? { messageKind, pointer } : undefined,
  };
}
