import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { Card } from '../../../Components/layout/Card';
import { ChoiceRow } from '../../../Components/layout/ChoiceRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { formatCount } from '../../../models/formatCount';
import { PROFILE_LABELS } from '../../../models/labels';
import type { ProjectSchemaOptions } from '../../../models/schemaOptions';
import type { UnknownKeyword } from '../../../store/state/schemaImportTypes';
import { spacing } from '../../../theme/metrics';
import { describeHazard } from './describeHazard';

type SchemaOptionsFormProps = {
  options: ProjectSchemaOptions;
  keywords: UnknownKeyword[];
  /** A description is always read with the full profile, and fails closed by operation. */
  isForApi: boolean;
  onChange(options: ProjectSchemaOptions): void;
};

/** The rows are not virtualized, and a data file that is picked as a schema can have thousands. */
const MAX_LISTED_KEYWORDS = 100;

function describeKeyword({ pointer, hazard }: UnknownKeyword): string {
  const location = formatWrappablePointer(pointer);
  return hazard === null ? location : `${describeHazard(hazard)}\n${location}`;
}

function KeywordChoices({
  options,
  keywords,
  isForApi,
  onChange,
}: SchemaOptionsFormProps): ReactElement {
  const { annotationKeywords } = options;
  const omittedCount = keywords.length - MAX_LISTED_KEYWORDS;

  function toggleKeyword(keyword: string): void {
    const otherKeywords = annotationKeywords.filter(other => other !== keyword);
    const isIgnored = annotationKeywords.includes(keyword);
    onChange({
      ...options,
      annotationKeywords: isIgnored ? otherKeywords : [...otherKeywords, keyword],
    });
  }

  return (
    <>
      <SectionHeading title="Unknown keywords to ignore" />
      <Card>
        {keywords.slice(0, MAX_LISTED_KEYWORDS).map(entry => (
          <ChoiceRow
            key={entry.keyword}
            role="checkbox"
            title={entry.keyword}
            titleVariant="code"
            truncate="middle"
            subtitle={describeKeyword(entry)}
            trailing={entry.hazard !== null && <Icon name="alert" color="stillFailing" />}
            isChecked={annotationKeywords.includes(entry.keyword)}
            onPress={() => toggleKeyword(entry.keyword)}
          />
        ))}
      </Card>
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {omittedCount > 0 && `And ${formatCount(omittedCount)} more. `}A keyword that is not ignored
        makes {isForApi ? 'the operations that reach it' : 'its schema'} fail closed.
      </Text>
    </>
  );
}

/** The options that an import offers, before any of them is stored. */
export function SchemaOptionsForm(props: SchemaOptionsFormProps): ReactElement {
  const { options, keywords, isForApi, onChange } = props;
  const isFull = options.profile === 'full';
  return (
    <View>
      <Card>
        {!isForApi && (
          <ChoiceRow
            role="switch"
            title={PROFILE_LABELS.full}
            subtitle={
              isFull ? 'Every keyword of every draft' : 'Only the strict subset is accepted'
            }
            isChecked={isFull}
            onPress={() => onChange({ ...options, profile: isFull ? 'subset' : 'full' })}
          />
        )}
        {isFull && (
          <ChoiceRow
            role="switch"
            title="Check formats"
            subtitle="Such as date-time, email and int32"
            isChecked={options.checksFormats}
            onPress={() => onChange({ ...options, checksFormats: !options.checksFormats })}
          />
        )}
      </Card>
      {isFull && keywords.length > 0 && <KeywordChoices {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
