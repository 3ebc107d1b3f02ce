import type { Located, Parameter } from '../types';
import type { ObjectReader } from './ObjectReader';
import { findSchemaPointer, readContents } from './readContents';

export function readParameter(
  reader: ObjectReader,
  { pointer, value }: Located,
  name: string,
  location: string,
): Parameter {
  const object = { pointer, value };
  const schemaPointer =
    findSchemaPointer(object) ??
    (reader.version === '2.0' ? pointer : (readContents(reader, object)[0]?.schemaPointer ?? null));
  const isRequired = location === 'path' || value.required === true;
  return { pointer, value, name, location, isRequired, schemaPointer };
}

/** A parameter of a later owner replaces the same one of an earlier owner. */
export function readParameters(reader: ObjectReader, owners: Located[]): Parameter[] {
  const parametersByKey = new Map<string, Parameter>();
  for (const object of owners.flatMap(owner => reader.listItems(owner, 'parameters'))) {
    const { name, in: location } = object.value;
    if (typeof name === 'string' && typeof location === 'string') {
      const key = `${location} ${location === 'header' ? name.toLowerCase() : name}`;
      parametersByKey.set(key, readParameter(reader, object, name, location));
    } else {
      reader.addFault(object.pointer, 'A parameter must have "name" and "in"');
    }
  }
  return Array.from(parametersByKey.values());
}
