import type { Failure } from '../../src/models/failure';
import { deleteLocalFiles } from '../../src/store/files/localFiles';
import { clearBoundedCaches } from '../../src/worker/createBoundedCache';
import { waitUntilIdle } from '../support/startStore';
import { observeServices, type ServiceCall } from './observeServices';
import type { BaseApp } from './startBaseApp';
import type { Workflow } from './workflows';

type AttemptOptions = {
  /** Runs in place of each service call. `index` counts the calls of this attempt. */
  onCall?(call: ServiceCall, index: number): Promise<unknown>;
  dispatchCount?: number;
};

/** Runs a workflow until all its work has ended. `failure` is null if a dispatch reported success. */
export async function attemptWorkflow(
  app: BaseApp,
  workflow: Workflow,
  { onCall = call => call.run(), dispatchCount = 1 }: AttemptOptions = {},
) {
  const { store, services } = app;
  const files = workflow.listFiles?.(app).map(services.fileService.copyFile) ?? [];
  // All apps of a test file share the worker's caches, and a cache miss adds calls.
  clearBoundedCaches();
  const calls: ServiceCall[] = [];
  const stopObserving = observeServices(services, call => onCall(call, calls.push(call) - 1));
  const outcomes = await Promise.allSettled(
    Array.from({ length: dispatchCount }, () => workflow.run({ ...app, files })),
  );
  await waitUntilIdle(store);
  stopObserving();

  if (workflow.keepsFiles) {
    await store.dispatch((_dispatch, _getState, extra) => deleteLocalFiles(extra, files));
  }
  const hasSucceeded = outcomes.some(outcome => outcome.status === 'fulfilled');
  const failure: Failure | null = hasSucceeded ? null : outcomes[0].reason;
  return { failure, calls };
}
