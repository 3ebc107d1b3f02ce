export type ShareService = {
  /**
   * Opens the share sheet for a temporary file. The receiver may read it after this resolves.
   * Rejects with a FailureError.
   */
  shareFile(path: string, mimeType: string): Promise<'shared' | 'cancelled'>;
};
