/** Any other name is quoted, so that it cannot be read as a path or as part of a sentence. */
const PLAIN_NAME = /^(?!\*$)[^\s.[\]"]+$/;

/** Returns `.sku` or `["odd.name"]`. */
export function formatMemberStep(name: string): string {
  return PLAIN_NAME.test(name) ? `.${name}` : `[${JSON.stringify(name)}]`;
}
