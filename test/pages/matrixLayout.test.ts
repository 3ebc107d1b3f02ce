import { getMatrixLayout } from '../../src/pages/replay/matrix/matrixLayout';

test.each([
  { fileName: 'order-10482.json', listWidth: 390, fontScale: 1, hasColumns: true },
  { fileName: 'order-10482.json', listWidth: 320, fontScale: 1, hasColumns: false },
  { fileName: 'order-10482.json', listWidth: 390, fontScale: 2, hasColumns: false },
  { fileName: 'github-webhook-release-12.json', listWidth: 390, fontScale: 1, hasColumns: false },
  { fileName: 'github-webhook-release-12.json', listWidth: 520, fontScale: 1, hasColumns: true },
])(
  '$fileName at width $listWidth and font scale $fontScale has columns: $hasColumns',
  ({ fileName, listWidth, fontScale, hasColumns }) => {
    const { columnWidths } = getMatrixLayout([{ fileName, route: null }], listWidth, fontScale);

    expect(columnWidths !== null).toBe(hasColumns);
  },
);
