import type { ThunkContext } from '../core/createThunkContext';
import { mapInWorker } from '../jobs/mapInWorker';

type InvertibleDocument = { bytes: Uint8Array; inverseBytes: Uint8Array };

/** Yields each document with what its inverse makes of it: null where that does not apply. */
export function runInverses<Item extends InvertibleDocument>(
  { engineWorker }: ThunkContext,
  documents: Item[],
): AsyncGenerator<{ item: Item; output: Uint8Array | null }[]> {
  async function* yieldDocuments(): AsyncGenerator<Item[]> {
    yield documents;
  }
  return mapInWorker(yieldDocuments(), items =>
    engineWorker.runTask(
      'applyInverses',
      items.map(({ bytes, inverseBytes }) => ({ bytes, inverseBytes })),
    ),
  );
}
