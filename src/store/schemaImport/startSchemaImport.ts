import { readSchemaOrigins } from '../../database/schemaRepository';
import type { SchemaSide } from '../../engine/schema/types';
import type { SchemaOrigin } from '../../models/schema';
import type { LocalFile } from '../../services/FileService';
import { createActionThunk, rethrowFailure } from '../core/createAppThunk';
import { runJob } from '../jobs/runJob';
import type { RootChoice, SideSource } from '../state/schemaImportTypes';
import { readSchemaFiles } from './readSchemaFiles';
import { createSchemaOrigin, hasEveryRoot, preselectRoots } from './rootSelection';

/** Without `files`, the user picks them. */
export type ImportRequest = { projectId: string; side: SchemaSide; files?: LocalFile[] };

export type ImportedSchema = SideSource & {
  origin: SchemaOrigin;
  /** Set when the roots are those of the side's previous import. */
  rememberedChoice?: RootChoice;
};

type ImportStep =
  { kind: 'choose'; choice: RootChoice } | { kind: 'store'; schema: ImportedSchema };

/** Reads the files, and decides whether the user has roots to choose. Nothing is stored yet. */
export const startSchemaImport = createActionThunk(
  'schemaImport/startSchemaImport',
  async ({ projectId, side, files }: ImportRequest, api): Promise<ImportStep> => {
    const { database, engineWorker } = api.extra;
    const outcome = await api
      .dispatch(readSchemaFiles({ projectId, files }))
      .unwrap()
      .catch(rethrowFailure);
    if (outcome.kind === 'document') {
      const origin = { fileName: outcome.fileName, rootNames: [] };
      return { kind: 'store', schema: { text: outcome.text, origin } };
    }
    const origins = await readSchemaOrigins(database, projectId);
    const choice = preselectRoots(outcome, origins[side] ?? origins.baseline ?? origins.candidate);
    if (!hasEveryRoot(outcome, origins[side]) || outcome.skippedFiles.length > 0) {
      // Its page replaces that of any earlier import.
      await engineWorker.runTask('retainSchemaImports', { importIds: [outcome.importId] });
      return { kind: 'choose', choice };
    }
    const names = choice.selectedNames;
    const built = await runJob(api, { kind: 'readFiles', projectId }, () =>
      engineWorker.runTask('buildSchemaImport', { importId: outcome.importId, names }),
    );
    if (!built.ok) {
      return { kind: 'choose', choice };
    }
    const origin = createSchemaOrigin(outcome, names);
    return { kind: 'store', schema: { ...built, origin, rememberedChoice: choice } };
  },
);
