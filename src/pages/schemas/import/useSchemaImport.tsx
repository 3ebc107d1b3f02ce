import type { ReactNode } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import {
  type ImportRequest,
  startSchemaImport,
} from '../../../store/schemaImport/startSchemaImport';
import { setSchemaSide, showDetail } from '../../../store/state/navigationSlice';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useReplaceSchema } from './useReplaceSchema';

type SchemaImport = { startImport(request: ImportRequest): Promise<void>; dialog: ReactNode };

/** Imports one schema at once, or opens the import page when the user has a choice to make. */
export function useSchemaImport(): SchemaImport {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { requestReplacement, dialog } = useReplaceSchema();

  async function startImport(request: ImportRequest): Promise<void> {
    const { projectId, side } = request;
    const result = await runAction(startSchemaImport(request));
    if (!result.ok) {
      return;
    }
    const step = result.value;
    dispatch(setSchemaSide(side));
    if (step.kind === 'choose') {
      dispatch(showDetail({ kind: 'schemaImport', side, ...step.choice }));
    } else {
      await requestReplacement({ projectId, side, ...step.schema });
    }
  }

  return { startImport, dialog };
}
