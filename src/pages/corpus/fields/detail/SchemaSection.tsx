import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../Components/layout/Card';
import { ListRow } from '../../../../Components/layout/ListRow';
import { Row } from '../../../../Components/layout/Row';
import { SectionHeading } from '../../../../Components/layout/SectionHeading';
import { Text } from '../../../../Components/primitives/Text';
import { JsonText } from '../../../../Components/source/JsonText';
import type { FieldSchema } from '../../../../engine/fields/describeFieldSchemas';
import type { SchemaState } from '../../../../engine/fields/groupPayloadsByBody';
import { formatFieldWording } from '../../../../engine/outline/words/formatFieldWording';
import { SIDES } from '../../../../engine/schema/comparison/sides';
import { SIDE_LABELS } from '../../../../models/labels';
import type { FieldBody } from '../../../../store/fields/fieldBodiesQuery';
import { useAppDispatch } from '../../../../store/hooks';
import { showSchema } from '../../../../store/state/navigationSlice';
import { spacing } from '../../../../theme/metrics';

const BOTH_SIDES_LABEL = 'Baseline and candidate';

const UNDECLARED_TEXTS: Record<SchemaState, string> = {
  usable: 'Not declared',
  empty: 'The schema is empty',
  unusable: 'Unknown: the schema fails closed or does not parse',
  missing: 'No operation describes these payloads',
};

function DeclarationRow({ label, schema }: { label: string; schema: FieldSchema }): ReactElement {
  const dispatch = useAppDispatch();
  const { side, pointer, wording } = schema;
  const text = formatFieldWording(wording);
  const valuesText = wording.allowedValues?.join(', ') || null;
  return (
    <Row
      hasChevron
      accessibilityLabel={[label, text, valuesText, wording.description].filter(Boolean).join(', ')}
      accessibilityHint="Opens the field in Schema Bay"
      onPress={() => dispatch(showSchema({ side, pointer, view: 'outline' }))}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="bodyMedium">{text}</Text>
        {valuesText && <JsonText text={valuesText} numberOfLines={2} />}
        <Text variant="caption" color="textSecondary" numberOfLines={4}>
          {wording.description === null ? label : `${label} · ${wording.description}`}
        </Text>
      </View>
    </Row>
  );
}

type SchemaSectionProps = { body: FieldBody; schemas: FieldSchema[]; isChanged: boolean };

/** What each side says about a field. Sides that say the same share a row. */
export function SchemaSection({ body, schemas, isChanged }: SchemaSectionProps): ReactElement {
  const sides = SIDES.map(side => ({
    label: SIDE_LABELS[side],
    schema: schemas.find(schema => schema.side === side),
    undeclaredText: UNDECLARED_TEXTS[body.schemaStates[side]],
  }));
  const [baselineKey, candidateKey] = sides.map(({ schema, undeclaredText }) =>
    JSON.stringify(schema?.wording ?? undeclaredText),
  );
  const isShared = !isChanged && baselineKey === candidateKey;
  const rows = isShared ? [{ ...sides[1], label: BOTH_SIDES_LABEL }] : sides;
  return (
    <>
      <SectionHeading title="Schema" />
      <Card>
        {rows.map(({ label, schema, undeclaredText }) =>
          schema ? (
            <DeclarationRow key={label} label={label} schema={schema} />
          ) : (
            <ListRow key={label} title={undeclaredText} titleVariant="body" subtitle={label} />
          ),
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingRight: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
