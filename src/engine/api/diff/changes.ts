import type { DiffRow } from '../../diff/rows/types';
import type { Sides } from '../../schema/comparison/sides';
import type { MessageKind, MessageRole, SchemaSide } from '../../schema/types';
import type { ApiDescription, HttpExchange, Operation, RouteMiss, RouteResult } from '../types';
import type { SchemaSite } from './types';

export type RoutedPayload = {
  exchange: HttpExchange | undefined;
  routes: Sides<RouteResult>;
  /** True when it is recovered or has a new error, and its two routes have no schemas that were compared. */
  isUnexplained: boolean;
};

/** The part of an operation that a change is about. */
export type Subject = Pick<DiffRow, 'category' | 'field' | 'role' | 'sourcePointers'> & {
  /** In the candidate, unless only the baseline has it. Uses of a shared component have the same. */
  pointer: string;
  /** The `location` of a `ChangeUse`. */
  location: string;
  /** Whether a payload of the operation has this part. */
  isCarriedBy: (payload: RoutedPayload) => boolean;
};

type ImpactTest = (payload: RoutedPayload, isCarried: boolean) => boolean;

/** What happened to a subject. */
export type Finding = Pick<
  DiffRow,
  'severity' | 'direction' | 'message' | 'consequence' | 'keyword' | 'beforeText' | 'afterText'
> & {
  key?: string;
  failClosedSide?: SchemaSide;
  /** Replaces `key` and the subject's field in the row's identity, where they are not enough. */
  part?: string;
  /** For the row's fingerprint, where the texts are shortened or depend on an order. */
  wholeValues?: Sides<string[]>;
  /** For the row's fingerprint: a schema that only the candidate has. */
  addedSchema?: { messageKind: MessageKind; pointer: string };
  /** Whether the change breaks or recovers a payload. `isCarried` is the subject's answer. */
  affects?: ImpactTest;
};

/** The judgement of a finding, without its values. */
export type Rule = Pick<Finding, 'severity' | 'direction' | 'message' | 'consequence'>;

/** `operationIndex` is null for a change that no operation reaches. */
export type OperationChange = { operationIndex: number | null; subject: Subject; finding: Finding };

/** An operation of both versions, and where its differences are collected. */
export type OperationContext = {
  descriptions: Sides<ApiDescription>;
  operations: Sides<Operation>;
  /** Ignores a null `finding`. */
  addChange: (subject: Subject, finding: Finding | null) => void;
  addSite: (site: Omit<SchemaSite, 'operationIndex'>) => void;
};

/** The request of an operation, or one of its responses. */
export type MessageContext = OperationContext & {
  messageKind: MessageKind;
  role: MessageRole;
  statuses: Sides<string> | null;
};

/** Locates a member. A side that lacks it points at the member's owner. */
export function locateMember(
  members: Sides<{ pointer: string } | null>,
  owners: Sides<{ pointer: string }>,
): Pick<Subject, 'pointer' | 'sourcePointers'> {
  return {
    pointer: (members.candidate ?? members.baseline ?? owners.candidate).pointer,
    sourcePointers: {
      baseline: (members.baseline ?? owners.baseline).pointer,
      candidate: (members.candidate ?? owners.candidate).pointer,
    },
  };
}

/** For a change after which one side cannot route the payloads that carry the subject. */
export function createMissTest(...parts: RouteMiss['missingPart'][]): ImpactTest {
  return ({ routes }, isCarried) =>
    isCarried &&
    [routes.baseline, routes.candidate].some(
      result => !result.ok && parts.includes(result.missingPart),
    );
}

/** For a part that only one side has. The other side can also route its payloads to another part. */
export function createPresenceTest(...parts: RouteMiss['missingPart'][]): ImpactTest {
  const isMissed = createMissTest(...parts);
  return (payload, isCarried) =>
    isMissed(payload, isCarried) || (isCarried && payload.isUnexplained);
}
