import { EditableText } from './EditableText';
import type { ChangeMessage, DocumentVersion, HostMessage, ViewState } from './messages';

/** Each entry can be a 5 MB string. */
const MAX_UNCONFIRMED_TEXTS = 16;

/** The app's copy of the page's document. It tells the owner's echoes from its replacements. */
export class DocumentSynchronizer {
  private document: EditableText;
  private ownerText: string;
  /** Texts that were reported to the owner and have not come back from it, oldest first. */
  private unconfirmedTexts: string[] = [];
  private documentId = 0;
  private sequenceNumber = 0;
  private isPaused = false;
  private readonly postMessage: (message: HostMessage) => void;

  constructor(text: string, postMessage: (message: HostMessage) => void) {
    this.document = new EditableText(text);
    this.ownerText = text;
    this.postMessage = postMessage;
  }

  /** Sends the whole text. The page then repeats, on that text, the changes still in transit. */
  sendDocument(viewState?: ViewState): void {
    const appliedSequenceNumber = this.sequenceNumber;
    this.documentId += 1;
    this.sequenceNumber = 0;
    this.isPaused = false;
    this.postMessage({
      type: 'setDocument',
      documentId: this.documentId,
      text: this.document.getText(),
      appliedSequenceNumber,
      viewState,
    });
  }

  /** Replaces the page's text with the owner's, and so reverts the changes that the owner lacks. */
  sendOwnerText(): void {
    this.document = new EditableText(this.ownerText);
    this.unconfirmedTexts = [];
    this.sendDocument();
  }

  /** Ignores changes until the next document is sent, because the owner is about to replace it. */
  pauseChanges(): void {
    this.isPaused = true;
  }

  /** Ends a pause in which the owner's text has not replaced the document. */
  resumeChanges(): void {
    if (this.isPaused) {
      this.sendOwnerText();
    }
  }

  /** Returns the text of `version`, or null when that is no longer the current one. */
  getCurrentText({ documentId, sequenceNumber }: DocumentVersion): string | null {
    const isCurrent = documentId === this.documentId && sequenceNumber === this.sequenceNumber;
    return isCurrent ? this.document.getText() : null;
  }

  /** Returns the text to report to the owner, or null when the change does not apply. */
  receiveChange(message: ChangeMessage): string | null {
    if (this.isPaused || message.documentId !== this.documentId) {
      return null;
    }
    if (message.sequenceNumber !== this.sequenceNumber + 1) {
      // After a lost message the offsets refer to an unknown text.
      this.sendDocument();
      return null;
    }
    this.sequenceNumber = message.sequenceNumber;
    this.document.applyChanges(message.changes);
    const text = this.document.getText();
    this.unconfirmedTexts = [...this.unconfirmedTexts, text].slice(-MAX_UNCONFIRMED_TEXTS);
    return text;
  }

  /** Takes the owner's text of each render, which may lag behind the latest reported text. */
  receiveOwnerText(ownerText: string): void {
    const hasOwnerTextChanged = ownerText !== this.ownerText;
    this.ownerText = ownerText;
    const echoIndex = this.unconfirmedTexts.indexOf(ownerText);
    if (ownerText === this.document.getText()) {
      this.unconfirmedTexts = [];
    } else if (hasOwnerTextChanged && echoIndex >= 0) {
      this.unconfirmedTexts = this.unconfirmedTexts.slice(echoIndex + 1);
    } else if (hasOwnerTextChanged) {
      this.sendOwnerText();
    }
  }
}
