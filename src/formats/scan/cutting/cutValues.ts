import type { SourceRange } from '../../../engine/json/types';
import { isUnclosedValue } from '../../capture/scanContainers';
import { scanValues, splitAfterMalformedLine } from '../../capture/scanValues';
import { holdValue } from './holdValue';
import { type Cutter, type TextWindow, throwTruncationError } from './TextWindow';

function addValue(window: TextWindow, range: SourceRange, isLastValue: boolean): void {
  const valueText = window.text.slice(range.startOffset, range.endOffset);
  const lines = splitAfterMalformedLine(valueText);
  if (lines === null && isLastValue && isUnclosedValue(valueText)) {
    throwTruncationError('value', window.recordCount + 1);
  }
  if (lines === null) {
    window.addRecord(valueText);
  } else {
    lines.forEach(line => window.addRecord(valueText.slice(line.startOffset, line.endOffset)));
  }
}

/** Adds every value but the last, which the next text may continue, and returns that one. */
function addWholeValues(window: TextWindow): SourceRange | null {
  let lastRange: SourceRange | null = null;
  for (const range of scanValues(window.text)) {
    if (lastRange !== null) {
      addValue(window, lastRange, false);
    }
    lastRange = range;
  }
  return lastRange;
}

/** Cuts JSON values that follow one another, indented or not. */
export function* cutValues(window: TextWindow): Cutter {
  let lastRange = addWholeValues(window);
  while (!window.isFinal) {
    holdValue(window, lastRange?.startOffset ?? window.text.length);
    yield;
    lastRange = addWholeValues(window);
  }
  if (lastRange !== null) {
    addValue(window, lastRange, true);
  }
}
