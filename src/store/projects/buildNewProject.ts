import { buildInsertContent } from '../../database/contentRepository';
import { buildPublishProject, buildStageProject } from '../../database/projectRepository';
import { buildSetSchema } from '../../database/schemaRepository';
import type { SchemaSide } from '../../engine/schema/types';
import { SCHEMA_SIDES } from '../../models/schema';
import { DEFAULT_SCHEMA_OPTIONS } from '../../models/schemaOptions';
import type { SqlStatement } from '../../services/SqlDriver';
import { createTextContent } from '../content/createContent';
import type { ThunkContext } from '../core/createThunkContext';

export function buildNewProject(
  context: ThunkContext,
  project: { id: string; name: string },
  schemaTexts: Record<SchemaSide, string>,
): SqlStatement[] {
  const createdAt = context.clock.getIsoTimestamp();
  const schemaOptions = DEFAULT_SCHEMA_OPTIONS;
  return [
    buildStageProject({ ...project, createdAt, updatedAt: createdAt, schemaOptions }),
    ...SCHEMA_SIDES.flatMap(side => {
      const content = createTextContent(context, schemaTexts[side]);
      return [
        buildInsertContent(content),
        buildSetSchema(project.id, side, { sha256: content.sha256, updatedAt: createdAt }),
      ];
    }),
    buildPublishProject(project.id),
  ];
}
