import { encodeLinkedIndex } from '../../formats/package/encodeRecords';
import type { FormatVersion } from '../../formats/package/layout';
import { MAX_ENTRY_BYTES } from '../../formats/zip/groupEntries';
import { LIMITS } from '../../models/limits';
import type { SchemaPairReference } from '../../models/schema';
import { findDescriptionShas } from '../content/findDescriptionShas';
import type { ThunkContext } from '../core/createThunkContext';
import type { Job } from '../jobs/runJob';
import type { History } from './readHistories';

/** The manifest, both schemas and both history indexes. */
const FIXED_ENTRY_COUNT = 5;

type PackageContents = {
  /** Of the project and of each snapshot. */
  schemaPairs: SchemaPairReference[];
  /** One fingerprint per payload. */
  corpusShas: string[];
  histories: History[];
  /** Whether there is a recipe, or a run of one. */
  usesRecipes: boolean;
  /** Whether the project or a snapshot has an acceptance or a note. */
  hasReviews: boolean;
  hasScan: boolean;
};

/** An exchange or an assignment affects a result only with descriptions, so it needs no test. */
async function needsVersion3(
  context: ThunkContext,
  schemaPairs: SchemaPairReference[],
): Promise<boolean> {
  if (schemaPairs.some(({ schemaOptions }) => schemaOptions.role !== 'incoming')) {
    return true;
  }
  const schemaShas = schemaPairs.flatMap(pair => [pair.baselineSha, pair.candidateSha]);
  return (await findDescriptionShas(context, schemaShas)).size > 0;
}

/** Chooses the lowest version that holds the project. */
export async function chooseFormatVersion(
  context: ThunkContext,
  job: Job,
  { schemaPairs, corpusShas, histories, usesRecipes, hasReviews, hasScan }: PackageContents,
): Promise<FormatVersion> {
  if (hasScan) {
    return 6;
  }
  if (hasReviews) {
    return 5;
  }
  if (usesRecipes) {
    return 4;
  }
  if (await needsVersion3(context, schemaPairs)) {
    return 3;
  }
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
