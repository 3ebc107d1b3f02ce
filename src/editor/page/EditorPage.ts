import { isolateHistory, redo, undo } from '@codemirror/commands';
import { openSearchPanel } from '@codemirror/search';
import { Compartment, Transaction } from '@codemirror/state';
import { EditorView, type ViewUpdate } from '@codemirror/view';
import type { EditorCommand, EditorSettings, HostMessage, PageMessage } from '../messages';
import { createBaseExtensions, createSettingsExtensions } from './createExtensions';
import { DocumentAnalyzer } from './DocumentAnalyzer';
import { getEditorStatus } from './getEditorStatus';
import { getTextChanges } from './getTextChanges';
import { revealError, revealRange } from './marks';

/** Connects CodeMirror to the app: runs the app's messages and reports the user's edits. */
export class EditorPage {
  private readonly view: EditorView;
  private readonly analyzer: DocumentAnalyzer;
  private readonly settingsCompartment = new Compartment();
  private readonly postMessage: (message: PageMessage) => void;
  private documentId: number | null = null;
  private sequenceNumber = 0;

  constructor(parent: HTMLElement, postMessage: (message: PageMessage) => void) {
    this.postMessage = postMessage;
    this.view = new EditorView({
      parent,
      extensions: [
        createBaseExtensions(),
        this.settingsCompartment.of(EditorView.editable.of(false)),
        EditorView.updateListener.of(update => this.handleUpdate(update)),
      ],
    });
    this.analyzer = new DocumentAnalyzer(this.view, error =>
      postMessage({ type: 'syntaxError', error }),
    );
    window.addEventListener('resize', () => this.keepCursorVisible());
  }

  handleMessage(message: HostMessage): void {
    switch (message.type) {
      case 'configure':
        return this.applySettings(message.settings);
      case 'setDocument':
        return this.setDocument(message.documentId, message.text);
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
      case 'runCommand':
        return this.runCommand(message.command);
    }
  }

  private applySettings(settings: EditorSettings): void {
    const extensions = createSettingsExtensions(settings);
    this.view.dispatch({ effects: this.settingsCompartment.reconfigure(extensions) });
    this.analyzer.setSyntax(settings.syntax);
  }

  /** The user can undo a replacement, such as an imported file, but not the first document. */
  private setDocument(documentId: number, text: string): void {
    const isFirstDocument = this.documentId === null;
    this.documentId = documentId;
    this.sequenceNumber = 0;
    const { doc, selection } = this.view.state;
    this.view.dispatch({
      changes: { from: 0, to: doc.length, insert: text },
      selection: { anchor: Math.min(selection.main.head, text.length) },
      annotations: [
        Transaction.remote.of(true),
        Transaction.addToHistory.of(!isFirstDocument),
        isolateHistory.of('full'),
      ],
    });
    this.analyzer.analyzeDocument();
  }

  private runCommand(command: EditorCommand): void {
    const commands: Record<EditorCommand, (view: EditorView) => unknown> = {
      undo,
      redo,
      find: openSearchPanel,
      format: () => this.analyzer.formatDocument(),
      removeBom,
      revealError,
      blur: view => view.contentDOM.blur(),
    };
    commands[command](this.view);
  }

  private handleUpdate(update: ViewUpdate): void {
    for (const transaction of update.transactions.filter(({ docChanged }) => docChanged)) {
      const changes = getTextChanges(transaction.changes);
      this.analyzer.applyChanges(changes);
      if (this.documentId !== null && !transaction.annotation(Transaction.remote)) {
        this.sequenceNumber += 1;
        const { documentId, sequenceNumber } = this;
        this.postMessage({ type: 'change', documentId, sequenceNumber, changes });
      }
    }
    if (update.docChanged || update.selectionSet || update.focusChanged) {
      this.postMessage({ type: 'status', status: getEditorStatus(this.view) });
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

function removeBom(view: EditorView): void {
  if (view.state.sliceDoc(0, 1) === '\uFEFF') {
    view.dispatch({ changes: { from: 0, to: 1 }, annotations: isolateHistory.of('full') });
  }
}
