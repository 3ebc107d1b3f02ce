// ESLint's rule against cycles skips type-only imports, and does not look at directories.
import { readdirSync, readFileSync } from 'node:fs';
import { join, posix, sep } from 'node:path';

const SOURCE_DIRECTORY = join(__dirname, '../src');

/** Each import as the pair of its importing and its imported module, without extensions. */
function listImports() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => /\.tsx?$/.test(path) && !path.includes('generated'))
    .flatMap(path => {
      const module = path.replaceAll(sep, '/').replace(/\.tsx?$/, '');
      const matches = readFileSync(join(SOURCE_DIRECTORY, path), 'utf8').matchAll(
        / from '(\.[^']+)';/g,
      );
      return Array.from(matches, ([, target]) => [module, posix.join(module, '..', target)]);
    });
}

/** Lifts an import to the two files or directories that are siblings, such as `store` and `models`. */
function liftToSiblings([source, target]) {
  const [sourceNames, targetNames] = [source.split('/'), target.split('/')];
  const length = sourceNames.findIndex((name, index) => name !== targetNames[index]) + 1;
  return [sourceNames.slice(0, length).join('/'), targetNames.slice(0, length).join('/')];
}

/** Returns the members of one cycle, or null. */
function findCycle(imports) {
  const visited = new Set();
  function searchFrom(module, path) {
    if (path.includes(module)) {
      return path.slice(path.indexOf(module));
    }
    if (visited.has(module)) {
      return null;
    }
    visited.add(module);
    const targets = imports.filter(([source]) => source === module).map(([, target]) => target);
    return targets.map(target => searchFrom(target, [...path, module])).find(Boolean) ?? null;
  }
  return imports.map(([source]) => searchFrom(source, [])).find(Boolean) ?? null;
}

test('no modules import each other', () => {
  expect(findCycle(listImports())).toBeNull();
});

test('no directories of pages import each other', () => {
  const pageImports = listImports().filter(([source]) => source.startsWith('pages/'));

  expect(findCycle(pageImports.map(liftToSiblings))).toBeNull();
});
