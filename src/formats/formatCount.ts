/** Separates thousands with commas. `toLocaleString` crosses into native code on Hermes. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
