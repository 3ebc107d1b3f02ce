import type { HttpExchange } from '../../engine/api/types';
import type { SourceRange } from '../../engine/json/types';
import type { MessageKind } from '../../engine/schema/types';
import { createEndpointMatcher } from './endpointFilter';
import { MAX_NAME_STEM_LENGTH } from './fileNames';
import { getPathTemplate } from './getPathTemplate';
import { type HarEntry, parseHarEntry } from './harEntry';
import { listQueryNames } from './listQueryNames';
import { getMediaType, readHarBody } from './readHarBody';
import { splitUrl } from './splitUrl';
import type { CaptureEntry, Endpoint, HarCall, HarOptions } from './types';

/** Bounds an exchange, of which a package's manifest holds one for each payload. */
const MAX_PATH_LENGTH = 2000;

/** RFC 9110, 15.3.5 and 15.4.5. */
const NO_CONTENT_STATUSES = ['204', '304'];

type CallContents = { call: HarCall; contents: CaptureEntry['content'][] };

function truncateNameStem(text: string): string {
  return text.slice(0, MAX_NAME_STEM_LENGTH);
}

/** With both sides, a request without a body is not listed as skipped, since most have none. */
function listMessageKinds({ request }: HarEntry, { bodySide }: HarOptions): MessageKind[] {
  if (bodySide !== 'both') {
    return [bodySide];
  }
  return request.postData?.text || request.postData?.params.length
    ? ['request', 'response']
    : ['response'];
}

function readCall(
  entry: HarEntry,
  entryNumber: number,
  options: HarOptions,
  isEndpointSelected: (endpoint: Endpoint) => boolean,
): CallContents {
  const { request, response } = entry;
  const { method } = request;
  const { host, path, query } = splitUrl(request.url);
  const endpoint = {
    method,
    host: truncateNameStem(host),
    pathTemplate: truncateNameStem(getPathTemplate(path)),
  };
  const status = String(response?.status ?? 0);
  const matchesFilters =
    (options.method ?? method) === method && (options.status ?? status) === status;
  const call = { endpoint, status, jsonBodyCount: 0 };

  function readMessage(messageKind: MessageKind): CaptureEntry['content'] {
    const name = `${method} ${truncateNameStem(path)} (${messageKind} ${entryNumber})`;
    if (!matchesFilters) {
      return { name, reason: 'filteredOut' };
    }
    // The body of a deselected endpoint is read too, because its row keeps its count.
    const body = (messageKind === 'request' ? request.postData : response?.content) ?? null;
    const content = readHarBody(name, body);
    if (messageKind === 'response' && !body?.text && NO_CONTENT_STATUSES.includes(status)) {
      return { name, reason: 'noContentStatus' };
    }
    if (body === null || 'reason' in content) {
      return content;
    }
    call.jsonBodyCount++;
    const exchange: HttpExchange = {
      method,
      host: endpoint.host,
      path: path.slice(0, MAX_PATH_LENGTH),
      // Browsers record 0 for a request that got no response, and Playwright records -1.
      status: response && response.status > 0 ? response.status : null,
      mediaType: getMediaType(body),
      messageKind,
      queryNames: listQueryNames(query, request.queryString),
    };
    return isEndpointSelected(endpoint)
      ? { ...content, exchange }
      : { name, reason: 'filteredOut' };
  }

  return { call, contents: listMessageKinds(entry, options).map(readMessage) };
}

export const INVALID_ENTRY_DETAIL = 'This is not a valid HAR entry.';

/** Without `firstEntryNumber`, the numbers continue from the previous call. */
type HarEntryReader = (
  text: string,
  ranges: Iterable<SourceRange>,
  firstEntryNumber?: number,
) => Generator<CaptureEntry>;

export function formatEntryName(entryNumber: number): string {
  return `Entry ${entryNumber}`;
}

export function createHarEntryReader(options: HarOptions): HarEntryReader {
  const isEndpointSelected = createEndpointMatcher(options.endpoints);
  let entryNumber = 0;
  return function* readEntries(text, ranges, firstEntryNumber = entryNumber + 1) {
    entryNumber = firstEntryNumber - 1;
    for (const { startOffset, endOffset } of ranges) {
      entryNumber++;
      const entry = parseHarEntry(text.slice(startOffset, endOffset));
      if (entry === null) {
        const name = formatEntryName(entryNumber);
        yield { content: { name, reason: 'malformed', detail: INVALID_ENTRY_DETAIL }, endOffset };
        continue;
      }
      const { call, contents } = readCall(entry, entryNumber, options, isEndpointSelected);
      for (const [index, content] of contents.entries()) {
        yield { content, endOffset, call: index === 0 ? call : undefined };
      }
    }
  };
}
