import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import { mapSides, type Sides } from '../../schema/comparison/sides';
import type { BranchContext } from '../../schema/comparison/types';
import { createDisjointnessProver } from './createDisjointnessProver';
import { createFingerprinter } from './createFingerprinter';
import { matchBranches } from './matchBranches';

export function createBranchContext(schemas: Sides<ComparedSchema>): BranchContext {
  return {
    getFingerprint: createFingerprinter(schemas),
    matchBranches,
    disjointnessProvers: mapSides(schemas, createDisjointnessProver),
  };
}
