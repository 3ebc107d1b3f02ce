/** Separates thousands with commas. */
export function formatCount(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatQuantity(count: number, singularNoun: string): string {
  return `${formatCount(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
