import { formatQuantity } from '../../../models/formatCount';
import { SCHEMA_SIDES } from '../../../models/schema';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsSchemaEmpty } from '../../../store/schemas/schemaSelectors';
import { showSchema, showSection } from '../../../store/state/navigationSlice';
import { useIsApiProject } from '../../shared/queries/useIsApiProject';
import { useLatestReplay, usePayloadCount } from '../../shared/queries/workspaceHooks';
import { useReplay } from '../../shared/replay/useReplay';

export type SetupStep = { title: string; description: string; isDone: boolean; start?(): void };

const SCHEMA_TEXTS = {
  payloadsTitle: 'Add your payloads',
  payloadsHint: 'Real JSON from your API',
  schemasTitle: 'Set the schemas',
  replayTitle: 'Replay the corpus',
  replayHint: 'See which payloads would break',
};

const API_TEXTS: typeof SCHEMA_TEXTS = {
  payloadsTitle: 'Add your traffic',
  payloadsHint: 'Optional: a HAR file of real calls',
  schemasTitle: 'Set the descriptions',
  replayTitle: 'Replay the API',
  replayHint: 'See which changes and calls would break',
};

/** What a new project needs before its first useful replay. It is null once that has run. */
export function useSetupSteps(onAdd: () => void): SetupStep[] | null {
  const dispatch = useAppDispatch();
  const payloadCount = usePayloadCount();
  const isApi = useIsApiProject();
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

  const texts = isApi ? API_TEXTS : SCHEMA_TEXTS;
  const missingSchema = hasAnySchema ? `The ${emptySide} is still empty` : 'Baseline and candidate';
  return [
    {
      title: texts.payloadsTitle,
      description: hasPayloads
        ? `${formatQuantity(payloadCount, 'payload')} added`
        : texts.payloadsHint,
      isDone: hasPayloads,
      start: hasPayloads ? undefined : onAdd,
    },
    {
      title: texts.schemasTitle,
      description: emptySide === undefined ? 'Baseline and candidate are set' : missingSchema,
      isDone: emptySide === undefined,
      start: () => dispatch(showSchema({ side: emptySide ?? 'baseline' })),
    },
    {
      title: texts.replayTitle,
      description: texts.replayHint,
      isDone: false,
      start: hasPayloads || isApi ? replayCorpus : undefined,
    },
  ];
}
