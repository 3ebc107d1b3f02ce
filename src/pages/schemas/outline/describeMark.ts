import type { IconName } from '../../../Components/primitives/Icon';
import {
  ACCEPTED_APPEARANCE,
  SEVERITY_APPEARANCE,
} from '../../../Components/verdicts/outcomeAppearance';
import type { DiffRow } from '../../../engine/diff/rows/types';
import type { EntryRow } from '../../../engine/outline/rows/types';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { SEVERITIES } from '../../../models/severities';
import type { Tone } from '../../../theme/tones';
import type { Change } from '../../diff/shared/listChanges';

export type Mark = { label: string; accessibilityLabel: string; tone: Tone; icon?: IconName };

const MAX_VALUES_LENGTH = 12;

function summarizeRow({ keyword, beforeText, afterText }: DiffRow): string {
  if (beforeText !== null && afterText !== null && keyword !== 'deprecated') {
    const text = `${beforeText} → ${afterText}`;
    return text.length <= MAX_VALUES_LENGTH ? text : 'Changed';
  }
  if (keyword === 'properties') {
    return beforeText === null ? 'Added' : 'Removed';
  }
  return 'Changed';
}

/** Safe changes alone do not hide that a break was accepted. */
function listOpenChanges(changes: Change[]): Change[] {
  const openChanges = changes.filter(({ state }) => state.status !== 'accepted');
  const isDecided =
    openChanges.length < changes.length &&
    openChanges.every(({ severity, canAccept }) => severity === 'safe' && !canAccept);
  return isDecided ? [] : openChanges;
}

function findMostSevere(changes: Change[]): Change {
  return changes.reduce((worst, change) =>
    SEVERITIES.indexOf(change.severity) < SEVERITIES.indexOf(worst.severity) ? change : worst,
  );
}

/** A scan counts by change, so for several changes its largest count is a lower bound. */
function countBrokenPayloads(changes: Change[]): { count: number; isExact: boolean } {
  const brokenIds = new Set(changes.flatMap(({ impact }) => impact?.brokenPayloadIds ?? []));
  const scannedCounts = changes.flatMap(({ scanned }) => scanned?.brokenCount || []);
  const count = scannedCounts.reduce((max, next) => Math.max(max, next), brokenIds.size);
  return { count, isExact: scannedCounts.length === 0 || changes.length === 1 };
}

/** `changes` is not empty. Only a current replay or scan gives a count. */
export function describeMark(changes: Change[], { name, operation }: EntryRow): Mark {
  const openChanges = listOpenChanges(changes);
  const { row, severity } = findMostSevere(openChanges.length > 0 ? openChanges : changes);
  const appearance = openChanges.length > 0 ? SEVERITY_APPEARANCE[severity] : ACCEPTED_APPEARANCE;
  const { count: brokenCount, isExact } = countBrokenPayloads(openChanges);
  const brokenText = `${formatCount(brokenCount)}${isExact ? '' : '+'}`;
  const countText = formatQuantity(changes.length, 'change');
  const subject = `${changes.length === 1 ? row.message : countText}, ${appearance.label}`;
  // A change's payloads can be those of another operation that shares it.
  if (!operation && brokenCount > 0 && severity === 'breaking') {
    return {
      label: `Breaks ${brokenText}`,
      accessibilityLabel: `${subject}, breaks ${isExact ? '' : 'at least '}${formatQuantity(brokenCount, 'payload')}`,
      tone: appearance.tone,
    };
  }
  // A change that is safe for readers still makes the payloads of its sender fail.
  if (brokenCount > 0 && severity === 'safe') {
    const label = operation ? countText : `Fails ${brokenText}`;
    return { label, accessibilityLabel: `${subject}, but payloads fail`, tone: 'warning' };
  }
  // The row of an object also has the changes of the fields that it lacks on this side.
  const isOwn = !operation && (row.key === null || row.key === name);
  const ownLabel = changes.length === 1 && isOwn ? summarizeRow(row) : countText;
  const label = openChanges.length > 0 ? ownLabel : appearance.label;
  return { ...appearance, label, accessibilityLabel: subject };
}
