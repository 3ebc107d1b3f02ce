import { type Event, parseEvents, YAMLException } from 'js-yaml';
import { MAX_NESTING_DEPTH } from '../../engine/limits';
import { capitalize } from '../../engine/text/capitalize';
import { findYamlCause } from './findYamlCause';
import { indentClosingBrackets } from './indentClosingBrackets';
import { createYamlError, type YamlSection } from './YamlSection';

/** The offsets of `events` refer to the text of `section`. */
type ParsedSection = { section: YamlSection; events: Event[] };

/** The library refuses these, but real text has them, as in terminal colors or mojibake. */
// eslint-disable-next-line no-control-regex
const NON_PRINTABLE = /[\x01-\x08\x0b\x0c\x0e-\x1f\x7f-\x84\x86-\x9f\ufffe\uffff]/g;

const DEFICIENT_INDENTATION = 'deficient indentation';

/** An event has only offsets, so a scalar that is read from `text` keeps the masked characters. */
function parseText(text: string, maxDepth: number): Event[] {
  // The library also counts the innermost scalar, and a first try to read the root as a key.
  return parseEvents(text.replace(NON_PRINTABLE, '\ufffd'), { maxDepth: maxDepth + 2 });
}

function parseSection(section: YamlSection, maxDepth: number): ParsedSection {
  try {
    return { section, events: parseText(section.text, maxDepth) };
  } catch (error) {
    if (!(error instanceof YAMLException) || error.reason !== DEFICIENT_INDENTATION) {
      throw error;
    }
    const text = indentClosingBrackets(section.text, indented => parseText(indented, maxDepth));
    return { section: { ...section, text }, events: parseText(text, maxDepth) };
  }
}

function formatReason(reason: string, text: string, offset: number): string {
  if (reason.includes('maxDepth')) {
    return `Nesting is deeper than ${MAX_NESTING_DEPTH} levels`;
  }
  if (reason === DEFICIENT_INDENTATION) {
    return 'A bracket or a quote above is not closed, or this line needs more indentation';
  }
  // The library also blames the indentation for what follows a value, as in `title: Note: read`.
  const isInsideLine = text.slice(text.lastIndexOf('\n', offset) + 1, offset).trim() !== '';
  return reason.startsWith('bad indentation') && isInsideLine
    ? `Unexpected ${JSON.stringify(text[offset])}; check the indentation, or put the value in quotes`
    : capitalize(reason);
}

/** Throws FormatError for a syntax error. */
export function parseYamlEvents(section: YamlSection, maxDepth: number): ParsedSection {
  try {
    return parseSection(section, maxDepth);
  } catch (error) {
    if (!(error instanceof YAMLException)) {
      throw error;
    }
    // The text that failed can have indented brackets.
    const { buffer: text = section.text, position: offset = 0 } = error.mark ?? {};
    const message = formatReason(error.reason, text, offset);
    throw createYamlError({ ...section, text }, findYamlCause(text, offset) ?? { offset, message });
  }
}
