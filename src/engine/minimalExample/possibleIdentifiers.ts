import type { LoadedSide } from '../api/loadSide';
import { SIDES, type Sides } from '../schema/comparison/sides';
import { listDeclaredNames } from '../schema/query/keywordValues';
import { isPlainWord } from '../text/isPlainWord';

/** As in `$schema`, `@type` and `+1`. */
const NAME_PREFIX = /^[$@+-]/;

/**
 * True for a declared name that can be an ID or an address. A schema that was inferred from payloads
 * declares the keys of their small maps.
 */
export function isPossibleIdentifier(name: string): boolean {
  const word = name.replace(NAME_PREFIX, '');
  return word.length > 1 && !isPlainWord(word);
}

/** Leaves out API descriptions, which the app never infers. */
export function listPossibleIdentifiers(sides: Sides<LoadedSide>): string[] {
  const names = SIDES.map(side => sides[side]).flatMap(loaded =>
    loaded.kind === 'schema' && loaded.document !== null ? listDeclaredNames(loaded.document) : [],
  );
  return Array.from(new Set(names)).filter(isPossibleIdentifier);
}
