import { listReachable } from '../../collections';
import type { SchemaPairNode } from '../../schema/comparison/types';
import { describeSchemas } from '../../schema/query/describeSchemas';
import { listKeywordValues } from '../../schema/query/keywordValues';
import { getTypeMask, TYPE_MASKS } from '../../schema/typeMasks';
import type { MessageRole } from '../../schema/types';
import type { RowSource } from '../rows/listSchemaRows';
import type { DiffRow } from '../rows/types';
import { isInPlaceSelector } from '../selectors';
import type { DiffEntry } from '../types';
import type { SiteGroup } from './compareSites';
import type { SiteUse } from './createUseLister';

/** The part of one class of messages that a row stands for. */
export type GroupSource = RowSource & { group: SiteGroup };

const SCALAR_TYPES = TYPE_MASKS.string | TYPE_MASKS.number | TYPE_MASKS.boolean;

/** Each can reject the text of a number or a boolean. */
const RESTRICTING_KEYWORDS = [
  'pattern',
  'minLength',
  'maxLength',
  'format',
  'enum',
  'const',
  'anyOf',
  'oneOf',
  'not',
  'if',
];

/** True when the receiver takes a string wherever the sender has a number or a boolean. */
function isReadAsString({ keyword, before, after }: DiffEntry, role: MessageRole): boolean {
  if (keyword !== 'type') {
    return false;
  }
  const [sent, received] = role === 'incoming' ? [before, after] : [after, before];
  const receivedTypes = getTypeMask(received);
  const unexpectedTypes = getTypeMask(sent) & ~(receivedTypes | SCALAR_TYPES);
  return (receivedTypes & TYPE_MASKS.string) !== 0 && unexpectedTypes === 0;
}

function changesOnlyTextType({ group, entryIndexes }: GroupSource): boolean {
  const { role, comparison } = group;
  return (
    entryIndexes.length > 0 &&
    entryIndexes.every(index => isReadAsString(comparison.diff.entries[index], role))
  );
}

/** A part of a multipart body that has members of its own is JSON. */
function isSentAsText({ site, path }: SiteUse): boolean {
  return site.isText && (site.mediaTypes?.candidate !== 'multipart/form-data' || path.depth <= 1);
}

/** Lists the pairs of `source`, and those that apply them to the same value, as `allOf` does. */
function listPairsOfValue({ group, pairs }: GroupSource): SchemaPairNode[] {
  const incomingEdges = group.getIncomingEdges();
  return listReachable(pairs, pair =>
    (incomingEdges.get(pair) ?? [])
      .filter(({ edge }) => isInPlaceSelector(edge.selector))
      .map(({ source }) => source),
  );
}

/** A rule for strings can lack a row of its own when only one side allows a string. */
function restrictsString(source: GroupSource): boolean {
  const { role, comparison } = source.group;
  const receivingSide = role === 'incoming' ? 'candidate' : 'baseline';
  const { document } = comparison.graph.schemas[receivingSide];
  const nodes = listPairsOfValue(source).map(pair => pair.nodes[receivingSide]);
  const { conjuncts } = describeSchemas(document, nodes);
  return RESTRICTING_KEYWORDS.some(keyword => listKeywordValues(conjuncts, keyword).length > 0);
}

/** Outside JSON, every value is text, so `1` is as good a string as it is a number. */
export function rateTextValues(
  row: DiffRow,
  sources: GroupSource[],
  listUses: () => SiteUse[],
): DiffRow {
  // Below `not` or an overlapping `oneOf`, a wider type can reject more.
  const isConditional = /\/(not|if|oneOf)(\/|$)/.test(row.pointer);
  if (
    row.severity === 'safe' ||
    isConditional ||
    !sources.every(changesOnlyTextType) ||
    !listUses().every(isSentAsText)
  ) {
    return row;
  }
  const rating: Pick<DiffRow, 'severity' | 'consequence'> = sources.some(restrictsString)
    ? {
        severity: 'review',
        consequence: 'The value travels as text. Check that it suits the rules of the string.',
      }
    : { severity: 'safe', consequence: 'The value travels as text, so clients see no difference.' };
  return { ...row, ...rating, isUnproven: undefined };
}
