/** `read` is for work on a whole file, which splits every array and keeps every duplicate. */
export type CapturePurpose = 'import' | 'read';
