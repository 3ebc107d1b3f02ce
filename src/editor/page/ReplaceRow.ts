import { replaceNext } from '@codemirror/search';
import type { EditorView } from '@codemirror/view';
import { DOCUMENT_LIMIT_LABEL } from '../../engine/limits';
import { type FindQuery, replaceAllMatches } from '../replaceAllMatches';
import { createButton, createGroup, createInput } from './panelControls';
import { createReplacement } from './createReplacement';

/** What the row needs from its panel. */
type Search = {
  /** Makes the view's query current, with this replacement, and returns it. Null without a match. */
  prepareQuery(replacementText: string): FindQuery | null;
  caseButton: HTMLButtonElement;
};

/** The second row of the find panel. Each replacement is one undo step. */
export class ReplaceRow {
  readonly dom: HTMLElement;
  private readonly view: EditorView;
  private readonly search: Search;
  private readonly input = createInput({ 'aria-label': 'Replace with', placeholder: 'Replace' });
  private readonly resultOutput = document.createElement('output');
  private readonly buttons = [
    createButton('Replace', { text: 'Replace' }, () => this.replaceMatch()),
    createButton('Replace all', { text: 'All' }, () => this.replaceAll()),
  ];

  constructor(view: EditorView, search: Search) {
    this.view = view;
    this.search = search;
    const field = createGroup('label', this.input);
    const controls = createGroup('div', field, search.caseButton, ...this.buttons);
    controls.className = 'find-row';
    this.resultOutput.className = 'replace-result';
    this.dom = createGroup('div', controls, this.resultOutput);
    this.input.addEventListener('keydown', event => {
      if (event.key === 'Enter' && !event.isComposing) {
        this.replaceMatch();
      }
    });
  }

  setHasMatches(hasMatches: boolean): void {
    for (const button of this.buttons) {
      button.disabled = !hasMatches;
    }
  }

  clearResult(): void {
    this.resultOutput.textContent = '';
  }

  private replaceMatch(): void {
    if (this.search.prepareQuery(this.input.value) !== null) {
      replaceNext(this.view);
    }
  }

  /** CodeMirror's command would send the app one change for each of up to a million matches. */
  private replaceAll(): void {
    const query = this.search.prepareQuery(this.input.value);
    if (query === null) {
      return;
    }
    const { state } = this.view;
    const result = replaceAllMatches(state.doc.toString(), query, this.input.value);
    if (!result.ok) {
      this.resultOutput.textContent = `Nothing was replaced: the text would exceed ${DOCUMENT_LIMIT_LABEL}.`;
      return;
    }
    this.view.dispatch(createReplacement(state, result.text));
    const noun = result.matchCount === 1 ? 'match' : 'matches';
    this.resultOutput.textContent = `Replaced ${result.matchCount.toLocaleString('en-US')} ${noun}.`;
  }
}
