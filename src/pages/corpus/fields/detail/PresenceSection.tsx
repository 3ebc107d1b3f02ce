import type { ReactElement } from 'react';
import { Card } from '../../../../Components/layout/Card';
import { SectionHeading } from '../../../../Components/layout/SectionHeading';
import { Text } from '../../../../Components/primitives/Text';
import type { FieldStatistics, OccurrenceFilter } from '../../../../engine/fields/types';
import { getTypeColor } from '../EntrySummary';
import { describeRange, listTypeShares } from '../words/typeShares';
import { CountRow } from './CountRow';
import { OCCURRENCE_TITLES } from './describeFilter';
import type { OpenField } from './FieldGate';

type PresenceSectionProps = {
  field: OpenField;
  statistics: FieldStatistics;
  onShowPayloads(filter: OccurrenceFilter): void;
};

/** The payloads and objects that have or lack a field, and its types. */
export function PresenceSection({
  field: { body, entry },
  statistics,
  onShowPayloads,
}: PresenceSectionProps): ReactElement {
  const { payloadCount, valueCount } = statistics;
  const totalCount = body.payloadIds.length;
  const isPerPayload = entry.parentCount === totalCount && valueCount === payloadCount;
  const presences = [
    { kind: 'present', count: payloadCount, totalCount },
    { kind: 'absent', count: totalCount - payloadCount, totalCount },
    {
      kind: 'partial',
      count: isPerPayload ? 0 : entry.parentCount - valueCount,
      totalCount: entry.parentCount,
    },
  ] as const;
  const typeShares = listTypeShares(statistics);
  return (
    <>
      <SectionHeading title="Presence" />
      <Card>
        {presences
          .filter(({ count }) => count > 0)
          .map(({ kind, ...counts }) => (
            <CountRow
              key={kind}
              label={OCCURRENCE_TITLES[kind]}
              {...counts}
              onPress={() => onShowPayloads({ kind })}
            >
              <Text>{OCCURRENCE_TITLES[kind]}</Text>
            </CountRow>
          ))}
      </Card>
      <SectionHeading title={typeShares.length === 1 ? 'Type' : 'Types'} />
      <Card>
        {typeShares.map((share, index) => {
          const range = describeRange(statistics, share.name);
          return (
            <CountRow
              key={share.name}
              label={range === null ? share.name : `${share.name}, ${range}`}
              count={share.count}
              totalCount={valueCount}
              barColor={typeShares.length > 1 ? getTypeColor(share, index) : undefined}
              onPress={() => onShowPayloads({ kind: 'type', types: share.types })}
            >
              <Text>{share.name}</Text>
              {range !== null && (
                <Text variant="caption" color="textSecondary">
                  {range}
                </Text>
              )}
            </CountRow>
          );
        })}
      </Card>
    </>
  );
}
