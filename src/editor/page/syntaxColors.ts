import { RangeSetBuilder } from '@codemirror/state';
import {
  Decoration,
  ViewPlugin,
  type DecorationSet,
  type EditorView,
  type ViewUpdate,
} from '@codemirror/view';
import { tokenizeLineRange } from '../tokenizeLineRange';
import { isMinifiedLine } from './isMinifiedLine';
import { screenRangeField } from './screenRange';

// No JSON token spans a line break, so the visible lines are colored without reading the others.
function createTokenDecorations({ state, visibleRanges }: EditorView): DecorationSet {
  const { doc } = state;
  const screenRange = state.field(screenRangeField, false);
  const builder = new RangeSetBuilder<Decoration>();
  for (const { from, to } of visibleRanges) {
    const lastLineNumber = doc.lineAt(to).number;
    for (let number = doc.lineAt(from).number; number <= lastLineNumber; number += 1) {
      const line = doc.line(number);
      const limits = isMinifiedLine(line) ? screenRange : undefined;
      const startOffset = Math.max(from, line.from, limits?.startOffset ?? from) - line.from;
      const endOffset = Math.min(to, line.to, limits?.endOffset ?? to) - line.from;
      if (startOffset >= endOffset) {
        continue;
      }
      for (const token of tokenizeLineRange(line.text, { startOffset, endOffset })) {
        builder.add(
          line.from + Math.max(token.startOffset, startOffset),
          line.from + Math.min(token.endOffset, endOffset),
          Decoration.mark({ class: `token-${token.kind}` }),
        );
      }
    }
  }
  return builder.finish();
}

class SyntaxColors {
  decorations: DecorationSet;

  constructor(view: EditorView) {
    this.decorations = createTokenDecorations(view);
  }

  update({ view, state, startState, docChanged, viewportChanged }: ViewUpdate): void {
    const hasScreenMoved =
      state.field(screenRangeField, false) !== startState.field(screenRangeField, false);
    if (docChanged || viewportChanged || hasScreenMoved) {
      this.decorations = createTokenDecorations(view);
    }
  }
}

export const syntaxColors = ViewPlugin.fromClass(SyntaxColors, {
  decorations: plugin => plugin.decorations,
});
