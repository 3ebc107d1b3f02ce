import type { FakeServices } from '../fakes/createFakeServices';
import { observeServices } from './observeServices';

/** The size of `value` as UTF-8 JSON, plus that of its byte arrays. */
function measureBytes(value: unknown) {
  let binaryByteCount = 0;
  const json = JSON.stringify([value], (_key, member) => {
    if (!ArrayBuffer.isView(member)) {
      return member;
    }
    binaryByteCount += member.byteLength;
    return null;
  });
  return Buffer.byteLength(json) + binaryByteCount;
}

/** Runs `work`, and returns its largest query result, batch, worker message or file access. */
export async function findLargestTransfer(services: FakeServices, work: () => Promise<unknown>) {
  let largest = { name: '', sizeBytes: 0 };
  const stopObserving = observeServices(services, async ({ method, args, run }) => {
    const result = await run();
    const sizeBytes = Math.max(measureBytes(args), measureBytes(result));
    if (sizeBytes > largest.sizeBytes) {
      largest = { name: method === 'runTask' ? String(args[0]) : method, sizeBytes };
    }
    return result;
  });
  await work().finally(stopObserving);
  return largest;
}
