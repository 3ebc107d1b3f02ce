import { createHash, randomUUID } from 'react-native-quick-crypto';
import { createWorkerServices } from '../services/createWorkerServices';
import type { Services } from '../services/Services';
import { readClipboardText, writeClipboardText } from './clipboard';
import { createSqlDriver } from './createSqlDriver';
import { createFileService } from './files/createFileService';
import { shareFile } from './files/shareFile';
import { WebViewEditorHost } from './WebViewEditorHost';
import { startWorkletThread } from './worker/startWorkletThread';

/** Call it once in a JavaScript runtime. The database and the workers start on first use. */
export function createDeviceServices(coreCount: number): Services {
  return {
    sqlDriver: createSqlDriver(),
    ...createWorkerServices({ coreCount, startThread: startWorkletThread }),
    hasher: { computeSha256: bytes => createHash('sha256').update(bytes).digest('hex') },
    fileService: createFileService(),
    shareService: { shareFile },
    EditorHost: WebViewEditorHost,
    clipboard: { readText: readClipboardText, writeText: writeClipboardText },
    clock: { getIsoTimestamp: () => new Date().toISOString() },
    idGenerator: { generateId: () => randomUUID() },
  };
}
