import type { JsonValue } from '../../json/types';
import { compareCombinator } from '../comparison/compareCombinators';
import { compareReplacedUnion } from '../comparison/compareMappings';
import { NEGATIVE } from '../comparison/effects';
import { mapSides } from '../comparison/sides';
import type { PairBuilder } from '../comparison/types';
import { getSlotNode } from '../comparison/views';
import { formatSchemaValue } from '../formatSchemaValue';
import { DISCRIMINATOR_KEYWORDS } from '../query/mappings';
import { createUnion } from '../unions/createUnion';
import { formatBranches } from '../unions/formatBranches';
import { deferToMapping } from './discriminator';
import type { Keyword } from './Keyword';
import { SCHEMA, SCHEMA_ARRAY } from './valueForms';

/** Requires the instance to pass every subschema (Core 2020-12, 10.2.1.1). */
export const ALL_OF: Keyword<JsonValue[]> = {
  role: 'inPlace',
  valueForm: SCHEMA_ARRAY,
  isInSubset: true,
  siblings: [],
  isConjunction: true,
  compile: (schemas, context) => {
    const subschemas = schemas.map((_, index) => context.getSubschema('allOf', index));
    return {
      isValid: instance => {
        for (let index = 0; index < subschemas.length; index++) {
          if (!subschemas[index].isValid(instance)) {
            return false;
          }
        }
        return true;
      },
      reportErrors: (instance, reporter) => {
        for (let index = 0; index < subschemas.length; index++) {
          reporter.checkInPlace(subschemas[index], instance);
        }
      },
      listAppliedSubschemas: () => subschemas,
    };
  },
  compare: compareCombinator,
};

function compareUnion(builder: PairBuilder, keyword: string): void {
  compareCombinator(builder, keyword);
  compareReplacedUnion(builder, keyword);
}

/** Requires the instance to pass at least one subschema (Core 2020-12, 10.2.1.2). */
export const ANY_OF: Keyword<JsonValue[]> = {
  role: 'inPlace',
  valueForm: SCHEMA_ARRAY,
  isInSubset: true,
  siblings: DISCRIMINATOR_KEYWORDS,
  compile: (schemas, context) => {
    const union = createUnion('anyOf', schemas, context);
    return deferToMapping(context, {
      isValid: instance => union.countMatches(instance, 1) === 1,
      reportErrors: (instance, reporter, isKnownToFail) => {
        if (isKnownToFail || union.countMatches(instance, 1) === 0) {
          union.reportMismatch(instance, reporter);
        }
      },
      listAppliedSubschemas: union.listAppliedBranches,
    });
  },
  compare: compareUnion,
};

/** Requires the instance to pass exactly one subschema (Core 2020-12, 10.2.1.3). */
export const ONE_OF: Keyword<JsonValue[]> = {
  role: 'inPlace',
  valueForm: SCHEMA_ARRAY,
  isInSubset: true,
  siblings: DISCRIMINATOR_KEYWORDS,
  compile: (schemas, context) => {
    const union = createUnion('oneOf', schemas, context);
    return deferToMapping(context, {
      isValid: instance => union.countMatches(instance, 2) === 1,
      reportErrors: (instance, reporter, isKnownToFail) => {
        const hasNoMatch = isKnownToFail && union.listPossibleBranches(instance).length <= 1;
        const matchCount = hasNoMatch ? 0 : union.countMatches(instance, 2);
        if (matchCount === 0) {
          union.reportMismatch(instance, reporter);
        } else if (matchCount > 1) {
          const matches = formatBranches(union.branches, union.listAppliedBranches(instance));
          reporter.addError(
            `must match exactly one branch of oneOf, but matches branches ${matches}`,
          );
        }
      },
      listAppliedSubschemas: union.listAppliedBranches,
    });
  },
  compare: compareUnion,
};

/** Requires the instance to fail the subschema (Core 2020-12, 10.2.1.4). */
export const NOT: Keyword = {
  role: 'inPlace',
  // The message quotes the whole value.
  valueForm: { ...SCHEMA, isComparedWhole: true },
  isInSubset: true,
  siblings: [],
  compile: (schema, context) => {
    const subschema = context.getSubschema('not');
    return {
      isValid: instance => !subschema.isValid(instance),
      formatMessage: () => `must not match ${formatSchemaValue(schema)}`,
    };
  },
  compare: builder => {
    const slots = builder.getSlots('not');
    const nodes = mapSides(slots, (slot, side) => getSlotNode(builder.views[side], slot, false));
    builder.addEdge({ slots, nodes, selector: { kind: 'self' }, getPolarity: () => NEGATIVE });
  },
};
