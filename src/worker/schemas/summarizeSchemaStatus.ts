import { MESSAGE_KINDS, type LoadedDescription } from '../../engine/api/loadDescription';
import type { LoadedSide } from '../../engine/api/loadSide';
import {
  compileSchema,
  type LoadedSchema,
  type SchemaStatus,
} from '../../engine/schema/compileSchema';
import { OPENAPI_DRAFTS } from '../../engine/schema/document/drafts';
import { listUncheckedFormats } from '../../engine/schema/formats/listUncheckedFormats';
import { hasRootAssertion } from '../../engine/schema/query/hasRootAssertion';
import type { SchemaOptions } from '../../engine/schema/types';

/** Bounds the worker's message: a 5 MB schema can have tens of thousands of entries. */
const MAX_LISTED_KEYWORDS = 5000;

/** For a description, `unsupported` makes only the operations that reach it fail closed. */
export type SchemaStatusSummary = SchemaStatus & {
  /** True when the schema has more unsupported keywords than are listed. */
  isTruncated: boolean;
  /** True when the full profile accepts a listed keyword, or lets the user mark it. */
  canFullProfileHelp: boolean;
  /** True when the text has a rule or a definition for an outline to list. */
  hasOutline: boolean;
  /** Null unless the text is a description whose operations can be read. */
  operationCounts: { total: number; failClosed: number } | null;
};

type UntruncatedSummary = Omit<SchemaStatusSummary, 'isTruncated'>;

function summarizeDescription(side: LoadedDescription, options: SchemaOptions): UntruncatedSummary {
  const { operations, version } = side.description;
  const faultLists = operations.map(side.listFaults).filter(faults => faults.length > 0);
  const faultsByPointer = new Map(faultLists.flat().map(fault => [fault.pointer, fault]));
  const formats = MESSAGE_KINDS.flatMap(messageKind =>
    listUncheckedFormats(side.getSchemas(messageKind).document, { ...options, profile: 'full' }),
  );
  return {
    parseError: null,
    unsupported: Array.from(faultsByPointer.values()),
    draft: OPENAPI_DRAFTS[version],
    uncheckedFormats: Array.from(new Set(formats)),
    canFullProfileHelp: false,
    hasOutline: true,
    operationCounts: { total: operations.length, failClosed: faultLists.length },
  };
}

function summarizeSchema(
  { status, document }: LoadedSchema,
  text: string,
  options: SchemaOptions,
): UntruncatedSummary {
  const { unsupported } = status;
  const canFullProfileHelp =
    options.profile === 'subset' &&
    document !== null &&
    unsupported.length > 0 &&
    (unsupported.some(({ remedy }) => remedy === 'fullProfile') ||
      compileSchema(text, { ...options, profile: 'full' }).unsupported.some(
        ({ remedy }) => remedy === 'annotationKeyword',
      ));
  const hasOutline = document !== null && (hasRootAssertion(document) || document.nodes.length > 1);
  return { ...status, canFullProfileHelp, hasOutline, operationCounts: null };
}

/** `side` was loaded from `text` with `options`. */
export function summarizeSchemaStatus(
  side: LoadedSide,
  text: string,
  options: SchemaOptions,
): SchemaStatusSummary {
  const summary =
    side.kind === 'description'
      ? summarizeDescription(side, options)
      : summarizeSchema(side, text, options);
  return {
    ...summary,
    unsupported: summary.unsupported.slice(0, MAX_LISTED_KEYWORDS),
    isTruncated: summary.unsupported.length > MAX_LISTED_KEYWORDS,
  };
}
