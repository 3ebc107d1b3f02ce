/** The number of changes between the saved schemas, or null while it is unknown. */
export function useDiffCount(): number | null {
  return null;
}
