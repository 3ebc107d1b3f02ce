import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../Components/controls/IconButton';
import { AddRow } from '../../../../Components/layout/AddRow';
import { Card } from '../../../../Components/layout/Card';
import { Note } from '../../../../Components/layout/Note';
import { Row } from '../../../../Components/layout/Row';
import { Text } from '../../../../Components/primitives/Text';
import type { FieldPointer } from '../../../../engine/recipe/types';
import { formatFieldLabel } from '../../recipe/formatFieldLabel';
import { FieldPicker } from '../pickers/FieldPicker';
import type { FieldFilter } from '../pickers/listFieldSections';
import type { FormContext } from '../types';

type FieldListCardProps = {
  fields: FieldPointer[];
  filter: FieldFilter;
  error: string | null;
  context: FormContext;
  onChange(fields: FieldPointer[]): void;
};

/** The ordered fields that a step splits into or joins. */
export function FieldListCard(props: FieldListCardProps): ReactElement {
  const { fields, filter, error, context, onChange } = props;
  // `fields.length` appends.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function moveUp(index: number): void {
    const swapped = [fields[index], fields[index - 1]];
    onChange([...fields.slice(0, index - 1), ...swapped, ...fields.slice(index + 1)]);
  }

  function renderButtons(index: number, label: string): ReactElement {
    return (
      <View style={styles.buttons}>
        {index > 0 && (
          <IconButton
            icon="arrow-up"
            size={20}
            label={`Move ${label} up`}
            onPress={() => moveUp(index)}
          />
        )}
        <IconButton
          icon="close"
          size={20}
          label={`Remove ${label}`}
          onPress={() => onChange(fields.filter((_field, otherIndex) => otherIndex !== index))}
        />
      </View>
    );
  }

  return (
    <>
      <Card>
        {fields.map(formatFieldLabel).map((label, index) => (
          <Row
            key={index}
            accessibilityLabel={`Part ${index + 1}: ${label}`}
            accessory={renderButtons(index, label)}
            onPress={() => setEditedIndex(index)}
          >
            <Text
              variant="captionStrong"
              color="textSecondary"
              hasTabularFigures
              style={styles.position}
            >
              {index + 1}
            </Text>
            <Text variant="code">{label}</Text>
          </Row>
        ))}
        <AddRow title="Add a field" onPress={() => setEditedIndex(fields.length)} />
      </Card>
      <Note text={error} color="regression" />
      {editedIndex !== null && (
        <FieldPicker
          filter={{ ...filter, excluded: fields.filter((_field, index) => index !== editedIndex) }}
          context={context}
          selectedField={fields[editedIndex] ?? null}
          onSelect={field =>
            onChange([...fields.slice(0, editedIndex), field, ...fields.slice(editedIndex + 1)])
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  position: { minWidth: 22, flexShrink: 0, textAlign: 'center' },
});
