import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { Row } from '../../../Components/layout/Row';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { formatSchemaValue } from '../../../engine/schema/formatSchemaValue';
import { joinWithAnd } from '../../../engine/text/joinWithAnd';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { formatPointerLabel, formatRouteLabel, VERDICT_LABELS } from '../../../models/labels';
import type { CopyExample, CopyExamples } from '../../../models/sharing';
import { useAppDispatch } from '../../../store/hooks';
import { pushDetail } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { describeMarks } from '../common/describeMarks';
import { ExpandableCard } from '../common/ExpandableCard';
import { MarkSections } from '../common/MarkSections';

const QUOTED_NAME_COUNT = 3;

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

type NoticeProps = { title: string; message: string };

function Notice({ title, message }: NoticeProps): ReactElement {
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

function Warning({ title, message }: NoticeProps): ReactElement {
  return (
    <Banner tone="warning" icon="alert" title={title} message={message} style={styles.banner} />
  );
}

function IdentifierWarning({ names }: { names: string[] }): ReactElement {
  const quotedNames = names.slice(0, QUOTED_NAME_COUNT).map(formatSchemaValue);
  const otherCount = names.length - quotedNames.length;
  const list = joinWithAnd(
    quotedNames.concat(otherCount > 0 ? `${formatCount(otherCount)} more` : []),
  );
  return (
    <Warning
      title={`${formatQuantity(names.length, 'name')} in the schemas may be customer data.`}
      message={`Check ${list} in Schema Bay before you share.`}
    />
  );
}

export function CopyExampleList({
  examples,
  missingCauseCount,
  uncheckedCount,
  schemaIdentifiers,
}: CopyExamples): ReactElement {
  const marks = examples.flatMap(({ marks: exampleMarks, fileName, text }) =>
    exampleMarks.map(mark => ({ mark, fileName, exampleText: text })),
  );
  const summary = describeMarks(marks.map(({ mark }) => mark));
  const hasGaps = missingCauseCount + uncheckedCount > 0;
  return (
    <>
      {schemaIdentifiers.length > 0 && <IdentifierWarning names={schemaIdentifiers} />}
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
          message="Stable, unmatched and unparsable ones have no example. Its outcome will come from the schemas alone, and can look better than this project’s."
        />
      )}
      {uncheckedCount > 0 && (
        <Notice
          title={`No example of ${formatQuantity(uncheckedCount, 'payload')}.`}
          message="A schema fails closed, so the causes are unknown."
        />
      )}
      {missingCauseCount > 0 && (
        <Warning
          title={`No example of ${formatQuantity(missingCauseCount, 'cause')}.`}
          message="It would be too large, or would need the real address of a call. The copy can look better than this project, so tell whoever gets it."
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
