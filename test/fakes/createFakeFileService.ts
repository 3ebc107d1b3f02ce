import type {
  ByteRange,
  IncomingFile,
  LocalFile,
  OpenedFileListener,
} from '../../src/services/FileService';

/** A file of the user's. An unreadable one can be picked, but reading it fails. */
export type FakeFile = { name: string; content: string | Uint8Array; isUnreadable?: boolean };

export type ExportedFile = { name: string; bytes: Uint8Array };

export function createFakeFileService() {
  const temporaryFiles = new Map<string, { name: string; chunks: Uint8Array[] | null }>();
  const listeners = new Set<OpenedFileListener>();
  const savedFiles: ExportedFile[] = [];
  let pickedFiles: FakeFile[] = [];
  let isSaveCancelled = false;
  let fileCount = 0;

  function addFile(name: string, chunks: Uint8Array[] | null) {
    const path = `/temporary/${(fileCount += 1)}`;
    temporaryFiles.set(path, { name, chunks });
    return path;
  }

  function copyFile({ name, content, isUnreadable }: FakeFile): LocalFile {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    return { name, path: addFile(name, isUnreadable ? null : [bytes]), sizeBytes: bytes.length };
  }

  function createIncomingFile(file: FakeFile): IncomingFile {
    return {
      name: file.name,
      sizeBytes: Buffer.byteLength(file.content),
      createCopy: async () => copyFile(file),
      discard: async () => {},
    };
  }

  function getChunks(path: string) {
    const chunks = temporaryFiles.get(path)?.chunks;
    if (!chunks) {
      throw new Error(`ENOENT: ${path}`);
    }
    return chunks;
  }

  function exportFile(path: string): ExportedFile {
    const bytes = new Uint8Array(Buffer.concat(getChunks(path)));
    return { name: temporaryFiles.get(path)!.name, bytes };
  }

  return {
    async pickFiles() {
      const files = pickedFiles.map(createIncomingFile);
      pickedFiles = [];
      return files;
    },
    async readFile(path: string, range?: ByteRange) {
      const chunks = getChunks(path);
      const bytes = chunks.length === 1 ? chunks[0] : exportFile(path).bytes;
      return new Uint8Array(
        range ? bytes.subarray(range.offset, range.offset + range.length) : bytes,
      );
    },
    async createTemporaryFile(fileName: string) {
      return addFile(fileName, []);
    },
    async appendFile(path: string, bytes: Uint8Array) {
      getChunks(path).push(bytes.slice());
    },
    async saveFile(path: string) {
      if (isSaveCancelled) {
        isSaveCancelled = false;
        return 'cancelled' as const;
      }
      savedFiles.push(exportFile(path));
      return 'saved' as const;
    },
    async deleteTemporaryFile(path: string) {
      temporaryFiles.delete(path);
    },
    async deleteAllTemporaryFiles() {
      temporaryFiles.clear();
    },
    subscribeToOpenedFiles(listener: OpenedFileListener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    savedFiles,
    copyFile,
    createIncomingFile,
    exportFile,
    countTemporaryFiles: () => temporaryFiles.size,
    /** The next picker returns `files`. Without this call, the user cancels it. */
    pickNext(files: FakeFile[]) {
      pickedFiles = files;
    },
    cancelNextSave() {
      isSaveCancelled = true;
    },
    shareFromAnotherApp(files: FakeFile[]) {
      listeners.forEach(listener => listener.onFiles(files.map(createIncomingFile)));
    },
    openFromAnotherApp(file: FakeFile) {
      listeners.forEach(listener => listener.onFiles([createIncomingFile(file)]));
    },
  };
}
