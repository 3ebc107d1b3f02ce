/** FlashList props for a list of short rows, where its defaults make the first render slow. */
export const LIST_RENDERING_PROPS = {
  // How far beyond the viewport rows are rendered. New data renders all of them again.
  drawDistance: 200,
  // The default of 2 rows per pass lays the list out seven times before it is shown.
  overrideProps: { initialDrawBatchSize: 16 },
};

/** The same for rows of several lines. */
export const TALL_LIST_RENDERING_PROPS = {
  ...LIST_RENDERING_PROPS,
  overrideProps: { initialDrawBatchSize: 7 },
};
