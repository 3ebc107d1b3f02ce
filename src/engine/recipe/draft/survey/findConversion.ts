import { parseJson } from '../../../json/parsing/parseJson';
import type { SchemaNode } from '../../../schema/document/SchemaNode';
import type { Validator } from '../../../schema/evaluation/createValidator';
import type { ValidationError } from '../../../schema/evaluation/types';
import { listPossibleSchemas } from '../../../schema/query/inPlaceSchemas';
import { listKeywordValues, UNION_KEYWORDS } from '../../../schema/query/keywordValues';
import { convertValue } from '../../convertValue';
import type { ConversionTarget, ValueText } from '../../types';

/** Another type would only evade any other keyword: `"0"` passes `exclusiveMinimum: 0`. */
export const TYPE_KEYWORDS = ['type', 'enum', 'const', ...UNION_KEYWORDS];

const SCALAR_TYPES: ConversionTarget[] = ['string', 'number', 'integer', 'boolean'];

/** Returns null unless `nodes` allow exactly one scalar type, and otherwise at most null. */
export function findOnlyScalarType(nodes: SchemaNode[]): ConversionTarget | null {
  const typeNames = new Set(listKeywordValues(nodes, 'type').flat());
  typeNames.delete('null');
  return SCALAR_TYPES.find(name => typeNames.size === 1 && typeNames.has(name)) ?? null;
}

/** A value in a new array has to be of the type of the items, too. */
function isTypeError({ instancePointer, keyword }: ValidationError): boolean {
  return (instancePointer === '' || instancePointer === '/0') && TYPE_KEYWORDS.includes(keyword);
}

/** Returns the first lossless conversion that gives `valueText` a type that `nodes` allow. */
export function findConversion(
  validator: Validator,
  nodes: SchemaNode[],
  valueText: ValueText,
): ConversionTarget | null {
  const possibleNodes = listPossibleSchemas(validator.compiler.document, nodes);
  const typeNames = listKeywordValues(possibleNodes, 'type').flat();
  const numberTarget =
    typeNames.includes('integer') && !typeNames.includes('number') ? 'integer' : 'number';
  const targets: ConversionTarget[] = [numberTarget, 'boolean', 'string', 'single', 'array'];
  const target = targets.find(candidate => {
    const change = convertValue(valueText, candidate);
    const parsed = change.kind === 'changed' ? parseJson(change.valueText) : null;
    return (
      parsed?.ok &&
      nodes.every(node => !validator.findErrors(parsed.value, node).errors.some(isTypeError))
    );
  });
  return target ?? null;
}
