import { createReplayer } from '../../src/engine/replay/createReplayer';
import type { SchemaOptions } from '../../src/engine/schema/types';
import { markUnknownKeywords } from '../support/markUnknownKeywords';
import { readCorpora, type Corpus } from '../support/readCorpora';
import { replayText } from '../support/replayText';
import type { TestData } from '../support/testData';
import { runSuites, type SuiteCase } from './suiteCases';

function createLineCases(corpus: Corpus, options: SchemaOptions): SuiteCase[] {
  const replayer = createReplayer({ ...corpus, ...options });
  const { baseline, candidate } = replayer.unsupported;
  return corpus.expected.lines.map(({ line, valid, verdict }) => ({
    name: `${corpus.name}, line ${line}`,
    findFailure: () => {
      const expected = verdict ?? (valid ? 'stable' : 'still_failing');
      const actual =
        baseline.length + candidate.length > 0
          ? 'a schema that fails closed'
          : replayText(replayer, corpus.payloadTexts[line - 1]).verdict;
      return actual === expected ? null : `expected ${expected}, got ${actual}`;
    },
  }));
}

function createSubsetCases(corpus: Corpus): SuiteCase[] {
  const { schema, baseline = schema, candidate = schema } = corpus.expected;
  if (baseline?.insideSpecSubset && candidate?.insideSpecSubset) {
    return createLineCases(corpus, { profile: 'subset' });
  }
  const { unsupported } = createReplayer({ ...corpus, profile: 'subset' });
  const isExpected =
    baseline?.insideSpecSubset === (unsupported.baseline.length === 0) &&
    candidate?.insideSpecSubset === (unsupported.candidate.length === 0);
  return [
    { name: corpus.name, findFailure: () => (isExpected ? null : 'expected to fail closed') },
  ];
}

function createFullCases(corpus: Corpus) {
  return createLineCases(corpus, markUnknownKeywords([corpus.baselineText, corpus.candidateText]));
}

export function runCorpusSuite(testData: TestData) {
  return (['datasets', 'revisions'] as const).flatMap(kind => {
    const corpora = readCorpora(testData, kind);
    return runSuites({
      [`${kind}, full profile`]: corpora.flatMap(createFullCases),
      [`${kind}, strict subset`]: corpora.flatMap(createSubsetCases),
    });
  });
}
