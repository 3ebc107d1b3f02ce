import { type ReactElement, useState } from 'react';
import { Chip, ChipGroup } from '../../../../Components/controls/Chip';
import { FormSection } from './FormSection';

type TypeChooserProps = {
  /** Empty for any type. */
  typeNames: string[];
  allowsSeveral: boolean;
  onChange(typeNames: string[]): void;
};

const TYPE_NAMES = ['string', 'number', 'integer', 'boolean', 'object', 'array'];

export function TypeChooser({
  typeNames,
  allowsSeveral,
  onChange,
}: TypeChooserProps): ReactElement {
  const [isMultiple, setIsMultiple] = useState(typeNames.length > 1);

  function chooseType(name: string): void {
    const otherNames = typeNames.filter(other => other !== name && other !== 'null');
    if (!isMultiple) {
      onChange([name]);
    } else {
      onChange(typeNames.includes(name) ? otherNames : [...otherNames, name]);
    }
  }

  const link = { label: 'Allow several', onPress: () => setIsMultiple(true) };
  const role = isMultiple ? 'checkbox' : 'radio';
  return (
    <FormSection
      title={isMultiple ? 'Types' : 'Type'}
      link={allowsSeveral && !isMultiple ? link : undefined}
    >
      <ChipGroup role={isMultiple ? 'group' : 'radiogroup'} label="Type">
        {TYPE_NAMES.map(name => (
          <Chip
            key={name}
            role={role}
            label={name}
            isChecked={typeNames.includes(name)}
            onPress={() => chooseType(name)}
          />
        ))}
        <Chip
          role={role}
          label="any"
          isChecked={typeNames.length === 0}
          onPress={() => onChange([])}
        />
      </ChipGroup>
    </FormSection>
  );
}
