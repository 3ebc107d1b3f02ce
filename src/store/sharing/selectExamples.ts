import { getOrInsert } from '../../engine/collections';
import { isPayloadData } from '../../engine/minimalExample/listMarks';
import type { CopyExample } from '../../models/sharing';

export type ReducedPayload = { example: Omit<CopyExample, 'fileName'>; causeKeys: string[] };

function hasPayloadData({ example }: ReducedPayload): boolean {
  return example.marks.some(isPayloadData);
}

/** Names the distinct examples. One with original data is kept only for a cause that no other has. */
export function selectExamples(reduced: ReducedPayload[]): CopyExample[] {
  const selected = reduced.filter(item => !hasPayloadData(item));
  const coveredKeys = new Set(selected.flatMap(({ causeKeys }) => causeKeys));
  for (const item of reduced.filter(hasPayloadData)) {
    if (item.causeKeys.some(key => !coveredKeys.has(key))) {
      selected.push(item);
      item.causeKeys.forEach(key => coveredKeys.add(key));
    }
  }

  // Payloads with the same causes usually reduce to the same example.
  const examplesByContent = new Map<string, ReducedPayload['example']>();
  for (const { example } of selected) {
    getOrInsert(examplesByContent, JSON.stringify(example.address) + example.text, () => example);
  }
  return Array.from(examplesByContent.values(), (example, index) => ({
    ...example,
    fileName: `example-${index + 1}.json`,
  }));
}
