import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runReview } from '../../dev/review/runReview';

/** Writes the files of a case, each `{ fileName, text }`, and returns the review script's report. */
export async function readReviewReport(reviewCase) {
  const directory = mkdtempSync(join(tmpdir(), 'schemaproof-case-'));
  function writeInputFile({ fileName, text }) {
    const path = join(mkdtempSync(join(directory, 'input-')), fileName);
    writeFileSync(path, text);
    return path;
  }
  try {
    const baseline = writeInputFile(reviewCase.baseline);
    const candidate = writeInputFile(reviewCase.candidate);
    const { reportText } = await runReview({
      source: { schemaPaths: { baseline, candidate } },
      payloadPaths: reviewCase.payloads.map(writeInputFile),
      role: reviewCase.role,
    });
    return JSON.parse(reportText);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
