import { listChildren } from '../entries/listChildren';
import { listLineage, type OutlineEntry } from '../entries/OutlineEntry';
import { CHILD_PAGE_SIZE, type Expansion, type OutlineGroupName } from './types';

/** What a request needs for the row at `key` to be listed. */
export type OutlineReveal = {
  key: string;
  expansions: Expansion[];
  groupName: OutlineGroupName | null;
};

function getGroupName(entry: OutlineEntry): OutlineGroupName {
  if (entry.kind !== 'group') {
    return 'components';
  }
  return entry.operation?.kind === 'webhook' ? 'webhooks' : 'operations';
}

export function createReveal(entry: OutlineEntry): OutlineReveal {
  const [top, ...descendants] = listLineage(entry).reverse();
  const expansions = descendants.map((child, depth) => {
    const parent = depth === 0 ? top : descendants[depth - 1];
    const pageCount = Math.floor(listChildren(parent).indexOf(child) / CHILD_PAGE_SIZE) + 1;
    return { key: parent.key, childCount: pageCount * CHILD_PAGE_SIZE };
  });
  const isApi = top.kind === 'group' && descendants.length > 0;
  return { key: entry.key, expansions, groupName: isApi ? getGroupName(descendants[0]) : null };
}
