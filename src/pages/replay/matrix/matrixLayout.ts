import { lruMemoize } from '@reduxjs/toolkit';
import type { SchemaSide } from '../../../engine/schema/types';
import { formatRouteLabel, SIDE_LABELS } from '../../../models/labels';
import type { ReplayResult } from '../../../models/replay';
import { MAX_FONT_SCALE } from '../../../theme/typography';

export type MatrixLayout = {
  sideLabels: Record<SchemaSide, string>;
  /** Null when columns would leave no room for the file name, which then has its own line. */
  columnWidths: Record<SchemaSide | 'verdict', number> | null;
};

const SHORT_SIDE_LABELS = { baseline: 'Base', candidate: 'Cand.' };

/** Widest first. The widths are those at a font scale of 1. */
const COLUMN_SETS = [
  { sideLabels: SIDE_LABELS, baseline: 64, candidate: 76, verdict: 102 },
  { sideLabels: SHORT_SIDE_LABELS, baseline: 38, candidate: 42, verdict: 102 },
];

/** The page's padding, the row's padding and the gap after the name. */
const TOTAL_PADDING = 70;
const CHARACTER_WIDTH = 7.3;
/** Shorter names get this much room anyway, and longer ones are truncated. */
const MIN_NAME_LENGTH = 16;
const MAX_NAME_LENGTH = 32;

/** The route is on a line of its own below the file name. */
function getNameLength({ fileName, route }: ReplayResult): number {
  return Math.max(fileName.length, route === null ? 0 : formatRouteLabel(route).length);
}

/** The width that the average name needs at a font scale of 1. */
function estimateNameWidth(results: ReplayResult[]): number {
  const totalLength = results.reduce((sum, result) => sum + getNameLength(result), 0);
  const averageLength = totalLength / results.length;
  return CHARACTER_WIDTH * Math.min(Math.max(averageLength, MIN_NAME_LENGTH), MAX_NAME_LENGTH);
}

type ColumnSet = (typeof COLUMN_SETS)[number];

/** A width that fits the same columns gives the same object, so the rows do not render again. */
const createLayout = lruMemoize((columns: ColumnSet | undefined, scale: number): MatrixLayout => {
  if (columns === undefined) {
    return { sideLabels: SHORT_SIDE_LABELS, columnWidths: null };
  }
  const { sideLabels, baseline, candidate, verdict } = columns;
  return {
    sideLabels,
    columnWidths: {
      baseline: baseline * scale,
      candidate: candidate * scale,
      verdict: verdict * scale,
    },
  };
});

/** `results` are all those of the run, so that a filter does not change the layout. */
export function getMatrixLayout(
  results: ReplayResult[],
  listWidth: number,
  fontScale: number,
): MatrixLayout {
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const availableWidth = (listWidth - TOTAL_PADDING) / scale - estimateNameWidth(results);
  const columns = COLUMN_SETS.find(
    ({ baseline, candidate, verdict }) => baseline + candidate + verdict <= availableWidth,
  );
  return createLayout(columns, scale);
}
