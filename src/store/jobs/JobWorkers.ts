import { Mutex } from 'async-mutex';
import { FailureError } from '../../models/failure';
import type { EngineWorker } from '../../services/EngineWorker';
import type { ThunkContext } from '../core/createThunkContext';
import type { WorkerPlan } from './planWorkers';

/** `context.engineWorker` is this worker. */
export type JobWorker = { context: ThunkContext; status: 'starting' | 'idle' | 'busy' };

type OwnWorker = JobWorker & { terminate(): void };

/**
 * The workers of one job. It begins on the shared worker, which has the schemas already, and
 * leaves that to other actions once its own workers are ready.
 */
export class JobWorkers {
  private readonly context: ThunkContext;
  private readonly plan: WorkerPlan;
  private readonly onChange: () => void;
  private readonly sharedWorker: JobWorker;
  private ownWorkers: OwnWorker[] = [];
  private hasStartFailed = false;
  private isStopped = false;

  /** `onChange` is called when a worker has become ready, or has failed to start. */
  constructor(context: ThunkContext, plan: WorkerPlan, onChange: () => void) {
    this.context = context;
    this.plan = plan;
    this.onChange = onChange;
    this.sharedWorker = { context: this.bindContext(context.engineWorker), status: 'idle' };
  }

  getOwnWorkerCount(): number {
    return this.ownWorkers.length;
  }

  /** With `needsOwnWorker`, it returns the shared worker only if the job can have no other. */
  findIdleWorker(needsOwnWorker: boolean): JobWorker | undefined {
    const { ownWorkers, sharedWorker } = this;
    const mayShare = needsOwnWorker
      ? ownWorkers.length === 0 && !this.canStartWorker()
      : ownWorkers.length === 0 || ownWorkers.some(worker => worker.status === 'starting');
    const workers = mayShare ? [...ownWorkers, sharedWorker] : ownWorkers;
    return workers.find(worker => worker.status === 'idle');
  }

  /** Starts workers until the job has `workerCount` of its own, as far as the limits allow. */
  growTo(workerCount: number): void {
    while (this.ownWorkers.length < workerCount && this.canStartWorker()) {
      this.startWorker();
    }
  }

  /** Terminates the job's own workers. Every later task of the job rejects as `cancelled`. */
  stop(): void {
    this.isStopped = true;
    this.ownWorkers.forEach(worker => worker.terminate());
    this.ownWorkers = [];
  }

  /** A job's first worker does not depend on other jobs, so that a scan cannot take them all. */
  private canStartWorker(): boolean {
    const { runningPoolWorkers, workerPool } = this.context;
    const ownCount = this.ownWorkers.length;
    const takenCount = ownCount === 0 ? 0 : runningPoolWorkers.size;
    return (
      !this.hasStartFailed &&
      ownCount < this.plan.maxWorkerCount &&
      takenCount < workerPool.maxWorkerCount
    );
  }

  private async startWorker(): Promise<void> {
    const { runningPoolWorkers, workerPool } = this.context;
    const poolWorker = workerPool.createWorker();
    const worker: OwnWorker = {
      context: { ...this.bindContext(poolWorker), schemaTransferQueue: new Mutex() },
      status: 'starting',
      terminate() {
        runningPoolWorkers.delete(poolWorker);
        poolWorker.terminate();
      },
    };
    runningPoolWorkers.add(poolWorker);
    this.ownWorkers.push(worker);
    try {
      await this.plan.prepareWorker(worker.context);
      worker.status = 'idle';
    } catch {
      // The job goes on with the workers that it has. A fault in the schemas recurs in its items.
      worker.terminate();
      this.ownWorkers = this.ownWorkers.filter(ownWorker => ownWorker !== worker);
      this.hasStartFailed = true;
    }
    this.onChange();
  }

  /** A nested `mapInPool` with the result stays on `worker`. */
  private bindContext(worker: EngineWorker): ThunkContext {
    return {
      ...this.context,
      engineWorker: {
        runTask: (name, input) =>
          this.isStopped
            ? Promise.reject(new FailureError({ code: 'cancelled' }))
            : worker.runTask(name, input),
      },
      workerPool: { ...this.context.workerPool, maxWorkerCount: 0 },
    };
  }
}
