import { getOrInsert } from '../collections';
import { isIntegerNumber } from '../json/numbers/numbers';
import { parseJson } from '../json/parsing/parseJson';
import type { JsonNumber, JsonObject, JsonValue } from '../json/types';
import { getJsonType } from '../json/values/getJsonType';
import {
  convertToMap,
  convertToOpaque,
  countShapes,
  createShape,
  MAX_PROPERTY_COUNT,
  type Shape,
} from './shape';

/** Plain JSON data, so it can cross the worker boundary. `valueCount` counts the payloads. */
export type InferenceState = Shape;

/** Each level of a payload takes up to two levels of the schema. */
export const MAX_SHAPE_DEPTH = 32;
const MAX_SHAPE_COUNT = 20_000;
/** A longer member name is data, so its object is a map. */
const MAX_NAME_LENGTH = 256;

export function createInferenceState(): InferenceState {
  return createShape();
}

/** Returns a state that also covers `payloadTexts`. A text that does not parse is skipped. */
export function addPayloadsToInference(
  state: InferenceState,
  payloadTexts: string[],
): InferenceState {
  const root: Shape = JSON.parse(JSON.stringify(state));
  const propertyIndexes = new WeakMap<Shape['properties'], Map<string, Shape>>();
  let shapeCount = countShapes(root);

  function convertShape(shape: Shape, convert: (shape: Shape) => void): void {
    shapeCount -= countShapes(shape);
    convert(shape);
    shapeCount += countShapes(shape);
  }

  /** At the size limit, `parent` becomes opaque and gets no child. */
  function createChild(parent: Shape): Shape | null {
    if (shapeCount >= MAX_SHAPE_COUNT) {
      convertShape(parent, convertToOpaque);
      return null;
    }
    shapeCount++;
    return createShape();
  }

  function getPropertyIndex({ properties }: Shape): Map<string, Shape> {
    return getOrInsert(
      propertyIndexes,
      properties,
      () => new Map(properties.map(({ name, shape }) => [name, shape])),
    );
  }

  function addProperty(parent: Shape, name: string): Shape | null {
    if (parent.properties.length >= MAX_PROPERTY_COUNT || name.length > MAX_NAME_LENGTH) {
      convertShape(parent, convertToMap);
      return parent.mapValues;
    }
    const shape = createChild(parent);
    if (shape !== null) {
      getPropertyIndex(parent).set(name, shape);
      parent.properties.push({ name, shape });
    }
    return shape;
  }

  function addMembers(shape: Shape, object: JsonObject, depth: number): void {
    const propertyIndex = getPropertyIndex(shape);
    for (const name in object) {
      const child = shape.mapValues ?? propertyIndex.get(name) ?? addProperty(shape, name);
      if (child === null) {
        return;
      }
      addValue(child, object[name], depth + 1);
    }
  }

  function addItems(shape: Shape, items: JsonValue[], depth: number): void {
    const child = items.length > 0 ? (shape.items ??= createChild(shape)) : null;
    for (let index = 0; child !== null && index < items.length; index++) {
      addValue(child, items[index], depth + 1);
    }
  }

  function addValue(shape: Shape, value: JsonValue, depth: number): void {
    const jsonType = getJsonType(value);
    const isInteger = jsonType === 'number' && isIntegerNumber(value as JsonNumber);
    const type = isInteger ? 'integer' : jsonType;
    shape.valueCount++;
    if (shape.types.indexOf(type) === -1) {
      shape.types.push(type);
    }
    if (shape.isOpaque || depth === MAX_SHAPE_DEPTH) {
      shape.isOpaque = true;
    } else if (type === 'object') {
      shape.objectCount++;
      addMembers(shape, value as JsonObject, depth);
    } else if (type === 'array') {
      addItems(shape, value as JsonValue[], depth);
    }
  }

  for (const text of payloadTexts) {
    const result = parseJson(text);
    if (result.ok) {
      addValue(root, result.value, 0);
    }
  }
  return root;
}
