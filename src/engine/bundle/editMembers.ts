import { addValue, removeValue, type Destination } from '../patch/editValues';
import { findChildNode } from '../patch/findTarget';
import { createDocument, getDocumentText, type SourceDocument } from '../patch/sourceTree';
import { appendToken } from '../pointer/formatPointer';
import { parsePointer } from '../pointer/parsePointer';

/** A change to the member `key` of the object at `pointer`. `set` appends a missing member. */
export type MemberEdit = { pointer: string; key: string } & (
  { kind: 'set'; valueText: string } | { kind: 'remove' }
);

function applyEdit(document: SourceDocument, edit: MemberEdit): void {
  const { pointer, key } = edit;
  const tokens = parsePointer(pointer) ?? [];
  const object = tokens.reduce(findChildNode, document.root);
  // Another edit may have removed the object, and only `set` applies to a missing member.
  if (object === undefined || (edit.kind !== 'set' && findChildNode(object, key) === undefined)) {
    return;
  }
  const member: Destination = {
    path: appendToken(pointer, key),
    pathTokens: tokens.concat(key),
    formatting: null,
  };
  if (edit.kind === 'set') {
    addValue(document, member, () => edit.valueText);
  } else {
    removeValue(document, member);
  }
}

/**
 * Edits the source of a valid text, which keeps the member order and number spelling that a parsed
 * value would lose. Of two edits to one member, only the later applies.
 */
export function editMembers(text: string, edits: MemberEdit[]): string {
  const document = createDocument(text);
  const editsByPath = new Map(edits.map(edit => [appendToken(edit.pointer, edit.key), edit]));
  editsByPath.forEach(edit => applyEdit(document, edit));
  return getDocumentText(document).trim();
}
