/** `unknown` is for a platform that does not tell a dismissed share sheet from a chosen app. */
export type ShareOutcome = 'shared' | 'cancelled' | 'unknown';

export type ShareService = {
  /**
   * Opens the share sheet for a temporary file. Unless the outcome is `cancelled`, a receiver may
   * read the file after this resolves. Rejects with a FailureError.
   */
  shareFile(path: string, mimeType: string): Promise<ShareOutcome>;
};
