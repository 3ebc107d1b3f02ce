import { openSearchPanel } from '@codemirror/search';
import { Compartment, Transaction, type Extension } from '@codemirror/state';
import { EditorView, runScopeHandlers, type ViewUpdate } from '@codemirror/view';
import type {
  CursorDirection,
  DocumentMessage,
  EditorCommand,
  EditorSettings,
  HostMessage,
  PageMessage,
  ViewState,
} from '../messages';
import { createBaseExtensions, createSettingsExtensions } from './createExtensions';
import { createReplacement } from './createReplacement';
import { DocumentAnalyzer } from './DocumentAnalyzer';
import { getEditorStatus } from './getEditorStatus';
import { getTextChanges } from './getTextChanges';
import { createHistoryKeys } from './historyKeys';
import { revealError, revealRange, scrollToCursor } from './marks';
import { RecentEdits } from './RecentEdits';
import { StepGrouper } from './StepGrouper';
import { restoreViewState, serializeViewState } from './viewState';

const VIEW_STATE_DELAY_MS = 200;

const ARROW_KEYS: Record<CursorDirection, string> = {
  left: 'ArrowLeft',
  right: 'ArrowRight',
  up: 'ArrowUp',
  down: 'ArrowDown',
};

/** Connects CodeMirror to the app: runs the app's messages and reports the user's edits. */
export class EditorPage {
  private readonly view: EditorView;
  private readonly analyzer: DocumentAnalyzer;
  private readonly settingsCompartment = new Compartment();
  private readonly recentEdits = new RecentEdits();
  private readonly stepGrouper = new StepGrouper();
  private readonly postMessage: (message: PageMessage) => void;
  private documentId: number | null = null;
  private sequenceNumber = 0;
  private viewStateTimer: number | undefined;

  constructor(parent: HTMLElement, postMessage: (message: PageMessage) => void) {
    this.postMessage = postMessage;
    this.view = new EditorView({
      parent,
      extensions: this.createExtensions(EditorView.editable.of(false)),
    });
    this.analyzer = new DocumentAnalyzer(this.view, postMessage);
    window.addEventListener('resize', () => this.keepCursorVisible());
  }

  handleMessage(message: HostMessage): void {
    switch (message.type) {
      case 'configure':
        return this.applySettings(message.settings);
      case 'setDocument':
        return this.setDocument(message);
      case 'setWarnings':
        return this.analyzer.setWarningPointers(message.pointers);
      case 'reveal':
        return 'pointer' in message.target
          ? this.analyzer.revealPointer(message.target.pointer)
          : revealRange(this.view, message.target.range);
      case 'insertText':
        return this.view.dispatch(this.view.state.replaceSelection(message.text), {
          scrollIntoView: true,
          userEvent: 'input.type',
        });
      case 'moveCursor':
        return this.moveCursor(message.direction);
      case 'runCommand':
        return this.runCommand(message.command);
    }
  }

  private createExtensions(settingsExtensions: Extension): Extension {
    return [
      createBaseExtensions(),
      createHistoryKeys(command => this.postMessage({ type: 'historyCommand', command })),
      this.settingsCompartment.of(settingsExtensions),
      EditorView.updateListener.of(update => this.handleUpdate(update)),
    ];
  }

  private applySettings(settings: EditorSettings): void {
    const extensions = createSettingsExtensions(settings);
    this.view.dispatch({ effects: this.settingsCompartment.reconfigure(extensions) });
    this.analyzer.setSettings(settings);
  }

  private setDocument({
    documentId,
    text,
    appliedSequenceNumber,
    viewState,
  }: DocumentMessage): void {
    const isFirstDocument = this.documentId === null;
    const ignoredEditCount = this.sequenceNumber - appliedSequenceNumber;
    const ignoredEdit = this.recentEdits.rebaseEdits(ignoredEditCount, text);
    this.documentId = documentId;
    this.sequenceNumber = 0;
    if (viewState === undefined) {
      const edit = isFirstDocument
        ? { changes: { from: 0, insert: text } }
        : createReplacement(this.view.state, text);
      this.view.dispatch(edit, { annotations: Transaction.remote.of(true) });
    } else {
      this.restoreDocument(text, viewState);
    }
    if (ignoredEdit !== null) {
      this.view.dispatch({ ...ignoredEdit, scrollIntoView: true, userEvent: 'input.type' });
    }
    this.analyzer.analyzeDocument();
    this.analyzer.scheduleCursorPointer();
  }

  /** `setState` calls no update listener, so this informs the analyzer and the app itself. */
  private restoreDocument(text: string, viewState: ViewState): void {
    const { state } = this.view;
    const extensions = this.createExtensions(this.settingsCompartment.get(state) ?? []);
    this.view.setState(restoreViewState(text, viewState, extensions));
    this.analyzer.applyChanges([{ startOffset: 0, endOffset: state.doc.length, text }]);
    scrollToCursor(this.view);
    this.postMessage({ type: 'status', status: getEditorStatus(this.view) });
  }

  /** As a key press, so that the key map's handling of a selection and of CRLF applies. */
  private moveCursor(direction: CursorDirection): void {
    const event = new KeyboardEvent('keydown', { key: ARROW_KEYS[direction] });
    runScopeHandlers(this.view, event, 'editor');
  }

  private runCommand(command: EditorCommand): void {
    const commands: Record<EditorCommand, (view: EditorView) => unknown> = {
      find: openSearchPanel,
      format: () => this.analyzer.formatDocument(),
      removeBom: () => this.analyzer.repairDocument('removeBom'),
      removeCommentsAndTrailingCommas: () =>
        this.analyzer.repairDocument('removeCommentsAndTrailingCommas'),
      revealError,
      blur: view => view.contentDOM.blur(),
    };
    commands[command](this.view);
  }

  private handleTransaction(transaction: Transaction): void {
    const continuesStep = this.stepGrouper.addTransaction(transaction);
    if (!transaction.docChanged) {
      return;
    }
    const changes = getTextChanges(transaction.changes);
    this.analyzer.applyChanges(changes);
    if (this.documentId !== null && !transaction.annotation(Transaction.remote)) {
      this.sequenceNumber += 1;
      this.recentEdits.addTransaction(transaction);
      const { documentId, sequenceNumber } = this;
      this.postMessage({ type: 'change', documentId, sequenceNumber, changes, continuesStep });
    }
  }

  private handleUpdate(update: ViewUpdate): void {
    update.transactions.forEach(transaction => this.handleTransaction(transaction));
    if (update.docChanged || update.selectionSet || update.focusChanged) {
      this.postMessage({ type: 'status', status: getEditorStatus(this.view) });
    }
    if (update.docChanged || update.selectionSet) {
      this.analyzer.scheduleCursorPointer();
      clearTimeout(this.viewStateTimer);
      this.viewStateTimer = setTimeout(() => this.postViewState(), VIEW_STATE_DELAY_MS);
    }
  }

  /** The page gets no notice before it is destroyed, so the app always holds a recent state. */
  private postViewState(): void {
    const { documentId, sequenceNumber } = this;
    if (documentId !== null) {
      const viewState = serializeViewState(this.view.state);
      this.postMessage({ type: 'viewState', documentId, sequenceNumber, viewState });
    }
  }

  /** The keyboard and the error bar both make the page shorter. */
  private keepCursorVisible(): void {
    if (this.view.hasFocus) {
      const cursorOffset = this.view.state.selection.main.head;
      this.view.dispatch({ effects: EditorView.scrollIntoView(cursorOffset) });
    }
  }
}
