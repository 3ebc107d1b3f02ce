import type { Role, SchemaSide } from '../../schema/types';

/** Lists the sides that can accept an example, first the one with which it shows a break. */
export function listValidSides(role: Role | undefined): SchemaSide[] {
  return role === 'outgoing' ? ['candidate', 'baseline'] : ['baseline', 'candidate'];
}
