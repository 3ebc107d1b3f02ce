import type { JsonValue } from '../json/types';
import type { Sides } from '../schema/comparison/sides';
import type { LoadedSchema } from '../schema/compileSchema';
import type { ErrorFinder } from '../schema/evaluation/runPasses';
import type { ErrorList } from '../schema/evaluation/types';
import { createCandidateErrorFinder } from '../schema/residual/createCandidateErrorFinder';
import { listFailClosedErrors } from './listFailClosedErrors';
import type { SchemaSelection } from './SchemaSelection';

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

export function selectPlainSchemas({ baseline, candidate }: Sides<LoadedSchema>): SchemaSelection {
  return {
    validators: { baseline: baseline.validator, candidate: candidate.validator },
    findBaselineErrors: selectErrorFinder(baseline),
    findCandidateErrors: selectCandidateErrorFinder(baseline, candidate),
    route: undefined,
  };
}
