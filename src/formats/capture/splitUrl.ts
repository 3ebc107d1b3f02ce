const URL_PARTS = /^(?:[a-z][\w+.-]*:)?(?:\/\/(?:[^/?#]*@)?([^/?#]*))?([^?#]*)(?:\?([^#]*))?/i;
const HOST_AND_PORT = /^(?:\[[\da-f:.]+\]|[^:;]*)(?::\d*)?$/i;
const SEGMENT_PARAMETERS = /;[^/]*/g;

/** Leaves out credentials, the fragment and the parameters of a segment, such as `;jsessionid`. */
export function splitUrl(url: string): { host: string; path: string; query: string } {
  const [, host = '', path = '', query = ''] = URL_PARTS.exec(url) ?? [];
  // An unescaped `/`, `?` or `#` in a password spreads it over the other parts.
  if (!HOST_AND_PORT.test(host)) {
    return { host: '', path: '/', query: '' };
  }
  return {
    host: host.toLowerCase(),
    path: path.startsWith('/') ? path.replace(SEGMENT_PARAMETERS, '') : '/',
    query,
  };
}
