import { parseInspectedPayload } from '../json/parsing/inspectPayload';
import { parseJson } from '../json/parsing/parseJson';
import type { JsonValue, PayloadInspection } from '../json/types';
import { loadSchema, type LoadedSchema } from '../schema/compileSchema';
import type { Validator } from '../schema/evaluation/createValidator';
import { isSameError } from '../schema/evaluation/ErrorReporter';
import { hasOtherBranches } from '../schema/evaluation/listOtherBranches';
import { NO_ERRORS, type ErrorFinder } from '../schema/evaluation/runPasses';
import type { ErrorList, ValidationError } from '../schema/evaluation/types';
import { createCandidateErrorFinder } from '../schema/residual/createCandidateErrorFinder';
import type { SchemaPair, SchemaSide, UnsupportedKeyword } from '../schema/types';
import { compareErrors } from './compareErrors';
import { listFailClosedErrors } from './listFailClosedErrors';
import type { ComparedErrors, EvidenceError, PayloadReplay, Verdict } from './types';

/** A branch of a failed `anyOf` or `oneOf` whose errors are not part of the evidence. */
export type OtherBranch = {
  /** The location of the branch, after resolving `$ref`. */
  schemaPointer: string;
  title: string | null;
  errors: EvidenceError[];
  omittedErrorCount: number;
};

/** In each method, `inspection` is the result of `inspectPayload(text)`. */
export type Replayer = {
  /** A side fails closed unless its list is empty. */
  unsupported: Record<SchemaSide, UnsupportedKeyword[]>;
  /** Null when the candidate fails closed. */
  candidateValidator: Validator | null;
  /** Without `inspection`, it parses `text` strictly itself. */
  replayPayload(text: string, inspection?: PayloadInspection): PayloadReplay;
  /** Says for each of `errors` whether `listOtherBranches` has any. It costs one replay. */
  findErrorsWithOtherBranches(
    text: string,
    inspection: PayloadInspection,
    errors: EvidenceError[],
  ): boolean[];
  /** Explains the other branches of each union that encloses `error`, the innermost first. */
  listOtherBranches(
    text: string,
    inspection: PayloadInspection,
    error: EvidenceError,
  ): OtherBranch[];
};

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

const PARSE_ERROR_REPLAY: PayloadReplay = {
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

function selectErrorFinder({
  status,
  validator,
}: LoadedSchema): (instance: JsonValue) => ErrorList {
  if (validator !== null) {
    return validator.findErrors;
  }
  const errorList = listFailClosedErrors(status.unsupported);
  return () => errorList;
}

function selectCandidateErrorFinder(baseline: LoadedSchema, candidate: LoadedSchema): ErrorFinder {
  if (baseline === candidate) {
    return (_, baselineErrors) => baselineErrors;
  }
  if (baseline.validator !== null && candidate.validator !== null) {
    return createCandidateErrorFinder(baseline.validator, candidate.validator);
  }
  const findErrors = selectErrorFinder(candidate);
  return instance => findErrors(instance);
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
  const evidence: EvidenceError[] = [];
  for (let index = 0; index < baseline.errors.length; index++) {
    evidence.push(convertToEvidence(baseline.errors[index], 'baseline'));
  }
  for (let index = 0; index < errors.length; index++) {
    evidence.push(convertToEvidence(errors[index], 'candidate', index < newErrorCount));
  }
  return evidence;
}

export function createReplayer(schemas: SchemaPair): Replayer {
  const isSameSchema = schemas.baselineText === schemas.candidateText;
  const baseline = loadSchema(schemas.baselineText, schemas);
  const candidate = isSameSchema ? baseline : loadSchema(schemas.candidateText, schemas);
  const validators = { baseline: baseline.validator, candidate: candidate.validator };
  const findBaselineErrors = selectErrorFinder(baseline);
  const findCandidateErrors = selectCandidateErrorFinder(baseline, candidate);

  function replayPayload(text: string, inspection?: PayloadInspection): PayloadReplay {
    const instance = parsePayload(text, inspection);
    if (instance === undefined) {
      return PARSE_ERROR_REPLAY;
    }
    const baselineResult = findBaselineErrors(instance);
    const candidateResult = findCandidateErrors(instance, baselineResult);
    const baselineValid = baselineResult === NO_ERRORS;
    const candidateValid = candidateResult === NO_ERRORS;
    if (baselineValid && candidateValid) {
      return STABLE_REPLAY;
    }
    const compared = compareErrors(validators, baselineResult, candidateResult, instance);
    return {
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
  }

  /** Evaluates the payload again, because stored evidence does not say which unions enclose it. */
  function recoverErrors(
    text: string,
    inspection: PayloadInspection,
    errors: EvidenceError[],
  ): (ValidationError | undefined)[] {
    const instance = parsePayload(text, inspection);
    if (instance === undefined) {
      return errors.map(() => undefined);
    }
    const baselineResult = findBaselineErrors(instance);
    const candidateResult = findCandidateErrors(instance, baselineResult);
    const compared = compareErrors(validators, baselineResult, candidateResult, instance);
    const errorsBySide = {
      baseline: baselineResult.errors,
      candidate: compared.errors.concat(compared.causeExamples ?? []),
    };
    return errors.map(evidence =>
      errorsBySide[evidence.side].find(error => isSameError(error, evidence)),
    );
  }

  function listOtherBranches(
    text: string,
    inspection: PayloadInspection,
    evidence: EvidenceError,
  ): OtherBranch[] {
    const [error] = recoverErrors(text, inspection, [evidence]);
    const validator = validators[evidence.side];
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

  return {
    unsupported: { baseline: baseline.status.unsupported, candidate: candidate.status.unsupported },
    candidateValidator: candidate.validator,
    replayPayload,
    findErrorsWithOtherBranches: (text, inspection, errors) =>
      recoverErrors(text, inspection, errors).map(error => hasOtherBranches(error?.union ?? null)),
    listOtherBranches,
  };
}
