import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import { concatenateBytes } from '../concatenateBytes';
import { FormatError } from '../FormatError';
import { INFLATE_STEP_BYTES, MAX_INPUT_BYTES_WITHOUT_OUTPUT } from '../inflateLimits';
import { createDataView, LOCAL_HEADER_BYTES, LOCAL_HEADER_SIGNATURE } from './records';
import type { ZipEntry } from './types';

/** A call stops inflating once it has produced this many bytes. */
const TARGET_OUTPUT_BYTES = 4 * 1024 * 1024;

export type DecodedSlice = {
  bytes: Uint8Array;
  /** The archive offset at which the next call continues, or null once the entry is verified. */
  nextOffset: number | null;
};

/**
 * Takes the archive's bytes from `entry.startOffset`, including the whole local header, and on
 * later calls from `nextOffset`. Throws a FormatError when the entry is damaged.
 */
export type EntryDecoder = (archiveBytes: Uint8Array) => DecodedSlice;

export function createEntryDecoder(entry: ZipEntry): EntryDecoder {
  const inflateStep = entry.isDeflated ? createInflater(entry) : null;
  let dataOffset: number | null = null;
  let inputByteCount = 0;
  let outputByteCount = 0;
  let crc32 = 0;

  function decodeStep(input: Uint8Array): Uint8Array {
    inputByteCount += input.length;
    const isFinal = inputByteCount === entry.compressedSizeBytes;
    const output = inflateStep === null ? input : inflateStep(input, isFinal);
    outputByteCount += output.length;
    if (outputByteCount > entry.sizeBytes) {
      throw createDamageError(entry, 'it expands beyond its declared size');
    }
    crc32 = CRC32.buf(output, crc32);
    return output;
  }

  return archiveBytes => {
    const headerLength = dataOffset === null ? readLocalHeaderLength(archiveBytes, entry) : 0;
    dataOffset ??= entry.startOffset + headerLength;
    const remainingByteCount = entry.compressedSizeBytes - inputByteCount;
    const inputEnd = Math.min(archiveBytes.length, headerLength + remainingByteCount);
    const stepBytes = entry.isDeflated ? INFLATE_STEP_BYTES : inputEnd;
    const outputLimit = outputByteCount + TARGET_OUTPUT_BYTES;
    const chunks: Uint8Array[] = [];
    for (let i = headerLength; i < inputEnd && outputByteCount < outputLimit; i += stepBytes) {
      chunks.push(decodeStep(archiveBytes.subarray(i, Math.min(i + stepBytes, inputEnd))));
    }
    const isComplete = inputByteCount === entry.compressedSizeBytes;
    if (isComplete && (outputByteCount !== entry.sizeBytes || crc32 !== entry.crc32)) {
      throw createDamageError(entry, 'its checksum does not match');
    }
    return {
      bytes: concatenateBytes(chunks),
      nextOffset: isComplete ? null : dataOffset + inputByteCount,
    };
  };
}

/** APPNOTE 4.3.7. The sizes and the checksum are not read: a data descriptor leaves them zero. */
function readLocalHeaderLength(bytes: Uint8Array, entry: ZipEntry): number {
  const view = createDataView(bytes);
  if (bytes.length < LOCAL_HEADER_BYTES || view.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE) {
    throw createDamageError(entry, 'its header is missing');
  }
  const nameEnd = LOCAL_HEADER_BYTES + view.getUint16(26, true);
  const headerLength = nameEnd + view.getUint16(28, true);
  if (
    CRC32.buf(bytes.subarray(LOCAL_HEADER_BYTES, nameEnd)) !== entry.nameCrc32 ||
    entry.startOffset + headerLength + entry.compressedSizeBytes > entry.endOffset
  ) {
    throw createDamageError(entry, 'its header does not match the list of files');
  }
  return headerLength;
}

function createInflater(entry: ZipEntry): (input: Uint8Array, isFinal: boolean) => Uint8Array {
  let chunks: Uint8Array[] = [];
  let inputBytesWithoutOutput = 0;
  const inflater = new Inflate(chunk => chunks.push(chunk));
  return (input, isFinal) => {
    chunks = [];
    try {
      inflater.push(input, isFinal);
    } catch {
      throw createDamageError(entry, 'it cannot be decompressed');
    }
    const output = concatenateBytes(chunks);
    inputBytesWithoutOutput = output.length === 0 ? inputBytesWithoutOutput + input.length : 0;
    if (inputBytesWithoutOutput > MAX_INPUT_BYTES_WITHOUT_OUTPUT) {
      throw createDamageError(entry, 'it cannot be decompressed');
    }
    return output;
  };
}

function createDamageError(entry: ZipEntry, cause: string): FormatError {
  return new FormatError(`“${entry.name}” is damaged: ${cause}.`);
}
