/**
 * The text of each third-party file by its relative path, or null when it is not UTF-8. The suites
 * take this instead of a directory, because Hermes has no file system.
 */
export type TestData = Record<string, string | null>;

/** The paths below `directory`, relative to it. */
export function listFiles(testData: TestData, directory: string) {
  return Object.keys(testData)
    .filter(path => path.startsWith(`${directory}/`))
    .map(path => path.slice(directory.length + 1));
}
