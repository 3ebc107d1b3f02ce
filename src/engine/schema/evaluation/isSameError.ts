import type { ValidationError } from './types';

type ErrorIdentity = Pick<ValidationError, 'instancePointer' | 'schemaPointer' | 'message'>;

export function isSameError(left: ErrorIdentity, right: ErrorIdentity): boolean {
  return (
    left.schemaPointer === right.schemaPointer &&
    left.instancePointer === right.instancePointer &&
    left.message === right.message
  );
}
