import { parsePointer } from './parsePointer';

/** The root is its own parent. */
export function getParentPointer(pointer: string): string {
  return pointer.slice(0, Math.max(pointer.lastIndexOf('/'), 0));
}

/** The unescaped member name or index that `pointer` ends with. It is empty for the root. */
export function getLastToken(pointer: string): string {
  return parsePointer(pointer)?.pop() ?? '';
}

/** True when `pointer` is `ancestor`, or a location inside it. */
export function isWithin(pointer: string, ancestor: string): boolean {
  return pointer === ancestor || pointer.startsWith(`${ancestor}/`);
}
