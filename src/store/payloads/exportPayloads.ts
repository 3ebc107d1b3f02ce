import { readContentChunks } from '../../database/contentRepository';
import { listPayloads } from '../../database/payloadRepository';
import { readProject } from '../../database/projectRepository';
import { concatenateBytes } from '../../formats/concatenateBytes';
import { createSafeFileName } from '../../formats/createSafeFileName';
import { createEntryName } from '../../formats/zip/createEntryName';
import { isValidJson, type Payload } from '../../models/payload';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { type AppendBytes, exportFile } from '../files/exportFile';
import { writeContentZip } from '../files/writeContentZip';
import { mapChunksInPool } from '../jobs/mapChunksInPool';
import type { Job } from '../jobs/runJob';

/** Also the extension of the file. */
export type PayloadExportFormat = 'jsonl' | 'zip';

/** Without `payloadIds`, the whole corpus is exported. */
type PayloadExport = { projectId: string; format: PayloadExportFormat; payloadIds?: string[] };

async function writeJsonLines(
  context: ThunkContext,
  job: Job,
  appendBytes: AppendBytes,
  payloads: Payload[],
): Promise<void> {
  let completedCount = 0;
  const chunks = mapChunksInPool(
    context,
    readContentChunks(context.database, payloads),
    ({ engineWorker }, chunk) =>
      engineWorker.runTask(
        'encodeJsonLines',
        chunk.map(({ bytes }) => bytes),
      ),
    { signal: job.signal },
  );
  for await (const chunk of chunks) {
    await appendBytes(concatenateBytes(chunk.map(({ output }) => output)));
    completedCount += chunk.length;
    job.reportProgress(completedCount, payloads.length);
  }
}

/** Saves payloads in corpus order. JSON Lines leaves out those that do not parse, and counts them. */
export const exportPayloads = createActionThunk(
  'payloads/exportPayloads',
  async ({ projectId, format, payloadIds }: PayloadExport, api) => {
    const { extra } = api;
    const project = await readProject(extra.database, projectId);
    const fileName = `${createSafeFileName(project.name)}-payloads.${format}`;
    const selectedIds = payloadIds && new Set(payloadIds);
    let skippedCount = 0;
    await exportFile(api, {
      jobKind: 'exportFiles',
      projectId,
      fileName,
      destination: { kind: 'save' },
      async writeContent(appendBytes, job) {
        const payloads = (await listPayloads(extra.database, projectId))
          .map((payload, index) => ({ ...payload, name: createEntryName(index, payload.fileName) }))
          .filter(({ id }) => selectedIds?.has(id) ?? true);
        if (format === 'zip') {
          return writeContentZip(extra, job, appendBytes, payloads);
        }
        const validPayloads = payloads.filter(isValidJson);
        skippedCount = payloads.length - validPayloads.length;
        return writeJsonLines(extra, job, appendBytes, validPayloads);
      },
    });
    return { fileName, skippedCount };
  },
);
