import { formatBytes } from '../../Components/formatters/formatBytes';
import { isOpenApiDraft, type SchemaDraft } from '../../engine/schema/document/drafts';
import { getSourceFormat } from '../../formats/conversion/sourceFormat';
import { formatQuantity } from '../../models/formatCount';
import type { ComparedSide } from '../../store/state/comparisonSlice';
import type { ApiSummary } from '../../store/state/schemaImportTypes';
import { describeApi, describeFaults } from '../schemas/import/describeApi';
import {
  describeImportSource,
  describeMissingRoots,
  describeUnusedFiles,
} from '../schemas/import/describeRoots';
import { describeFailure } from '../shared/actions/describeFailure';

type SideProblem = { title: string; message: string; isAboutFaults?: boolean };

function formatDraft(draft: SchemaDraft): string {
  return isOpenApiDraft(draft) ? draft : `JSON Schema ${draft}`;
}

function listApiProblems(summary: ApiSummary): SideProblem[] {
  if (summary.operationCount === 0) {
    const message = 'It has no path and no webhook. To compare one of its schemas, choose that.';
    return [{ title: 'Has no operations', message }];
  }
  return summary.faultCount > 0 ? [{ ...describeFaults(summary), isAboutFaults: true }] : [];
}

/** For example "JSON Schema draft-07 · 1.4 MB · converted from YAML". */
export function describeSide({ origin, rootChoice, content }: ComparedSide): string {
  if (content.status === 'wholeApi') {
    return describeApi(content.description.summary);
  }
  const summary = content.status === 'ready' ? content.summary : null;
  const fileNames =
    rootChoice?.pendingImport.kind === 'files' ? rootChoice.pendingImport.names : [origin.fileName];
  const sourceFormats = new Set(fileNames.flatMap(name => getSourceFormat(name) ?? []));
  return [
    rootChoice === null
      ? summary?.draft && formatDraft(summary.draft)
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
  const apiSummary = content.status === 'wholeApi' ? content.description.summary : null;
  const problems = apiSummary === null ? [] : listApiProblems(apiSummary);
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
  // A skipped file matters to an API only if the API refers to it.
  if (skippedFiles.length > 0 && (apiSummary?.lacksFiles ?? true)) {
    const title = `${formatQuantity(skippedFiles.length, 'file')} skipped`;
    problems.push({ title, message: describeFailure(skippedFiles[0]) });
  }
  return problems;
}
