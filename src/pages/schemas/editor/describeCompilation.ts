import { joinWithAnd } from '../../../engine/text/joinWithAnd';
import { quoteName } from '../../../Components/formatters/quoteName';
import type { IconName } from '../../../Components/primitives/Icon';
import { DOCUMENT_LIMIT_LABEL } from '../../../engine/limits';
import { getOtherSide } from '../../../engine/schema/comparison/sides';
import { isOpenApiDraft, type SchemaDraft } from '../../../engine/schema/document/drafts';
import type { SchemaSide } from '../../../engine/schema/types';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import type { SchemaStatusSummary } from '../../../store/schemas/schemaStatusQuery';
import type { Tone } from '../../../theme/tones';
import { describeFailure } from '../../shared/actions/describeFailure';
import type { SideState } from '../sides/useSideState';

type CompilationDescription = {
  tone: Tone;
  icon: IconName;
  title: string;
  /** A few words that follow the title on one line. */
  summary: string | null;
  explanation: string;
};

const PURPOSES: Record<SchemaSide, string> = {
  baseline: 'the schema that is in use today',
  candidate: 'the schema that you plan to release',
};

const READ_ONLY_NOTE = `Above ${DOCUMENT_LIMIT_LABEL} a description is read-only: import a file to replace it.`;

function formatDraft(draft: SchemaDraft | null): string {
  return draft !== null && isOpenApiDraft(draft)
    ? draft
    : (draft ?? '').replace(/^(draft-0)?/, 'Draft ');
}

/** For example "83" or "5,000+". */
export function formatUnsupportedCount({ unsupported, isTruncated }: SchemaStatusSummary): string {
  return `${formatCount(unsupported.length)}${isTruncated ? '+' : ''}`;
}

/** `label` names the draft, or the version and the size of a description. */
function describeCompiled(
  label: string,
  uncheckedFormats: string[],
  supportNote: string,
): CompilationDescription {
  const uncheckedCount = uncheckedFormats.length;
  return {
    tone: 'success',
    icon: 'check-circle',
    title: 'Compiled',
    summary:
      uncheckedCount > 0
        ? `${label} · ${formatQuantity(uncheckedCount, 'format')} not checked`
        : label,
    explanation:
      uncheckedCount > 0
        ? `${label}. Any value passes as ${joinWithAnd(uncheckedFormats.map(quoteName))}: ${uncheckedCount === 1 ? 'this format is' : 'these formats are'} not checked.`
        : `${label}. ${supportNote}`,
  };
}

function describeStatus(status: SchemaStatusSummary): CompilationDescription {
  const { parseError, unsupported, draft, uncheckedFormats } = status;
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
  if (unsupported.length > 0) {
    const [noun, verb] = unsupported.length === 1 ? ['keyword', 'is'] : ['keywords', 'are'];
    return {
      tone: 'warning',
      icon: 'shield-alert-outline',
      title: 'Fails closed',
      summary: `${formatUnsupportedCount(status)} unsupported ${noun}`,
      explanation: `Every payload counts as invalid on this side until the ${noun} below ${verb} removed or supported.`,
    };
  }
  return describeCompiled(formatDraft(draft), uncheckedFormats, 'Every keyword is supported.');
}

function describeDescription(
  { draft, uncheckedFormats }: SchemaStatusSummary,
  { total, failClosed }: { total: number; failClosed: number },
): CompilationDescription {
  const operationsText = formatQuantity(total, 'operation');
  if (failClosed === 0) {
    return describeCompiled(
      `${formatDraft(draft)} · ${operationsText}`,
      uncheckedFormats,
      'Every keyword that an operation uses is supported.',
    );
  }
  return {
    tone: 'warning',
    icon: 'shield-alert-outline',
    title: `${formatCount(failClosed)} of ${operationsText} ${failClosed === 1 ? 'fails' : 'fail'} closed`,
    summary: null,
    explanation: `Nothing is checked for ${failClosed === 1 ? 'this operation' : 'these operations'} until the causes below are fixed.${failClosed < total ? ' The rest are compared and replayed.' : ''}`,
  };
}

function describeMismatch({ side, isDescription }: SideState): CompilationDescription {
  const descriptionSide = isDescription ? side : getOtherSide(side);
  return {
    tone: 'warning',
    icon: 'alert-outline',
    title: 'Cannot be compared',
    summary: 'API against a schema',
    explanation: `The ${descriptionSide} describes a whole API, and the ${getOtherSide(descriptionSide)} is one schema. Import another version of the API, or one of its components.`,
  };
}

function describeSavedSide(
  sideState: SideState,
  status: SchemaStatusSummary,
): CompilationDescription {
  if (sideState.isMismatched) {
    return describeMismatch(sideState);
  }
  const { operationCounts } = status;
  const description =
    operationCounts === null
      ? describeStatus(status)
      : describeDescription(status, operationCounts);
  return sideState.isLarge
    ? { ...description, explanation: `${description.explanation} ${READ_ONLY_NOTE}` }
    : description;
}

function describeUnsavedSide({ isDescription, compilation }: SideState): CompilationDescription {
  const failsClosed =
    !isDescription && compilation.status === 'ready' && compilation.value.unsupported.length > 0;
  return {
    tone: 'neutral',
    icon: 'pencil-outline',
    title: 'Not compiled yet',
    summary: 'Save to check',
    explanation: `Save to check your changes. Until then, replays use the saved version${
      failsClosed ? ', which fails closed' : ''
    }.`,
  };
}

export function describeCompilation(sideState: SideState): CompilationDescription {
  const { side, isUnsaved, isPristine, compilation } = sideState;
  if (isUnsaved) {
    return describeUnsavedSide(sideState);
  }
  if (isPristine) {
    return {
      tone: 'accent',
      icon: 'code-braces',
      title: `No ${side} yet`,
      summary: null,
      explanation: `An empty schema accepts every payload. Paste ${PURPOSES[side]}, or import a JSON Schema or OpenAPI file.`,
    };
  }
  switch (compilation.status) {
    case 'ready':
      return describeSavedSide(sideState, compilation.value);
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
