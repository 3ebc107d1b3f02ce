import { Linking } from 'react-native';
import type { FileService, LocalFile, OpenedFileListener } from '../../services/FileService';
import { appendBytes, readBytes } from './fileContent';
import { parseOpenedUrl } from './fileUris';
import { pickFiles } from './pickFiles';
import { saveFile } from './saveFile';
import {
  createTemporaryFile,
  deleteTemporaryFile,
  deleteTemporaryFilesExcept,
  generateTemporaryPath,
  receiveFile,
} from './temporaryFiles';

type Notification = (listener: OpenedFileListener) => void;

export function createFileService(): FileService {
  // Opened files that the app has not deleted yet. `deleteAllTemporaryFiles` retains them.
  const openedPaths = new Set<string>();
  let activeListener: OpenedFileListener | null = null;
  let pendingNotifications: Notification[] = [];
  let launchFilePromise: Promise<void> | null = null;

  function notifyListener(notification: Notification): void {
    if (activeListener) {
      notification(activeListener);
    } else {
      pendingNotifications.push(notification);
    }
  }

  function receiveOpenedFile(url: string): Promise<LocalFile> {
    const { uri, name } = parseOpenedUrl(url);
    const path = generateTemporaryPath();
    openedPaths.add(path);
    return receiveFile(uri, name, path);
  }

  function handleUrl(url: string): Promise<void> {
    return receiveOpenedFile(url).then(
      file => notifyListener(listener => listener.onFile(file)),
      handleError,
    );
  }

  function handleError(error: unknown): void {
    notifyListener(listener => listener.onError(error));
  }

  /** `getInitialURL` keeps returning the same URL, so only the first call reads it. */
  function receiveLaunchFile(): Promise<void> {
    launchFilePromise ??= Linking.getInitialURL().then(
      url => (url ? handleUrl(url) : undefined),
      handleError,
    );
    return launchFilePromise;
  }

  return {
    pickFiles,
    readFile: readBytes,
    createTemporaryFile,
    appendFile: appendBytes,
    saveFile,

    deleteTemporaryFile(path) {
      openedPaths.delete(path);
      return deleteTemporaryFile(path);
    },

    async deleteAllTemporaryFiles() {
      // On iOS, the launch file has to leave the Inbox before the Inbox is emptied.
      await receiveLaunchFile();
      await deleteTemporaryFilesExcept(openedPaths);
    },

    subscribeToOpenedFiles(listener) {
      const subscription = Linking.addEventListener('url', event => handleUrl(event.url));
      const notifications = pendingNotifications;
      pendingNotifications = [];
      activeListener = listener;
      notifications.forEach(notifyListener);
      receiveLaunchFile();
      return () => {
        subscription.remove();
        activeListener = null;
      };
    },
  };
}
