// New text follows its siblings, and the style of the document where there is no sibling to follow.

import { layOutJson, type JsonLayout } from '../json/display/layOutJson';
import { isOpeningBracket } from '../json/parsing/scanner';
import { MAX_DOCUMENT_BYTES } from '../limits';
import { LINE_BREAK } from '../text/lineIndex';
import type { Parent } from './findTarget';
import type { SourceDocument } from './sourceTree';

type ChildFormatting = { colon: string; comma: string; before: string; after: string };

/** The style is read from the start of a document, so that its cost does not depend on the size. */
const STYLE_SAMPLE_LENGTH = 1024;

/** Returns the last line break of `gap` with the indentation after it, or ''. */
function getLineStart(gap: string): string {
  const breakOffset = Math.max(gap.lastIndexOf('\n'), gap.lastIndexOf('\r'));
  if (breakOffset === -1) {
    return '';
  }
  const isCrlf = gap.endsWith('\r\n', breakOffset + 1);
  return gap.slice(isCrlf ? breakOffset - 1 : breakOffset).split(',')[0];
}

/** `gap` is the text that precedes a value in its container, or null for the root. */
function inferLayout(document: SourceDocument, gap: string | null): JsonLayout {
  const start = document.leadingWhitespace.length;
  const sample = document.originalText.slice(start, start + STYLE_SAMPLE_LENGTH).trimEnd();
  const lineStart = gap === null ? (LINE_BREAK.exec(sample)?.[0] ?? '') : getLineStart(gap);
  const space = /"\s*:( ?)|,( ?)/.exec(sample)?.[0].endsWith(' ') ? ' ' : '';
  if (lineStart === '') {
    return { lineStart, indentUnit: '', colon: `:${space}`, comma: `,${space}` };
  }
  const indentUnit = /[\r\n]([ \t]+)/.exec(sample)?.[1] ?? '';
  return { lineStart, indentUnit, colon: `:${space}`, comma: ',' };
}

export function splitLabel(label: string): { key: string; colon: string } {
  const keyEnd = label.lastIndexOf('"') + 1;
  return { key: label.slice(0, keyEnd), colon: label.slice(keyEnd) };
}

/** Chooses the punctuation and whitespace of a child that is inserted at `index`. */
export function inferChildFormatting(
  document: SourceDocument,
  { container: { children }, outerGap }: Parent,
  index: number,
): ChildFormatting {
  if (children.length === 0) {
    const { lineStart, indentUnit, colon, comma } = inferLayout(document, outerGap);
    return { colon, comma, before: lineStart + indentUnit, after: lineStart };
  }
  const sibling = children.getItem(Math.min(Math.max(index, 1), children.length - 1));
  const { colon } = splitLabel(sibling.label);
  if (children.length > 1) {
    return { colon, comma: sibling.gap, before: '', after: '' };
  }
  const comma = sibling.gap === '' ? inferLayout(document, '').comma : `,${sibling.gap}`;
  return { colon, comma, before: '', after: '' };
}

/** Lays out a value from the patch for the position after `gap`, which is null for the root. */
export function layOutValue(document: SourceDocument, gap: string | null, text: string): string {
  const isContainer = isOpeningBracket(text[0]);
  return isContainer ? (layOutJson(text, inferLayout(document, gap)) ?? text) : text;
}

/** Returns the indentation of the line that `gap` starts, or null when it starts none. */
export function getIndentation(gap: string): string | null {
  const lineStart = getLineStart(gap);
  return lineStart === '' ? null : lineStart.replace(/[\r\n]/g, '');
}

/**
 * Shifts the lines of a value so that its closing bracket has `indentation`. Returns null unless
 * shifting them back by `previousIndentation` gives exactly `text` again.
 */
export function shiftIndentation(
  text: string,
  indentation: string,
): { text: string; previousIndentation: string } | null {
  const lines = text.split('\n');
  const previousIndentation = /^([ \t]*)[\]}]$/.exec(lines[lines.length - 1])?.[1];
  if (previousIndentation === undefined || lines.length * indentation.length > MAX_DOCUMENT_BYTES) {
    return null;
  }
  const unindentedLines = text.split(`\n${previousIndentation}`);
  return unindentedLines.length === lines.length
    ? { text: unindentedLines.join(`\n${indentation}`), previousIndentation }
    : null;
}
