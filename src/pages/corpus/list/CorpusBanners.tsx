import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { formatCount } from '../../../models/formatCount';
import { LIMITS } from '../../../models/limits';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectHasDraft } from '../../../store/state/draftsSlice';
import { selectFirstDetail, showDetail } from '../../../store/state/navigationSlice';
import { usePayloads, useProjectId } from '../../shared/queries/workspaceHooks';

export function CorpusBanners({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const dispatch = useAppDispatch();
  const projectId = useProjectId();
  const payloads = usePayloads();
  const hasClosedDraft = useAppSelector(state => {
    const detail = selectFirstDetail(state);
    const isOpen = detail?.kind === 'payloadEditor' && detail.payloadId === null;
    return !isOpen && selectHasDraft(state, { projectId, draftKey: 'newPayload' });
  });
  return (
    <>
      {hasClosedDraft && (
        <Banner
          style={style}
          tone="accent"
          icon="pencil-outline"
          title="A new payload is not saved yet."
          action={{
            label: 'Continue',
            onPress: () => dispatch(showDetail({ kind: 'payloadEditor', payloadId: null })),
          }}
        />
      )}
      {payloads.length >= LIMITS.payloadCount && (
        <Banner
          style={style}
          tone="warning"
          icon="alert-outline"
          title="This project is full."
          message={`It holds the limit of ${formatCount(LIMITS.payloadCount)} payloads. Delete some to add more.`}
        />
      )}
    </>
  );
}
