import { RECIPE_FORMAT } from '../../engine/recipe/file/recipeFile';
import { decodeHead } from '../../formats/capture/decodeHead';
import { isCaptureFileName, isZipFileName } from '../../formats/capture/fileNames';
import { isCaptureContent } from '../../formats/capture/isCaptureContent';
import { getSourceFormat } from '../../formats/conversion/sourceFormat';
import { hasVersionMember } from '../../formats/description/readDescriptionFile';
import { PACKAGE_EXTENSION } from '../../formats/package/layout';
import { isPackageArchive } from '../../formats/package/packageEntries';
import { FailureError } from '../../models/failure';
import { LIMITS } from '../../models/limits';
import type { LocalFile } from '../../services/FileService';
import type { ThunkContext } from '../core/createThunkContext';
import { readLocalFile } from '../files/localFiles';
import { listZipEntries } from '../files/readZipFile';
import type { UsableFile } from '../state/openedFilesSlice';

const HEAD_BYTES = 64 * 1024;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const RECIPE_MARKER = new RegExp(`"format"\\s*:\\s*"${RECIPE_FORMAT}"`);

/**
 * A known extension decides, or else the content. The import flows know an archive by its name,
 * so one that was recognized by its content gains the extension. Rejects for any other file.
 */
async function recognizeFormat(context: ThunkContext, file: LocalFile): Promise<UsableFile> {
  if (file.sizeBytes === 0) {
    throw createUnusableError(file, 'It is empty.');
  }
  if (file.name.toLowerCase().endsWith(`.${PACKAGE_EXTENSION}`)) {
    return { kind: 'package', file };
  }
  const sourceFormat = getSourceFormat(file.name);
  if (sourceFormat !== null) {
    return { kind: sourceFormat === 'YAML' ? 'yaml' : 'json', file };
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
    ? recognizeArchive(context, { ...file, name: `${file.name}.zip` })
    : recognizeText(file, head);
}

/** The version of a description can stand anywhere in it, so the worker searches the whole file. */
export async function recognizeFile(context: ThunkContext, file: LocalFile): Promise<UsableFile> {
  const usableFile = await recognizeFormat(context, file);
  const isDescription =
    (usableFile.kind === 'json' || usableFile.kind === 'yaml') &&
    file.sizeBytes <= LIMITS.descriptionBytes &&
    (await context.engineWorker.runTask(
      'resemblesDescription',
      await readLocalFile(context, file),
    ));
  return isDescription ? { kind: 'description', file } : usableFile;
}

/** Mail and chat apps may rename a package to `.zip`. */
async function recognizeArchive(context: ThunkContext, file: LocalFile): Promise<UsableFile> {
  const isPackage = isPackageArchive(await listZipEntries(context, file));
  return { kind: isPackage ? 'package' : 'archive', file };
}

function recognizeText(file: LocalFile, head: Uint8Array): UsableFile {
  if (isCaptureContent(head)) {
    return { kind: 'capture', file };
  }
  if (hasVersionMember(decodeHead(head))) {
    return { kind: 'description', file };
  }
  if (!/\.json$/i.test(file.name) && !/^[{[]/.test(decodeHead(head))) {
    const reason =
      'Schemaproof opens project packages, JSON, YAML, JSON Lines, HAR, zip and gzip files, and this is none of them.';
    throw createUnusableError(file, reason);
  }
  if (file.sizeBytes > LIMITS.captureBytes) {
    return { kind: 'capture', file };
  }
  return { kind: RECIPE_MARKER.test(decodeHead(head)) ? 'recipe' : 'json', file };
}

function createUnusableError(file: LocalFile, reason: string): FailureError {
  return new FailureError({ code: 'invalidFile', fileName: file.name, reason });
}
