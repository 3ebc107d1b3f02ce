import { getEndpointKey } from './endpointFilter';
import type { EndpointCount, CallCounts, HarCall, ValueCount } from './types';

const MAX_COUNTED_VALUES = 30;
/** Keeps the summary within one worker message. */
const MAX_COUNTED_ENDPOINTS = 2000;

function countValue(counts: ValueCount[], value: string): void {
  const valueCount = counts.find(candidate => candidate.value === value);
  if (valueCount !== undefined) {
    valueCount.count++;
  } else if (counts.length < MAX_COUNTED_VALUES) {
    counts.push({ value, count: 1 });
  }
}

/** Counts HAR entries for the preview's filters. */
export class CallCounter {
  private readonly methods: ValueCount[] = [];
  private readonly statuses: ValueCount[] = [];
  private readonly endpoints = new Map<string, EndpointCount>();
  private unlistedBodyCount = 0;

  addCall({ endpoint, status, jsonBodyCount }: HarCall): void {
    countValue(this.methods, endpoint.method);
    countValue(this.statuses, status);
    if (jsonBodyCount === 0) {
      return;
    }
    const key = getEndpointKey(endpoint);
    const endpointCount = this.endpoints.get(key);
    if (endpointCount !== undefined) {
      endpointCount.count += jsonBodyCount;
    } else if (this.endpoints.size < MAX_COUNTED_ENDPOINTS) {
      this.endpoints.set(key, { ...endpoint, count: jsonBodyCount });
    } else {
      this.unlistedBodyCount += jsonBodyCount;
    }
  }

  getCounts(): CallCounts {
    const { methods, statuses, unlistedBodyCount } = this;
    return { methods, statuses, endpoints: [...this.endpoints.values()], unlistedBodyCount };
  }
}
