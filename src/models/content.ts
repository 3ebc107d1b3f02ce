/** UTF-8 bytes and their fingerprint. */
export type Content = { sha256: string; bytes: Uint8Array };
