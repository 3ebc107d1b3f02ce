import type { DiscardedValues, LocatedValue } from '../../engine/patch/types';
import type { MappingTarget } from '../../engine/recipe/types';
import type { DiscardSummary } from '../../models/recipePreview';

const MAX_EXAMPLE_COUNT = 5;

type PayloadDiscards = { discarded: DiscardedValues; mappingTargets: MappingTarget[] };

function addExample({ examples }: DiscardSummary, payloadId: string, value: LocatedValue): void {
  const isListed = examples.some(
    ({ pointer, valueText }) => pointer === value.pointer && valueText === value.valueText,
  );
  if (!isListed && examples.length < MAX_EXAMPLE_COUNT) {
    examples.push({ ...value, payloadId });
  }
}

/**
 * Sums the discarded values of single payloads, and adds the values that are mapped onto one
 * that any of the payloads already has.
 */
export class DiscardCollector {
  private readonly discardsByPayloadId = new Map<string, PayloadDiscards>();
  private readonly presentKeys = new Set<string>();

  addPayload(payloadId: string, { discarded, mappingTargets }: PayloadDiscards): void {
    this.discardsByPayloadId.set(payloadId, { discarded, mappingTargets });
    for (const { key } of mappingTargets.filter(target => target.isPresent)) {
      this.presentKeys.add(key);
    }
  }

  /** Its examples are distinct values. */
  getSummary(): DiscardSummary {
    const summary: DiscardSummary = { count: 0, payloadCount: 0, examples: [] };
    for (const [payloadId, { discarded, mappingTargets }] of this.discardsByPayloadId) {
      const merged = mappingTargets
        .filter(target => this.presentKeys.has(target.key))
        .map(target => target.mapped);
      const losses = [discarded, ...merged].filter(({ count }) => count > 0);
      summary.payloadCount += Number(losses.length > 0);
      for (const { count, examples } of losses) {
        summary.count += count;
        examples.forEach(example => addExample(summary, payloadId, example));
      }
    }
    return summary;
  }
}
