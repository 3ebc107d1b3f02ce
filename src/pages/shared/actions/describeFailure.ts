import { formatBytes } from '../../../Components/formatters/formatBytes';
import { quoteName } from '../../../Components/formatters/quoteName';
import type { Failure } from '../../../models/failure';
import { formatCount } from '../../../models/formatCount';
import { LIMITS, type LimitName } from '../../../models/limits';

type LimitText = { subject: string; unit: string; scope: string };

const LIMIT_TEXTS: Record<LimitName, LimitText> = {
  documentBytes: { subject: 'This text', unit: 'bytes', scope: 'a payload or schema' },
  descriptionBytes: { subject: 'This description', unit: 'bytes', scope: 'an API description' },
  captureBytes: { subject: 'This capture', unit: 'bytes', scope: 'a capture file' },
  packageBytes: { subject: 'This package', unit: 'bytes', scope: 'a package' },
  scanBytes: { subject: 'This file', unit: 'bytes', scope: 'a scan' },
  payloadCount: { subject: 'This project', unit: 'payloads', scope: 'a project' },
  packageEntryCount: { subject: 'This package', unit: 'files', scope: 'a package' },
  recipeBytes: { subject: 'This recipe', unit: 'bytes', scope: 'a recipe' },
  recipeCount: { subject: 'This project', unit: 'recipes', scope: 'a project' },
  recipeNameLength: { subject: 'This name', unit: 'characters', scope: 'a recipe name' },
  projectNameLength: { subject: 'This name', unit: 'characters', scope: 'a project name' },
  snapshotLabelLength: { subject: 'This label', unit: 'characters', scope: 'a snapshot label' },
  fileNameLength: { subject: 'This name', unit: 'characters', scope: 'a file name' },
  reasonLength: { subject: 'This reason', unit: 'characters', scope: 'a reason' },
  noteLength: { subject: 'This note', unit: 'characters', scope: 'a note' },
};

function describeLimit(limitName: LimitName, actualValue: number, fileName: string | null): string {
  const { subject, unit, scope } = LIMIT_TEXTS[limitName];
  const limit = LIMITS[limitName];
  if (unit !== 'bytes') {
    const actual = `${subject} would have ${formatCount(actualValue)} ${unit}`;
    return `${actual}. The limit for ${scope} is ${formatCount(limit)}.`;
  }
  // Just above the limit, both sizes would round to the same figure.
  const formatSize =
    formatBytes(actualValue) === formatBytes(limit)
      ? (byteCount: number) => `${formatCount(byteCount)} bytes`
      : formatBytes;
  const actual = `${fileName === null ? subject : quoteName(fileName)} is ${formatSize(actualValue)}`;
  const advice =
    limitName === 'packageBytes' ? ' Deleting snapshots or patch runs makes it smaller.' : '';
  return `${actual}. The limit for ${scope} is ${formatSize(limit)}.${advice}`;
}

/** What happened and what to do, as text for users. It is empty for `cancelled`. */
export function describeFailure(failure: Failure): string {
  switch (failure.code) {
    case 'cancelled':
      return '';
    case 'storageFull':
      return 'Storage is full, so nothing was saved. Free up some space and try again.';
    case 'databaseError':
      return 'The data on this device could not be read or written. Try again, or restart the app.';
    case 'databaseTooNew':
      return 'Your projects were saved by a newer version of Schemaproof. They have not been changed.';
    case 'recordNotFound':
      return 'This item no longer exists.';
    case 'workerFailed':
      return 'Background processing stopped, possibly for lack of memory. Your saved data has not been changed. Try again.';
    case 'pickerUnavailable':
      return 'The file browser could not be opened. Try again.';
    case 'shareUnavailable':
      return 'The share sheet could not be opened. Try again.';
    case 'clipboardUnwritable':
      return 'Nothing was copied. The text may be too large for the clipboard, so copy a part of it.';
    case 'fileUnreadable':
      return `${quoteName(failure.fileName)} could not be read, so nothing was changed.`;
    case 'fileUnwritable':
      return `${quoteName(failure.fileName)} could not be written. Check the free space and try again.`;
    case 'notUtf8':
      return `${quoteName(failure.fileName)} is not UTF-8 text. Save it as UTF-8 and try again.`;
    case 'invalidFile':
      return `${quoteName(failure.fileName)} cannot be used. ${failure.reason}`;
    case 'invalidPackage':
      return `Not a valid project package. ${failure.reason}`;
    case 'invalidName':
    case 'invalidInput':
      return failure.reason;
    case 'loneSurrogate':
      return `Line ${formatCount(failure.line)}, column ${formatCount(failure.column)} has an incomplete character (a lone surrogate). Remove it to save.`;
    case 'limitExceeded':
      return describeLimit(failure.limitName, failure.actualValue, failure.fileName);
    case 'proofFailed':
      return `The inverse patch did not restore ${quoteName(failure.fileName)} exactly, so nothing was changed.`;
    case 'unexpected':
      return 'Something went wrong. Try again, or restart the app.';
  }
}
