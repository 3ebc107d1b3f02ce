import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { FlatList, Text } from 'react-native';
import type { ListHandle } from '../../src/Components/list/useListScrolling';
import { VirtualList } from '../../src/Components/list/VirtualList';

const ROW_HEIGHT = 100;
const VIEWPORT_HEIGHT = 500;

function List({ rowCount = 1000, label = 'Row', ...props }) {
  return (
    <VirtualList
      aria-label="Rows"
      data={Array.from({ length: rowCount }, (_row, index) => index)}
      minRowHeight={ROW_HEIGHT}
      renderItem={({ item }) => <Text>{`${label} ${item}`}</Text>}
      {...props}
    />
  );
}

function reportLayout() {
  const list = screen.getByLabelText('Rows');
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: VIEWPORT_HEIGHT } } });
  fireEvent(list, 'contentSizeChange', 390, 1000 * ROW_HEIGHT);
}

function reportRowHeights(height: number, pattern = /^Row/) {
  for (const row of screen.getAllByText(pattern)) {
    fireEvent(row, 'layout', { nativeEvent: { layout: { width: 390, height } } });
  }
}

function reportScroll(offset: number) {
  fireEvent.scroll(screen.getByLabelText('Rows'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 1000 * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: VIEWPORT_HEIGHT },
    },
  });
}

function recordScrollOffsets() {
  const offsets: number[] = [];
  jest.spyOn(FlatList.prototype, 'scrollToOffset').mockImplementation(({ offset }) => {
    offsets.push(offset);
  });
  return offsets;
}

const getPosition = (firstVisibleIndex: number) => ({
  offset: firstVisibleIndex * ROW_HEIGHT + 30,
  firstVisibleIndex,
  measurements: { headerHeight: 0, rowHeights: {} },
});

afterEach(() => jest.restoreAllMocks());

test('the first render has no more rows than fill the window', () => {
  render(<List />);

  expect(screen.getAllByText(/^Row/)).toHaveLength(14);
});

test('a row outside the viewport is updated too', () => {
  render(<List />);
  reportLayout();

  screen.rerender(<List label="New" />);

  expect(screen.getByText('New 8')).toBeOnTheScreen();
});

test('a row that is revealed before the first layout is scrolled to after it', () => {
  const offsets = recordScrollOffsets();
  const ref = createRef<ListHandle>();
  render(<List ref={ref} />);
  act(() => ref.current.revealRow({ index: 400, viewPosition: 0.5 }));

  reportLayout();

  expect(offsets).toEqual([39_800]);
});

describe('after a jump to a row', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Reveals row 400, measures the viewport's rows, and lets FlatList mount those around them. */
  function revealDistantRow() {
    const offsets = recordScrollOffsets();
    const ref = createRef<ListHandle>();
    render(<List ref={ref} />);
    reportLayout();
    reportRowHeights(ROW_HEIGHT);
    act(() => ref.current.revealRow({ index: 400, viewPosition: 0.5 }));
    reportScroll(39_800);
    reportRowHeights(ROW_HEIGHT);
    act(() => jest.runOnlyPendingTimers());
    return offsets;
  }

  test('a tall row that mounts above the viewport does not push it out of view', () => {
    const offsets = revealDistantRow();

    reportRowHeights(ROW_HEIGHT + 600, /^Row 396$/);

    expect(offsets).toEqual([39_800, 40_400]);
  });

  test('a scroll without a drag, as by a screen reader, is not undone', () => {
    const offsets = revealDistantRow();

    reportScroll(60_000);
    reportRowHeights(ROW_HEIGHT);

    expect(offsets).toEqual([39_800]);
  });
});

describe('when the first rows grow by 20', () => {
  function getLastRowOffsetAfterGrowth(scrollOffset: number) {
    render(<List />);
    reportLayout();
    reportRowHeights(ROW_HEIGHT);
    reportScroll(scrollOffset);
    reportRowHeights(ROW_HEIGHT + 20, /^Row [0-6]$/);
    return screen.UNSAFE_getByType(FlatList).props.getItemLayout(null, 999).offset;
  }

  test('at the top, the rows that were never mounted are estimated to be as tall', () => {
    expect(getLastRowOffsetAfterGrowth(0)).toBe(999 * (ROW_HEIGHT + 20) - 7 * 20);
  });

  test('far down the list, the estimate stays, so that the visible rows do not jump', () => {
    expect(getLastRowOffsetAfterGrowth(40_000)).toBe(999 * ROW_HEIGHT + 7 * 20);
  });
});

test('revealing a visible row does not scroll', () => {
  const offsets = recordScrollOffsets();
  const ref = createRef<ListHandle>();
  render(<List ref={ref} />);
  reportLayout();

  act(() => ref.current.revealRow({ index: 3, viewPosition: 0.5 }));

  expect(offsets).toEqual([]);
});

test('a restored list starts with the rows at its position', () => {
  render(<List initialPosition={getPosition(400)} />);

  expect(screen.getAllByText(/^Row/)[0]).toHaveTextContent('Row 400');
});

test('a restored list that has become short shows all of its rows', () => {
  render(<List rowCount={3} initialPosition={getPosition(400)} />);

  expect(screen.getAllByText(/^Row/)).toHaveLength(3);
});
