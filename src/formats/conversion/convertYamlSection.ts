import { scaleSlices, type Sliced } from '../../engine/slices';
import { FormatError } from '../FormatError';
import {
  type AliasBudget,
  type ConvertedNode,
  convertYamlNodes,
  createMappingNode,
  type NodeScope,
} from './convertYamlNodes';
import { findYamlBlock, listYamlPieces, type YamlBlock } from './listYamlPieces';
import type { YamlSection } from './YamlSection';

/** In UTF-16 code units. */
export const PIECE_LENGTH = 128 * 1024;

/** Each level scans the text once more. */
const MAX_SPLIT_DEPTH = 8;

/** A line with nothing but a key, whose value is on the lines after it. */
const KEY_LINE = /^ *(?:"[^"\n]*"|'[^'\n]*'|[^\s"'#]+):[ \t]*\r?\n/;

const DOCUMENT_END = '\n...';

type PieceScope = NodeScope & { pieceLength: number };

/** No user sees this error, because the section is then converted whole. */
function assertSplit(isConsistent: boolean): asserts isConsistent {
  if (!isConsistent) {
    throw new FormatError('The pieces do not form one collection');
  }
}

function convertPiece(text: string, scope: NodeScope): ConvertedNode {
  const nodes = convertYamlNodes({ text, precedingLineCount: 0, endOffset: text.length }, scope);
  assertSplit(nodes.length === 1);
  return nodes[0];
}

function joinMappings(nodes: ConvertedNode[]): string {
  const names = nodes.flatMap(({ members }) => Array.from(members?.keys() ?? []));
  assertSplit(nodes.every(node => node.members?.size) && new Set(names).size === names.length);
  return `{${joinContents(nodes)}}`;
}

function joinSequences(nodes: ConvertedNode[]): string {
  assertSplit(nodes.every(node => node.items?.length));
  return `[${joinContents(nodes)}]`;
}

function joinContents(nodes: ConvertedNode[]): string {
  return nodes.map(({ text }) => text.slice(1, -1)).join();
}

function* convertLongEntry(text: string, scope: PieceScope): Sliced<ConvertedNode> {
  const keyLine = KEY_LINE.exec(text)?.[0];
  const block = keyLine === undefined ? null : findYamlBlock(text.slice(keyLine.length));
  if (keyLine === undefined || block === null || scope.depth === MAX_SPLIT_DEPTH) {
    return convertPiece(text, scope);
  }
  const [name] = Array.from(convertPiece(keyLine, scope).members?.keys() ?? []);
  const minIndent = keyLine.search(/\S/) + (block.isSequence ? 0 : 1);
  assertSplit(name !== undefined && block.indent >= minIndent);
  const valueText = yield* convertBlock(block, { ...scope, depth: scope.depth + 1 });
  return createMappingNode(new Map([[name, valueText]]));
}

function* convertBlock(block: YamlBlock, scope: PieceScope): Sliced<string> {
  const { length } = block.text;
  const nodes: ConvertedNode[] = [];
  for (const { startOffset, endOffset, isLongEntry } of listYamlPieces(block, scope.pieceLength)) {
    const text = block.text.slice(startOffset, endOffset);
    yield startOffset / length;
    nodes.push(
      isLongEntry
        ? yield* scaleSlices(
            convertLongEntry(text, scope),
            startOffset / length,
            endOffset / length,
          )
        : convertPiece(text, scope),
    );
  }
  return block.isSequence ? joinSequences(nodes) : joinMappings(nodes);
}

/**
 * Converts each document of `section` that has content to compact JSON. Throws FormatError.
 *
 * The parser cannot pause, so a long block collection is parsed in pieces of whole entries. If a
 * piece fails, the section is parsed whole, which decides whether it has an error and where.
 */
export function* convertYamlSection(
  section: YamlSection,
  aliasBudget: AliasBudget,
  pieceLength = PIECE_LENGTH,
): Sliced<string[]> {
  const { text } = section;
  const { usedLength } = aliasBudget;
  const createScope = (): NodeScope => ({ aliasBudget, nodesByAnchor: new Map(), depth: 0 });
  const block = text.length > pieceLength && !text.includes(DOCUMENT_END) && findYamlBlock(text);
  if (block) {
    try {
      return [yield* convertBlock(block, { ...createScope(), pieceLength })];
    } catch (error) {
      if (!(error instanceof FormatError)) {
        throw error;
      }
      aliasBudget.usedLength = usedLength;
    }
  }
  return convertYamlNodes(section, createScope()).map(node => node.text);
}
