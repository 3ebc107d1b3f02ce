import type { JsonValue } from '../../../json/types';
import type { ComparedSchema } from '../../../schema/comparison/createComparedSchema';
import { mapSides, type Sides } from '../../../schema/comparison/sides';
import { formatSchemaCount } from '../../../schema/formatSchemaValue';
import { capitalize } from '../../../text/capitalize';
import type { ChangeEntry, SchemaChange } from '../SchemaChange';
import { describeMapping } from './describeDiscriminator';
import { findValueNodes } from './findValueNodes';
import { quoteValue, type Wording } from './phrases';
import { ANY_VALUE, nameSchemaInSentence, UNNAMED_SCHEMA } from './summarizeSchema';

/** The name of each side's subschema. Null means that it is absent. */
type Names = Sides<string | null>;

/** Returns "added", "removed" or "changed". */
export function getEditVerb({ before, after }: ChangeEntry): string {
  if (before === undefined) {
    return 'added';
  }
  return after === undefined ? 'removed' : 'changed';
}

function isKnownName(name: string | null): name is string {
  return name !== null && name !== UNNAMED_SCHEMA && name !== ANY_VALUE;
}

function describeReplacement({ baseline, candidate }: Names): string {
  return isKnownName(baseline) && isKnownName(candidate) && baseline !== candidate
    ? `changed from ${baseline} to ${candidate}`
    : 'replaced';
}

/** Returns what happened to the values that a subschema applies to, without their noun. */
function describeRestriction(
  { baseline: before, candidate: after }: Sides<JsonValue | undefined>,
  names: Names,
): string {
  const formatTarget = (name: string | null): string => (isKnownName(name) ? ` to ${name}` : '');
  if (after === false) {
    return 'no longer allowed';
  }
  if (before === false) {
    return isKnownName(names.candidate) ? `now allowed, as ${names.candidate}` : 'now allowed';
  }
  if (before === undefined || before === true) {
    return `now restricted${formatTarget(names.candidate)}`;
  }
  return after === undefined || after === true
    ? `no longer restricted${formatTarget(names.baseline)}`
    : describeReplacement(names);
}

/** `subject` is empty when the row's field is the value itself. */
function describeChildren(subject: string, change: SchemaChange, names: Names): Wording {
  const { entry, subschemas } = change;
  // Where a closed object has no declaration, the schema `false` applies.
  const values = mapSides({ baseline: entry.before, candidate: entry.after }, (value, side) =>
    subschemas?.[side].schema === false ? false : value,
  );
  const isToggled = values.baseline === false || values.candidate === false;
  const text = describeRestriction(values, names);
  const noun = subject === '' && /^(changed|replaced)/.test(text) ? 'schema' : subject;
  return {
    message: capitalize(`${noun} ${text}`.trim()),
    condition: isToggled ? `with ${subject || 'this field'}` : undefined,
  };
}

function describeUnion(entry: ChangeEntry, names: Names): Wording {
  const { keyword, before, after } = entry;
  const branches = after ?? before;
  if (Array.isArray(branches)) {
    const modal = after === undefined ? 'No longer has to' : 'Must now';
    const quantifier = keyword === 'oneOf' ? 'exactly one' : 'one';
    const countText = formatSchemaCount(branches.length, 'alternative');
    const text = branches.length === 1 ? 'further rules' : `${quantifier} of ${countText}`;
    return { message: `${modal} match ${text}` };
  }
  if (before !== undefined && after !== undefined) {
    return { message: `Alternative ${describeReplacement(names)}` };
  }
  const name = names.candidate ?? names.baseline;
  if (!isKnownName(name)) {
    return { message: `Alternative ${getEditVerb(entry)}` };
  }
  return {
    message: after === undefined ? `Can no longer be ${name}` : `Can now be ${name}`,
    condition: `where it is ${name}`,
  };
}

function describeConjunct(entry: ChangeEntry, names: Names): Wording {
  const { before, after } = entry;
  if (before !== undefined && after !== undefined) {
    return { message: `Schema ${describeReplacement(names)}` };
  }
  const name = names.candidate ?? names.baseline;
  const text = isKnownName(name) ? name : 'further rules';
  return {
    message: after === undefined ? `No longer has to match ${text}` : `Must now match ${text}`,
  };
}

/** Words a subschema that is added, removed or replaced as a whole. */
export function describeSubschemaKeyword(
  change: SchemaChange,
  schemas: Sides<ComparedSchema>,
): Wording {
  const { entry } = change;
  const { keyword, key } = entry;
  const verb = getEditVerb(entry);
  const names = mapSides(
    findValueNodes(change, schemas),
    (node, side) => node && nameSchemaInSentence(schemas[side], node),
  );
  switch (keyword) {
    case 'schema':
    case 'properties':
      return describeChildren('', change, names);
    case 'additionalProperties':
    case 'unevaluatedProperties':
      return describeChildren('undeclared fields', change, names);
    case 'patternProperties':
      return describeChildren(`fields that match ${quoteValue(key)}`, change, names);
    case 'propertyNames':
      return describeChildren('field names', change, names);
    case 'items':
    case 'prefixItems':
      return describeChildren(key === null ? 'items' : `item ${Number(key) + 1}`, change, names);
    case 'additionalItems':
    case 'unevaluatedItems':
      return describeChildren('extra items', change, names);
    case 'anyOf':
    case 'oneOf':
      return describeUnion(entry, names);
    case 'allOf':
    case '$ref':
    case '$dynamicRef':
    case '$recursiveRef':
      return describeConjunct(entry, names);
    case 'mapping':
    case 'defaultMapping':
      return describeMapping(entry, names);
    case 'contains':
      return { message: `Rule for a required item ${verb}` };
    case 'not':
      return { message: `Exclusion ${verb}` };
    case 'if':
    case 'then':
    case 'else':
      return { message: `Conditional rule ${verb}` };
    case 'dependentSchemas':
    case 'dependencies':
      return { message: `Rule for when it is present ${verb}` };
    default:
      return { message: `Keyword ${quoteValue(keyword)} ${verb}` };
  }
}
