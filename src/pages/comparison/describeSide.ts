import { formatBytes } from '../../Components/formatters/formatBytes';
import { getSourceFormat } from '../../formats/conversion/sourceFormat';
import { formatQuantity } from '../../models/formatCount';
import type { ComparedSide } from '../../store/state/comparisonSlice';
import {
  describeImportSource,
  describeMissingRoots,
  describeUnusedFiles,
} from '../schemas/import/describeRoots';
import { describeFailure } from '../shared/actions/describeFailure';

type SideProblem = { title: string; message: string };

/** For example "JSON Schema draft-07 · 1.4 MB · converted from YAML". */
export function describeSide({ origin, rootChoice, content }: ComparedSide): string {
  const summary = content.status === 'ready' ? content.summary : null;
  const fileNames =
    rootChoice?.pendingImport.kind === 'files' ? rootChoice.pendingImport.names : [origin.fileName];
  const sourceFormats = new Set(fileNames.flatMap(name => getSourceFormat(name) ?? []));
  return [
    rootChoice === null
      ? summary?.draft && `JSON Schema ${summary.draft}`
      : describeImportSource(rootChoice.pendingImport),
    summary && rootChoice?.pendingImport.kind !== 'openApi' && formatBytes(summary.sizeBytes),
    sourceFormats.size > 0 && `converted from ${Array.from(sourceFormats).join(' and ')}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function listSideProblems({
  rootChoice,
  hasConfirmedRoots,
  content,
}: ComparedSide): SideProblem[] {
  const problems: SideProblem[] = [];
  if (content.status === 'failed') {
    const { problems: lines, omittedProblemCount } = content.failure;
    const count = formatQuantity(lines.length + omittedProblemCount, 'problem');
    problems.push({ title: `${count} to fix first`, message: lines[0] });
  }
  if (content.status === 'ready' && content.summary.defect !== null) {
    const { pointer, reason } = content.summary.defect;
    const message = pointer === '' ? reason : `${pointer}: ${reason}`;
    problems.push({ title: 'Fails closed, so nothing can be checked', message });
  } else if (content.status === 'ready' && !content.summary.hasRootAssertion) {
    const message =
      'Its top level has no rule such as “type”. It may be a payload, or only hold definitions.';
    problems.push({ title: 'Checks nothing', message });
  }
  if (content.status === 'ready' && content.unusedNames.length > 0 && !hasConfirmedRoots) {
    problems.push(describeUnusedFiles(content.unusedNames));
  }
  if (rootChoice !== null && rootChoice.missingNames.length > 0) {
    problems.push(describeMissingRoots(rootChoice.missingNames));
  }
  const skippedFiles = rootChoice?.pendingImport.skippedFiles ?? [];
  if (skippedFiles.length > 0) {
    const title = `${formatQuantity(skippedFiles.length, 'file')} skipped`;
    problems.push({ title, message: describeFailure(skippedFiles[0]) });
  }
  return problems;
}
