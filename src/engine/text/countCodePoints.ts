const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

export function countCodePoints(text: string): number {
  return text.replace(SURROGATE_PAIR, '_').length;
}
