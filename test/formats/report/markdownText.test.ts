import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import {
  formatCodeSpan,
  formatProse,
  formatSentence,
} from '../../../src/formats/report/markdownText';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createReport, createResult } from './createReport';
import { SINGLE_LINE_USER_TEXT, USER_TEXT } from './userText';

const markdown = new MarkdownIt({ html: true, linkify: true });

/** Puts `text` in every position of a report that holds text from the user. */
function parseReportWithText(text) {
  const error = { side: 'candidate', instancePointer: text, schemaPointer: text };
  const report = createReport('markdown', {
    projectName: text,
    scope: { kind: 'payloads', label: text },
    causes: [{ instancePattern: text, message: text, payloadCount: 1 }],
    run: {
      schemaOptions: { profile: 'full', annotationKeywords: [text, text] },
      unsupported: { baseline: [], candidate: [{ pointer: text, reason: text }] },
    },
    results: [
      createResult({
        fileName: text,
        parseError: { line: 1, column: 1, message: text },
        errors: [{ ...error, keyword: text, message: text }],
      }),
    ],
  });
  return markdown.parse(report, {}).flatMap(token => token.children ?? [token]);
}

function listMarkupTypes(tokens) {
  return tokens.map(token => token.type).filter(type => !['text', 'code_inline'].includes(type));
}

test('no user text adds or removes a cell, a link, an image, HTML or any other markup', () => {
  const expectedTypes = listMarkupTypes(parseReportWithText('word'));

  fc.assert(
    fc.property(USER_TEXT, text => {
      expect(listMarkupTypes(parseReportWithText(text))).toEqual(expectedTypes);
    }),
    getPropertyParameters(300),
  );
});

test('whatever GitHub turns into a mention, a reference or an emoji stays inside code', () => {
  fc.assert(
    fc.property(USER_TEXT, text => {
      const prose = parseReportWithText(text).filter(token => token.type === 'text');
      expect(prose.map(token => token.content).join('\n')).not.toMatch(/[@#$]|GH-|:smile:|example/);
    }),
    getPropertyParameters(200),
  );
});

test('a code span renders exactly the text that it was given', () => {
  fc.assert(
    fc.property(SINGLE_LINE_USER_TEXT, text => {
      // markdown-it strips a span of only spaces, which CommonMark leaves whole.
      fc.pre(text.trim() !== '');
      const [{ children }] = markdown.parseInline(formatCodeSpan(text), {});
      expect(children.map(token => token.content)).toEqual([text]);
    }),
    getPropertyParameters(300),
  );
});

test('a line break in a code span is shown as an escape', () => {
  expect(formatCodeSpan('a\nb')).toBe('`a\\u000ab`');
});

test.each([
  ['must be >= 0.5', 'must be >= 0.5'],
  ['must have property "sku"', 'must have property `"sku"`'],
  ['Ask @octocat first', 'Ask `@octocat` first'],
])('the plain words of %j stay prose', (text, expected) => {
  expect(formatProse(text)).toBe(expected);
});

test.each([
  ["We've told the café's back-end team (twice).", "We've told the café's back-end team (twice)."],
  [
    'See JIRA-12, and ask @octocat about app 3.1',
    'See `JIRA-12,` and ask `@octocat` about app 3.1',
  ],
  ['1. First', '`1.` First'],
  ['十一月に告知済み。', '十一月に告知済み。'],
])('only the words of the sentence %j that could be markup become code', (text, expected) => {
  expect(formatSentence(text)).toBe(expected);
});

test('a sentence at the start of a line is one paragraph without markup', () => {
  fc.assert(
    fc.property(USER_TEXT, text => {
      fc.pre(text.trim() !== '');
      const tokens = markdown
        .parse(formatSentence(text), {})
        .flatMap(token => token.children ?? [token]);
      expect(listMarkupTypes(tokens)).toEqual(['paragraph_open', 'paragraph_close']);
    }),
    getPropertyParameters(300),
  );
});

test('whatever GitHub would link in a sentence stays inside code', () => {
  fc.assert(
    fc.property(USER_TEXT, text => {
      const [{ children }] = markdown.parseInline(formatSentence(text), {});
      const prose = children.filter(token => token.type === 'text').map(token => token.content);
      expect(prose.join('\n')).not.toMatch(/[@#$]|GH-\d|:smile:|example/);
    }),
    getPropertyParameters(200),
  );
});
