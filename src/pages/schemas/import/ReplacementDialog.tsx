import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { quoteName } from '../../../Components/formatters/quoteName';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import type { SchemaSide } from '../../../engine/schema/types';
import type { ProjectSchemaOptions } from '../../../models/schemaOptions';
import type { OptionsOffer } from '../../../store/schemaImport/schemaOptionsOffer';
import type { RootChoice } from '../../../store/state/schemaImportTypes';
import { ConversionBanner } from './ConversionBanner';
import { describeRoots } from './describeRoots';
import { SchemaOptionsForm } from './SchemaOptionsForm';

/** What an import overwrites. */
export type ReplacedText = 'nothing' | 'savedText' | 'savedTextAndDraft';

type ReplacementDialogProps = {
  side: SchemaSide;
  fileName: string;
  isForApi: boolean;
  replaces: ReplacedText;
  offer: OptionsOffer | null;
  /** The roots that were selected from memory, which the user has not seen yet. */
  rememberedChoice?: RootChoice;
  onChooseRoots(choice: RootChoice): void;
  onConfirm(schemaOptions: ProjectSchemaOptions | undefined): void;
  onClose(): void;
};

function describeReplacement(props: ReplacementDialogProps): string {
  const { side, fileName, isForApi, replaces, offer } = props;
  const cause = isForApi
    ? 'has keywords that this project does not know'
    : 'would fail closed with this project’s keyword profile';
  const draft = replaces === 'savedTextAndDraft' ? ' and your unsaved changes to it' : '';
  return [
    replaces !== 'nothing' && `${quoteName(fileName)} replaces the saved ${side}${draft}.`,
    offer !== null &&
      `${replaces === 'nothing' ? quoteName(fileName) : 'It'} ${cause}. These options apply to both schemas.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The one question of an import: what it overwrites, and the options that its schema needs. */
export function ReplacementDialog(props: ReplacementDialogProps): ReactElement {
  const { side, replaces, offer, rememberedChoice, onChooseRoots, onConfirm, onClose } = props;
  const [options, setOptions] = useState(offer?.options);
  const isDestructive = replaces !== 'nothing';
  const rootsCard = rememberedChoice && (
    <Card>
      <ListRow
        icon="file-tree-outline"
        {...describeRoots(rememberedChoice)}
        truncate="middle"
        hasChevron
        onPress={() => onChooseRoots(rememberedChoice)}
      />
    </Card>
  );
  const optionsForm = offer && options && (
    <SchemaOptionsForm
      options={options}
      keywords={offer.keywords}
      isForApi={props.isForApi}
      onChange={setOptions}
    />
  );
  return (
    <ConfirmDialog
      title={`${isDestructive ? 'Replace' : 'Import'} the ${side}?`}
      message={describeReplacement(props)}
      confirmLabel={isDestructive ? 'Replace' : 'Import'}
      isDestructive={isDestructive}
      onConfirm={() => onConfirm(options)}
      onClose={onClose}
    >
      {(rootsCard || optionsForm) && (
        <>
          {rootsCard}
          {rememberedChoice?.pendingImport.kind === 'files' && (
            <ConversionBanner fileNames={rememberedChoice.pendingImport.names} />
          )}
          {optionsForm}
        </>
      )}
    </ConfirmDialog>
  );
}
