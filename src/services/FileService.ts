/** A temporary copy of a file that the user picked or opened from another app. */
export type LocalFile = { name: string; path: string; sizeBytes: number };

export type ByteRange = { offset: number; length: number };

export type PickOptions = { fileType: 'json' | 'any'; allowsMultiple: boolean };

export type OpenedFileListener = {
  onFile(file: LocalFile): void;
  onError(error: unknown): void;
};

/**
 * `pickFiles` and `saveFile` reject with a FailureError. The other methods reject with any Error,
 * because their callers know the file name that a message needs.
 */
export type FileService = {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: PickOptions): Promise<LocalFile[]>;
  readFile(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Creates an empty file named `fileName`, which has no path separator, and returns its path. */
  createTemporaryFile(fileName: string): Promise<string>;
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Lets the user store a copy of a temporary file, under its name, in the system file browser. */
  saveFile(path: string): Promise<'saved' | 'cancelled'>;
  deleteTemporaryFile(path: string): Promise<void>;
  deleteAllTemporaryFiles(): Promise<void>;
  /** Also reports the file that launched the app. Returns the function that unsubscribes. */
  subscribeToOpenedFiles(listener: OpenedFileListener): () => void;
};
