import { joinWithAnd } from '../../../../engine/text/joinWithAnd';
import { formatFieldPath } from '../words/formatFieldPath';
import type { OpenField } from './FieldGate';

const MAX_NAMED_PATH_COUNT = 3;

function isDescendant(path: string, ancestorPath: string): boolean {
  return ancestorPath === ''
    ? path !== ''
    : path.startsWith(`${ancestorPath}.`) || path.startsWith(`${ancestorPath}[`);
}

/** Says what a field's figures cover, where its path alone does not. */
export function describeScope({ entry, fields }: OpenField): string | null {
  if (entry.statistics === null) {
    return 'No value of this field is ever checked, so a replay cannot vouch for it.';
  }
  const sentences = entry.steps.includes(null)
    ? ['The * stands for the members whose names are data, such as IDs.']
    : [];
  if (entry.isDeclaredByBranches) {
    sentences.push('Several branches of a union declare it, and payloads may not reach each one.');
  }
  const repeatingPaths = fields.entries
    .filter(
      ({ statistics, repeatedPath }) =>
        statistics !== null && repeatedPath !== null && isDescendant(entry.path, repeatedPath),
    )
    .map(({ path }) => formatFieldPath(path));
  if (repeatingPaths.length > 0) {
    const names = repeatingPaths
      .slice(0, MAX_NAMED_PATH_COUNT)
      .concat(repeatingPaths.length > MAX_NAMED_PATH_COUNT ? 'others' : []);
    sentences.push(`The schema recurs in ${joinWithAnd(names)}, so values there count too.`);
  }
  return sentences.length > 0 ? sentences.join(' ') : null;
}
