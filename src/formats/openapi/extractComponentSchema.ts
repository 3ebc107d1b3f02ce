import { layOutSchemaText } from '../../engine/bundle/layOutSchemaText';
import { getOrInsert } from '../../engine/collections';
import { appendToken } from '../../engine/pointer/formatPointer';
import { getValueAtPointer } from '../../engine/pointer/getValueAtPointer';
import { locatePointers } from '../../engine/pointer/locatePointer';
import { parsePointer } from '../../engine/pointer/parsePointer';
import { formatSchemaObjectUri, OPENAPI_DRAFTS } from '../../engine/schema/document/drafts';
import { getComponentsPointer } from '../../engine/schema/document/listComponentPointers';
import { encodeFragment } from '../../engine/schema/document/resolveUri';
import { loadEmbeddedSchemas } from '../../engine/schema/loadEmbeddedSchemas';
import type { DescriptionFile } from '../description/readDescriptionFile';
import { catchFormatError, FormatError, type FormatResult } from '../FormatError';
import { listReachedPointers } from './listReachedPointers';
import { normalizeStringEscapes } from './normalizeStringEscapes';

/** A JSON object that is being assembled. A value with `text` needs no members. */
type Excerpt = { text?: string; members: Map<string, Excerpt> };

function createExcerpt(): Excerpt {
  return { members: new Map() };
}

function formatExcerpt({ text, members }: Excerpt): string {
  const memberTexts = Array.from(
    members,
    ([name, member]) => `${JSON.stringify(name)}:${formatExcerpt(member)}`,
  );
  return text ?? `{${memberTexts.join()}}`;
}

/** Returns the text of an object that has each value text at its pointer. */
function assembleObject(textsByPointer: [string, string][]): string {
  const root = createExcerpt();
  for (const [pointer, text] of textsByPointer) {
    const addMember = ({ members }: Excerpt, name: string): Excerpt =>
      getOrInsert(members, name, createExcerpt);
    (parsePointer(pointer) ?? []).reduce(addMember, root).text = text;
  }
  return formatExcerpt(root);
}

/**
 * Returns a plain schema that names the description's dialect and refers to the component. The
 * schemas that it reaches keep their text and their pointers, so no reference or mapping is edited.
 */
export function extractComponentSchema(
  { text, root, version }: DescriptionFile,
  componentName: string,
): FormatResult<string> {
  return catchFormatError(() => {
    const componentPointer = appendToken(
      getComponentsPointer(OPENAPI_DRAFTS[version]),
      componentName,
    );
    const { document, findEntry } = loadEmbeddedSchemas(
      root,
      { version, messageKind: 'request', entryPointers: [componentPointer] },
      { profile: 'full' },
    );
    if (findEntry(componentPointer) === null) {
      throw new FormatError(`${componentName} is not a schema in this description.`);
    }
    const header = Object.entries({
      '/$schema': formatSchemaObjectUri(version),
      '/jsonSchemaDialect': root.jsonSchemaDialect,
      '/title': getValueAtPointer(root, `${componentPointer}/title`),
      '/$ref': `#${encodeFragment(componentPointer)}`,
    }).filter(([, value]) => typeof value === 'string');
    const pointers = listReachedPointers(document, componentPointer);
    const schemaTexts = locatePointers(text, pointers).map(location =>
      normalizeStringEscapes(
        text.slice(location?.valueRange.startOffset, location?.valueRange.endOffset),
      ),
    );
    const result = layOutSchemaText(
      assembleObject([
        ...header.map(([pointer, value]): [string, string] => [pointer, JSON.stringify(value)]),
        ...pointers.map((pointer, index): [string, string] => [pointer, schemaTexts[index]]),
      ]),
    );
    if (!result.ok) {
      throw new FormatError(result.reason);
    }
    return result.text;
  });
}
