import type { Fix } from '../../../engine/draftPatch/types';
import { getLastToken } from '../../../engine/pointer/splitPointer';
import { clipText } from '../../../engine/text/clipText';

const MAX_QUOTED_LENGTH = 40;

export function quoteMember(pointer: string): string {
  return `“${clipText(getLastToken(pointer), MAX_QUOTED_LENGTH)}”`;
}

export function quoteValue(valueText: string): string {
  return clipText(valueText, MAX_QUOTED_LENGTH);
}

function describeReplacement({ testedText, valueText }: Extract<Fix, { op: 'replace' }>): string {
  if (testedText === null) {
    return 'Your value overwrites every failing one.';
  }
  const currentValue = quoteValue(testedText);
  return valueText === null
    ? `Decide what ${currentValue} becomes. The test leaves payloads with other values unchanged.`
    : `It turns ${currentValue} into ${quoteValue(valueText)}. Payloads with other values fail its test and stay unchanged.`;
}

/** What a draft does, and what it leaves to the user. */
export function describeFix(fix: Fix): string {
  const member = quoteMember(fix.path);
  switch (fix.op) {
    case 'add':
      return fix.valueText === null
        ? `The schema has no single default for ${member}. It is added only where it is missing.`
        : `It sets ${member} to ${quoteValue(fix.valueText)}, only where it is missing.`;
    case 'move':
      return `It renames ${quoteMember(fix.from)} to ${member}, and overwrites nothing.`;
    case 'remove':
      return `It discards ${member} wherever it is not allowed.`;
    case 'replace':
      return describeReplacement(fix);
  }
}
