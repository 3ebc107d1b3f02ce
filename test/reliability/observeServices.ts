import type { FakeServices } from '../fakes/createFakeServices';

const OBSERVED_METHODS = {
  sqlDriver: ['runQuery', 'runBatch'],
  engineWorker: ['runTask'],
  fileService: [
    'readFile',
    'createTemporaryFile',
    'appendFile',
    'saveFile',
    'deleteTemporaryFile',
    'deleteAllTemporaryFiles',
  ],
  shareService: ['shareFile'],
};

export type ServiceCall = { method: string; args: unknown[]; run(): Promise<unknown> };

/** Passes each service call of the app to `onCall`, which runs it. Returns the undo function. */
export function observeServices(
  services: FakeServices,
  onCall: (call: ServiceCall) => Promise<unknown>,
) {
  const restorers = Object.entries(OBSERVED_METHODS).flatMap(([serviceName, methods]) =>
    methods.map(method => {
      const service = services[serviceName];
      const original = service[method];
      service[method] = async (...args) => onCall({ method, args, run: () => original(...args) });
      return () => (service[method] = original);
    }),
  );
  return () => restorers.forEach(restore => restore());
}
