import type { OperationOutline } from '../../../engine/api/outlineDescription';
import { formatProblem } from '../../../engine/outline/words/formatProblem';
import { clipText } from '../../../engine/text/clipText';

const MAX_SUMMARY_LENGTH = 120;

export function describeOperation({ summary, isDeprecated }: OperationOutline): string {
  return [isDeprecated && 'Deprecated', summary && clipText(summary, MAX_SUMMARY_LENGTH)]
    .filter(Boolean)
    .join(' · ');
}

export function describeFault({ fault }: OperationOutline): string | null {
  return fault && formatProblem(fault);
}
