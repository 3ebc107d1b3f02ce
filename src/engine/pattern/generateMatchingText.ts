import type { AST } from '@eslint-community/regexpp';
import { getOrInsert } from '../collections';
import { countCodePoints } from '../text/textLength';
import { compilePattern, testPattern } from './compilePattern';
import { createNativeRegExp } from './createNativeRegExp';
import { type CharacterNode, type ParsedPattern, parsePattern } from './parsePattern';

/** Inclusive, in code points. */
type LengthBounds = { minLength?: number; maxLength?: number };

const ATTEMPT_COUNT = 40;
const MAX_ELEMENTS_PER_CALL = 400_000;
const MAX_GENERATED_LENGTH = 100_000;
const SAMPLE_CHARACTERS = Array.from('abxyzABXYZ01289-_.:/@!# \nÉéαЖ中😀');

/** Returns an index below `optionCount`. */
type IndexChooser = (optionCount: number) => number;

/** Seed 0 always chooses the first option. Others follow the Park-Miller generator. */
function createIndexChooser(seed: number): IndexChooser {
  let state = seed * 7919;
  return optionCount => {
    state = (state * 48271) % 2147483647;
    return state % optionCount;
  };
}

function listCandidateCharacters(node: AST.Node): string[] {
  switch (node.type) {
    case 'Character':
      return [String.fromCodePoint(node.value)];
    case 'CharacterClassRange':
      return [node.min, node.max].flatMap(listCandidateCharacters);
    case 'CharacterClass':
      return SAMPLE_CHARACTERS.concat(node.elements.flatMap(listCandidateCharacters));
    default:
      return SAMPLE_CHARACTERS;
  }
}

/** The generator ignores assertions, and repeats until it has added `extraLength` characters. */
function createTextGenerator(
  pattern: ParsedPattern,
): (seed: number, extraLength: number) => string {
  const charactersByNode = new Map<CharacterNode, string[]>();
  const capturesByGroup = new Map<AST.Node, string>();
  let remainingElementCount = MAX_ELEMENTS_PER_CALL;
  let remainingExtraLength = 0;
  let chooseIndex = createIndexChooser(0);

  function generateCharacter(node: CharacterNode): string {
    const characters = getOrInsert(charactersByNode, node, () => {
      const regExp = pattern.getCharacterRegExp(node);
      return listCandidateCharacters(node).filter(character => regExp.test(character));
    });
    return characters[chooseIndex(Math.max(characters.length, 1))] ?? '';
  }

  function generateRepetition({ element, min, max }: AST.Quantifier): string {
    let text = '';
    for (let count = 0; count < min && remainingElementCount > 0; count++) {
      text += generateElement(element);
    }
    // Some attempts leave the extra length to a later quantifier.
    const repeatLimit = chooseIndex(4) === 3 ? min : max;
    for (let count = min; count < repeatLimit && remainingExtraLength > 0; count++) {
      const previousExtraLength = remainingExtraLength;
      const iterationText = generateElement(element);
      remainingExtraLength = previousExtraLength - Math.max(countCodePoints(iterationText), 1);
      text += iterationText;
    }
    return text;
  }

  function generateDisjunction(alternatives: AST.Alternative[]): string {
    return alternatives[chooseIndex(alternatives.length)].elements.map(generateElement).join('');
  }

  function generateElement(element: AST.Element): string {
    remainingElementCount--;
    if (remainingElementCount < 0 || element.type === 'Assertion') {
      return '';
    }
    switch (element.type) {
      case 'Quantifier':
        return generateRepetition(element);
      case 'Backreference':
        return element.ambiguous ? '' : (capturesByGroup.get(element.resolved) ?? '');
      case 'Group':
      case 'CapturingGroup': {
        const text = generateDisjunction(element.alternatives);
        capturesByGroup.set(element, text.slice(0, MAX_GENERATED_LENGTH));
        return text;
      }
      default:
        return generateCharacter(element);
    }
  }

  return (seed, extraLength) => {
    chooseIndex = createIndexChooser(seed);
    remainingExtraLength = extraLength;
    capturesByGroup.clear();
    return generateDisjunction(pattern.alternatives);
  };
}

/** Returns a text within `bounds` that matches `source`, or null when the search finds none. */
export function generateMatchingText(source: string, bounds: LengthBounds = {}): string | null {
  const { minLength = 0, maxLength = Infinity } = bounds;
  const compiledPattern = compilePattern(source);
  const native = createNativeRegExp(source);
  const pattern = native.ok ? parsePattern(native.regExp) : null;
  if (!compiledPattern.ok || pattern === null || minLength > MAX_GENERATED_LENGTH) {
    return null;
  }
  const generateText = createTextGenerator(pattern);

  function isAcceptable(text: string): boolean {
    const length = countCodePoints(text);
    const hasLoneSurrogate = /[\ud800-\udfff]/u.test(text);
    const isWithinBounds = length >= minLength && length <= maxLength;
    return isWithinBounds && !hasLoneSurrogate && testPattern(compiledPattern, text) === true;
  }

  for (let seed = 0; seed < ATTEMPT_COUNT; seed++) {
    const shortText = generateText(seed, 0);
    const missingLength = Math.max(minLength - countCodePoints(shortText), 0);
    const padding = 'a'.repeat(missingLength);
    const text = [
      generateText(seed, missingLength),
      shortText + padding,
      padding + shortText,
      // A lookahead can require more characters than the elements do.
      generateText(seed, missingLength + seed),
    ].find(isAcceptable);
    if (text !== undefined) {
      return text;
    }
  }
  return null;
}
