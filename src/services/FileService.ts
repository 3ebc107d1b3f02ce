/** A temporary copy of a file that the user picked or opened from another app. */
export type LocalFile = {
  name: string;
  /** Null when the file was not copied, because `sizeBytes` exceeds the limit of its import. */
  path: string | null;
  sizeBytes: number;
};

/** A picked or opened file that the app has not copied yet. */
export type IncomingFile = {
  name: string;
  /** Null when the source reports no size. */
  sizeBytes: number | null;
  /** A copy cannot be interrupted, so an error that `onProgress` throws is ignored. */
  createCopy(onProgress?: (copiedBytes: number) => void): Promise<LocalFile>;
  /** Releases a file that will not be copied. The user's original stays. */
  discard(): Promise<void>;
};

export type ByteRange = { offset: number; length: number };

export type PickOptions = { allowsMultiple: boolean };

export type OpenedFileListener = {
  /** Receives the files that another app sent together. */
  onFiles(files: IncomingFile[]): void;
  onError(error: unknown): void;
};

/**
 * `pickFiles` and `saveFile` reject with a FailureError. The other methods reject with any Error,
 * because their callers know the file name that a message needs.
 */
export type FileService = {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: PickOptions): Promise<IncomingFile[]>;
  readFile(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Creates an empty file named `fileName`, which has no path separator, and returns its path. */
  createTemporaryFile(fileName: string): Promise<string>;
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Lets the user store a copy of a temporary file, under its name, in the system file browser. */
  saveFile(path: string): Promise<'saved' | 'cancelled'>;
  deleteTemporaryFile(path: string): Promise<void>;
  deleteAllTemporaryFiles(): Promise<void>;
  /** Also reports the files that launched the app. Returns the function that unsubscribes. */
  subscribeToOpenedFiles(listener: OpenedFileListener): () => void;
};
