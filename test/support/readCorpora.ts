import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export type Corpus = {
  name: string;
  baselineText: string;
  candidateText: string;
  payloadTexts: string[];
  expected: {
    schema?: { insideSpecSubset: boolean };
    baseline?: { insideSpecSubset: boolean };
    candidate?: { insideSpecSubset: boolean };
    lines: { line: number; valid?: boolean; verdict?: string }[];
  };
};

/** Reads the public corpora. A dataset has one schema, which stands on both sides. */
export function readCorpora(directory: string, kind: 'datasets' | 'revisions'): Corpus[] {
  return readdirSync(join(directory, kind)).map(name => {
    const readText = (fileName: string) =>
      readFileSync(join(directory, kind, name, fileName), 'utf8');
    return {
      name,
      baselineText: readText(kind === 'datasets' ? 'schema.json' : 'baseline.json'),
      candidateText: readText(kind === 'datasets' ? 'schema.json' : 'candidate.json'),
      payloadTexts: readText('instances.jsonl').trimEnd().split('\n'),
      expected: JSON.parse(readText('expected.json')),
    };
  });
}
