import type { FileService, IncomingFile } from '../src/services/FileService';
import { downloadFile, showFilePicker, subscribeToDroppedFiles } from './browserFiles';

/** Keeps temporary files in memory. A file dropped on the window counts as opened by another app. */
export function createPreviewFileService(): FileService {
  const filesByPath = new Map<string, File>();

  function addFile(file: File): string {
    const path = `/temporary/${crypto.randomUUID()}/${file.name}`;
    filesByPath.set(path, file);
    return path;
  }

  function createIncomingFile(file: File): IncomingFile {
    const details = { name: file.name, sizeBytes: file.size };
    return {
      ...details,
      createCopy: async () => ({ ...details, path: addFile(file) }),
      discard: async () => {},
    };
  }

  function getFile(path: string): File {
    const file = filesByPath.get(path);
    if (file === undefined) {
      throw new Error(`No temporary file exists at path "${path}".`);
    }
    return file;
  }

  return {
    async pickFiles({ allowsMultiple }) {
      const files = await showFilePicker(allowsMultiple);
      return files.map(createIncomingFile);
    },
    async readFile(path, range) {
      const file = getFile(path);
      const blob = range ? file.slice(range.offset, range.offset + range.length) : file;
      return new Uint8Array(await blob.arrayBuffer());
    },
    async createTemporaryFile(fileName) {
      return addFile(new File([], fileName));
    },
    async appendFile(path, bytes) {
      const file = getFile(path);
      // Without a type, the browser may add an extension to the name of the download.
      const options = { type: 'application/octet-stream' };
      filesByPath.set(path, new File([file, new Uint8Array(bytes)], file.name, options));
    },
    async saveFile(path) {
      downloadFile(getFile(path));
      return 'saved';
    },
    async deleteTemporaryFile(path) {
      filesByPath.delete(path);
    },
    async deleteAllTemporaryFiles() {
      filesByPath.clear();
    },
    subscribeToOpenedFiles: listener =>
      subscribeToDroppedFiles(files => listener.onFiles(files.map(createIncomingFile))),
  };
}
