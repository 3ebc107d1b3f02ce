import { FailureError } from '../../models/failure';
import type { ThunkContext } from '../core/createThunkContext';
import { type JobWorker, JobWorkers } from './JobWorkers';
import type { WorkerPlan } from './planWorkers';

export type ItemRunner<Item, Output> = (workerContext: ThunkContext, item: Item) => Promise<Output>;

export type ItemOptions<Item, Output> = {
  /** The size of the item's largest payload. A task cannot stop within one payload. */
  getDocumentBytes?(item: Item): number;
  /** For an output that covers a part of its item. These items follow it directly. */
  listRemainingItems?(item: Item, output: Output): Item[];
};

type Entry<Item, Output> = {
  item: Item;
  needsOwnWorker: boolean;
  isStarted: boolean;
  result: PromiseSettledResult<Output> | null;
};

/** Hands a job's items to its workers, and returns their outputs in the order of the items. */
export class PoolQueue<Item, Output> {
  private readonly plan: WorkerPlan;
  private readonly runItem: ItemRunner<Item, Output>;
  private readonly options: ItemOptions<Item, Output>;
  private readonly workers: JobWorkers;
  /** From this time on, an item that has to wait starts a worker. */
  private readonly growthTime: number;
  private readonly entries: Entry<Item, Output>[] = [];
  private readonly changeListeners: (() => void)[] = [];
  private isSourceEnded = false;
  private isStopped = false;

  constructor(
    context: ThunkContext,
    plan: WorkerPlan,
    runItem: ItemRunner<Item, Output>,
    options: ItemOptions<Item, Output>,
  ) {
    this.plan = plan;
    this.runItem = runItem;
    this.options = options;
    this.workers = new JobWorkers(context, plan, () => this.update());
    this.growthTime = Date.now() + context.workerPool.startDelayMs;
  }

  /** Takes an item whenever the window has room, until `items` ends or the queue is stopped. */
  async readItems(items: AsyncIterable<Item> | Item[]): Promise<void> {
    try {
      for await (const item of items) {
        this.entries.push(this.createEntry(item));
        this.update();
        await this.waitUntil(() => this.entries.length < this.getWindowSize());
        if (this.isStopped) {
          return;
        }
      }
    } finally {
      this.isSourceEnded = true;
      this.update();
    }
  }

  /** Resolves to null after the last output. Rejects if the next item failed, or after `stop`. */
  async takeOutput(): Promise<{ value: Output } | null> {
    const { entries } = this;
    await this.waitUntil(() =>
      entries.length === 0 ? this.isSourceEnded : entries[0].result !== null,
    );
    if (this.isStopped) {
      throw new FailureError({ code: 'cancelled' });
    }
    const result = entries.shift()?.result ?? null;
    if (result?.status === 'rejected') {
      throw result.reason;
    }
    this.update();
    return result;
  }

  stop(): void {
    this.isStopped = true;
    this.workers.stop();
    this.update();
  }

  /** How many items may be running or held. The spare ones cover items of unequal duration. */
  private getWindowSize(): number {
    return 2 * (this.workers.getOwnWorkerCount() + 1);
  }

  private createEntry(item: Item): Entry<Item, Output> {
    const documentBytes = this.options.getDocumentBytes?.(item) ?? 0;
    const needsOwnWorker = documentBytes > this.plan.maxSharedDocumentBytes;
    return { item, needsOwnWorker, isStarted: false, result: null };
  }

  private update(): void {
    if (!this.isStopped) {
      this.startEntries();
    }
    this.changeListeners.splice(0).forEach(listener => listener());
  }

  private startEntries(): void {
    const unfinishedEntries = this.entries
      .slice(0, this.getWindowSize())
      .filter(entry => entry.result === null);
    for (const entry of unfinishedEntries.filter(({ isStarted }) => !isStarted)) {
      const worker = this.workers.findIdleWorker(entry.needsOwnWorker);
      if (worker !== undefined) {
        this.runEntry(entry, worker);
      }
    }
    if (unfinishedEntries.some(entry => !entry.isStarted)) {
      const isLongJob = Date.now() >= this.growthTime;
      this.workers.growTo(
        unfinishedEntries.filter(entry => isLongJob || entry.needsOwnWorker).length,
      );
    }
  }

  private async runEntry(entry: Entry<Item, Output>, worker: JobWorker): Promise<void> {
    entry.isStarted = true;
    worker.status = 'busy';
    try {
      const value = await this.runItem(worker.context, entry.item);
      const remainingItems = this.options.listRemainingItems?.(entry.item, value) ?? [];
      const remainingEntries = remainingItems.map(item => this.createEntry(item));
      this.entries.splice(this.entries.indexOf(entry) + 1, 0, ...remainingEntries);
      entry.result = { status: 'fulfilled', value };
    } catch (reason) {
      entry.result = { status: 'rejected', reason };
    }
    worker.status = 'idle';
    this.update();
  }

  /** Also resolves once the queue is stopped. */
  private async waitUntil(isReady: () => boolean): Promise<void> {
    while (!this.isStopped && !isReady()) {
      await new Promise<void>(resolve => this.changeListeners.push(resolve));
    }
  }
}
