import type { Assignment } from '../engine/api/types';
import type { CaptureOptions } from '../formats/capture/types';
import { readChunkRecords } from '../formats/scan/readChunkRecords';
import type { ScanChunk } from '../formats/scan/types';
import type { EncodedPatch } from './applyEncodedPatch';
import { defineSchemaTask } from './defineSchemaTask';
import { ChunkMigrator, type MigratedChunk } from './migration/ChunkMigrator';

type MigrationInput = {
  chunk: ScanChunk;
  options: CaptureOptions;
  assignment: Assignment | null;
  recipe: EncodedPatch;
};

export const migrateChunk = defineSchemaTask(
  (pair, { chunk, options, assignment, recipe }: MigrationInput): MigratedChunk => {
    const migrator = new ChunkMigrator(pair, recipe, assignment);
    for (const record of readChunkRecords(chunk, options)) {
      migrator.addRecord(record);
    }
    return migrator.getResult();
  },
);
