export function formatFingerprintPrefix(sha256: string): string {
  return sha256.slice(0, 8);
}

/** For example "9f2c41ab…e07d". */
export function formatFingerprint(sha256: string): string {
  return `${formatFingerprintPrefix(sha256)}…${sha256.slice(-4)}`;
}
