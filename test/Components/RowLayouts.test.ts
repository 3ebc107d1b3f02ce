import { RowLayouts } from '../../src/Components/list/RowLayouts';

const rows = { keys: ['a', 'b', 'c'], estimatedHeight: 50 };

test('a row starts below the header and the rows before it, measured or estimated', () => {
  const layouts = new RowLayouts({ headerHeight: 100, rowHeights: { a: 70 } });

  expect(layouts.getLayout(rows, 2)).toEqual({ index: 2, offset: 220, length: 50 });
});

test('a new height moves the rows after it', () => {
  const layouts = new RowLayouts();
  layouts.getLayout(rows, 1);

  layouts.setRowHeight('a', 80);

  expect(layouts.getLayout(rows, 1).offset).toBe(80);
});

test('a row keeps its height at another index', () => {
  const layouts = new RowLayouts({ headerHeight: 0, rowHeights: { a: 70 } });

  expect(layouts.getLayout({ ...rows, keys: ['b', 'a'] }, 1).length).toBe(70);
});

test('one tall row does not change the estimate', () => {
  const layouts = new RowLayouts({ headerHeight: 0, rowHeights: { a: 300, b: 60, c: 60 } });

  expect(layouts.estimateRowHeight(rows.keys)).toBe(60);
});

test('rows far down the list do not change the estimate', () => {
  const keys = Array.from({ length: 100 }, (_key, index) => String(index));
  const layouts = new RowLayouts({ headerHeight: 0, rowHeights: { 0: 60, 98: 200, 99: 200 } });

  expect(layouts.estimateRowHeight(keys)).toBe(60);
});

test.each([
  [0, 0],
  [149, 0],
  [150, 1],
  [249, 2],
  [900, 2],
])('the offset %d is at row %d', (offset, expectedIndex) => {
  const layouts = new RowLayouts({ headerHeight: 100, rowHeights: {} });

  expect(layouts.findRowIndex(rows, offset)).toBe(expectedIndex);
});

describe('a row has not settled', () => {
  function createMeasuredLayouts() {
    const layouts = new RowLayouts();
    layouts.mountRow('b');
    layouts.setRowHeight('b', 50);
    expect(layouts.isRowSettled(rows, 1)).toBe(true);
    return layouts;
  }

  test('after it is unmounted, although its height is known', () => {
    const layouts = createMeasuredLayouts();

    layouts.unmountRow('b');

    expect(layouts.isRowSettled(rows, 1)).toBe(false);
  });

  test('while another row awaits its layout', () => {
    const layouts = createMeasuredLayouts();

    layouts.mountRow('a');

    expect(layouts.isRowSettled(rows, 1)).toBe(false);
  });

  test('while the list has an outdated estimate', () => {
    const layouts = createMeasuredLayouts();

    layouts.updateEstimate(rows);

    expect(layouts.isRowSettled({ ...rows, estimatedHeight: 44 }, 1)).toBe(false);
  });
});
