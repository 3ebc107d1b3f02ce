import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runReview } from '../../dev/review/runReview';

/**
 * Writes the files of a case, each `{ fileName, text }`, and returns the review script's report.
 * For a case that drafts a recipe, the report also has the exported lines as `output`.
 */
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
    const { draftsRecipe } = reviewCase;
    const outputPath = draftsRecipe ? join(directory, 'output.jsonl') : undefined;
    const { reportText } = await runReview({
      source: { schemaPaths: { baseline, candidate } },
      payloadPaths: reviewCase.payloads.map(writeInputFile),
      role: reviewCase.role,
      draftsRecipe,
      outputPath,
    });
    const output = outputPath && readFileSync(outputPath, 'utf8').split('\n').slice(0, -1);
    return { ...JSON.parse(reportText), output };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
