import { isJsonObject } from './isJsonObject';

/** True when `value` is an object that has the own member `name`. */
export function hasMember(value: unknown, name: string | null): boolean {
  return name !== null && isJsonObject(value) && Object.hasOwn(value, name);
}
