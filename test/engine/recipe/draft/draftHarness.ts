import { createDraftCorpus } from '../../../../bench/harness/createDraftCorpus';
import { applyRecipe } from '../../../../src/engine/recipe/applyRecipe';
import { applyChoice } from '../../../../src/engine/recipe/draft/choices/applyChoice';
import { createQuestion } from '../../../../src/engine/recipe/draft/choices/createQuestion';
import { draftSteps } from '../../../../src/engine/recipe/draft/draftSteps';
import { createReplayer } from '../../../../src/engine/replay/createReplayer';

export type Scenario = { baseline?: unknown; candidate: unknown; payloads: unknown[] };

/** Each payload is a chunk of its own, so that every pass carries its state between chunks. */
export function createDraftHarness({ baseline = {}, candidate, payloads }: Scenario) {
  const replayer = createReplayer({
    baselineText: JSON.stringify(baseline),
    candidateText: JSON.stringify(candidate),
    profile: 'full',
    checksFormats: true,
  });
  const texts = payloads.map(payload => JSON.stringify(payload));
  const corpus = createDraftCorpus(replayer, texts, 1);
  const listResults = steps => texts.map(text => applyRecipe(text, { steps }, null));

  return {
    texts,
    corpus,
    listResults,
    isValid: (text: string) => replayer.replayPayload(text).candidateValid,
    draftSteps: async (steps = [], focus = null) => (await draftSteps(corpus, steps, focus)).steps,
    migratePayloads: steps => listResults(steps).map(result => JSON.parse(result.resultText)),
    listLabels: async (steps, stepIndex = 0) =>
      (await createQuestion(corpus, steps, stepIndex)).choices.map(choice => choice.label),
    async chooseLabel(steps, label: string, stepIndex = 0) {
      const { choices } = await createQuestion(corpus, steps, stepIndex);
      const { step } = choices.find(choice => choice.label === label);
      return applyChoice(corpus, steps, stepIndex, step);
    },
  };
}

export function draftScenario(scenario: Scenario) {
  return createDraftHarness(scenario).draftSteps();
}

export async function migrateScenario(scenario: Scenario) {
  const harness = createDraftHarness(scenario);
  return harness.migratePayloads(await harness.draftSteps());
}
