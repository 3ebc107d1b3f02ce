import type { FakeServices } from '../fakes/createFakeServices';

/** From now on, every inverse restores an equal value with one more byte. */
export function corruptInverses({ engineWorker }: FakeServices) {
  const runTask = engineWorker.runTask;
  engineWorker.runTask = async (name, input) => {
    const output = await runTask(name, input);
    return name === 'applyInverses' ? output.map(bytes => Uint8Array.of(...bytes, 0x20)) : output;
  };
}
