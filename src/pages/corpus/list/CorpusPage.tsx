import type { ReactElement } from 'react';
import { formatQuantity } from '../../../models/formatCount';
import { SectionFrame } from '../../shared/frames/SectionFrame';
import { usePayloadCount } from '../../shared/queries/workspaceHooks';
import { CorpusAside } from './CorpusAside';
import { EmptyCorpus } from './EmptyCorpus';
import { PayloadBrowser } from './PayloadBrowser';
import { useAddMenu } from './useAddMenu';
import { useSetupSteps } from './useSetupSteps';

export function CorpusPage(): ReactElement {
  const payloadCount = usePayloadCount();
  const addMenu = useAddMenu();
  const setupSteps = useSetupSteps(addMenu.start);
  const isEmpty = payloadCount === 0;
  return (
    <SectionFrame
      title="Corpus"
      subtitle={isEmpty ? undefined : formatQuantity(payloadCount, 'payload')}
      aside={isEmpty ? undefined : <CorpusAside setupSteps={setupSteps} />}
      asideWidth="wide"
    >
      {isEmpty ? (
        <EmptyCorpus setupSteps={setupSteps} onAdd={addMenu.start} />
      ) : (
        <PayloadBrowser setupSteps={setupSteps} onAdd={addMenu.start} />
      )}
      {addMenu.dialog}
    </SectionFrame>
  );
}
