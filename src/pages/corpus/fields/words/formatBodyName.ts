import { formatRouteLabel } from '../../../../models/labels';
import type { FieldBody } from '../../../../store/fields/fieldBodiesQuery';

/** Returns null for the only body of a plain project. */
export function formatBodyName({ route, schemaStates }: FieldBody): string | null {
  if (route !== null) {
    return formatRouteLabel(route);
  }
  return schemaStates.baseline === 'missing' ? 'Unmatched payloads' : null;
}
