import { visitChildren } from '../json/parsing/listChildren';
import { skipValue, skipWhitespace } from '../json/parsing/scanner';
import { parsePointer } from '../pointer/parsePointer';

/** A change to the member `key` of the object at `pointer`. `set` appends a missing member. */
export type MemberEdit = { pointer: string; key: string } & (
  { kind: 'set'; valueText: string } | { kind: 'rename'; newKey: string } | { kind: 'remove' }
);

/** A node of the trie of edited pointers. */
type EditNode = { children: Map<string, EditNode>; editsByKey: Map<string, MemberEdit> };

type RewrittenValue = { text: string; endOffset: number };

function createEditNode(): EditNode {
  return { children: new Map(), editsByKey: new Map() };
}

function addChildNode(parent: EditNode, token: string): EditNode {
  const child = parent.children.get(token) ?? createEditNode();
  parent.children.set(token, child);
  return child;
}

function formatMember(key: string, valueText: string): string {
  return `${JSON.stringify(key)}:${valueText}`;
}

function rewriteValue(text: string, offset: number, node: EditNode | undefined): RewrittenValue {
  if (node === undefined) {
    const endOffset = skipValue(text, offset);
    return { text: text.slice(offset, endOffset), endOffset };
  }
  const parts: string[] = [];
  const pendingEdits = new Map(node.editsByKey);
  const endOffset = visitChildren(text, offset, (valueOffset, key) => {
    const child = rewriteValue(text, valueOffset, node.children.get(key ?? String(parts.length)));
    if (key === null) {
      parts.push(child.text);
      return child.endOffset;
    }
    const edit = pendingEdits.get(key);
    pendingEdits.delete(key);
    if (edit?.kind !== 'remove') {
      const newKey = edit?.kind === 'rename' ? edit.newKey : key;
      parts.push(formatMember(newKey, edit?.kind === 'set' ? edit.valueText : child.text));
    }
    return child.endOffset;
  });
  pendingEdits.forEach(edit => {
    if (edit.kind === 'set') {
      parts.push(formatMember(edit.key, edit.valueText));
    }
  });
  return { text: text[offset] === '{' ? `{${parts.join()}}` : `[${parts.join()}]`, endOffset };
}

/**
 * Applies all edits to a valid text in one pass. Member order and number spelling are kept, which
 * a parsed value would lose; whitespace is not. Of two edits to one member, the later applies.
 */
export function editMembers(text: string, edits: MemberEdit[]): string {
  const root = createEditNode();
  for (const edit of edits) {
    parsePointer(edit.pointer)?.reduce(addChildNode, root).editsByKey.set(edit.key, edit);
  }
  return rewriteValue(text, skipWhitespace(text, 0), edits.length > 0 ? root : undefined).text;
}
