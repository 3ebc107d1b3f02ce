import { MAX_DESCRIPTION_BYTES, MAX_DOCUMENT_BYTES } from '../engine/limits';

export const LIMITS = {
  documentBytes: MAX_DOCUMENT_BYTES,
  descriptionBytes: MAX_DESCRIPTION_BYTES,
  payloadCount: 2000,
  captureBytes: 50 * 1024 * 1024,
  // react-native-fs on Android cannot read at an offset of 2 GiB or more.
  packageBytes: 2 ** 31 - 1,
  scanBytes: 2 ** 31,
  packageEntryCount: 0xffff,
  recipeBytes: 1024 * 1024,
  recipeCount: 50,
  recipeNameLength: 80,
  projectNameLength: 80,
  snapshotLabelLength: 60,
  fileNameLength: 255,
  reasonLength: 500,
  noteLength: 4000,
} as const;

export type LimitName = keyof typeof LIMITS;
