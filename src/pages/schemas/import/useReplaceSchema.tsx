import { useState, type ReactNode } from 'react';
import { showToast } from '../../../Components/feedback/Toast';
import { quoteName } from '../../../Components/formatters/quoteName';
import type { Role, SchemaSide } from '../../../engine/schema/types';
import { getSourceFormat } from '../../../formats/conversion/sourceFormat';
import type { ProjectSchemaOptions } from '../../../models/schemaOptions';
import type { RootState } from '../../../store/core/types';
import { useAppStore } from '../../../store/hooks';
import { readOptionsOffer } from '../../../store/schemaImport/readOptionsOffer';
import { releaseSchemaImports } from '../../../store/schemaImport/releaseSchemaImports';
import type { OptionsOffer } from '../../../store/schemaImport/schemaOptionsOffer';
import type { ImportedSchema } from '../../../store/schemaImport/startSchemaImport';
import { replaceSchema } from '../../../store/schemas/editSchemas';
import {
  selectHasSchemaDraft,
  selectIsSchemaPristine,
} from '../../../store/schemas/schemaSelectors';
import { closeDetails, showDetail } from '../../../store/state/navigationSlice';
import type { RootChoice } from '../../../store/state/schemaImportTypes';
import { useRunAction } from '../../shared/actions/useRunAction';
import { type ReplacedText, ReplacementDialog } from './ReplacementDialog';

/** `role` is the one that the user gave a component. */
type Replacement = ImportedSchema & { projectId: string; side: SchemaSide; role?: Role };

type Question = Replacement & { replaces: ReplacedText; offer: OptionsOffer | null };

type SchemaReplacer = {
  requestReplacement(replacement: Replacement): Promise<void>;
  dialog: ReactNode;
};

function selectReplacedText(state: RootState, side: SchemaSide): ReplacedText {
  if (selectIsSchemaPristine(state, side)) {
    return 'nothing';
  }
  return selectHasSchemaDraft(state, side) ? 'savedTextAndDraft' : 'savedText';
}

/** The last step of every import. It asks once, if the side has text to lose or needs other options. */
export function useReplaceSchema(): SchemaReplacer {
  const store = useAppStore();
  const runAction = useRunAction();
  const [question, setQuestion] = useState<Question | null>(null);

  async function storeReplacement(
    replacement: Replacement,
    acceptedOptions?: ProjectSchemaOptions,
  ): Promise<void> {
    const { side, origin, role } = replacement;
    const schemaOptions = {
      ...acceptedOptions,
      ...(role && { role }),
      ...('description' in replacement && { profile: 'full' as const }),
    };
    const result = await runAction(replaceSchema({ ...replacement, schemaOptions }));
    if (result.ok) {
      store.dispatch(closeDetails());
      store.dispatch(releaseSchemaImports());
      const sourceFormat = getSourceFormat(origin.fileName);
      const conversion = sourceFormat === null ? '' : `, converted from ${sourceFormat}`;
      showToast(`Imported ${quoteName(origin.fileName)} as the ${side}${conversion}`);
    }
  }

  async function requestReplacement(replacement: Replacement): Promise<void> {
    const result = await runAction(readOptionsOffer(replacement));
    if (!result.ok) {
      return;
    }
    const replaces = selectReplacedText(store.getState(), replacement.side);
    if (replaces === 'nothing' && result.value === null) {
      await storeReplacement(replacement);
    } else {
      setQuestion({ ...replacement, replaces, offer: result.value });
    }
  }

  function showRoots(side: SchemaSide, choice: RootChoice): void {
    setQuestion(null);
    store.dispatch(showDetail({ kind: 'schemaImport', side, ...choice }));
  }

  const dialog = question && (
    <ReplacementDialog
      {...question}
      fileName={question.origin.fileName}
      isForApi={'description' in question}
      onChooseRoots={choice => showRoots(question.side, choice)}
      onConfirm={schemaOptions => storeReplacement(question, schemaOptions)}
      onClose={() => setQuestion(null)}
    />
  );
  return { requestReplacement, dialog };
}
