import type { ParseError } from '../json/types';

export function describeParseError(subject: 'patch' | 'payload', error: ParseError): string {
  return `${error.message} (line ${error.line}, column ${error.column} of the ${subject})`;
}
