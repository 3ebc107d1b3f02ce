import Clipboard from '@react-native-clipboard/clipboard';
import { createHash, randomUUID } from 'react-native-quick-crypto';
import type { Services } from '../services/Services';
import { createSqlDriver } from './createSqlDriver';
import { createFileService } from './files/createFileService';
import { shareFile } from './files/shareFile';
import { WebViewEditorHost } from './WebViewEditorHost';
import { createEngineWorker } from './worker/createEngineWorker';

// A JavaScript runtime has one database connection and one worker thread. Both start on first use.
const sqlDriver = createSqlDriver();
const engineWorker = createEngineWorker();

export function createDeviceServices(): Services {
  return {
    sqlDriver,
    engineWorker,
    hasher: { computeSha256: bytes => createHash('sha256').update(bytes).digest('hex') },
    fileService: createFileService(),
    shareService: { shareFile },
    EditorHost: WebViewEditorHost,
    clipboard: {
      readText: () => Clipboard.getString(),
      writeText: text => Clipboard.setString(text),
    },
    clock: { getIsoTimestamp: () => new Date().toISOString() },
    idGenerator: { generateId: () => randomUUID() },
  };
}
