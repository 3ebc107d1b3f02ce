import type { DiffRow } from '../../../engine/diff/rows/types';
import type { ExplainedCounterexample } from '../../../store/diff/types';
import { nameReaders } from '../shared/listPayloadGroups';

export const NO_EXAMPLE_TITLE = 'No example found';

export const NO_EXAMPLE_MESSAGE =
  'The search is limited, so a payload that this change affects may still exist.';

/** What the example means for the role of its body. */
export function describeExample(
  { validSide, route }: ExplainedCounterexample,
  row: DiffRow,
): { title: string; explanation: string } {
  const role = route?.role ?? row.role;
  const noun = route?.messageKind ?? 'payload';
  const readers = nameReaders(route !== null);
  if (validSide === 'baseline' && role !== 'outgoing' && row.severity === 'safe') {
    return {
      title: `A ${noun} that the new rule rejects`,
      explanation: 'Only a sender that already uses this name for something else is affected.',
    };
  }
  if (validSide === 'baseline') {
    return role === 'outgoing'
      ? {
          title: `A ${noun} that you may no longer send`,
          explanation: `Old ${readers} accept it, but the candidate does not allow it.`,
        }
      : {
          title: `A ${noun} that would break`,
          explanation: 'Whoever sends one like it today would be rejected after the change.',
        };
  }
  return role === 'incoming'
    ? {
        title: `A ${noun} that would become valid`,
        explanation: 'It is rejected today, and would be accepted after the change.',
      }
    : {
        title: `A ${noun} that old ${readers} reject`,
        explanation: `The candidate allows it, but ${readers} that expect the baseline do not.`,
      };
}
