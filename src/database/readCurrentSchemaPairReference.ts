import { getSchemaPairReference, type SchemaPairReference } from '../models/schema';
import type { Database } from './createDatabase';
import { readProject } from './projectRepository';
import { readSchemas } from './schemaRepository';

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
