import {
  useCallback,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { DocumentSynchronizer } from '../../editor/DocumentSynchronizer';
import type {
  ChangeMessage,
  CursorDirection,
  EditorCommand,
  EditorSettings,
  EditorStatus,
  HistoryCommand,
  HostMessage,
  PageMessage,
  RevealTarget,
} from '../../editor/messages';
import type { ParseError } from '../../engine/json/types';
import type { EditorHostHandle } from '../../services/EditorHost';
import type { EditorFailure } from './EditorFailureBanner';
import type { EditorSession } from './EditorSession';
import type { UndoHistory } from './UndoHistory';

/** Compared by value. A new `requestId` reveals the same target again. */
export type RevealRequest = RevealTarget & { requestId?: number };

type EditorConnectionOptions = {
  text: string;
  onChangeText: ((text: string, continuesStep: boolean) => void) | undefined;
  history: UndoHistory | undefined;
  settings: EditorSettings;
  warningPointers: string[];
  revealRequest: RevealRequest | null;
  session: EditorSession;
};

type EditorConnection = {
  hostRef: RefObject<EditorHostHandle | null>;
  /** Changes when the host must be mounted again. */
  hostKey: number;
  status: EditorStatus;
  /** Null when the text before the cursor names no location, and while checking has stopped. */
  cursorPointer: string | null;
  syntaxError: ParseError | null;
  failure: EditorFailure | null;
  /** The owner's history, with commands that keep the keystrokes which follow them. */
  history: UndoHistory | undefined;
  handleMessage(message: string): void;
  restartPage(): void;
  insertText(text: string): void;
  moveCursor(direction: CursorDirection): void;
  runCommand(command: EditorCommand): void;
};

const INITIAL_STATUS = { line: 1, column: 1, isFocused: false };

/** These commands open the keyboard. */
const FOCUSING_COMMANDS: EditorCommand[] = ['find', 'revealError'];

/** The app's side of the protocol in src/editor/messages.ts. */
export function useEditorConnection(options: EditorConnectionOptions): EditorConnection {
  const { text, onChangeText, history, settings, warningPointers, revealRequest, session } =
    options;
  const hostRef = useRef<EditorHostHandle>(null);
  const [hostKey, setHostKey] = useState(0);
  // Counts the pages that have loaded. Each one starts empty and needs the whole state.
  const [loadCount, setLoadCount] = useState(0);
  const [finishedCommandCount, setFinishedCommandCount] = useState(0);
  const isPageReadyRef = useRef(false);
  const [status, setStatus] = useState<EditorStatus>(INITIAL_STATUS);
  const [cursorPointer, setCursorPointer] = useState<string | null>('');
  const [syntaxError, setSyntaxError] = useState<ParseError | null>(null);
  const [failure, setFailure] = useState<EditorFailure | null>(null);

  const postJson = useCallback((json: string | null) => {
    if (isPageReadyRef.current && json !== null) {
      hostRef.current?.postMessage(json);
    }
  }, []);
  const postMessage = (message: HostMessage): void => postJson(serializeMessage(message));
  const [synchronizer] = useState(() => new DocumentSynchronizer(text, postMessage));

  // Serialized messages compare by value, so a prop that is a new but equal object sends nothing.
  const settingsJson = serializeMessage({ type: 'configure', settings });
  const warningsJson = serializeMessage({ type: 'setWarnings', pointers: warningPointers });
  const revealJson = revealRequest && serializeMessage({ type: 'reveal', target: revealRequest });

  const sendDocument = useEffectEvent(() => {
    const { snapshot } = session;
    synchronizer.sendDocument(snapshot?.text === text ? snapshot.viewState : undefined);
  });

  // The order matters: the page checks the document with the settings, and then reveals in it.
  useLayoutEffect(() => postJson(settingsJson), [postJson, settingsJson, loadCount]);
  useLayoutEffect(() => postJson(warningsJson), [postJson, warningsJson, loadCount]);
  useLayoutEffect(() => {
    if (loadCount > 0) {
      sendDocument();
    }
  }, [loadCount]);
  useLayoutEffect(() => synchronizer.receiveOwnerText(text));
  useLayoutEffect(() => synchronizer.resumeChanges(), [synchronizer, finishedCommandCount]);
  useLayoutEffect(() => {
    if (isPageReadyRef.current && session.revealJson !== revealJson) {
      session.revealJson = revealJson;
      postJson(revealJson);
    }
  }, [postJson, session, revealJson, loadCount]);

  function handleChange(message: ChangeMessage): void {
    const changedText = synchronizer.receiveChange(message);
    if (changedText === null) {
      return;
    }
    if (onChangeText === undefined) {
      // Otherwise the page would show a text that Save does not store.
      synchronizer.sendOwnerText();
    } else {
      onChangeText(changedText, message.continuesStep);
    }
  }

  /** A keystroke that follows the command must apply to its result, and not be reverted by it. */
  async function runHistoryCommand(command: HistoryCommand): Promise<void> {
    synchronizer.pauseChanges();
    await history?.[command]();
    setFinishedCommandCount(count => count + 1);
  }

  function handleMessage(json: string): void {
    const message = JSON.parse(json) as PageMessage;
    switch (message.type) {
      case 'ready':
        isPageReadyRef.current = true;
        return setLoadCount(count => count + 1);
      case 'change':
        return handleChange(message);
      case 'status':
        return setStatus(message.status);
      case 'cursorPointer':
        return setCursorPointer(message.pointer);
      case 'historyCommand':
        return settings.isReadOnly ? undefined : void runHistoryCommand(message.command);
      case 'syntaxError':
        return setSyntaxError(message.error);
      case 'viewState': {
        const currentText = synchronizer.getCurrentText(message);
        session.snapshot =
          currentText === null ? null : { text: currentText, viewState: message.viewState };
        return;
      }
      case 'analysisError':
        setCursorPointer(null);
        setSyntaxError(null);
        return setFailure('analysis');
      case 'scriptError':
        // An exception in one event handler of a running page leaves the page usable.
        return isPageReadyRef.current ? undefined : setFailure('startup');
    }
  }

  function restartPage(): void {
    isPageReadyRef.current = false;
    setStatus(INITIAL_STATUS);
    setFailure(null);
    setHostKey(key => key + 1);
  }

  function runCommand(command: EditorCommand): void {
    if (FOCUSING_COMMANDS.includes(command)) {
      hostRef.current?.requestFocus();
    }
    postMessage({ type: 'runCommand', command });
  }

  return {
    hostRef,
    hostKey,
    status,
    cursorPointer,
    syntaxError,
    failure,
    history: history && {
      ...history,
      undo: () => runHistoryCommand('undo'),
      redo: () => runHistoryCommand('redo'),
    },
    handleMessage,
    restartPage,
    insertText: insertedText => postMessage({ type: 'insertText', text: insertedText }),
    moveCursor: direction => postMessage({ type: 'moveCursor', direction }),
    runCommand,
  };
}

function serializeMessage(message: HostMessage): string {
  return JSON.stringify(message);
}
