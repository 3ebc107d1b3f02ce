import { getOtherSide, mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import type { SchemaSide } from '../../schema/types';
import { readSwaggerMediaTypes } from '../reading/readContents';
import type { Content } from '../types';
import type { MessageContext } from './changes';
import { compareMediaTypeNames } from './compareContents';
import { FORM_MEDIA_TYPES, hasFormParameters } from './formFields';

/** Swagger 2.0 sends form parameters in the form media types that `consumes` lists. */
function listDeclaredContents(
  { descriptions, operations }: MessageContext,
  side: SchemaSide,
): Content[] {
  const operation = operations[side];
  if (!hasFormParameters(operation)) {
    return operation.requestBody?.contents ?? [];
  }
  return readSwaggerMediaTypes(descriptions[side].root, operation, 'consumes')
    .filter(mediaType => FORM_MEDIA_TYPES.includes(mediaType))
    .map(mediaType => createContent(operation.pointer, mediaType));
}

function createContent(pointer: string, mediaType: string): Content {
  return { pointer, value: {}, mediaType, schemaPointer: null };
}

/** Form parameters without a listed media type are taken to have those of the other side's form. */
function listContents(context: MessageContext): Sides<Content[]> {
  const declared = mapSides(context.operations, (_, side) => listDeclaredContents(context, side));
  return mapSides(context.operations, (operation, side) => {
    if (declared[side].length > 0 || !hasFormParameters(operation)) {
      return declared[side];
    }
    const otherTypes = FORM_MEDIA_TYPES.filter(name =>
      declared[getOtherSide(side)].some(({ mediaType }) => mediaType === name),
    );
    return (otherTypes.length > 0 ? otherTypes : FORM_MEDIA_TYPES.slice(0, 1)).map(mediaType =>
      createContent(operation.pointer, mediaType),
    );
  });
}

/** Compares the media types of two requests, of which at least one has form parameters. */
export function compareFormMediaTypes(context: MessageContext): void {
  const { operations } = context;
  if (!SIDES.some(side => hasFormParameters(operations[side]))) {
    return;
  }
  const contents = listContents(context);
  if (SIDES.every(side => contents[side].length > 0)) {
    compareMediaTypeNames(
      context,
      mapSides(operations, ({ pointer, value }, side) => ({
        pointer,
        value,
        contents: contents[side],
      })),
    );
  }
}
