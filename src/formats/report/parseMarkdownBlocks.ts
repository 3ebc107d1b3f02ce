import MarkdownIt, { type Token } from 'markdown-it';

export type MarkdownSpan = { text: string; style: 'plain' | 'strong' | 'emphasis' | 'code' };

/** One row of a rendered report. Nesting is flattened, so that a list can virtualize the rows. */
export type MarkdownBlock =
  | { kind: 'heading'; level: number; spans: MarkdownSpan[] }
  | { kind: 'paragraph'; listDepth: number; isQuoted: boolean; spans: MarkdownSpan[] }
  | { kind: 'tableRow'; isHeader: boolean; cells: MarkdownSpan[][] };

/** The markup that reports write. Anything else, such as a link or HTML, stays text. */
const ENABLED_RULES = ['heading', 'list', 'blockquote', 'table', 'backticks', 'emphasis'];

/** Calls `visit` for each token that is not an opening tag, with the tags that enclose it. */
function visitTokens(tokens: Token[], visit: (token: Token, openTags: string[]) => void): void {
  const openTags: string[] = [];
  for (const token of tokens) {
    if (token.nesting === 1) {
      openTags.push(token.tag);
      continue;
    }
    visit(token, openTags);
    if (token.nesting === -1) {
      openTags.pop();
    }
  }
}

function getSpanStyle(token: Token, openTags: string[]): MarkdownSpan['style'] {
  if (token.type === 'code_inline') {
    return 'code';
  }
  if (openTags.includes('strong')) {
    return 'strong';
  }
  return openTags.includes('em') ? 'emphasis' : 'plain';
}

function listSpans(inlineToken: Token): MarkdownSpan[] {
  const spans: MarkdownSpan[] = [];
  visitTokens(inlineToken.children ?? [], (token, openTags) => {
    if (token.content !== '') {
      spans.push({ text: token.content, style: getSpanStyle(token, openTags) });
    }
  });
  return spans;
}

function createTextBlock(spans: MarkdownSpan[], openTags: string[]): MarkdownBlock {
  const headingMatch = /^h(\d)$/.exec(openTags[openTags.length - 1]);
  if (headingMatch !== null) {
    return { kind: 'heading', level: Number(headingMatch[1]), spans };
  }
  const listDepth = openTags.filter(tag => tag === 'li').length;
  return { kind: 'paragraph', listDepth, isQuoted: openTags.includes('blockquote'), spans };
}

export function parseMarkdownBlocks(text: string): MarkdownBlock[] {
  const blocks: MarkdownBlock[] = [];
  let cells: MarkdownSpan[][] = [];
  const tokens = new MarkdownIt('zero').enable(ENABLED_RULES).parse(text, {});
  visitTokens(tokens, (token, openTags) => {
    if (token.type === 'tr_close') {
      blocks.push({ kind: 'tableRow', isHeader: openTags.includes('thead'), cells });
      cells = [];
    } else if (token.type === 'inline' && openTags.includes('tr')) {
      cells.push(listSpans(token));
    } else if (token.type === 'inline') {
      blocks.push(createTextBlock(listSpans(token), openTags));
    }
  });
  return blocks;
}
