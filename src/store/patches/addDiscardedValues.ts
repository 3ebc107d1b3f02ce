import type { DiscardedValues } from '../../engine/patch/types';
import type { DiscardSummary } from '../../models/recipePreview';

const MAX_EXAMPLE_COUNT = 5;

export function createDiscardSummary(): DiscardSummary {
  return { count: 0, payloadCount: 0, examples: [] };
}

/** Adds the values of one payload to `summary`. Its examples are distinct values. */
export function addDiscardedValues(
  summary: DiscardSummary,
  payloadId: string,
  { count, examples }: DiscardedValues,
): void {
  summary.count += count;
  summary.payloadCount += Number(count > 0);
  for (const example of examples) {
    const isListed = summary.examples.some(
      ({ pointer, valueText }) => pointer === example.pointer && valueText === example.valueText,
    );
    if (!isListed && summary.examples.length < MAX_EXAMPLE_COUNT) {
      summary.examples.push({ ...example, payloadId });
    }
  }
}
