import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { findSyntaxError } from '../../src/editor/findSyntaxError';
import type { EditorCommand, HostMessage, PageMessage } from '../../src/editor/messages';
import { formatJson } from '../../src/engine/json/display/formatJson';
import { REPAIRS } from '../../src/engine/json/repair/repairs';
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
    const status = {
      line: 1,
      column: 1,
      isFocused: page.isFocused,
      canUndo: page.undoTexts.length > 0,
      canRedo: page.redoTexts.length > 0,
    };
    postMessage({ type: 'status', status });
    postMessage({ type: 'syntaxError', error: findSyntaxError(page.text, page.settings.syntax) });
  }

  function sendChange(text: string) {
    const changes = [{ startOffset: 0, endOffset: page.text.length, text }];
    page.text = text;
    page.sequenceNumber += 1;
    const { documentId, sequenceNumber } = page;
    postMessage({ type: 'change', documentId, sequenceNumber, changes });
    reportState();
  }

  function editText(text: string) {
    page.undoTexts.push(page.text);
    page.redoTexts = [];
    sendChange(text);
  }

  function restoreText(sourceTexts: string[], targetTexts: string[]) {
    targetTexts.push(page.text);
    sendChange(sourceTexts.pop());
  }

  function setFocus(isFocused: boolean) {
    page.isFocused = isFocused;
    reportState();
  }

  function runCommand(command: EditorCommand) {
    page.lastCommand = command;
    if (command === 'undo') {
      restoreText(page.undoTexts, page.redoTexts);
    } else if (command === 'redo') {
      restoreText(page.redoTexts, page.undoTexts);
    } else if (command in REPAIRS) {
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
    } else {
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
    undoTexts: [],
    redoTexts: [],
  };
}
