import type { PayloadAddress } from '../engine/api/types';
import type { ParseError } from '../engine/json/types';
import { describeLocation } from '../engine/outline/words/describeLocation';
import type { FieldWording } from '../engine/outline/words/describeSchema';
import { checkPayloadTree } from '../engine/payloadTree/checkPayloadTree';
import { listAbsentMembers } from '../engine/payloadTree/listAbsentMembers';
import { listPayloadRows } from '../engine/payloadTree/listPayloadRows';
import { parsePayloadTree, type PayloadNode } from '../engine/payloadTree/PayloadNode';
import { searchPayloadTree, type TreeMatches } from '../engine/payloadTree/searchPayloadTree';
import type { Expansion, PayloadRowList } from '../engine/payloadTree/types';
import type { SchemaDocument } from '../engine/schema/document/createSchemaDocument';
import { createTextCache, type TEXT_MISS, type TextReference } from './createTextCache';
import { defineSchemaTask, type PreparedSchemaPair } from './defineSchemaTask';
import { runSlice, type SliceInput, type SliceOutput } from './runSlice';

export type TreeRowsResult = ({ ok: true } & PayloadRowList) | { ok: false; error: ParseError };

/** `wording` is null where the candidate declares nothing. Without a schema, all of it is null. */
export type Expectation = { wording: FieldWording | null } | null;

type Location = TextReference & { address: PayloadAddress; pointer: string };

/** An open payload, and one that is pushed above it. */
const readTree = createTextCache(2, parsePayloadTree);

/** For a text whose rows have been listed, so it is known to parse. */
function readRoot<Output>(
  reference: TextReference,
  readValue: (root: PayloadNode) => Output,
): Output | typeof TEXT_MISS {
  return readTree(reference, tree => {
    if (!tree.ok) {
      throw new Error(`text is not valid JSON: ${tree.error.message}`);
    }
    return readValue(tree.root);
  });
}

function findCandidateDocument(
  pair: PreparedSchemaPair,
  address: PayloadAddress,
): SchemaDocument | null {
  return pair.getReplayer().getValidators(address).candidate?.compiler.document ?? null;
}

export function listTreeRows(input: TextReference & Expansion): TreeRowsResult | typeof TEXT_MISS {
  return readTree(input, (tree): TreeRowsResult =>
    tree.ok ? { ok: true, ...listPayloadRows(tree.root, input) } : tree,
  );
}

export function searchTree(
  input: TextReference & SliceInput<{ searchText: string }>,
): SliceOutput<TreeMatches> | typeof TEXT_MISS {
  return readRoot(input, root =>
    runSlice(input, ({ searchText }) => searchPayloadTree(root, searchText)),
  );
}

export function hasTreeValue(
  input: TextReference & { pointer: string },
): boolean | typeof TEXT_MISS {
  return readRoot(input, root => root.findNearestNode(input.pointer).pointer === input.pointer);
}

export const checkTree = defineSchemaTask(
  (pair, input: TextReference & { address: PayloadAddress }) =>
    readRoot(input, root => checkPayloadTree(root, pair.getReplayer(), input.address)),
);

/** `pointer` may refer to a value that is yet to be added. */
export const describeTreeLocation = defineSchemaTask((pair, input: Location) =>
  readRoot(input, (root): Expectation => {
    const document = findCandidateDocument(pair, input.address);
    return document && { wording: describeLocation(document, input.pointer, root.value) };
  }),
);

export const listAbsentTreeMembers = defineSchemaTask((pair, input: Location) =>
  readRoot(input, root => {
    const document = findCandidateDocument(pair, input.address);
    return document ? listAbsentMembers(document, root.value, input.pointer) : [];
  }),
);
