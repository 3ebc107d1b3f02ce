import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardSegment } from '../../../../Components/layout/CardSegment';
import { ChoiceRow } from '../../../../Components/layout/ChoiceRow';
import type { EntryDetails, FieldSettings } from '../../../../engine/outline/editing/types';
import { listMeasures, type Measure } from '../../../../engine/outline/findBounds';
import { ALL_TYPES, getTypeMask } from '../../../../engine/schema/typeMasks';
import { BoundsEditor } from './BoundsEditor';
import { TypeChooser } from './TypeChooser';
import { isUnrestricted, type SettingsForm } from './useSettingsForm';
import { ValuesEditor } from './ValuesEditor';

const UNLISTED_TYPES = ['object', 'array', 'boolean'];

/** The bounds that are set, and those that the type commonly has. */
function listShownMeasures({ initialSettings, settings }: SettingsForm): Measure[] {
  const typeMeasures = listMeasures(settings.values === null ? getTypeMask(settings.typeNames) : 0);
  const isSet = ({ bounds }: FieldSettings, measure: Measure): boolean =>
    bounds[measure].lower !== null || bounds[measure].upper !== null;
  return listMeasures(ALL_TYPES).filter(
    measure =>
      isSet(initialSettings, measure) ||
      isSet(settings, measure) ||
      (measure !== 'object' && typeMeasures.includes(measure)),
  );
}

function describeAccess({ details }: EntryDetails): string | undefined {
  if (details.includes('read-only')) {
    return 'In OpenAPI, a read-only field is required only in responses';
  }
  return details.includes('write-only')
    ? 'In OpenAPI, a write-only field is required only in requests'
    : undefined;
}

export function SettingsFields({
  details,
  form,
}: {
  details: EntryDetails;
  form: SettingsForm;
}): ReactElement {
  const { actions, allowsSeveralTypes } = details;
  const { settings, changeSettings } = form;
  const { isRequired, isNullable, typeNames, values } = settings;
  const hasRequired = actions.includes('isRequired');
  const hasValue = actions.includes('typeNames');
  const isListable =
    typeNames.length === 0 || typeNames.some(name => !UNLISTED_TYPES.includes(name));
  return (
    <>
      <View>
        {hasRequired && (
          <CardSegment isFirst isLast={!hasValue}>
            <ChoiceRow
              role="switch"
              title="Required"
              subtitle={describeAccess(details)}
              isChecked={isRequired}
              onPress={() => changeSettings({ isRequired: !isRequired })}
            />
          </CardSegment>
        )}
        {hasValue && (
          <CardSegment isFirst={!hasRequired} isLast>
            <ChoiceRow
              role="switch"
              title="Can be null"
              isChecked={isNullable}
              isDisabled={isUnrestricted(settings) || typeNames[0] === 'null'}
              onPress={() => changeSettings({ isNullable: !isNullable })}
            />
          </CardSegment>
        )}
      </View>
      {hasValue && (
        <>
          <TypeChooser
            typeNames={typeNames}
            allowsSeveral={allowsSeveralTypes}
            onChange={names => changeSettings({ typeNames: names })}
          />
          {listShownMeasures(form).map(measure => (
            <BoundsEditor key={measure} form={form} measure={measure} />
          ))}
          {(isListable || values !== null) && <ValuesEditor form={form} />}
        </>
      )}
    </>
  );
}
