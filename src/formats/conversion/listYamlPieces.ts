/** Whole entries of a block collection. A long entry exceeds the length of a piece, and is alone. */
export type YamlPiece = { startOffset: number; endOffset: number; isLongEntry: boolean };

/** A block collection. Its first entry is on the line at `startOffset`. */
export type YamlBlock = { text: string; startOffset: number; indent: number; isSequence: boolean };

/** The most common first characters of a key. A key with another stays with the entry before it. */
const KEY_START = `[\\w/$"']`;
const ITEM_START = '- ';

/** The lines without content, and the indentation and the start of the first entry. */
const BLOCK_START = new RegExp(
  `^((?:(?:---(?=\\s))? *(?:#[^\\n]*)?\\r?\\n)*)( *)(${ITEM_START}|${KEY_START})`,
);

/** Judges by the first line with content. Only a parse shows whether `text` is such a collection. */
export function findYamlBlock(text: string): YamlBlock | null {
  const match = BLOCK_START.exec(text);
  if (match === null) {
    return null;
  }
  const [, preamble, indentation, entryStart] = match;
  const isSequence = entryStart === ITEM_START;
  return { text, startOffset: preamble.length, indent: indentation.length, isSequence };
}

/** Groups the entries of a block into pieces of at most `pieceLength` UTF-16 code units. */
export function* listYamlPieces(
  { text, startOffset, indent, isSequence }: YamlBlock,
  pieceLength: number,
): Generator<YamlPiece> {
  // Every line of a value is indented further than its entry (YAML 1.2, 8.2).
  const entryBreak = new RegExp(`\\n(?= {${indent}}${isSequence ? ITEM_START : KEY_START})`, 'g');
  entryBreak.lastIndex = startOffset;
  let pieceOffset = startOffset;
  let entryOffset = startOffset;
  while (entryOffset < text.length) {
    const endOffset = entryBreak.test(text) ? entryBreak.lastIndex : text.length;
    if (endOffset - pieceOffset > pieceLength && pieceOffset < entryOffset) {
      yield { startOffset: pieceOffset, endOffset: entryOffset, isLongEntry: false };
      pieceOffset = entryOffset;
    }
    const isLongEntry = endOffset - entryOffset > pieceLength;
    if (isLongEntry || endOffset === text.length) {
      yield { startOffset: pieceOffset, endOffset, isLongEntry };
      pieceOffset = endOffset;
    }
    entryOffset = endOffset;
  }
}
