import type { MessageKind, MessageRole, Role } from '../../../schema/types';
import { joinWithAnd } from '../../../text/joinWithAnd';
import type { ComparisonUse } from '../ComparisonUse';

/** Who a change concerns. */
export type Audience = {
  role: Role;
  /** Of the first use. A plain incoming schema counts as a request. */
  messageKind: MessageKind;
  /** Such as "requests" or "responses and webhooks", and "payloads" for a plain schema. */
  noun: string;
  isApi: boolean;
};

/** The API sends the request of a webhook or a callback. */
const NOUNS: Record<MessageRole, Record<MessageKind, string>> = {
  incoming: { request: 'requests', response: 'webhook responses' },
  outgoing: { request: 'webhooks', response: 'responses' },
};

export function createAudience(uses: Pick<ComparisonUse, 'role' | 'messageKind'>[]): Audience {
  const [{ role, messageKind }] = uses;
  const nouns = uses.map(use => (use.messageKind ? NOUNS[use.role][use.messageKind] : 'payloads'));
  return {
    role: uses.every(use => use.role === role) ? role : 'both',
    messageKind: messageKind ?? (role === 'incoming' ? 'request' : 'response'),
    noun: joinWithAnd(Array.from(new Set(nouns)).sort()),
    isApi: messageKind !== null,
  };
}
