import type { JsonObject, JsonValue } from '../../json/types';
import { compareAllowedValues } from '../comparison/compareValues';
import { mapSides, mergeNames } from '../comparison/sides';
import type { KeywordSlot, PairBuilder, SchemaView } from '../comparison/types';
import { getSlot, listViewKeys } from '../comparison/views';
import type { Assertion } from '../evaluation/types';
import { formatSchemaValue } from '../formatSchemaValue';
import { applyInPlace, conjoinAssertions } from './assertionBuilders';
import type { Keyword } from './Keyword';
import { requireMembers } from './required';
import { NAMES_MAP, SCHEMA_MAP, SCHEMA_OR_NAMES_MAP } from './valueForms';

const DEPENDENCY_KEYWORDS = ['dependencies', 'dependentRequired', 'dependentSchemas'];

function requireDependents(name: string, dependentNames: string[]): Assertion<JsonObject> {
  const required = requireMembers(dependentNames, ` because it has ${formatSchemaValue(name)}`);
  return {
    isValid: instance => !Object.hasOwn(instance, name) || required.isValid(instance),
    reportErrors: (instance, reporter) => {
      if (Object.hasOwn(instance, name)) {
        required.reportErrors?.(instance, reporter);
      }
    },
  };
}

/** Draft-07's `dependencies` holds both the name lists and the schemas of its two successors. */
function getDependencySlot(
  view: SchemaView,
  keyword: 'dependentRequired' | 'dependentSchemas',
  name: string,
): KeywordSlot {
  const slot = getSlot(view, 'dependencies' in view.owners ? 'dependencies' : keyword, name);
  const hasExpectedForm = Array.isArray(slot.value) === (keyword === 'dependentRequired');
  return hasExpectedForm ? slot : { ...slot, value: undefined };
}

function compareDependencies(builder: PairBuilder): void {
  const { views } = builder;
  const names = mapSides(views, view =>
    DEPENDENCY_KEYWORDS.flatMap(keyword => listViewKeys(view, keyword)),
  );
  mergeNames(names).forEach(name => {
    const listSlots = mapSides(views, view => getDependencySlot(view, 'dependentRequired', name));
    const lists = mapSides(listSlots, slot => (slot.value ?? []) as JsonValue[]);
    // A longer list of required names tightens, so the sides are swapped.
    builder.addChange(listSlots, compareAllowedValues(lists.candidate, lists.baseline), name);

    const slots = mapSides(views, view => getDependencySlot(view, 'dependentSchemas', name));
    builder.addEdge({ slots, selector: { kind: 'dependent', name }, isInPlace: true });
  });
}

/**
 * When a member is present, requires other members or applies a subschema. It serves draft-07's
 * `dependencies` and its two successors (Validation 2020-12, 6.5.4; Core 2020-12, 10.2.2.4).
 */
export const DEPENDENCIES: Keyword<JsonObject> = {
  role: 'inPlace',
  valueForm: SCHEMA_OR_NAMES_MAP,
  isInSubset: false,
  siblings: DEPENDENCY_KEYWORDS,
  instanceType: 'object',
  holdsPropertyNames: true,
  compile: (dependencies, context, keyword): Assertion<JsonObject> => {
    const parts = Object.entries(dependencies).map(([name, dependency]) => {
      if (Array.isArray(dependency)) {
        return requireDependents(name, dependency as string[]);
      }
      const subschema = context.getSubschema(keyword, name);
      return applyInPlace<JsonObject>(instance =>
        Object.hasOwn(instance, name) ? subschema : undefined,
      );
    });
    return conjoinAssertions(parts);
  },
  compare: compareDependencies,
};

export const DEPENDENT_REQUIRED: Keyword = {
  ...DEPENDENCIES,
  role: 'assertion',
  valueForm: NAMES_MAP,
};

export const DEPENDENT_SCHEMAS: Keyword = { ...DEPENDENCIES, valueForm: SCHEMA_MAP };
