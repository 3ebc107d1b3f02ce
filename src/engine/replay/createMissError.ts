import { getBodyStatus } from '../api/routing/selectBody';
import type { PayloadAddress, RouteMiss } from '../api/types';
import { formatSchemaValue } from '../schema/formatSchemaValue';
import type { ValidationError } from '../schema/evaluation/types';

type MissText = Pick<ValidationError, 'keyword' | 'message'>;

/** The texts go into reports, so they quote nothing of the call but its status. */
function describeMiss(
  { missingPart }: RouteMiss,
  { exchange, assignment }: PayloadAddress,
): MissText {
  const status =
    assignment?.kind === 'operation' ? assignment.status : exchange && getBodyStatus(exchange);
  const isRequest =
    assignment === undefined ? exchange?.messageKind === 'request' : status === null;
  switch (missingPart) {
    case 'address':
      return { keyword: 'paths', message: 'is not part of a call, and is not assigned' };
    case 'operation':
      return { keyword: 'paths', message: 'belongs to no operation of the description' };
    case 'component': {
      const name = formatSchemaValue(assignment?.kind === 'component' ? assignment.name : '');
      return { keyword: 'components', message: `is assigned to ${name}, which is no component` };
    }
    case 'status':
      return status === null
        ? { keyword: 'responses', message: 'is a response without a status' }
        : { keyword: 'responses', message: `has the status ${status}, which is not described` };
    case 'body':
      return isRequest
        ? { keyword: 'requestBody', message: 'is a body of a request that takes none' }
        : { keyword: 'content', message: `is a body of a ${status} response, which has none` };
    case 'mediaType':
      return { keyword: 'content', message: 'has a media type that is not described' };
  }
}

/** The only error of a payload on a side that cannot route it. */
export function createMissError(miss: RouteMiss, address: PayloadAddress): ValidationError {
  const schemaPointer = miss.operation?.pointer ?? '';
  return { instancePointer: '', schemaPointer, ...describeMiss(miss, address), union: null };
}
