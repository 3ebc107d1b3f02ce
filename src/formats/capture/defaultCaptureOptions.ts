import { ALL_ENDPOINTS } from './endpointFilter';
import type { CaptureOptions } from './types';

/** Duplicates are kept, so that verdict counts equal the counts of the capture. */
export const DEFAULT_CAPTURE_OPTIONS: CaptureOptions = {
  envelopePointer: '',
  decodesJsonStrings: true,
  splitsArray: true,
  arrayPointer: null,
  skipsDuplicates: false,
  isForApi: false,
  har: { bodySide: 'response', method: null, status: null, endpoints: ALL_ENDPOINTS },
};

/** For the preview that Import files or a share leads to: there, each JSON file is one payload. */
export const FILE_IMPORT_OPTIONS: CaptureOptions = {
  ...DEFAULT_CAPTURE_OPTIONS,
  splitsArray: false,
};

/** An API project preselects requests and responses. Options of the right kind stay as they are. */
export function adaptCaptureOptions(options: CaptureOptions, isForApi: boolean): CaptureOptions {
  const bodySide = isForApi ? 'both' : DEFAULT_CAPTURE_OPTIONS.har.bodySide;
  return options.isForApi === isForApi
    ? options
    : { ...options, isForApi, har: { ...options.har, bodySide } };
}
