import { encodeLinkedIndex } from '../../formats/package/encodeRecords';
import type { FormatVersion } from '../../formats/package/layout';
import { MAX_ENTRY_BYTES } from '../../formats/zip/groupEntries';
import { LIMITS } from '../../models/limits';
import type { Job } from '../jobs/runJob';
import type { History } from './readHistories';

/** The manifest, both schemas and both history indexes. */
const FIXED_ENTRY_COUNT = 5;

/** Chooses version 1 whenever its limits allow. `corpusShas` has one fingerprint per payload. */
export async function chooseFormatVersion(
  job: Job,
  corpusShas: string[],
  histories: History[],
): Promise<FormatVersion> {
  const shas = new Set(corpusShas);
  // Payloads with equal text have an entry each.
  let otherEntryCount = FIXED_ENTRY_COUNT + corpusShas.length - shas.size;
  for (const history of histories) {
    for await (const { textShas } of history.readItems()) {
      job.throwIfCancelled();
      textShas.forEach(sha256 => shas.add(sha256));
      otherEntryCount += 1;
      if (shas.size + otherEntryCount > LIMITS.packageEntryCount) {
        return 2;
      }
    }
  }
  const indexes = histories.map(({ section, records }) => encodeLinkedIndex(section, records));
  return indexes.some(({ bytes }) => bytes.length > MAX_ENTRY_BYTES) ? 2 : 1;
}
