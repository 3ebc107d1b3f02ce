import type { ThunkContext } from '../core/createThunkContext';

export type InvertibleDocument = { bytes: Uint8Array; inverseBytes: Uint8Array };

/** Answers for a prefix of `documents` with what each inverse makes: null where it does not apply. */
export function runInverses(
  { engineWorker }: ThunkContext,
  documents: InvertibleDocument[],
): Promise<(Uint8Array | null)[]> {
  return engineWorker.runTask(
    'applyInverses',
    documents.map(({ bytes, inverseBytes }) => ({ bytes, inverseBytes })),
  );
}
