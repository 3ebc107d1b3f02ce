import { getSourcePosition } from '../../engine/json/parsing/getSourcePosition';
import { removeBom } from '../../engine/json/repair/repairs';
import { listLineStarts } from '../../engine/text/lineIndex';
import { FormatError } from '../FormatError';
import type { YamlProblem } from './findYamlCause';

/** A part of a YAML file that parses by itself. `endOffset` is where it ends in the file. */
export type YamlSection = { text: string; precedingLineCount: number; endOffset: number };

/**
 * A `---` line and its directives. No scalar can contain that line (YAML 1.2, 9.1.2). U+2028 and
 * U+2029 end a line in JavaScript, but not in YAML. After the first line, an unknown directive can be
 * the last line of a scalar.
 */
const DOCUMENT_START =
  /^(?<![\u2028\u2029])(?:(?:%YAML|%TAG|(?<![^])%).*\r?\n(?:[ \t]*(?:#.*)?\r?\n)*){0,20}---(?=\s|$)/gm;

/** Splits a stream before each document, so that a syntax error affects only one. */
export function* listYamlSections(fileText: string): Generator<YamlSection> {
  const text = removeBom(fileText).replace(/\r(?!\n)/g, '\n');
  const endOffsets = Array.from(text.matchAll(DOCUMENT_START), match => match.index);
  let startOffset = 0;
  let precedingLineCount = 0;
  for (const endOffset of endOffsets) {
    const section = { text: text.slice(startOffset, endOffset), precedingLineCount, endOffset };
    yield section;
    precedingLineCount += listLineStarts(section.text).length - 1;
    startOffset = endOffset;
  }
  yield { text: text.slice(startOffset), precedingLineCount, endOffset: text.length };
}

/** `offset` counts from the start of `section`. */
export function createYamlError(
  section: YamlSection,
  { offset, message }: YamlProblem,
): FormatError {
  const { line, column } = getSourcePosition(section.text, offset);
  const position = `line ${section.precedingLineCount + line}, column ${column}`;
  return new FormatError(`The YAML cannot be read at ${position}: ${message}`);
}
