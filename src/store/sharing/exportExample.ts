import { JSON_MEDIA_TYPE } from '../../engine/api/mediaTypes';
import { EXAMPLE_FILE_NAME } from '../../models/sharing';
import { encodeUtf8 } from '../../models/utf8';
import { createActionThunk } from '../core/createAppThunk';
import { exportFile, type FileExport } from '../files/exportFile';

type ExampleExport = { projectId: string; text: string; kind: FileExport['destination']['kind'] };

/** It takes the text that the user has seen, and reads nothing of the project. */
export const exportExample = createActionThunk(
  'sharing/exportExample',
  async ({ projectId, text, kind }: ExampleExport, api) => {
    const outcome = await exportFile(api, {
      jobKind: 'exportFiles',
      projectId,
      fileName: EXAMPLE_FILE_NAME,
      destination: kind === 'save' ? { kind } : { kind, mimeType: JSON_MEDIA_TYPE },
      writeContent: appendBytes => appendBytes(encodeUtf8(text)),
    });
    return { fileName: EXAMPLE_FILE_NAME, outcome };
  },
);
