import type { ComparedSchema } from '../../../schema/comparison/createComparedSchema';
import { NEGATIVE } from '../../../schema/comparison/effects';
import type { Sides } from '../../../schema/comparison/sides';
import { findEnclosingKeyword } from '../findCondition';
import { API_ANNOTATION_LABELS } from '../listAnnotationChanges';
import type { ChangeEntry, PropertyKind, SchemaChange } from '../SchemaChange';
import type { Audience } from './createAudience';
import { describeSubschemaKeyword, getEditVerb } from './describeSubschemaKeyword';
import { describeSetting, describeValueKeyword } from './describeValueKeyword';
import { quoteValue, type Wording } from './phrases';

/** Below these keywords, a change does not say what the field itself can be. */
const CONTEXT_LABELS = new Map([
  ['if', 'In a condition'],
  ['then', 'In some cases'],
  ['else', 'In some cases'],
  ['dependentSchemas', 'In some cases'],
  ['dependencies', 'In some cases'],
  ['not', 'In an exclusion'],
  ['contains', 'In a required item'],
  ['propertyNames', 'Field names'],
]);

/** Returns text such as " in requests", or nothing for a plain schema. */
function formatLocation(preposition: string, { noun, isApi }: Audience): string {
  return isApi ? ` ${preposition} ${noun}` : '';
}

function describeRequired({ after }: ChangeEntry, audience: Audience): Wording {
  const location = formatLocation('in', audience);
  const messages =
    audience.role === 'outgoing'
      ? [`Now always present${location}`, `Can now be missing${formatLocation('from', audience)}`]
      : [
          `Now required${location}`,
          `${audience.role === 'both' ? 'Now optional' : 'No longer required'}${location}`,
        ];
  return { message: messages[after === undefined ? 1 : 0], condition: 'without it' };
}

function describeProperty(
  { kind, isRequired, isExcluded }: PropertyKind,
  audience: Audience,
): string {
  const access = audience.messageKind === 'request' ? 'read-only' : 'write-only';
  if (kind === 'removedProperty') {
    const message = audience.isApi ? `Removed from ${audience.noun}` : 'Field removed';
    return isExcluded ? `Now ${access}` : message;
  }
  if (isExcluded) {
    return `No longer ${access}${isRequired ? ', and required' : ''}`;
  }
  const requiredWord = audience.role === 'outgoing' ? '' : 'required ';
  return `New ${isRequired ? requiredWord : 'optional '}field${formatLocation('in', audience)}`;
}

function describeAnnotation(entry: ChangeEntry): Wording {
  const label = API_ANNOTATION_LABELS.get(entry.keyword) ?? entry.keyword;
  const isText = typeof (entry.after ?? entry.before) === 'string';
  return { message: isText ? describeSetting(label, entry) : `${label} ${getEditVerb(entry)}` };
}

function describeEdit(
  change: SchemaChange,
  schemas: Sides<ComparedSchema>,
  audience: Audience,
): Wording {
  const { entry } = change;
  switch (change.kind) {
    case 'addedProperty':
    case 'removedProperty':
      return { message: describeProperty(change, audience) };
    case 'default':
      return { message: describeSetting('Default', entry) };
    case 'annotation':
      return describeAnnotation(entry);
    case 'deprecated':
      return { message: 'Now deprecated' };
    case 'unsupported': {
      const subject = `Unsupported keyword ${quoteValue(entry.keyword)}`;
      const isAddedOrRemoved = entry.before === undefined || entry.after === undefined;
      return {
        message: isAddedOrRemoved ? `${subject} ${getEditVerb(entry)}` : `${subject} differs`,
      };
    }
    default:
      return entry.keyword === 'required'
        ? describeRequired(entry, audience)
        : (describeValueKeyword(entry) ?? describeSubschemaKeyword(change, schemas));
  }
}

export function describeChange(
  change: SchemaChange,
  schemas: Sides<ComparedSchema>,
  audience: Audience,
): Wording {
  const wording = describeEdit(change, schemas, audience);
  const owner = schemas.candidate.document.findNode(change.entry.pointer);
  // A definition does not show that only a `not` refers to it.
  const isNegated =
    change.pairs.length > 0 && change.pairs.every(pair => pair.polarity === NEGATIVE);
  const enclosingKeyword = owner && findEnclosingKeyword(owner, Array.from(CONTEXT_LABELS.keys()));
  const keyword = enclosingKeyword ?? (isNegated ? 'not' : null);
  const label = change.kind === 'inapplicable' ? 'No effect' : CONTEXT_LABELS.get(keyword ?? '');
  if (label === undefined) {
    return wording;
  }
  const { message } = wording;
  return {
    message: `${label}: ${message[0].toLowerCase()}${message.slice(1)}`,
  };
}
