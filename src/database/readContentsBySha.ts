import type { Content } from '../models/content';
import { readContentChunks, readContentSizes } from './contentRepository';
import type { Database } from './createDatabase';

/** Yields each distinct content of `shas` once, in bounded chunks. */
export async function* readContentsBySha(
  database: Database,
  shas: string[],
): AsyncGenerator<Content[]> {
  const distinctShas = Array.from(new Set(shas));
  const sizes = await readContentSizes(database, distinctShas);
  yield* readContentChunks(
    database,
    distinctShas.map((sha256, index) => ({ sha256, sizeBytes: sizes[index] })),
  );
}
