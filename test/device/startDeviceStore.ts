import './mockShareLibrary';
import { createFileService } from '../../src/device/files/createFileService';
import { shareFile } from '../../src/device/files/shareFile';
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
