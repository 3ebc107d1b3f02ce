import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import { DOCUMENT_LIMIT_LABEL } from '../../../engine/limits';
import type { ExampleRefusal } from '../../../engine/minimalExample/types';
import { getSchemaPairKey } from '../../../models/schema';
import type { ExampleSource } from '../../../models/sharing';
import { minimalExampleQuery } from '../../../store/sharing/minimalExampleQuery';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { spacing } from '../../../theme/metrics';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { PendingQueryState, type PendingTexts } from '../../shared/queries/PendingQueryState';
import { useTrackedQuery } from '../../shared/queries/useTrackedQuery';
import { useSchemaPairReference } from '../../shared/queries/workspaceHooks';
import { ExampleActionBar } from './ExampleActionBar';
import { ExampleResult } from './ExampleResult';

const PENDING_TEXTS: PendingTexts = {
  loading: 'Reducing the payload',
  cancelledTitle: 'No example was made',
  restart: 'Start again',
  errorTitle: 'The example could not be made',
};

const REFUSAL_MESSAGES: Record<ExampleRefusal, string> = {
  notFailing: 'This payload no longer fails. Replay to update its verdict.',
  failsClosed: 'A schema fails closed, so the failure cannot be confirmed.',
  tooLarge: `The failure needs so much of this payload that its example would exceed ${DOCUMENT_LIMIT_LABEL}. A report describes the failure without its values.`,
};

function ExampleBody({ source }: { source: ExampleSource }): ReactElement {
  const query = useTrackedQuery(minimalExampleQuery, source);
  const currentPairKey = getSchemaPairKey(useSchemaPairReference());
  if (query.status !== 'ready') {
    return <PendingQueryState query={query} texts={PENDING_TEXTS} />;
  }
  const result = query.value;
  if (!result.ok) {
    const message = REFUSAL_MESSAGES[result.refusal];
    return <EmptyState icon="incognito-off" tone="neutral" title="No example" message={message} />;
  }
  return (
    <>
      <PageScrollView>
        {getSchemaPairKey(source.schemaPair) !== currentPairKey && (
          <Banner
            tone="warning"
            icon="history"
            title="The schemas have changed."
            message="This example was confirmed against the earlier ones."
            style={styles.banner}
          />
        )}
        <ExampleResult example={result.example} />
      </PageScrollView>
      <ExampleActionBar text={result.example.text} />
    </>
  );
}

export function MinimalExamplePage({
  source,
  subtitle,
}: DetailParams['minimalExample']): ReactElement {
  return (
    <DetailFrame title="Minimal example" subtitle={subtitle}>
      <ExampleBody source={source} />
    </DetailFrame>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
