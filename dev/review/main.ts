import { type Failure, FailureError } from '../../src/models/failure';
import { describeTarget } from '../../src/pages/patches/run/describeTarget';
import { describeFailure } from '../../src/pages/shared/actions/describeFailure';
import { parseReviewOptions, USAGE } from './parseReviewOptions';
import { runReview } from './runReview';

/** A thunk rejects with a plain Failure, and a stand-in with a FailureError. */
function describeRefusal(error: unknown): string {
  if (error instanceof FailureError) {
    return describeRefusal(error.failure);
  }
  if (error instanceof Error) {
    return `${error.message}\n${USAGE}`;
  }
  const failure = error as Failure;
  return describeFailure(failure) + ('detail' in failure ? ` (${failure.detail})` : '');
}

async function printReview(): Promise<void> {
  const options = parseReviewOptions(process.argv.slice(2));
  const review = await runReview(options);
  const { reportText, skipGroups, sideProblems, scan, recipeTargets, unexportedCount } = review;
  sideProblems.forEach(problem => console.error(problem));
  if (options.payloadPaths.length > 0 && review.isCorpusFull) {
    console.error(
      'The corpus is full, so any further payloads are left out. --scan checks a whole file.',
    );
  }
  if (options.scanPath !== undefined && scan === null) {
    console.error(`Did not scan ${options.scanPath}, because the schemas cannot be checked.`);
  }
  if (scan?.completeness.status === 'failed') {
    console.error(`The scan is partial. ${describeRefusal(scan.completeness.failure)}`);
  }
  for (const { reason, count, items } of [...skipGroups, ...(scan?.skipGroups ?? [])]) {
    const { name, detail = '' } = items[0];
    console.error(`Skipped ${count} (${reason}), starting with ${name}. ${detail}`.trimEnd());
  }
  for (const entry of recipeTargets.filter(
    ({ state }) => state === 'undecided' || state === 'failed',
  )) {
    console.error(`Left ${entry.target.fileName} unchanged: ${describeTarget('recipe', entry)}`);
  }
  if (unexportedCount > 0) {
    console.error(`Left ${unexportedCount} out of the output (not JSON).`);
  }
  process.stdout.write(reportText);
}

printReview().catch(error => {
  console.error(describeRefusal(error));
  process.exitCode = 1;
});
