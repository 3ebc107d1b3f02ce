import { formatCount } from '../models/formatCount';
import { FormatError } from './FormatError';

/** `maxBytes` is a whole number of megabytes. */
export function createSizeError(name: string, sizeBytes: number, maxBytes: number): FormatError {
  return new FormatError(
    `“${name}” is ${formatCount(sizeBytes)} bytes. The limit is ${maxBytes / 1024 / 1024} MB (${formatCount(maxBytes)} bytes).`,
  );
}

export function assertSize(name: string, sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw createSizeError(name, sizeBytes, maxBytes);
  }
}
