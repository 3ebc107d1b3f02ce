import type { Line } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';

export function listVisibleLines({ state: { doc }, viewport }: EditorView): Line[] {
  const lines: Line[] = [];
  const lastLineNumber = doc.lineAt(viewport.to).number;
  for (let number = doc.lineAt(viewport.from).number; number <= lastLineNumber; number += 1) {
    lines.push(doc.line(number));
  }
  return lines;
}
