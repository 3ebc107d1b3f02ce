import { RangeSet, StateEffect, StateField, type EditorState } from '@codemirror/state';
import {
  Decoration,
  EditorView,
  gutterLineClass,
  GutterMarker,
  type DecorationSet,
} from '@codemirror/view';
import type { SourceRange } from '../../engine/json/types';
import { isMinifiedLine } from './isMinifiedLine';

type MarkKind = 'error' | 'warning' | 'revealed';

type Mark = SourceRange & { kind: MarkKind };

/** Replaces all marks of one kind. */
export const setMarks = StateEffect.define<{ kind: MarkKind; ranges: SourceRange[] }>();

/** Errors and warnings follow edits until the next analysis. An edit clears a revealed range. */
export const marksField = StateField.define<Mark[]>({
  create: () => [],
  update(previousMarks, { docChanged, changes, effects }) {
    let marks = previousMarks;
    if (docChanged) {
      marks = marks
        .filter(mark => mark.kind !== 'revealed')
        .map(({ kind, startOffset, endOffset }) => ({
          kind,
          startOffset: changes.mapPos(startOffset, 1),
          endOffset: changes.mapPos(endOffset),
        }));
    }
    for (const effect of effects) {
      if (effect.is(setMarks)) {
        const { kind, ranges } = effect.value;
        const otherMarks = marks.filter(mark => mark.kind !== kind);
        marks = otherMarks.concat(ranges.map(range => ({ ...range, kind })));
      }
    }
    return marks;
  },
  fromJSON: marks => marks,
  provide: field => [
    EditorView.decorations.compute([field], createDecorations),
    gutterLineClass.compute([field], createGutterMarkers),
  ],
});

class MarkedLineGutter extends GutterMarker {
  constructor(kind: MarkKind) {
    super();
    this.elementClass = `line-${kind}`;
  }
}

function createDecorations(state: EditorState): DecorationSet {
  const decorations = state.field(marksField).flatMap(({ kind, startOffset, endOffset }) => {
    const line = state.doc.lineAt(startOffset);
    const clippedEndOffset = Math.min(endOffset, line.to);
    const rangeMark = Decoration.mark({ class: `range-${kind}` });
    const lineMark = Decoration.line({ class: `line-${kind}` });
    return [
      ...(isMinifiedLine(line) ? [] : [lineMark.range(line.from)]),
      ...(clippedEndOffset > startOffset ? [rangeMark.range(startOffset, clippedEndOffset)] : []),
    ];
  });
  return Decoration.set(decorations, true);
}

function createGutterMarkers(state: EditorState): RangeSet<GutterMarker> {
  const markers = state
    .field(marksField)
    .map(({ kind, startOffset }) => ({ kind, line: state.doc.lineAt(startOffset) }))
    .filter(({ line }) => !isMinifiedLine(line))
    .map(({ kind, line }) => new MarkedLineGutter(kind).range(line.from));
  return RangeSet.of(markers, true);
}

export function scrollToCursor(view: EditorView): void {
  const cursorOffset = view.state.selection.main.head;
  view.dispatch({
    effects: EditorView.scrollIntoView(cursorOffset, { y: 'center', xMargin: 120 }),
  });
}

function selectRange(view: EditorView, startOffset: number, endOffset: number): void {
  view.dispatch({ selection: { anchor: endOffset, head: startOffset } });
  scrollToCursor(view);
}

/** Leaves the focus as it is, so that the keyboard does not cover the range. */
export function revealRange(view: EditorView, range: SourceRange): void {
  const startOffset = Math.min(range.startOffset, view.state.doc.length);
  const ranges = [{ startOffset, endOffset: Math.min(range.endOffset, view.state.doc.length) }];
  view.dispatch({ effects: setMarks.of({ kind: 'revealed', ranges }) });
  selectRange(view, startOffset, startOffset);
}

/** Selects the offending text, so that Backspace deletes it and typing replaces it. */
export function revealError(view: EditorView): void {
  const errorMark = view.state.field(marksField).find(mark => mark.kind === 'error');
  if (errorMark !== undefined) {
    view.focus();
    // An edit since the analysis can have replaced the whole range.
    selectRange(view, errorMark.startOffset, Math.max(errorMark.startOffset, errorMark.endOffset));
  }
}
