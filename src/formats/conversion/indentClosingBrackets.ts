import { type Event, EVENT_ID } from 'js-yaml';

const CLOSING_BRACKET_LINE = /^ *[\]}][\]}, \t]*(?:#.*)?$/gm;

function indentLines(text: string, shouldIndent: (indentedOffset: number) => boolean): string {
  let lineCount = 0;
  return text.replace(CLOSING_BRACKET_LINE, (line, offset: number) =>
    shouldIndent(offset + lineCount++) ? ` ${line}` : line,
  );
}

/**
 * Indents each line of closing brackets by one space. People align a closing bracket with its key,
 * as in JSON, which most parsers accept and YAML 1.2 (7.4) does not. The lines of a scalar stay as
 * they are, and only a parse of the text with all lines indented shows which those are.
 */
export function indentClosingBrackets(text: string, parseText: (text: string) => Event[]): string {
  const scalars = parseText(indentLines(text, () => true)).filter(
    event => event.type === EVENT_ID.SCALAR,
  );
  let scalarIndex = 0;
  return indentLines(text, offset => {
    while (scalarIndex < scalars.length && scalars[scalarIndex].valueEnd <= offset) {
      scalarIndex++;
    }
    return scalarIndex === scalars.length || offset < scalars[scalarIndex].valueStart;
  });
}
