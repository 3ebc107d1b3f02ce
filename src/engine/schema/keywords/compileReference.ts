import { getDynamicAnchorName } from '../document/getDynamicAnchorName';
import type { Assertion, KeywordContext } from '../evaluation/types';
import { applyInPlace } from './applyInPlace';

/** Applies the target of `$ref` or `$dynamicRef` (Core 2020-12, 8.2.3). */
export function compileReference(
  reference: string,
  context: KeywordContext,
  keyword: string,
): Assertion {
  const target = context.document.resolveReference(context.node, reference);
  if (target === null) {
    throw new Error(`reference was not checked before compilation: ${reference}`);
  }
  const anchorName = keyword === '$dynamicRef' ? getDynamicAnchorName(reference, target) : null;
  const dynamicTarget = anchorName === null ? undefined : context.findDynamicAnchor(anchorName);
  const subschema = context.getSubschemaAt(dynamicTarget ?? target);
  return { ...applyInPlace(() => subschema), isValid: instance => subschema.isValid(instance) };
}
