import { type ReactElement, useState } from 'react';
import { Dialog } from '../../../../Components/dialogs/Dialog';
import { LoadingState } from '../../../../Components/feedback/LoadingState';
import { useIsProgressDue } from '../../../../Components/hooks/useIsProgressDue';
import type { EntryRow } from '../../../../engine/outline/rows/types';
import {
  isSameSource,
  outlineEntryQuery,
  type OutlineSource,
} from '../../../../store/schemas/outlineQueries';
import type { Change } from '../../../diff/shared/listChanges';
import type { ObservedDiff } from '../../../diff/shared/useObservedDiff';
import { QueryErrorState } from '../../../shared/queries/QueryErrorState';
import { useQuery } from '../../../shared/queries/useQuery';
import { AddFieldDialog } from './AddFieldDialog';
import { EntryChanges } from './EntryChanges';
import { EntryDialog } from './EntryDialog';
import { useOpenChange } from './useOpenChange';
import type { ApplyOutlineEdit } from './useOutlineEdit';

export type SheetTarget = { row: EntryRow; mode: 'details' | 'addField' };

type EntrySheetProps = {
  source: OutlineSource;
  target: SheetTarget;
  changes: Change[];
  diff: ObservedDiff;
  isEditable: boolean;
  /** True while an edit cannot start. */
  isBusy: boolean;
  onEdit: ApplyOutlineEdit;
  onClose(): void;
};

/** Reads an entry's details, and shows them or the form for a new field of it. */
export function EntrySheet(props: EntrySheetProps): ReactElement | null {
  const { target, changes, diff, isEditable, isBusy, onClose } = props;
  const { row } = target;
  const openChange = useOpenChange();
  // The sheet keeps the details that it opened with, while its own edit replaces the text.
  const [source] = useState(props.source);
  const [mode, setMode] = useState(target.mode);
  const query = useQuery(outlineEntryQuery, { source, key: row.key });
  const isProgressDue = useIsProgressDue();
  // The page stays usable until the details arrive, so its side or its text can have changed.
  const onEdit: ApplyOutlineEdit = isSameSource(source, props.source)
    ? props.onEdit
    : () => Promise.resolve('The schema has changed since this was opened. Open it again.');

  if (query.status === 'loading' && !isProgressDue) {
    return null;
  }
  if (query.status !== 'ready' || query.value === null) {
    const message = query.status === 'ready' ? 'This is no longer in the schema.' : undefined;
    return (
      <Dialog title={row.name} message={message} onClose={onClose}>
        {query.status === 'loading' && <LoadingState label="Reading the field" />}
        {query.status === 'error' && <QueryErrorState title="It could not be read" query={query} />}
      </Dialog>
    );
  }
  const dialogProps = { entryKey: row.key, details: query.value, isBusy, onEdit, onClose };
  return mode === 'addField' ? (
    <AddFieldDialog {...dialogProps} />
  ) : (
    <EntryDialog
      {...dialogProps}
      side={source.side}
      isEditable={isEditable}
      isSearchResult={row.path !== undefined}
      onAddField={() => setMode('addField')}
      renderChanges={closeThenRun => (
        <EntryChanges
          changes={changes}
          diff={diff}
          onOpen={change => closeThenRun(() => openChange(change))}
        />
      )}
    />
  );
}
