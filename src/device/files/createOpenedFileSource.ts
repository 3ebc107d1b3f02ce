import { Linking } from 'react-native';
import { FailureError } from '../../models/failure';
import type { FileService, IncomingFile, OpenedFileListener } from '../../services/FileService';
import { createIncomingFile, type FileSource } from './createIncomingFile';

/** The prefix of the URLs that FileIntents.kt builds. Percent-encoded JSON follows it. */
const ANDROID_URL_PREFIX = 'schemaproof-files:';

type OpenedFileSource = {
  subscribe: FileService['subscribeToOpenedFiles'];
  /** Whether a file has arrived that no subscriber has received. */
  hasWaitingFiles(): Promise<boolean>;
};

function parseOpenedUrl(url: string): IncomingFile[] {
  if (!url.startsWith(ANDROID_URL_PREFIX)) {
    return [createIncomingFile({ uri: url })];
  }
  const json = decodeURIComponent(url.slice(ANDROID_URL_PREFIX.length));
  const { files } = JSON.parse(json) as { files: FileSource[] };
  return files.map(createIncomingFile);
}

function notifyListener(listener: OpenedFileListener, url: string): void {
  const files = parseOpenedUrl(url);
  if (files.length > 0) {
    listener.onFiles(files);
  } else {
    const reason = 'The other app sent no file. Share a file, or copy the text and paste it.';
    listener.onError(new FailureError({ code: 'invalidInput', reason }));
  }
}

/** Listens for as long as the JavaScript runtime lives, and holds URLs while nobody subscribes. */
export function createOpenedFileSource(): OpenedFileSource {
  const receivedUrls = new Set<string>();
  const waitingUrls: string[] = [];
  let activeListener: OpenedFileListener | null = null;

  function receiveUrl(url: string): void {
    receivedUrls.add(url);
    if (activeListener === null) {
      waitingUrls.push(url);
    } else {
      notifyListener(activeListener, url);
    }
  }

  /** `getInitialURL` repeats its URL until Android gives the app another activity or intent. */
  async function receiveLaunchUrl(): Promise<void> {
    const url = await Linking.getInitialURL();
    if (url && !receivedUrls.has(url)) {
      receiveUrl(url);
    }
  }

  Linking.addEventListener('url', event => receiveUrl(event.url));

  return {
    subscribe(listener) {
      activeListener = listener;
      waitingUrls.splice(0).forEach(url => notifyListener(listener, url));
      receiveLaunchUrl().catch(listener.onError);
      return () => {
        // A new activity can subscribe before the previous one has been unmounted.
        if (activeListener === listener) {
          activeListener = null;
        }
      };
    },

    async hasWaitingFiles() {
      await receiveLaunchUrl();
      return waitingUrls.length > 0;
    },
  };
}
