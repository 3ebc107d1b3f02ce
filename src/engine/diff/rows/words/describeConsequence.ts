import { capitalize } from '../../../text/capitalize';
import type { Rating } from '../rateChange';
import type { PropertyKind, SchemaChange } from '../SchemaChange';
import type { Audience } from './createAudience';
import type { Wording } from './phrases';

const OVERLAP_NOTE = 'The alternatives may overlap, and oneOf rejects a value that matches two.';

/** True for an added or removed branch that lacks the direction that it would have in `anyOf`. */
function canOverlap({ entry: { keyword, key, before, after, direction } }: SchemaChange): boolean {
  const isAddedOrRemoved = key !== null && (before === undefined || after === undefined);
  return (
    keyword === 'oneOf' &&
    isAddedOrRemoved &&
    direction !== (before === undefined ? 'loosen' : 'tighten')
  );
}

function nameParty({ role, isApi }: Audience): string {
  if (isApi) {
    return 'Clients';
  }
  return role === 'incoming' ? 'Senders' : 'Readers';
}

function describeIncomingProperty(
  change: PropertyKind,
  audience: Audience,
  rating: Rating,
): string {
  const [payloads, senders] = [capitalize(audience.noun), nameParty(audience)];
  if (change.kind === 'removedProperty') {
    return rating === 'breaking'
      ? `${payloads} that still have it will be rejected.`
      : `${payloads} that still have it are accepted, but it may be ignored.`;
  }
  if (change.isRequired) {
    return `${payloads} without it will be rejected.`;
  }
  return change.isClosed
    ? `${senders} can leave it out.`
    : `${senders} can leave it out. Any that already send this name must follow the new rules.`;
}

function describeOutgoingProperty(change: PropertyKind, audience: Audience): string {
  const readers = nameParty(audience);
  if (change.kind === 'removedProperty') {
    return change.isRequired
      ? `It was always present. ${readers} that read it will find nothing.`
      : `It was optional, but ${readers.toLowerCase()} may rely on it where it was present.`;
  }
  return change.isClosed
    ? `The baseline allows no other fields, so ${readers.toLowerCase()} that validate will reject it.`
    : `${readers} that do not know it can ignore it.`;
}

function describeIncomingKeyword(
  { entry: { direction } }: SchemaChange,
  { condition }: Wording,
  audience: Audience,
  rating: Rating,
): string {
  const { noun } = audience;
  if (rating === 'safe') {
    return `${nameParty(audience)} need no change: ${noun} that pass today are not affected.`;
  }
  if (direction === 'tighten' && condition !== undefined) {
    return `${capitalize(noun)} ${condition} will be rejected.`;
  }
  return `Some ${noun} that pass today ${rating === 'breaking' ? 'will' : 'may'} be rejected.`;
}

function describeOutgoingKeyword(
  { entry: { direction } }: SchemaChange,
  { condition }: Wording,
  audience: Audience,
  rating: Rating,
): string {
  const { noun } = audience;
  const readers = nameParty(audience);
  if (rating === 'safe') {
    return `${readers} need no change: it only narrows what ${noun} can hold.`;
  }
  if (direction === 'loosen' && condition !== undefined) {
    return `${readers} can now get ${noun} ${condition}, which they do not expect.`;
  }
  const modal = rating === 'breaking' ? 'can' : 'may';
  return `${readers} ${modal} now get ${noun} that the baseline does not allow.`;
}

function describeRemovedSubtype(audience: Audience, rating: Rating): string {
  const [payloads, party] = [capitalize(audience.noun), nameParty(audience)];
  if (audience.role === 'incoming') {
    return rating === 'breaking'
      ? `${payloads} of this type can now be rejected.`
      : `${payloads} of this type are no longer recognized, and may be rejected.`;
  }
  return rating === 'safe'
    ? `${party} need no change: they no longer get this type.`
    : `If this type is still sent, it may lack the fields that ${party.toLowerCase()} expect.`;
}

/** Says what a change with this `rating` means for an `audience` that has one role. */
export function describeConsequence(
  change: SchemaChange,
  wording: Wording,
  audience: Audience,
  rating: Rating,
): string {
  const isIncoming = audience.role === 'incoming';
  const party = nameParty(audience);
  switch (change.kind) {
    case 'addedProperty':
    case 'removedProperty':
      return isIncoming
        ? describeIncomingProperty(change, audience, rating)
        : describeOutgoingProperty(change, audience);
    case 'default':
      return isIncoming
        ? `${capitalize(audience.noun)} that leave it out may be treated differently.`
        : `${party} may assume the wrong value when it is missing.`;
    case 'deprecated':
      return 'It still works, and may be removed later.';
    case 'annotation':
      return `Validation does not check it, but ${party.toLowerCase()} may depend on it.`;
    case 'inapplicable':
      return 'It has no effect on a value of this type. Check whether it belongs on another field.';
    case 'redundantBranch':
      return 'The other alternatives allow the same values, but generated clients have a type for each.';
    case 'ignored':
      return 'This draft ignores a keyword beside $ref, but some validators apply it.';
    case 'unsupported':
      return change.entry.failClosedSide === null
        ? 'This keyword cannot be evaluated, so its effect is unknown.'
        : `The ${change.entry.failClosedSide} fails closed because of it, and rejects every payload.`;
    case 'addedSubtype':
      return isIncoming
        ? `${party} need no change. Any that already send this type must follow its schema.`
        : `${party} that handle only the known types may fail on a new one.`;
    case 'removedSubtype':
      return describeRemovedSubtype(audience, rating);
    case 'addedValues':
      return isIncoming
        ? describeIncomingKeyword(change, wording, audience, rating)
        : `${party} that handle only the known values may fail on a new one.`;
    case 'keyword': {
      const describeKeyword = isIncoming ? describeIncomingKeyword : describeOutgoingKeyword;
      const text = describeKeyword(change, wording, audience, rating);
      return canOverlap(change) ? `${text} ${OVERLAP_NOTE}` : text;
    }
  }
}
