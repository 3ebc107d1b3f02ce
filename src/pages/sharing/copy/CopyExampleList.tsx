import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { Row } from '../../../Components/layout/Row';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { formatQuantity } from '../../../models/formatCount';
import { formatPointerLabel, formatRouteLabel, VERDICT_LABELS } from '../../../models/labels';
import type { CopyExample, CopyExamples } from '../../../models/sharing';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { describeMarks } from '../common/describeMarks';
import { ExpandableCard } from '../common/ExpandableCard';
import { MarkSections } from '../common/MarkSections';

function ExampleRow({ example }: { example: CopyExample }): ReactElement {
  const dispatch = useAppDispatch();
  const { fileName, source, verdict, errors, route } = example;
  const [{ instancePointer, message }] = errors;
  const otherCauses = errors.length > 1 ? `, and ${errors.length - 1} more` : '';
  return (
    <Row
      hasChevron
      onPress={() => dispatch(pushDetail({ kind: 'minimalExample', source, subtitle: fileName }))}
    >
      <View style={styles.texts}>
        <View style={styles.title}>
          <Text variant="bodyMedium">{fileName}</Text>
          <Tag label={VERDICT_LABELS[verdict]} />
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {`${formatPointerLabel(instancePointer)} ${message}${otherCauses}`}
        </Text>
        {route !== null && (
          <Text variant="caption" color="textSecondary" truncate="middle">
            {formatRouteLabel(route)}
          </Text>
        )}
      </View>
    </Row>
  );
}

function Notice({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Banner
      tone="neutral"
      icon="information-outline"
      title={title}
      message={message}
      style={styles.banner}
    />
  );
}

export function CopyExampleList({
  examples,
  missingCauseCount,
  uncheckedCount,
}: CopyExamples): ReactElement {
  const marks = examples.flatMap(({ marks: exampleMarks, fileName, text }) =>
    exampleMarks.map(mark => ({ mark, fileName, exampleText: text })),
  );
  const summary = describeMarks(marks.map(({ mark }) => mark));
  const hasGaps = missingCauseCount + uncheckedCount > 0;
  return (
    <>
      {examples.length > 0 && (
        <Banner
          tone={summary.hasPayloadData ? 'warning' : 'success'}
          icon={summary.hasPayloadData ? 'alert' : 'incognito'}
          title={`${summary.title} in the examples.`}
          message={summary.message}
          style={styles.banner}
        />
      )}
      {examples.length === 0 && !hasGaps && (
        <Notice
          title="The copy has no payloads."
          message="None is a regression, still failing or recovered."
        />
      )}
      {uncheckedCount > 0 && (
        <Notice
          title={`No example of ${formatQuantity(uncheckedCount, 'payload')}.`}
          message="A schema fails closed, so the causes are unknown."
        />
      )}
      {missingCauseCount > 0 && (
        <Notice
          title={`No example of ${formatQuantity(missingCauseCount, 'cause')}.`}
          message="It would be too large, or would need the real address of a call."
        />
      )}
      <MarkSections marks={marks} showsFileNames />
      {examples.length > 0 && (
        <>
          <SectionHeading title={formatQuantity(examples.length, 'example')} />
          <ExpandableCard
            items={examples}
            renderRow={example => <ExampleRow key={example.fileName} example={example} />}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
