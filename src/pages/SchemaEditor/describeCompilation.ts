import { formatCount, formatQuantity } from '../../Components/formatters/formatCount';
import type { IconName } from '../../Components/Icon';
import type { Draft } from '../../engine/schema/document/drafts';
import type { SchemaStatusSummary } from '../../store/schemas/readSchemaStatus';
import type { Tone } from '../../theme/tones';
import { describeFailure } from '../text/describeFailure';
import type { SideState } from './useSideState';

export type CompilationDescription = {
  tone: Tone;
  icon: IconName;
  title: string;
  /** A few words that follow the title on one line. */
  summary: string | null;
  explanation: string;
};

function formatDraft(draft: Draft | null): string {
  return (draft ?? '').replace(/^(draft-)?/, 'Draft ');
}

function describeStatus(status: SchemaStatusSummary): CompilationDescription {
  const { parseError, unsupportedCount, draft, hasUncheckedFormat } = status;
  if (parseError !== null) {
    const position = `line ${formatCount(parseError.line)}, column ${formatCount(parseError.column)}`;
    return {
      tone: 'danger',
      icon: 'shield-alert-outline',
      title: 'Fails closed',
      summary: 'Not valid JSON',
      explanation: `Every payload counts as invalid on this side until the JSON error at ${position} is fixed.`,
    };
  }
  if (unsupportedCount > 0) {
    const subject = unsupportedCount === 1 ? 'keyword below is' : 'keywords below are';
    return {
      tone: 'warning',
      icon: 'shield-alert-outline',
      title: 'Fails closed',
      summary: formatQuantity(unsupportedCount, 'unsupported keyword'),
      explanation: `Every payload counts as invalid on this side until the ${subject} removed or supported.`,
    };
  }
  const draftLabel = formatDraft(draft);
  return {
    tone: 'success',
    icon: 'check-circle',
    title: 'Compiled',
    summary: hasUncheckedFormat ? `${draftLabel} · format is not checked` : draftLabel,
    explanation: hasUncheckedFormat
      ? `${draftLabel}. “format” is not checked, so a malformed date or email still passes.`
      : `${draftLabel}. Every keyword is supported.`,
  };
}

export function describeCompilation({ compilation }: SideState): CompilationDescription {
  switch (compilation.status) {
    case 'ready':
      return describeStatus(compilation.value);
    case 'loading':
      return {
        tone: 'neutral',
        icon: 'timer-sand',
        title: 'Compiling…',
        summary: null,
        explanation: 'Checking every keyword.',
      };
    case 'error':
      return {
        tone: 'danger',
        icon: 'alert-circle-outline',
        title: 'Could not compile',
        summary: null,
        explanation: describeFailure(compilation.failure),
      };
  }
}
