import { getOrInsert } from '../collections';
import { visitChildren } from '../json/parsing/listChildren';
import { parseJson } from '../json/parsing/parseJson';
import { skipValue, skipWhitespace, skipWhitespaceBackwards } from '../json/parsing/scanner';
import type { JsonObject, JsonValue, ParseError } from '../json/types';
import { isJsonObject } from '../json/values/isJsonObject';
import { appendToken } from '../pointer/formatPointer';
import { parseArrayIndex, parsePointer } from '../pointer/parsePointer';

/** Parallel arrays, because a container can have millions of children. `names` is for an object. */
type ChildIndex = { startOffsets: number[]; endOffsets: number[]; names: string[] };

/**
 * A value of a payload, with its source text. Children are in the order of the text, which a parsed
 * object does not keep for names such as `"10"`. They are scanned when they are first needed.
 */
export class PayloadNode {
  private childIndex: ChildIndex | null = null;
  private readonly children = new Map<number, PayloadNode>();
  readonly pointer: string;

  constructor(
    readonly documentText: string,
    readonly value: JsonValue,
    readonly startOffset: number,
    readonly endOffset: number,
    /** Null for the root. `token` is a member name or an array index. */
    readonly link: { parent: PayloadNode; index: number; token: string | number } | null,
  ) {
    this.pointer = link === null ? '' : appendToken(link.parent.pointer, link.token);
  }

  getSourceText(): string {
    return this.documentText.slice(this.startOffset, this.endOffset);
  }

  countChildren(): number {
    if (Array.isArray(this.value)) {
      return this.value.length;
    }
    return isJsonObject(this.value) ? this.getChildIndex().names.length : 0;
  }

  getChild(index: number): PayloadNode {
    return getOrInsert(this.children, index, () => {
      const { startOffsets, endOffsets, names } = this.getChildIndex();
      const token = Array.isArray(this.value) ? index : names[index];
      return new PayloadNode(
        this.documentText,
        (this.value as JsonObject)[token],
        startOffsets[index],
        endOffsets[index],
        { parent: this, index, token },
      );
    });
  }

  /** Follows `pointer` as far as it refers to values, and returns the last of them. */
  findNearestNode(pointer: string): PayloadNode {
    let nearest: PayloadNode | null = null;
    for (const token of parsePointer(pointer) ?? []) {
      const child: PayloadNode | null = (nearest ?? this).findChild(token);
      if (child === null) {
        break;
      }
      nearest = child;
    }
    return nearest ?? this;
  }

  private findChild(token: string): PayloadNode | null {
    const index = isJsonObject(this.value)
      ? this.getChildIndex().names.indexOf(token)
      : (parseArrayIndex(token) ?? -1);
    return index >= 0 && index < this.countChildren() ? this.getChild(index) : null;
  }

  private getChildIndex(): ChildIndex {
    if (this.childIndex === null) {
      const childIndex: ChildIndex = { startOffsets: [], endOffsets: [], names: [] };
      visitChildren(this.documentText, this.startOffset, (startOffset, name) => {
        const endOffset = skipValue(this.documentText, startOffset);
        childIndex.startOffsets.push(startOffset);
        childIndex.endOffsets.push(endOffset);
        if (name !== null) {
          childIndex.names.push(name);
        }
        return endOffset;
      });
      this.childIndex = childIndex;
    }
    return this.childIndex;
  }
}

export type PayloadTree = { ok: true; root: PayloadNode } | { ok: false; error: ParseError };

export function parsePayloadTree(text: string): PayloadTree {
  const parsed = parseJson(text);
  if (!parsed.ok) {
    return parsed;
  }
  const startOffset = skipWhitespace(text, 0);
  const endOffset = skipWhitespaceBackwards(text, text.length);
  return { ok: true, root: new PayloadNode(text, parsed.value, startOffset, endOffset, null) };
}
