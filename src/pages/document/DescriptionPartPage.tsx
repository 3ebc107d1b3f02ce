import type { ReactElement } from 'react';
import { MenuButton } from '../../Components/dialogs/MenuButton';
import { EmptyState } from '../../Components/feedback/EmptyState';
import { LoadingState } from '../../Components/feedback/LoadingState';
import { truncateMiddle } from '../../Components/formatters/truncateMiddle';
import { DOCUMENT_LIMIT_LABEL } from '../../engine/limits';
import type { SchemaSide } from '../../engine/schema/types';
import { formatCount } from '../../models/formatCount';
import { SCHEMA_SIDES, type SchemaPairReference } from '../../models/schema';
import { useAppDispatch } from '../../store/hooks';
import { descriptionPartQuery } from '../../store/schemas/documentQueries';
import { pushDetail } from '../../store/state/navigationSlice';
import type { DetailParams } from '../../store/state/navigationTypes';
import { useLayout } from '../../theme/useLayout';
import { DetailFrame } from '../shared/frames/DetailFrame';
import { QueryErrorState } from '../shared/queries/QueryErrorState';
import { useQuery } from '../shared/queries/useQuery';
import { useSchemaPairReference } from '../shared/queries/workspaceHooks';
import { DescriptionPartList } from './DescriptionPartList';
import { ReadOnlyDocument } from './ReadOnlyDocument';

type DescriptionPartPageProps = Omit<DetailParams['document'], 'source'> & { sha256: string };

/** The end of a path tells operations apart, and a header would cut it off. */
const MAX_COMPACT_TITLE_LENGTH = 24;

/** The menu is not virtualized. */
const MAX_LISTED_REFERENCES = 40;

/** Prefers the project's own pair, which the worker probably holds. */
function useSideAddress(sha256: string): { reference: SchemaPairReference; side: SchemaSide } {
  const reference = useSchemaPairReference();
  const side = SCHEMA_SIDES.find(name => reference[`${name}Sha`] === sha256);
  return side === undefined
    ? { reference: { ...reference, baselineSha: sha256, candidateSha: sha256 }, side: 'baseline' }
    : { reference, side };
}

function ReferenceMenu(props: { pointers: string[]; onOpen(pointer: string): void }): ReactElement {
  const { pointers, onOpen } = props;
  const title =
    pointers.length > MAX_LISTED_REFERENCES
      ? `First ${MAX_LISTED_REFERENCES} of ${formatCount(pointers.length)} references`
      : 'Refers to';
  const items = pointers.slice(0, MAX_LISTED_REFERENCES).map(pointer => ({
    label: pointer.replace(/^\/(components\/)?/, ''),
    icon: 'code-json' as const,
    onPress: () => onOpen(pointer),
  }));
  return <MenuButton icon="link-variant" label="Open a reference" title={title} items={items} />;
}

/** Shows the operation or the component that holds `reveal`, or else lists them all. */
export function DescriptionPartPage({
  sha256,
  title,
  subtitle,
  reveal,
}: DescriptionPartPageProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isCompact } = useLayout();
  const address = useSideAddress(sha256);
  const pointer = reveal !== undefined && 'pointer' in reveal ? reveal.pointer : '';
  const query = useQuery(descriptionPartQuery, { ...address, pointer });

  function openPart(partPointer: string): void {
    const source = { sha256, isSchema: true } as const;
    dispatch(
      pushDetail({ kind: 'document', title, subtitle, source, reveal: { pointer: partPointer } }),
    );
  }

  if (query.status !== 'ready' || query.value === null) {
    return (
      <DetailFrame title={title} subtitle={subtitle}>
        {query.status === 'loading' && <LoadingState label="Opening the description" />}
        {query.status === 'error' && (
          <QueryErrorState title="This description could not be opened" query={query} />
        )}
        {query.status === 'ready' && <DescriptionPartList {...address} onOpen={openPart} />}
      </DetailFrame>
    );
  }

  const { label, text, innerPointer, referencePointers } = query.value;
  const header = {
    title: isCompact ? truncateMiddle(label, MAX_COMPACT_TITLE_LENGTH) : label,
    subtitle: [title, subtitle].filter(Boolean).join(' · '),
  };
  return text === null ? (
    <DetailFrame {...header}>
      <EmptyState
        icon="file-alert-outline"
        tone="neutral"
        title="Too large to show"
        message={`This part alone has more than ${DOCUMENT_LIMIT_LABEL}. It is still compared and replayed.`}
      />
    </DetailFrame>
  ) : (
    <ReadOnlyDocument
      {...header}
      text={text}
      rootPointer={query.value.pointer}
      reveal={innerPointer === '' ? undefined : { pointer: innerPointer }}
      iconButtons={
        referencePointers.length > 0 && (
          <ReferenceMenu pointers={referencePointers} onOpen={openPart} />
        )
      }
    />
  );
}
