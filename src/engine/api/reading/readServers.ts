import type { JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import type { Located, Server } from '../types';
import { listStrings, type ObjectReader } from './ObjectReader';

/** Each variable multiplies the URLs of a server by the number of its values. */
const MAX_URL_COUNT = 100;

/** The host may lack its scheme, as in `api.example.com/v1` or `localhost:8080/v1`. */
const URL_PARTS =
  /^(?:(?:[^/]*:)?\/\/(?:[^/@]*@)?([^/?#]*)|([^/?#]+[.:][^/?#]+|localhost\b))?([^?#]*)/;

function createServer(pointer: string, url: string): Server {
  const [, authority, bareHost, path = ''] = URL_PARTS.exec(url) ?? [];
  const segments = path.split('/').filter(segment => segment !== '' && segment !== '.');
  const basePath = segments.map(segment => `/${segment}`).join('');
  return { pointer, url, host: (authority ?? bareHost)?.toLowerCase() || null, basePath };
}

/** A variable of the path without `enum` can have any value, which the template `{}` stands for. */
function listVariableValues(url: string, name: string, variable: JsonValue): string[] {
  const { enum: allowedValues, default: defaultValue } = isJsonObject(variable) ? variable : {};
  const listedValues = listStrings(allowedValues);
  if (listedValues.length > 0) {
    return listedValues;
  }
  const isInPath =
    !url.startsWith(`{${name}}`) && createServer('', url).basePath.includes(`{${name}}`);
  return [String(defaultValue ?? '')].concat(isInPath ? '{}' : []);
}

function expandServer({ pointer, value }: Located): Server[] {
  const template = typeof value.url === 'string' ? value.url : '';
  const variables = isJsonObject(value.variables) ? value.variables : {};
  let urls = [template];
  for (const [name, variable] of Object.entries(variables)) {
    const values = listVariableValues(template, name, variable);
    urls = urls.flatMap(url => values.map(text => url.split(`{${name}}`).join(text)));
    urls = Array.from(new Set(urls)).slice(0, MAX_URL_COUNT);
  }
  return urls.map(url => createServer(pointer, url));
}

function readSwaggerServer({ value: { host, basePath } }: Located): Server {
  // Swagger forbids a scheme in `host`, but real descriptions have one.
  const origin = typeof host === 'string' ? `//${host.replace(/^\w+:\/\//, '')}` : '';
  return typeof basePath === 'string'
    ? createServer('/basePath', `${origin}/${basePath.replace(/^\//, '')}`)
    : createServer('', origin);
}

/** The last of `owners` that has servers decides. There is always at least one. */
export function readServers(reader: ObjectReader, owners: Located[]): Server[] {
  if (reader.version === '2.0') {
    return [readSwaggerServer(reader.root)];
  }
  const objects = [reader.root, ...owners]
    .reverse()
    .map(owner => reader.listItems(owner, 'servers'))
    .find(servers => servers.length > 0);
  return objects?.flatMap(expandServer) ?? [createServer('', '/')];
}
