import type { KeyedText } from '../../../store/core/runTextTask';
import type { TreeSchema } from '../../../store/payloadTree/payloadTreeQueries';
import type { Draft } from '../drafts/useDraft';

/** The payload that a tree shows. */
export type TreeSubject = {
  text: string;
  schema: TreeSchema;
  /** Completes "Passes …", and says which candidate it is when there may be another. */
  candidateLabel: string;
  /** Without it, the payload is read-only. */
  draft?: Draft;
  /** The stored payload whose fields "See field" opens. */
  payloadId?: string;
};

/** `source` is its text, which parses. */
export type ParsedSubject = Omit<TreeSubject, 'text'> & { source: KeyedText };
