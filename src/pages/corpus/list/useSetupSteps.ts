import { formatQuantity } from '../../../models/formatCount';
import { SCHEMA_SIDES } from '../../../models/schema';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsSchemaEmpty } from '../../../store/schemas/schemaSelectors';
import { showSchema, showSection } from '../../../store/state/navigationSlice';
import { useLatestReplay, usePayloadCount } from '../../shared/queries/workspaceHooks';
import { useReplay } from '../../shared/replay/useReplay';

export type SetupStep = { title: string; description: string; isDone: boolean; start?(): void };

/** What a new project needs before its first useful replay. It is null once that has run. */
export function useSetupSteps(onAdd: () => void): SetupStep[] | null {
  const dispatch = useAppDispatch();
  const payloadCount = usePayloadCount();
  const replay = useLatestReplay();
  const { startReplay } = useReplay();
  const emptySide = useAppSelector(state =>
    SCHEMA_SIDES.find(side => selectIsSchemaEmpty(state, side)),
  );
  const hasAnySchema = useAppSelector(state =>
    SCHEMA_SIDES.some(side => !selectIsSchemaEmpty(state, side)),
  );
  const hasPayloads = payloadCount > 0;
  // One side may be `{}` on purpose.
  if (replay !== null && hasAnySchema) {
    return null;
  }

  function replayCorpus(): void {
    dispatch(showSection('replay'));
    startReplay();
  }

  const missingSchema = hasAnySchema ? `The ${emptySide} is still empty` : 'Baseline and candidate';
  return [
    {
      title: 'Add your payloads',
      description: hasPayloads
        ? `${formatQuantity(payloadCount, 'payload')} added`
        : 'Real JSON from your API',
      isDone: hasPayloads,
      start: hasPayloads ? undefined : onAdd,
    },
    {
      title: 'Set the schemas',
      description: emptySide === undefined ? 'Baseline and candidate are set' : missingSchema,
      isDone: emptySide === undefined,
      start: () => dispatch(showSchema({ side: emptySide ?? 'baseline' })),
    },
    {
      title: 'Replay the corpus',
      description: 'See which payloads would break',
      isDone: false,
      start: hasPayloads ? replayCorpus : undefined,
    },
  ];
}
