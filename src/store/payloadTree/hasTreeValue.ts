import { createAppThunk } from '../core/createAppThunk';
import { type KeyedText, runTextTask } from '../core/runTextTask';

/** `source` parses. */
export const hasTreeValue = createAppThunk(
  'payloadTree/hasTreeValue',
  ({ source, pointer }: { source: KeyedText; pointer: string }, { extra }) =>
    runTextTask(source, reference =>
      extra.engineWorker.runTask('hasTreeValue', { ...reference, pointer }),
    ),
);
