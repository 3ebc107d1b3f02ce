import { formatBytes } from '../../Components/formatters/formatBytes';
import { isCaptureFileName, isScannableFileName } from '../../formats/capture/fileNames';
import type { CaptureOptions } from '../../formats/capture/types';
import { formatCount } from '../../models/formatCount';
import { LIMITS } from '../../models/limits';
import type { CaptureOutcome } from '../../store/imports/selectCapturePayloads';
import type { DetailParams, ScanReason } from '../../store/state/navigationTypes';
import type { LocalFile } from '../../store/state/openedFilesSlice';

export type ScanOffer = { file: LocalFile; reason: ScanReason };

const REASON_TEXTS: Record<ScanReason, string> = {
  tooManyPayloads: `A project holds ${formatCount(LIMITS.payloadCount)} payloads.`,
  tooLarge: `An import takes up to ${formatBytes(LIMITS.captureBytes)}.`,
  gzipped: 'A gzipped file cannot be imported.',
};

/** Why a scan is offered, and what it does. */
export function describeScanReason(reason?: ScanReason): string {
  const text = 'A scan replays the whole file against both schemas, and stores none of it.';
  return reason === undefined ? text : `${REASON_TEXTS[reason]} ${text}`;
}

/** The payloads that a scan of the previewed files would read. It skips no duplicate. */
export function countScannedPayloads(outcome: CaptureOutcome, options: CaptureOptions): number {
  const { payloadCount, excessCount, duplicateCount } = outcome;
  return payloadCount + excessCount + (options.skipsDuplicates ? duplicateCount : 0);
}

/** The files of an import's preview that the import cannot take whole, and a scan can. */
export function listScanOffers(files: LocalFile[], outcome: CaptureOutcome): ScanOffer[] {
  const { skipGroups, payloadCount, excessCount } = outcome;
  const gzippedItems = skipGroups.find(({ reason }) => reason === 'gzipped')?.items ?? [];

  function findReason({ name, sizeBytes }: LocalFile): ScanReason | null {
    if (sizeBytes > LIMITS.captureBytes) {
      return 'tooLarge';
    }
    if (gzippedItems.some(item => item.name === name)) {
      return 'gzipped';
    }
    const hasSeveral =
      files.length === 1 ? payloadCount + excessCount > 1 : isCaptureFileName(name);
    return excessCount > 0 && hasSeveral ? 'tooManyPayloads' : null;
  }

  return files
    .filter(({ name, path }) => path !== null && isScannableFileName(name))
    .flatMap(file => {
      const reason = findReason(file);
      return reason === null ? [] : [{ file, reason }];
    });
}

/** The offer when `files` is one file, which a scan can then take in place of the import. */
export function findSoleScanOffer(
  files: LocalFile[],
  outcome: CaptureOutcome | null,
): ScanOffer | null {
  return files.length === 1 && outcome !== null
    ? (listScanOffers(files, outcome)[0] ?? null)
    : null;
}

/** The preview has shown its options only for a file that it could read. */
export function getScanSetup(offer: ScanOffer, options: CaptureOptions): DetailParams['scanSetup'] {
  return { ...offer, options, isConfirmed: offer.reason === 'tooManyPayloads' };
}
