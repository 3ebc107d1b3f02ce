import { appendFile, read, readFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { ByteRange } from '../../services/FileService';

// react-native-fs clamps a larger offset to this value on Android, and returns the wrong bytes.
const MAX_ANDROID_OFFSET = 2 ** 31 - 1;

// Content crosses as base64, because the library's `utf8` mode replaces invalid bytes.
export async function readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
  if (range === undefined) {
    return toByteArray(await readFile(path, 'base64'));
  }
  // On iOS, a length of 0 means the rest of the file.
  if (range.length === 0) {
    return new Uint8Array(0);
  }
  if (Platform.OS === 'android' && range.offset > MAX_ANDROID_OFFSET) {
    throw new RangeError(`range.offset is ${range.offset}; the maximum is ${MAX_ANDROID_OFFSET}.`);
  }
  return toByteArray(await read(path, range.length, range.offset, 'base64'));
}

export function appendBytes(path: string, bytes: Uint8Array): Promise<void> {
  return appendFile(path, fromByteArray(bytes), 'base64');
}
