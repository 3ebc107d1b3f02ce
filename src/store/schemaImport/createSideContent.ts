import type { Content } from '../../models/content';
import { createContent, encodeDocumentText } from '../content/createContent';
import type { ThunkContext } from '../core/createThunkContext';
import type { SideSource } from '../state/schemaImportTypes';

/** Encodes and hashes what becomes a side. A description arrives from the worker as bytes. */
export async function createSideContent(
  context: ThunkContext,
  source: SideSource,
): Promise<Content> {
  const bytes =
    'text' in source
      ? encodeDocumentText(source.text, null)
      : await context.engineWorker.runTask(
          'encodeImportedDescription',
          source.description.reference,
        );
  return createContent(context, bytes);
}
