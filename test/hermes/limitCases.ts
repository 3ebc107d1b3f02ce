// Hermes has limits that Node does not have, so Jest cannot check these answers.
import { diffSchemas } from '../../src/engine';
import { formatJson } from '../../src/engine/json/display/formatJson';
import { inspectPayload } from '../../src/engine/json/parsing/inspectPayload';
import { MAX_NESTING_DEPTH } from '../../src/engine/limits';
import { parsePatch } from '../../src/engine/patch/parsePatch';
import { listPayloadRows } from '../../src/engine/payloadTree/listPayloadRows';
import { parsePayloadTree } from '../../src/engine/payloadTree/PayloadNode';
import { searchPayloadTree } from '../../src/engine/payloadTree/searchPayloadTree';
import { finishSlices } from '../../src/engine/slices';
import { locatePointer } from '../../src/engine/pointer/locatePointer';
import { COMMON_DATE_FORMATS, ISO_DATE } from '../../src/engine/recipe/dates/dateFormats';
import { reformatDate } from '../../src/engine/recipe/dates/reformatDate';
import { createReplayer } from '../../src/engine/replay/createReplayer';
import { parseSearchQuery } from '../../src/engine/search/parseSearchQuery';
import { searchContent } from '../../src/engine/search/searchContent';
import { finishSlices } from '../../src/engine/slices';
import { parseMarkdownBlocks } from '../../src/formats/report/parseMarkdownBlocks';
import type { SuiteCase } from '../conformance/suiteCases';
import { applyPatchWithProof } from '../support/applyPatchWithProof';
import { createList } from '../../bench/corpora/createRandom';
import { createLargePayloadCorpus } from '../../bench/corpora/orders';
import { createReferenceChain } from '../support/createReferenceChain';
import { surveyFields } from '../support/surveyFields';
import { findMinimalExample } from '../support/findMinimalExample';
import { describeChainedApiDiff } from './describeChainedApiDiff';

const DEPTH = MAX_NESTING_DEPTH;

function nestArrays(depth: number, innermost = '1') {
  return '['.repeat(depth) + innermost + ']'.repeat(depth);
}

function nestObjects(depth: number, innermost = '1') {
  return '{"a":'.repeat(depth) + innermost + '}'.repeat(depth);
}

function nestItemSchemas(depth: number, innermost: string) {
  return '{"items":'.repeat(depth) + innermost + '}'.repeat(depth);
}

function getParseMessage(text: string) {
  return inspectPayload(text).parseError?.message ?? 'valid';
}

/** The baseline differs in one keyword, so that the two schemas are compared as well. */
function getFirstMessage(schemaText: string, payloadText: string) {
  const baselineText = `{"minProperties":0,${schemaText.slice(1)}`;
  const replayer = createReplayer({
    baselineText,
    candidateText: schemaText,
    profile: 'full',
    checksFormats: true,
  });
  const { errors } = replayer.replayPayload(payloadText, inspectPayload(payloadText));
  return errors[0]?.message ?? 'valid';
}

function getPatchOutcome(documentText: string, operationText: string) {
  const parsed = parsePatch(`[${operationText}]`);
  const options = { expandsWildcards: true };
  const result = parsed.ok && applyPatchWithProof(documentText, parsed.patch, options);
  return result && result.ok && result.restoredText === documentText ? 'proven' : 'failed';
}

function findMatchedText(payloadText: string, searchText: string) {
  return (
    finishSlices(searchContent(payloadText, parseSearchQuery(searchText)))?.matched ?? 'no match'
  );
}

function createCase(name: string, expectedStart: string, getAnswer: () => string): SuiteCase {
  function findFailure() {
    const answer = getAnswer();
    return answer.startsWith(expectedStart)
      ? null
      : `expected "${expectedStart}", got "${answer.slice(0, 200)}"`;
  }
  return { name, findFailure };
}

function createReplayCase(
  name: string,
  expectedStart: string,
  schemaText: string,
  payloadText: string,
) {
  return createCase(name, expectedStart, () => getFirstMessage(schemaText, payloadText));
}

function createChainText(length: number, link) {
  return JSON.stringify(createReferenceChain(length, link));
}

const largeText = createLargePayloadCorpus(3500).payloadTexts[0];
const wideText = `{${createList(250_000, index => `"key${index}":0`)}}`;
const longNumber = '7'.repeat(100_000);
const longDivisor = '3'.repeat(50_000);
const deepValue = nestObjects(DEPTH - 2);
const recursiveUnion = `{"anyOf":[{"properties":{"a":{"$ref":"#"}},"type":"object"},{"const":1}],"unevaluatedProperties":false}`;
const deepText = nestArrays(DEPTH, '0.12345678901234568');
const deepPair = {
  baselineText: nestItemSchemas(DEPTH - 1, '{}'),
  candidateText: nestItemSchemas(DEPTH - 1, '{"type":"null"}'),
  profile: 'full',
};

export const LIMIT_CASES: SuiteCase[] = [
  createCase('5 MB, valid', 'valid', () => getParseMessage(largeText)),
  createCase('5 MB, cut short', 'Unexpected end', () => getParseMessage(largeText.slice(0, -1))),
  createCase('5 MB, too deep at its end', 'Nesting', () =>
    getParseMessage(`${largeText.slice(0, -1)},${nestArrays(DEPTH)}]`),
  ),
  createCase('250,000 members', 'An object has more', () => getParseMessage(wideText)),

  createCase('minimal example at the deepest nesting', '"text"', () => {
    const result = findMinimalExample(createReplayer(deepPair), nestArrays(DEPTH - 1, '"a"'));
    return result.example.text.replace(/[\s[\]]/g, '');
  }),

  createCase('tree search and rows at the deepest nesting', '0.12345678901234568', () => {
    const { root } = parsePayloadTree(deepText);
    const [revealedPointer] = finishSlices(searchPayloadTree(root, '345678')).pointers;
    return listPayloadRows(root, { expanded: [], revealedPointer }).rows[DEPTH - 1].text;
  }),

  createReplayCase('1e999999999', 'must be a multiple', '{"multipleOf":3}', '1e999999999'),
  createReplayCase('100,000 digits', 'valid', '{"multipleOf":77}', longNumber),
  createReplayCase(
    '100,000 by 2,000 digits',
    'valid',
    `{"multipleOf":${'7'.repeat(2000)}}`,
    longNumber,
  ),
  createReplayCase(
    '100,000 by 50,000 digits',
    'could not',
    `{"multipleOf":${longDivisor}}`,
    longNumber,
  ),
  createReplayCase(
    'backtracking pattern',
    'must match',
    '{"pattern":"^(a+)+$"}',
    `"${'a'.repeat(60)}!"`,
  ),

  createReplayCase(
    'optional group in a repetition',
    'must match',
    '{"pattern":"^(/([a-z]+)?)+$"}',
    `"${'/mailserver'.repeat(5)} "`,
  ),
  createReplayCase('string anchors', 'valid', '{"pattern":"\\\\A[a-z]+\\\\z"}', '"abc"'),
  createReplayCase('inline flag', 'valid', '{"pattern":"(?i)^(a+)+$"}', `"${'A'.repeat(60)}"`),
  createReplayCase('POSIX class', 'could not', '{"pattern":"[[:alpha:]]"}', '"a"'),
  ...['email', 'idn-email'].map(format =>
    createReplayCase(
      `two addresses as one ${format}`,
      'must be an email',
      `{"format":"${format}"}`,
      `"a@${'mailserver.'.repeat(6)}com, b@example.com"`,
    ),
  ),
  createReplayCase('4 MB of Base64', 'valid', '{"format":"byte"}', `"${'A'.repeat(4_000_000)}"`),
  createReplayCase('4 MB URI', 'valid', '{"format":"uri"}', `"data:,${'A'.repeat(4_000_000)}"`),

  createReplayCase('deep const', 'valid', `{"const":${deepValue}}`, deepValue),
  createReplayCase('deep const, quoted', 'must be {"a"', `{"const":${deepValue}}`, '1'),
  createReplayCase('deep enum', 'valid', `{"enum":[${deepValue}]}`, deepValue),
  createReplayCase(
    'deep uniqueItems',
    'must not',
    '{"uniqueItems":true}',
    `[${createList(9, () => deepValue)}]`,
  ),
  createReplayCase('deep schema', 'must be null', deepPair.candidateText, nestArrays(DEPTH - 1)),
  createReplayCase('deep recursion', 'valid', recursiveUnion, nestObjects(DEPTH)),
  createReplayCase('deep recursion, invalid', 'must be', recursiveUnion, nestObjects(DEPTH, '2')),
  createReplayCase(
    'deep contains',
    'valid',
    '{"contains":{"$ref":"#"},"unevaluatedItems":false}',
    nestArrays(DEPTH),
  ),
  createReplayCase(
    'deep pattern',
    'could not be checked: the pattern',
    `{"pattern":"^${'('.repeat(DEPTH)}a+${')+'.repeat(DEPTH)}$"}`,
    '"a"',
  ),

  createCase('deep fields', String(DEPTH + 1), () =>
    String(surveyFields({}, [JSON.parse(nestObjects(DEPTH))]).entries.length),
  ),
  createCase('deep recursive fields', String(DEPTH), () => {
    const schema = { properties: { a: { $ref: '#' } } };
    const { entries } = surveyFields(schema, [JSON.parse(nestObjects(DEPTH))]);
    return String(entries[1].statistics.valueCount);
  }),
  createCase('deep search', '🚚', () =>
    findMatchedText(nestObjects(DEPTH, '"\\ud83d\\ude9a"'), 'a = “🚚”'),
  ),
  createCase('search of 5 MB that do not parse', '"a":"É"', () =>
    findMatchedText(`{${'"a":"\\u00e8",'.repeat(380_000)}"a":"\\u00c9"`, 'a = é'),
  ),
  createCase('deep format', 'true', () => String(formatJson(deepText).ok)),
  createCase('deep pointer', 'true', () =>
    String(locatePointer(deepText, '/0'.repeat(DEPTH)) !== null),
  ),
  createCase('deep patch with wildcards', 'proven', () =>
    getPatchOutcome(deepText, `{"op":"replace","path":"${'/*'.repeat(DEPTH)}","value":2}`),
  ),
  createCase('deep patch test', 'proven', () =>
    getPatchOutcome(deepText, `{"op":"test","path":"","value":${deepText.replace('[', '[ ')}}`),
  ),
  ...COMMON_DATE_FORMATS.filter(({ format }) => format !== ISO_DATE).map(({ format, example }) =>
    createCase(`date in ${format}`, '"2024-01-31"', () => {
      const valueText = format.startsWith('unix') ? example : `"${example}"`;
      const change = reformatDate(valueText, format, ISO_DATE);
      return change.kind === 'changed' ? change.valueText : change.kind;
    }),
  ),

  createCase(
    'date that does not exist',
    'undecided',
    () => reformatDate('"2023-02-29"', ISO_DATE, 'dd/MM/yyyy').kind,
  ),

  createReplayCase(
    '20,000 references',
    'must be a string',
    createChainText(20_000, next => next),
    '1',
  ),
  createReplayCase(
    '20,000 negations',
    'could not be checked',
    createChainText(20_000, next => ({ not: { not: next } })),
    '1',
  ),
  createReplayCase(
    '2^60 paths',
    'must match one',
    createChainText(60, next => ({ anyOf: [next, next] })),
    '1',
  ),
  ...['items', 'additionalProperties', 'not'].map(keyword =>
    createCase(`deep ${keyword}, moved into allOf`, 'true', () => {
      const baselineText = `{"${keyword}":`.repeat(200) + '{"const":1}' + '}'.repeat(200);
      const candidateText = `{"allOf":[${baselineText}],"anyOf":[{}]}`;
      const { outcome } = diffSchemas({ baselineText, candidateText, profile: 'full' });
      return String(outcome.kind !== 'cannotCompare');
    }),
  ),
  createCase('report preview', 'heading paragraph tableRow', () =>
    parseMarkdownBlocks('# Café\n\n> - **`a`** _b_\n\n| c |\n| --- |')
      .map(block => block.kind)
      .join(' '),
  ),
  createCase('deep diff', 'tighten', () => diffSchemas(deepPair).entries[0].direction),
  createCase('API of 5,000 chained components', 'breaking 5000 0 null', describeChainedApiDiff),
];
