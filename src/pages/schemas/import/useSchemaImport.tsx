import type { ReactNode } from 'react';
import type { SchemaSide } from '../../../engine/schema/types';
import { useAppDispatch } from '../../../store/hooks';
import { getPreselectedName } from '../../../store/schemaImport/getPreselectedName';
import {
  readSchemaFiles,
  type SchemaFileSource,
} from '../../../store/schemaImport/readSchemaFiles';
import { setSchemaSide, showDetail } from '../../../store/state/navigationSlice';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useReplaceSchema } from './useReplaceSchema';

/** `projectId` is the open project, whose Schema Bay is on the screen. */
type ImportRequest = SchemaFileSource & { side: SchemaSide };

type SchemaImport = { startImport(request: ImportRequest): Promise<void>; dialog: ReactNode };

/** Imports one schema at once, or opens the import page when the user has a choice to make. */
export function useSchemaImport(): SchemaImport {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { requestReplacement, dialog } = useReplaceSchema();

  async function startImport({ projectId, side, files }: ImportRequest): Promise<void> {
    const result = await runAction(readSchemaFiles({ projectId, files }));
    if (!result.ok) {
      return;
    }
    const outcome = result.value;
    dispatch(setSchemaSide(side));
    if (outcome.kind === 'document') {
      requestReplacement({ projectId, side, text: outcome.text, sourceName: outcome.fileName });
      return;
    }
    const selectedName = getPreselectedName(outcome);
    dispatch(showDetail({ kind: 'schemaImport', side, pendingImport: outcome, selectedName }));
  }

  return { startImport, dialog };
}
