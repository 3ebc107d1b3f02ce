import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectFirstDetail, showSchema } from '../../../store/state/navigationSlice';
import { DescriptionOutline } from '../../shared/outline/DescriptionOutline';
import { useSchemaPairReference } from '../../shared/queries/workspaceHooks';
import type { SideState } from './useSideState';

export function SchemaOutline({ sideState }: { sideState: SideState }): ReactElement {
  const { side, sha256, compilation } = sideState;
  const dispatch = useAppDispatch();
  const reference = useSchemaPairReference();
  const detail = useAppSelector(selectFirstDetail);
  const isOpen =
    detail?.kind === 'document' && 'sha256' in detail.source && detail.source.sha256 === sha256;
  const reveal = isOpen ? detail.reveal : undefined;

  return (
    <DescriptionOutline
      // After the status, the worker holds both texts, so they are not read and sent twice.
      reference={compilation.status === 'loading' ? null : reference}
      side={side}
      selectedPointer={reveal && 'pointer' in reveal ? reveal.pointer : undefined}
      onOpen={pointer => dispatch(showSchema({ side, pointer }))}
    />
  );
}
