import type { SchemaSide } from '../../engine/schema/types';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { SIDE_LABELS } from '../text/labels';

export type MatrixLayout = {
  sideLabels: Record<SchemaSide, string>;
  /** Null when columns would leave no room for the file name, which then has its own line. */
  columnWidths: Record<SchemaSide | 'verdict', number> | null;
};

const SHORT_SIDE_LABELS = { baseline: 'Base', candidate: 'Cand.' };

// Both are widths of the list at a font scale of 1.
const MIN_COLUMNS_WIDTH = 370;
const MIN_FULL_LABELS_WIDTH = 500;

const VERDICT_COLUMN_WIDTH = 102;

export function getMatrixLayout(listWidth: number, fontScale: number): MatrixLayout {
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const verdict = VERDICT_COLUMN_WIDTH * scale;
  if (listWidth < MIN_COLUMNS_WIDTH * scale) {
    return { sideLabels: SHORT_SIDE_LABELS, columnWidths: null };
  }
  if (listWidth < MIN_FULL_LABELS_WIDTH * scale) {
    const columnWidths = { baseline: 38 * scale, candidate: 42 * scale, verdict };
    return { sideLabels: SHORT_SIDE_LABELS, columnWidths };
  }
  const columnWidths = { baseline: 64 * scale, candidate: 76 * scale, verdict };
  return { sideLabels: SIDE_LABELS, columnWidths };
}
