import type { ReactElement } from 'react';
import { SIDE_LABELS } from '../../../models/labels';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectFirstDetail, showDetail, showSchema } from '../../../store/state/navigationSlice';
import { DescriptionOutline } from '../../shared/outline/DescriptionOutline';
import { useSchemaPairReference } from '../../shared/queries/workspaceHooks';
import type { SideState } from './useSideState';

/** A row opens its lines in the editor. A minified text has none, so there it opens by itself. */
export function SchemaOutline({ sideState }: { sideState: SideState }): ReactElement {
  const { side, sha256, compilation } = sideState;
  const dispatch = useAppDispatch();
  const reference = useSchemaPairReference();
  const detail = useAppSelector(selectFirstDetail);
  const isOpen =
    detail?.kind === 'document' && 'sha256' in detail.source && detail.source.sha256 === sha256;
  const reveal = isOpen ? detail.reveal : undefined;

  function openPointer(pointer: string): void {
    if (compilation.status === 'ready' && compilation.value.isMinified) {
      const source = { sha256, opensInParts: true } as const;
      dispatch(
        showDetail({ kind: 'document', title: SIDE_LABELS[side], source, reveal: { pointer } }),
      );
    } else {
      dispatch(showSchema({ side, pointer }));
    }
  }

  return (
    <DescriptionOutline
      // After the status, the worker holds both texts, so they are not read and sent twice.
      reference={compilation.status === 'loading' ? null : reference}
      side={side}
      selectedPointer={reveal && 'pointer' in reveal ? reveal.pointer : undefined}
      onOpen={openPointer}
    />
  );
}
