import { StateEffect, StateField } from '@codemirror/state';
import { ViewPlugin, type EditorView, type ViewUpdate } from '@codemirror/view';
import type { SourceRange } from '../../engine/json/types';

/** The number of characters that the range extends beyond each edge of the screen. */
const MARGIN_LENGTH = 800;

const setScreenRange = StateEffect.define<SourceRange>();

/** Moves the range once scrolling has used up half of its margin. */
class ScreenRangeTracker {
  private readonly view: EditorView;
  private frameId = 0;

  constructor(view: EditorView) {
    this.view = view;
    this.scheduleCheck();
  }

  update({ geometryChanged, viewportChanged }: ViewUpdate): void {
    if (geometryChanged || viewportChanged) {
      this.scheduleCheck();
    }
  }

  destroy(): void {
    cancelAnimationFrame(this.frameId);
  }

  scheduleCheck(): void {
    cancelAnimationFrame(this.frameId);
    this.frameId = requestAnimationFrame(() => this.checkRange());
  }

  private checkRange(): void {
    const { view } = this;
    const { left, top, right, bottom } = view.scrollDOM.getBoundingClientRect();
    const firstOffset = view.posAtCoords({ x: left, y: top }, false);
    const lastOffset = view.posAtCoords({ x: right, y: bottom }, false);
    const { startOffset, endOffset } = view.state.field(screenRangeField);
    if (Math.min(firstOffset - startOffset, endOffset - lastOffset) < MARGIN_LENGTH / 2) {
      const range = {
        startOffset: firstOffset - MARGIN_LENGTH,
        endOffset: lastOffset + MARGIN_LENGTH,
      };
      view.dispatch({ effects: setScreenRange.of(range) });
    }
  }
}

/**
 * The text on the screen, with a margin that may extend beyond the document. Of a long wrapped line
 * CodeMirror's `visibleRanges` hold over 20,000 characters, which are too many to color.
 */
export const screenRangeField: StateField<SourceRange> = StateField.define<SourceRange>({
  create: () => ({ startOffset: 0, endOffset: 0 }),
  update: (range, { effects }) => effects.find(effect => effect.is(setScreenRange))?.value ?? range,
  provide: () =>
    ViewPlugin.fromClass(ScreenRangeTracker, {
      eventObservers: {
        scroll() {
          this.scheduleCheck();
        },
      },
    }),
});
