import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { dismissKeyboard } from '../../src/Components/JsonEditor/dismissKeyboard';
import { EditorHostContext } from '../../src/Components/JsonEditor/EditorHostContext';
import { JsonEditor } from '../../src/Components/JsonEditor/JsonEditor';
import { FakeEditorHost } from '../fakes/FakeEditorHost';

function HostProvider({ children }) {
  return <EditorHostContext value={FakeEditorHost}>{children}</EditorHostContext>;
}

function ControlledEditor({ initialText, ...editorProps }) {
  const [text, setText] = useState(initialText);
  return (
    <>
      <JsonEditor
        accessibilityLabel="Payload"
        text={text}
        onChangeText={setText}
        {...editorProps}
      />
      <Text testID="owner-text">{text}</Text>
    </>
  );
}

const renderEditor = element => render(element, { wrapper: HostProvider });
const getInput = () => screen.getByLabelText('Payload');
const getOwnerText = () => screen.getByTestId('owner-text').props.children;
const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

test('an edit reaches the owner unchanged', () => {
  renderEditor(<ControlledEditor initialText="{}" />);

  fireEvent.changeText(getInput(), '[\r\n"\0"]');

  expect(getOwnerText()).toBe('[\r\n"\0"]');
});

test('a new text prop replaces the document', () => {
  renderEditor(<JsonEditor accessibilityLabel="Payload" text="{}" />);

  screen.rerender(<JsonEditor accessibilityLabel="Payload" text="[]" />);

  expect(getInput().props.value).toBe('[]');
});

test('a terminated host is mounted again with the edited text', () => {
  renderEditor(<ControlledEditor initialText="{}" />);
  fireEvent.changeText(getInput(), '[1]');
  const terminatedInput = getInput();

  fireEvent(terminatedInput, 'terminated');

  expect(getInput() === terminatedInput).toBe(false);
  expect(getInput().props.value).toBe('[1]');
});

test('edits after a termination reach the owner', () => {
  renderEditor(<ControlledEditor initialText="{}" />);
  fireEvent.changeText(getInput(), '[1]');
  fireEvent(getInput(), 'terminated');

  fireEvent.changeText(getInput(), '[2]');

  expect(getOwnerText()).toBe('[2]');
});

test('dismissKeyboard blurs the focused editor', () => {
  renderEditor(<ControlledEditor initialText="{}" />);
  fireEvent(getInput(), 'focus');

  act(() => dismissKeyboard());

  expect(getInput().props.editorState.lastCommand).toBe('blur');
});

test('pressing the error bar jumps to the error', () => {
  renderEditor(<ControlledEditor initialText={'[\n1,]'} />);

  pressButton('Line 2, column 2 · Trailing comma');

  expect(getInput().props.editorState.lastCommand).toBe('revealError');
});

test('Remove BOM removes only the byte order mark', () => {
  renderEditor(<ControlledEditor initialText={'\uFEFF{}\r\n'} />);

  pressButton('Remove BOM');

  expect(getOwnerText()).toBe('{}\r\n');
});

test('comments and trailing commas can be removed from the error bar', () => {
  renderEditor(<ControlledEditor initialText={'[1.10, // Note\r\n]'} />);

  pressButton('Remove comments and trailing commas');

  expect(getOwnerText()).toBe('[1.10 \r\n]');
});

test('the key row is hidden without focus', () => {
  renderEditor(<ControlledEditor initialText="{}" />);

  expect(screen.queryByRole('button', { name: 'Left brace' })).toBeNull();
});

test('a key inserts its symbol', () => {
  renderEditor(<ControlledEditor initialText="[" />);
  fireEvent(getInput(), 'focus');

  pressButton('Right bracket');

  expect(getOwnerText()).toBe('[]');
});

test('the pointer of a part starts with the pointer of its root', () => {
  const pointerBarActions = { onCopyPointer: jest.fn(), onToggleWrapping: jest.fn() };
  renderEditor(
    <ControlledEditor
      initialText='{"a":1'
      rootPointer="/paths"
      pointerBarActions={pointerBarActions}
    />,
  );

  pressButton('Copy pointer /paths/a');

  expect(pointerBarActions.onCopyPointer).toHaveBeenCalledWith('/paths/a');
});

test('a read-only editor offers only Find', () => {
  renderEditor(<JsonEditor accessibilityLabel="Payload" text="{}" />);

  expect(screen.getByRole('button')).toHaveAccessibleName('Find');
});

test('a reveal request of the first render reaches the page once it is ready', () => {
  renderEditor(<ControlledEditor initialText='{"a":1}' revealRequest={{ pointer: '/a' }} />);

  expect(getInput().props.editorState.revealTarget).toEqual({ pointer: '/a' });
});

test('an edit that arrives at a read-only editor is reverted', () => {
  renderEditor(<JsonEditor accessibilityLabel="Payload" text="{}" />);

  act(() => getInput().props.onChangeText('[]'));

  expect(getInput().props.value).toBe('{}');
});
