/**
 * True on runtimes such as Node 24.16, whose `JSON.parse` mistakes an escaped key for an earlier
 * key that contains a backslash. Hermes, which runs the app, does not. The second key below is a
 * line feed, and such a runtime returns a backslash for it.
 */
export function hasEscapedKeyDefect() {
  const first = JSON.parse(String.raw`{"probe":0,"\\":0}`);
  const second = JSON.parse(String.raw`{"probe":0,"\n":0}`);
  return Object.keys(first)[1] === Object.keys(second)[1];
}
