import { Composer, type CST, type Document, isScalar, Lexer, LineCounter, Parser } from 'yaml';
import { removeBom } from '../../engine/json/repair/repairs';
import { DOCUMENT_LIMIT_LABEL, MAX_DOCUMENT_BYTES, MAX_NESTING_DEPTH } from '../../engine/limits';
import { countCodePoints } from '../../engine/text/textLength';
import { FormatError } from '../FormatError';
import { findYamlCause, type YamlProblem } from './findYamlCause';

/** `lineCounter` knows the lines that have been parsed. */
export type YamlSource = { text: string; lineCounter: LineCounter };

/** Besides the open collections, the parser's stack holds the document and one scalar. */
const MAX_PARSER_STACK_SIZE = MAX_NESTING_DEPTH + 2;
/** JSON has these values as strings, which is how they are read without their tags. */
const STRING_TAGS = ['!!timestamp', '!!binary'];

export function createYamlSource(fileText: string): YamlSource {
  const lineCounter = new LineCounter();
  lineCounter.addNewLine(0);
  // A lone CR is a line break (YAML 1.2, 5.4), but not to the library.
  return { text: removeBom(fileText).replace(/\r(?!\n)/g, '\n'), lineCounter };
}

export function createYamlError(source: YamlSource, { offset, message }: YamlProblem): FormatError {
  const { line, col } = source.lineCounter.linePos(offset);
  const column = countCodePoints(source.text.slice(offset - col + 1, offset)) + 1;
  return new FormatError(`The YAML cannot be read at line ${line}, column ${column}: ${message}`);
}

/**
 * Checks the depth before the library's recursive composer can overflow the call stack, and the
 * length before its syntax tree, which takes about 50 bytes for each character, exhausts memory.
 */
function findLimitProblem({ stack, offset }: Parser): YamlProblem | null {
  if (stack.length > MAX_PARSER_STACK_SIZE) {
    return { offset, message: `Nesting is deeper than ${MAX_NESTING_DEPTH} levels` };
  }
  if (stack.length > 0 && offset - stack[0].offset > MAX_DOCUMENT_BYTES) {
    const message = `The document passes the limit of ${DOCUMENT_LIMIT_LABEL} here; split it with ---`;
    return { offset, message };
  }
  return null;
}

/** Ends at a limit, and then calls `onLimit`. */
function* parseTokens(
  source: YamlSource,
  onLimit: (problem: YamlProblem) => void,
): Generator<CST.Token> {
  const parser = new Parser(source.lineCounter.addNewLine);
  for (const lexeme of new Lexer().lex(source.text)) {
    for (const token of parser.next(lexeme)) {
      yield token;
    }
    const problem = findLimitProblem(parser);
    if (problem !== null) {
      return onLimit(problem);
    }
  }
  yield* parser.end();
}

/** True for a document of comments alone, and for the one after a final `---`. */
function isEmptyDocument({ contents, errors }: Document.Parsed): boolean {
  const isBlank =
    isScalar(contents) && contents.range[0] === contents.range[1] && contents.tag === undefined;
  return errors.length === 0 && (contents === null || isBlank);
}

/** Returns the first syntax error, or else a tag that the library would silently drop. */
export function findDocumentProblem(
  { text }: YamlSource,
  { errors, warnings }: Document.Parsed,
): YamlProblem | null {
  if (errors.length > 0) {
    const { pos, message } = errors[0];
    return findYamlCause(text, pos) ?? { offset: pos[0], message };
  }
  for (const { code, pos } of warnings) {
    const tag = text.slice(pos[0], pos[1]);
    if (code === 'TAG_RESOLVE_FAILED' && !STRING_TAGS.includes(tag)) {
      return { offset: pos[0], message: `A value with the tag ${tag} has no meaning in JSON` };
    }
  }
  return null;
}

/** Yields each document that has content, with aliases unresolved. Throws FormatError. */
export function* parseYamlDocuments(source: YamlSource): Generator<Document.Parsed> {
  const composer = new Composer({
    schema: 'core',
    merge: false,
    resolveKnownTags: false,
    // The library's check takes quadratic time, and does not see that 200 and "200" are equal.
    uniqueKeys: false,
  });
  // The composer holds a document until the next one ends, so a limit is thrown only after it.
  const limitProblems: YamlProblem[] = [];
  const tokens = parseTokens(source, problem => limitProblems.push(problem));
  for (const document of composer.compose(tokens, true, source.text.length)) {
    if (!isEmptyDocument(document)) {
      yield document;
    }
  }
  if (limitProblems.length > 0) {
    throw createYamlError(source, limitProblems[0]);
  }
}
