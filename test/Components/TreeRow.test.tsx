import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { getTreeIndent } from '../../src/Components/tree/getTreeIndent';
import { TreeRow } from '../../src/Components/tree/TreeRow';

const ITEM = { key: '/items', depth: 2, position: 3, siblingCount: 1200, isExpanded: false };

function renderRow(props = {}) {
  render(
    <TreeRow item={ITEM} accessibilityLabel="items" {...props}>
      <Text>items</Text>
    </TreeRow>,
  );
  return screen.getByRole('treeitem', { name: 'items' });
}

function runAccessibilityAction(row, label) {
  const { name } = row.props.accessibilityActions.find(action => action.label === label);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
}

test('a row tells screen readers its level and position', () => {
  expect(renderRow()).toHaveAccessibilityValue({ text: 'Level 3, 3 of 1,200' });
});

test('a row tells screen readers that it is collapsed', () => {
  expect(renderRow()).toBeCollapsed();
});

test('a leaf offers no Expand action', () => {
  const row = renderRow({ item: { ...ITEM, isExpanded: undefined }, onToggle: () => {} });

  expect(row.props.accessibilityActions).toEqual([]);
});

test.each(['Expand', 'Remove'])('a screen reader runs the action %s', label => {
  const events = [];
  const row = renderRow({
    onToggle: () => events.push('Expand'),
    actions: [{ label: 'Remove', onPress: () => events.push('Remove') }],
  });

  runAccessibilityAction(row, label);

  expect(events).toEqual([label]);
});

test('the chevron of a row that can be pressed is a separate target', () => {
  const events = [];
  const row = renderRow({
    onPress: () => events.push('press'),
    onToggle: () => events.push('toggle'),
  });

  fireEvent.press(row);
  fireEvent.press(screen.getByRole('button', { name: 'Expand items' }));

  expect(events).toEqual(['press', 'toggle']);
});

test('the indent of any depth takes at most a quarter of a 320-point screen', () => {
  expect(getTreeIndent(256)).toBeLessThanOrEqual(80);
});
