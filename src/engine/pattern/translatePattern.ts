type Translation = {
  source: string;
  flags: '' | 'i';
  /** The first construct of another engine that has no translation. */
  foreignConstruct: string | null;
};

const IGNORE_CASE_PREFIX = '(?i)';

/** `\Z` also matches before a final line feed, as in PCRE, Java, .NET and Ruby. */
const ANCHORS: Record<string, string | undefined> = { '\\A': '^', '\\z': '$', '\\Z': '(?=\\n?$)' };

/** An escape or a class with members, so that neither is mistaken for syntax around it. */
const ESCAPE_OR_CLASS = /\\[^]|\[(?!\^?\])(?:\\[^]|[^\\\]]+)*\]?/g;

/** A whole escape that ECMA-262 defines. */
const STANDARD_ESCAPE =
  /\\(?:[^A-Za-z]|[bBdDfnrsStvwW]|c[A-Za-z]|x[\da-fA-F]{2}|u[\da-fA-F]{4}|[upP]\{|k<)/g;

/** Without Unicode mode, ECMA-262 reads these as literal text. */
const CONSTRUCTS_ANYWHERE = [
  // An escaped letter that is not standard, such as `\h`, `\Q` or `\x{41}`.
  /\\[A-Za-z]/,
  // A POSIX class.
  /\[:\^?[a-z]+:\]/,
  // A class inside a class: a union, an intersection or a subtraction.
  /\[[^[\]]*(?:\[[^[\]]+\][^[\]]*)+\]/,
];

const CONSTRUCTS_OUTSIDE_CLASSES = [
  // A class whose first member is `]`.
  /\[\^?\][^[\]]*\]/,
  // A quantifier without a minimum, or a possessive one.
  /\{,\d+\}|[*+?]\+/,
  // Inline flags, and other kinds of group.
  /\(\?(?:[a-zA-Z-]+\)|P[<=]|[>#|])/,
];

/** Keeps the length, so that an index in the result is one in `source`. */
function maskMatches(source: string, regExp: RegExp): string {
  return source.replace(regExp, match => '_'.repeat(match.length));
}

function findForeignConstruct(source: string): string | null {
  const withoutEscapes = maskMatches(source, STANDARD_ESCAPE);
  const withoutClasses = maskMatches(source, ESCAPE_OR_CLASS);
  const match = [
    ...CONSTRUCTS_ANYWHERE.map(construct => construct.exec(withoutEscapes)),
    ...CONSTRUCTS_OUTSIDE_CLASSES.map(construct => construct.exec(withoutClasses)),
  ].find(result => result !== null);
  return match ? source.slice(match.index, match.index + match[0].length) : null;
}

/** Rewrites `\A`, `\z`, `\Z` and a leading `(?i)` for ECMA-262. */
export function translatePattern(pattern: string): Translation {
  const source = pattern.replace(ESCAPE_OR_CLASS, token => ANCHORS[token] ?? token);
  const start = source.startsWith('^') ? '^' : '';
  const ignoresCase = source.startsWith(IGNORE_CASE_PREFIX, start.length);
  const body = ignoresCase ? source.replace(IGNORE_CASE_PREFIX, '') : source;
  return {
    source: body,
    flags: ignoresCase ? 'i' : '',
    foreignConstruct: findForeignConstruct(body),
  };
}
