import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { ButtonRow } from '../../Components/ButtonRow';
import { Card } from '../../Components/Card';
import { Icon } from '../../Components/Icon';
import { Text } from '../../Components/Text';
import type { SchemaSide } from '../../engine/schema/types';
import { spacing } from '../../theme/metrics';
import type { SchemaActions } from './useSchemaActions';

type EmptySchemaCardProps = { side: SchemaSide; actions: SchemaActions; isEdgeToEdge?: boolean };

const PURPOSES: Record<SchemaSide, string> = {
  baseline: 'the schema that is in use today',
  candidate: 'the schema that you plan to release',
};

const MIN_BUTTON_WIDTH = 130;

/** For a side that is still `{}`. */
export function EmptySchemaCard({
  side,
  actions: { importFiles, inferFromCorpus, copyBaseline },
  isEdgeToEdge,
}: EmptySchemaCardProps): ReactElement {
  const shortcut =
    side === 'baseline'
      ? { ...inferFromCorpus, label: 'Infer from corpus' }
      : { ...copyBaseline, label: 'Copy baseline' };
  return (
    <Card isPadded style={isEdgeToEdge && styles.edgeToEdge}>
      <View style={styles.heading}>
        <Icon name="code-braces" color="accent" />
        <Text role="heading" variant="bodyStrong">{`No ${side} yet`}</Text>
      </View>
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {`An empty schema accepts every payload. Paste ${PURPOSES[side]}, or import a JSON Schema or OpenAPI file.`}
      </Text>
      <ButtonRow minButtonWidth={MIN_BUTTON_WIDTH}>
        {!shortcut.isDisabled && <Button {...shortcut} icon={undefined} variant="secondary" />}
        <Button {...importFiles} label="Import" />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { borderRadius: 0, borderWidth: 0, borderTopWidth: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { marginBottom: spacing.sm },
});
