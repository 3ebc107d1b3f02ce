import { buildInsertContent } from '../../database/contentRepository';
import { buildPublishProject, buildStageProject } from '../../database/projectRepository';
import { buildSetSchema, buildSetSchemaOrigin } from '../../database/schemaRepository';
import type { SchemaSide } from '../../engine/schema/types';
import type { Content } from '../../models/content';
import { SCHEMA_SIDES, type SchemaOrigin } from '../../models/schema';
import { DEFAULT_SCHEMA_OPTIONS, type ProjectSchemaOptions } from '../../models/schemaOptions';
import type { SqlStatement } from '../../services/SqlDriver';
import { createTextContent } from '../content/createContent';
import type { ThunkContext } from '../core/createThunkContext';

type NewProject = { id: string; name: string; schemaOptions?: ProjectSchemaOptions };

type NewSchema = ({ text: string } | { content: Content }) & { origin?: SchemaOrigin };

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
      const content = 'text' in schema ? createTextContent(context, schema.text) : schema.content;
      return [
        buildInsertContent(content),
        buildSetSchema(project.id, side, { sha256: content.sha256, updatedAt: createdAt }),
        buildSetSchemaOrigin(project.id, side, schema.origin ?? null),
      ];
    }),
    buildPublishProject(project.id),
  ];
}
