import { getSourceFormat } from '../conversion/sourceFormat';

// A payload's name has at most 255 characters, and the number at its end must not be cut off.
export const MAX_NAME_STEM_LENGTH = 200;

// Some browsers and mail programs append `.json` or `.txt` to an extension that they do not know.
export function isLinesFileName(fileName: string): boolean {
  return /\.(jsonl|ndjson)(\.json|\.txt)?$/i.test(fileName);
}

export function isHarFileName(fileName: string): boolean {
  return /\.har(\.json|\.txt)?$/i.test(fileName);
}

export function isZipFileName(fileName: string): boolean {
  return /\.zip$/i.test(fileName);
}

/** Whether the file holds many payloads, and so cannot be stored as one. */
export function isCaptureFileName(fileName: string): boolean {
  return isLinesFileName(fileName) || isHarFileName(fileName) || isZipFileName(fileName);
}

/** Whether a file in an archive is read. This includes extensions such as `.geojson`. */
export function isPayloadFileName(fileName: string): boolean {
  return (
    /\.[a-z]*json$/i.test(fileName) ||
    getSourceFormat(fileName) !== null ||
    isLinesFileName(fileName) ||
    isHarFileName(fileName)
  );
}

export function getNameStem(fileName: string): string {
  return fileName.replace(/\.[^./]*$/, '').slice(0, MAX_NAME_STEM_LENGTH);
}

/** For example `orders-line-3.json`. */
export function formatPayloadName(
  nameStem: string,
  unit: 'line' | 'value' | 'item',
  number: number,
): string {
  return `${nameStem}-${unit}-${number}.json`;
}

export function removeGzipExtension(fileName: string): string {
  return fileName.replace(/\.(gz|gzip)$/i, '');
}

/** Archives, YAML and JSONC can only be imported. */
export function isScannableFileName(fileName: string): boolean {
  return !isZipFileName(fileName) && getSourceFormat(removeGzipExtension(fileName)) === null;
}

/** Whether the name suggests records. Unlike `isScannableFileName`, it rules out a video or an image. */
export function isLogFileName(fileName: string): boolean {
  const isRecordsName =
    isPayloadFileName(fileName) || /^[^.]*$|\.(gz|log|txt|\d+)$/i.test(fileName);
  return isRecordsName && isScannableFileName(fileName);
}
