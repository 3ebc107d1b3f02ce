import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { findSyntaxError } from '../../src/editor/findSyntaxError';
import type { EditorCommand, HostMessage, PageMessage } from '../../src/editor/messages';
import { formatJson } from '../../src/engine/json/display/formatJson';
import { REPAIRS } from '../../src/engine/json/repair/repairs';
import { findPointerAtOffset } from '../../src/engine/pointer/findPointerAtOffset';
import type { EditorHostProps } from '../../src/services/EditorHost';

/**
 * A TextInput that speaks the editor page's protocol, with its cursor at the end of the text.
 *
 * - Type with `fireEvent.changeText(input, text)`, and read `input.props.value`.
 * - `fireEvent(input, 'focus')` shows the key row.
 * - `fireEvent(input, 'terminated')` ends the page's process.
 * - `input.props.editorState` has `settings`, `warningPointers`, `revealTarget` and `lastCommand`.
 */
export function FakeEditorHost({
  ref,
  accessibilityLabel,
  onMessage,
  onTerminated,
}: EditorHostProps) {
  const [page] = useState(createPageState);
  const [renderedPage, setRenderedPage] = useState(page);
  const onMessageRef = useRef(onMessage);
  onMessageRef.current = onMessage;

  function postMessage(message: PageMessage) {
    onMessageRef.current(JSON.stringify(message));
  }

  function reportState() {
    setRenderedPage({ ...page });
    postMessage({ type: 'status', status: { line: 1, column: 1, isFocused: page.isFocused } });
    const pointer = findPointerAtOffset(page.text, page.text.length);
    postMessage({ type: 'cursorPointer', pointer });
    postMessage({ type: 'syntaxError', error: findSyntaxError(page.text, page.settings.syntax) });
  }

  function editText(text: string) {
    const changes = [{ startOffset: 0, endOffset: page.text.length, text }];
    page.text = text;
    page.sequenceNumber += 1;
    const { documentId, sequenceNumber } = page;
    postMessage({ type: 'change', documentId, sequenceNumber, changes, continuesStep: false });
    reportState();
  }

  function setFocus(isFocused: boolean) {
    page.isFocused = isFocused;
    reportState();
  }

  function runCommand(command: EditorCommand) {
    page.lastCommand = command;
    if (command in REPAIRS) {
      editText(REPAIRS[command](page.text));
    } else if (command === 'blur') {
      setFocus(false);
    } else if (command === 'format') {
      const result = formatJson(page.text);
      editText(result.ok ? result.text : page.text);
    }
  }

  function handleMessage(message: HostMessage) {
    if (message.type === 'configure') {
      page.settings = message.settings;
    } else if (message.type === 'setDocument') {
      page.text = message.text;
      page.documentId = message.documentId;
      page.sequenceNumber = 0;
    } else if (message.type === 'setWarnings') {
      page.warningPointers = message.pointers;
    } else if (message.type === 'reveal') {
      page.revealTarget = message.target;
    } else if (message.type === 'insertText') {
      editText(page.text + message.text);
    } else if (message.type === 'runCommand') {
      runCommand(message.command);
    }
    reportState();
  }

  useImperativeHandle(ref, () => ({
    postMessage: json => handleMessage(JSON.parse(json)),
    requestFocus: () => setFocus(true),
  }));

  useEffect(() => postMessage({ type: 'ready' }), []);

  return (
    <TextInput
      multiline
      accessibilityLabel={accessibilityLabel}
      editable={!renderedPage.settings.isReadOnly}
      value={renderedPage.text}
      onChangeText={editText}
      onFocus={() => setFocus(true)}
      onBlur={() => setFocus(false)}
      onTerminated={onTerminated}
      editorState={renderedPage}
    />
  );
}

function createPageState() {
  return {
    text: '',
    documentId: 0,
    sequenceNumber: 0,
    settings: { syntax: 'plain', isReadOnly: true },
    warningPointers: [],
    revealTarget: null,
    lastCommand: null,
    isFocused: false,
  };
}
