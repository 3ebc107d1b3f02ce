/** A file in an archive, as the central directory describes it. */
export type ZipEntry = {
  /** Uses `/` as the separator. It comes from the archive, so it is never used as a path. */
  name: string;
  /** The CRC-32 of the name's bytes, which the local header must repeat. */
  nameCrc32: number;
  isDeflated: boolean;
  crc32: number;
  compressedSizeBytes: number;
  /** The declared size. An entry whose content has another size is refused when it is read. */
  sizeBytes: number;
  /** The offset of the local header in the archive. */
  startOffset: number;
  /** The local header and the data end at or before this offset. */
  endOffset: number;
};

export type CentralDirectoryLocation = { offset: number; length: number; entryCount: number };

export type NamedBytes = { name: string; bytes: Uint8Array };
