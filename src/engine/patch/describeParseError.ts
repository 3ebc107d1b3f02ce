import type { ParseError } from '../json/types';
import type { PatchFailure, PatchParseError } from './types';

export function describeParseError(subject: 'patch' | 'payload', error: ParseError): string {
  return `${error.message} (line ${error.line}, column ${error.column} of the ${subject})`;
}

export function createPatchParseFailure(error: PatchParseError): PatchFailure {
  return {
    ok: false,
    failedIndex: error.operationIndex,
    message: describeParseError('patch', error),
  };
}

export function createPayloadParseFailure(error: ParseError): PatchFailure {
  return { ok: false, failedIndex: null, message: describeParseError('payload', error) };
}
