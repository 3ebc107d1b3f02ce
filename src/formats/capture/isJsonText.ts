/** Tests the syntax only. Duplicate keys and the like are found when a payload is inspected. */
export function isJsonText(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

export function isJsonContainerText(text: string): boolean {
  return /^\s*[[{]/.test(text) && isJsonText(text);
}
