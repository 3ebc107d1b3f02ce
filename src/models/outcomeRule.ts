import { formatQuantity } from './formatCount';

/**
 * `coverage` is about the corpus's payloads that could not show a regression, `scanCoverage` about
 * how much a scan that counts has checked, and `scan` about one that does not count.
 */
export type OutcomeTopic =
  'payloads' | 'changes' | 'operations' | 'coverage' | 'acceptances' | 'scan' | 'scanCoverage';

/** A finding, and whether the run has it. `text` is a sentence for users, without its period. */
export type Rule = [isMet: boolean, topic: OutcomeTopic, text: string];

/** For example "1 payload fails" or "2 payloads fail". */
export function formatClause(
  count: number,
  noun: string,
  singularVerb: string,
  pluralVerb: string,
): string {
  return `${formatQuantity(count, noun)} ${count === 1 ? singularVerb : pluralVerb}`;
}
