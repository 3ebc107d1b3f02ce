import { buildInsertContent } from '../../database/contentRepository';
import { buildPublishProject, buildStageProject } from '../../database/projectRepository';
import { buildSetSchema, buildSetSchemaOrigin } from '../../database/schemaRepository';
import type { SchemaSide } from '../../engine/schema/types';
import { SCHEMA_SIDES, type SchemaOrigin } from '../../models/schema';
import { DEFAULT_SCHEMA_OPTIONS, type ProjectSchemaOptions } from '../../models/schemaOptions';
import type { SqlStatement } from '../../services/SqlDriver';
import { createTextContent } from '../content/createContent';
import type { ThunkContext } from '../core/createThunkContext';

type NewProject = { id: string; name: string; schemaOptions?: ProjectSchemaOptions };

/** With `sha256`, the text is staged already. */
type NewSchema = ({ text: string } | { sha256: string }) & { origin?: SchemaOrigin };

export function buildNewProject(
  context: ThunkContext,
  project: NewProject,
  schemas: Record<SchemaSide, NewSchema>,
): SqlStatement[] {
  const createdAt = context.clock.getIsoTimestamp();
  const { schemaOptions = DEFAULT_SCHEMA_OPTIONS } = project;
  return [
    buildStageProject({ ...project, createdAt, updatedAt: createdAt, schemaOptions }),
    ...SCHEMA_SIDES.flatMap(side => {
      const schema = schemas[side];
      const content = 'text' in schema ? createTextContent(context, schema.text) : schema;
      return [
        ...('bytes' in content ? [buildInsertContent(content)] : []),
        buildSetSchema(project.id, side, { sha256: content.sha256, updatedAt: createdAt }),
        buildSetSchemaOrigin(project.id, side, schema.origin ?? null),
      ];
    }),
    buildPublishProject(project.id),
  ];
}
