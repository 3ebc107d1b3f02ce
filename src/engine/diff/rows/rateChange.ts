import type { MessageRole } from '../../schema/types';
import type { Severity } from '../types';
import type { SchemaChange } from './SchemaChange';

/** `unproven` is to be reviewed, and is breaking once a payload or an example shows the break. */
export type Rating = Severity | 'unproven';

function rateIncoming(change: SchemaChange): Rating {
  const { direction } = change.entry;
  switch (change.kind) {
    case 'addedProperty':
      return change.isRequired ? 'breaking' : 'safe';
    case 'removedProperty':
      // An open object still accepts the property, but its reader may now ignore it.
      return change.isClosed || direction === 'tighten' ? 'breaking' : 'review';
    case 'addedSubtype':
      return 'safe';
    case 'removedSubtype':
      // Its parent or its union may still accept the payload, but no longer as that type.
      return direction === 'tighten' ? 'breaking' : 'unproven';
    case 'addedValues':
    case 'keyword':
      if (direction === 'change') {
        return 'unproven';
      }
      return direction === 'tighten' ? 'breaking' : 'safe';
    default:
      return change.kind === 'deprecated' ? 'safe' : 'review';
  }
}

function rateOutgoing(change: SchemaChange): Rating {
  const { direction } = change.entry;
  switch (change.kind) {
    case 'addedProperty':
      return change.isClosed ? 'review' : 'safe';
    case 'removedProperty':
      return change.isRequired ? 'breaking' : 'review';
    case 'addedSubtype':
      return 'unproven';
    case 'removedSubtype':
      return direction === 'tighten' ? 'safe' : 'unproven';
    case 'keyword':
      if (direction === 'change') {
        return 'unproven';
      }
      return direction === 'loosen' ? 'breaking' : 'safe';
    default:
      return change.kind === 'deprecated' ? 'safe' : 'review';
  }
}

/** The table of docs/changes.md. */
export function rateChange(change: SchemaChange, role: MessageRole): Rating {
  return role === 'incoming' ? rateIncoming(change) : rateOutgoing(change);
}
