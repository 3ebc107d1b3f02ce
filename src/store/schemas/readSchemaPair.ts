import { readContents } from '../../database/contentRepository';
import type { Database } from '../../database/createDatabase';
import { readProject } from '../../database/projectRepository';
import { readSchemas } from '../../database/schemaRepository';
import { getSchemaPairReference, type SchemaPairReference } from '../../models/schema';
import type { EncodedSchemaPair } from '../../worker/decodeSchemaPair';

export async function readCurrentSchemaPairReference(
  database: Database,
  projectId: string,
): Promise<SchemaPairReference> {
  const [schemas, project] = await Promise.all([
    readSchemas(database, projectId),
    readProject(database, projectId),
  ]);
  return getSchemaPairReference(schemas, project.schemaOptions);
}

/** Reads both schemas in the form that worker tasks take. */
export async function readSchemaPair(
  database: Database,
  { baselineSha, candidateSha, schemaOptions }: SchemaPairReference,
): Promise<EncodedSchemaPair> {
  const [baselineBytes, candidateBytes] = await readContents(database, [baselineSha, candidateSha]);
  return { baselineBytes, candidateBytes, schemaOptions };
}
