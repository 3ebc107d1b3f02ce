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

export function buildNewProject(
  context: ThunkContext,
  project: NewProject,
  schemas: Record<SchemaSide, { text: string; origin?: SchemaOrigin }>,
): SqlStatement[] {
  const createdAt = context.clock.getIsoTimestamp();
  const { schemaOptions = DEFAULT_SCHEMA_OPTIONS } = project;
  return [
    buildStageProject({ ...project, createdAt, updatedAt: createdAt, schemaOptions }),
    ...SCHEMA_SIDES.flatMap(side => {
      const { text, origin = null } = schemas[side];
      const content = createTextContent(context, text);
      return [
        buildInsertContent(content),
        buildSetSchema(project.id, side, { sha256: content.sha256, updatedAt: createdAt }),
        buildSetSchemaOrigin(project.id, side, origin),
      ];
    }),
    buildPublishProject(project.id),
  ];
}
