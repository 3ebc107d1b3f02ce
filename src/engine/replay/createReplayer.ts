import { findDescriptions, getPlainSchema, loadSides, type LoadedSide } from '../api/loadSide';
import type { PayloadAddress, RouteSummary } from '../api/types';
import { parseInspectedPayload } from '../json/parsing/inspectPayload';
import { parseJson } from '../json/parsing/parseJson';
import type { JsonValue, PayloadInspection } from '../json/types';
import { mapSides, type Sides } from '../schema/comparison/sides';
import type { Validator } from '../schema/evaluation/createValidator';
import { isSameError } from '../schema/evaluation/createErrorCollector';
import { hasOtherBranches } from '../schema/evaluation/listOtherBranches';
import { NO_ERRORS } from '../schema/evaluation/runPasses';
import type { ErrorList, ValidationError } from '../schema/evaluation/types';
import type { SchemaPair, SchemaSide, UnsupportedKeyword } from '../schema/types';
import { compareErrors } from './compareErrors';
import { createApiSelector } from './createApiSelector';
import { isRouteRemoved, type SchemaSelection, type SchemaSelector } from './SchemaSelection';
import { selectPlainSchemas } from './selectPlainSchemas';
import type { ComparedErrors, EvidenceError, PayloadReplay, Verdict } from './types';

/** A branch of a failed `anyOf` or `oneOf` whose errors are not part of the evidence. */
export type OtherBranch = {
  /** The location of the branch, after resolving `$ref`. */
  schemaPointer: string;
  title: string | null;
  errors: EvidenceError[];
  omittedErrorCount: number;
};

/** In each method, `inspection` is the result of `inspectPayload(text)`. Only an API needs `address`. */
export type Replayer = {
  /** A side fails closed unless its list is empty. It leaves out the faults of single operations. */
  unsupported: Record<SchemaSide, UnsupportedKeyword[]>;
  /** Null for a side that fails closed, or that has no schema for the payload. */
  getValidators(address: PayloadAddress): Sides<Validator | null>;
  /** Null for a plain schema, and for a payload that neither description can route. */
  getRoute(address: PayloadAddress): RouteSummary | null;
  /** Without `inspection`, it parses `text` strictly itself. */
  replayPayload(
    text: string,
    inspection?: PayloadInspection,
    address?: PayloadAddress,
  ): PayloadReplay;
  replayInstance(instance: JsonValue, address: PayloadAddress): PayloadReplay;
  /** Says for each of `errors` whether `listOtherBranches` has any. It costs one replay. */
  findErrorsWithOtherBranches(
    text: string,
    inspection: PayloadInspection,
    errors: EvidenceError[],
    address?: PayloadAddress,
  ): boolean[];
  /** Explains the other branches of each union that encloses `error`, the innermost first. */
  listOtherBranches(
    text: string,
    inspection: PayloadInspection,
    error: EvidenceError,
    address?: PayloadAddress,
  ): OtherBranch[];
};

const NO_ADDRESS: PayloadAddress = {};

/** Most payloads have this result, so they share one. */
export const STABLE_REPLAY: PayloadReplay = {
  baselineValid: true,
  candidateValid: true,
  verdict: 'stable',
  errors: [],
  omittedErrorCounts: { baseline: 0, candidate: 0 },
  newErrorCount: 0,
  causeExamples: null,
  exceedsCauseLimit: false,
};

export const PARSE_ERROR_REPLAY: PayloadReplay = {
  ...STABLE_REPLAY,
  baselineValid: null,
  candidateValid: null,
  verdict: 'parse_error',
};

export function getVerdict(baselineValid: boolean, candidateValid: boolean): Verdict {
  if (baselineValid) {
    return candidateValid ? 'stable' : 'regression';
  }
  return candidateValid ? 'recovered' : 'still_failing';
}

/** Returns undefined when `text` does not parse. */
function parsePayload(text: string, inspection?: PayloadInspection): JsonValue | undefined {
  if (inspection !== undefined) {
    return inspection.parseError === null ? parseInspectedPayload(text, inspection) : undefined;
  }
  const result = parseJson(text);
  return result.ok ? result.value : undefined;
}

function convertToEvidence(
  error: ValidationError,
  side: SchemaSide,
  isNew?: boolean,
): EvidenceError {
  const { instancePointer, schemaPointer, keyword, message } = error;
  return isNew === undefined
    ? { side, instancePointer, schemaPointer, keyword, message }
    : { side, instancePointer, schemaPointer, keyword, message, isNew };
}

function listEvidence(
  baseline: ErrorList,
  { errors, newErrorCount }: ComparedErrors,
): EvidenceError[] {
  const baselineCount = baseline.errors.length;
  const evidence = new Array<EvidenceError>(baselineCount + errors.length);
  for (let index = 0; index < baselineCount; index++) {
    evidence[index] = convertToEvidence(baseline.errors[index], 'baseline');
  }
  for (let index = 0; index < errors.length; index++) {
    evidence[baselineCount + index] = convertToEvidence(
      errors[index],
      'candidate',
      index < newErrorCount,
    );
  }
  return evidence;
}

function replaySelection(selection: SchemaSelection, instance: JsonValue): PayloadReplay {
  const baselineResult = selection.findBaselineErrors(instance);
  const candidateResult = selection.findCandidateErrors(instance, baselineResult, true);
  const baselineValid = baselineResult === NO_ERRORS;
  const candidateValid = candidateResult === NO_ERRORS;
  if (baselineValid && candidateValid) {
    return STABLE_REPLAY;
  }
  const compared = compareErrors(selection, baselineResult, candidateResult, instance);
  const replay: PayloadReplay = {
    baselineValid,
    candidateValid,
    verdict: getVerdict(baselineValid, candidateValid),
    errors: listEvidence(baselineResult, compared),
    omittedErrorCounts: {
      baseline: baselineResult.omittedCount,
      candidate: compared.omittedCount,
    },
    newErrorCount: compared.newErrorCount,
    causeExamples:
      compared.causeExamples?.map(error => convertToEvidence(error, 'candidate', true)) ?? null,
    exceedsCauseLimit: compared.exceedsCauseLimit,
  };
  return compared.isAborted ? { ...replay, isAborted: true } : replay;
}

/** Evaluates the payload again, because stored evidence does not say which unions enclose it. */
function recoverErrors(
  selection: SchemaSelection,
  instance: JsonValue | undefined,
  errors: EvidenceError[],
): (ValidationError | undefined)[] {
  if (instance === undefined) {
    return errors.map(() => undefined);
  }
  const baselineResult = selection.findBaselineErrors(instance);
  const candidateResult = selection.findCandidateErrors(instance, baselineResult, true);
  const compared = compareErrors(selection, baselineResult, candidateResult, instance);
  const errorsBySide = {
    baseline: baselineResult.errors,
    candidate: compared.errors.concat(compared.causeExamples ?? []),
  };
  return errors.map(evidence =>
    errorsBySide[evidence.side].find(error => isSameError(error, evidence)),
  );
}

function listOtherBranches(
  selection: SchemaSelection,
  instance: JsonValue | undefined,
  evidence: EvidenceError,
): OtherBranch[] {
  const [error] = recoverErrors(selection, instance, [evidence]);
  const validator = selection.validators[evidence.side];
  if (error === undefined || validator === null) {
    return [];
  }
  return validator.listOtherBranches(error).map(branch => ({
    schemaPointer: branch.schemaPointer,
    title: branch.title,
    errors: branch.errors.map(branchError => convertToEvidence(branchError, evidence.side)),
    omittedErrorCount: branch.omittedCount,
  }));
}

function buildReplayer(
  selectSchemas: SchemaSelector,
  unsupported: Replayer['unsupported'],
): Replayer {
  function replayInstance(instance: JsonValue, address: PayloadAddress): PayloadReplay {
    const selection = selectSchemas(address);
    const replay = replaySelection(selection, instance);
    const { route } = selection;
    if (route === null) {
      return { ...replay, baselineValid: null, candidateValid: null, verdict: 'unmatched', route };
    }
    if (route === undefined) {
      return replay;
    }
    // The call was served and no longer is, even if its payload did not follow the baseline.
    return { ...replay, verdict: isRouteRemoved(route) ? 'regression' : replay.verdict, route };
  }

  return {
    unsupported,
    getValidators: address => selectSchemas(address).validators,
    getRoute: address => selectSchemas(address).route ?? null,
    replayInstance,
    replayPayload: (text, inspection, address = NO_ADDRESS) => {
      const instance = parsePayload(text, inspection);
      return instance === undefined ? PARSE_ERROR_REPLAY : replayInstance(instance, address);
    },
    findErrorsWithOtherBranches: (text, inspection, errors, address = NO_ADDRESS) =>
      recoverErrors(selectSchemas(address), parsePayload(text, inspection), errors).map(error =>
        hasOtherBranches(error?.union ?? null),
      ),
    listOtherBranches: (text, inspection, error, address = NO_ADDRESS) =>
      listOtherBranches(selectSchemas(address), parsePayload(text, inspection), error),
  };
}

export function createSidesReplayer(sides: Sides<LoadedSide>): Replayer {
  const descriptions = findDescriptions(sides);
  if (descriptions !== null) {
    return buildReplayer(createApiSelector(descriptions), { baseline: [], candidate: [] });
  }
  const schemas = mapSides(sides, getPlainSchema);
  const selection = selectPlainSchemas(schemas);
  return buildReplayer(
    () => selection,
    mapSides(schemas, schema => schema.status.unsupported),
  );
}

export function createReplayer(schemas: SchemaPair): Replayer {
  return createSidesReplayer(loadSides(schemas));
}
