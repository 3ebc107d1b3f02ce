import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { ButtonRow } from '../../../Components/controls/ButtonRow';
import type { SchemaSide } from '../../../engine/schema/types';
import type { SchemaActions } from './useSchemaActions';

type StartButtonsProps = { side: SchemaSide; actions: SchemaActions };

/** The ways to fill a side that is still `{}`. */
export function StartButtons({ side, actions }: StartButtonsProps): ReactElement {
  const shortcut =
    side === 'baseline'
      ? { ...actions.inferFromCorpus, label: 'Infer from corpus' }
      : { ...actions.copyBaseline, label: 'Copy baseline' };
  return (
    <ButtonRow>
      {!shortcut.isDisabled && (
        <Button variant="secondary" label={shortcut.label} onPress={shortcut.onPress} />
      )}
      <Button {...actions.importFiles} label="Import" />
    </ButtonRow>
  );
}
