import { useState, type ReactElement } from 'react';
import { Button } from '../../Components/controls/Button';
import { Dialog } from '../../Components/dialogs/Dialog';
import { formatNameList } from '../../Components/formatters/formatNameList';
import { Card } from '../../Components/layout/Card';
import { ListRow } from '../../Components/layout/ListRow';
import { formatQuantity } from '../../models/formatCount';
import { PROFILE_LABELS } from '../../models/labels';
import type { ProjectSchemaOptions } from '../../models/schemaOptions';
import {
  selectComparedKeywords,
  selectComparedOptions,
  selectComparesApi,
} from '../../store/comparison/comparisonSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { listRefusedKeywords } from '../../store/schemaImport/schemaOptionsOffer';
import { setComparedSchemaOptions } from '../../store/state/comparisonSlice';
import type { UnknownKeyword } from '../../store/state/schemaImportTypes';
import { describeHazard } from '../schemas/import/describeHazard';
import { SchemaOptionsForm } from '../schemas/import/SchemaOptionsForm';
import { ProblemRow } from './CardRows';
import { RoleRow } from './RoleRow';

function describeProfile(
  { profile, checksFormats }: ProjectSchemaOptions,
  comparesApi: boolean,
): string {
  const label = comparesApi ? 'OpenAPI rules' : PROFILE_LABELS[profile];
  return profile === 'full' ? `${label}, formats ${checksFormats ? 'checked' : 'ignored'}` : label;
}

function describeIgnored({
  profile,
  annotationKeywords,
}: ProjectSchemaOptions): string | undefined {
  if (profile === 'subset') {
    return 'Any other keyword fails closed';
  }
  const count = formatQuantity(annotationKeywords.length, 'vendor keyword');
  return annotationKeywords.length === 0
    ? undefined
    : `${count} ignored: ${formatNameList(annotationKeywords)}`;
}

function describeRefused(
  keywords: UnknownKeyword[],
  comparesApi: boolean,
): { title: string; message: string } {
  const names = formatNameList(keywords.map(({ keyword }) => keyword));
  const [{ hazard }] = keywords;
  const effect = comparesApi ? 'Some operations fail closed' : 'Nothing can be checked';
  if (keywords.length > 1) {
    const message = `${effect} until you ignore them or fix the files.`;
    return { title: `${names} need a decision`, message };
  }
  const advice = `${effect} until you ignore it or fix the file.`;
  return {
    title: `${names} needs a decision`,
    message: hazard === null ? advice : `${describeHazard(hazard)} ${advice}`,
  };
}

export function SchemaOptionsCard(): ReactElement {
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectComparedOptions);
  const keywords = useAppSelector(selectComparedKeywords);
  const comparesApi = useAppSelector(selectComparesApi);
  const [isOpen, setIsOpen] = useState(false);
  const openDialog = (): void => setIsOpen(true);
  const closeDialog = (): void => setIsOpen(false);
  const refusedKeywords = listRefusedKeywords(options, keywords);

  function changeOptions(changedOptions: ProjectSchemaOptions): void {
    const listedKeywords = keywords.map(({ keyword }) => keyword);
    dispatch(setComparedSchemaOptions({ options: changedOptions, listedKeywords }));
  }

  return (
    <>
      <Card>
        <ListRow
          icon="text-box-check-outline"
          title={describeProfile(options, comparesApi)}
          subtitle={describeIgnored(options)}
          hasChevron
          onPress={openDialog}
        />
        {refusedKeywords.length > 0 && (
          <ProblemRow {...describeRefused(refusedKeywords, comparesApi)} onPress={openDialog} />
        )}
        {!comparesApi && <RoleRow />}
      </Card>
      {isOpen && (
        <Dialog
          title="How it is read"
          message="This applies to both versions. You can change it later in Schema Bay."
          onClose={closeDialog}
          footer={<Button variant="secondary" label="Done" onPress={closeDialog} />}
        >
          <SchemaOptionsForm
            options={options}
            keywords={keywords}
            isForApi={comparesApi}
            onChange={changeOptions}
          />
        </Dialog>
      )}
    </>
  );
}
