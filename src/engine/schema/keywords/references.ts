import { compareReferences } from '../comparison/compareReferences';
import { getDynamicAnchorName, isDynamicReference } from '../document/getDynamicAnchorName';
import { applyInPlace } from './assertionBuilders';
import type { Keyword } from './Keyword';
import { STRING } from './valueForms';

/** Applies the target, which the dynamic scope can replace (Core 2020-12, 8.2.3.2). */
export const DYNAMIC_REF: Keyword<string> = {
  role: 'inPlace',
  valueForm: { ...STRING, isReference: true },
  isInSubset: false,
  siblings: [],
  compile: (reference, context, keyword) => {
    const target = context.document.resolveReference(context.node, reference);
    if (target === null) {
      throw new Error(`reference was not checked before compilation: ${reference}`);
    }
    const anchorName = isDynamicReference(keyword) ? getDynamicAnchorName(reference, target) : null;
    const dynamicTarget = anchorName === null ? undefined : context.findDynamicAnchor(anchorName);
    const subschema = context.getSubschemaAt(dynamicTarget ?? target);
    return { ...applyInPlace(() => subschema), isValid: instance => subschema.isValid(instance) };
  },
  compare: compareReferences,
};

/** Applies the target (Core 2020-12, 8.2.3.1). */
export const REF: Keyword<string> = {
  ...DYNAMIC_REF,
  isInSubset: true,
  findSubsetProblem: reference =>
    reference === '#' || reference.startsWith('#/')
      ? null
      : 'The strict subset allows only local references, which start with #/',
};

/** The `$dynamicRef` of 2019-09, whose one anchor has the empty name (Core 2019-09, 8.2.4.2). */
export const RECURSIVE_REF: Keyword<string> = {
  ...DYNAMIC_REF,
  valueForm: {
    accepts: (value): value is string => value === '#',
    reason: 'Must be "#"',
    isReference: true,
  },
};
