import { createDataView } from './records';

/** Returns the data of the field with this header ID (APPNOTE 4.5.1), or null. */
export function findExtraField(extraFields: Uint8Array, headerId: number): Uint8Array | null {
  let offset = 0;
  while (offset + 4 <= extraFields.length) {
    const header = createDataView(extraFields.subarray(offset));
    const endOffset = offset + 4 + header.getUint16(2, true);
    if (header.getUint16(0, true) === headerId) {
      return extraFields.subarray(offset + 4, endOffset);
    }
    offset = endOffset;
  }
  return null;
}
