import {
  closeSearchPanel,
  findNext,
  findPrevious,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import { EditorSelection } from '@codemirror/state';
import { EditorView, type Panel, type ViewUpdate } from '@codemirror/view';
import { escapePattern } from '../../engine/text/escapePattern';
import { type FindQuery } from '../replaceAllMatches';
import { createButton, createGroup, createInput } from './panelControls';
import { ReplaceRow } from './ReplaceRow';

const SEARCH_DELAY_MS = 150;
const MAX_COUNTED_MATCHES = 999;

/** A search for literal text, with targets that are sized for touch. */
export class FindPanel implements Panel {
  readonly dom: HTMLElement;
  readonly top = true;
  private readonly view: EditorView;
  private readonly input = createInput({
    // `openSearchPanel` focuses the element that has this attribute.
    'main-field': 'true',
    'aria-label': 'Find in text',
    placeholder: 'Find',
    enterkeyhint: 'search',
  });
  private readonly countOutput = document.createElement('output');
  private readonly stepButtons = [
    createButton('Previous match', { icon: 'previous' }, () => findPrevious(this.view)),
    createButton('Next match', { icon: 'next' }, () => findNext(this.view)),
  ];
  private readonly caseButton = createButton('Match case', { text: 'Aa' }, () => this.toggleCase());
  private readonly replaceButton = createButton('Show replace', { icon: 'replace' }, () =>
    this.toggleReplace(),
  );
  private readonly replaceRow: ReplaceRow;
  private isCaseSensitive = false;
  private isReplacing = false;
  private matches: { from: number; to: number }[] = [];
  private searchTimer: number | undefined;

  constructor(view: EditorView) {
    this.view = view;
    this.replaceRow = new ReplaceRow(view, {
      caseButton: this.caseButton,
      prepareQuery: replacementText => {
        const query = this.searchDocument(replacementText);
        return this.matches.length > 0 ? query : null;
      },
    });
    const findRow = createGroup(
      'div',
      createGroup('label', this.input, this.countOutput),
      ...this.stepButtons,
      this.replaceButton,
      createButton('Close find', { icon: 'close' }, () => closeSearchPanel(view)),
    );
    findRow.className = 'find-row';
    this.dom = createGroup('div', findRow, this.replaceRow.dom);
    this.dom.className = 'find-panel';
    this.input.addEventListener('input', () => this.restartSearch());
    this.input.addEventListener('keydown', event => this.handleKeyDown(event));
    this.renderToggles();
    this.renderCount();
  }

  mount(): void {
    this.input.focus();
    // The view cannot dispatch while it mounts a panel. This clears the previous query.
    this.scheduleSearch();
  }

  update({ docChanged, selectionSet }: ViewUpdate): void {
    this.renderToggles();
    if (docChanged) {
      this.replaceRow.clearResult();
      this.scheduleSearch();
    } else if (selectionSet) {
      this.renderCount();
    }
  }

  destroy(): void {
    clearTimeout(this.searchTimer);
  }

  private toggleCase(): void {
    this.isCaseSensitive = !this.isCaseSensitive;
    this.renderToggles();
    this.restartSearch();
  }

  /** Match case is in the replace row, and must not apply while it is out of sight. */
  private toggleReplace(): void {
    this.isReplacing = !this.isReplacing;
    this.isCaseSensitive = false;
    this.renderToggles();
    this.restartSearch();
  }

  private restartSearch(): void {
    this.replaceRow.clearResult();
    this.scheduleSearch(() => this.selectFirstMatch());
  }

  private scheduleSearch(onSearched?: () => void): void {
    clearTimeout(this.searchTimer);
    this.searchTimer = setTimeout(() => {
      this.searchDocument();
      onSearched?.();
    }, SEARCH_DELAY_MS);
  }

  private searchDocument(replacementText = ''): FindQuery {
    const { isCaseSensitive } = this;
    const searchText = this.input.value;
    // CodeMirror's search for plain text normalizes every character, which is slow on a large one.
    const query = new SearchQuery({
      regexp: true,
      literal: true,
      caseSensitive: isCaseSensitive,
      search: escapePattern(searchText),
      replace: replacementText.split('$').join('$$'),
    });
    this.view.dispatch({ effects: setSearchQuery.of(query) });
    this.matches = [];
    if (query.valid) {
      const cursor = query.getCursor(this.view.state);
      let step = cursor.next();
      while (!step.done && this.matches.length <= MAX_COUNTED_MATCHES) {
        this.matches.push(step.value);
        step = cursor.next();
      }
    }
    this.renderCount();
    return { searchText, isCaseSensitive };
  }

  private selectFirstMatch(): void {
    const cursorOffset = this.view.state.selection.main.from;
    if (this.matches.length > 0) {
      const match = this.matches.find(({ from }) => from >= cursorOffset) ?? this.matches[0];
      const selection = EditorSelection.range(match.from, match.to);
      const effects = EditorView.scrollIntoView(selection, { y: 'center' });
      this.view.dispatch({ selection, effects });
    }
  }

  private renderToggles(): void {
    const { readOnly } = this.view.state;
    this.replaceButton.hidden = readOnly;
    this.replaceRow.dom.hidden = readOnly || !this.isReplacing;
    this.replaceButton.setAttribute('aria-pressed', `${this.isReplacing}`);
    this.caseButton.setAttribute('aria-pressed', `${this.isCaseSensitive}`);
  }

  private renderCount(): void {
    this.replaceRow.setHasMatches(this.matches.length > 0);
    this.countOutput.textContent = this.input.value === '' ? '' : this.formatCount();
    for (const button of this.stepButtons) {
      button.disabled = this.matches.length === 0;
    }
  }

  private formatCount(): string {
    const matchCount = this.matches.length;
    if (matchCount === 0) {
      return 'No matches';
    }
    const { from, to } = this.view.state.selection.main;
    const index = this.matches.findIndex(match => match.from === from && match.to === to);
    const total = matchCount > MAX_COUNTED_MATCHES ? `${MAX_COUNTED_MATCHES}+` : `${matchCount}`;
    return index < 0 ? total : `${index + 1}/${total}`;
  }

  private handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape') {
      closeSearchPanel(this.view);
    } else if (event.key === 'Enter' && this.matches.length > 0) {
      (event.shiftKey ? findPrevious : findNext)(this.view);
    }
  }
}
