import { hasSameLetters, isRespelling } from '../../text/isRespelling';
import type { SourceMember, TargetMember } from './types';

export const SIMILARITY = { none: 0, sharedWord: 1, substring: 2, respelling: 3 };

const MIN_CONTAINED_LENGTH = 3;

/** Names that start with one of these words hold the part of a text that comes first. */
const LEADING_WORDS = ['first', 'given', 'start', 'from'];

function listWords(name: string): string[] {
  return name
    .replace(/([a-z\d])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[-_. ]+/);
}

/** Two declared names that differ by a letter are two members, such as `scaleX` and `scaleY`. */
export function isRespelledAs(source: SourceMember, target: TargetMember): boolean {
  return source.isDeclared
    ? hasSameLetters(source.name, target.name)
    : isRespelling(source.name, target.name);
}

/** Returns one of `SIMILARITY`. Anything less than a respelling only selects and orders choices. */
export function measureSimilarity(left: string, right: string): number {
  if (isRespelling(left, right)) {
    return SIMILARITY.respelling;
  }
  const [shorter, longer] = [left, right]
    .map(name => listWords(name).join(''))
    .sort((first, second) => first.length - second.length);
  if (shorter.length >= MIN_CONTAINED_LENGTH && longer.includes(shorter)) {
    return SIMILARITY.substring;
  }
  return listWords(left).some(word => listWords(right).includes(word))
    ? SIMILARITY.sharedWord
    : SIMILARITY.none;
}

/** Lists the sets of two or three `members` that could be the parts of one text, each in order. */
export function listPartGroups<Member extends { name: string }>(members: Member[]): Member[][] {
  const isLeading = ({ name }: Member): boolean => LEADING_WORDS.includes(listWords(name)[0]);
  const ordered = members.filter(isLeading).concat(members.filter(member => !isLeading(member)));
  const words = new Set(ordered.flatMap(({ name }) => listWords(name)));
  const groups = Array.from(words, word =>
    ordered.filter(({ name }) => listWords(name).includes(word)),
  );
  const groupsByNames = new Map(
    [...groups, ordered].map(group => [JSON.stringify(group.map(({ name }) => name)), group]),
  );
  return Array.from(groupsByNames.values()).filter(({ length }) => length === 2 || length === 3);
}
