/** Returns the lowercase words of a member name, in any naming convention: `apiKey`, `API_KEY`. */
export function splitName(name: string): string[] {
  return (
    name
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .toLowerCase()
      .match(/[a-z]+/g) ?? []
  );
}
