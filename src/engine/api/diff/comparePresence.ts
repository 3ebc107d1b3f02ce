import type { Sides } from '../../schema/comparison/sides';
import type { MessageRole } from '../../schema/types';
import type { Located } from '../types';
import type { Finding } from './changes';

type Presence = 'absent' | 'optional' | 'required';

type Rule = Pick<Finding, 'severity' | 'direction' | 'consequence'>;

const RULES: Record<MessageRole, Record<string, Rule | undefined>> = {
  incoming: {
    'absent optional': {
      severity: 'safe',
      direction: null,
      consequence: 'Clients can leave it out, as they do today.',
    },
    'absent required': {
      severity: 'breaking',
      direction: 'tighten',
      consequence: 'Existing clients do not send it, so they will be rejected.',
    },
    'optional required': {
      severity: 'breaking',
      direction: 'tighten',
      consequence: 'Clients that leave it out will be rejected.',
    },
    'required optional': {
      severity: 'safe',
      direction: 'loosen',
      consequence: 'Clients can keep sending it.',
    },
    'optional absent': {
      severity: 'review',
      direction: null,
      consequence: 'If clients still send it, it may be ignored or rejected.',
    },
    'required absent': {
      severity: 'review',
      direction: 'loosen',
      consequence: 'Every client sends it today. It may now be ignored or rejected.',
    },
  },
  outgoing: {
    'absent optional': {
      severity: 'safe',
      direction: null,
      consequence: 'Existing clients can ignore it.',
    },
    'absent required': {
      severity: 'safe',
      direction: 'tighten',
      consequence: 'Existing clients can ignore it.',
    },
    'optional required': {
      severity: 'safe',
      direction: 'tighten',
      consequence: 'Clients now always receive it.',
    },
    'required optional': {
      severity: 'breaking',
      direction: 'loosen',
      consequence: 'It was always present. Clients that rely on it may find nothing.',
    },
    'optional absent': {
      severity: 'review',
      direction: null,
      consequence: 'Clients that read it will no longer receive it.',
    },
    'required absent': {
      severity: 'breaking',
      direction: 'loosen',
      consequence: 'It was always present. Clients that read it will find nothing.',
    },
  },
};

function getPresence(member: { isRequired: boolean } | null): Presence {
  if (member === null) {
    return 'absent';
  }
  return member.isRequired ? 'required' : 'optional';
}

function formatMessage(before: Presence, after: Presence, noun: string): string {
  if (before === 'absent') {
    return `New ${after} ${noun}`;
  }
  return after === 'absent' ? `Removed ${noun}` : `The ${noun} is now ${after}`;
}

/** Compares whether a parameter, a header or a body exists and is required. */
export function comparePresence(
  members: Sides<{ isRequired: boolean } | null>,
  role: MessageRole,
  noun: string,
  keyword: string,
): Finding | null {
  const before = getPresence(members.baseline);
  const after = getPresence(members.candidate);
  const rule = RULES[role][`${before} ${after}`];
  if (rule === undefined) {
    return null;
  }
  return {
    ...rule,
    message: formatMessage(before, after, noun),
    keyword,
    beforeText: before === 'absent' ? null : before,
    afterText: after === 'absent' ? null : after,
  };
}

export function compareDeprecation({ baseline, candidate }: Sides<Located>): Finding | null {
  const isDeprecated = candidate.value.deprecated === true;
  if (isDeprecated === (baseline.value.deprecated === true)) {
    return null;
  }
  return {
    severity: 'safe',
    direction: null,
    message: isDeprecated ? 'Now deprecated' : 'No longer deprecated',
    consequence: isDeprecated
      ? 'It still works. Clients should stop using it before it is removed.'
      : 'Clients can keep using it.',
    keyword: 'deprecated',
    beforeText: String(!isDeprecated),
    afterText: String(isDeprecated),
  };
}
