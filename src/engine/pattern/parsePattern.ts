import { type AST, RegExpParser, visitRegExpAST } from '@eslint-community/regexpp';
import { getOrInsert } from '../collections';

/** A node that consumes exactly one character. */
export type CharacterNode =
  AST.Character | AST.CharacterClass | AST.CharacterSet | AST.ExpressionCharacterClass;

export type ParsedPattern = {
  alternatives: AST.Alternative[];
  isUnicode: boolean;
  ignoresCase: boolean;
  /** Returns a native expression that finds one character that `node` accepts. */
  getCharacterRegExp: (node: CharacterNode) => RegExp;
};

const MAX_GROUP_COUNT = 1000;
/** Traversals of the syntax tree recurse through native methods, of which Hermes allows few levels. */
const MAX_GROUP_DEPTH = 50;

/** True in or for a group such as `(?i:a)`, whose flags change what characters and anchors match. */
export function hasModifiers(node: AST.Node | null): boolean {
  return (
    node !== null &&
    ((node.type === 'Group' && node.modifiers !== null) || hasModifiers(node.parent))
  );
}

function measureGroupDepth(pattern: AST.Pattern): number {
  let depth = -1;
  let maxDepth = 0;
  visitRegExpAST(pattern, {
    onAlternativeEnter: () => (maxDepth = Math.max(maxDepth, ++depth)),
    onAlternativeLeave: () => depth--,
  });
  return maxDepth;
}

function formatCharacterNode(node: CharacterNode, isUnicode: boolean): string {
  if (node.type !== 'Character') {
    return node.raw;
  }
  // The source text of a character, such as `\1` or `{`, can depend on its context.
  const digits = node.value.toString(16).padStart(4, '0');
  return isUnicode ? `\\u{${digits}}` : `\\u${digits}`;
}

/** Returns null for a pattern that is too large or uses syntax later than ECMAScript 2025. */
export function parsePattern({
  source,
  flags,
  unicode: isUnicode,
  ignoreCase,
}: RegExp): ParsedPattern | null {
  if (source.split('(').length > MAX_GROUP_COUNT) {
    return null;
  }
  const characterRegExps = new Map<string, RegExp>();

  function getCharacterRegExp(node: CharacterNode): RegExp {
    const characterSource = formatCharacterNode(node, isUnicode);
    return getOrInsert(characterRegExps, characterSource, () => new RegExp(characterSource, flags));
  }

  try {
    const parser = new RegExpParser({ ecmaVersion: 2025 });
    const pattern = parser.parsePattern(source, 0, source.length, { unicode: isUnicode });
    return measureGroupDepth(pattern) > MAX_GROUP_DEPTH
      ? null
      : {
          alternatives: pattern.alternatives,
          isUnicode,
          ignoresCase: ignoreCase,
          getCharacterRegExp,
        };
  } catch {
    return null;
  }
}
