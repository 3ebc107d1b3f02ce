import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { tryDecodeUtf8 } from '../../src/models/utf8';
import type { TestData } from './testData';

const SUBDIRECTORIES = [
  'datasets',
  'json-parsing',
  'json-patch-tests',
  'json-schema-test-suite',
  'revisions',
];
const OPTIONAL_FILES = ['schema-history.jsonl', '../edge-cases.json', '../review-cases.json'];

export function readTestData(directory: string): TestData {
  const paths = SUBDIRECTORIES.flatMap(name =>
    readdirSync(join(directory, name), { recursive: true, withFileTypes: true }),
  )
    .filter(entry => entry.isFile())
    .map(entry => relative(directory, join(entry.parentPath, entry.name)).replaceAll(sep, '/'))
    .concat(OPTIONAL_FILES.filter(path => existsSync(join(directory, path))));
  return Object.fromEntries(
    paths.sort().map(path => [path, tryDecodeUtf8(readFileSync(join(directory, path)))]),
  );
}
