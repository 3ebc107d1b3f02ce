import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { PAGE_CONTENT_STYLE } from '../../../Components/layout/PageScrollView';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { MIN_TALL_ROW_HEIGHT, VirtualList } from '../../../Components/list/VirtualList';
import { Text } from '../../../Components/primitives/Text';
import { SchemaErrorCard } from '../../../Components/source/SchemaErrorCard';
import { SchemaPointerRow } from '../../../Components/source/SchemaPointerRow';
import type { EvidenceError } from '../../../engine/replay/types';
import type { SchemaSide } from '../../../engine/schema/types';
import type { Evidence } from '../../../models/replay';
import { errorDetailsQuery, otherBranchesQuery } from '../../../store/evidence/evidenceQueries';
import { spacing } from '../../../theme/metrics';
import { useQuery } from '../../shared/queries/useQuery';
import { BranchRow } from './BranchRow';
import { ErrorCard } from './ErrorCard';
import { EvidenceIntro } from './EvidenceIntro';
import { FingerprintSection } from './FingerprintSection';
import { getSideStatus } from './getSideStatus';
import { type ErrorItem, type EvidenceItem, listEvidenceItems } from './listEvidenceItems';
import { MinimalExampleCard } from './MinimalExampleCard';
import { MissingRouteCard } from './MissingRouteCard';
import { PayloadChangeSection } from './PayloadChangeSection';
import { QueryErrorBanner } from './QueryErrorBanner';
import type { ReplayedPayload } from './useReplayedPayload';
import { useShowReplayedText } from './useShowReplayedText';
import { useShowRunSchema } from './useShowRunSchema';

type EvidenceErrorListProps = {
  payload: ReplayedPayload;
  evidence: Evidence;
  onDraftStep(error: EvidenceError): void;
};

export function EvidenceErrorList({
  payload,
  evidence,
  onDraftStep,
}: EvidenceErrorListProps): ReactElement {
  const { run, reference, status } = payload;
  const { errors } = evidence;
  // The errors of an incoming payload already name what breaks it, but not what is accepted.
  const hasAcceptances = Boolean(run.findings.accepted?.entryIndexes.length);
  const showsChanges = payload.result.role !== 'incoming' || errors.length === 0 || hasAcceptances;
  const showReplayedText = useShowReplayedText(payload);
  const showRunSchema = useShowRunSchema(run);
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const hasPayloadErrors = errors.some(
    ({ side }) => getSideStatus(run, evidence, side) === 'validated',
  );
  const details = useQuery(errorDetailsQuery, hasPayloadErrors ? reference : null);
  const branches = useQuery(
    otherBranchesQuery,
    expandedIndex === null ? null : { reference, error: errors[expandedIndex] },
  );
  const loadedBranches = branches.status === 'ready' ? branches.value : null;
  const expansion =
    expandedIndex === null ? null : { errorIndex: expandedIndex, branches: loadedBranches };

  function renderError({ errorIndex, isFirst, isMarkedNew }: ErrorItem): ReactElement {
    const error = errors[errorIndex];
    const style = !isFirst && styles.followingCard;
    const showSchema = (): void => showRunSchema(error.side, error.schemaPointer);
    const sideStatus = getSideStatus(run, evidence, error.side);
    if (sideStatus === 'unrouted') {
      return <MissingRouteCard error={error} onShowSchema={showSchema} />;
    }
    if (sideStatus === 'failsClosed') {
      return <SchemaErrorCard error={error} onShowSchema={showSchema} style={style} />;
    }
    // The button below the list already drafts a step for a single error.
    const hasSiblings = errors.some(other => other !== error && other.side === error.side);
    const canDraftStep = hasSiblings && error.side === 'candidate' && status !== 'deleted';
    const isExpanded = errorIndex === expandedIndex;
    return (
      <ErrorCard
        error={error}
        isMarkedNew={isMarkedNew}
        details={details.status === 'ready' ? details.value[errorIndex] : null}
        isExpanded={isExpanded}
        onToggleBranches={() => setExpandedIndex(isExpanded ? null : errorIndex)}
        onShowPayload={() => showReplayedText({ pointer: error.instancePointer })}
        onShowSchema={showSchema}
        onDraftStep={canDraftStep ? () => onDraftStep(error) : undefined}
        style={style}
      />
    );
  }

  function renderValidSide(side: SchemaSide): ReactElement {
    const pointer = evidence.bodies?.[side]?.pointer;
    return (
      <Card>
        <ListRow icon="check-circle" iconColor="stable" title="No errors" titleVariant="body" />
        {pointer !== undefined && (
          <SchemaPointerRow
            error={{ side, schemaPointer: pointer }}
            onPress={() => showRunSchema(side, pointer)}
          />
        )}
      </Card>
    );
  }

  function renderItem({ item }: { item: EvidenceItem }): ReactElement {
    switch (item.kind) {
      case 'heading':
        return <SectionHeading title={item.title} />;
      case 'noErrors':
        return renderValidSide(item.side);
      case 'error':
        return renderError(item);
      case 'branchStatus':
        return branches.status === 'error' ? (
          <QueryErrorBanner title="The other branches could not be checked." query={branches} />
        ) : (
          <LoadingState label="Checking the other branches" />
        );
      case 'branch':
        return (
          <BranchRow
            branch={item.branch}
            isFirst={item.isFirst}
            isLast={item.isLast}
            onPress={() => showRunSchema(item.side, item.branch.schemaPointer)}
          />
        );
      case 'omitted':
        return (
          <Text variant="caption" color="textSecondary" style={styles.omitted}>
            {item.message}
          </Text>
        );
    }
  }

  return (
    <VirtualList
      data={listEvidenceItems(evidence, run, expansion)}
      keyExtractor={item => item.key}
      minRowHeight={MIN_TALL_ROW_HEIGHT}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          <EvidenceIntro payload={payload} />
          <MinimalExampleCard payload={payload} evidence={evidence} />
          {showsChanges && <PayloadChangeSection payload={payload} />}
          <QueryErrorBanner title="The source lines could not be loaded." query={details} />
        </>
      }
      ListFooterComponent={<FingerprintSection payload={payload} />}
      contentContainerStyle={PAGE_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  followingCard: { marginTop: spacing.md },
  omitted: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
});
