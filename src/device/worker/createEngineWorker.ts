import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import type { EngineWorker } from '../../services/EngineWorker';
import { runWorkerTask, type TaskName } from '../../worker/runWorkerTask';
import { decodeWorkerMessage, encodeWorkerMessage, type WorkerMessage } from './workerMessage';

function runEncodedTask(name: TaskName, input: WorkerMessage): WorkerMessage {
  'worklet';
  return encodeWorkerMessage(runWorkerTask(name, decodeWorkerMessage(input)));
}

/** The worklet runtime is a second Hermes instance, with its own thread and a serial queue. */
export function createEngineWorker(): EngineWorker {
  let runtime: WorkletRuntime | null = null;

  return {
    async runTask(name, input) {
      runtime ??= createWorkletRuntime({ name: 'engine', enableNetworking: false });
      const message = encodeWorkerMessage(input);
      return decodeWorkerMessage(await runOnRuntimeAsync(runtime, runEncodedTask, name, message));
    },
  };
}
