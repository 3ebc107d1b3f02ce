import type { Assignment, PayloadAddress } from '../../engine/api/types';
import type { DiffRow } from '../../engine/diff/rows/types';
import type { OccurrenceFilter } from '../../engine/fields/types';
import type { SourceRange } from '../../engine/json/types';
import type { RecipeStep } from '../../engine/recipe/types';
import type { SchemaSide } from '../../engine/schema/types';
import type { CaptureOptions } from '../../formats/capture/types';
import type { ExampleSource } from '../../models/sharing';
import type { SchemaPairReference } from '../../models/schema';
import type { LocalFile } from '../../services/FileService';
import type { RootChoice } from './schemaImportTypes';

type ScreenName = 'projects' | 'comparison' | 'workspace' | 'settings' | 'licences';

/** A page above Compare two versions: a side's roots, the payloads' options, or what they match. */
export type ComparisonStep = SchemaSide | 'payloads' | 'traffic';

export type Section =
  'corpus' | 'schemas' | 'diff' | 'replay' | 'patch' | 'snapshots' | 'reports' | 'more';

/** The operations of a replay that a list shows. */
export type OperationGroup = 'all' | 'covered' | 'uncovered' | 'failClosed';

export type CorpusTab = 'payloads' | 'fields';

export type SchemaView = 'outline' | 'text';

export type RevealTarget = { pointer: string } | { range: SourceRange };

/** `isSchema` lets a large or minified description open one operation or component at a time. */
type DocumentSource = { sha256: string; isSchema?: true } | { text: string };

/** A row of the diff. The other members find it again after an edit has changed `rowIndex`. */
export type ChangeTarget = Pick<DiffRow, 'field' | 'keyword' | 'key'> & { rowIndex: number };

/** A field of one of the corpus's bodies. See `FieldBody`. */
export type FieldAddress = { bodyKey: string; path: string };

/** A field, or a location in a saved payload that stands for its field. */
export type FieldTarget = FieldAddress | { payloadId: string; pointer: string };

/** How to read a whole file. */
export type FileChoices = { options: CaptureOptions; assignment: Assignment | null };

/** Why a capture cannot be imported whole. */
export type ScanReason = 'tooManyPayloads' | 'tooLarge' | 'gzipped';

/** The props of each detail page. */
export type DetailParams = {
  /** `payloadId` is null for a payload that is not stored yet. */
  payloadEditor: { payloadId: string | null; reveal?: RevealTarget };
  evidence: { payloadId: string };
  field: { target: FieldTarget };
  fieldPayloads: { target: FieldAddress; filter: OccurrenceFilter };
  /** `subtitle` names the payload. */
  minimalExample: { source: ExampleSource; subtitle: string };
  shareCopy: Record<never, never>;
  /** The text of a payload that has changed since it was replayed with `schemas` and `address`. */
  replayedPayload: {
    fileName: string;
    sha256: string;
    isValidJson: boolean;
    schemas: SchemaPairReference;
    address: PayloadAddress;
    reveal?: RevealTarget;
  };
  replayOperations: { group: OperationGroup };
  unmatchedPayloads: Record<never, never>;
  runHistory: Record<never, never>;
  /** With a null `runId`, the page follows the latest run. */
  run: { runId: string | null };
  /** A step of the current recipe, or a new step that Done appends to it. */
  recipeStep: { stepIndex: number } | { stepIndex: null; stepKind: RecipeStep['kind'] };
  dryRun: Record<never, never>;
  patchRun: { patchRunId: string };
  /** With `operationKey`, the page steps through that operation's changes instead of the list's. */
  change: { target: ChangeTarget; operationKey?: string };
  changeOperations: { target: ChangeTarget };
  example: { target: ChangeTarget };
  operationChanges: { operationKey: string };
  snapshotComparison: { label: string; shas: Record<SchemaSide, string> };
  document: { title: string; subtitle?: string; source: DocumentSource; reveal?: RevealTarget };
  captureImport: { files: LocalFile[]; options?: CaptureOptions };
  scanSetup: Partial<FileChoices> & {
    file: LocalFile;
    /** Why an import led here. */
    reason?: ScanReason;
    /** Set when the user has asked for the scan already. It then starts unless a question remains. */
    isConfirmed?: boolean;
  };
  scan: Record<never, never>;
  migrationSetup: Partial<FileChoices> & { file: LocalFile };
  migration: Record<never, never>;
  schemaImport: { side: SchemaSide } & RootChoice;
};

type DetailKind = keyof DetailParams;

export type Detail = { [Kind in DetailKind]: { kind: Kind } & DetailParams[Kind] }[DetailKind];

export type DetailEntry = { key: string; detail: Detail };

type SectionLocation = { section: Section; corpusTab: CorpusTab; details: DetailEntry[] };

export type Location = SectionLocation & {
  screen: ScreenName;
  comparisonSteps: ComparisonStep[];
  /** Kept after the workspace closes, because its page renders until the transition ends. */
  projectId: string | null;
  /** Where Back leads from a section or a tab that was opened by a link. */
  returnLocation: SectionLocation | null;
};

export type NavigationState = {
  location: Location;
  /**
   * What a split window shows while no detail is open. It is not part of the location, so Back and
   * rotation behave as if nothing were open.
   */
  defaultEntry: DetailEntry | null;
  schemaSide: SchemaSide;
  /** A new object for each request, so that the same pointer can be revealed twice. */
  schemaReveal: { pointer: string; view: SchemaView } | null;
  nextDetailId: number;
};
