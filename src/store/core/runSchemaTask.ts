import { readContents } from '../../database/contentRepository';
import { getSchemaPairKey, type SchemaPairReference } from '../../models/schema';
import { CACHE_MISS, type SchemaTaskInput } from '../../worker/defineSchemaTask';
import type { TaskInput, TaskName, TaskOutput } from '../../worker/runWorkerTask';
import type { ThunkContext } from './createThunkContext';

type SchemaTaskName = {
  [Name in TaskName]: TaskInput<Name> extends SchemaTaskInput ? Name : never;
}[TaskName];

/** Runs a task from `defineSchemaTask`. If the worker does not hold the pair, it is sent and prepared. */
export async function runSchemaTask<Name extends SchemaTaskName>(
  { database, engineWorker, schemaTransferQueue }: ThunkContext,
  reference: SchemaPairReference,
  name: Name,
  input: Omit<TaskInput<Name>, keyof SchemaTaskInput>,
): Promise<Exclude<TaskOutput<Name>, typeof CACHE_MISS>> {
  const keyedInput = { ...input, schemaPairKey: getSchemaPairKey(reference) } as TaskInput<Name>;

  async function sendSchemas(): Promise<TaskOutput<Name>> {
    const { baselineSha, candidateSha, schemaOptions } = reference;
    const [baselineBytes, candidateBytes] = await readContents(database, [
      baselineSha,
      candidateSha,
    ]);
    const encodedSchemas = { baselineBytes, candidateBytes, schemaOptions };
    return engineWorker.runTask(name, { ...keyedInput, encodedSchemas });
  }

  let output = await engineWorker.runTask(name, keyedInput);
  // A screen starts several tasks at once, and the one that is sending may have the same pair.
  if (output === CACHE_MISS && schemaTransferQueue.isLocked()) {
    await schemaTransferQueue.waitForUnlock();
    output = await engineWorker.runTask(name, keyedInput);
  }
  if (output === CACHE_MISS) {
    output = await schemaTransferQueue.runExclusive(sendSchemas);
  }
  return output as Exclude<TaskOutput<Name>, typeof CACHE_MISS>;
}
