import { catchFormatError, type FormatResult } from '../formats/FormatError';
import { type Manifest, parseManifest } from '../formats/package/manifest';
import {
  assertOperationRecords,
  parsePatchRuns,
  parsePatchTargets,
  parseStreamedPatchRun,
  type PatchRunRecord,
  type StreamedPatchRunRecord,
} from '../formats/package/patchRunRecords';
import {
  parseSnapshotCorpus,
  parseSnapshots,
  parseStreamedSnapshot,
  type SnapshotPayloadRecord,
  type SnapshotRecord,
  type StreamedSnapshotRecord,
} from '../formats/package/snapshotRecords';
import { parseStreamIndex } from '../formats/package/streamRecords';
import type { NamedBytes } from '../formats/zip/types';
import type { PatchTarget } from '../models/patchRun';
import { tryDecodeUtf8 } from '../models/utf8';

export function parsePackageManifest(file: NamedBytes): FormatResult<Manifest> {
  return catchFormatError(() => parseManifest(file));
}

export function parsePackageSnapshots(file: NamedBytes): FormatResult<SnapshotRecord[]> {
  return catchFormatError(() => parseSnapshots(file));
}

export function parsePackageSnapshotCorpus(
  file: NamedBytes,
): FormatResult<SnapshotPayloadRecord[]> {
  return catchFormatError(() => parseSnapshotCorpus(file));
}

export function parsePackagePatchRuns(file: NamedBytes): FormatResult<PatchRunRecord[]> {
  return catchFormatError(() => parsePatchRuns(file));
}

export function parsePackagePatchTargets(file: NamedBytes): FormatResult<PatchTarget[]> {
  return catchFormatError(() => parsePatchTargets(file));
}

export function parsePackageStreamIndex(file: NamedBytes): FormatResult<string[]> {
  return catchFormatError(() => parseStreamIndex(file));
}

export function parsePackageStreamedSnapshot(
  line: NamedBytes,
): FormatResult<StreamedSnapshotRecord> {
  return catchFormatError(() => parseStreamedSnapshot(line));
}

export function parsePackageStreamedPatchRun(
  line: NamedBytes,
): FormatResult<StreamedPatchRunRecord> {
  return catchFormatError(() => parseStreamedPatchRun(line));
}

export function validatePackageOperations(files: NamedBytes[]): FormatResult<void> {
  return catchFormatError(() => files.forEach(assertOperationRecords));
}

export function findNonUtf8FileName(files: NamedBytes[]): string | null {
  return files.find(file => tryDecodeUtf8(file.bytes) === null)?.name ?? null;
}
