import type { ChangeState } from '../../models/acceptance';
import { formatOutcomeDetails, type Outcome } from '../../models/outcome';
import { formatSentence } from './markdownText';

export const STALE_WARNING =
  '> **This run is stale.** The schemas, the payloads or the keyword settings changed after it.';

export function formatOutcome({ headline, details }: Outcome): string {
  return `**${headline}.** ${formatOutcomeDetails(details)}`.trimEnd();
}

/** The last part of a change's line. It is empty for a change that nobody has accepted. */
export function formatChangeState(state: ChangeState): string {
  switch (state.status) {
    case 'open':
      return '';
    case 'lapsed':
      return '**Changed since it was accepted**';
    case 'accepted':
      return state.reason === '' ? '**Accepted**' : `**Accepted:** ${formatSentence(state.reason)}`;
  }
}

/** One block, in which each line of `note` is a paragraph of a quotation. */
export function formatNote(note: string): string[] {
  const lines = note
    .split('\n')
    .map(formatSentence)
    .filter(line => line !== '');
  return lines.length === 0 ? [] : [`> **Note:** ${lines.join('\n>\n> ')}`];
}
