import { wrap } from 'comlink';
import type { EngineWorker } from '../src/services/EngineWorker';

type RemoteEngine = EngineWorker & { confirmLoaded(): Promise<true> };

export async function createPreviewEngineWorker(): Promise<EngineWorker> {
  const worker = new Worker(new URL('./engine.worker.ts', import.meta.url), { type: 'module' });
  // Comlink's own Remote type drops the type parameter of `runTask`.
  const engine = wrap(worker) as unknown as RemoteEngine;
  await engine.confirmLoaded();
  return { runTask: (name, input) => engine.runTask(name, input) };
}
