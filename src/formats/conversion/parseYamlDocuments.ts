import { Composer, type CST, Lexer, type ParsedNode, Parser } from 'yaml';
import { getSourcePosition } from '../../engine/json/parsing/getSourcePosition';
import { MAX_NESTING_DEPTH } from '../../engine/limits';
import { FormatError } from '../FormatError';

/** Besides the open collections, the parser's stack holds the document and one scalar. */
const MAX_PARSER_STACK_SIZE = MAX_NESTING_DEPTH + 2;

export function createYamlError(yamlText: string, offset: number, message: string): FormatError {
  const { line, column } = getSourcePosition(yamlText, offset);
  return new FormatError(`The YAML cannot be read at line ${line}, column ${column}: ${message}`);
}

/** Checks the depth before the library's recursive composer can overflow the call stack. */
function parseTokens(yamlText: string): CST.Token[] {
  const parser = new Parser();
  const tokens: CST.Token[] = [];
  for (const lexeme of new Lexer().lex(yamlText)) {
    for (const token of parser.next(lexeme)) {
      tokens.push(token);
    }
    if (parser.stack.length > MAX_PARSER_STACK_SIZE) {
      const message = `Nesting is deeper than ${MAX_NESTING_DEPTH} levels`;
      throw createYamlError(yamlText, parser.offset, message);
    }
  }
  return tokens.concat(Array.from(parser.end()));
}

/** Returns the contents of the only document, with aliases unresolved. Throws FormatError. */
export function parseYamlDocument(yamlText: string): ParsedNode | null {
  const composer = new Composer({
    schema: 'core',
    merge: false,
    resolveKnownTags: false,
    // The library's check takes quadratic time, and does not see that 200 and "200" are equal.
    uniqueKeys: false,
  });
  const documents = Array.from(composer.compose(parseTokens(yamlText), true, yamlText.length));
  const { errors, contents } = documents[0];
  if (errors.length > 0) {
    throw createYamlError(yamlText, errors[0].pos[0], errors[0].message);
  }
  if (documents.length > 1) {
    throw createYamlError(yamlText, documents[1].range[0], 'A second document starts here');
  }
  return contents;
}
