import {
  abortWorkletRuntime,
  createWorkletRuntime,
  runOnRuntimeAsync,
} from 'react-native-worklets';
import type { TerminableWorker } from '../../services/EngineWorker';
import { runWorkerTask, type TaskName } from '../../worker/runWorkerTask';
import { decodeWorkerMessage, encodeWorkerMessage, type WorkerMessage } from './workerMessage';

function runEncodedTask(name: TaskName, input: WorkerMessage): WorkerMessage {
  'worklet';
  return encodeWorkerMessage(runWorkerTask(name, decodeWorkerMessage(input)));
}

/** A worklet runtime is another Hermes instance, with its own thread and a serial queue. */
export function startWorkletThread(): TerminableWorker {
  const runtime = createWorkletRuntime({
    name: 'engine',
    enableNetworking: false,
    abortable: true,
  });

  return {
    async runTask(name, input) {
      const message = encodeWorkerMessage(input);
      return decodeWorkerMessage(await runOnRuntimeAsync(runtime, runEncodedTask, name, message));
    },
    // A running task is not interrupted. The thread and the heap are released when it returns.
    terminate: () => abortWorkletRuntime(runtime.runtimeId),
  };
}
