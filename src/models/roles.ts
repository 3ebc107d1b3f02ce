import type { Role } from '../engine/schema/types';

export const ROLES: readonly Role[] = ['incoming', 'outgoing', 'both'];

export const ROLE_LABELS: Record<Role, string> = {
  incoming: 'Incoming',
  outgoing: 'Outgoing',
  both: 'Both',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  incoming: 'Requests, stored data or settings: old payloads must still pass',
  outgoing: 'Responses or events: new payloads must suit old readers',
  both: 'Sent and received: a change takes the worse severity',
};
