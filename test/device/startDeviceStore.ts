import './mockShareLibrary';
import { createFileService } from '../../src/device/files/createFileService';
import { shareFile } from '../../src/device/files/shareFile';
import type { RootState } from '../../src/store/core/types';
import type { AppStore } from '../../src/store/createAppStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { startStore } from '../support/startStore';
import { mockDevice } from './mockFileLibraries';

/** Starts the real store with the device's file and share adapters. */
export async function startDeviceStore() {
  const { store } = await startStore({
    ...(await createFakeServices()),
    fileService: createFileService(),
    shareService: { shareFile },
  });
  return store;
}

/** The files in the app's own directories, as opposed to those of content providers. */
export function listAppFiles() {
  return [...mockDevice.files.keys()].filter(path => path.startsWith('/'));
}

/** Resolves to the first truthy result of `select`. */
export function waitForState<Value>(store: AppStore, select: (state: RootState) => Value) {
  return new Promise<Value>(resolve => {
    function checkState() {
      const value = select(store.getState());
      if (value) {
        resolve(value);
      }
    }
    store.subscribe(checkState);
    checkState();
  });
}

/** Suspends the next copy halfway. `started` resolves once it is waiting. */
export function pauseNextCopy() {
  const { promise: started, resolve: onStarted } = createDeferred();
  const { promise: resumed, resolve: resume } = createDeferred();
  mockDevice.onHalfCopied = () => {
    onStarted();
    return resumed;
  };
  return { started, resume };
}

function createDeferred() {
  let resolve;
  const promise = new Promise(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}
