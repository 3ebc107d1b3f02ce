import { parseArgs } from 'node:util';
import type { Role } from '../../src/engine/schema/types';
import { ROLES } from '../../src/models/roles';
import type { ReviewOptions } from './runReview';

export const USAGE = `Usage: npm run -s review -- OPTIONS
  --baseline FILE --candidate FILE   Two schemas, or two API descriptions
  --package FILE                     A project package, in place of the two schemas
  --payloads FILE                    A payload or a capture. Repeatable
  --role incoming|outgoing|both      The role of two plain schemas
  --scan FILE                        Scan a capture of up to 2 GiB
  --draft-recipe                     Draft a recipe, and apply it to the corpus
  --recipe FILE                      Apply this recipe to the corpus
  --output FILE                      Export the payloads as JSON Lines`;

function parseRole(text: string | undefined): Role | undefined {
  const role = ROLES.find(name => name === text);
  if (role === undefined && text !== undefined) {
    throw new Error(`--role must be one of ${ROLES.join(', ')}, not "${text}"`);
  }
  return role;
}

/** Throws an Error that names the unknown, missing or conflicting option. */
export function parseReviewOptions(args: string[]): ReviewOptions {
  const { values } = parseArgs({
    args,
    options: {
      baseline: { type: 'string' },
      candidate: { type: 'string' },
      package: { type: 'string' },
      payloads: { type: 'string', multiple: true, default: [] },
      role: { type: 'string' },
      scan: { type: 'string' },
      'draft-recipe': { type: 'boolean', default: false },
      recipe: { type: 'string' },
      output: { type: 'string' },
    },
  });
  const { baseline, candidate, package: packagePath, payloads: payloadPaths } = values;
  const { 'draft-recipe': draftsRecipe, recipe: recipePath, output: outputPath } = values;
  if (draftsRecipe && recipePath !== undefined) {
    throw new Error('Pass either --draft-recipe or --recipe, not both');
  }
  const options = {
    payloadPaths,
    role: parseRole(values.role),
    scanPath: values.scan,
    draftsRecipe,
    recipePath,
    outputPath,
  };
  if (packagePath === undefined && baseline !== undefined && candidate !== undefined) {
    return { source: { schemaPaths: { baseline, candidate } }, ...options };
  }
  if (packagePath !== undefined && baseline === undefined && candidate === undefined) {
    return { source: { packagePath }, ...options };
  }
  throw new Error('Pass either --baseline and --candidate, or --package');
}
