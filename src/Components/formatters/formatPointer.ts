/** The pointer of the whole document is the empty string, which a user could not see. */
export function formatPointer(pointer: string): string {
  return pointer === '' ? '(root)' : pointer;
}
