import type { JsonType } from '../json/types';

export type ShapeType = JsonType | 'integer';

/** A summary of the values seen at one position. It is plain JSON data with fixed keys. */
export type Shape = {
  valueCount: number;
  objectCount: number;
  types: ShapeType[];
  properties: { name: string; shape: Shape }[];
  /** Set for a map-like object, which then has no `properties`. */
  mapValues: Shape | null;
  items: Shape | null;
  /** True when members and items are no longer recorded, because a limit was reached. */
  isOpaque: boolean;
};

/** An object with more distinct names than this is a map. */
export const MAX_PROPERTY_COUNT = 200;

export function createShape(): Shape {
  return {
    valueCount: 0,
    objectCount: 0,
    types: [],
    properties: [],
    mapValues: null,
    items: null,
    isOpaque: false,
  };
}

/** Counts `shape` and its descendants. */
export function countShapes(shape: Shape | null): number {
  if (shape === null) {
    return 0;
  }
  return shape.properties.reduce(
    (count, property) => count + countShapes(property.shape),
    1 + countShapes(shape.mapValues) + countShapes(shape.items),
  );
}

export function convertToOpaque(shape: Shape): void {
  shape.isOpaque = true;
  shape.properties = [];
  shape.mapValues = null;
  shape.items = null;
}

export function convertToMap(shape: Shape): void {
  shape.mapValues = shape.properties.reduce(
    (values, property) => mergeShapes(values, property.shape),
    shape.mapValues ?? createShape(),
  );
  shape.properties = [];
}

function mergeOptionalShapes(left: Shape | null, right: Shape | null): Shape | null {
  return left !== null && right !== null ? mergeShapes(left, right) : (left ?? right);
}

/** Returns a shape that describes the values of both. The arguments must not be used again. */
function mergeShapes(left: Shape, right: Shape): Shape {
  const shapesByName = new Map<string, Shape>();
  for (const { name, shape } of left.properties.concat(right.properties)) {
    const previousShape = shapesByName.get(name);
    shapesByName.set(name, previousShape ? mergeShapes(previousShape, shape) : shape);
  }
  const merged: Shape = {
    valueCount: left.valueCount + right.valueCount,
    objectCount: left.objectCount + right.objectCount,
    types: left.types.concat(right.types.filter(type => !left.types.includes(type))),
    properties: Array.from(shapesByName, ([name, shape]) => ({ name, shape })),
    mapValues: mergeOptionalShapes(left.mapValues, right.mapValues),
    items: mergeOptionalShapes(left.items, right.items),
    isOpaque: false,
  };
  if (left.isOpaque || right.isOpaque) {
    convertToOpaque(merged);
  } else if (merged.mapValues !== null || merged.properties.length > MAX_PROPERTY_COUNT) {
    convertToMap(merged);
  }
  return merged;
}
