import { wrap } from 'comlink';
import type { EngineWorker, TerminableWorker } from '../src/services/EngineWorker';
// Inlined, so that starting a worker needs no request.
import EngineWebWorker from './engine.worker?worker&inline';

export function startWebWorker(onCrash: (detail: string) => void): TerminableWorker {
  const worker = new EngineWebWorker();
  // The event of a script that fails to load has no message.
  worker.addEventListener('error', event => onCrash(event.message ?? 'The script did not load.'));
  // Comlink's own Remote type drops the type parameter of `runTask`.
  const engine = wrap(worker) as unknown as EngineWorker;
  return {
    runTask: (name, input) => engine.runTask(name, input),
    terminate: () => worker.terminate(),
  };
}
