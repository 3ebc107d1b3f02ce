import { isRespelling } from '../../../text/isRespelling';

const MIN_CONTAINED_LENGTH = 3;

/** Names that start with one of these words hold the part of a text that comes first. */
const LEADING_WORDS = ['first', 'given', 'start', 'from'];

function listWords(name: string): string[] {
  return name
    .replace(/([a-z\d])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[-_. ]+/);
}

/** From 0 for unrelated names to 3 for a respelling. It only orders choices, and decides nothing. */
export function measureSimilarity(left: string, right: string): number {
  if (isRespelling(left, right)) {
    return 3;
  }
  const [shorter, longer] = [left, right]
    .map(name => listWords(name).join(''))
    .sort((first, second) => first.length - second.length);
  if (shorter.length >= MIN_CONTAINED_LENGTH && longer.includes(shorter)) {
    return 2;
  }
  return listWords(left).some(word => listWords(right).includes(word)) ? 1 : 0;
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
