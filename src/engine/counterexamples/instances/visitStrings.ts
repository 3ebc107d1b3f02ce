import { getOrInsert } from '../../collections';
import { generateMatchingText } from '../../pattern/generateMatchingText';
import { CHECKED_FORMATS } from '../../schema/formats/checkedFormats';
import { listKeywordValues } from '../../schema/query/keywordValues';
import { getSizeRange } from './constraints';
import type { ResolvedGoal } from './Search';
import type { InstanceVisitor } from './types';

const GENERATED_CHARACTERS_PER_STEP = 100;
const STEPS_PER_PATTERN = 100;
const SAMPLE_TEXTS = ['other', 'A', '0', '-', ' ', '', 'A longer text, with 2 parts!', '('];
const SUBSTITUTE_CHARACTERS = Array.from('abcdefxyzABCDEFXYZ0123456789-_./: ');

/** A payload that follows its format is easier to read and to reuse, even if that is unchecked. */
function listFormatSamples({ nodes }: ResolvedGoal): string[] {
  return listKeywordValues(nodes, 'format').flatMap(name => {
    const format = CHECKED_FORMATS.get(name);
    return format?.instanceType === 'string' ? format.samples : [];
  });
}

export function findMatchingText(
  { search }: ResolvedGoal,
  pattern: string,
  minLength = 0,
  maxLength = Infinity,
): string | null {
  return getOrInsert(search.textsByPattern, `${minLength} ${maxLength} ${pattern}`, () => {
    search.spendSteps(STEPS_PER_PATTERN + minLength / 10);
    return generateMatchingText(pattern, { minLength, maxLength });
  });
}

/** Lists the texts that differ from `text` in its last or its first character. */
export function listSubstitutions(text: string): string[] {
  const characters = Array.from(text);
  const prefix = characters.slice(0, -1).join('');
  const suffix = characters.slice(1).join('');
  const texts = SUBSTITUTE_CHARACTERS.map(character => prefix + character).concat(
    SUBSTITUTE_CHARACTERS.map(character => character + suffix),
  );
  return Array.from(new Set(texts));
}

/** A pattern gives one text for each length, so other texts of that length are substitutions. */
function visitSubstitution(
  { search, goal }: ResolvedGoal,
  text: string,
  visit: InstanceVisitor,
): boolean {
  const { constraints, violated, variant = 0 } = goal;
  search.spendSteps(text.length);
  const texts = listSubstitutions(text).filter(
    other =>
      search.passesConstraints(constraints, other) &&
      !(violated && search.passesConstraint(violated, other)),
  );
  return texts.length > 0 && visit(texts[variant % texts.length]);
}

export function visitStrings(resolved: ResolvedGoal, visit: InstanceVisitor): boolean {
  const [minLength, maxLength] = getSizeRange(resolved, 'minLength', 'maxLength');
  const patterns = listKeywordValues(resolved.nodes, 'pattern') as string[];
  const formatSamples = listFormatSamples(resolved);
  const { seed, variant = 0 } = resolved.goal;

  function visitFittedText(text: string): boolean {
    resolved.search.spendSteps(Math.max(minLength, text.length) / GENERATED_CHARACTERS_PER_STEP);
    const characters = Array.from(text).slice(0, maxLength);
    const padding = 'x'.repeat(Math.max(minLength - characters.length, 0));
    return visit(characters.join('') + padding);
  }

  function visitMatchingText(pattern: string, extraLength: number): boolean {
    const text = findMatchingText(resolved, pattern, minLength + extraLength, maxLength);
    return text !== null && visit(text);
  }

  function visitSubstitutedText(text: string): boolean {
    const matchingText =
      patterns.length === 0
        ? text
        : findMatchingText(resolved, patterns[0], Math.max(minLength, 1), maxLength);
    return matchingText !== null && visitSubstitution(resolved, matchingText, visit);
  }

  const preferredText = typeof seed === 'string' ? seed : (formatSamples[0] ?? 'text');
  return (
    minLength <= maxLength &&
    (visitFittedText(variant === 0 ? preferredText : variant.toString(36) + preferredText) ||
      [variant + 1, 0, variant + 8, variant + 40].some(extraLength =>
        patterns.some(pattern => visitMatchingText(pattern, extraLength)),
      ) ||
      formatSamples.concat(SAMPLE_TEXTS).some(visitFittedText) ||
      visitSubstitutedText(preferredText))
  );
}
