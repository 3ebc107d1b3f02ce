import { appendToken } from '../../pointer/formatPointer';
import type { Located, Security } from '../types';
import { listStrings, type ObjectReader } from './ObjectReader';

/** Reads the schemes whose names pass `isIncluded`, or all of them. */
export function readSecuritySchemes(
  reader: ObjectReader,
  isIncluded?: (name: string) => boolean,
): Map<string, Located> {
  const pointer = reader.version === '2.0' ? '/securityDefinitions' : '/components/securitySchemes';
  const schemes = reader.listMembers(reader.findObject(pointer), isIncluded);
  return new Map(schemes.map(scheme => [scheme.name, scheme]));
}

export function readSecurity(reader: ObjectReader, operation: Located): Security {
  const owner = [operation, reader.root].find(({ value }) => (value.security ?? null) !== null);
  if (owner === undefined) {
    return { pointer: operation.pointer, alternatives: [] };
  }
  const alternatives = reader
    .listItems(owner, 'security')
    .map(({ value }) =>
      Object.fromEntries(Object.keys(value).map(name => [name, listStrings(value[name])])),
    );
  // A scheme that cannot be read is a fault of each operation that needs it.
  readSecuritySchemes(reader, name => alternatives.some(scopes => Object.hasOwn(scopes, name)));
  return { pointer: appendToken(owner.pointer, 'security'), alternatives };
}
