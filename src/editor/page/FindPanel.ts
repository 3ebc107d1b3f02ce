import {
  closeSearchPanel,
  findNext,
  findPrevious,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import { EditorSelection } from '@codemirror/state';
import { EditorView, type Command, type Panel, type ViewUpdate } from '@codemirror/view';

const SEARCH_DELAY_MS = 150;
const MAX_COUNTED_MATCHES = 999;

const ICON_PATHS = {
  previous: 'M6 15l6-6 6 6',
  next: 'M6 9l6 6 6-6',
  close: 'M6 6l12 12M18 6L6 18',
};

/** A case-insensitive search for literal text, with targets that are sized for touch. */
export class FindPanel implements Panel {
  readonly dom = document.createElement('div');
  readonly top = true;
  private readonly view: EditorView;
  private readonly input = createSearchInput();
  private readonly countOutput = document.createElement('output');
  private readonly stepButtons: HTMLButtonElement[];
  private matches: { from: number; to: number }[] = [];
  private searchTimer: number | undefined;

  constructor(view: EditorView) {
    this.view = view;
    this.stepButtons = [
      this.createButton('Previous match', ICON_PATHS.previous, findPrevious),
      this.createButton('Next match', ICON_PATHS.next, findNext),
    ];
    const closeButton = this.createButton('Close find', ICON_PATHS.close, closeSearchPanel);
    const field = document.createElement('label');
    field.append(this.input, this.countOutput);
    this.dom.className = 'find-panel';
    this.dom.append(field, ...this.stepButtons, closeButton);
    this.input.addEventListener('input', () => this.scheduleSearch(() => this.selectFirstMatch()));
    this.input.addEventListener('keydown', event => this.handleKeyDown(event));
    this.renderCount();
  }

  mount(): void {
    this.input.focus();
    // The view cannot dispatch while it mounts a panel. This clears the previous query.
    this.scheduleSearch();
  }

  update({ docChanged, selectionSet }: ViewUpdate): void {
    if (docChanged) {
      this.scheduleSearch();
    } else if (selectionSet) {
      this.renderCount();
    }
  }

  destroy(): void {
    clearTimeout(this.searchTimer);
  }

  private scheduleSearch(onSearched?: () => void): void {
    clearTimeout(this.searchTimer);
    this.searchTimer = setTimeout(() => {
      this.searchDocument();
      onSearched?.();
    }, SEARCH_DELAY_MS);
  }

  private searchDocument(): void {
    // CodeMirror's literal search normalizes every character, which is slow on a large document.
    const pattern = this.input.value.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    const query = new SearchQuery({ search: pattern, regexp: true });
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

  private renderCount(): void {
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

  private createButton(label: string, iconPath: string, command: Command): HTMLButtonElement {
    const button = document.createElement('button');
    button.setAttribute('aria-label', label);
    button.innerHTML = `<svg viewBox="0 0 24 24" aria-hidden="true" fill="none"
      stroke="currentColor" stroke-width="2" stroke-linecap="round"><path d="${iconPath}"/></svg>`;
    // The input keeps the focus, and so the keyboard stays open.
    button.addEventListener('mousedown', event => event.preventDefault());
    button.addEventListener('click', () => command(this.view));
    return button;
  }
}

function createSearchInput(): HTMLInputElement {
  const input = document.createElement('input');
  const attributes = {
    // `openSearchPanel` focuses the element that has this attribute.
    'main-field': 'true',
    'aria-label': 'Find in text',
    placeholder: 'Find',
    enterkeyhint: 'search',
    autocapitalize: 'off',
    autocomplete: 'off',
    autocorrect: 'off',
    spellcheck: 'false',
  };
  for (const [name, value] of Object.entries(attributes)) {
    input.setAttribute(name, value);
  }
  return input;
}
