import type { PayloadRow } from '../../../engine/payloadTree/types';
import type { TreeState } from '../../../store/state/payloadViewsSlice';

/** A new tree expands as much as fills a phone's screen. */
const INITIAL_ROW_COUNT = 14;

const EXPAND_ALL_ROW_COUNT = 1000;

export const INITIAL_TREE_STATE: TreeState = {
  expanded: INITIAL_ROW_COUNT,
  revealedPointer: null,
  revealId: 0,
  selection: null,
};

function listExpandedKeys({ expanded, revealedPointer }: TreeState, rows: PayloadRow[]): string[] {
  const isExplicit = typeof expanded !== 'number';
  if (isExplicit && revealedPointer === null) {
    return expanded;
  }
  const visibleKeys = rows.filter(row => row.isExpanded).map(row => row.key);
  return Array.from(new Set([...(isExplicit ? expanded : []), ...visibleKeys]));
}

/** Keeps `rows` expanded as they are, whatever is revealed or edited next. */
export function keepExpansion(state: TreeState, rows: PayloadRow[]): TreeState {
  return { ...state, expanded: listExpandedKeys(state, rows), revealedPointer: null };
}

export function selectRow(state: TreeState, rows: PayloadRow[], row: PayloadRow): TreeState {
  return { ...keepExpansion(state, rows), selection: { key: row.key, pointer: row.pointer } };
}

export function toggleRow(state: TreeState, rows: PayloadRow[], row: PayloadRow): TreeState {
  const otherKeys = listExpandedKeys(state, rows).filter(key => key !== row.key);
  const expanded = row.isExpanded ? otherKeys : [...otherKeys, row.key];
  return { ...selectRow(state, rows, row), expanded };
}

/** Selects a value and scrolls to it. What only the previous reveal expanded collapses again. */
export function revealValue(state: TreeState, pointer: string): TreeState {
  return {
    ...state,
    revealedPointer: pointer,
    revealId: state.revealId + 1,
    selection: { key: pointer, pointer },
  };
}

export function setAllExpanded(state: TreeState, isExpanded: boolean): TreeState {
  return { ...state, expanded: isExpanded ? EXPAND_ALL_ROW_COUNT : [], revealedPointer: null };
}
