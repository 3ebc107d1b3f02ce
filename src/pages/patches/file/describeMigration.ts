import { capitalize } from '../../../engine/text/capitalize';
import {
  type BlockedGroup,
  countDiscardedValues,
  countOutputPayloads,
  type MigrationTally,
} from '../../../models/fileMigration';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { countSkippedItems } from '../../../models/skippedItems';
import type { FileMigration } from '../../../store/state/fileMigrationSlice';
import { describeUndecidedValue, formatPosition } from '../common/describeSource';
import type { PatchStatusSummary } from '../common/PatchStatusCard';

const OUTDATED_MESSAGE =
  'The schemas or their options have changed since, and the output was not checked against them.';

function chooseVerb(count: number, singularVerb: string, pluralVerb: string): string {
  return count === 1 ? singularVerb : pluralVerb;
}

function describeBlocked({ counts }: MigrationTally): string {
  const blockedCount = counts.undecided + counts.failed;
  return blockedCount > 0
    ? `${formatQuantity(blockedCount, 'payload')} could not be migrated, and ${chooseVerb(blockedCount, 'is', 'are')} in the output unchanged.`
    : '';
}

function describeValidity(tally: MigrationTally): string[] {
  const { failing, newlyFailing, unchecked } = tally.counts;
  if (failing + unchecked === 0) {
    const hasPayloads = countOutputPayloads(tally) > 0;
    return [hasPayloads ? 'Every payload in the output passes the candidate.' : ''];
  }
  const failingText = `${formatQuantity(failing, 'payload')} in the output ${chooseVerb(failing, 'fails', 'fail')} the candidate`;
  const newText = newlyFailing > 0 ? `, and ${formatCount(newlyFailing)} passed it before` : '';
  return [
    failing > 0 ? `${failingText}${newText}.` : '',
    unchecked > 0
      ? `${formatQuantity(unchecked, 'payload')} could not be checked against the candidate.`
      : '',
  ];
}

function describeLosses(tally: MigrationTally): string[] {
  const skippedCount = countSkippedItems(tally.skipGroups);
  const discardedCount = countDiscardedValues(tally);
  return [
    skippedCount > 0
      ? `${formatQuantity(skippedCount, 'record')} of the file ${chooseVerb(skippedCount, 'is', 'are')} not in the output.`
      : '',
    discardedCount > 0
      ? `${formatQuantity(discardedCount, 'value')} ${chooseVerb(discardedCount, 'is', 'are')} discarded, and kept only in the inverses.`
      : '',
  ];
}

/** It reads as a success only if the whole file is in the output, and all of that passes. */
export function describeMigration(
  { tally, completeness, schemaPairKey }: FileMigration,
  currentSchemaPairKey: string,
): PatchStatusSummary {
  const { migrated, undecided, failed, failing, unchecked } = tally.counts;
  const problemCount =
    undecided + failed + failing + unchecked + countSkippedItems(tally.skipGroups);
  const isComplete = completeness.status === 'complete';
  const isOutdated = schemaPairKey !== currentSchemaPairKey;
  const isClean = isComplete && !isOutdated && migrated > 0 && problemCount === 0;
  const sentences = [
    describeBlocked(tally),
    ...(isOutdated ? [OUTDATED_MESSAGE] : describeValidity(tally)),
    ...describeLosses(tally),
  ];
  return {
    icon: isClean ? 'check-circle' : 'alert-outline',
    tone: isClean ? 'success' : 'warning',
    title: `${formatCount(migrated)} of ${isComplete ? '' : 'the first '}${formatCount(countOutputPayloads(tally))} migrated`,
    message: sentences.filter(Boolean).join(' '),
  };
}

export function describeBlockedGroup({ block, firstName }: BlockedGroup): {
  title: string;
  subtitle: string;
} {
  const status = capitalize(block.status);
  const reason = block.status === 'undecided' ? describeUndecidedValue(block) : block.message;
  return {
    title:
      block.stepIndex === null
        ? status
        : `${status} at ${formatPosition('recipe', block.stepIndex)}`,
    subtitle: `${firstName}: ${reason}`,
  };
}

/** Whether discarding or replacing `migration` would lose its migrated payloads or their inverses. */
export function hasUnsavedOutput({ outputs, savedKinds }: FileMigration): boolean {
  const isSaved = savedKinds.includes('migrated') && savedKinds.includes('inverses');
  return outputs !== null && outputs.migrated.sizeBytes > 0 && !isSaved;
}
