import { standardKeymap } from '@codemirror/commands';
import { closeSearchPanel, openSearchPanel, search } from '@codemirror/search';
import { EditorState, type Extension } from '@codemirror/state';
import {
  EditorView,
  highlightSpecialChars,
  keymap,
  lineNumbers,
  placeholder,
} from '@codemirror/view';
import type { EditorSettings } from '../messages';
import { createEditorTheme } from './createEditorTheme';
import { FindPanel } from './FindPanel';
import { lineEndings } from './lineEndings';
import { marksField } from './marks';
import { syntaxColors } from './syntaxColors';
import { hangingWrap } from './wrapping';

/** Control and format characters, and no-break spaces, except tabs and the CR of a CRLF. */
const INVISIBLE_CHARACTERS = /(?![\t\u200c\u200d]|\r$)[\p{Cc}\p{Cf}\u00a0\u2028\u2029]/gu;

// Tab is not bound, so that it moves the focus out of the editor.
export function createBaseExtensions(): Extension {
  return [
    lineEndings,
    EditorState.tabSize.of(2),
    marksField,
    highlightSpecialChars({ specialChars: INVISIBLE_CHARACTERS }),
    search({
      top: true,
      createPanel: view => new FindPanel(view),
      scrollToMatch: range => EditorView.scrollIntoView(range, { y: 'center', xMargin: 48 }),
    }),
    keymap.of([
      ...standardKeymap,
      { key: 'Mod-f', run: openSearchPanel, preventDefault: true },
      { key: 'Escape', run: closeSearchPanel },
    ]),
  ];
}

export function createSettingsExtensions(settings: EditorSettings): Extension {
  return [
    createEditorTheme(settings),
    EditorState.readOnly.of(settings.isReadOnly),
    EditorView.editable.of(!settings.isReadOnly),
    EditorView.contentAttributes.of({ 'aria-label': settings.accessibilityLabel, tabindex: '0' }),
    settings.placeholder === null ? [] : placeholder(settings.placeholder),
    settings.syntax === 'plain'
      ? EditorView.lineWrapping
      : [lineNumbers(), syntaxColors, settings.wrapsLines ? hangingWrap : []],
  ];
}
