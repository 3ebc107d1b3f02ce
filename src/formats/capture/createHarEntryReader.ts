import type { SourceRange } from '../../engine/json/types';
import { createEndpointMatcher } from './endpointFilter';
import { MAX_NAME_STEM_LENGTH } from './fileNames';
import { getPathTemplate } from './getPathTemplate';
import { type HarEntry, parseHarEntry, splitUrl } from './harEntry';
import { readHarBody } from './readHarBody';
import type { CaptureEntry, Endpoint, HarOptions } from './types';

function readExchange(
  { request, response }: HarEntry,
  entryNumber: number,
  options: HarOptions,
  isEndpointSelected: (endpoint: Endpoint) => boolean,
): Omit<CaptureEntry, 'endOffset'> {
  const { method } = request;
  const { host, path } = splitUrl(request.url);
  const clipText = (text: string): string => text.slice(0, MAX_NAME_STEM_LENGTH);
  const endpoint = { method, host: clipText(host), pathTemplate: clipText(getPathTemplate(path)) };
  const status = String(response?.status ?? 0);
  const name = `${method} ${clipText(path)} (${options.bodySide} ${entryNumber})`;
  const filteredItem = { name, reason: 'filteredOut' } as const;
  if ((options.method ?? method) !== method || (options.status ?? status) !== status) {
    return { content: filteredItem, exchange: { endpoint, status, hasJsonBody: false } };
  }
  // The body of a deselected endpoint is read too, because its row keeps its count.
  const body = options.bodySide === 'request' ? request.postData : response?.content;
  const content = readHarBody(name, body ?? null);
  const hasJsonBody = 'text' in content;
  return {
    content: hasJsonBody && !isEndpointSelected(endpoint) ? filteredItem : content,
    exchange: { endpoint, status, hasJsonBody },
  };
}

/** Returns a function that reads entries of `text`, and numbers them across its calls. */
export function createHarEntryReader(
  text: string,
  options: HarOptions,
): (ranges: Iterable<SourceRange>) => Generator<CaptureEntry> {
  const isEndpointSelected = createEndpointMatcher(options.endpoints);
  let entryNumber = 0;
  return function* readEntries(ranges) {
    for (const { startOffset, endOffset } of ranges) {
      entryNumber++;
      const entry = parseHarEntry(text.slice(startOffset, endOffset));
      if (entry === null) {
        const detail = 'This is not a valid HAR entry.';
        yield { content: { name: `Entry ${entryNumber}`, reason: 'malformed', detail }, endOffset };
      } else {
        yield { ...readExchange(entry, entryNumber, options, isEndpointSelected), endOffset };
      }
    }
  };
}
