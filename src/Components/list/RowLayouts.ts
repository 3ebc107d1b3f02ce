import type { ListMeasurements } from '../../models/listPosition';

export type RowLayout = { index: number; offset: number; length: number };

/** The keys of a list's rows, and the height of those that have never been mounted. */
export type Rows = { keys: string[]; estimatedHeight: number };

/** How many of the first rows give the estimate for the others. */
export const SAMPLE_ROW_COUNT = 7;

/** The positions of a list's rows, from the heights that their layout events have reported. */
export class RowLayouts {
  private headerHeight: number;
  private readonly rowHeights: Map<string, number>;
  private readonly mountedKeys = new Set<string>();
  /** The mounted rows that have had no layout event yet. */
  private readonly pendingKeys = new Set<string>();
  /** The result of `updateEstimate`, which reaches `Rows` with the list's next render. */
  private latestEstimate: number | undefined;
  private cache: { rows: Rows; offsets: number[] } | null = null;

  constructor(measurements?: ListMeasurements) {
    this.headerHeight = measurements?.headerHeight ?? 0;
    this.rowHeights = new Map(Object.entries(measurements?.rowHeights ?? {}));
  }

  setHeaderHeight(height: number): void {
    this.headerHeight = height;
  }

  mountRow(rowKey: string): void {
    this.mountedKeys.add(rowKey);
    this.pendingKeys.add(rowKey);
  }

  unmountRow(rowKey: string): void {
    this.mountedKeys.delete(rowKey);
    this.pendingKeys.delete(rowKey);
  }

  isRowMounted(rowKey: string): boolean {
    return this.mountedKeys.has(rowKey);
  }

  setRowHeight(rowKey: string, height: number): void {
    this.pendingKeys.delete(rowKey);
    // A hidden list reports rows without a height.
    if (height > 0) {
      this.rowHeights.set(rowKey, height);
      this.cache = null;
    }
  }

  /** Whether the row is mounted, and no measurement that could move it is outstanding. */
  isRowSettled({ keys, estimatedHeight }: Rows, index: number): boolean {
    return (
      this.isRowMounted(keys[index]) &&
      this.pendingKeys.size === 0 &&
      (this.latestEstimate ?? estimatedHeight) === estimatedHeight
    );
  }

  getMeasurements(): ListMeasurements {
    return { headerHeight: this.headerHeight, rowHeights: Object.fromEntries(this.rowHeights) };
  }

  /**
   * The median height of the first rows, or undefined until one is measured. Later rows do not
   * count, because a new estimate would move the content while the user scrolls.
   */
  estimateRowHeight(rowKeys: string[]): number | undefined {
    const heights = rowKeys
      .slice(0, SAMPLE_ROW_COUNT)
      .flatMap(rowKey => this.rowHeights.get(rowKey) ?? [])
      .sort((left, right) => left - right);
    return heights[Math.floor(heights.length / 2)];
  }

  /** Returns the `estimatedHeight` that the list must render with before a row can settle. */
  updateEstimate({ keys, estimatedHeight }: Rows): number {
    this.latestEstimate = this.estimateRowHeight(keys) ?? estimatedHeight;
    return this.latestEstimate;
  }

  getLayout(rows: Rows, index: number): RowLayout {
    const offsets = this.getOffsets(rows);
    return {
      index,
      offset: this.headerHeight + offsets[index],
      length: offsets[index + 1] - offsets[index],
    };
  }

  /** The index of the row at `offset`. Above the rows it is the first, and below them the last. */
  findRowIndex(rows: Rows, offset: number): number {
    const offsets = this.getOffsets(rows);
    const index = rows.keys.findIndex(
      (_key, rowIndex) => this.headerHeight + offsets[rowIndex + 1] > offset,
    );
    return index === -1 ? Math.max(0, rows.keys.length - 1) : index;
  }

  /** The top of each row, followed by the bottom of the last one. */
  private getOffsets(rows: Rows): number[] {
    if (this.cache?.rows !== rows) {
      const offsets = [0];
      rows.keys.forEach((rowKey, index) =>
        offsets.push(offsets[index] + (this.rowHeights.get(rowKey) ?? rows.estimatedHeight)),
      );
      this.cache = { rows, offsets };
    }
    return this.cache.offsets;
  }
}
