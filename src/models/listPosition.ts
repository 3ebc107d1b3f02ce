/** The heights that a virtualized list has measured. Rows are by their keys. */
export type ListMeasurements = { headerHeight: number; rowHeights: Record<string, number> };

/** Where a list was scrolled to. With the measurements, the offset shows the same rows again. */
export type ListPosition = {
  offset: number;
  firstVisibleIndex: number;
  measurements: ListMeasurements;
};
