import { defineSchemaTask } from './defineSchemaTask';

/** Answers once the worker has loaded the tasks' modules. */
export function confirmStarted(): null {
  return null;
}

/** Does the work on the schemas that would otherwise delay a worker's first chunk. */
export const prepareSchemas = defineSchemaTask((pair, input: { needsDiff: boolean }): null => {
  pair.getReplayer();
  if (input.needsDiff) {
    pair.getDiff();
  }
  return null;
});
