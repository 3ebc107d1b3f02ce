import { getNodePointer } from '../../schema/document/SchemaNode';
import { findEntry } from '../entries/listChildren';
import type { Outline } from '../getOutline';
import { createReveal } from '../rows/createReveal';
import { describeEntry } from '../rows/describeEntry';
import { formatEntryPath } from '../words/formatEntryPath';
import { listRequiringParts } from './editTargets';
import { findSharedDefinitions } from './findSharedDefinitions';
import { listActions } from './listActions';
import { readSettings } from './readSettings';
import { findNullableKeyword } from './spelling';
import type { EntryDetails } from './types';

/** Returns null unless `key` leads to an entry that stands for a value. */
export function readEntryDetails(outline: Outline, key: string): EntryDetails | null {
  const entry = findEntry(outline.top, key);
  if (entry === null || entry.kind === 'group') {
    return null;
  }
  const [node] = entry.nodes.concat(listRequiringParts(entry));
  const actions = listActions(entry);
  return {
    ...describeEntry(outline, entry),
    path: formatEntryPath(entry),
    pointer: node ? getNodePointer(node) : (entry.holder?.pointer ?? ''),
    reveal: createReveal(entry),
    settings: readSettings(entry),
    actions,
    allowsSeveralTypes: findNullableKeyword(node ?? entry.document.root) === null,
    sharedDefinitions: findSharedDefinitions(outline, entry, actions),
  };
}
