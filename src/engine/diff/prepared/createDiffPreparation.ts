import { memoize } from '../../memoize';
import type { SchemaPair } from '../../schema/types';
import { compareSchemas } from '../compareSchemas';
import { preparePlainDiff } from './preparePlainDiff';
import type { PreparedDiff } from './types';

export type DiffPreparation = {
  /** Does one part of the work of `getDiff` in advance, and returns the number of parts. */
  runDiffStep(stepIndex: number): number;
  getDiff(): PreparedDiff;
};

export function createDiffPreparation(schemas: SchemaPair): DiffPreparation {
  const getComparison = memoize(() => compareSchemas(schemas));
  const steps = [getComparison];
  return {
    runDiffStep: stepIndex => {
      steps[stepIndex]();
      return steps.length;
    },
    getDiff: memoize(() => preparePlainDiff(getComparison(), schemas.role)),
  };
}
