import type { AST } from '@eslint-community/regexpp';
import { hasModifiers, type ParsedPattern } from './parsePattern';

/**
 * The characters that a part of a pattern can start with. On any other character that part fails
 * at once, or the whole match succeeds at once. Null means that no such set is known.
 */
export type FirstSet = {
  /** Bit `code % 32` of word `code >> 5` is set for each ASCII character. */
  asciiWords: number[];
  hasNonAscii: boolean;
} | null;

export const EMPTY_FIRST_SET: FirstSet = { asciiWords: [0, 0, 0, 0], hasNonAscii: false };

const ASCII_SIZE = 128;

export function uniteFirstSets(left: FirstSet, right: FirstSet): FirstSet {
  if (left === null || right === null) {
    return null;
  }
  return {
    asciiWords: left.asciiWords.map((word, index) => word | right.asciiWords[index]),
    hasNonAscii: left.hasNonAscii || right.hasNonAscii,
  };
}

export function areFirstSetsDisjoint(left: FirstSet, right: FirstSet): boolean {
  return (
    left !== null &&
    right !== null &&
    !(left.hasNonAscii && right.hasNonAscii) &&
    left.asciiWords.every((word, index) => (word & right.asciiWords[index]) === 0)
  );
}

function createRangeSet(minCode: number, maxCode: number): FirstSet {
  const asciiWords = [0, 0, 0, 0];
  for (let code = minCode; code <= maxCode && code < ASCII_SIZE; code++) {
    asciiWords[code >> 5] |= 1 << (code % 32);
  }
  return { asciiWords, hasNonAscii: maxCode >= ASCII_SIZE };
}

/** `boundaries` lists the first and last character of each range. */
function createSetFromRanges(boundaries: string): FirstSet {
  let firstSet = EMPTY_FIRST_SET;
  for (let index = 0; index < boundaries.length; index += 2) {
    const range = createRangeSet(boundaries.charCodeAt(index), boundaries.charCodeAt(index + 1));
    firstSet = uniteFirstSets(firstSet, range);
  }
  return firstSet;
}

function negateSet(firstSet: FirstSet): FirstSet {
  return firstSet && { asciiWords: firstSet.asciiWords.map(word => ~word), hasNonAscii: true };
}

const ESCAPE_SETS = {
  digit: createSetFromRanges('09'),
  word: createSetFromRanges('09AZ__az'),
  space: createSetFromRanges('\t\r  \u00a0\ufeff'),
};

function findForCharacter(node: AST.Node): FirstSet {
  if (node.type === 'Character') {
    return createRangeSet(node.value, node.value);
  }
  if (node.type === 'CharacterClassRange') {
    return createRangeSet(node.min.value, node.max.value);
  }
  if (node.type === 'CharacterClass') {
    const memberSet = node.elements.map(findForCharacter).reduce(uniteFirstSets, EMPTY_FIRST_SET);
    return node.negate ? negateSet(memberSet) : memberSet;
  }
  if (node.type !== 'CharacterSet' || node.kind === 'property') {
    return null;
  }
  if (node.kind === 'any') {
    return negateSet(EMPTY_FIRST_SET);
  }
  return node.negate ? negateSet(ESCAPE_SETS[node.kind]) : ESCAPE_SETS[node.kind];
}

function takesConstantTime(assertion: AST.Assertion): boolean {
  return (
    !('alternatives' in assertion) ||
    assertion.alternatives.every(({ elements }) =>
      elements.every(({ type }) => type.startsWith('Character')),
    )
  );
}

type FirstSetFinder = {
  /** `followSet` is the first set of whatever comes after `element`. */
  findForElement: (element: AST.Element, followSet: FirstSet) => FirstSet;
  /** Returns null when `alternative` can match without consuming a character. */
  findForAlternative: (alternative: AST.Alternative) => FirstSet;
};

export function createFirstSetFinder({ ignoresCase }: ParsedPattern): FirstSetFinder {
  const firstSetsByAtom = new Map<AST.Node, FirstSet>();

  function findForAtom(atom: AST.QuantifiableElement): FirstSet {
    // The sets hold characters as they are written, without their other case.
    const hasOtherFlags = ignoresCase || hasModifiers(atom);
    if (atom.type === 'Assertion' || atom.type === 'Backreference' || hasOtherFlags) {
      return null;
    }
    let firstSet = firstSetsByAtom.get(atom);
    if (firstSet === undefined) {
      firstSet =
        atom.type === 'Group' || atom.type === 'CapturingGroup'
          ? atom.alternatives.map(findForAlternative).reduce(uniteFirstSets)
          : findForCharacter(atom);
      firstSetsByAtom.set(atom, firstSet);
    }
    return firstSet;
  }

  function findForElement(element: AST.Element, followSet: FirstSet): FirstSet {
    if (element.type === 'Assertion') {
      return takesConstantTime(element) ? followSet : null;
    }
    if (element.type === 'Quantifier') {
      const bodySet = findForAtom(element.element);
      return element.min > 0 ? bodySet : uniteFirstSets(bodySet, followSet);
    }
    return findForAtom(element);
  }

  function findForAlternative(alternative: AST.Alternative): FirstSet {
    return alternative.elements.reduceRight<FirstSet>(
      (followSet, element) => findForElement(element, followSet),
      null,
    );
  }

  return { findForElement, findForAlternative };
}
