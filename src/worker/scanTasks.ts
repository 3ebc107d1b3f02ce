import type { Assignment } from '../engine/api/types';
import type { CaptureOptions } from '../formats/capture/types';
import { readChunkRecords } from '../formats/scan/readChunkRecords';
import type { ScanChunk } from '../formats/scan/types';
import type { ChunkTally, KnownCause } from '../models/scanTally';
import { defineSchemaTask } from './defineSchemaTask';
import { ChunkCounter } from './scan/ChunkCounter';

type TallyInput = {
  chunk: ScanChunk;
  options: CaptureOptions;
  assignment: Assignment | null;
  knownCauses: KnownCause[];
};

export const tallyScanChunk = defineSchemaTask(
  (pair, { chunk, options, assignment, knownCauses }: TallyInput): ChunkTally => {
    const counter = new ChunkCounter(pair, assignment, knownCauses);
    for (const record of readChunkRecords(chunk, options)) {
      counter.addRecord(record);
    }
    return counter.getTally();
  },
);
