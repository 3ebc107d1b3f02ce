import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { Card } from '../../../Components/layout/Card';
import { ChoiceRow } from '../../../Components/layout/ChoiceRow';
import { ListRow } from '../../../Components/layout/ListRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Text } from '../../../Components/primitives/Text';
import type { KeywordProfile } from '../../../engine/schema/types';
import { PROFILE_LABELS } from '../../../models/labels';
import { spacing } from '../../../theme/metrics';
import { useSchemaOptions } from './useSchemaOptions';

const PROFILES: { value: KeywordProfile; description: string }[] = [
  { value: 'subset', description: 'Only the core keywords of 2020-12' },
  { value: 'full', description: 'Every keyword, draft 4 to 2020-12' },
];

/**
 * The project's keyword profile, its format checks and the keywords that the user has marked as
 * annotations. A description is always read with the full profile.
 */
export function KeywordSettings({ isDescription }: { isDescription: boolean }): ReactElement {
  const {
    profile,
    annotationKeywords,
    checksFormats,
    setProfile,
    setChecksFormats,
    unmarkKeyword,
  } = useSchemaOptions();
  const isFull = isDescription || profile === 'full';
  return (
    <>
      {!isDescription && (
        <Card>
          {PROFILES.map(({ value, description }) => (
            <ChoiceRow
              key={value}
              role="radio"
              title={PROFILE_LABELS[value]}
              subtitle={description}
              isChecked={value === profile}
              onPress={() => setProfile(value)}
            />
          ))}
        </Card>
      )}
      {isFull && (
        <Card style={!isDescription && styles.formats}>
          <ChoiceRow
            role="switch"
            title="Check formats"
            subtitle="Dates, emails, URIs, UUIDs, int32 and more"
            isChecked={checksFormats}
            onPress={() => setChecksFormats(!checksFormats)}
          />
        </Card>
      )}
      {annotationKeywords.length > 0 && (
        <>
          <SectionHeading title="Marked as annotations" />
          <Card>
            {annotationKeywords.map(keyword => (
              <ListRow
                key={keyword}
                title={keyword}
                titleVariant="code"
                truncate="middle"
                accessory={
                  <LinkButton
                    label="Unmark"
                    accessibilityLabel={`Unmark ${keyword}`}
                    onPress={() => unmarkKeyword(keyword)}
                    style={styles.link}
                  />
                }
              />
            ))}
          </Card>
          <Text variant="caption" color="textSecondary" style={styles.note}>
            {isFull
              ? 'These keywords are ignored in both schemas.'
              : 'These marks apply only with Full JSON Schema.'}
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  formats: { marginTop: spacing.md },
  link: { paddingHorizontal: spacing.md },
  note: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
