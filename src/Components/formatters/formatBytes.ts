const UNITS = ['B', 'KB', 'MB', 'GB'];
const UNIT_SIZE = 1024;

/** For example "512 B", "1.6 KB" or "5 MB". */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Number(value.toFixed(1)) >= UNIT_SIZE && unitIndex < UNITS.length - 1) {
    value /= UNIT_SIZE;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(1))} ${UNITS[unitIndex]}`;
}
