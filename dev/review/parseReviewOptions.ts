import { parseArgs } from 'node:util';
import type { ReviewOptions } from './runReview';

export const USAGE = `Usage: npm run -s review -- OPTIONS
  --baseline FILE --candidate FILE   The two schemas
  --package FILE                     A project package, in place of the two schemas
  --payloads FILE                    A payload or a capture. Repeatable`;

/** Throws an Error that names the unknown, missing or conflicting option. */
export function parseReviewOptions(args: string[]): ReviewOptions {
  const { values } = parseArgs({
    args,
    options: {
      baseline: { type: 'string' },
      candidate: { type: 'string' },
      package: { type: 'string' },
      payloads: { type: 'string', multiple: true, default: [] },
    },
  });
  const { baseline, candidate, package: packagePath, payloads: payloadPaths } = values;
  if (packagePath === undefined && baseline !== undefined && candidate !== undefined) {
    return { source: { schemaPaths: { baseline, candidate } }, payloadPaths };
  }
  if (packagePath !== undefined && baseline === undefined && candidate === undefined) {
    return { source: { packagePath }, payloadPaths };
  }
  throw new Error('Pass either --baseline and --candidate, or --package');
}
