import fc from 'fast-check';
import { getValueByPointer } from 'fast-json-patch';
import { findCounterexamples } from '../../src/engine/counterexamples/findCounterexamples';
import { diffSchemas } from '../../src/engine/diff/diffSchemas';
import { getPropertyParameters } from '../support/getPropertyParameters';
import { markUnknownKeywords } from '../support/markUnknownKeywords';
import { readCorpora, type Corpus } from '../support/readCorpora';
import type { TestData } from '../support/testData';
import { compileWithAjv } from './compileWithAjv';
import { listKeywordEdits, type KeywordEdit } from './listKeywordEdits';

const EDITS_PER_DATASET = 12;
const MIN_FOUND_RATIO = 0.85;

type Outcome = { description: string; status: 'confirmed' | 'missed' | 'refuted' };

function applyEdit(schemaText: string, { pointer, keyword, value }: KeywordEdit) {
  const schema = JSON.parse(schemaText);
  getValueByPointer(schema, pointer)[keyword] = value;
  return JSON.stringify(schema);
}

/** Draws a keyword and then a position, so that the common keywords do not crowd out the others. */
function sampleEdits(schemaText: string) {
  const edits = listKeywordEdits(JSON.parse(schemaText));
  const editsByKeyword = [...new Set(edits.map(edit => edit.keyword))].map(keyword =>
    edits.filter(edit => edit.keyword === keyword),
  );
  const arbitraries = editsByKeyword.map(list => fc.nat(list.length - 1).map(index => list[index]));
  return fc.sample(fc.noBias(fc.oneof(...arbitraries)), getPropertyParameters(EDITS_PER_DATASET));
}

/** Returns the outcomes without and with the corpus, for each edit that is tagged tighten. */
function checkDataset({ name, baselineText, payloadTexts }: Corpus): Outcome[][] {
  const options = markUnknownKeywords([baselineText]);
  const validateBaseline = compileWithAjv(baselineText);
  return sampleEdits(baselineText).flatMap(edit => {
    const schemas = { ...options, baselineText, candidateText: applyEdit(baselineText, edit) };
    if (diffSchemas(schemas).entries[0]?.direction !== 'tighten') {
      return [];
    }
    const description = `${name}, ${edit.keyword} at ${edit.pointer}`;
    const validateCandidate = compileWithAjv(schemas.candidateText);
    const outcomes = [[], payloadTexts].map((corpusTexts): Outcome => {
      const [counterexample] = findCounterexamples(schemas, corpusTexts);
      if (counterexample === undefined) {
        return { description, status: 'missed' };
      }
      const payload = JSON.parse(counterexample.payloadText);
      const isConfirmed = validateBaseline(payload) && !validateCandidate(payload);
      return { description, status: isConfirmed ? 'confirmed' : 'refuted' };
    });
    return [outcomes];
  });
}

/** Some edits have no counterexample, so misses fail only when too many of them occur. */
function summarizeOutcomes(label: string, outcomes: Outcome[]) {
  const passedCount = outcomes.filter(({ status }) => status === 'confirmed').length;
  const toleratesMisses = passedCount >= MIN_FOUND_RATIO * outcomes.length;
  const failures = outcomes
    .filter(({ status }) => status === 'refuted' || (status === 'missed' && !toleratesMisses))
    .map(({ description, status }) => `${description}: ${status}`);
  const name = `counterexamples ${label}, for ${outcomes.length} tightening edits`;
  return { name, passedCount, failures };
}

export function runCounterexampleSuite(testData: TestData) {
  const outcomes = readCorpora(testData, 'datasets').flatMap(checkDataset);
  return ['without a corpus', 'with a corpus'].map((label, index) =>
    summarizeOutcomes(
      label,
      outcomes.map(pair => pair[index]),
    ),
  );
}
