// Constants of the zip format. Section numbers refer to PKWARE's APPNOTE.TXT.

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
export const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
export const END_RECORD_SIGNATURE = 0x06054b50;
export const ZIP64_END_RECORD_SIGNATURE = 0x06064b50;
export const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;

export const LOCAL_HEADER_BYTES = 30;
export const CENTRAL_HEADER_BYTES = 46;
export const END_RECORD_BYTES = 22;
export const ZIP64_END_RECORD_BYTES = 56;
export const ZIP64_LOCATOR_BYTES = 20;

/** The maximum length of a name, an extra field or a comment. */
export const MAX_FIELD_BYTES = 0xffff;

/** A local header has a name and an extra field, whose lengths only the header itself states. */
export const MAX_LOCAL_HEADER_BYTES = LOCAL_HEADER_BYTES + 2 * MAX_FIELD_BYTES;

export const METHOD_STORED = 0;
export const METHOD_DEFLATED = 8;

export const FLAG_ENCRYPTED = 1 << 0;
export const FLAG_UTF8_NAME = 1 << 11;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Values above 2^53 are rounded, and still exceed every limit. */
export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}
