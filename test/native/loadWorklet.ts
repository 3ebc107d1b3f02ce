import assert from 'node:assert/strict';
import vm from 'node:vm';
import { decodeWorkerMessage, encodeWorkerMessage } from '../../src/device/worker/workerMessage';

const WORKER_RUNTIME_KIND = 3;

// Metro ends each module definition with the module's ID and the IDs of its dependencies.
const MODULE_END_PATTERN = /^\},(-?\d+)(?:,(\[[^\]]*\]))?\);$/gm;

/**
 * Evaluates an unminified release bundle as react-native-worklets does on a worker runtime: without
 * running its entry point, and with none of the globals that React Native or Node would add.
 */
export function loadWorklet(bundleCode: string) {
  const requireModule = evaluateBundle(bundleCode);
  const moduleEnds = [...bundleCode.matchAll(MODULE_END_PATTERN)];
  const workletIndex = bundleCode.indexOf('runEncodedTask.__workletHash');
  assert.notEqual(workletIndex, -1, 'The bundle has no worklet named runEncodedTask.');
  const workletModuleId = Number(moduleEnds.find(match => match.index > workletIndex)[1]);

  return {
    runTask(name: string, input: unknown) {
      const runEncodedTask = requireModule(workletModuleId).default;
      return decodeWorkerMessage(runEncodedTask(name, encodeWorkerMessage(input)));
    },

    /** Metro inlines `require` calls, so a task evaluates only the modules that it reaches. */
    evaluateDependencies() {
      const dependencyIdsByModule = new Map<number, number[]>(
        moduleEnds.map(([, id, dependencyIds = '[]']) => [Number(id), JSON.parse(dependencyIds)]),
      );
      const moduleIds = new Set([workletModuleId]);
      for (const moduleId of moduleIds) {
        requireModule(moduleId);
        dependencyIdsByModule.get(moduleId).forEach(dependencyId => moduleIds.add(dependencyId));
      }
    },
  };
}

function evaluateBundle(bundleCode: string) {
  let requireModule;
  const context = vm.createContext({
    __RUNTIME_KIND: WORKER_RUNTIME_KIND,
    // Hermes has these built in. The arrays come from this realm because TextEncoder's do.
    TextEncoder,
    TextDecoder,
    Uint8Array,
    ArrayBuffer,
    // The bundle assigns its `require` to `__r`, and then calls `__r` to run the entry point.
    get __r() {
      return () => {};
    },
    set __r(metroRequire) {
      requireModule = metroRequire;
    },
  });
  vm.runInContext(bundleCode, context, { filename: 'release-bundle.js' });
  // Metro reports a module's exception to this handler instead of throwing it.
  context.ErrorUtils.setGlobalHandler(error => {
    throw error;
  });
  return requireModule;
}
