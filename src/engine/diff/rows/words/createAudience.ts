import type { Role } from '../../../schema/types';
import type { ComparisonUse } from '../ComparisonUse';

/** Who a change concerns. */
export type Audience = {
  role: Role;
  /** "requests", "responses", "requests and responses", or "payloads" for a plain schema. */
  noun: string;
  isApi: boolean;
};

export function createAudience(uses: Pick<ComparisonUse, 'role' | 'messageKind'>[]): Audience {
  const [{ role, messageKind }] = uses;
  const nouns = new Set(uses.map(use => `${use.messageKind ?? 'payload'}s`));
  return {
    role: uses.every(use => use.role === role) ? role : 'both',
    noun: Array.from(nouns).sort().join(' and '),
    isApi: messageKind !== null,
  };
}
