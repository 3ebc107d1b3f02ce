import type { IconName } from '../../../Components/primitives/Icon';
import { formatQuantity } from '../../../models/formatCount';
import type { ReplayResult } from '../../../models/replay';
import type { Tone } from '../../../theme/tones';
import type { Change } from './listChanges';
import type { ImpactState } from './selectImpact';

/** Payloads that a change concerns in the same way. */
export type PayloadGroup = {
  results: ReplayResult[];
  /** In lower case, such as "breaks 31 requests". */
  text: string;
  /** What Replay calls them, before the field's name. */
  filterLabel: string;
  icon: IconName;
  /** Null when the group is as good or as bad as the change itself. */
  tone: Tone | null;
};

/** Scanned payloads that a change concerns in the same way. Only their count is kept. */
export type ScannedGroup = Omit<PayloadGroup, 'results'> & { count: number };

type GroupKind = Omit<PayloadGroup, 'results' | 'text'> & {
  formatText(quantity: string, group: { count: number; readers: string }): string;
};

export function nameReaders(isApi: boolean): string {
  return isApi ? 'clients' : 'readers';
}

const BROKEN: GroupKind = {
  formatText: quantity => `breaks ${quantity}`,
  filterLabel: 'Broken by',
  icon: 'arrow-down-bold-circle-outline',
  tone: 'danger',
};
const BROKEN_OUTGOING: GroupKind = {
  ...BROKEN,
  formatText: quantity => `${quantity} must change`,
  filterLabel: 'Must change for',
  tone: 'warning',
};
const RECOVERED: GroupKind = {
  formatText: quantity => `recovers ${quantity}`,
  filterLabel: 'Recovered by',
  icon: 'arrow-up-bold-circle-outline',
  tone: 'info',
};
const RECOVERED_OUTGOING: GroupKind = {
  ...RECOVERED,
  formatText: (quantity, { readers }) => `old ${readers} reject ${quantity}`,
  filterLabel: 'Newly allowed by',
  tone: 'danger',
};
const CARRYING: GroupKind = {
  formatText: (quantity, { count }) => `${quantity} ${count === 1 ? 'carries' : 'carry'} it`,
  filterLabel: 'Carrying',
  icon: 'file-search-outline',
  tone: null,
};
const CALLING: GroupKind = {
  ...CARRYING,
  formatText: quantity => `seen in ${quantity}`,
  filterLabel: 'Traffic of',
};

function formatPayloadQuantity(results: ReplayResult[]): string {
  const messageKind = results[0].route?.messageKind;
  const isUniform = results.every(result => result.route?.messageKind === messageKind);
  return formatQuantity(results.length, isUniform && messageKind ? messageKind : 'payload');
}

/** Without its operation or status, a response is lost to the client, and not the sender's to fix. */
function losesResponses({ row, severity }: Change): boolean {
  return row.category === 'operations' && severity === 'breaking';
}

/** The groups that have a payload, the most telling first. A verdict is worded by its role. */
export function listPayloadGroups(change: Change, impactState: ImpactState): PayloadGroup[] {
  if (impactState.status !== 'ready' || change.impact === undefined) {
    return [];
  }
  const listResults = (payloadIds: string[]): ReplayResult[] =>
    payloadIds.flatMap(payloadId => impactState.resultsById.get(payloadId) ?? []);
  const broken = listResults(change.impact.brokenPayloadIds);
  const recovered = listResults(change.impact.recoveredPayloadIds);
  const carrying = listResults(change.impact.carryingPayloadIds);
  const brokenIds = new Set(change.impact.brokenPayloadIds);
  const repeatsBroken =
    carrying.length === broken.length &&
    carrying.every(({ payloadId }) => brokenIds.has(payloadId));
  const isAboutOperation = change.row.category === 'operations';
  const isBroken = ({ role }: ReplayResult): boolean =>
    role !== 'outgoing' || losesResponses(change);
  const groups: [GroupKind, ReplayResult[]][] = [
    [BROKEN, broken.filter(isBroken)],
    [RECOVERED_OUTGOING, recovered.filter(result => result.role !== 'incoming')],
    [BROKEN_OUTGOING, broken.filter(result => !isBroken(result))],
    [RECOVERED, recovered.filter(result => result.role === 'incoming')],
    [isAboutOperation ? CALLING : CARRYING, repeatsBroken ? [] : carrying],
  ];
  return groups
    .filter(([, results]) => results.length > 0)
    .map(([{ formatText, ...appearance }, results]) => ({
      ...appearance,
      results,
      text: formatText(formatPayloadQuantity(results), {
        count: results.length,
        readers: nameReaders(results[0].route !== null),
      }),
    }));
}

/** The groups of the scan, in the same order. Carrying is named only when nothing else is. */
export function listScannedGroups(change: Change, isApi: boolean): ScannedGroup[] {
  if (change.scanned === undefined) {
    return [];
  }
  const { brokenCount, incomingBrokenCount, outgoingRecoveredCount, affectedCount } =
    change.scanned;
  const failingCount = losesResponses(change) ? brokenCount : incomingBrokenCount;
  const carryingCount = brokenCount + outgoingRecoveredCount === 0 ? affectedCount : 0;
  const groups: [GroupKind, number][] = [
    [BROKEN, failingCount],
    [RECOVERED_OUTGOING, outgoingRecoveredCount],
    [BROKEN_OUTGOING, brokenCount - failingCount],
    [change.row.category === 'operations' ? CALLING : CARRYING, carryingCount],
  ];
  const readers = nameReaders(isApi);
  return groups
    .filter(([, count]) => count > 0)
    .map(([{ formatText, ...appearance }, count]) => ({
      ...appearance,
      count,
      text: formatText(formatQuantity(count, 'scanned payload'), { count, readers }),
    }));
}
