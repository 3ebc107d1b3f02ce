import { isJsonNumber } from '../../json/numbers/numbers';
import type { ConvertedNode } from '../document/keywordSyntax';
import { replaceKeywords } from './replaceKeywords';

/** In draft-04 and before OpenAPI 3.1, `exclusiveMinimum` is a boolean that modifies `minimum`. */
export function convertExclusiveBound(node: ConvertedNode, keyword: string): void {
  const inclusiveKeyword = keyword === 'exclusiveMinimum' ? 'minimum' : 'maximum';
  const [limit, isExclusive] = [node.schema[inclusiveKeyword], node.schema[keyword]];
  if (isExclusive === false) {
    replaceKeywords(node, { [keyword]: undefined });
  } else if (isExclusive === true && isJsonNumber(limit)) {
    replaceKeywords(node, { [keyword]: limit, [inclusiveKeyword]: undefined });
  }
}
