import { RangeSetBuilder } from '@codemirror/state';
import {
  Decoration,
  ViewPlugin,
  type DecorationSet,
  type EditorView,
  type ViewUpdate,
} from '@codemirror/view';
import { tokenizeLineRange } from '../tokenizeLineRange';

// No JSON token spans a line break, so the visible lines are colored without reading the others.
function createTokenDecorations({ state: { doc }, visibleRanges }: EditorView): DecorationSet {
  const builder = new RangeSetBuilder<Decoration>();
  for (const { from, to } of visibleRanges) {
    const lastLineNumber = doc.lineAt(to).number;
    for (let number = doc.lineAt(from).number; number <= lastLineNumber; number += 1) {
      const line = doc.line(number);
      const startOffset = Math.max(from - line.from, 0);
      const endOffset = Math.min(to - line.from, line.length);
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

  update({ view, docChanged, viewportChanged }: ViewUpdate): void {
    if (docChanged || viewportChanged) {
      this.decorations = createTokenDecorations(view);
    }
  }
}

export const syntaxColors = ViewPlugin.fromClass(SyntaxColors, {
  decorations: plugin => plugin.decorations,
});
