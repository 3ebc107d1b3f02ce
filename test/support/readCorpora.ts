import { listFiles, type TestData } from './testData';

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
export function readCorpora(testData: TestData, kind: 'datasets' | 'revisions'): Corpus[] {
  const names = new Set(listFiles(testData, kind).map(path => path.split('/')[0]));
  return Array.from(names, name => {
    const readText = (fileName: string) => testData[`${kind}/${name}/${fileName}`];
    return {
      name,
      baselineText: readText(kind === 'datasets' ? 'schema.json' : 'baseline.json'),
      candidateText: readText(kind === 'datasets' ? 'schema.json' : 'candidate.json'),
      payloadTexts: readText('instances.jsonl').trimEnd().split('\n'),
      expected: JSON.parse(readText('expected.json')),
    };
  });
}
