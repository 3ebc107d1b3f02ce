import { isPayloadData } from '../../../engine/minimalExample/listMarks';
import type { OriginalMark } from '../../../engine/minimalExample/types';
import { formatCount } from '../../../models/formatCount';
import { countMarked } from '../../../models/sharing';

type MarkSummary = { title: string; message: string; hasPayloadData: boolean };

function describeKeptData(marks: OriginalMark[]): string {
  const count = countMarked(marks);
  const parts = new Set(marks.map(mark => mark.part));
  if (parts.size > 1 || parts.has('contents')) {
    return `${formatCount(count)} original values or names remain`;
  }
  const [noun] = parts;
  return count === 1
    ? `1 original ${noun} remains`
    : `${formatCount(count)} original ${noun}s remain`;
}

/** Says what is left of the originals in examples that have `marks`. */
export function describeMarks(marks: OriginalMark[]): MarkSummary {
  const keptData = marks.filter(isPayloadData);
  if (keptData.length > 0) {
    const message = 'Check what is marked below before you share.';
    return { title: describeKeptData(keptData), message, hasPayloadData: true };
  }
  return {
    title: marks.length > 0 ? 'Only values from the schemas remain' : 'No original value remains',
    message: 'The structure, the types and the names that the schemas declare are kept.',
    hasPayloadData: false,
  };
}
