import { addContentSizes, readContentsBySha } from '../../database/contentRepository';
import { isLargeDescription } from '../../models/schema';
import type { ThunkContext } from '../core/createThunkContext';

/** Returns those of `schemaShas` whose stored text is an API description. It compiles nothing. */
export async function findDescriptionShas(
  { database, engineWorker }: ThunkContext,
  schemaShas: string[],
): Promise<Set<string>> {
  const schemas = await addContentSizes(
    database,
    schemaShas.map(sha256 => ({ sha256 })),
  );
  // Only a description is stored above the document limit, so such a text need not be read.
  const descriptionShas = new Set(schemas.filter(isLargeDescription).map(({ sha256 }) => sha256));
  const otherShas = schemaShas.filter(sha256 => !descriptionShas.has(sha256));
  for await (const chunk of readContentsBySha(database, otherShas)) {
    const documents = chunk.map(({ bytes }) => bytes);
    const results = await engineWorker.runTask('identifyDescriptions', documents);
    chunk
      .filter((_content, index) => results[index])
      .forEach(({ sha256 }) => descriptionShas.add(sha256));
  }
  return descriptionShas;
}
