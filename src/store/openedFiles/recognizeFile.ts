import { detectCaptureFormat } from '../../formats/capture/detectCaptureFormat';
import { isCaptureFileName, isZipFileName } from '../../formats/capture/fileNames';
import { MANIFEST_ENTRY, PACKAGE_EXTENSION, SCHEMA_ENTRIES } from '../../formats/package/layout';
import { FailureError } from '../../models/failure';
import { tryDecodeUtf8 } from '../../models/utf8';
import type { LocalFile } from '../../services/FileService';
import type { ThunkContext } from '../createThunkContext';
import { readLocalFile } from '../files/localFiles';
import { listZipEntries } from '../files/readZipFile';
import type { UsableFile } from './types';

const HEAD_BYTES = 64 * 1024;
const MAX_ASCII_BYTE = 0x7f;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const PACKAGE_ENTRIES = [MANIFEST_ENTRY, SCHEMA_ENTRIES.baseline, SCHEMA_ENTRIES.candidate];

/**
 * A known extension decides, or else the content. The import flows read the format from the name,
 * so a capture that was recognized by its content gains the extension. Rejects for any other file.
 */
export async function recognizeFile(context: ThunkContext, file: LocalFile): Promise<UsableFile> {
  if (file.sizeBytes === 0) {
    throw createUnusableError(file, 'It is empty.');
  }
  if (file.name.toLowerCase().endsWith(`.${PACKAGE_EXTENSION}`)) {
    return { kind: 'package', file };
  }
  if (/\.ya?ml$/i.test(file.name)) {
    return { kind: 'yaml', file };
  }
  if (isZipFileName(file.name)) {
    return recognizeArchive(context, file);
  }
  if (isCaptureFileName(file.name)) {
    return { kind: 'capture', file };
  }

  const length = Math.min(file.sizeBytes, HEAD_BYTES);
  const head = await readLocalFile(context, file, { offset: 0, length });
  return ZIP_SIGNATURE.every((byte, index) => head[index] === byte)
    ? recognizeArchive(context, addExtension(file, 'zip'))
    : recognizeText(file, decodeHead(head));
}

/** Mail and chat apps may rename a package to `.zip`. */
async function recognizeArchive(context: ThunkContext, file: LocalFile): Promise<UsableFile> {
  const entryNames = (await listZipEntries(context, file)).map(entry => entry.name);
  const isPackage = PACKAGE_ENTRIES.every(name => entryNames.includes(name));
  return { kind: isPackage ? 'package' : 'archive', file };
}

function recognizeText(file: LocalFile, headText: string): UsableFile {
  if (!/\.json$/i.test(file.name) && !/^[{[]/.test(headText)) {
    const reason =
      'Schemaproof opens project packages, JSON, YAML, JSON Lines, HAR and zip files, and this is none of them.';
    throw createUnusableError(file, reason);
  }
  const format = detectCaptureFormat(file.name, headText, false);
  if (format === 'lines' || format === 'har') {
    return { kind: 'capture', file: addExtension(file, format === 'har' ? 'har' : 'jsonl') };
  }
  return { kind: 'json', file };
}

/** Without a byte order mark and leading whitespace. Empty unless the bytes are UTF-8. */
function decodeHead(head: Uint8Array): string {
  // The head can end inside a character, but never inside an ASCII one.
  let endOffset = head.length;
  while (endOffset > 0 && head[endOffset - 1] > MAX_ASCII_BYTE) {
    endOffset -= 1;
  }
  return tryDecodeUtf8(head.subarray(0, endOffset))?.trimStart() ?? '';
}

function addExtension(file: LocalFile, extension: string): LocalFile {
  return { ...file, name: `${file.name}.${extension}` };
}

function createUnusableError(file: LocalFile, reason: string): FailureError {
  return new FailureError({ code: 'invalidFile', fileName: file.name, reason });
}
