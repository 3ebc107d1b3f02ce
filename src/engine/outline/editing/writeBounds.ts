import { parseNumber } from '../../json/numbers/numbers';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { ALL_TYPES } from '../../schema/typeMasks';
import type { SchemaEntry } from '../entries/OutlineEntry';
import {
  BOUND_KEYWORDS,
  BOUND_SIDES,
  findBounds,
  isTighter,
  listMeasures,
  type Bound,
  type BoundSide,
  type Measure,
} from '../findBounds';
import { areBoundsEqual } from './compareSettings';
import { listBoundTargets, listHolders } from './editTargets';
import type { SchemaWriter } from './SchemaWriter';
import { hasBooleanExclusiveBounds } from './spelling';
import type { BoundSettings } from './types';

function setBound(
  writer: SchemaWriter,
  node: SchemaNode,
  [inclusiveKeyword, exclusiveKeyword]: string[],
  bound: Bound | null,
): void {
  const isBoolean = hasBooleanExclusiveBounds(node);
  const hasInclusiveKeyword = bound !== null && (isBoolean || !bound.isExclusive);
  writer.setKeyword(node, inclusiveKeyword, hasInclusiveKeyword ? bound.limit : undefined);
  if (exclusiveKeyword === undefined) {
    return;
  }
  if (bound?.isExclusive) {
    writer.setKeyword(node, exclusiveKeyword, isBoolean || bound.limit);
  } else if (bound === null || writer.getKeyword(node, exclusiveKeyword) !== false) {
    writer.setKeyword(node, exclusiveKeyword, undefined);
  }
}

/** The nearest schema with the keyword gets the bound, and the others only if they contradict it. */
function writeBound(
  writer: SchemaWriter,
  entry: SchemaEntry,
  measure: Measure,
  side: BoundSide,
  bound: Bound | null,
): void {
  const keywords = BOUND_KEYWORDS[measure][side];
  const targets = listBoundTargets(entry, measure);
  const [nearest = targets[0], ...others] = listHolders(targets, keywords);
  const contradicting = others.filter(node => {
    const ownBound = findBounds([node], measure)[side];
    return bound === null || (ownBound !== null && isTighter(ownBound, bound, side));
  });
  [nearest, ...contradicting].forEach(node => setBound(writer, node, keywords, bound));
}

export function writeBounds(
  writer: SchemaWriter,
  entry: SchemaEntry,
  oldBounds: BoundSettings,
  bounds: BoundSettings,
): void {
  for (const measure of listMeasures(ALL_TYPES)) {
    for (const side of BOUND_SIDES) {
      const setting = bounds[measure][side];
      if (!areBoundsEqual(oldBounds[measure][side], setting)) {
        const bound = setting && { ...setting, limit: parseNumber(setting.limitText) };
        writeBound(writer, entry, measure, side, bound);
      }
    }
  }
}
