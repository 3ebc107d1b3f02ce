const DEFAULT_SEED = 6902;

/** fast-check parameters. PROPERTY_RUN_FACTOR and PROPERTY_SEED select a longer or another run. */
export function getPropertyParameters(runCount: number) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED),
    numRuns: runCount * Number(process.env.PROPERTY_RUN_FACTOR ?? 1),
  };
}
