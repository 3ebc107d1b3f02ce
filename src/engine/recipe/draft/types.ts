import type { Sides } from '../../schema/comparison/sides';
import type { Validator } from '../../schema/evaluation/createValidator';
import type { ConversionTarget, FieldPointer, RecipeStep, ValueText } from '../types';

/** `text` has passed the strict parser. `routeLabel` is null unless it is a body of an API. */
export type DraftPayload = {
  text: string;
  routeLabel: string | null;
  validators: Sides<Validator | null>;
};

export type StepScope = Pick<RecipeStep, 'where' | 'route'>;

/** The failures at one field, in one branch of one body. `count` counts values or objects. */
type FindingBase = { field: FieldPointer; scope: StepScope; count: number };

/** The values that each of `formats` can read, and no other format. */
export type DateGroup = { formats: string[]; count: number; example: ValueText };

export type ValueFinding = FindingBase & {
  kind: 'value';
  /** Of the first value that has one. */
  conversion: ConversionTarget | null;
  /** The only type that the candidate allows, besides null, once a value has failed for its type. */
  expectedType: ConversionTarget | null;
  /** True when a value is too long for a mapping, or is an array or an object. */
  hasUnmappableValues: boolean;
  /** The date format that the candidate asks for. */
  dateFormat: string | null;
  dateGroups: DateGroup[];
  isLossyAsDate: boolean;
  /** The first distinct scalars. */
  values: { text: ValueText; respelling: ValueText | null }[];
  /** True when the candidate has an `enum` or a `const` to choose from. */
  hasAllowedValues: boolean;
};

/** A member that can hold the value of another: it is forbidden, undeclared, or named like it. */
export type SourceMember = {
  name: string;
  isForbidden: boolean;
  /** True when the candidate still declares and allows it. */
  isDeclared: boolean;
  typeName: string;
  /** The first few values that are strings, clipped. */
  strings: string[];
  /** The declared names that every object with this member has too, which are therefore taken. */
  siblingNames: string[];
  /** Of the first value, if that is an object. */
  memberNames: string[];
  example: ValueText;
};

export type TargetMember = {
  name: string;
  /** True when the baseline does not declare it. */
  isNew: boolean;
  isMissing: boolean;
  /** Empty when any type is allowed. */
  typeNames: string[];
  /** The names that it declares as an object. */
  memberNames: string[];
  defaultValue: ValueText | null;
  /** Values that the user may choose, such as those of its `enum`. */
  suggestedValues: ValueText[];
};

/** `field` is the object. `targets` are in the order of the candidate's `properties`. */
export type ObjectFinding = FindingBase & {
  kind: 'object';
  sources: SourceMember[];
  targets: TargetMember[];
};

export type Finding = ValueFinding | ObjectFinding;

/** What still fails after some steps. It is plain data, which each chunk of the corpus adds to. */
export type Survey = {
  findings: Finding[];
  /** The fields that each keyword of the candidate has given findings for, in any round. */
  keywordFields: [keywordKey: string, fields: FieldPointer[]][];
};

/** Limits a draft to the failures at or below `fields`. */
export type DraftFocus = { fields: FieldPointer[]; route?: string };

export type SurveyRequest = { steps: RecipeStep[]; focus: DraftFocus | null; survey: Survey };

/** `fields` are those whose failures the step addresses, and `count` is the number of failures. */
export type Proposal = { step: RecipeStep; fields: FieldPointer[]; count: number };

/** A step to check against the corpus. It should touch only failures that lie in `scopes`. */
export type Trial = { step: RecipeStep; scopes: StepScope[] };

export type TrialRequest = { steps: RecipeStep[]; trials: Trial[] };

/** `exceedsFailures` is true when the step touches a value that does not fail. */
export type TrialOutcome = { exceedsFailures: boolean };

/** Each method is one pass over the corpus. */
export type DraftCorpus = {
  /** It may stop as soon as `isComplete` holds. */
  runSurvey(request: SurveyRequest, isComplete?: (survey: Survey) => boolean): Promise<Survey>;
  runTrials(request: TrialRequest): Promise<TrialOutcome[]>;
};

/** `label` and `detail` are text for users. `step` replaces the undecided step. */
export type StepChoice = { label: string; detail: string | null; step: RecipeStep };

/** The likeliest choice comes first. There may be none. */
export type StepQuestion = { prompt: string; choices: StepChoice[] };
