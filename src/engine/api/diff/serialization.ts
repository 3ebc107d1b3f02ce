import { isJsonObject } from '../../json/values/isJsonObject';
import type { OpenApiVersion } from '../../schema/types';
import { normalizeMediaType } from '../mediaTypes';
import type { Parameter } from '../types';
import type { ValueShape } from './schemaObjects';

export const EXPLODED_FORM = 'form, exploded';

const STYLES_BY_COLLECTION_FORMAT = new Map([
  ['multi', EXPLODED_FORM],
  ['ssv', 'spaceDelimited'],
  ['pipes', 'pipeDelimited'],
  ['tsv', 'tabDelimited'],
]);

/** The other styles write a single value in the same way. */
const PREFIXING_STYLES = ['label', 'matrix'];

function getDefaultStyle({ location }: Parameter): string {
  return location === 'path' || location === 'header' ? 'simple' : 'form';
}

/** Names how a value of `shape` is written. Parameters with equal names are equal on the wire. */
export function getSerialization(
  parameter: Parameter,
  version: OpenApiVersion,
  shape: ValueShape,
): string {
  const { content, collectionFormat, style: declaredStyle, explode } = parameter.value;
  const defaultStyle = getDefaultStyle(parameter);
  if (isJsonObject(content)) {
    return Object.keys(content).map(normalizeMediaType).join(', ');
  }
  const style = typeof declaredStyle === 'string' ? declaredStyle : defaultStyle;
  if (shape === 'scalar') {
    return PREFIXING_STYLES.includes(style) ? style : defaultStyle;
  }
  if (version === '2.0') {
    return STYLES_BY_COLLECTION_FORMAT.get(String(collectionFormat)) ?? defaultStyle;
  }
  const isExploded = (explode ?? (style === 'form' || style === 'cookie')) === true;
  if (!isExploded || style === 'deepObject' || (style === 'simple' && shape === 'array')) {
    return style;
  }
  // An exploded value has no delimiter.
  return style.endsWith('Delimited') ? EXPLODED_FORM : `${style}, exploded`;
}
